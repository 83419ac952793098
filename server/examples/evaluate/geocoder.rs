use std::time::Instant;

use anyhow::ensure;
use fondmap_gazetteer::Entry;
use fondmap_search::Point;
use fondmap_server::geocoding::{PlaceQuery, locate_places, suggest_locations};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use sqlx::PgPool;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

use crate::{build_venue, load_venues, print_share};

const TOP_COUNT: usize = 5;
const METERS_PER_DEGREE: f64 = 111_195.0;

type BuildQuery = fn(&str, &mut StdRng) -> String;

pub async fn evaluate_suggestions(
    pool: &PgPool,
    count: i64,
    seed: u64,
    bias_meters: f64,
    verbose: bool,
) -> anyhow::Result<()> {
    let venues = sample_venues(pool, count, seed).await?;
    let variants: [(&str, BuildQuery); 3] = [
        ("full name", |name, _| name.to_owned()),
        ("lower case without accents", |name, _| {
            name.to_lowercase()
                .nfd()
                .filter(|character| !is_combining_mark(*character))
                .collect()
        }),
        ("one typo", add_typo),
    ];
    for (label, build_query) in variants {
        let mut random = StdRng::seed_from_u64(seed);
        let mut found_count = 0;
        for venue in &venues {
            let text = build_query(&venue.names[0], &mut random);
            let mut pick_offset =
                || random.random_range(-bias_meters..=bias_meters) / METERS_PER_DEGREE;
            let bias = Point {
                lat: venue.point.lat + pick_offset(),
                lng: venue.point.lng + pick_offset() / venue.point.lat.to_radians().cos(),
            };
            let locations = suggest_locations(pool, None, &text, Some(bias)).await?;
            let is_found = locations.iter().take(TOP_COUNT).any(|location| {
                location.id == venue.id
                    || venue.is_duplicate_of(&build_venue(
                        &location.name,
                        location.lat,
                        location.lng,
                    ))
            });
            found_count += usize::from(is_found);
            if verbose && !is_found {
                let names = Vec::from_iter(
                    locations
                        .iter()
                        .take(TOP_COUNT)
                        .map(|location| &location.name),
                );
                println!("  {text:?} for {:?}: {names:?}", venue.names[0]);
            }
        }
        print_share(
            &format!("in the top {TOP_COUNT}, {label}"),
            found_count,
            venues.len(),
        );
    }
    Ok(())
}

pub async fn evaluate_list(pool: &PgPool, count: i64) -> anyhow::Result<()> {
    let venues = sample_venues(pool, count, 1).await?;
    let queries: Vec<PlaceQuery> = venues
        .iter()
        .map(|venue| PlaceQuery {
            name: venue.names[0].clone(),
            address: venue.address.clone(),
            near: None,
        })
        .collect();
    let start = Instant::now();
    let places = locate_places(pool, &queries).await?;
    println!(
        "{} entries in {} ms",
        queries.len(),
        start.elapsed().as_millis()
    );

    let distances: Vec<f64> = venues
        .iter()
        .zip(places)
        .filter_map(|(venue, place)| {
            place.map(|place| {
                venue.point.measure_distance_meters(Point {
                    lat: place.lat,
                    lng: place.lng,
                })
            })
        })
        .collect();
    print_share("located", distances.len(), venues.len());
    print_share(
        "of those, within 300 m",
        distances.iter().filter(|meters| **meters <= 300.0).count(),
        distances.len(),
    );
    Ok(())
}

async fn sample_venues(pool: &PgPool, count: i64, seed: u64) -> anyhow::Result<Vec<Entry>> {
    let sql =
        "SELECT id FROM gazetteer_entries WHERE kind = 'venue' ORDER BY md5(id || $1) LIMIT $2";
    let ids: Vec<String> = sqlx::query_scalar(sql)
        .bind(seed.to_string())
        .bind(count)
        .fetch_all(pool)
        .await?;
    ensure!(
        !ids.is_empty(),
        "the gazetteer has no venues; run `fondmap-server import-gazetteer`"
    );
    Ok(load_venues(pool, &ids).await?)
}

/// Inserts, deletes, replaces or transposes at any position, the first letter and spaces included.
fn add_typo(name: &str, random: &mut StdRng) -> String {
    let mut characters: Vec<char> = name.chars().collect();
    let index = random.random_range(0..characters.len());
    let alphabet = if fondmap_search::hebrew::contains_letter(name) {
        'א'..='ת'
    } else {
        'a'..='z'
    };
    let letter = random.random_range(alphabet);
    match random.random_range(0..4) {
        0 => characters.insert(index, letter),
        1 => {
            characters.remove(index);
        }
        2 if index > 0 => characters.swap(index - 1, index),
        _ => characters[index] = letter,
    }
    String::from_iter(characters)
}
