use super::find_json_after;
use crate::Post;

/// Reads the title and description. Returns `None` for an unavailable video and a sign-in gate.
pub fn parse_watch_page(html: &str) -> Option<Post> {
    let player = find_json_after(html, "ytInitialPlayerResponse")?;
    let details = &player["videoDetails"];
    let texts = [&details["title"], &details["shortDescription"]];
    Post::new(texts.iter().filter_map(|text| text.as_str()), None)
}
