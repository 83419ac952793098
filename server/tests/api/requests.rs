//! Behaviour that all routes share.

use fondmap_server::models::map::Visibility;
use reqwest::Method;
use serde_json::json;

use crate::support::*;

#[test]
fn openapi_json_is_current() {
    let document = fondmap_server::openapi::render_document().unwrap();
    assert!(
        document == include_str!("../../openapi.json"),
        "run `npm run generate:api`"
    );
}

#[tokio::test]
async fn health_follows_the_database() {
    let server = TestServer::start().await;
    server.guest().get("/health").await.expect_ok();

    server.pool.close().await;

    server
        .guest()
        .get("/health")
        .await
        .expect_error(503, "database_unavailable");
}

#[tokio::test]
async fn an_invalid_token_is_not_treated_as_a_guest() {
    let server = TestServer::start().await;
    let client = ApiClient::new(&server.url, Some("invalid".to_owned()));
    client
        .get("/continents")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_missing_nested_field_is_named_by_its_path() {
    let server = TestServer::start().await;
    let request = json!({ "lat": 0, "lng": 0, "destinations": [{ "lat": 1 }] });

    let error = server
        .guest()
        .post("/travel-times", request)
        .await
        .expect_error(422, "invalid_input");

    assert_eq!(error["field"], "destinations[0].lng");
}

#[tokio::test]
async fn a_body_that_is_not_json_is_refused() {
    let server = TestServer::start().await;
    let request = server
        .guest()
        .build_request(Method::POST, "/travel-times")
        .body("{");
    send_request(request)
        .await
        .expect_error(400, "malformed_request");
}

#[tokio::test]
async fn a_body_over_one_megabyte_is_refused() {
    let server = TestServer::start().await;
    let reply = server
        .guest()
        .post("/travel-times", json!("a".repeat(1024 * 1024)))
        .await;
    reply.expect_error(413, "body_too_large");
}

/// A server with one public photo, and the path of its display file.
async fn start_with_photo() -> (TestServer, String) {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    let media_id = server
        .add_photo(&map, server.add_place(&map, "Tower", PORTO).await)
        .await;
    (server, format!("/media/{media_id}/display"))
}

#[tokio::test]
async fn media_is_served_in_ranges() {
    let (server, path) = start_with_photo().await;

    let request = server
        .guest()
        .build_request(Method::GET, &path)
        .header("Range", "bytes=3-6");
    let reply = send_request(request).await;

    assert_eq!((reply.status, reply.text().as_str()), (206, "play"));
    assert_eq!(reply.headers["content-range"], "bytes 3-6/7");
}

#[tokio::test]
async fn media_is_unavailable_while_storage_is_down() {
    let (server, path) = start_with_photo().await;
    server.services.s3.stop();
    server
        .guest()
        .get(&path)
        .await
        .expect_error(503, "storage_unavailable");
}
