use serde_json::json;

use crate::authorization::row::*;

/// A user cannot follow or block themselves.
const OTHER_USERS: Statuses = [401, 204, 204, 204, 422];

pub fn list_rows() -> Vec<Row> {
    let comment = json!({ "text": "A comment" });
    let build_public_row = |route, statuses| {
        Row::new(route, statuses).with_setup(
            "PUT /maps/{id}/publication",
            json!({ "hasVisitedPlaces": true }),
        )
    };
    vec![
        Row::new("GET /feed", allow_everyone(200)),
        // Only a public place has likes and comments.
        Row::new("PUT /places/{id}/like", allow_signed_in(404)),
        Row::new("GET /places/{id}/comments", allow_everyone(404)),
        Row::new("POST /places/{id}/comments", allow_signed_in(404)).with_json(comment.clone()),
        build_public_row("PUT /places/{id}/like", allow_signed_in(204)).with_effect(
            "GET /places/{id}",
            "/likeCount",
            json!([0, 1, 2, 3, 4]),
        ),
        build_public_row("DELETE /places/{id}/like", allow_signed_in(204))
            .with_setup("PUT /places/{id}/like", json!(null))
            .with_effect("GET /places/{id}", "/likeCount", json!([1, 1, 1, 1, 0])),
        build_public_row("GET /places/{id}/comments", allow_everyone(200)),
        build_public_row("POST /places/{id}/comments", allow_signed_in(201))
            .with_json(comment.clone())
            .with_effect("GET /places/{id}", "/commentCount", json!([0, 1, 2, 3, 4])),
        build_public_row("DELETE /comments/{id}", allow_owner(204))
            .with_setup("POST /places/{id}/comments", comment)
            .with_path("/comments/$created"),
        Row::new("POST /places/{id}/booking-taps", allow_readers(204)).with_setup(
            "PUT /places/{id}",
            json!({
                "version": 1, "name": "Place", "lat": 1, "lng": 2,
                "bookingUrl": "https://example.com",
            }),
        ),
        Row::new("PUT /users/{id}/follow", OTHER_USERS),
        Row::new("DELETE /users/{id}/follow", allow_signed_in(204)),
        Row::new("PUT /users/{id}/block", OTHER_USERS),
        Row::new("DELETE /users/{id}/block", allow_signed_in(204)),
        Row::new("POST /reports", allow_signed_in_readers(204))
            .with_json(json!({ "targetKind": "map", "targetId": "$map", "reason": "spam" })),
        Row::new("GET /me/following", allow_signed_in(200)),
        Row::new("GET /me/blocks", allow_signed_in(200)),
        Row::new("GET /me/activity", allow_signed_in(200)),
        Row::new("GET /me/activity/unread", allow_signed_in(200)),
        Row::new("PUT /me/activity/read", allow_signed_in(204)).with_json(json!({ "lastId": 1 })),
        Row::new("GET /me/map-statistics", allow_signed_in(200)),
    ]
}
