use std::sync::LazyLock;

use regex::Regex;

/// Patterns and their replacements, applied in order.
static REWRITE_RULES: LazyLock<[(Regex, &str); 5]> = LazyLock::new(|| {
    [
        (
            r"<!--.*?(?:-->|$)|<(?:script|style)\b.*?(?:</(?:script|style)>|$)",
            "",
        ),
        (r"(?:\r?\n[ \t]*)?<br\s*/?>(?:\r?\n[ \t]*)?", "\n"),
        (r"\s*</t[dh]>\s*", " "),
        (
            r"(?:\s*</?(?:p|div|li|ul|ol|tr|table|h[1-6])\b[^<>]*>)+\s*",
            "\n",
        ),
        (r"</?[a-z][a-z0-9]*(?:\s[^<>]*)?/?>", ""),
    ]
    .map(|(pattern, replacement)| {
        let regex = Regex::new(&format!("(?is){pattern}")).expect("pattern is valid");
        (regex, replacement)
    })
});

static ANCHOR: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r#"(?i)<a\s[^<>]*href=["'](?<url>https?://[^"'<>]+)["'][^<>]*>(?<text>[^<]+)</a>"#)
        .expect("pattern is valid")
});

/// Converts a KML description, which may be HTML or plain text, to plain text. A link keeps its
/// target, and a `<` that starts no tag stays.
pub(super) fn convert_html_to_text(html: &str) -> String {
    if !html.contains('<') {
        return html_escape::decode_html_entities(html).into_owned();
    }
    let mut text = ANCHOR
        .replace_all(html, |anchor: &regex::Captures| {
            let (label, url) = (anchor["text"].trim(), &anchor["url"]);
            if url.contains(label) {
                url.to_owned()
            } else {
                format!("{label} ({url})")
            }
        })
        .into_owned();
    for (pattern, replacement) in REWRITE_RULES.iter() {
        text = pattern.replace_all(&text, *replacement).into_owned();
    }
    html_escape::decode_html_entities(&text).into_owned()
}
