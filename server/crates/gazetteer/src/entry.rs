use fondmap_search::{Lexemes, Point, Scope, index_name, index_place, split_words};
use rayon::prelude::*;

/// Localities of at least this importance, about 3,000 inhabitants, are in [`Scope::Cities`].
const MIN_CITY_IMPORTANCE: f32 = 0.49;
/// The decimal logarithm of the population that has importance 1.
const MAX_POPULATION_LOG: f32 = 7.0;
const MAX_NAME_LENGTH: usize = 200;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Kind {
    /// A city, village, neighbourhood, island or region.
    Locality,
    /// Somewhere that people visit: a restaurant, shop, museum, beach or peak.
    Venue,
    /// Any other named object, such as a building, an office or a bus stop.
    Feature,
    /// A street, path or river.
    Street,
    /// A house number. Its name is the street with the number.
    Address,
}

impl Kind {
    pub fn parse(text: &str) -> Option<Self> {
        [
            Self::Locality,
            Self::Venue,
            Self::Feature,
            Self::Street,
            Self::Address,
        ]
        .into_iter()
        .find(|kind| kind.as_str() == text)
    }

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Locality => "locality",
            Self::Venue => "venue",
            Self::Feature => "feature",
            Self::Street => "street",
            Self::Address => "address",
        }
    }
}

#[derive(Clone, Debug, PartialEq)]
pub struct Entry {
    /// The same in every file that contains the object, such as `osm:node/42`.
    pub id: String,
    pub kind: Kind,
    /// The local name, then translations and alternative names. Never empty.
    pub names: Vec<String>,
    pub address: Option<String>,
    /// One of the API's place categories.
    pub category: Option<String>,
    pub point: Point,
    /// From 0 to 1.
    pub importance: f32,
}

impl Entry {
    /// Returns whether both entries stand for one thing: a node and its building, two stretches of
    /// a street, or a venue and a creator's place for it.
    pub fn is_duplicate_of(&self, other: &Entry) -> bool {
        let max_distance_meters = match (self.kind, other.kind) {
            (Kind::Locality, Kind::Locality) => 10_000.0,
            (Kind::Street, Kind::Street) => 3_000.0,
            (Kind::Locality | Kind::Street, _) | (_, Kind::Locality | Kind::Street) => {
                return false;
            }
            _ => 150.0,
        };
        let has_first_name_of = |entry: &Entry, source: &Entry| {
            let words = sort_words(&source.names[0]);
            entry.names.iter().any(|name| sort_words(name) == words)
        };
        self.point.measure_distance_meters(other.point) <= max_distance_meters
            && (has_first_name_of(self, other) || has_first_name_of(other, self))
    }

    fn build_lexemes(&self) -> Lexemes {
        // House numbers would crowd every search for their street's name.
        let names = if self.kind == Kind::Address {
            &[]
        } else {
            self.names.as_slice()
        };
        let mut lexemes = index_place(names, self.address.as_deref(), self.point);
        if self.kind == Kind::Locality && self.importance >= MIN_CITY_IMPORTANCE {
            for name in names {
                index_name(&mut lexemes, name, &[Scope::Cities]);
            }
        }
        lexemes
    }
}

/// Returns each entry's `tsvector` as text, using all cores.
pub fn build_lexemes(entries: &[Entry]) -> Vec<String> {
    entries
        .par_iter()
        .map(|entry| entry.build_lexemes().to_sql())
        .collect()
}

pub fn get_locality_importance(population: u64) -> f32 {
    ((population.max(1) as f32).log10() / MAX_POPULATION_LOG).min(1.0)
}

/// Estimates a locality's extent: 2.5 km for 60,000 inhabitants, 10 km for a million.
pub fn get_locality_radius_meters(importance: f32) -> f64 {
    let population = 10_f64.powf(f64::from(importance * MAX_POPULATION_LOG));
    (10.0 * population.sqrt()).clamp(1_500.0, 20_000.0)
}

/// Returns the distinct names that have a letter or digit.
pub(crate) fn collect_names<'a>(names: impl IntoIterator<Item = &'a str>) -> Vec<String> {
    let mut distinct_names: Vec<String> = Vec::new();
    for name in names {
        if !distinct_names.iter().any(|other| other == name) && name.contains(char::is_alphanumeric)
        {
            distinct_names.push(clean_text(name));
        }
    }
    distinct_names
}

fn sort_words(name: &str) -> Vec<String> {
    let mut words = split_words(name);
    words.sort();
    words
}

/// Removes control characters and cuts `text` to the length of a place name.
pub(crate) fn clean_text(text: &str) -> String {
    let mut text = text.trim().to_owned();
    text.retain(|character| !character.is_control());
    if let Some((end, _)) = text.char_indices().nth(MAX_NAME_LENGTH) {
        text.truncate(end);
    }
    text
}
