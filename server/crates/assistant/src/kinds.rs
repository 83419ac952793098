//! Decides what kinds of place a category, a name and a note describe.

use std::collections::HashSet;

use crate::analysis::Phrase;
use crate::lexicon::{Concept, LEXICON, Role};

const UNKNOWN_CATEGORY: &str = "other";
/// A restaurant serves many dishes, but a place of these categories is one thing.
const SINGLE_KIND_CATEGORIES: [&str; 2] = ["sight", "culture"];
/// Bounds the number of pairs of one place.
const MAX_KIND_COUNT: usize = 16;

pub fn build_definite_kind_lexeme(kind: &Concept) -> String {
    format!("={}", kind.id)
}

pub fn build_mentioned_kind_lexeme(kind: &Concept) -> String {
    format!("~{}", kind.id)
}

pub fn list_category_kinds(category: &str) -> Vec<&'static Concept> {
    LEXICON
        .get_concept(category)
        .map(Concept::list_implied)
        .unwrap_or_default()
}

/// One lexeme for each of the first [`MAX_KIND_COUNT`] distinct kinds, definite kinds first.
pub fn list_kind_lexemes(name: &[Phrase], note: &[Phrase], category: &str) -> Vec<String> {
    let named_kinds = list_allowed_kinds(name.iter(), category);
    // A proper name in a note, as in "below the Maritime Museum", is that of another place.
    let common_nouns = note.iter().filter(|phrase| !phrase.is_in_name);
    let mut mentioned_kinds = list_allowed_kinds(common_nouns, category);
    if SINGLE_KIND_CATEGORIES.contains(&category) && !named_kinds.is_empty() {
        // The note can refine the name: a "Garden" can be a botanical garden, but not a castle.
        mentioned_kinds.retain(|kind| {
            let implied_kinds = kind.list_implied();
            named_kinds
                .iter()
                .any(|named| implied_kinds.contains(named))
        });
    }

    let definite_lexemes = list_category_kinds(category)
        .into_iter()
        .chain(named_kinds)
        .map(|kind| (kind.id, build_definite_kind_lexeme(kind)));
    let mentioned_lexemes = mentioned_kinds
        .into_iter()
        .map(|kind| (kind.id, build_mentioned_kind_lexeme(kind)));
    let mut seen_ids = HashSet::new();
    definite_lexemes
        .chain(mentioned_lexemes)
        .filter(|(id, _)| seen_ids.insert(*id))
        .map(|(_, lexeme)| lexeme)
        .take(MAX_KIND_COUNT)
        .collect()
}

/// The kinds that `phrases` assert and that a place of `category` can be. A museum whose note
/// mentions a bar is not a bar, and a shop near the market is not a market.
fn list_allowed_kinds<'a>(
    phrases: impl Iterator<Item = &'a Phrase>,
    category: &str,
) -> Vec<&'static Concept> {
    phrases
        .filter(|phrase| !phrase.is_reference)
        .filter_map(Phrase::get_asserted_concept)
        .flat_map(Concept::list_implied)
        .filter(|concept| match &concept.role {
            Role::Kind(categories) => {
                category == UNKNOWN_CATEGORY || categories.contains(&category)
            }
            Role::Mood | Role::Feature => false,
        })
        .collect()
}
