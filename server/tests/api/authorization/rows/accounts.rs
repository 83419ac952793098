use serde_json::json;

use crate::authorization::row::*;

pub fn list_rows() -> Vec<Row> {
    let save_map = json!({
        "id": "$new_id", "kind": "save_map", "targetId": "$map", "shareToken": "$token",
        "occurredAt": "2026-01-01T00:00:00Z",
    });
    vec![
        Row::new("POST /auth/codes", allow_everyone(204))
            .with_json(json!({ "email": "$new_id@example.com" })),
        Row::new("POST /auth/sessions", allow_everyone(401))
            .with_json(json!({ "email": "$new_id@example.com", "code": "000000" })),
        Row::new("DELETE /auth/sessions/current", allow_signed_in(204)),
        Row::new("GET /me", allow_signed_in(200)),
        Row::new("PATCH /me", allow_signed_in(200)).with_json(json!({ "displayName": "Name" })),
        Row::new("DELETE /me", allow_signed_in(204)),
        Row::new("PUT /me/terms", allow_signed_in(200)),
        // No role has a mailed code.
        Row::new("PUT /me/password", allow_signed_in(403))
            .with_json(json!({ "password": "$new_id", "code": "000000" })),
        Row::new("GET /account/delete", allow_everyone(200)),
        // An empty form has no address.
        Row::new("POST /account/delete", allow_everyone(422)),
        Row::new("GET /me/export", allow_signed_in(200)),
        // The socket authenticates with its first message, and a plain request is no handshake.
        Row::new("GET /events", allow_everyone(400)),
        Row::new("GET /library", allow_signed_in(200)),
        Row::new("POST /library/sync", allow_signed_in(200))
            .with_json(json!({ "operations": [save_map] })),
        Row::new("POST /library/revisions", allow_everyone(200))
            .with_json(json!({ "maps": [{ "id": "$map", "shareToken": "$token" }] })),
        Row::new("POST /library/content", allow_everyone(200))
            .with_json(json!({ "mapIds": ["$map"], "placeIds": ["$place"] })),
    ]
}
