//! Parses coordinates as people and spreadsheets write them.

use std::sync::LazyLock;

use regex::Regex;

use crate::Position;

#[derive(Debug, Clone, PartialEq)]
pub(super) enum Geometry {
    Point(Position),
    /// A line or an area.
    Shape,
    /// Holds the text that is not a position.
    Invalid(String),
}

/// Longer text is not a coordinate, and is cut to this length in error messages.
const MAX_COORDINATE_LENGTH: usize = 80;

static SEXAGESIMAL_ANGLE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r#"(?x)^ (?<sign>-)? (?<degrees>[0-9.]+) \s* [°º]
           (?: \s* (?<minutes>[0-9.]+) \s* ['′’] )?
           (?: \s* (?<seconds>[0-9.]+) \s* (?:["″”]|'') )? $"#,
    )
    .expect("pattern is valid")
});

static WKT_GEOMETRY: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?ix)^ (?: point \s* z? \s* \( \s* (?<lng>[^\s)]+) \s+ (?<lat>[^\s)]+)
                   | (?:multi)? (?:linestring|polygon) | geometrycollection )",
    )
    .expect("pattern is valid")
});

pub(super) fn parse_position(lat_text: &str, lng_text: &str) -> Geometry {
    let lat = parse_angle(lat_text, 'N', 'S').filter(|lat| lat.abs() <= 90.0);
    let lng = parse_angle(lng_text, 'E', 'W').filter(|lng| lng.abs() <= 180.0);
    match lat.zip(lng) {
        Some((lat, lng)) => Geometry::Point(Position { lat, lng }),
        None => create_invalid_geometry(&format!("{lat_text}, {lng_text}")),
    }
}

/// Parses well-known text, or a latitude followed by a longitude.
pub(super) fn parse_geometry(text: &str) -> Geometry {
    if let Some(captures) = WKT_GEOMETRY.captures(text) {
        return match captures.name("lat").zip(captures.name("lng")) {
            Some((lat, lng)) => parse_position(lat.as_str(), lng.as_str()),
            None => Geometry::Shape,
        };
    }
    let pair = text.trim_matches(['(', ')']);
    [";", ", ", " ", ","]
        .iter()
        .filter_map(|separator| pair.split_once(separator))
        .map(|(lat, lng)| parse_position(lat, lng))
        .find(|geometry| matches!(geometry, Geometry::Point(_)))
        .unwrap_or_else(|| create_invalid_geometry(text))
}

pub(super) fn create_invalid_geometry(text: &str) -> Geometry {
    Geometry::Invalid(text.chars().take(MAX_COORDINATE_LENGTH).collect())
}

/// Accepts a decimal point or comma, degrees with minutes and seconds, and a hemisphere letter.
fn parse_angle(text: &str, positive_letter: char, negative_letter: char) -> Option<f64> {
    if text.len() > MAX_COORDINATE_LENGTH {
        return None;
    }
    let text = text
        .replace(['\u{200e}', '\u{200f}'], "")
        .replace(['−', '–'], "-")
        .replace(',', ".")
        .to_ascii_uppercase();
    let text = text.trim();
    let number = text.trim_matches([positive_letter, negative_letter]).trim();
    let angle = number
        .parse::<f64>()
        .ok()
        .or_else(|| parse_sexagesimal(number))?;
    let is_negative_hemisphere =
        text.starts_with(negative_letter) || text.ends_with(negative_letter);
    Some(if is_negative_hemisphere {
        -angle.abs()
    } else {
        angle
    })
}

fn parse_sexagesimal(text: &str) -> Option<f64> {
    let captures = SEXAGESIMAL_ANGLE.captures(text)?;
    let parse_part = |name| {
        captures
            .name(name)
            .map_or(Some(0.0), |part| part.as_str().parse::<f64>().ok())
    };
    let minutes = parse_part("minutes").filter(|minutes| *minutes < 60.0)?;
    let seconds = parse_part("seconds").filter(|seconds| *seconds <= 60.0)?;
    let angle = parse_part("degrees")? + minutes / 60.0 + seconds / 3600.0;
    Some(captures.name("sign").map_or(angle, |_| -angle))
}
