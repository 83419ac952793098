//! The lexemes under which the assistant finds a place.
//!
//! | Lexeme | Meaning |
//! |---|---|
//! | `#rooftop` | The name, note or category asserts the concept |
//! | `=museum` | The name or category says that the place is of this kind |
//! | `~museum` | Only the note says so, and the category allows it |
//! | `=museum#rooftop`, `~museum#rooftop` | Both of the joined lexemes apply |
//! | `$PT`, `@r…` | The country and the grid cell |
//! | anything else | The stem of a word outside the lexicon |

use std::collections::BTreeSet;

use fondmap_search::{Cell, CellSize, Lexemes, Point, list_locality_names};

use crate::analysis::{Phrase, build_concept_lexeme, is_concept_lexeme, split_phrases};
use crate::kinds::{list_category_kinds, list_kind_lexemes};

pub struct PlaceText<'a> {
    pub name: &'a str,
    pub note: &'a str,
    pub category: &'a str,
    pub address: Option<&'a str>,
    pub country_code: Option<&'a str>,
    pub point: Point,
}

pub struct PlaceLexemes {
    pub terms: Lexemes,
    /// Each of the place's kinds joined to each of its concepts. The places under `=bar#quiet` are
    /// a precomputed intersection, and far fewer than those under `=bar` or under `#quiet`.
    pub pairs: Lexemes,
}

/// `None` when `lexeme` is not a concept, because only concepts are paired.
pub fn build_pair_lexeme(kind_lexeme: &str, lexeme: &str) -> Option<String> {
    is_concept_lexeme(lexeme).then(|| format!("{kind_lexeme}{lexeme}"))
}

pub fn build_country_lexeme(country_code: &str) -> String {
    format!("${country_code}")
}

pub fn index_place(place: &PlaceText) -> PlaceLexemes {
    let mut name_phrases = split_phrases(place.name);
    for phrase in &mut name_phrases {
        phrase.is_in_name = true;
    }
    let note_phrases = split_phrases(place.note);
    let qualities: BTreeSet<String> = name_phrases
        .iter()
        .chain(&note_phrases)
        .flat_map(Phrase::list_lexemes)
        .chain(
            list_category_kinds(place.category)
                .into_iter()
                .map(build_concept_lexeme),
        )
        .collect();
    let kinds = list_kind_lexemes(&name_phrases, &note_phrases, place.category);

    let pairs = kinds.iter().flat_map(|kind| {
        qualities
            .iter()
            .filter_map(move |quality| build_pair_lexeme(kind, quality))
    });
    let areas = list_area_lexemes(place);
    PlaceLexemes {
        terms: qualities.iter().chain(&kinds).chain(&areas).collect(),
        pairs: pairs.collect(),
    }
}

fn list_area_lexemes(place: &PlaceText) -> Vec<String> {
    // A locality that no gazetteer knows can still be found as an ordinary word.
    let locality_stems = list_locality_names(place.address.unwrap_or_default())
        .into_iter()
        .flat_map(|locality| split_phrases(&locality))
        .filter(|phrase| phrase.meaning.is_none())
        .flat_map(|word| word.list_stems());
    locality_stems
        .chain(place.country_code.map(build_country_lexeme))
        .chain([Cell::from_point(place.point, CellSize::Region).to_string()])
        .collect()
}
