use fondmap_search::{hebrew, split_words};
use serde::Serialize;
use utoipa::ToSchema;

use crate::define_text_type;
use crate::models::map::MapSummary;
use crate::models::place::Place;
use crate::models::user::Creator;

define_text_type!(SearchText, 0, 200);

/// What people call a country, where that is not its name in the `countries` table.
pub const COUNTRY_ALIASES: [(&str, &str); 12] = [
    ("AE", "UAE"),
    ("CZ", "Czechia"),
    ("CZ", "Czech Republic"),
    ("GB", "UK"),
    ("GB", "Great Britain"),
    ("GB", "בריטניה"),
    ("NL", "Holland"),
    ("TR", "Turkey"),
    ("TR", "Türkiye"),
    ("TR", "טורקיה"),
    ("US", "USA"),
    ("US", "ארה״ב"),
];

/// Each list has its best match first.
#[derive(Default, Serialize, ToSchema)]
pub struct SearchResults {
    /// Creators with a matching name, or whose maps or places match.
    pub creators: Vec<Creator>,
    pub maps: Vec<MapSummary>,
    pub places: Vec<Place>,
}

/// Returns the texts under which a map is found: its title, its country's names, and last all of
/// its words together, so that a query can combine them.
pub fn list_map_names(
    title: String,
    description: Option<String>,
    country_code: &str,
    country_names: [String; 2],
) -> Vec<String> {
    let aliases = COUNTRY_ALIASES
        .iter()
        .filter(|(code, _)| *code == country_code);
    let mut names = vec![title];
    names.extend(country_names);
    names.extend(aliases.map(|(_, alias)| (*alias).to_owned()));

    let mut words = split_words(&format!("{} {}", names[0], description.unwrap_or_default()));
    let stems: Vec<String> = words
        .iter()
        .flat_map(|word| hebrew::strip_prefixes(word))
        .map(str::to_owned)
        .collect();
    words.extend(stems);
    words.extend(names[1..].iter().cloned());
    names.push(words.join(" "));
    names
}
