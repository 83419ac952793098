//! Reduces a traveller's sentence to the kind of place, its qualities and what to avoid.

use std::ops::Range;

use fondmap_search::{TsQuery, count_edits, hebrew};

use crate::analysis::{Phrase, build_concept_lexeme, split_phrases};
use crate::lexicon::{Concept, LEXICON, Meaning, Role};

/// The cost of a GIN scan grows with its terms, so a long request keeps its most important ones.
const MAX_TERM_COUNT: usize = 5;
const MAX_EXCLUSION_COUNT: usize = 3;
const MAX_CORRECTION_COUNT: usize = 2;
const MIN_CORRECTED_WORD_LENGTH: usize = 4;

const FEATURE_WEIGHT: f64 = 1.0;
const MOOD_WEIGHT: f64 = 0.5;
/// What "not touristy" adds to a note that says "locals". It is too small to be required.
const OPPOSITE_WEIGHT: f64 = 0.3;
/// Beside two or more concepts, all other words together weigh this much. They are then mostly
/// circumstances that no note mentions.
const INCIDENTAL_WORDS_WEIGHT: f64 = 0.45;

/// A quality that a place has if it is indexed under any of the lexemes.
#[derive(Clone, Debug, PartialEq)]
pub(crate) struct Term {
    pub lexemes: Vec<String>,
    pub weight: f64,
    /// Whether a place may lack it even when the request has no other quality.
    pub is_optional: bool,
}

impl Term {
    fn from_concept(concept: &Concept, weight: f64) -> Self {
        Self {
            lexemes: vec![build_concept_lexeme(concept)],
            weight,
            is_optional: false,
        }
    }

    pub fn to_condition(&self) -> TsQuery {
        TsQuery::any(self.lexemes.iter().map(|lexeme| TsQuery::exact(lexeme)))
    }
}

#[derive(Debug, PartialEq)]
pub struct Request {
    pub(crate) kind: Option<&'static Concept>,
    /// The heaviest first.
    pub(crate) terms: Vec<Term>,
    pub(crate) excluded_lexemes: Vec<String>,
}

impl Request {
    /// `None` when nothing but filler words and negations remains.
    pub fn parse(text: &str) -> Option<Self> {
        let phrases = split_phrases(text);
        let kind = find_kind(&phrases);
        let (negated_phrases, phrases): (Vec<_>, Vec<_>) =
            phrases.into_iter().partition(|phrase| phrase.is_negated);

        let mut terms = Vec::new();
        let implied_by_kind = kind.map(Concept::list_implied).unwrap_or_default();
        for concept in phrases.iter().filter_map(Phrase::get_asserted_concept) {
            let weight = if concept.role == Role::Mood {
                MOOD_WEIGHT
            } else {
                FEATURE_WEIGHT
            };
            if !implied_by_kind.contains(&concept) {
                push_term(&mut terms, Term::from_concept(concept, weight));
            }
        }

        let concept_count = terms.len() + usize::from(kind.is_some());
        let words: Vec<_> = phrases
            .iter()
            .filter(|phrase| is_searchable_word(phrase))
            .collect();
        let words_weight = if concept_count >= 2 {
            INCIDENTAL_WORDS_WEIGHT
        } else {
            FEATURE_WEIGHT
        };
        for word in &words {
            let weight = words_weight / words.len() as f64;
            push_term(
                &mut terms,
                Term {
                    lexemes: word.list_stems(),
                    weight,
                    is_optional: false,
                },
            );
        }

        for opposite in negated_phrases
            .iter()
            .filter_map(Phrase::get_asserted_concept)
        {
            let term = Term::from_concept(opposite, OPPOSITE_WEIGHT);
            push_term(
                &mut terms,
                Term {
                    is_optional: true,
                    ..term
                },
            );
        }
        terms.sort_by(|first, second| second.weight.total_cmp(&first.weight));
        terms.truncate(MAX_TERM_COUNT);

        let excluded_lexemes = negated_phrases
            .iter()
            .take(MAX_EXCLUSION_COUNT)
            .flat_map(|phrase| match phrase.meaning {
                Some(Meaning::Concept(concept)) => vec![build_concept_lexeme(concept)],
                _ => phrase.list_stems(),
            })
            .collect();
        (kind.is_some() || !terms.is_empty()).then_some(Self {
            kind,
            terms,
            excluded_lexemes,
        })
    }
}

fn push_term(terms: &mut Vec<Term>, term: Term) {
    if terms
        .iter()
        .all(|existing| existing.lexemes != term.lexemes)
    {
        terms.push(term);
    }
}

fn is_searchable_word(phrase: &Phrase) -> bool {
    phrase.meaning.is_none()
        && phrase.word.chars().count() > 1
        && phrase.word.contains(char::is_alphabetic)
}

/// The head noun of the first noun phrase that has a kind. English puts it last ("museum cafe")
/// and Hebrew first; other kinds are qualities of it.
fn find_kind(phrases: &[Phrase]) -> Option<&'static Concept> {
    let is_separator = |phrase: &Phrase| {
        matches!(
            phrase.meaning,
            Some(Meaning::Preposition | Meaning::Locative | Meaning::Filler)
        )
    };
    let list_kinds = |noun_phrase: &[Phrase]| -> Vec<(bool, &'static Concept)> {
        let asserted_phrases = noun_phrase.iter().filter(|phrase| !phrase.is_negated);
        asserted_phrases
            .filter_map(|phrase| {
                Some((
                    hebrew::contains_letter(&phrase.word),
                    phrase.get_asserted_concept()?,
                ))
            })
            .filter(|(_, concept)| concept.is_kind())
            .collect()
    };
    let kinds = phrases
        .split(is_separator)
        .map(list_kinds)
        .find(|kinds| !kinds.is_empty())?;
    let (is_hebrew, first_kind) = kinds[0];
    let head = if is_hebrew {
        first_kind
    } else {
        kinds[kinds.len() - 1].1
    };
    // A more specific kind replaces the one it implies: a "sushi restaurant" is a place for sushi.
    let all_kinds = list_kinds(phrases).into_iter().map(|(_, kind)| kind);
    all_kinds
        .filter(|kind| kind.list_implied().contains(&head))
        .max_by_key(|kind| *kind != head)
}

/// A word that is one edit away from a word of the lexicon.
pub struct Correction {
    /// The byte range of the word in the request.
    pub range: Range<usize>,
    pub replacement: &'static str,
    /// Matches places that use the word as it was typed, which suggests that it is no typo.
    pub typed_condition: TsQuery,
    pub replacement_condition: TsQuery,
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
        typed_condition: TsQuery::exact(&phrase.list_stems()[0]),
        replacement_condition: TsQuery::exact(&build_concept_lexeme(concept)),
    })
}
