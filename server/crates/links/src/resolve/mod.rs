mod places;
mod posts;

use url::Url;

use crate::{
    Content, FetchError, Link, LinkFetcher, MAX_REDIRECT_COUNT, classify_url,
    fetch::{fetch_allowed, fetch_body, fetch_text},
    pages::google::parse_list,
};

/// Google truncates a list silently at the requested count, which is 500 on its own pages.
const LIST_ENTRY_LIMIT: usize = 5000;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum ResolveError {
    #[error("the short link leads to an unsupported page")]
    UnsupportedTarget,
    #[error("the reply has no readable content; the item is private, deleted or behind a login")]
    Unreadable,
    #[error(transparent)]
    Fetch(#[from] FetchError),
}

/// Reads what `link` refers to. A place whose URL holds its pin and name needs no request.
pub async fn resolve_link(fetcher: &dyn LinkFetcher, link: Link) -> Result<Content, ResolveError> {
    let link = match link {
        // A post is charged when it is forwarded, so a free short link must not lead to one.
        Link::Redirect { url, .. } => match follow_short_link(fetcher, url).await? {
            Link::Post(_) => return Err(ResolveError::UnsupportedTarget),
            target => target,
        },
        link => link,
    };
    match link {
        Link::Place(place) => places::resolve_place(fetcher, place)
            .await
            .map(Content::Place),
        Link::Post(post) => posts::resolve_post(fetcher, post).await,
        Link::List { id } => {
            let url = format!(
                "https://www.google.com/maps/preview/entitylist/getlist?authuser=0&hl=en&gl=us\
                 &pb=!1m4!1s{id}!2e1!3m1!1e1!2e2!3e2!4i{LIST_ENTRY_LIMIT}!16b1"
            );
            let (_, body) = fetch_text(fetcher, &url).await?;
            parse_list(&body)
                .map(Content::List)
                .ok_or(ResolveError::Unreadable)
        }
        Link::CustomMap { id } => {
            let url = format!("https://www.google.com/maps/d/kml?mid={id}&forcekml=1");
            let (_, file) = fetch_body(fetcher, &url).await?;
            Ok(Content::CustomMap { id, file })
        }
        Link::Redirect { .. } => Err(ResolveError::UnsupportedTarget),
    }
}

/// Follows redirects only until one names a supported link; its page is not requested.
async fn follow_short_link(fetcher: &dyn LinkFetcher, mut url: Url) -> Result<Link, ResolveError> {
    for _ in 0..MAX_REDIRECT_COUNT {
        let response = match fetch_allowed(fetcher, &url).await {
            Err(FetchError::UrlNotAllowed) => return Err(ResolveError::UnsupportedTarget),
            result => result?,
        };
        url = response
            .get_redirect_target(&url)
            .ok_or(match response.status {
                200 => ResolveError::Unreadable,
                status => FetchError::Status(status).into(),
            })?;
        match classify_url(&url) {
            Some(Link::Redirect { url: next_url, .. }) => url = next_url,
            Some(Link::Post(post)) if post.short_url.is_some() => {}
            Some(link) => return Ok(link),
            None => {}
        }
    }
    Err(FetchError::TooManyRedirects.into())
}
