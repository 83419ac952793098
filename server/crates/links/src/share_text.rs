use std::sync::LazyLock;

use regex::Regex;
use url::Url;

use crate::{
    Link, classify_url,
    content::{clean_text, is_invisible},
};

static URL_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)(?:(?<scheme>https?://|(?-u:\b)geo:)|(?:[a-z0-9-]+\.)+[a-z]{2,}[/?])[^\s<>]+")
        .expect("valid regex")
});

static WAZE_SENTENCE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"Waze to drive to (.+?)(?:, arriving .*)?:?$").expect("valid regex")
});

#[derive(Debug, PartialEq)]
pub struct SharedLink {
    pub url: Url,
    pub link: Link,
    /// `NAME` or `NAME, ADDRESS`, when the sending app wrote it before the link.
    pub label: Option<String>,
}

/// Finds the first supported link in the text that another app shared.
pub fn find_link(text: &str) -> Option<SharedLink> {
    let text = text.replace(
        |c| is_invisible(c) || matches!(c, '\u{200C}' | '\u{200D}'),
        " ",
    );
    URL_PATTERN.captures_iter(&text).find_map(|captures| {
        let url_match = captures.get(0)?;
        let scheme = if captures.name("scheme").is_some() {
            ""
        } else {
            "https://"
        };
        let url = Url::parse(&format!("{scheme}{}", trim_punctuation(url_match.as_str()))).ok()?;
        let link = classify_url(&url)?;
        Some(SharedLink {
            url,
            link,
            label: parse_label(&text[..url_match.start()]),
        })
    })
}

/// Removes the punctuation of the surrounding sentence, keeping brackets that the URL opened.
fn trim_punctuation(url: &str) -> &str {
    let trimmed = url.trim_end_matches(|c| ".,;:!?\"'”’»…)]}".contains(c));
    let is_bracket_open = trimmed.matches('(').count() > trimmed.matches(')').count();
    match url[trimmed.len()..].find(')') {
        Some(index) if is_bracket_open => &url[..=trimmed.len() + index],
        _ => trimmed,
    }
}

/// Map apps put the name, and sometimes the address, on lines of their own before the link.
fn parse_label(prefix: &str) -> Option<String> {
    if let Some(captures) = WAZE_SENTENCE.captures(prefix.trim()) {
        return clean_text(&captures[1]);
    }
    let lines: Vec<String> = prefix.lines().filter_map(clean_text).collect();
    let is_on_own_lines = prefix.trim_end_matches(' ').ends_with('\n');
    (is_on_own_lines && (1..=2).contains(&lines.len())).then(|| lines.join(", "))
}
