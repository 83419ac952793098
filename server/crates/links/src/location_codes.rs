//! Text codes that decode to a position without a request.

use std::sync::LazyLock;

use regex::Regex;

use crate::Position;

const PLUS_CODE_DIGITS: &str = "23456789CFGHJMPQRVWX";
const PLUS_CODE_PAIR_COUNT: usize = 5;
const OSM_SHORT_LINK_DIGITS: &str =
    "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_~";

static FULL_PLUS_CODE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(&format!(
        r"^([{PLUS_CODE_DIGITS}]{{8}})\+([{PLUS_CODE_DIGITS}]{{2,7}})$"
    ))
    .expect("valid regex")
});

static SHORT_PLUS_CODE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(&format!(
        r"^([{PLUS_CODE_DIGITS}]{{4}})\+([{PLUS_CODE_DIGITS}]{{2,7}})(?:[\s,]+|$)"
    ))
    .expect("valid regex")
});

/// Returns the centre of the cell that `digits` name, in degrees from the grid's south-west
/// corner. `first_step` is the size in degrees of one unit of the first digit pair.
fn decode_plus_code_offset(digits: &str, first_step: f64, pair_count: usize) -> (f64, f64) {
    let values: Vec<usize> = digits
        .chars()
        .filter_map(|c| PLUS_CODE_DIGITS.find(c))
        .collect();
    let (pairs, grid_values) = values.split_at(values.len().min(pair_count * 2));
    let (mut lat, mut lng, mut step) = (0.0, 0.0, first_step * 20.0);
    for pair in pairs.chunks_exact(2) {
        step /= 20.0;
        lat += pair[0] as f64 * step;
        lng += pair[1] as f64 * step;
    }
    // Each digit after the pairs selects one cell of a grid with 5 rows and 4 columns.
    let (mut height, mut width) = (step, step);
    for value in grid_values {
        height /= 5.0;
        width /= 4.0;
        lat += (value / 4) as f64 * height;
        lng += (value % 4) as f64 * width;
    }
    (lat + height / 2.0, lng + width / 2.0)
}

pub(crate) fn decode_full_plus_code(text: &str) -> Option<Position> {
    FULL_PLUS_CODE.is_match(text).then_some(())?;
    let (lat, lng) = decode_plus_code_offset(text, 20.0, PLUS_CODE_PAIR_COUNT);
    Position::new(lat - 90.0, lng - 180.0)
}

/// A plus code without its first four digits, such as `HVHW+96 Llívia`. It repeats every degree.
#[derive(Debug, PartialEq)]
pub struct ShortPlusCode<'a> {
    code: &'a str,
    /// The town that follows the code; may be empty.
    pub locality: &'a str,
}

impl<'a> ShortPlusCode<'a> {
    pub fn parse(text: &'a str) -> Option<Self> {
        let (code, locality) = text.split_at(SHORT_PLUS_CODE.find(text)?.end());
        Some(Self { code, locality })
    }

    /// Returns the matching position nearest to `reference`.
    pub fn recover(&self, reference: Position) -> Option<Position> {
        let (lat, lng) = decode_plus_code_offset(self.code, 0.05, PLUS_CODE_PAIR_COUNT - 2);
        let lat = (reference.lat - lat).round() + lat;
        let lng = (reference.lng - lng).round() + lng;
        Position::new(lat, (lng + 180.0).rem_euclid(360.0) - 180.0)
    }
}

pub(crate) fn decode_geohash(hash: &str) -> Option<Position> {
    (1..=12).contains(&hash.len()).then_some(())?;
    let (coordinate, _, _) = geohash::decode(hash).ok()?;
    Position::new(coordinate.y, coordinate.x)
}

/// Decodes `osm.org/go/CODE`: each digit interleaves three bits of longitude and of latitude.
pub(crate) fn decode_osm_short_link(code: &str) -> Option<Position> {
    let digits = code.trim_end_matches(['-', '=']).replace('@', "~");
    (1..=10).contains(&digits.len()).then_some(())?;
    let (mut x, mut y, mut scale) = (0.0, 0.0, 1.0);
    for digit in digits.chars() {
        let value = OSM_SHORT_LINK_DIGITS.find(digit)?;
        for shift in [4, 2, 0] {
            scale /= 2.0;
            x += ((value >> (shift + 1)) & 1) as f64 * scale;
            y += ((value >> shift) & 1) as f64 * scale;
        }
    }
    Position::new(y * 180.0 - 90.0, x * 360.0 - 180.0)
}
