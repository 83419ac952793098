use super::*;

#[tokio::test]
async fn near_me_returns_the_nearest_five_within_25_km() {
    let places = (1..=7).rev().map(|index| {
        build_pick(
            &index.to_string(),
            "bar",
            "Quiet.",
            (PORTO.0 + f64::from(index) * 0.01, PORTO.1),
        )
    });
    let server = start_with(places).await;
    let build_request = |lat: f64| json!({ "text": "quiet bar", "lat": lat, "lng": PORTO.1 });

    assert_eq!(
        find_names_for(&server.guest(), build_request(PORTO.0)).await,
        ["1", "2", "3", "4", "5"]
    );
    assert_eq!(
        find_names_for(&server.guest(), build_request(PORTO.0 - 0.21)).await,
        ["1"]
    );
}

#[tokio::test]
async fn a_named_city_or_country_sets_the_area() {
    let places = [
        ("Porto pick", PORTO),
        ("Lisbon pick", LISBON),
        ("Kyoto pick", KYOTO),
    ];
    let server =
        start_with(places.map(|(name, position)| build_pick(name, "bar", "Quiet.", position)))
            .await;
    for (text, expected_name) in [
        ("quiet bar in Porto", "Porto pick"),
        ("בר שקט בליסבון", "Lisbon pick"),
        ("quiet bar in Japan", "Kyoto pick"),
        ("בר שקט ביפן", "Kyoto pick"),
    ] {
        assert_eq!(find_names(&server, text).await, [expected_name], "{text}");
    }
}

#[tokio::test]
async fn the_reply_gives_the_request_without_its_destination() {
    let server = TestServer::start().await;
    let request = json!({ "text": "bar in the UK with jazz" });

    let reply = server.guest().post("/assistant", request).await.expect_ok();

    assert_eq!(reply["textWithoutDestination"], "bar with jazz");
}

#[tokio::test]
async fn a_destination_alone_gives_its_sights() {
    let server = start_with([
        build_pick("Tower", "sight", "Tall.", PORTO),
        build_pick("Inn", "stay", "Clean.", PORTO),
        build_pick("Arch", "sight", "Wide.", LISBON),
    ])
    .await;
    assert_eq!(
        find_names(&server, "things to do in Porto").await,
        ["Tower"]
    );
}
