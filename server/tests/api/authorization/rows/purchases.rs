use serde_json::json;

use crate::authorization::row::*;

/// The test server has no store configured, so a request that passes authentication gets 503.
pub fn list_rows() -> Vec<Row> {
    vec![
        Row::new("POST /purchases", allow_signed_in(503))
            .with_json(json!({ "store": "google_play", "receipt": "receipt" })),
        Row::new("POST /purchases/notifications/{store}", allow_everyone(503))
            .with_path("/purchases/notifications/google_play")
            .with_json(json!({})),
    ]
}
