//! Place pages of Apple Maps and Waze, and elements from the OpenStreetMap API.

use scraper::Html;
use serde_json::Value;

use super::{find_json_after, get_items, get_meta_content, get_position, get_text};
use crate::{Position, SourcePlace};

pub fn parse_apple_page(html: &str) -> Option<SourcePlace> {
    let document = Html::parse_document(html);
    let lat = get_meta_content(&document, "place:location:latitude")?;
    let lng = get_meta_content(&document, "place:location:longitude")?;
    Some(SourcePlace {
        name: get_meta_content(&document, "og:title").filter(|title| title != "Apple Maps"),
        pin: Some(Position::parse_parts(&lat, &lng)?),
        ..SourcePlace::default()
    })
}

pub fn parse_waze_page(html: &str) -> Option<SourcePlace> {
    let position = find_json_after(html, "\"latLng\"")?;
    Some(SourcePlace {
        pin: Some(get_position(&position["lat"], &position["lng"])?),
        ..SourcePlace::default()
    })
}

/// Reads the element `id`, such as `way/5013364`. Its position is the mean of the reply's nodes.
pub fn parse_osm_element(body: &str, id: &str) -> Option<SourcePlace> {
    let reply: Value = serde_json::from_str(body).ok()?;
    let elements = get_items(&reply["elements"]);
    let (kind, number) = id.split_once('/')?;
    let number: u64 = number.parse().ok()?;
    let tags = &elements
        .iter()
        .find(|element| element["type"] == kind && element["id"] == number)?["tags"];

    let nodes: Vec<Position> = elements
        .iter()
        .filter_map(|node| get_position(&node["lat"], &node["lon"]))
        .collect();
    let node_count = nodes.len() as f64;
    let lat = nodes.iter().map(|node| node.lat).sum::<f64>() / node_count;
    let lng = nodes.iter().map(|node| node.lng).sum::<f64>() / node_count;

    let street =
        get_text(&tags["addr:street"]).map(|street| match get_text(&tags["addr:housenumber"]) {
            Some(house_number) => format!("{street} {house_number}"),
            None => street,
        });
    let address_parts: Vec<String> = street
        .into_iter()
        .chain(get_text(&tags["addr:city"]))
        .collect();
    Some(SourcePlace {
        name: get_text(&tags["name"]),
        address: (!address_parts.is_empty()).then(|| address_parts.join(", ")),
        pin: Some(Position::new(lat, lng)?),
        ..SourcePlace::default()
    })
}
