use async_trait::async_trait;
use url::Url;

use crate::guard::is_allowed_url;

pub const MAX_REDIRECT_COUNT: usize = 5;

/// Sends one anonymous GET request. An implementation must not follow redirects.
#[async_trait]
pub trait LinkFetcher: Send + Sync {
    async fn fetch(&self, url: &Url) -> Result<FetchResponse, FetchError>;
}

#[derive(Clone, Debug, Default, PartialEq)]
pub struct FetchResponse {
    pub status: u16,
    /// The `Location` header.
    pub location: Option<String>,
    pub body: Vec<u8>,
}

impl FetchResponse {
    pub fn from_body(body: impl Into<Vec<u8>>) -> Self {
        Self {
            status: 200,
            location: None,
            body: body.into(),
        }
    }

    pub fn from_redirect(location: impl Into<String>) -> Self {
        Self {
            status: 302,
            location: Some(location.into()),
            body: Vec::new(),
        }
    }

    pub fn from_status(status: u16) -> Self {
        Self {
            status,
            ..Self::default()
        }
    }

    pub(crate) fn get_redirect_target(&self, request_url: &Url) -> Option<Url> {
        let location = self
            .location
            .as_ref()
            .filter(|_| (300..400).contains(&self.status))?;
        request_url.join(location).ok()
    }
}

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum FetchError {
    #[error("URL is not https to an allow-listed host")]
    UrlNotAllowed,
    #[error("more than {MAX_REDIRECT_COUNT} redirects")]
    TooManyRedirects,
    #[error("response body exceeds {max_bytes} bytes")]
    BodyTooLarge { max_bytes: usize },
    #[error("response status is {0}")]
    Status(u16),
    #[error("request failed: {0}")]
    Network(String),
}

/// Every request of this crate passes through here.
pub(crate) async fn fetch_allowed(
    fetcher: &dyn LinkFetcher,
    url: &Url,
) -> Result<FetchResponse, FetchError> {
    if !is_allowed_url(url) {
        return Err(FetchError::UrlNotAllowed);
    }
    fetcher.fetch(url).await
}

/// Follows redirects and returns the final URL with the body of its 200 response.
pub(crate) async fn fetch_body(
    fetcher: &dyn LinkFetcher,
    url: &str,
) -> Result<(Url, Vec<u8>), FetchError> {
    let mut url = Url::parse(url).map_err(|_| FetchError::UrlNotAllowed)?;
    for _ in 0..=MAX_REDIRECT_COUNT {
        let response = fetch_allowed(fetcher, &url).await?;
        match response.get_redirect_target(&url) {
            Some(target) => url = target,
            None if response.status == 200 => return Ok((url, response.body)),
            None => return Err(FetchError::Status(response.status)),
        }
    }
    Err(FetchError::TooManyRedirects)
}

/// Like [`fetch_body`], for a UTF-8 page.
pub(crate) async fn fetch_text(
    fetcher: &dyn LinkFetcher,
    url: &str,
) -> Result<(Url, String), FetchError> {
    let (url, body) = fetch_body(fetcher, url).await?;
    Ok((url, String::from_utf8_lossy(&body).into_owned()))
}
