use serde_json::json;

use crate::authorization::row::*;

pub fn list_rows() -> Vec<Row> {
    vec![
        Row::new("GET /health", allow_everyone(200)),
        Row::new("GET /continents", allow_everyone(200)),
        Row::new("GET /countries", allow_everyone(200)),
        Row::new("GET /countries/{code}/maps", allow_everyone(200)).with_path("/countries/PT/maps"),
        Row::new("GET /flags/{code}", allow_everyone(200)).with_path("/flags/PT"),
        Row::new("GET /places/nearby", allow_everyone(200))
            .with_path("/places/nearby?lat=41.146&lng=-8.611"),
        Row::new("GET /tiles/{z}/{x}/{y}", allow_everyone(200)).with_path("/tiles/14/7800/6133"),
        Row::new("POST /travel-times", allow_everyone(200))
            .with_json(json!({ "lat": 1, "lng": 2, "destinations": [{ "lat": 1, "lng": 3 }] })),
        Row::new("GET /search", allow_everyone(200)).with_path("/search?query=secret"),
        Row::new("POST /assistant", allow_everyone(200)).with_json(json!({ "text": "secret" })),
        Row::new("GET /geocode", allow_everyone(200)).with_path("/geocode?query=secret"),
        Row::new("GET /geocode/reverse", allow_everyone(200))
            .with_path("/geocode/reverse?lat=41.146&lng=-8.611"),
        Row::new("GET /users/{id}", allow_everyone(200)),
        Row::new("GET /users/{id}/maps", allow_everyone(200)),
        Row::new("GET /maps/{id}", allow_readers(200)),
        Row::new("GET /shared/{token}", allow_readers(200)),
        Row::new("GET /places/{id}", allow_readers(200)),
        Row::new("GET /media/{id}/{variant}", allow_readers(200))
            .with_path("/media/$media/display"),
    ]
}
