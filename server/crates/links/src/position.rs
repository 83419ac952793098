use std::sync::LazyLock;

use regex::{Captures, Regex};

/// Latitude and longitude in degrees.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
}

static DECIMAL_PAIR: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^([+-]?[0-9]+(?:\.[0-9]+)?)\s*,\s*([+-]?[0-9]+(?:\.[0-9]+)?)$")
        .expect("valid regex")
});

/// Degrees with optional minutes and seconds, followed by a hemisphere letter.
static HEMISPHERE_PAIR: LazyLock<Regex> = LazyLock::new(|| {
    let angle = r#"([0-9.]+)°?\s*(?:([0-9.]+)['′]\s*)?(?:([0-9.]+)["″]\s*)?"#;
    Regex::new(&format!(r"^{angle}([NS])[\s,]*{angle}([EW])$")).expect("valid regex")
});

impl Position {
    /// Returns `None` out of range and for (0, 0), which services send for "no position".
    pub fn new(lat: f64, lng: f64) -> Option<Self> {
        let is_in_range = (-90.0..=90.0).contains(&lat) && (-180.0..=180.0).contains(&lng);
        (is_in_range && (lat != 0.0 || lng != 0.0)).then_some(Self { lat, lng })
    }

    /// Converts from GCJ-02, the datum of Google's and Apple's maps of mainland China, to WGS 84.
    pub fn convert_from_gcj02(self) -> Self {
        let (lat, lng) = undrift_gps::gcj_to_wgs(self.lat, self.lng);
        Self { lat, lng }
    }

    pub(crate) fn parse_parts(lat: &str, lng: &str) -> Option<Self> {
        Self::new(lat.trim().parse().ok()?, lng.trim().parse().ok()?)
    }

    /// Parses `LAT,LNG`, `47.7N 12.3E` or `48°51'30.2"N 2°17'40.2"E`.
    pub(crate) fn parse(text: &str) -> Option<Self> {
        let text = text.trim();
        if let Some(captures) = DECIMAL_PAIR.captures(text) {
            return Self::parse_parts(&captures[1], &captures[2]);
        }
        let captures = HEMISPHERE_PAIR.captures(text)?;
        Self::new(parse_angle(&captures, 1)?, parse_angle(&captures, 5)?)
    }

    /// Parses the first two comma-separated fields, as in `LAT,LNG,17z`.
    pub(crate) fn parse_leading(text: &str) -> Option<Self> {
        let mut fields = text.split([',', ';']);
        Self::parse_parts(fields.next()?, fields.next()?)
    }

    /// Whether `text` has the syntax of a position, in range or not.
    pub(crate) fn matches_syntax(text: &str) -> bool {
        DECIMAL_PAIR.is_match(text) || HEMISPHERE_PAIR.is_match(text)
    }
}

/// Reads the four capture groups from `first_index`: degrees, minutes, seconds and hemisphere.
fn parse_angle(captures: &Captures, first_index: usize) -> Option<f64> {
    let parse_group = |offset: usize| {
        captures
            .get(first_index + offset)
            .map_or(Some(0.0), |group| group.as_str().parse::<f64>().ok())
    };
    let degrees = parse_group(0)? + parse_group(1)? / 60.0 + parse_group(2)? / 3600.0;
    let is_negative = matches!(&captures[first_index + 3], "S" | "W");
    Some(if is_negative { -degrees } else { degrees })
}
