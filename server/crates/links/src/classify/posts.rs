use url::Url;

use super::{UrlParts, parse_identifier};
use crate::{Link, PostLink, Service};

const YOUTUBE_ID_LENGTH: usize = 11;

fn create_post(service: Service, id: &str) -> Option<Link> {
    Some(Link::Post(PostLink {
        service,
        id: parse_identifier(id)?,
        short_url: None,
    }))
}

fn create_short_post(service: Service, url_prefix: &str, token: &str) -> Option<Link> {
    let id = parse_identifier(token)?;
    let short_url = Url::parse(&format!("https://{url_prefix}/{id}/")).ok()?;
    Some(Link::Post(PostLink {
        service,
        id,
        short_url: Some(short_url),
    }))
}

pub(super) fn classify_instagram(parts: &UrlParts) -> Option<Link> {
    let is_post_kind = |kind: &str| matches!(kind, "p" | "reel" | "reels" | "tv");
    let service = Service::Instagram;
    match parts.get_path().as_slice() {
        ["share", token] => create_short_post(service, "www.instagram.com/share", token),
        ["share", kind, token] if is_post_kind(kind) => {
            create_short_post(service, &format!("www.instagram.com/share/{kind}"), token)
        }
        ["reels", "audio", ..] | ["stories", ..] => None,
        [kind, shortcode, ..] if is_post_kind(kind) => create_post(service, shortcode),
        [_user, kind, shortcode, ..] if is_post_kind(kind) => create_post(service, shortcode),
        _ => None,
    }
}

pub(super) fn classify_tiktok(parts: &UrlParts) -> Option<Link> {
    let service = Service::TikTok;
    match (parts.get_host(), parts.get_path().as_slice()) {
        (host @ ("vm.tiktok.com" | "vt.tiktok.com"), [token]) => {
            create_short_post(service, host, token)
        }
        (_, ["t", token]) => create_short_post(service, "www.tiktok.com/t", token),
        (_, [_, "video" | "photo", id] | ["embed", id] | ["embed", "v2", id] | ["v", id]) => {
            create_post(service, id.split(|c: char| !c.is_ascii_digit()).next()?)
        }
        _ => None,
    }
}

pub(super) fn classify_youtube(parts: &UrlParts) -> Option<Link> {
    let id = match (parts.get_host(), parts.get_path().as_slice()) {
        ("youtu.be", [id]) | (_, ["shorts" | "embed" | "live", id]) => parse_identifier(id)?,
        (_, ["watch"]) => parse_identifier(&parts.get_parameter(&["v"])?)?,
        _ => return None,
    };
    (id.len() == YOUTUBE_ID_LENGTH).then_some(())?;
    create_post(Service::YouTube, &id)
}
