//! Answers the link resolvers' requests from fixture pages, so that the real parsers and job run
//! without a network.

use std::path::Path;
use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use fondmap_links::{FetchError, FetchResponse, LinkFetcher};
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

const MEDIUM_LIST_PLACE_COUNT: usize = 300;
const LARGE_LIST_PLACE_COUNT: usize = 2000;

/// A request gets the first response whose `url_part` its URL contains, or else 404.
#[derive(Default)]
pub struct FixtureLinkFetcher {
    fixtures: Vec<Fixture>,
}

struct Fixture {
    url_part: String,
    delay: Duration,
    response: FetchResponse,
}

/// An element of `responses.json`. It has a `file` for the body, a `redirect` target, or neither
/// for 404.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct FixtureDefinition {
    url_part: String,
    #[serde(default)]
    delay_ms: u64,
    file: Option<String>,
    redirect: Option<String>,
}

impl FixtureLinkFetcher {
    pub fn load(directory: &Path) -> anyhow::Result<Self> {
        let read_file = |name: &str| {
            let path = directory.join(name);
            std::fs::read(&path).with_context(|| format!("cannot read {}", path.display()))
        };
        let large_list =
            FetchResponse::from_body(build_list_reply("A very long list", LARGE_LIST_PLACE_COUNT));
        let medium_list =
            FetchResponse::from_body(build_list_reply("A year in Porto", MEDIUM_LIST_PLACE_COUNT));
        let mut fetcher = Self::default()
            .with_response("!1sSampleMediumList", medium_list)
            .with_response("!1sSampleLargeList", large_list);
        for definition in
            serde_json::from_slice::<Vec<FixtureDefinition>>(&read_file("responses.json")?)?
        {
            let response = match (definition.file, definition.redirect) {
                (Some(name), _) => FetchResponse::from_body(read_file(&name)?),
                (None, Some(location)) => FetchResponse::from_redirect(location),
                (None, None) => FetchResponse::from_status(404),
            };
            let delay = Duration::from_millis(definition.delay_ms);
            fetcher = fetcher.with_delayed_response(&definition.url_part, delay, response);
        }
        Ok(fetcher)
    }

    pub fn with_response(self, url_part: &str, response: FetchResponse) -> Self {
        self.with_delayed_response(url_part, Duration::ZERO, response)
    }

    pub fn with_delayed_response(
        mut self,
        url_part: &str,
        delay: Duration,
        response: FetchResponse,
    ) -> Self {
        self.fixtures.push(Fixture {
            url_part: url_part.to_owned(),
            delay,
            response,
        });
        self
    }
}

#[async_trait]
impl LinkFetcher for FixtureLinkFetcher {
    async fn fetch(&self, url: &Url) -> Result<FetchResponse, FetchError> {
        let Some(fixture) = self
            .fixtures
            .iter()
            .find(|fixture| url.as_str().contains(&fixture.url_part))
        else {
            return Ok(FetchResponse::from_status(404));
        };
        tokio::time::sleep(fixture.delay).await;
        Ok(fixture.response.clone())
    }
}

/// Google's reply for a saved list of numbered places on a grid over Porto.
pub fn build_list_reply(title: &str, place_count: usize) -> String {
    let build_entry = |index: usize| {
        let (lat, lng) = (
            41.145 + (index / 50) as f64 * 0.0008,
            -8.66 + (index % 50) as f64 * 0.0016,
        );
        let number = index + 1;
        let details = json!([
            null,
            null,
            null,
            null,
            "Porto",
            [null, null, lat, lng],
            ["1", number.to_string()]
        ]);
        json!([
            null,
            details,
            format!("Stop {number}"),
            format!("Note {number}")
        ])
    };
    let entries: Vec<Value> = (0..place_count).map(build_entry).collect();
    let list = json!([
        null,
        null,
        null,
        null,
        title,
        "",
        null,
        null,
        entries,
        [],
        null,
        null,
        place_count
    ]);
    format!(")]}}'\n{}", json!([list, ""]))
}
