//! Finds the places in a post. `fondmap_captions` reads and scores; this module does its lookups.

use std::collections::HashSet;

use fondmap_captions::{
    Caption, Context, MAX_CANDIDATE_COUNT, MIN_CHECKED_CONFIDENCE, select_places,
};
use fondmap_gazetteer::Entry;
use fondmap_search::{Point, Scope, TsQuery, normalize, split_words};
use sqlx::PgPool;

use super::locate::{PlaceQuery, locate_places};
use crate::db;
use crate::db::gazetteer::{Lookup, match_locations};
use crate::models::geocoding::{LocatedPlace, find_point_country_code};
use crate::models::search::COUNTRY_ALIASES;

const CITY_LIMIT: i32 = 3;
const NAMESAKE_LIMIT: i32 = 8;
const VARIANT_LIMIT: i32 = 20;
const TYPO_LIMIT: i32 = 60;
const TAG_CONFIDENCE: f64 = 0.9;

/// The place that a post is tagged with. It can be a whole city.
#[derive(Clone, Debug)]
pub struct LocationTag {
    pub name: String,
    pub address: Option<String>,
    pub point: Option<Point>,
}

#[derive(Debug, Default)]
pub struct Detection {
    /// At most 20, in the caption's order.
    pub candidates: Vec<LocatedPlace>,
    /// Names that have no position, or only a doubtful one.
    pub unresolved: Vec<String>,
}

/// Matches a caption against the gazetteer and public places.
pub async fn detect_places(
    pool: &PgPool,
    caption: &str,
    tag: Option<&LocationTag>,
) -> sqlx::Result<Detection> {
    // A tag says what a pinned line would.
    let text = match tag {
        Some(tag) => format!(
            "📍{}, {}\n{caption}",
            tag.name,
            tag.address.as_deref().unwrap_or_default()
        ),
        None => caption.to_owned(),
    };
    let caption = Caption::parse(&text);
    let countries = list_country_names(pool).await?;
    let cities = find_cities(pool, &caption).await?;
    let tag_point = tag.and_then(|tag| tag.point);
    let context = Context::new(
        &caption,
        cities,
        &countries,
        tag_point,
        find_point_country_code,
    );
    let centers = context.list_centers();
    let entries = find_entries(pool, &caption, &centers).await?;
    let selection = select_places(&caption, &context, &entries);

    let candidates = selection.candidates.iter();
    let mut detection = Detection {
        candidates: candidates
            .map(|found| LocatedPlace::new(found.entry, found.name, found.confidence))
            .collect(),
        unresolved: Vec::new(),
    };
    // A name that the gazetteer lacks can still be positioned by its address or its tag.
    let queries: Vec<PlaceQuery> = selection
        .unresolved
        .iter()
        .map(|unresolved| match (unresolved.address, centers.first()) {
            (Some(address), Some(center)) => PlaceQuery {
                name: unresolved.name.to_owned(),
                address: Some(address.to_owned()),
                near: Some(*center),
            },
            _ => PlaceQuery::default(),
        })
        .collect();
    for (unresolved, place) in selection
        .unresolved
        .iter()
        .zip(locate_places(pool, &queries).await?)
    {
        match tag
            .and_then(|tag| locate_tag(tag, unresolved.name))
            .or(place)
        {
            Some(place)
                if place.confidence >= MIN_CHECKED_CONFIDENCE
                    && detection.candidates.len() < MAX_CANDIDATE_COUNT =>
            {
                detection.candidates.retain(|other| {
                    other.provider_place_id.is_none()
                        || other.provider_place_id != place.provider_place_id
                });
                detection.candidates.push(place);
            }
            _ => detection.unresolved.push(unresolved.name.to_owned()),
        }
    }
    Ok(detection)
}

fn locate_tag(tag: &LocationTag, name: &str) -> Option<LocatedPlace> {
    let point = tag
        .point
        .filter(|_| normalize(&tag.name).starts_with(&normalize(name)))?;
    Some(LocatedPlace {
        name: tag.name.clone(),
        lat: point.lat,
        lng: point.lng,
        address: tag.address.clone(),
        category: None,
        provider_place_id: None,
        confidence: TAG_CONFIDENCE,
    })
}

async fn list_country_names(pool: &PgPool) -> sqlx::Result<Vec<(String, String)>> {
    let aliases = COUNTRY_ALIASES.map(|(code, name)| (code.to_owned(), name.to_owned()));
    let names = db::search::list_country_names(pool)
        .await?
        .into_iter()
        .chain(aliases);
    Ok(names
        .map(|(code, name)| (code, split_words(&name).concat()))
        .collect())
}

async fn find_cities(pool: &PgPool, caption: &Caption<'_>) -> sqlx::Result<Vec<Vec<Entry>>> {
    let conditions = caption
        .area_names
        .iter()
        .map(|name| name.query.match_whole_name(&[Scope::Cities]));
    let lookups: Vec<Lookup> = conditions
        .map(|condition| Lookup {
            condition,
            center: None,
            limit: CITY_LIMIT,
        })
        .collect();
    match_locations(pool, None, &lookups).await
}

/// Returns the entries that each phrase could mean: equal names anywhere, and similar names near
/// `centers`.
async fn find_entries(
    pool: &PgPool,
    caption: &Caption<'_>,
    centers: &[Point],
) -> sqlx::Result<Vec<Vec<Entry>>> {
    let center = centers.first().copied();
    let regions: Vec<Scope> = centers
        .iter()
        .copied()
        .flat_map(Scope::list_regions)
        .collect();
    let build_lookup = |condition: TsQuery, limit| Lookup {
        condition,
        center,
        limit,
    };

    let lookups: Vec<Lookup> = caption
        .phrases
        .iter()
        .map(|phrase| {
            build_lookup(
                phrase.query.match_whole_name(&[Scope::World]),
                NAMESAKE_LIMIT,
            )
        })
        .collect();
    let mut entries = match_locations(pool, None, &lookups).await?;

    let mut indexed_lookups: Vec<(usize, Lookup)> = Vec::new();
    for (index, phrase) in caption.phrases.iter().enumerate() {
        let mut add_lookup =
            |condition, limit| indexed_lookups.push((index, build_lookup(condition, limit)));
        if entries[index].len() == NAMESAKE_LIMIT as usize && !regions.is_empty() {
            add_lookup(phrase.query.match_whole_name(&regions), NAMESAKE_LIMIT);
        }
        if let Some(query) = phrase.build_variant_query() {
            let scopes = if regions.is_empty() {
                &[Scope::World]
            } else {
                regions.as_slice()
            };
            add_lookup(query.match_words(scopes), VARIANT_LIMIT);
        }
        if phrase.allows_typos() && entries[index].is_empty() {
            for condition in phrase.query.match_with_typo(&regions).into_iter().take(1) {
                add_lookup(condition, TYPO_LIMIT);
            }
        }
    }
    let (indexes, lookups): (Vec<usize>, Vec<Lookup>) = indexed_lookups.into_iter().unzip();
    for (index, found) in indexes
        .into_iter()
        .zip(match_locations(pool, None, &lookups).await?)
    {
        entries[index].extend(found);
    }
    for phrase_entries in &mut entries {
        let mut ids = HashSet::new();
        phrase_entries.retain(|entry| ids.insert(entry.id.clone()));
    }
    Ok(entries)
}
