//! How well a phrase fits a place's name.

use std::collections::BTreeSet;

use fondmap_search::{count_edits, split_words};

use crate::clauses::Marker;
use crate::phrases::Phrase;
use crate::vocabulary::{is_distinctive, is_place_type};

/// Shorter names are one edit away from too many others.
const MIN_TYPO_LENGTH: usize = 7;

/// Returns a value from 0 (another name) to 1 (the same name).
pub fn measure_similarity(phrase: &Phrase, name: &str) -> f64 {
    let (words, name_words) = (phrase.query.get_words(), split_words(name));
    let (text, name_text) = (phrase.query.get_whole_name(), name_words.concat());
    if text == name_text {
        // `#ribeira` is a topic far more often than the café of that name.
        let is_one_word_hashtag = phrase.marker == Marker::Hashtag && name_words.len() == 1;
        return if is_one_word_hashtag { 0.5 } else { 1.0 };
    }
    if !phrase.allows_variants {
        return 0.0;
    }

    let (core, name_core) = (
        filter_words(words, is_distinctive),
        filter_words(&name_words, is_distinctive),
    );
    let (types, name_types) = (
        filter_words(words, is_place_type),
        filter_words(&name_words, is_place_type),
    );
    let has_other_type = !types.is_empty()
        && !name_types.is_empty()
        && !types
            .iter()
            .any(|word| name_types.iter().any(|other| have_same_stem(word, other)));
    let is_misspelt =
        text.chars().count() >= MIN_TYPO_LENGTH && count_edits(text, &name_text, 1).is_some();
    let is_name_start = words.len() > 1 && name_text.starts_with(text);
    let similarity = if has_other_type {
        if core == name_core { 0.4 } else { 0.0 }
    } else if core == name_core {
        0.9
    } else if !phrase.is_name {
        0.0
    } else if is_misspelt || is_name_start {
        0.8
    } else {
        // The phrase is a shortened name, perhaps misspelt.
        let score = phrase
            .query
            .match_names(&[name], None)
            .map_or(0.0, |found| found.score);
        let core_share = (core.len() as f64 / name_core.len().max(1) as f64).min(1.0);
        score * (0.55 + 0.35 * core_share)
    };
    // A lone word that is only part of a name is usually a neighbourhood, a dish or a person.
    let is_lone_word =
        words.len() == 1 && phrase.marker == Marker::None && !phrase.follows_venue_cue;
    if is_lone_word {
        similarity / 2.0
    } else {
        similarity
    }
}

fn filter_words(words: &[String], is_included: fn(&str) -> bool) -> BTreeSet<&str> {
    words
        .iter()
        .map(String::as_str)
        .filter(|word| is_included(word))
        .collect()
}

/// Treats `deli` and `delicatessen`, or `museu` and `museum`, as one type.
fn have_same_stem(first: &str, second: &str) -> bool {
    first.chars().take(3).eq(second.chars().take(3))
}
