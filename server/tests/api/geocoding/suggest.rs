use fondmap_server::models::map::Visibility;
use serde_json::Value;

use super::*;

async fn geocode(client: &ApiClient, text: &str, (lat, lng): (f64, f64)) -> Value {
    let path = format!("/geocode?query={}&lat={lat}&lng={lng}", encode_query(text));
    client.get(&path).await.expect_ok()["items"].take()
}

#[tokio::test]
async fn finds_a_venue_however_it_is_typed() {
    let venue = build_venue_at("Café Majestic", "Rua de Santa Catarina 112", PORTO);
    let server = start_server([venue, build_venue("Café Guarany", PORTO)]).await;
    for text in [
        "Café Majestic",
        "CAFE MAJESTIC",
        "ma",
        "majestic caf",
        "cafemajestic",
        "cafe najestic",
        "majestci",
        "cfae majestic",
        "caf emajestic",
        "majestic santa catarina",
        "santa catarina 112",
    ] {
        let items = geocode(&server.guest(), text, PORTO).await;
        assert_eq!(collect_strings(&items, "name"), ["Café Majestic"], "{text}");
    }
}

#[tokio::test]
async fn answers_in_the_language_of_the_query() {
    let mut venue = build_venue("מצדה", (31.315, 35.353));
    venue.names.push("Masada".to_owned());
    let server = start_server([venue]).await;
    for (text, expected_name) in [("masad", "Masada"), ("מְצָדָה", "מצדה")] {
        assert_eq!(
            geocode(&server.guest(), text, PORTO).await[0]["name"],
            expected_name
        );
    }
}

#[tokio::test]
async fn nearer_namesake_comes_first() {
    let server = start_server([build_venue("Nicola", PORTO), build_venue("Nicola", LISBON)]).await;
    for bias in [PORTO, LISBON] {
        assert_eq!(
            geocode(&server.guest(), "nicola", bias).await[0]["lat"],
            bias.0
        );
    }
}

#[tokio::test]
async fn city_after_the_name_overrides_the_bias() {
    let entries = [
        build_venue("Nicola", PORTO),
        build_venue("Nicola", LISBON),
        build_city(&["Lisbon"], LISBON),
    ];
    let server = start_server(entries).await;
    assert_eq!(
        geocode(&server.guest(), "Nicola, Lisbon", PORTO).await[0]["lat"],
        LISBON.0
    );
}

#[tokio::test]
async fn exact_name_is_found_among_many_with_the_same_word() {
    let others = (0..400).map(|index| build_venue(&format!("Sol {index}"), PORTO));
    let server = start_server(others.chain([build_venue("Sol", move_north(PORTO, 900.0))])).await;
    assert_eq!(
        geocode(&server.guest(), "sol", PORTO).await[0]["name"],
        "Sol"
    );
}

#[tokio::test]
async fn finds_a_house_number_and_falls_back_to_its_street() {
    let street = Entry {
        kind: Kind::Street,
        ..build_venue("Rua das Flores", PORTO)
    };
    let server = start_server([street, build_address("Rua das Flores 12", PORTO)]).await;
    for (text, expected_kind) in [("12 r flores", "address"), ("rua das flores 99", "street")] {
        let items = geocode(&server.guest(), text, PORTO).await;
        assert_eq!(collect_strings(&items, "kind"), [expected_kind], "{text}");
    }
}

#[tokio::test]
async fn works_without_a_bias_point() {
    let server = start_server([build_city(&["Lisbon"], LISBON)]).await;
    let reply = server
        .guest()
        .get("/geocode?query=libson")
        .await
        .expect_ok();
    assert_eq!(reply["items"][0]["countryCode"], "PT");
}

#[tokio::test]
async fn public_place_and_its_gazetteer_entry_are_one_result() {
    let server = start_server([build_venue_at(
        "Majestic Café",
        "Rua de Santa Catarina 112",
        PORTO,
    )])
    .await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    server
        .add_place(&map, "Café Majestic", move_north(PORTO, 20.0))
        .await;
    let items = geocode(&server.guest(), "majestic", PORTO).await;
    assert_eq!(
        collect_strings(&items, "address"),
        ["Rua de Santa Catarina 112"]
    );
}

#[tokio::test]
async fn private_and_shared_places_are_suggested_to_their_owner_only() {
    let server = TestServer::start().await;
    let (owner, other) = (
        server.create_user("Owner").await,
        server.create_user("Other").await,
    );
    server
        .add_place(
            &server.create_map(&owner, Visibility::Private).await,
            "Secret cove",
            PORTO,
        )
        .await;
    let shared_map = server.create_map(&owner, Visibility::Shared).await;
    server.add_place(&shared_map, "Secret garden", PORTO).await;

    let position = format!(
        "lat={}&lng={}&shareToken={}",
        PORTO.0,
        PORTO.1,
        shared_map.share_token.unwrap()
    );
    for path in [
        "/geocode?query=secret&",
        "/geocode?query=secert&",
        "/geocode/reverse?",
    ] {
        for (client, expected_count) in
            [(&owner.client, 2), (&other.client, 0), (&server.guest(), 0)]
        {
            let reply = client.get(&format!("{path}{position}")).await.expect_ok();
            assert_eq!(
                reply["items"].as_array().unwrap().len(),
                expected_count,
                "{path}"
            );
        }
    }
}

#[tokio::test]
async fn latitude_without_longitude_names_the_field() {
    let server = TestServer::start().await;
    let reply = server.guest().get("/geocode?query=a&lat=1").await;
    assert_eq!(reply.expect_error(422, "invalid_input")["field"], "lng");
}
