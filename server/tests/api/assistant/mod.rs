mod areas;
mod language;
mod privacy;
mod ranking;
mod replies;

use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};

use crate::support::*;

const LISBON: (f64, f64) = (38.71, -9.14);
const KYOTO: (f64, f64) = (35.01, 135.77);

fn build_pick(name: &str, category: &str, note: &str, (lat, lng): (f64, f64)) -> Value {
    json!({ "name": name, "category": category, "note": note, "lat": lat, "lng": lng })
}

/// A server with one public map of the given places.
async fn start_with(places: impl IntoIterator<Item = Value>) -> TestServer {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    server.add_places(&map, places).await;
    server
}

/// A server whose places are in Porto, from (name, category, note).
async fn start_with_notes(notes: &[(&str, &str, &str)]) -> TestServer {
    start_with(
        notes
            .iter()
            .map(|(name, category, note)| build_pick(name, category, note, PORTO)),
    )
    .await
}

async fn find_names_for(client: &ApiClient, request: Value) -> Vec<String> {
    let reply = client.post("/assistant", request).await.expect_ok();
    let cards = reply["cards"].as_array().unwrap().iter();
    cards
        .map(|card| card["place"]["name"].as_str().unwrap().to_owned())
        .collect()
}

async fn find_names(server: &TestServer, text: &str) -> Vec<String> {
    find_names_for(&server.guest(), json!({ "text": text })).await
}
