//! Word forms in English and Hebrew. Input is normalised, so Hebrew has no final letters.

use std::sync::LazyLock;

use fondmap_search::hebrew;
use rust_stemmers::{Algorithm, Stemmer};

static ENGLISH_STEMMER: LazyLock<Stemmer> = LazyLock::new(|| Stemmer::create(Algorithm::English));

const HEBREW_SUFFIXES: [&str; 4] = ["ימ", "ות", "ה", "ת"];
const MIN_HEBREW_STEM_LENGTH: usize = 3;

/// The form under which a word outside the lexicon is indexed.
pub fn stem_word(word: &str) -> String {
    if !hebrew::contains_letter(word) {
        return ENGLISH_STEMMER.stem(word).into_owned();
    }
    let mut stems = HEBREW_SUFFIXES
        .iter()
        .filter_map(|suffix| word.strip_suffix(suffix));
    stems
        .find(|stem| stem.chars().count() >= MIN_HEBREW_STEM_LENGTH)
        .unwrap_or(word)
        .to_owned()
}

/// The regular inflections of a lexicon word. Lexicon words are inflected instead of stemmed,
/// because a stemmer would also make "parking" a park.
pub fn list_inflections(word: &str) -> Vec<String> {
    let append = |stem: &str, suffixes: &[&str]| -> Vec<String> {
        suffixes
            .iter()
            .map(|suffix| format!("{stem}{suffix}"))
            .collect()
    };
    if !hebrew::contains_letter(word) {
        return match word.strip_suffix('y') {
            Some(stem) => append(stem, &["ies", "ys"]),
            None if word.ends_with(['s', 'x', 'h']) => append(word, &["es", "s"]),
            None => append(word, &["s"]),
        };
    }
    if word.chars().count() < MIN_HEBREW_STEM_LENGTH {
        return append(word, &["ימ"]);
    }
    match (word.strip_suffix("ייה"), word.strip_suffix('ה')) {
        (Some(stem), _) => append(stem, &["יה", "יות", "יית"]),
        (None, Some(stem)) => append(stem, &["ות", "ת", "ימ"]),
        (None, None) => append(word, &["ימ", "ות", "ה", "ת", "י"]),
    }
}
