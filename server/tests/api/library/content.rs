use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};

use crate::support::*;

async fn list_revisions(client: &ApiClient, map: &TestMap) -> Value {
    let body = json!({ "maps": [{ "id": map.id, "shareToken": map.share_token }] });
    client.post("/library/revisions", body).await.expect_ok()["items"].take()
}

async fn get_content_tag(client: &ApiClient) -> Value {
    client.get("/library").await.expect_ok()["contentTag"].take()
}

#[tokio::test]
async fn an_edit_changes_the_revision_and_the_content_tag() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Inês").await, Visibility::Public)
        .await;
    let user = server.create_user("Noa").await;
    user.sync_operations(&[build_operation("save_map", map.id)])
        .await;
    let (revisions, content_tag) = (
        list_revisions(&user, &map).await,
        get_content_tag(&user).await,
    );

    server.add_place(&map, "Majestic", PORTO).await;

    assert_ne!(
        list_revisions(&user, &map).await[0]["revision"],
        revisions[0]["revision"]
    );
    assert_ne!(get_content_tag(&user).await, content_tag);
}

#[tokio::test]
async fn a_revoked_map_has_no_revision() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_user("Inês").await, Visibility::Shared)
        .await;
    let guest = server.guest();
    assert_eq!(
        list_revisions(&guest, &map).await[0]["shareToken"],
        json!(map.share_token)
    );

    server
        .execute_sql("UPDATE maps SET visibility = 'private', share_token = NULL")
        .await;

    assert_eq!(list_revisions(&guest, &map).await, json!([]));
}

#[tokio::test]
async fn the_revision_of_a_public_map_does_not_reveal_its_token() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Inês").await, Visibility::Public)
        .await;
    server
        .execute_sql("UPDATE maps SET share_token = 'AAAAAAAAAAAbbbbbbbbbbb'")
        .await;

    let revisions = list_revisions(&server.guest(), &map).await;

    assert_eq!(revisions[0]["id"], json!(map.id));
    assert_eq!(revisions[0]["shareToken"], Value::Null);
}

#[tokio::test]
async fn revisions_include_own_maps_unasked() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let map = server.create_map(&user, Visibility::Private).await;

    let reply = user
        .post("/library/revisions", json!({ "maps": [] }))
        .await
        .expect_ok();

    assert_eq!(reply["items"][0]["id"], json!(map.id));
    assert_eq!(reply["items"][0]["isOwn"], true);
}

#[tokio::test]
async fn content_equals_the_single_map_route() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Inês").await, Visibility::Public)
        .await;
    let place_id = server.add_place(&map, "Majestic", PORTO).await;
    server.add_place(&map, "Lello", PORTO).await;
    server.add_photo(&map, place_id).await;
    let body = json!({ "mapIds": [map.id], "placeIds": [place_id] });

    let content = server
        .guest()
        .post("/library/content", body)
        .await
        .expect_ok();

    let expected_map = server
        .guest()
        .get(&format!("/maps/{}", map.id))
        .await
        .expect_ok();
    assert_eq!(content["maps"], json!([expected_map]));
    assert_eq!(content["places"], json!([expected_map["places"][0]]));
}

#[tokio::test]
async fn content_of_a_shared_map_needs_its_token() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_user("Inês").await, Visibility::Shared)
        .await;
    let place_id = server.add_place(&map, "Majestic", PORTO).await;
    let body = json!({ "mapIds": [map.id], "placeIds": [place_id] });
    let path = format!("/library/content?shareToken={}", map.share_token.unwrap());

    let without_token = server
        .guest()
        .post("/library/content", body.clone())
        .await
        .expect_ok();
    let with_token = server.guest().post(&path, body).await.expect_ok();

    assert_eq!(without_token, json!({ "maps": [], "places": [] }));
    assert_eq!(collect_strings(&with_token["places"], "name"), ["Majestic"]);
}
