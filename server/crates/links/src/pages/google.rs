use scraper::Html;
use serde_json::Value;

use super::{
    find_json_after, get_items, get_meta_content, get_position, get_text, select_elements,
};
use crate::{FeatureId, PlaceList, PlaceReference, Service, SourcePlace, content::clean_text};

#[derive(Debug, PartialEq)]
pub struct PlacePage {
    /// Present only when the page describes the place itself.
    pub place: Option<SourcePlace>,
    /// The path and query of the request that returns the place as JSON.
    pub preview_path: Option<String>,
}

pub fn parse_place_page(html: &str) -> PlacePage {
    let document = Html::parse_document(html);
    let preview_path = select_elements(&document, "link[href^='/maps/preview/place']")
        .first()
        .and_then(|element| element.attr("href"))
        .map(str::to_owned);
    PlacePage {
        place: parse_described_place(&document, html),
        preview_path,
    }
}

/// A page titled "Google Maps", in any language, is centred on the requester's IP location.
fn parse_described_place(document: &Html, html: &str) -> Option<SourcePlace> {
    let title = get_meta_content(document, "og:title")?;
    let (name, address) = match title.split_once(" · ") {
        Some(name_and_address) => name_and_address,
        None if title.contains("Google") => return None,
        None => (title.as_str(), ""),
    };
    let state = find_json_after(html, "APP_INITIALIZATION_STATE")?;
    let camera = &state[0][0];
    Some(SourcePlace {
        name: clean_text(name),
        address: clean_text(address),
        pin: Some(get_position(&camera[2], &camera[1])?),
        ..SourcePlace::default()
    })
}

/// Parses a JSON reply that starts with Google's anti-hijacking prefix.
fn parse_prefixed_json(body: &str) -> Option<Value> {
    serde_json::from_str(body.trim_start().trim_start_matches(")]}'")).ok()
}

fn format_provider_id(feature_id: FeatureId) -> String {
    PlaceReference::GoogleFeature(feature_id).format_provider_id(Service::GoogleMaps)
}

pub fn parse_place_preview(body: &str) -> Option<SourcePlace> {
    let reply = parse_prefixed_json(body)?;
    let place = &reply[6];
    Some(SourcePlace {
        name: get_text(&place[11]),
        address: get_text(&place[39]),
        pin: Some(get_position(&place[9][2], &place[9][3])?),
        provider_id: place[10]
            .as_str()
            .and_then(FeatureId::parse)
            .map(format_provider_id),
        ..SourcePlace::default()
    })
}

/// Returns `None` for the reply about a private or missing list.
pub fn parse_list(body: &str) -> Option<PlaceList> {
    let reply = parse_prefixed_json(body)?;
    let list = Some(&reply[0]).filter(|list| list.is_array())?;
    let places: Vec<SourcePlace> = get_items(&list[8])
        .iter()
        .filter_map(parse_list_entry)
        .collect();
    let total_count = list[12]
        .as_u64()
        .map_or(get_items(&list[8]).len(), |count| count as usize);
    Some(PlaceList {
        title: get_text(&list[4]),
        description: get_text(&list[5]),
        missing_count: total_count.saturating_sub(places.len()),
        places,
    })
}

fn parse_list_entry(entry: &Value) -> Option<SourcePlace> {
    let details = &entry[1];
    // The halves of the feature id are written as signed decimals.
    let parse_half = |index: usize| {
        Some(
            details[6][index]
                .as_str()?
                .parse::<i64>()
                .ok()?
                .cast_unsigned(),
        )
    };
    let feature_id = parse_half(0)
        .zip(parse_half(1))
        .and_then(|(cell_id, cid)| FeatureId::new(cell_id, cid));
    let place = SourcePlace {
        name: get_text(&entry[2]),
        address: get_text(&details[4]),
        note: get_text(&entry[3]),
        pin: get_position(&details[5][2], &details[5][3]),
        position_hint: feature_id.and_then(FeatureId::get_position_hint),
        provider_id: feature_id.map(format_provider_id),
        ..SourcePlace::default()
    };
    (place.name.is_some() || place.address.is_some() || place.pin.is_some()).then_some(place)
}
