//! Creators who write to one area at once share rows of `countries` and `tile_counts`. A deadlock
//! on them would reach a user as 503.

use fondmap_server::models::map::Visibility;
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

const CREATOR_COUNT: usize = 6;
const ROUND_COUNT: usize = 8;
const COUNTRY_CODES: [&str; 2] = ["PT", "ES"];

struct Creator {
    index: usize,
    user: TestUser,
    map_id: Uuid,
    place_id: Uuid,
}

fn get_position(index: usize) -> (f64, f64) {
    (PORTO.0 + (index % 3) as f64 * 0.01, PORTO.1)
}

/// Each creator has a public map in both countries. Neighbours create them in opposite orders.
async fn create_creators(server: &TestServer) -> Vec<Creator> {
    let mut creators = Vec::new();
    for index in 0..CREATOR_COUNT {
        let user = server.create_creator("Creator").await;
        let create_map = async |country_index: usize| {
            let country_code = COUNTRY_CODES[country_index % 2];
            let map = server
                .create_map_in(&user, Visibility::Public, "Map", country_code)
                .await;
            let name = format!("Place {index}");
            (
                map.id,
                server.add_place(&map, &name, get_position(index)).await,
            )
        };
        let (map_id, place_id) = create_map(index).await;
        create_map(index + 1).await;
        creators.push(Creator {
            index,
            user,
            map_id,
            place_id,
        });
    }
    creators
}

/// Keeps each lock on `table` for a moment, so that transactions overlap on any machine.
async fn delay_updates(server: &TestServer, table: &str) {
    server
        .execute_sql(format!(
            "CREATE FUNCTION delay_update() RETURNS trigger LANGUAGE plpgsql
                 AS 'BEGIN PERFORM pg_sleep(0.05); RETURN NULL; END';
             CREATE TRIGGER delay_update AFTER UPDATE ON {table}
                 FOR EACH STATEMENT EXECUTE FUNCTION delay_update()"
        ))
        .await;
}

async fn assert_counts_are_exact(server: &TestServer) {
    let (country_error_count, tile_error): (i64, i64) = sqlx::query_as(
        "SELECT (SELECT count(*) FROM countries WHERE listed_map_count <>
                    (SELECT count(*) FROM maps WHERE is_listed AND country_code = code)),
                (SELECT coalesce(sum(place_count), 0) FROM tile_counts WHERE level = 16)
                    - (SELECT count(*) FROM places WHERE is_public)",
    )
    .fetch_one(&server.pool)
    .await
    .unwrap();
    assert_eq!((country_error_count, tile_error), (0, 0));
}

async fn edit_public_content(creator: &Creator, neighbour: &Creator, round: usize) {
    let Creator {
        index,
        user,
        map_id,
        place_id,
    } = creator;
    let copy_body = json!({ "mapId": map_id, "note": "Seen" });
    let copy_path = format!("/places/{}/copies", neighbour.place_id);
    let copy = user.post(&copy_path, copy_body).await.expect_ok();

    let mut place = build_place(
        &format!("Place {index}.{round}"),
        get_position(index + round),
    );
    place["version"] = json!(round + 1);
    user.put(&format!("/places/{place_id}"), place)
        .await
        .expect_ok();

    user.put(&format!("/places/{}/like", neighbour.place_id), Value::Null)
        .await
        .expect_ok();
    user.put(&format!("/users/{}/follow", neighbour.user.id), Value::Null)
        .await
        .expect_ok();
    user.delete(&format!("/users/{}/follow", neighbour.user.id))
        .await
        .expect_ok();
    user.delete(&format!("/places/{}", copy["id"].as_str().unwrap()))
        .await
        .expect_ok();
}

#[tokio::test]
async fn maps_move_between_two_countries_in_both_directions_at_once() {
    let server = TestServer::start().await;
    let creators = create_creators(&server).await;
    delay_updates(&server, "countries").await;

    join_all(creators.iter().map(async |creator| {
        let country_code = COUNTRY_CODES[(creator.index + 1) % 2];
        let body = json!({ "version": 1, "title": "Map", "countryCode": country_code });
        let path = format!("/maps/{}", creator.map_id);
        creator.user.put(&path, body).await.expect_ok();
    }))
    .await;

    assert_counts_are_exact(&server).await;
}

#[tokio::test]
async fn creators_with_maps_in_the_same_countries_delete_their_accounts_at_once() {
    let server = TestServer::start().await;
    let creators = create_creators(&server).await;
    delay_updates(&server, "countries").await;

    join_all(
        creators
            .iter()
            .map(async |creator| creator.user.delete("/me").await.expect_ok()),
    )
    .await;

    assert_counts_are_exact(&server).await;
}

#[tokio::test]
async fn maps_are_unpublished_and_published_in_one_area_at_once() {
    let server = TestServer::start().await;
    let creators = create_creators(&server).await;
    delay_updates(&server, "countries").await;

    join_all(creators.iter().map(async |Creator { user, map_id, .. }| {
        let path = format!("/maps/{map_id}/publication");
        for _ in 0..ROUND_COUNT {
            user.delete(&path).await.expect_ok();
            user.put(&path, json!({ "hasVisitedPlaces": true }))
                .await
                .expect_ok();
        }
    }))
    .await;

    assert_counts_are_exact(&server).await;
}

#[tokio::test]
async fn pairs_of_creators_copy_like_and_move_places_in_one_area_at_once() {
    let server = TestServer::start().await;
    let creators = create_creators(&server).await;
    delay_updates(&server, "places").await;

    join_all(creators.iter().map(async |creator| {
        for round in 0..ROUND_COUNT {
            edit_public_content(creator, &creators[creator.index ^ 1], round).await;
        }
    }))
    .await;

    assert_counts_are_exact(&server).await;
}
