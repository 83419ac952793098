use std::sync::Mutex;

use async_trait::async_trait;
use fondmap_links::{
    Content, FetchError, FetchResponse, Link, LinkFetcher, PlaceLink, Position, ResolveError,
    find_link, resolve_link,
};
use url::Url;

/// Answers with the first response whose key the URL contains, or else with 404.
#[derive(Default)]
pub struct MockFetcher {
    responses: Vec<(&'static str, FetchResponse)>,
    requested_urls: Mutex<Vec<String>>,
}

impl MockFetcher {
    pub fn with_response(mut self, url_part: &'static str, response: FetchResponse) -> Self {
        self.responses.push((url_part, response));
        self
    }

    pub fn with_body(self, url_part: &'static str, body: impl ToString) -> Self {
        self.with_response(url_part, FetchResponse::from_body(body.to_string()))
    }

    pub fn with_redirect(self, url_part: &'static str, location: &str) -> Self {
        self.with_response(url_part, FetchResponse::from_redirect(location))
    }

    pub fn get_requested_urls(&self) -> Vec<String> {
        self.requested_urls.lock().unwrap().clone()
    }

    pub async fn resolve(&self, text: &str) -> Result<Content, ResolveError> {
        resolve_link(self, parse_link(text)).await
    }
}

#[async_trait]
impl LinkFetcher for MockFetcher {
    async fn fetch(&self, url: &Url) -> Result<FetchResponse, FetchError> {
        self.requested_urls.lock().unwrap().push(url.to_string());
        let entry = self
            .responses
            .iter()
            .find(|(url_part, _)| url.as_str().contains(url_part));
        Ok(
            entry.map_or(FetchResponse::from_status(404), |(_, response)| {
                response.clone()
            }),
        )
    }
}

#[track_caller]
pub fn parse_link(text: &str) -> Link {
    find_link(text).expect("a supported link").link
}

#[track_caller]
pub fn parse_place_link(text: &str) -> PlaceLink {
    match parse_link(text) {
        Link::Place(place) => place,
        link => panic!("expected a place, got {link:?}"),
    }
}

#[track_caller]
pub fn assert_position(actual: Option<Position>, lat: f64, lng: f64) {
    let is_near = actual.is_some_and(|p| (p.lat - lat).abs() < 1e-4 && (p.lng - lng).abs() < 1e-4);
    assert!(is_near, "expected {lat}, {lng}, got {actual:?}");
}
