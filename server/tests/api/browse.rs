use fondmap_server::models::map::Visibility;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn continents_count_countries_and_public_maps() {
    let server = TestServer::start().await;
    let creator = server.create_creator("Ana").await;
    for country_code in ["PT", "PT", "IT", "JP"] {
        server
            .create_map_in(&creator, Visibility::Public, "Map", country_code)
            .await;
    }

    let continents = server.guest().get("/continents").await.expect_ok();

    let expected = json!({ "code": "EU", "countryCount": 2, "mapCount": 3, "cover": null });
    assert_eq!(continents["items"][0], expected);
}

#[tokio::test]
async fn every_country_has_a_flag() {
    let server = TestServer::start().await;
    let guest = server.guest();
    let countries = guest.get("/countries").await.expect_ok();
    let flag_urls = collect_strings(&countries["items"], "flagUrl");
    assert_eq!(flag_urls.len(), 250);
    for url in flag_urls {
        assert!(
            guest
                .get(url)
                .await
                .text()
                .contains(r#"viewBox="0 5 36 26""#),
            "{url}"
        );
    }
}

#[tokio::test]
async fn a_countrys_maps_are_paged_newest_first() {
    let server = TestServer::start().await;
    let creator = server.create_creator("Ana").await;
    for index in 0..22 {
        server
            .create_map_in(&creator, Visibility::Public, &index.to_string(), "PT")
            .await;
    }

    let first_page = server.guest().get("/countries/PT/maps").await.expect_ok();
    let path = format!(
        "/countries/PT/maps?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let last_page = server.guest().get(&path).await.expect_ok();

    assert_eq!(first_page["items"][0]["title"], "21");
    assert_eq!(collect_strings(&last_page["items"], "title"), ["1", "0"]);
    assert!(last_page["nextCursor"].is_null());
}

#[tokio::test]
async fn a_profile_lists_the_most_covered_country_first() {
    let server = TestServer::start().await;
    let creator = server.create_creator("Ana").await;
    for country_code in ["IT", "PT", "PT"] {
        server
            .create_map_in(&creator, Visibility::Public, "Map", country_code)
            .await;
    }

    let profile = server
        .guest()
        .get(&format!("/users/{}", creator.id))
        .await
        .expect_ok();

    assert_eq!(profile["countryCodes"], json!(["PT", "IT"]));
}

#[tokio::test]
async fn a_map_lists_its_places_in_order() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    server
        .add_places(&map, ["C", "A"].map(|name| build_place(name, PORTO)))
        .await;
    server.add_place(&map, "B", PORTO).await;

    let detail = server
        .guest()
        .get(&format!("/maps/{}", map.id))
        .await
        .expect_ok();

    assert_eq!(collect_strings(&detail["places"], "name"), ["C", "A", "B"]);
    assert_eq!(detail["placeCount"], 3);
}

#[tokio::test]
async fn a_place_has_the_country_of_its_position() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    let place_id = server.add_place(&map, "Prado", (40.414, -3.692)).await;

    let place = server
        .guest()
        .get(&format!("/places/{place_id}"))
        .await
        .expect_ok();

    assert_eq!(place["countryCode"], "ES");
}

#[tokio::test]
async fn travel_times_keep_the_order_of_destinations() {
    let server = TestServer::start().await;
    let destinations = json!([{ "lat": 0.1, "lng": 0 }, { "lat": 0.01, "lng": 0 }]);
    let request = json!({ "lat": 0, "lng": 0, "destinations": destinations });

    let times = server
        .guest()
        .post("/travel-times", request)
        .await
        .expect_ok();

    assert_eq!(
        collect_strings(&times["items"], "mode"),
        ["driving", "walking"]
    );
}

#[tokio::test]
async fn travel_times_refuse_a_26th_destination() {
    let server = TestServer::start().await;
    let request =
        json!({ "lat": 0, "lng": 0, "destinations": vec![json!({ "lat": 1, "lng": 1 }); 26] });

    let error = server
        .guest()
        .post("/travel-times", request)
        .await
        .expect_error(422, "invalid_input");

    assert_eq!(
        error["message"],
        "destinations must have at most 25 items, got 26"
    );
}
