//! Parsers of fetched pages and payloads. The formats are undocumented, so every field is optional.

pub mod google;
pub mod instagram;
pub mod map_services;
pub mod tiktok;
pub mod youtube;

use scraper::{ElementRef, Html, Selector};
use serde::Deserialize;
use serde_json::Value;

use crate::{Position, Post, content::clean_text};

/// Reads `title` from an oEmbed reply. A failure is often plain text, whatever its status.
pub fn parse_oembed(body: &str) -> Option<Post> {
    let reply: Value = serde_json::from_str(body).ok()?;
    Post::new(reply["title"].as_str(), None)
}

fn select_elements<'a>(document: &'a Html, selector: &str) -> Vec<ElementRef<'a>> {
    document
        .select(&Selector::parse(selector).expect("valid selector"))
        .collect()
}

fn get_meta_content(document: &Html, property: &str) -> Option<String> {
    select_elements(document, &format!("meta[property='{property}']"))
        .iter()
        .find_map(|element| clean_text(element.attr("content")?))
}

/// Parses the first JSON value that follows `marker`, and optionally `=` or `:`, in a script.
fn find_json_after(text: &str, marker: &str) -> Option<Value> {
    text.match_indices(marker).find_map(|(index, _)| {
        let json = text[index + marker.len()..].trim_start_matches([' ', '=', ':']);
        let value = Value::deserialize(&mut serde_json::Deserializer::from_str(json)).ok()?;
        (!value.is_null()).then_some(value)
    })
}

fn get_text(value: &Value) -> Option<String> {
    clean_text(value.as_str()?)
}

fn get_position(lat: &Value, lng: &Value) -> Option<Position> {
    Position::new(lat.as_f64()?, lng.as_f64()?)
}

fn get_items(value: &Value) -> &[Value] {
    value.as_array().map_or(&[], Vec::as_slice)
}
