//! The limits on one user's edits and uploads.

use fondmap_server::models::map::Visibility;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// A shared map whose owner has made the one edit and the one upload that the server allows.
async fn start_at_limits() -> MapScenario {
    let server = TestServer::start_with(
        |variables| {
            variables
                .set("USER_EDIT_LIMIT", 1)
                .set("USER_UPLOAD_LIMIT", 1);
        },
        |_| {},
    )
    .await;
    let scenario = MapScenario::create(server, Visibility::Shared).await;
    create_map(&scenario.owner).await.expect_ok();
    scenario
        .owner
        .put_form("/me/avatar", build_photo_form())
        .await
        .expect_ok();
    scenario
}

async fn create_map(user: &TestUser) -> Reply {
    user.post("/maps", json!({ "title": "Map", "countryCode": "PT" }))
        .await
}

#[tokio::test]
async fn every_edit_past_the_limit_is_refused() {
    let scenario = start_at_limits().await;
    let map_path = |suffix| scenario.build_map_path(suffix);
    let place_path = |suffix| scenario.build_place_path(suffix);
    let map = json!({ "version": 1, "title": "Map", "countryCode": "PT" });
    let place = json!({ "version": 1, "name": "Place", "lat": 1, "lng": 1 });
    let selection = json!({ "places": [], "destination": { "kind": "saved_places" } });
    let edits = [
        (Method::POST, "/maps".to_owned(), map.clone()),
        (Method::PUT, map_path(""), map),
        (Method::PUT, map_path("/share"), Value::Null),
        (
            Method::PUT,
            map_path("/publication"),
            json!({ "hasVisitedPlaces": true }),
        ),
        (
            Method::PUT,
            map_path("/place-order"),
            json!({ "placeIds": [] }),
        ),
        (Method::POST, map_path("/places"), place.clone()),
        (Method::PUT, place_path(""), place),
        (Method::POST, place_path("/restore"), Value::Null),
        (
            Method::POST,
            place_path("/copies"),
            json!({ "mapId": scenario.map.id }),
        ),
        (
            Method::PUT,
            place_path("/media-order"),
            json!({ "mediaIds": [] }),
        ),
        (
            Method::POST,
            "/forwards".to_owned(),
            json!({ "url": "geo:1,1" }),
        ),
        (
            Method::POST,
            format!("/forwards/{}/places", Uuid::nil()),
            selection,
        ),
    ];

    for (method, path, body) in edits {
        let reply = send_request(scenario.owner.build_request(method, &path).json(&body)).await;

        assert_eq!(reply.status, 429, "{path}");
    }
}

#[tokio::test]
async fn every_upload_past_the_limit_is_refused() {
    let scenario = start_at_limits().await;
    let media_path = scenario.build_place_path(&format!("/media/{}", Uuid::new_v4()));
    let uploads = [
        (Method::PUT, media_path.as_str()),
        (Method::PUT, "/me/avatar"),
        (Method::POST, "/imports"),
    ];

    for (method, path) in uploads {
        let request = scenario.owner.build_request(method, path);
        let reply = send_request(request.multipart(build_photo_form())).await;

        assert_eq!(reply.status, 429, "{path}");
    }
}

#[tokio::test]
async fn content_can_be_hidden_and_deleted_past_the_limit() {
    let scenario = start_at_limits().await;

    for path in [
        scenario.build_map_path("/publication"),
        scenario.build_map_path("/share"),
        scenario.build_place_path(""),
        scenario.build_map_path(""),
    ] {
        scenario.owner.delete(&path).await.expect_ok();
    }
}

#[tokio::test]
async fn another_user_has_a_separate_limit() {
    let scenario = start_at_limits().await;
    let other_user = scenario.server.create_user("Other").await;

    create_map(&other_user).await.expect_ok();
}
