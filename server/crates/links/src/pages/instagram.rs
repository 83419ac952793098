use std::sync::LazyLock;

use regex::Regex;
use scraper::{Html, Node};
use serde_json::Value;

use super::{find_json_after, get_meta_content, get_position, get_text, select_elements};
use crate::{LocationTag, Post};

/// The quoted caption that ends `N likes, M comments - USER on DATE: "CAPTION".` and
/// `NAME on Instagram: "CAPTION"`. The text before it is optional and localised.
static QUOTED_CAPTION: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r#"(?s)^[^"“]*?:\s*["“](.*)["”]\.?$"#).expect("valid regex"));

/// Parses `/p/SHORTCODE/`. The login page has description tags too, but no quoted caption.
pub fn parse_post_page(html: &str) -> Option<Post> {
    let media = find_json_after(html, "\"if_not_gated_logged_out\"").unwrap_or_default();
    Post::new(
        media["caption"]["text"].as_str(),
        parse_location(&media["location"]),
    )
    .or_else(|| {
        let document = Html::parse_document(html);
        ["og:description", "og:title"].iter().find_map(|property| {
            let content = get_meta_content(&document, property)?;
            Post::new([&QUOTED_CAPTION.captures(&content)?[1]], None)
        })
    })
}

/// Parses `/p/SHORTCODE/embed/captioned/`.
pub fn parse_embed_page(html: &str) -> Option<Post> {
    // `contextJSON` is a JSON string that itself contains JSON.
    let context: Value = find_json_after(html, "\"contextJSON\"")
        .and_then(|json| serde_json::from_str(json.as_str()?).ok())
        .unwrap_or_default();
    let media = &context["gql_data"]["shortcode_media"];
    let caption = get_text(&media["edge_media_to_caption"]["edges"][0]["node"]["text"])
        .or_else(|| read_caption_element(&Html::parse_document(html)));
    Post::new(caption.as_deref(), parse_location(&media["location"]))
}

fn read_caption_element(document: &Html) -> Option<String> {
    let is_excluded = |node: &Node| {
        node.as_element().is_some_and(|element| {
            element
                .classes()
                .any(|class| matches!(class, "CaptionUsername" | "CaptionComments"))
        })
    };
    let caption = select_elements(document, ".Caption").into_iter().next()?;
    let texts = caption
        .children()
        .filter(|child| !is_excluded(child.value()))
        .flat_map(|child| child.descendants())
        .filter_map(|node| match node.value() {
            Node::Text(text) => Some(&**text),
            Node::Element(element) if element.name() == "br" => Some("\n"),
            _ => None,
        });
    Some(texts.collect())
}

fn parse_location(location: &Value) -> Option<LocationTag> {
    Some(LocationTag {
        name: get_text(&location["name"])?,
        address: get_text(&location["address"]),
        position: get_position(&location["lat"], &location["lng"]),
    })
}
