//! Where to search: the city or country that a request names.

use std::collections::HashMap;

use fondmap_assistant::{
    DestinationPhrase, build_country_lexeme, find_known_city, list_destination_phrases,
    remove_destination,
};
use fondmap_search::{CellSize, NameQuery, Point, Scope, TsQuery, normalize};
use sqlx::PgPool;
use tokio::sync::OnceCell;

use crate::db;
use crate::db::gazetteer::Lookup;
use crate::models::geo::NEARBY_RADIUS_METERS;

const MAX_GAZETTEER_LOOKUP_COUNT: usize = 8;
/// Names in everyday use that the `countries` table does not have.
const COUNTRY_ALIASES: [(&str, &str); 10] = [
    ("uk", "GB"),
    ("britain", "GB"),
    ("england", "GB"),
    ("אנגליה", "GB"),
    ("בריטניה", "GB"),
    ("usa", "US"),
    ("america", "US"),
    ("ארהב", "US"),
    ("holland", "NL"),
    ("uae", "AE"),
];

/// Country codes by normalised name. The table changes only through migrations.
static COUNTRY_CODES: OnceCell<HashMap<String, String>> = OnceCell::const_new();

pub enum Area {
    World,
    Country(String),
    /// Within 25 km.
    Around(Point),
}

impl Area {
    /// Narrows `condition` to the index cells or the country of the area.
    pub fn restrict_condition(&self, condition: TsQuery) -> TsQuery {
        let area_condition = match self {
            Self::World => return condition,
            Self::Country(code) => TsQuery::exact(&build_country_lexeme(code)),
            Self::Around(center) => {
                TsQuery::circle(*center, NEARBY_RADIUS_METERS, CellSize::Region)
            }
        };
        TsQuery::all([condition, area_condition])
    }

    pub fn get_center(&self) -> Option<Point> {
        match self {
            Self::Around(center) => Some(*center),
            Self::World | Self::Country(_) => None,
        }
    }
}

pub struct Destination {
    pub area: Area,
    /// As the user typed it, without a Hebrew prefix.
    pub name: String,
    pub remaining_text: String,
}

/// Prefers a well-known city or a country, then a gazetteer city after a word such as "in".
pub async fn find_destination(pool: &PgPool, text: &str) -> sqlx::Result<Option<Destination>> {
    let country_codes = COUNTRY_CODES
        .get_or_try_init(|| load_country_codes(pool))
        .await?;
    let mut phrases = list_destination_phrases(text);
    phrases.sort_by_key(|phrase| !phrase.is_introduced);
    let known_area = phrases.iter().find_map(|phrase| {
        let city = find_known_city(&phrase.name).map(Area::Around);
        // Without "in", the name of a country can be a dish: "turkey sandwich".
        let is_last = phrase.range.end == text.trim_end_matches(['.', '?', '!']).len();
        let country = country_codes
            .get(&phrase.name)
            .filter(|_| phrase.is_introduced || is_last);
        Some((phrase, city.or(country.cloned().map(Area::Country))?))
    });
    let area = match known_area {
        Some(area) => Some(area),
        None => find_gazetteer_city(pool, &phrases).await?,
    };
    Ok(area.map(|(phrase, area)| Destination {
        area,
        name: phrase.get_typed_name(text).to_owned(),
        remaining_text: remove_destination(text, phrase),
    }))
}

async fn find_gazetteer_city<'a>(
    pool: &PgPool,
    phrases: &'a [DestinationPhrase],
) -> sqlx::Result<Option<(&'a DestinationPhrase, Area)>> {
    let (phrases, lookups): (Vec<_>, Vec<_>) = phrases
        .iter()
        .filter(|phrase| phrase.is_introduced)
        .filter_map(|phrase| {
            let condition = NameQuery::parse(&phrase.name)?.match_whole_name(&[Scope::Cities]);
            Some((
                phrase,
                Lookup {
                    condition,
                    center: None,
                    limit: 1,
                },
            ))
        })
        .take(MAX_GAZETTEER_LOOKUP_COUNT)
        .unzip();
    let results = db::gazetteer::match_locations(pool, None, &lookups).await?;
    let mut matches = phrases.into_iter().zip(results);
    Ok(matches.find_map(|(phrase, cities)| Some((phrase, Area::Around(cities.first()?.point)))))
}

async fn load_country_codes(pool: &PgPool) -> sqlx::Result<HashMap<String, String>> {
    let mut codes: HashMap<_, _> = COUNTRY_ALIASES
        .iter()
        .map(|(name, code)| (normalize(name), (*code).to_owned()))
        .collect();
    for (code, names) in db::assistant::list_country_names(pool).await? {
        codes.extend(names.map(|name| (normalize(&name), code.clone())));
    }
    Ok(codes)
}
