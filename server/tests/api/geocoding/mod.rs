mod detect;
mod import;
mod locate;
mod reverse;
mod suggest;

use fondmap_gazetteer::{Entry, Kind, build_lexemes};
use fondmap_search::Point;
use fondmap_server::db;
use uuid::Uuid;

use crate::support::*;

pub const LISBON: (f64, f64) = (38.717, -9.139);

pub fn encode_query(text: &str) -> String {
    form_urlencoded::byte_serialize(text.as_bytes()).collect()
}

pub fn build_venue(name: &str, (lat, lng): (f64, f64)) -> Entry {
    Entry {
        id: Uuid::new_v4().to_string(),
        kind: Kind::Venue,
        names: vec![name.to_owned()],
        address: None,
        category: Some("cafe".to_owned()),
        point: Point { lat, lng },
        importance: 0.15,
    }
}

pub fn build_venue_at(name: &str, address: &str, position: (f64, f64)) -> Entry {
    Entry {
        address: Some(address.to_owned()),
        ..build_venue(name, position)
    }
}

pub fn build_address(address: &str, position: (f64, f64)) -> Entry {
    Entry {
        kind: Kind::Address,
        category: None,
        ..build_venue_at(address, address, position)
    }
}

pub fn build_city(names: &[&str], position: (f64, f64)) -> Entry {
    Entry {
        kind: Kind::Locality,
        names: names.iter().map(|name| name.to_string()).collect(),
        category: None,
        importance: 0.8,
        ..build_venue("", position)
    }
}

pub async fn insert_entries(server: &TestServer, entries: impl IntoIterator<Item = Entry>) {
    let entries = Vec::from_iter(entries);
    let mut connection = server.pool.acquire().await.unwrap();
    db::gazetteer::upsert_entries(&mut connection, &entries, &build_lexemes(&entries))
        .await
        .unwrap();
}

async fn start_server(entries: impl IntoIterator<Item = Entry>) -> TestServer {
    let server = TestServer::start().await;
    insert_entries(&server, entries).await;
    server
}

/// Returns a position about `meters` north of `position`.
fn move_north((lat, lng): (f64, f64), meters: f64) -> (f64, f64) {
    (lat + meters / 111_195.0, lng)
}
