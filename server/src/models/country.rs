use std::sync::LazyLock;

use country_boundaries::{BOUNDARIES_ODBL_360X180, CountryBoundaries, LatLon};
use serde::{Deserialize, Serialize};
use twemoji_assets::svg::SvgTwemojiAsset;
use utoipa::ToSchema;

use crate::models::geo::Coordinates;
use crate::models::media::Media;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "continent", rename_all = "UPPERCASE")]
pub enum ContinentCode {
    Af,
    An,
    As,
    Eu,
    Na,
    Oc,
    Sa,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Continent {
    pub code: ContinentCode,
    /// Countries that have a public map.
    pub country_count: i64,
    pub map_count: i64,
    /// A photo from one of the continent's public maps.
    #[schema(required)]
    pub cover: Option<Media>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Country {
    pub code: String,
    pub name: String,
    pub hebrew_name: String,
    pub continent: ContinentCode,
    pub flag_url: String,
    /// Public maps.
    pub map_count: i64,
}

/// Two ASCII letters in upper case. The `countries` table decides whether the country exists.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = "^[A-Za-z]{2}$")]
pub struct CountryCode(String);

impl CountryCode {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// The country's Twemoji flag, cropped from a square to the flag's own 36:26 shape.
    pub fn render_flag_svg(&self) -> Option<String> {
        let to_regional_indicator = |letter| char::from_u32(0x1F1E6 + u32::from(letter - b'A'));
        let emoji: String = self.0.bytes().filter_map(to_regional_indicator).collect();
        let svg: &str = SvgTwemojiAsset::from_emoji(&emoji)?;
        Some(svg.replacen(r#"viewBox="0 0 36 36""#, r#"viewBox="0 5 36 26""#, 1))
    }
}

impl TryFrom<String> for CountryCode {
    type Error = &'static str;

    fn try_from(code: String) -> Result<Self, Self::Error> {
        let is_valid = code.len() == 2 && code.bytes().all(|byte| byte.is_ascii_alphabetic());
        is_valid
            .then(|| Self(code.to_ascii_uppercase()))
            .ok_or("must be an ISO 3166-1 alpha-2 code")
    }
}

static BOUNDARIES: LazyLock<CountryBoundaries> = LazyLock::new(|| {
    CountryBoundaries::from_reader(BOUNDARIES_ODBL_360X180).expect("embedded boundaries are valid")
});

/// Codes that ISO 3166-1 reserves for parts of a country, such as the Canary Islands.
const RESERVED_CODES: [&str; 9] = ["AC", "CP", "CQ", "DG", "EA", "EU", "FX", "IC", "TA"];

/// The most specific country that contains `position`, or `None` on the open sea.
pub fn find_country_code(position: Coordinates) -> Option<&'static str> {
    let ids = BOUNDARIES.ids(LatLon::new(position.lat(), position.lng()).ok()?);
    ids.into_iter()
        .find(|id| id.len() == 2 && !RESERVED_CODES.contains(id))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_code(lat: f64, lng: f64) -> Option<&'static str> {
        find_country_code(Coordinates::from_degrees(lat, lng).unwrap())
    }

    #[test]
    fn skips_subdivisions_and_reserved_codes() {
        assert_eq!(find_code(51.507, -0.128), Some("GB"));
        assert_eq!(find_code(28.29, -16.63), Some("ES"));
    }

    #[test]
    fn finds_no_country_on_the_open_sea() {
        assert_eq!(find_code(30.0, -40.0), None);
    }
}
