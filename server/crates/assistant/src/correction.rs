//! Proposes lexicon words for the misspelt words of a request.

use std::ops::Range;

use fondmap_search::count_edits;

use crate::analysis::{Phrase, build_concept_lexeme, split_phrases};
use crate::lexicon::{LEXICON, Meaning};
use crate::request::is_searchable_word;

const MAX_CORRECTION_COUNT: usize = 2;
const MIN_CORRECTED_WORD_LENGTH: usize = 4;

/// A word that is one edit away from a word of the lexicon.
pub struct Correction {
    /// The byte range of the word in the request.
    pub range: Range<usize>,
    pub replacement: &'static str,
    /// If places use the word as it was typed, it is probably no typo.
    pub typed_lexeme: String,
    pub replacement_lexeme: String,
}

/// In order of position.
pub fn list_corrections(text: &str) -> Vec<Correction> {
    let words = split_phrases(text).into_iter().filter(is_searchable_word);
    words
        .filter_map(|word| find_correction(&word))
        .take(MAX_CORRECTION_COUNT)
        .collect()
}

fn find_correction(phrase: &Phrase) -> Option<Correction> {
    let readings = LEXICON.list_readings(&phrase.word);
    let replacement = LEXICON.get_concept_words().iter().find(|known_word| {
        readings.iter().any(|word| {
            word.chars().next() == known_word.chars().next()
                && word.chars().count().max(known_word.chars().count()) >= MIN_CORRECTED_WORD_LENGTH
                && count_edits(word, known_word, 1).is_some()
        })
    })?;
    let Some(Meaning::Concept(concept)) = LEXICON.get_meaning(replacement) else {
        return None;
    };
    Some(Correction {
        range: phrase.range.clone(),
        replacement,
        typed_lexeme: phrase.list_stems().remove(0),
        replacement_lexeme: build_concept_lexeme(concept),
    })
}
