//! Splits a note or a request into phrases of the lexicon and other words.

use std::ops::Range;

use fondmap_search::{Token, hebrew, tokenize};

use crate::lexicon::{Concept, LEXICON, Meaning};
use crate::morphology::stem_word;

/// A negator applies to the first content phrase within this many phrases after it.
const MAX_NEGATION_DISTANCE: usize = 4;
const CLAUSE_SEPARATORS: [char; 9] = ['.', ',', ';', ':', '!', '?', '\n', '(', ')'];

#[derive(Clone, Debug)]
pub struct Phrase {
    /// `None` for a word outside the lexicon.
    pub meaning: Option<Meaning>,
    /// The normalised first word.
    pub word: String,
    /// The byte range in the source text.
    pub range: Range<usize>,
    pub is_negated: bool,
    /// Whether it follows a word such as "opposite" in its clause, and so names another place.
    pub is_reference: bool,
    /// Whether it is part of a proper name: capitalised, and not at the start of its clause.
    pub is_in_name: bool,
}

impl Phrase {
    /// The concept that the phrase asserts: "not noisy" asserts quiet, and "no wifi" nothing.
    pub fn get_asserted_concept(&self) -> Option<&'static Concept> {
        match self.meaning {
            Some(Meaning::Concept(concept)) if self.is_negated => concept.get_opposite(),
            Some(Meaning::Concept(concept)) => Some(concept),
            _ => None,
        }
    }

    /// The stem of each reading of a word outside the lexicon.
    pub fn list_stems(&self) -> Vec<String> {
        let readings = LEXICON.list_readings(&self.word).into_iter().enumerate();
        // Without its prefix, a word of two letters matches too much.
        let readings = readings.filter(|(index, word)| *index == 0 || word.chars().count() > 2);
        readings.map(|(_, word)| stem_word(word)).collect()
    }

    /// The lexemes under which a place with this phrase is found.
    pub fn list_lexemes(&self) -> Vec<String> {
        match self.get_asserted_concept() {
            Some(concept) if self.is_in_name && concept.is_ignored_in_names => Vec::new(),
            Some(concept) => concept
                .list_implied()
                .into_iter()
                .map(build_concept_lexeme)
                .collect(),
            None if self.meaning.is_none() && !self.is_negated => self.list_stems(),
            None => Vec::new(),
        }
    }
}

pub fn build_concept_lexeme(concept: &Concept) -> String {
    format!("#{}", concept.id)
}

pub fn is_concept_lexeme(lexeme: &str) -> bool {
    lexeme.starts_with('#')
}

pub fn split_phrases(text: &str) -> Vec<Phrase> {
    let mut phrases: Vec<Phrase> = Vec::new();
    let tokens = tokenize(text);
    let is_same_clause = |first: &Token, second: &Token| {
        !text[first.range.end..second.range.start].contains(CLAUSE_SEPARATORS)
    };
    for clause in tokens.chunk_by(is_same_clause) {
        let mut remaining_tokens = clause;
        let mut negation_distance = 0;
        let mut is_reference = false;
        while let Some(first_token) = remaining_tokens.first() {
            let (meaning, token_count) = match_longest_phrase(remaining_tokens).unzip();
            let (phrase_tokens, rest) = remaining_tokens.split_at(token_count.unwrap_or(1));
            let is_content = matches!(meaning, None | Some(Meaning::Concept(_)));
            let follows_negated = phrases.last().is_some_and(|phrase| phrase.is_negated);
            phrases.push(Phrase {
                meaning,
                word: first_token.text.clone(),
                range: first_token.range.start..phrase_tokens[phrase_tokens.len() - 1].range.end,
                is_negated: is_content && negation_distance > 0,
                is_reference,
                is_in_name: remaining_tokens.len() < clause.len()
                    && is_capitalised(&text[first_token.range.clone()]),
            });
            is_reference |= LEXICON.starts_with_reference(remaining_tokens);
            negation_distance = match meaning {
                Some(Meaning::Negator) => MAX_NEGATION_DISTANCE,
                Some(Meaning::Disjunction) if follows_negated => MAX_NEGATION_DISTANCE,
                _ if is_content => 0,
                _ => negation_distance.saturating_sub(1),
            };
            remaining_tokens = rest;
        }
    }
    phrases
}

/// An abbreviation such as "BBQ" is not capitalised.
fn is_capitalised(word: &str) -> bool {
    word.starts_with(char::is_uppercase) && word.contains(char::is_lowercase)
}

/// The meaning and token count of the longest lexicon phrase at the start of `tokens`. Of equal
/// lengths, the reading with the fewest letters taken as a Hebrew prefix wins.
fn match_longest_phrase(tokens: &[Token]) -> Option<(Meaning, usize)> {
    let mut best_match = None;
    let mut phrases: Vec<String> = LEXICON
        .list_readings(&tokens[0].text)
        .into_iter()
        .map(str::to_owned)
        .collect();
    for token_count in 1.. {
        let meaning = phrases
            .iter()
            .find_map(|phrase| LEXICON.get_meaning(phrase));
        best_match = meaning.map(|meaning| (meaning, token_count)).or(best_match);
        phrases.retain(|phrase| LEXICON.is_phrase_start(phrase));
        let Some(next_token) = tokens.get(token_count).filter(|_| !phrases.is_empty()) else {
            break;
        };
        // Hebrew puts the article on the second word of a compound: בית הקפה.
        let next_words = [
            Some(next_token.text.as_str()),
            hebrew::strip_article(&next_token.text),
        ];
        phrases = phrases
            .iter()
            .flat_map(|phrase| {
                next_words
                    .iter()
                    .flatten()
                    .map(move |word| format!("{phrase} {word}"))
            })
            .collect();
    }
    best_match
}
