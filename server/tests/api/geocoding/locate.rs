use fondmap_server::geocoding::{LocatedPlace, PlaceQuery, locate_places};

use super::*;

const SECOND_BRANCH: (f64, f64) = (38.73, -9.15);

async fn start_city_server() -> TestServer {
    start_server([
        build_city(&["Lisbon", "Lisboa"], LISBON),
        build_city(&["Porto"], PORTO),
        build_venue_at("Manteigaria", "Rua do Loreto 2", LISBON),
        build_venue_at("Manteigaria", "Rua Augusta 195", SECOND_BRANCH),
        build_venue("Manteigaria", PORTO),
        build_venue("Café Majestic", PORTO),
        build_address("Rua Garrett 120", move_north(LISBON, 500.0)),
    ])
    .await
}

async fn locate(
    server: &TestServer,
    name: &str,
    address: Option<&str>,
    near: Option<(f64, f64)>,
) -> Option<LocatedPlace> {
    let query = PlaceQuery {
        name: name.to_owned(),
        address: address.map(str::to_owned),
        near: near.map(|(lat, lng)| Point { lat, lng }),
    };
    locate_places(&server.pool, &[query])
        .await
        .unwrap()
        .remove(0)
}

#[tokio::test]
async fn city_in_the_address_selects_the_namesake() {
    let place = locate(
        &start_city_server().await,
        "Manteigaria",
        Some("4000-001 Porto, Portugal"),
        None,
    )
    .await;
    assert_eq!(place.unwrap().lat, PORTO.0);
}

#[tokio::test]
async fn street_after_the_name_selects_the_branch() {
    let text = "Manteigaria, R. Augusta 195, 1100-051 Lisboa";
    let place = locate(&start_city_server().await, text, None, None)
        .await
        .unwrap();
    assert_eq!(
        (place.name.as_str(), place.lat),
        ("Manteigaria", SECOND_BRANCH.0)
    );
}

#[tokio::test]
async fn viewport_selects_the_branch() {
    let near = Some(move_north(SECOND_BRANCH, 100.0));
    let place = locate(&start_city_server().await, "Manteigaria", None, near).await;
    assert_eq!(place.unwrap().lat, SECOND_BRANCH.0);
}

#[tokio::test]
async fn ambiguous_name_gets_no_position() {
    let server = start_city_server().await;
    for address in [None, Some("Lisbon"), Some("Rua Nova 1, Lisbon")] {
        assert_eq!(
            locate(&server, "Manteigaria", address, None).await,
            None,
            "{address:?}"
        );
    }
}

#[tokio::test]
async fn namesake_outside_an_unknown_city_gets_no_position() {
    let place = locate(
        &start_city_server().await,
        "Café Majestic",
        Some("Hanoi, Vietnam"),
        None,
    )
    .await;
    assert_eq!(place, None);
}

#[tokio::test]
async fn unknown_name_is_positioned_by_its_address() {
    let address = Some("Rua Garrett 120, Lisboa");
    let place = locate(&start_city_server().await, "A Brasileira", address, None)
        .await
        .unwrap();
    assert_eq!(
        (place.name.as_str(), place.lat),
        ("A Brasileira", move_north(LISBON, 500.0).0)
    );
}

#[tokio::test]
async fn results_keep_the_order_of_a_long_list() {
    let server = start_city_server().await;
    let names = ["Café Majestic", "", "Nowhere"]
        .into_iter()
        .cycle()
        .take(600);
    let queries: Vec<_> = names
        .map(|name| PlaceQuery {
            name: name.to_owned(),
            ..PlaceQuery::default()
        })
        .collect();

    let results = locate_places(&server.pool, &queries).await.unwrap();

    let found: Vec<bool> = results.iter().map(Option::is_some).collect();
    assert_eq!(found, [true, false, false].repeat(200));
}
