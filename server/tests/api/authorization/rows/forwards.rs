use serde_json::json;

use crate::authorization::row::*;

const PLACE_LINK: &str = "https://www.google.com/maps/place/Torre/data=!3d41.14565!4d-8.61464";

pub fn list_rows() -> Vec<Row> {
    // With a caption, nothing is fetched.
    let post = json!({ "url": "https://www.instagram.com/p/C1a2b3c4d5e/", "caption": "Porto" });
    let build_job_row = |route, statuses, path| {
        Row::new(route, statuses)
            .with_setup("POST /forwards", post.clone())
            .with_path(path)
    };
    vec![
        Row::new("POST /forwards", allow_signed_in(200)).with_json(post.clone()),
        Row::new("GET /forwards", allow_signed_in(200)),
        Row::new("GET /forwards/quota", allow_signed_in(200)),
        build_job_row("GET /forwards/{id}", allow_owner(200), "/forwards/$created"),
        // Deletion is idempotent, so its status does not tell whether the job exists.
        build_job_row(
            "DELETE /forwards/{id}",
            allow_signed_in(204),
            "/forwards/$created",
        )
        .with_effect(
            "GET /forwards/$created",
            "/code",
            json!([null, null, null, null, "not_found"]),
        ),
        Row::new("POST /forwards/{id}/places", allow_owner(200))
            .with_setup("POST /forwards", json!({ "url": PLACE_LINK }))
            .with_finished_forward()
            .with_path("/forwards/$created/places")
            .with_effect(
                "GET /forwards/$created",
                "/savedCount",
                json!([0, 0, 0, 0, 1]),
            )
            .with_json(
                json!({ "places": [{ "index": 0 }], "destination": { "kind": "saved_places" } }),
            ),
        Row::new("POST /imports", allow_signed_in(200))
            .with_csv("name,lat,lng\nTorre,41.14565,-8.61464\n")
            .with_effect(
                "GET /forwards",
                "/items/0/sourceType",
                json!([null, null, null, null, "file"]),
            ),
    ]
}
