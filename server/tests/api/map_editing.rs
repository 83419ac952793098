use fondmap_server::models::map::Visibility;
use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

fn build_edit(version: i32, title: &str) -> Value {
    json!({ "version": version, "title": title, "countryCode": "PT" })
}

#[tokio::test]
async fn new_map_is_private() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;

    let body = json!({ "title": " Lisbon Cafés ", "countryCode": "pt" });
    let map = owner.post("/maps", body).await.expect_ok();

    assert_eq!(map["title"], "Lisbon Cafés");
    assert_eq!(map["continent"], "EU");
    assert_eq!(map["visibility"], "private");
    assert_eq!(map["shareToken"], Value::Null);
}

#[tokio::test]
async fn invalid_map_field_is_named() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let cases = [
        ("title", "a".repeat(81)),
        ("countryCode", "ZZ".to_owned()),
        ("description", "a".repeat(501)),
        ("id", "1".to_owned()),
    ];
    for (field, value) in cases {
        let mut body = json!({ "title": "Map", "countryCode": "PT" });
        body[field] = json!(value);
        let error = owner
            .post("/maps", body)
            .await
            .expect_error(422, "invalid_input");
        assert_eq!(error["field"], field);
    }
}

#[tokio::test]
async fn concurrent_attempts_with_one_id_create_one_map() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let id = Uuid::new_v4();
    let body = json!({ "id": id, "title": "Map", "countryCode": "PT" });

    let replies = join_all((0..6).map(|_| owner.post("/maps", body.clone()))).await;

    for reply in replies {
        assert_eq!(reply.expect_ok()["id"], json!(id));
    }
    let page = owner.get("/me/maps").await.expect_ok();
    assert_eq!(collect_strings(&page["items"], "title"), ["Map"]);
}

#[tokio::test]
async fn id_of_another_users_map_is_a_conflict() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_user("Owner").await, Visibility::Private)
        .await;
    let other_user = server.create_user("Other").await;

    let body = json!({ "id": map.id, "title": "Map", "countryCode": "PT" });
    other_user
        .post("/maps", body)
        .await
        .expect_error(409, "id_conflict");
}

#[tokio::test]
async fn own_maps_are_listed_by_last_change() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let older_map = server
        .create_map_in(&owner, Visibility::Private, "Older", "PT")
        .await;
    server
        .create_map_in(&owner, Visibility::Shared, "Newer", "IT")
        .await;
    server
        .create_map(&server.create_creator("Other").await, Visibility::Public)
        .await;

    let path = format!("/maps/{}/places", older_map.id);
    owner
        .post(&path, build_place("Café", PORTO))
        .await
        .expect_ok();

    let page = owner.get("/me/maps").await.expect_ok();
    assert_eq!(collect_strings(&page["items"], "title"), ["Older", "Newer"]);
}

#[tokio::test]
async fn own_maps_are_paginated() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    server
        .execute_sql(format!(
            "INSERT INTO maps (owner_id, title, country_code)
         SELECT '{}', 'Map', 'PT' FROM generate_series(1, 53)",
            owner.id
        ))
        .await;

    let first_page = owner.get("/me/maps").await.expect_ok();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = owner
        .get(&format!("/me/maps?cursor={cursor}"))
        .await
        .expect_ok();

    assert_eq!(collect_strings(&first_page["items"], "id").len(), 50);
    assert_eq!(collect_strings(&last_page["items"], "id").len(), 3);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn edit_of_an_outdated_version_changes_nothing() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let path = format!(
        "/maps/{}",
        server.create_map(&owner, Visibility::Private).await.id
    );
    owner.put(&path, build_edit(1, "First")).await.expect_ok();

    owner
        .put(&path, build_edit(1, "Second"))
        .await
        .expect_error(409, "version_conflict");

    assert_eq!(owner.get(&path).await.expect_ok()["title"], "First");
}

#[tokio::test]
async fn retried_edit_is_not_a_conflict() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let path = format!(
        "/maps/{}",
        server.create_map(&owner, Visibility::Private).await.id
    );
    owner.put(&path, build_edit(1, "First")).await.expect_ok();

    let map = owner.put(&path, build_edit(1, "First")).await.expect_ok();

    assert_eq!(map["version"], 2);
}

#[tokio::test]
async fn one_of_several_concurrent_edits_wins() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let path = format!(
        "/maps/{}",
        server.create_map(&owner, Visibility::Private).await.id
    );

    let replies =
        join_all(["A", "B", "C"].map(|title| owner.put(&path, build_edit(1, title)))).await;

    assert_eq!(sort_statuses(&replies), [200, 409, 409]);
}

#[tokio::test]
async fn deleted_map_leaves_the_list_and_invalidates_its_link() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let map = server.create_map(&owner, Visibility::Shared).await;

    owner.delete(&format!("/maps/{}", map.id)).await.expect_ok();

    assert_eq!(owner.get("/me/maps").await.expect_ok()["items"], json!([]));
    let link = format!("/shared/{}", map.share_token.unwrap());
    server
        .guest()
        .get(&link)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn saved_places_map_cannot_be_listed_shared_or_deleted() {
    let server = TestServer::start().await;
    let owner = server.create_user("Owner").await;
    let id = Uuid::new_v4();
    server
        .execute_sql(format!(
            "INSERT INTO maps (id, owner_id, title, is_hidden) VALUES ('{id}', '{}', '', true)",
            owner.id
        ))
        .await;

    assert_eq!(owner.get("/me/maps").await.expect_ok()["items"], json!([]));
    assert_eq!(
        owner
            .put(&format!("/maps/{id}/share"), Value::Null)
            .await
            .status,
        404
    );
    assert_eq!(owner.delete(&format!("/maps/{id}")).await.status, 404);
}
