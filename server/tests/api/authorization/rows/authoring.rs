use serde_json::json;

use crate::authorization::row::*;

pub fn list_rows() -> Vec<Row> {
    let map = json!({ "title": "Map", "countryCode": "PT", "version": 1 });
    let place = json!({ "name": "Place", "lat": 1, "lng": 2, "version": 1 });
    vec![
        Row::new("GET /me/maps", allow_signed_in(200)),
        Row::new("POST /maps", allow_signed_in(201)).with_json(map.clone()),
        Row::new("PUT /maps/{id}", allow_owner(200)).with_json(map),
        Row::new("DELETE /maps/{id}", allow_owner(204)),
        Row::new("GET /maps/{id}/export", allow_owner(200))
            .with_path("/maps/$map/export?format=csv"),
        Row::new("PUT /maps/{id}/share", allow_owner(200)),
        Row::new("DELETE /maps/{id}/share", allow_owner(204)),
        Row::new("PUT /maps/{id}/publication", allow_owner(200))
            .with_json(json!({ "hasVisitedPlaces": true })),
        Row::new("DELETE /maps/{id}/publication", allow_owner(200)),
        Row::new("POST /maps/{id}/places", allow_owner(201)).with_json(place.clone()),
        Row::new("PUT /maps/{id}/place-order", allow_owner(204))
            .with_json(json!({ "placeIds": ["$place"] })),
        Row::new("PUT /places/{id}", allow_owner(200)).with_json(place),
        Row::new("DELETE /places/{id}", allow_owner(204)),
        Row::new("POST /places/{id}/restore", allow_owner(200))
            .with_setup("DELETE /places/{id}", json!(null)),
        Row::new("POST /places/{id}/copies", allow_signed_in_readers(201))
            .with_json(json!({ "mapId": "$own_map" })),
        Row::new("PUT /places/{id}/media/{mediaId}", allow_owner(200))
            .with_path("/places/$place/media/$new_id")
            .with_photo(),
        Row::new("DELETE /places/{id}/media/{mediaId}", allow_owner(204))
            .with_path("/places/$place/media/$media"),
        Row::new("PUT /places/{id}/media-order", allow_owner(204))
            .with_json(json!({ "mediaIds": ["$media"] })),
        Row::new("PUT /me/creator", allow_signed_in(200))
            .with_json(json!({ "displayName": "Name", "bio": "Bio", "acceptsTerms": true })),
        Row::new("PUT /me/avatar", allow_signed_in(200)).with_photo(),
        Row::new("DELETE /me/avatar", allow_signed_in(204)),
        Row::new("GET /users/{id}/avatars/{avatarId}", allow_everyone(200))
            .with_path("/users/$owner/avatars/$avatar"),
        Row::new("GET /m/{token}", allow_readers(200)),
        Row::new("GET /maps/{id}/page", allow_everyone(404)),
        Row::new("GET /assets/{name}", allow_everyone(200)).with_path("/assets/page.css"),
        // The test server has no app identity configured.
        Row::new(
            "GET /.well-known/apple-app-site-association",
            allow_everyone(404),
        ),
        Row::new("GET /.well-known/assetlinks.json", allow_everyone(404)),
    ]
}
