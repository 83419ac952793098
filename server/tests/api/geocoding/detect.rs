use fondmap_server::geocoding::{Detection, LocationTag, detect_places};
use fondmap_server::models::map::Visibility;

use super::*;

async fn start_city_server() -> TestServer {
    start_server([
        build_city(&["Lisbon", "ליסבון"], LISBON),
        build_city(&["Porto"], PORTO),
        build_venue("Nicola", LISBON),
        build_venue("Nicola", PORTO),
        build_venue("Café Majestic", PORTO),
        build_address("Rua Garrett 120", move_north(LISBON, 500.0)),
    ])
    .await
}

async fn detect(server: &TestServer, caption: &str) -> Detection {
    detect_places(&server.pool, caption, None).await.unwrap()
}

fn list_places(detection: &Detection) -> Vec<(&str, f64)> {
    detection
        .candidates
        .iter()
        .map(|place| (place.name.as_str(), place.lat))
        .collect()
}

fn build_tag(name: &str, (lat, lng): (f64, f64)) -> LocationTag {
    LocationTag {
        name: name.to_owned(),
        address: None,
        point: Some(Point { lat, lng }),
    }
}

#[tokio::test]
async fn named_city_selects_the_namesake() {
    let server = start_city_server().await;
    for (caption, expected_lat) in [
        ("Coffee at Nicola #portofood", PORTO.0),
        ("קפה ב-Nicola בליסבון", LISBON.0),
    ] {
        assert_eq!(
            list_places(&detect(&server, caption).await),
            [("Nicola", expected_lat)],
            "{caption}"
        );
    }
}

#[tokio::test]
async fn finds_a_misspelt_name_in_the_named_city() {
    let detection = detect(&start_city_server().await, "📍Cafe Majestik #porto").await;
    assert_eq!(list_places(&detection), [("Café Majestic", PORTO.0)]);
}

#[tokio::test]
async fn unknown_name_is_positioned_by_its_address() {
    let detection = detect(
        &start_city_server().await,
        "📍A Brasileira, Rua Garrett 120, Lisbon",
    )
    .await;
    assert_eq!(
        list_places(&detection),
        [("A Brasileira", move_north(LISBON, 500.0).0)]
    );
}

#[tokio::test]
async fn tag_positions_a_venue_that_the_gazetteer_lacks() {
    let server = start_city_server().await;
    let detection = detect_places(
        &server.pool,
        "So good",
        Some(&build_tag("Tasca Nova", PORTO)),
    )
    .await
    .unwrap();
    assert_eq!(list_places(&detection), [("Tasca Nova", PORTO.0)]);
}

#[tokio::test]
async fn city_tag_is_context_and_not_a_candidate() {
    let server = start_city_server().await;
    let tag = build_tag("Lisbon, Portugal", LISBON);
    let detection = detect_places(&server.pool, "Coffee at Nicola", Some(&tag))
        .await
        .unwrap();
    assert_eq!(list_places(&detection), [("Nicola", LISBON.0)]);
}

#[tokio::test]
async fn matches_public_places_but_not_private_ones() {
    let server = TestServer::start().await;
    let creator = server.create_creator("Ana").await;
    for (visibility, name) in [
        (Visibility::Public, "Jardim do Morro"),
        (Visibility::Private, "Secret Cove"),
    ] {
        server
            .add_place(&server.create_map(&creator, visibility).await, name, PORTO)
            .await;
    }
    let detection = detect(&server, "📍Jardim do Morro 📍Secret Cove").await;
    assert_eq!(list_places(&detection), [("Jardim do Morro", PORTO.0)]);
    assert_eq!(detection.unresolved, ["Secret Cove"]);
}
