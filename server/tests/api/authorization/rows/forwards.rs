use serde_json::json;

use crate::authorization::row::*;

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
        ),
        // The job has not run, so its owner gets `forward_not_ready`.
        build_job_row(
            "POST /forwards/{id}/places",
            allow_owner(409),
            "/forwards/$created/places",
        )
        .with_json(
            json!({ "places": [{ "index": 0 }], "destination": { "kind": "saved_places" } }),
        ),
        // A photo is not a file of places.
        Row::new("POST /imports", allow_signed_in(422)).with_photo(),
    ]
}
