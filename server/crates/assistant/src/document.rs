//! The lexemes under which the assistant finds a place.
//!
//! | Lexeme | Meaning |
//! |---|---|
//! | `#rooftop` | The name, note or category asserts the concept |
//! | `=museum` | The name or category says that the place is of this kind |
//! | `~museum` | The name, category or note says so, and the category allows it |
//! | `$PT`, `@r…` | The country and the grid cell |
//! | anything else | The stem of a word outside the lexicon |

use fondmap_search::{Cell, CellSize, Lexemes, Point, list_locality_names};

use crate::analysis::{Phrase, build_concept_lexeme, split_phrases};
use crate::lexicon::{Concept, LEXICON, Role};

const UNKNOWN_CATEGORY: &str = "other";

pub struct PlaceText<'a> {
    pub name: &'a str,
    pub note: &'a str,
    pub category: &'a str,
    pub address: Option<&'a str>,
    pub country_code: Option<&'a str>,
    pub point: Point,
}

pub fn build_definite_kind_lexeme(kind: &Concept) -> String {
    format!("={}", kind.id)
}

pub fn build_kind_lexeme(kind: &Concept) -> String {
    format!("~{}", kind.id)
}

pub fn build_country_lexeme(country_code: &str) -> String {
    format!("${country_code}")
}

pub fn index_place(place: &PlaceText) -> Lexemes {
    let mut lexemes = Lexemes::default();
    let mut name_phrases = split_phrases(place.name);
    for phrase in &mut name_phrases {
        phrase.is_in_name = true;
    }
    let note_phrases = split_phrases(place.note);
    for lexeme in name_phrases
        .iter()
        .chain(&note_phrases)
        .flat_map(Phrase::list_lexemes)
    {
        lexemes.insert(&lexeme);
    }

    let category_kinds = LEXICON
        .get_concept(place.category)
        .map(Concept::list_implied)
        .unwrap_or_default();
    for kind in &category_kinds {
        lexemes.insert(&build_concept_lexeme(kind));
    }
    for kind in list_allowed_kinds(&name_phrases, place.category).chain(category_kinds) {
        lexemes.insert(&build_definite_kind_lexeme(kind));
        lexemes.insert(&build_kind_lexeme(kind));
    }
    for kind in list_allowed_kinds(&note_phrases, place.category) {
        lexemes.insert(&build_kind_lexeme(kind));
    }

    // A locality that no gazetteer knows can still be found as an ordinary word.
    for locality in list_locality_names(place.address.unwrap_or_default()) {
        let words = split_phrases(&locality)
            .into_iter()
            .filter(|phrase| phrase.meaning.is_none());
        words
            .flat_map(|word| word.list_stems())
            .for_each(|stem| lexemes.insert(&stem));
    }
    if let Some(country_code) = place.country_code {
        lexemes.insert(&build_country_lexeme(country_code));
    }
    lexemes.insert(&Cell::from_point(place.point, CellSize::Region).to_string());
    lexemes
}

/// The kinds that `phrases` assert and that a place of `category` can be. A museum whose note
/// mentions a bar is not a bar, and a shop near the market is not a market.
fn list_allowed_kinds(
    phrases: &[Phrase],
    category: &str,
) -> impl Iterator<Item = &'static Concept> {
    phrases
        .iter()
        .filter(|phrase| !phrase.is_reference)
        .filter_map(Phrase::get_asserted_concept)
        .flat_map(Concept::list_implied)
        .filter(move |concept| match &concept.role {
            Role::Kind(categories) => {
                category == UNKNOWN_CATEGORY || categories.contains(&category)
            }
            Role::Mood | Role::Feature => false,
        })
}
