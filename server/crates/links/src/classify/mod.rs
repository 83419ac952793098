mod google;
mod google_data;
mod map_services;
mod posts;

use std::sync::LazyLock;

use percent_encoding::percent_decode_str;
use regex::Regex;
use url::Url;

use crate::{
    Link, PlaceLink, Position, content::clean_text, location_codes::decode_full_plus_code,
};

/// How many consent pages and link wrappers may enclose one link.
const MAX_WRAPPER_DEPTH: usize = 3;
const MAX_IDENTIFIER_LENGTH: usize = 256;

/// `LAT,LNG (Label)` and `Label@LAT,LNG`.
static LABELLED_POSITION: LazyLock<[Regex; 2]> = LazyLock::new(|| {
    [
        r"^(?<position>[^()]+)\((?<label>.*)\)$",
        r"^(?<label>.*)@(?<position>[^@]+)$",
    ]
    .map(|pattern| Regex::new(pattern).expect("valid regex"))
});

/// Classifies `url` without a request. Returns `None` for an unsupported link.
pub fn classify_url(url: &Url) -> Option<Link> {
    let mut parts = UrlParts::new(url.clone());
    for _ in 0..MAX_WRAPPER_DEPTH {
        match parts.get_wrapped_url() {
            Some(target) => parts = UrlParts::new(target),
            None => break,
        }
    }
    match parts.url.scheme() {
        "geo" => return map_services::classify_geo(&parts),
        "http" | "https" => {}
        _ => return None,
    }
    match parts.get_host() {
        "maps.apple.com" | "maps.apple" => map_services::classify_apple(&parts),
        "waze.com" | "ul.waze.com" => map_services::classify_waze(&parts),
        "openstreetmap.org" | "osm.org" => map_services::classify_openstreetmap(&parts),
        "instagram.com" | "instagr.am" => posts::classify_instagram(&parts),
        "tiktok.com" | "tiktokv.com" | "vm.tiktok.com" | "vt.tiktok.com" => {
            posts::classify_tiktok(&parts)
        }
        "youtube.com" | "youtu.be" => posts::classify_youtube(&parts),
        _ => google::classify_google(&parts),
    }
}

struct UrlParts {
    url: Url,
    /// Decoded path segments, empty ones included.
    segments: Vec<String>,
}

impl UrlParts {
    fn new(url: Url) -> Self {
        // The order matters: names contain encoded slashes and plus signs.
        let decode = |segment: &str| {
            percent_decode_str(&segment.replace('+', " "))
                .decode_utf8_lossy()
                .into_owned()
        };
        let segments = url
            .path_segments()
            .into_iter()
            .flatten()
            .map(decode)
            .collect();
        Self { url, segments }
    }

    /// The host without a `www.` or `m.` prefix.
    fn get_host(&self) -> &str {
        let host = self.url.host_str().unwrap_or_default();
        host.strip_prefix("www.")
            .or(host.strip_prefix("m."))
            .unwrap_or(host)
    }

    /// The path segments that are not empty.
    fn get_path(&self) -> Vec<&str> {
        self.segments
            .iter()
            .map(String::as_str)
            .filter(|segment| !segment.is_empty())
            .collect()
    }

    fn has_parameter(&self, name: &str) -> bool {
        self.url.query_pairs().any(|(key, _)| key == name)
    }

    /// The value of the first of `names` that is present and not blank.
    fn get_parameter(&self, names: &[&str]) -> Option<String> {
        names.iter().find_map(|name| {
            let (_, value) = self.url.query_pairs().find(|(key, _)| key == name)?;
            clean_text(&value)
        })
    }

    fn get_position(&self, names: &[&str]) -> Option<Position> {
        Position::parse(&self.get_parameter(names)?)
    }

    /// The target of a consent page or of a link wrapper.
    fn get_wrapped_url(&self) -> Option<Url> {
        let host = self.get_host();
        let names: &[&str] = match host {
            "maps.app.goo.gl" => &["link"],
            "l.instagram.com" | "l.facebook.com" => &["u"],
            "consent.youtube.com" => &["continue"],
            _ if host
                .strip_prefix("consent.")
                .is_some_and(google::is_google_domain) =>
            {
                &["continue"]
            }
            _ if google::is_google_domain(host) && self.url.path() == "/url" => &["q", "url"],
            _ => return None,
        };
        Url::parse(&self.get_parameter(names)?).ok()
    }
}

/// The leading URL-safe characters of `text`; a message's next word may adjoin a link.
fn parse_identifier(text: &str) -> Option<String> {
    let identifier = text
        .split(|c: char| !c.is_ascii_alphanumeric() && !"_-.~".contains(c))
        .next()?;
    let is_valid = identifier.len() <= MAX_IDENTIFIER_LENGTH && identifier.contains(|c| c != '.');
    is_valid.then(|| identifier.to_owned())
}

/// Reads a search box value into `place`: a position, a position with a label, or a name.
fn apply_query(place: &mut PlaceLink, query: &str) {
    let Some(query) = clean_text(query.strip_prefix("loc:").unwrap_or(query)) else {
        return;
    };
    let labelled_position = LABELLED_POSITION.iter().find_map(|pattern| {
        let captures = pattern.captures(&query)?;
        Some((
            Position::parse(&captures["position"])?,
            clean_text(&captures["label"]),
        ))
    });
    if let Some((pin, label)) = labelled_position {
        place.pin = Some(pin);
        place.label = label;
    } else if let Some(pin) = Position::parse(&query).or_else(|| decode_full_plus_code(&query)) {
        place.pin = Some(pin);
    } else if !Position::matches_syntax(&query) {
        place.label = Some(query);
    }
}
