use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// A creator with a public map, who copies the scenario's places.
async fn create_copier(scenario: &MapScenario) -> (TestUser, Value) {
    let copier = scenario.server.create_creator("Copier").await;
    let map = scenario
        .server
        .create_map(&copier, Visibility::Public)
        .await;
    (copier, json!({ "mapId": map.id, "note": "My own note." }))
}

async fn get_credit(client: &ApiClient, copy: &Value) -> Value {
    let path = format!("/places/{}", copy["id"].as_str().unwrap());
    client.get(&path).await.expect_ok()["credit"].take()
}

#[tokio::test]
async fn copy_takes_the_facts_and_none_of_the_creators_content() {
    let MapScenario { server, map, .. } = MapScenario::start(Visibility::Public).await;
    let source = json!({
        "name": "Café", "lat": 38.7, "lng": -9.1, "note": "Go early.", "address": "Rua 1",
        "category": "cafe", "bookingUrl": "https://example.com/book", "discountText": "10% off",
    });
    let source_id = server.add_places(&map, [source.clone()]).await[0];
    server.add_photo(&map, source_id).await;
    let copier = server.create_user("Copier").await;
    let body = json!({ "mapId": server.create_map(&copier, Visibility::Private).await.id });

    let copy = copier
        .post(&format!("/places/{source_id}/copies"), body)
        .await
        .expect_ok();

    for field in ["name", "lat", "lng", "address", "category"] {
        assert_eq!(copy[field], source[field], "{field}");
    }
    let content = ["note", "media", "bookingUrl", "discountText"].map(|field| &copy[field]);
    assert_eq!(json!(content), json!(["", [], null, null]));
}

#[tokio::test]
async fn copy_credits_a_public_source_to_everyone() {
    let scenario = MapScenario::start(Visibility::Public).await;
    let (copier, body) = create_copier(&scenario).await;

    let copy = copier
        .post(&scenario.build_place_path("/copies"), body)
        .await
        .expect_ok();

    let credit = get_credit(&scenario.server.guest(), &copy).await;
    assert_eq!(credit["creator"]["displayName"], "Owner");
    assert_eq!(credit["placeId"], json!(scenario.place_id));
}

#[tokio::test]
async fn copy_credits_a_shared_source_to_the_copier_only() {
    let scenario = MapScenario::start(Visibility::Shared).await;
    let (copier, body) = create_copier(&scenario).await;
    let suffix = format!(
        "/copies?shareToken={}",
        scenario.map.share_token.as_ref().unwrap()
    );

    let copy = copier
        .post(&scenario.build_place_path(&suffix), body)
        .await
        .expect_ok();

    assert_eq!(copy["credit"]["creator"]["displayName"], "Owner");
    assert_eq!(
        get_credit(&scenario.server.guest(), &copy).await,
        Value::Null
    );
}

#[tokio::test]
async fn second_copy_into_one_map_is_a_conflict() {
    let scenario = MapScenario::start(Visibility::Public).await;
    let (copier, body) = create_copier(&scenario).await;
    let path = scenario.build_place_path("/copies");
    copier.post(&path, body.clone()).await.expect_ok();

    copier
        .post(&path, body)
        .await
        .expect_error(409, "place_already_in_map");
}

#[tokio::test]
async fn retried_copy_returns_the_first_result() {
    let scenario = MapScenario::start(Visibility::Public).await;
    let (copier, mut body) = create_copier(&scenario).await;
    body["id"] = json!(Uuid::new_v4());
    let path = scenario.build_place_path("/copies");
    let first_result = copier.post(&path, body.clone()).await.expect_ok();

    assert_eq!(copier.post(&path, body).await.expect_ok(), first_result);
}

#[tokio::test]
async fn copy_into_a_public_map_needs_a_note() {
    let scenario = MapScenario::start(Visibility::Public).await;
    let (copier, mut body) = create_copier(&scenario).await;
    body["note"] = Value::Null;

    let reply = copier
        .post(&scenario.build_place_path("/copies"), body)
        .await;

    reply.expect_error(422, "note_required");
}

#[tokio::test]
async fn copy_cannot_target_another_users_map() {
    let scenario = MapScenario::start(Visibility::Public).await;
    let (copier, mut body) = create_copier(&scenario).await;
    body["mapId"] = json!(scenario.map.id);

    let reply = copier
        .post(&scenario.build_place_path("/copies"), body)
        .await;

    reply.expect_error(404, "not_found");
}
