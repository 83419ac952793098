use super::follow_short_link;
use crate::{
    Content, Link, LinkFetcher, Post, PostLink, ResolveError, Service,
    fetch::fetch_text,
    pages::{instagram, parse_oembed, tiktok, youtube},
};

type PostParser = fn(&str) -> Option<Post>;

/// The public pages of a post, the most complete first.
fn list_sources(PostLink { service, id, .. }: &PostLink) -> [(String, PostParser); 2] {
    match service {
        Service::Instagram => [
            (
                format!("https://www.instagram.com/p/{id}/"),
                instagram::parse_post_page,
            ),
            (
                format!("https://www.instagram.com/p/{id}/embed/captioned/"),
                instagram::parse_embed_page,
            ),
        ],
        Service::TikTok => {
            let url = format!("https://www.tiktok.com/@/video/{id}");
            let oembed_url = format!("https://www.tiktok.com/oembed?url={url}");
            [(url, tiktok::parse_video_page), (oembed_url, parse_oembed)]
        }
        _ => [
            (
                format!("https://www.youtube.com/watch?v={id}"),
                youtube::parse_watch_page,
            ),
            (
                format!("https://www.youtube.com/oembed?format=json&url=https://youtu.be/{id}"),
                parse_oembed,
            ),
        ],
    }
}

pub(super) async fn resolve_post(
    fetcher: &dyn LinkFetcher,
    link: PostLink,
) -> Result<Content, ResolveError> {
    let link = match link.short_url {
        None => link,
        Some(short_url) => match follow_short_link(fetcher, short_url).await? {
            Link::Post(target) => target,
            _ => return Err(ResolveError::UnsupportedTarget),
        },
    };
    for (url, parse_post) in list_sources(&link) {
        let Ok((final_url, body)) = fetch_text(fetcher, &url).await else {
            continue;
        };
        let is_login_page = ["/accounts/", "/challenge", "/login"]
            .iter()
            .any(|path| final_url.path().starts_with(path));
        if let Some(post) = parse_post(&body).filter(|_| !is_login_page) {
            return Ok(Content::Post(link, post));
        }
    }
    Err(ResolveError::Unreadable)
}
