use serde_json::Value;

use super::*;

async fn reverse_geocode(server: &TestServer, (lat, lng): (f64, f64)) -> Value {
    let path = format!("/geocode/reverse?lat={lat}&lng={lng}");
    server.guest().get(&path).await.expect_ok()["items"].take()
}

#[tokio::test]
async fn lists_entries_within_150_meters_nearest_first() {
    let venues = [("Far", 160.0), ("Second", 140.0), ("First", -30.0)];
    let server =
        start_server(venues.map(|(name, meters)| build_venue(name, move_north(PORTO, meters))))
            .await;
    assert_eq!(
        collect_strings(&reverse_geocode(&server, PORTO).await, "name"),
        ["First", "Second"]
    );
}

#[tokio::test]
async fn venue_takes_the_address_of_its_building() {
    let entries = [
        build_venue("Bop", move_north(PORTO, 8.0)),
        build_address("Rua da Firmeza 575", PORTO),
    ];
    let items = reverse_geocode(&start_server(entries).await, PORTO).await;
    assert_eq!(items[0]["name"], "Bop");
    assert_eq!(items[0]["address"], "Rua da Firmeza 575");
}

#[tokio::test]
async fn looks_across_the_antimeridian() {
    let server = start_server([build_venue("Date line", (-16.8, 179.9997))]).await;
    assert_eq!(
        reverse_geocode(&server, (-16.8, -179.9997)).await[0]["name"],
        "Date line"
    );
}
