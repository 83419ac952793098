use fondmap_server::models::map::Visibility;
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

fn build_edit(version: i32, name: &str) -> Value {
    let mut body = build_place(name, PORTO);
    body["version"] = json!(version);
    body
}

async fn add_place(scenario: &MapScenario, body: Value) -> Reply {
    scenario
        .owner
        .post(&scenario.build_map_path("/places"), body)
        .await
}

async fn reorder_places(scenario: &MapScenario, place_ids: &[Uuid]) -> Reply {
    let body = json!({ "placeIds": place_ids });
    scenario
        .owner
        .put(&scenario.build_map_path("/place-order"), body)
        .await
}

async fn restore_first_place(scenario: &MapScenario) -> Reply {
    scenario
        .owner
        .post(&scenario.build_place_path("/restore"), Value::Null)
        .await
}

async fn delete_first_place(scenario: &MapScenario) {
    scenario
        .owner
        .delete(&scenario.build_place_path(""))
        .await
        .expect_ok();
}

async fn list_place_names(scenario: &MapScenario) -> String {
    collect_strings(&scenario.get_map().await["places"], "name").join(", ")
}

async fn add_filler_places(scenario: &MapScenario, place_count: usize) {
    let places = std::iter::repeat_n(build_place("Filler", PORTO), place_count);
    scenario.server.add_places(&scenario.map, places).await;
}

#[tokio::test]
async fn added_place_keeps_its_fields() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let body = json!({
        "name": "Café", "lat": 38.7, "lng": -9.1, "note": "Go early.", "address": "Rua 1",
        "category": "cafe", "bookingUrl": "https://example.com/book", "discountText": "10% off",
    });

    let place = add_place(&scenario, body.clone()).await.expect_ok();

    for (field, value) in body.as_object().unwrap() {
        assert_eq!(&place[field], value, "{field}");
    }
}

#[tokio::test]
async fn invalid_place_field_is_named() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let cases = [
        ("name", json!("")),
        ("lat", json!(91)),
        ("note", json!("a".repeat(1001))),
        ("bookingUrl", json!("http://example.com")),
        ("discountText", json!("a".repeat(61))),
    ];
    for (field, value) in cases {
        let mut body = build_place("Café", PORTO);
        body[field] = value;
        let error = add_place(&scenario, body)
            .await
            .expect_error(422, "invalid_input");
        assert_eq!(error["field"], field);
    }
}

#[tokio::test]
async fn concurrent_attempts_with_one_id_add_one_place() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let mut body = build_place("Second", PORTO);
    body["id"] = json!(Uuid::new_v4());

    let replies = join_all((0..4).map(|_| add_place(&scenario, body.clone()))).await;

    assert_eq!(sort_statuses(&replies), [201; 4]);
    assert_eq!(list_place_names(&scenario).await, "First, Second");
}

#[tokio::test]
async fn place_limit_holds_under_concurrent_requests() {
    let scenario = MapScenario::start(Visibility::Private).await;
    add_filler_places(&scenario, 4997).await;

    let replies = join_all((0..5).map(|_| add_place(&scenario, build_place("Last", PORTO)))).await;

    assert_eq!(sort_statuses(&replies), [201, 201, 422, 422, 422]);
}

#[tokio::test]
async fn moved_place_takes_the_country_of_its_position() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let body = json!({ "version": 1, "name": "Prado", "lat": 40.414, "lng": -3.692 });

    let place = scenario
        .owner
        .put(&scenario.build_place_path(""), body)
        .await
        .expect_ok();

    assert_eq!(place["countryCode"], "ES");
}

#[tokio::test]
async fn edit_of_an_outdated_version_changes_nothing() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let path = scenario.build_place_path("");
    scenario
        .owner
        .put(&path, build_edit(1, "Winner"))
        .await
        .expect_ok();

    let reply = scenario.owner.put(&path, build_edit(1, "Loser")).await;

    reply.expect_error(409, "version_conflict");
    assert_eq!(list_place_names(&scenario).await, "Winner");
}

#[tokio::test]
async fn retried_edit_is_not_a_conflict() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let path = scenario.build_place_path("");
    scenario
        .owner
        .put(&path, build_edit(1, "Renamed"))
        .await
        .expect_ok();

    let place = scenario
        .owner
        .put(&path, build_edit(1, "Renamed"))
        .await
        .expect_ok();

    assert_eq!(place["version"], 2);
}

#[tokio::test]
async fn edit_of_a_place_advances_the_update_time_of_its_map() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let previous_map = scenario.get_map().await;

    scenario
        .owner
        .put(&scenario.build_place_path(""), build_edit(1, "Renamed"))
        .await
        .expect_ok();

    assert_ne!(
        scenario.get_map().await["updatedAt"],
        previous_map["updatedAt"]
    );
}

#[tokio::test]
async fn order_that_omits_or_repeats_a_place_is_a_conflict() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let second_id = scenario
        .server
        .add_place(&scenario.map, "Second", PORTO)
        .await;

    for place_ids in [vec![second_id], vec![second_id, second_id]] {
        reorder_places(&scenario, &place_ids)
            .await
            .expect_error(409, "version_conflict");
    }
}

#[tokio::test]
async fn restored_place_returns_to_its_index_after_a_reorder() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let second_id = scenario
        .server
        .add_place(&scenario.map, "Second", PORTO)
        .await;
    let third_id = scenario
        .server
        .add_place(&scenario.map, "Third", PORTO)
        .await;
    delete_first_place(&scenario).await;
    reorder_places(&scenario, &[third_id, second_id])
        .await
        .expect_ok();
    assert_eq!(list_place_names(&scenario).await, "Third, Second");

    restore_first_place(&scenario).await.expect_ok();

    assert_eq!(list_place_names(&scenario).await, "First, Third, Second");
}

#[tokio::test]
async fn restored_place_keeps_its_media() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let media_id = scenario
        .server
        .add_photo(&scenario.map, scenario.place_id)
        .await;
    delete_first_place(&scenario).await;

    let place = restore_first_place(&scenario).await.expect_ok();

    assert_eq!(place["media"][0]["id"], json!(media_id));
}

#[tokio::test]
async fn place_is_not_restored_into_a_full_map() {
    let scenario = MapScenario::start(Visibility::Private).await;
    delete_first_place(&scenario).await;
    add_filler_places(&scenario, 5000).await;

    restore_first_place(&scenario)
        .await
        .expect_error(422, "too_many_places");
}

#[tokio::test]
async fn deleted_place_cannot_be_edited() {
    let scenario = MapScenario::start(Visibility::Private).await;
    delete_first_place(&scenario).await;

    let reply = scenario
        .owner
        .put(&scenario.build_place_path(""), build_edit(1, "Renamed"))
        .await;

    reply.expect_error(404, "not_found");
}
