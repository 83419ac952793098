use fondmap_server::models::geo::Coordinates;
use fondmap_server::models::map::Visibility;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::*;

/// Ordinary, equatorial, antimeridian and polar centres, as (latitude, longitude).
const CENTERS: [(f64, f64); 9] = [
    PORTO,
    (0.0, 0.0),
    (-16.8, 180.0),
    (65.0, -180.0),
    (52.0, 179.9),
    (78.2, 15.6),
    (89.85, 179.0),
    (90.0, 0.0),
    (-90.0, 45.0),
];

/// A random position within about 40 km of `center`, wrapped across the antimeridian.
fn generate_position(rng: &mut StdRng, (lat, lng): (f64, f64)) -> (f64, f64) {
    let scale = rng.random_range(0.0..1.0_f64).powi(2);
    let half_width = (0.36 * scale / lat.to_radians().cos().max(1e-9)).min(180.0);
    (
        (lat + scale * rng.random_range(-0.36..0.36)).clamp(-90.0, 90.0),
        (lng + half_width * rng.random_range(-1.0..1.0) + 540.0) % 360.0 - 180.0,
    )
}

fn search_by_brute_force(positions: &[(f64, f64)], center: (f64, f64)) -> Vec<f64> {
    let to_coordinates = |(lat, lng)| Coordinates::from_degrees(lat, lng).unwrap();
    let mut distances: Vec<f64> = positions
        .iter()
        .map(|position| to_coordinates(center).distance_meters_to(to_coordinates(*position)))
        .filter(|meters| *meters <= 25_000.0)
        .map(f64::round)
        .collect();
    distances.sort_by(f64::total_cmp);
    distances
}

async fn fetch_all_pages(client: &ApiClient, (lat, lng): (f64, f64), limit: usize) -> Vec<Value> {
    let mut places = Vec::new();
    let mut cursor = String::new();
    loop {
        let path = format!("/places/nearby?lat={lat}&lng={lng}&limit={limit}{cursor}");
        let page = client.get(&path).await.expect_ok();
        places.extend(page["items"].as_array().unwrap().clone());
        match page["nextCursor"].as_str() {
            Some(next_cursor) => cursor = format!("&cursor={next_cursor}"),
            None => return places,
        }
    }
}

#[tokio::test]
async fn equals_a_brute_force_search() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    let mut rng = StdRng::seed_from_u64(25);
    let positions: Vec<_> = (0..900)
        .map(|index| generate_position(&mut rng, CENTERS[index % 9]))
        .collect();
    server
        .add_places(
            &map,
            positions
                .iter()
                .map(|position| build_place("Place", *position)),
        )
        .await;
    let guest = server.guest();

    let random_centers = (0..45).map(|index| generate_position(&mut rng, CENTERS[index % 9]));
    for center in CENTERS.into_iter().chain(random_centers) {
        let places = fetch_all_pages(&guest, center, 30).await;
        let distances: Vec<f64> = places
            .iter()
            .map(|place| place["distanceMeters"].as_f64().unwrap())
            .collect();
        assert_eq!(
            distances,
            search_by_brute_force(&positions, center),
            "center {center:?}"
        );
    }
}

#[tokio::test]
async fn pages_through_identical_positions_without_repeats() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    let mut expected_ids = server
        .add_places(&map, vec![build_place("Stall", PORTO); 7])
        .await;
    expected_ids.sort();

    let places = fetch_all_pages(&server.guest(), PORTO, 3).await;

    let ids: Vec<_> = places.iter().map(|place| place["id"].clone()).collect();
    assert_eq!(json!(ids), json!(expected_ids));
}

#[tokio::test]
async fn filters_by_category() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    let mut cafe = build_place("Cafe", (41.2, -8.6));
    cafe["category"] = json!("cafe");
    server
        .add_places(&map, [build_place("Other", PORTO), cafe])
        .await;

    let path = "/places/nearby?lat=41.146&lng=-8.611&category=cafe&limit=1";
    let page = server.guest().get(path).await.expect_ok();

    assert_eq!(collect_strings(&page["items"], "name"), ["Cafe"]);
}

#[tokio::test]
async fn names_the_invalid_field() {
    let server = TestServer::start().await;
    for (query, expected_field) in [
        ("lat=90.1&lng=0", "lat"),
        ("lat=0&lng=-180.1", "lng"),
        ("lat=NaN&lng=0", "lat"),
        ("lat=north&lng=0", "lat"),
        ("lat=0", "lng"),
        ("lat=0&lng=0&limit=201", "limit"),
        ("lat=0&lng=0&cursor=x", "cursor"),
    ] {
        let reply = server.guest().get(&format!("/places/nearby?{query}")).await;
        assert_eq!(
            reply.expect_error(422, "invalid_input")["field"],
            expected_field,
            "{query}"
        );
    }
}
