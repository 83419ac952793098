use fondmap_server::models::map::Visibility;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::*;

fn build_tile_path(zoom: u32, (lat, lng): (f64, f64)) -> String {
    let tile_count = f64::from(1 << zoom);
    let x = (lng + 180.0) / 360.0 * tile_count;
    let y = (1.0 - lat.to_radians().tan().asinh() / std::f64::consts::PI) / 2.0 * tile_count;
    format!("/tiles/{zoom}/{}/{}", x as u32, y as u32)
}

fn count_places(tile: &Value) -> usize {
    let clusters = tile["clusters"].as_array().unwrap().iter();
    let clustered_count: u64 = clusters
        .map(|cluster| cluster["count"].as_u64().unwrap())
        .sum();
    tile["pins"].as_array().unwrap().len() + clustered_count as usize
}

/// A server with one public map of 120 random places around Porto, and their positions.
async fn start_with_city() -> (TestServer, TestUser, Vec<(f64, f64)>) {
    let server = TestServer::start().await;
    let creator = server.create_creator("Ana").await;
    let map = server.create_map(&creator, Visibility::Public).await;
    let mut rng = StdRng::seed_from_u64(14);
    let mut generate_offset = || rng.random_range(-0.03..0.03);
    let positions: Vec<_> = (0..120)
        .map(|_| (PORTO.0 + generate_offset(), PORTO.1 + generate_offset()))
        .collect();
    server
        .add_places(
            &map,
            positions
                .iter()
                .map(|position| build_place("Place", *position)),
        )
        .await;
    (server, creator, positions)
}

#[tokio::test]
async fn accounts_for_every_place_at_every_zoom() {
    let (server, _, positions) = start_with_city().await;
    for zoom in 0..=14 {
        let path = build_tile_path(zoom, PORTO);
        let expected_count = positions
            .iter()
            .filter(|position| build_tile_path(zoom, **position) == path)
            .count();
        let tile = server.guest().get(&path).await.expect_ok();
        assert_eq!(count_places(&tile), expected_count, "{path}");
    }
}

#[tokio::test]
async fn merges_a_city_into_one_cluster_at_its_centroid() {
    let (server, _, positions) = start_with_city().await;

    let tile = server.guest().get("/tiles/0/0/0").await.expect_ok();

    let expected_lat = positions.iter().map(|(lat, _)| lat).sum::<f64>() / 120.0;
    let cluster = &tile["clusters"][0];
    assert_eq!(cluster["count"], 120);
    assert!((cluster["lat"].as_f64().unwrap() - expected_lat).abs() < 1e-6);
    assert!((0.02..0.03).contains(&cluster["spreadDegrees"].as_f64().unwrap()));
}

/// A server with 60 places at one position and one place two cells east of them, and their tile.
async fn start_with_dense_tile() -> (TestServer, String) {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    let mut places = vec![build_place("Stall", (0.001, 0.001)); 60];
    places.push(build_place("Kiosk", (0.001, 0.007)));
    server.add_places(&map, places).await;
    (server, build_tile_path(14, (0.001, 0.001)))
}

#[tokio::test]
async fn clusters_a_dense_tile_at_the_maximum_zoom() {
    let (server, path) = start_with_dense_tile().await;

    let tile = server.guest().get(&path).await.expect_ok();

    assert_eq!(
        tile["clusters"],
        json!([{ "lat": 0.001, "lng": 0.001, "count": 60, "spreadDegrees": 0.0 }])
    );
    assert_eq!(tile["pins"][0]["name"], "Kiosk");
    assert_eq!(count_places(&tile), 61);
}

#[tokio::test]
async fn lists_every_place_of_a_dense_tile_on_request() {
    let (server, path) = start_with_dense_tile().await;

    let tile = server
        .guest()
        .get(&format!("{path}?allPins=true"))
        .await
        .expect_ok();

    assert_eq!(tile["pins"].as_array().unwrap().len(), 61);
    assert_eq!(tile["clusters"], json!([]));
}

#[tokio::test]
async fn includes_places_at_the_poles_and_the_antimeridian() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    let corners = [
        (90.0, 180.0),
        (90.0, -180.0),
        (-90.0, 180.0),
        (-90.0, -180.0),
    ];
    server
        .add_places(
            &map,
            corners.map(|position| build_place("Corner", position)),
        )
        .await;

    assert_eq!(
        count_places(&server.guest().get("/tiles/0/0/0").await.expect_ok()),
        4
    );
}

#[tokio::test]
async fn follows_moved_and_recategorised_places() {
    let (server, _, _) = start_with_city().await;
    server
        .execute_sql("UPDATE places SET lng = 100, category = 'bar' WHERE sort_order < 50")
        .await;

    let west = server.guest().get("/tiles/1/0/0").await.expect_ok();
    let east = server
        .guest()
        .get("/tiles/1/1/0?category=bar")
        .await
        .expect_ok();

    assert_eq!((count_places(&west), count_places(&east)), (70, 50));
}

#[tokio::test]
async fn keeps_no_counts_of_a_removed_user() {
    let (server, _, _) = start_with_city().await;
    server.execute_sql("DELETE FROM users").await;

    let row_count: i64 = sqlx::query_scalar("SELECT count(*) FROM tile_counts")
        .fetch_one(&server.pool)
        .await
        .unwrap();

    assert_eq!(row_count, 0);
}

#[tokio::test]
async fn does_not_count_the_places_of_a_blocked_user() {
    let (server, creator, _) = start_with_city().await;
    let viewer = server.create_user("Ben").await;
    server.insert_block(&viewer, &creator).await;

    assert_eq!(
        count_places(&viewer.get("/tiles/0/0/0").await.expect_ok()),
        0
    );
}

#[tokio::test]
async fn names_the_parameter_that_is_out_of_range() {
    let server = TestServer::start().await;
    for (path, expected_field) in [
        ("/tiles/15/0/0", "z"),
        ("/tiles/1/2/0", "x"),
        ("/tiles/0/0/1", "y"),
        ("/tiles/13/0/0?allPins=true", "allPins"),
    ] {
        let error = server
            .guest()
            .get(path)
            .await
            .expect_error(422, "invalid_input");
        assert_eq!(error["field"], expected_field);
    }
}
