use fondmap_formats::{Entry, Position, import_file};
use fondmap_server::models::map::Visibility;

use crate::support::*;

#[tokio::test]
async fn every_format_imports_to_the_same_place() {
    let server = TestServer::start().await;
    let owner = server.create_user("Ana").await;
    let map = server.create_map(&owner, Visibility::Private).await;
    let expected = Entry {
        name: "=1+1 <b>קפה</b> & \"Co\"".into(),
        note: "<script>alert(1)</script>\n]]> it's open".into(),
        position: Some(Position {
            lat: PORTO.0,
            lng: PORTO.1,
        }),
        address: Some("Rua das Flores, 1".into()),
        link: Some("https://example.com/?a=1&b=2".into()),
        category: Some("cafe".into()),
        layer: None,
    };
    let mut place = build_place(&expected.name, PORTO);
    place["note"] = expected.note.clone().into();
    place["address"] = expected.address.clone().into();
    place["bookingUrl"] = expected.link.clone().into();
    place["category"] = "cafe".into();
    server.add_places(&map, [place]).await;

    for (format, media_type) in [
        ("kml", "application/vnd.google-earth.kml+xml"),
        ("gpx", "application/gpx+xml"),
        ("geojson", "application/geo+json"),
        ("csv", "text/csv; charset=utf-8"),
    ] {
        let reply = owner
            .get(&format!("/maps/{}/export?format={format}", map.id))
            .await;

        assert_eq!(reply.headers["content-type"], media_type);
        let entries = import_file(&reply.bytes).unwrap().entries;
        assert_eq!(entries, std::slice::from_ref(&expected), "{format}");
    }
}

#[tokio::test]
async fn places_keep_their_order_and_deleted_ones_are_left_out() {
    let server = TestServer::start().await;
    let owner = server.create_user("Ana").await;
    let map = server.create_map(&owner, Visibility::Private).await;
    server
        .add_places(&map, ["C", "A", "B"].map(|name| build_place(name, PORTO)))
        .await;
    server
        .execute_sql("UPDATE places SET deleted_at = now() WHERE name = 'A'")
        .await;

    let reply = owner
        .get(&format!("/maps/{}/export?format=gpx", map.id))
        .await;

    let entries = import_file(&reply.bytes).unwrap().entries;
    assert_eq!(
        entries.iter().map(|entry| &entry.name).collect::<Vec<_>>(),
        ["C", "B"]
    );
}

#[tokio::test]
async fn the_file_name_holds_only_the_words_of_the_title() {
    let server = TestServer::start().await;
    let owner = server.create_user("Ana").await;
    let map = server
        .create_map_in(&owner, Visibility::Private, "../\"Café\"; x=1", "PT")
        .await;

    let reply = owner
        .get(&format!("/maps/{}/export?format=kml", map.id))
        .await;

    assert_eq!(
        reply.headers["content-disposition"],
        "attachment; filename=\"map.kml\"; filename*=UTF-8''Caf%C3%A9%20x%201.kml"
    );
}

#[tokio::test]
async fn only_the_owner_can_export() {
    let server = TestServer::start().await;
    let owner = server.create_creator("Ana").await;
    let other_user = server.create_user("Ben").await;

    for visibility in [Visibility::Private, Visibility::Shared, Visibility::Public] {
        let map = server.create_map(&owner, visibility).await;
        let token = map.share_token.unwrap_or_default();
        let path = format!("/maps/{}/export?format=csv&shareToken={token}", map.id);

        other_user.get(&path).await.expect_error(404, "not_found");
        server
            .guest()
            .get(&path)
            .await
            .expect_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn an_unknown_format_is_refused() {
    let server = TestServer::start().await;
    let owner = server.create_user("Ana").await;
    let map = server.create_map(&owner, Visibility::Private).await;

    let reply = owner
        .get(&format!("/maps/{}/export?format=pdf", map.id))
        .await;

    assert_eq!(reply.expect_error(422, "invalid_input")["field"], "format");
}
