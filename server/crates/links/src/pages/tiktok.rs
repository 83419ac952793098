use scraper::Html;
use serde_json::Value;

use super::{get_items, get_text, select_elements};
use crate::{LocationTag, Post};

/// Returns `None` for a challenge page and for a private, deleted or region-locked post.
pub fn parse_video_page(html: &str) -> Option<Post> {
    let document = Html::parse_document(html);
    let script: String = select_elements(&document, "script#__UNIVERSAL_DATA_FOR_REHYDRATION__")
        .first()?
        .text()
        .collect();
    let data: Value = serde_json::from_str(&script).ok()?;
    let detail = Some(&data["__DEFAULT_SCOPE__"]["webapp.video-detail"])
        .filter(|detail| detail["statusCode"] == 0)?;
    let item = &detail["itemInfo"]["itemStruct"];

    let sticker_texts = get_items(&item["stickersOnItem"])
        .iter()
        .flat_map(|sticker| get_items(&sticker["stickerText"]));
    let texts = [&item["imagePost"]["title"], &item["desc"]]
        .into_iter()
        .chain(sticker_texts);
    let location_tag = get_text(&item["poi"]["name"]).map(|name| LocationTag {
        name,
        address: get_text(&item["poi"]["address"])
            .or_else(|| get_text(&item["contentLocation"]["address"]["streetAddress"]))
            .or_else(|| get_text(&item["poi"]["city"])),
        position: None,
    });
    Post::new(texts.filter_map(Value::as_str), location_tag)
}
