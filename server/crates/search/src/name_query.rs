//! Turns a typed name into index conditions. They select candidates; `name_score` ranks them.

use std::cmp::Reverse;

use crate::name_index::Form;
use crate::{Scope, TsQuery, split_words};

/// A GIN scan slows with each term, and the longest words already select few rows.
const MAX_TERM_COUNT: usize = 4;
const MAX_WORD_COUNT: usize = 16;
pub(crate) const MIN_TYPO_LENGTH: usize = 4;
/// Words that people add to a name or leave out of it.
const OPTIONAL_WORDS: [&str; 6] = ["the", "and", "dos", "das", "רחוב", "מסעדת"];
/// Abbreviations that are not a prefix of their word.
pub(crate) const ABBREVIATIONS: [(&str, &str); 5] = [
    ("st", "saint"),
    ("rd", "road"),
    ("blvd", "boulevard"),
    ("mt", "mount"),
    ("sta", "santa"),
];

/// A name, address or both, whose last word may be incomplete.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct NameQuery {
    pub(crate) words: Vec<String>,
    pub(crate) whole_name: String,
}

impl NameQuery {
    /// Returns `None` if `text` has no letter or digit.
    pub fn parse(text: &str) -> Option<Self> {
        Self::from_words(split_words(text))
    }

    /// Takes words that are already normalised.
    pub fn from_words(mut words: Vec<String>) -> Option<Self> {
        let whole_name = words.concat();
        words.truncate(MAX_WORD_COUNT);
        (!whole_name.is_empty()).then_some(Self { words, whole_name })
    }

    pub fn get_words(&self) -> &[String] {
        &self.words
    }

    /// Returns the words without spaces.
    pub fn get_whole_name(&self) -> &str {
        &self.whole_name
    }

    /// Returns whether the query has both a number and a word.
    pub fn is_address(&self) -> bool {
        self.words.iter().any(|word| is_number(word))
            && self.words.iter().any(|word| !is_number(word))
    }

    /// Returns the street of an address.
    pub fn remove_numbers(&self) -> Option<Self> {
        let words = self.words.iter().filter(|word| !is_number(word)).cloned();
        Self::from_words(words.collect()).filter(|_| self.is_address())
    }

    /// Matches names that equal the query.
    pub fn match_whole_name(&self, scopes: &[Scope]) -> TsQuery {
        match_in_any(scopes, |scope| {
            TsQuery::exact(&scope.build_lexeme(Form::WholeName, &self.whole_name))
        })
    }

    /// Matches names that start with the query.
    pub fn match_name_start(&self, scopes: &[Scope]) -> TsQuery {
        match_in_any(scopes, |scope| {
            match_start(scope, Form::WholeName, &self.whole_name)
        })
    }

    /// Matches names that contain the query's words in any order.
    pub fn match_words(&self, scopes: &[Scope]) -> TsQuery {
        let terms = self.select_terms();
        match_in_any(scopes, |scope| {
            TsQuery::all(
                terms
                    .iter()
                    .map(|term| self.match_term(scope, Form::Word, term)),
            )
        })
    }

    /// Matches addresses that contain the query's first number and its words.
    pub fn match_address(&self, scopes: &[Scope]) -> TsQuery {
        let number = self.words.iter().find(|word| is_number(word));
        let mut terms = self.select_terms();
        terms.retain(|term| !is_number(term));
        match_in_any(scopes, |scope| {
            let number =
                number.map(|word| TsQuery::exact(&scope.build_lexeme(Form::AddressWord, word)));
            let words = terms
                .iter()
                .map(|term| self.match_term(scope, Form::AddressWord, term));
            TsQuery::all(words.chain(number))
        })
    }

    /// Matches documents with some of the words in the name and the others in the address.
    pub fn match_name_and_address(&self, scopes: &[Scope]) -> TsQuery {
        let terms = self.select_terms();
        match_in_any(scopes, |scope| {
            let in_name = |term: &&str| self.match_term(scope, Form::Word, term);
            let in_either = |term: &&str| {
                TsQuery::any([
                    in_name(term),
                    self.match_term(scope, Form::AddressWord, term),
                ])
            };
            let any_in_name = TsQuery::any(terms.iter().map(in_name));
            TsQuery::all(terms.iter().map(in_either).chain([any_in_name]))
        })
    }

    /// Returns conditions for names that differ from the query by one typo, most selective first.
    ///
    /// One edit leaves the first or the second half of a word intact, so each word is looked up by
    /// its start or its end. The same rule on the whole name covers a missing or extra space.
    pub fn match_with_typo(&self, scopes: &[Scope]) -> Vec<TsQuery> {
        let scopes: Vec<Scope> = scopes
            .iter()
            .copied()
            .filter(|scope| scope.supports_typos())
            .collect();
        if scopes.is_empty() || self.whole_name.chars().count() < MIN_TYPO_LENGTH {
            return Vec::new();
        }
        let mut conditions = Vec::new();
        let mut terms = self.select_terms();
        terms.retain(|term| term.chars().count() >= MIN_TYPO_LENGTH);
        if !terms.is_empty() {
            conditions.push(match_in_any(&scopes, |scope| {
                TsQuery::all(terms.iter().map(|term| {
                    let (start, reversed_end) = split_halves(term);
                    TsQuery::any([
                        match_start(scope, Form::Word, &start),
                        match_start(scope, Form::ReversedWord, &reversed_end),
                    ])
                }))
            }));
        }
        let (start, _) = split_halves(&self.whole_name);
        conditions.push(match_in_any(&scopes, |scope| {
            match_start(scope, Form::WholeName, &start)
        }));
        if let [_, later_words @ ..] = self.words.as_slice()
            && !later_words.is_empty()
        {
            conditions.push(match_in_any(&scopes, |scope| {
                let words = later_words.iter().rev().take(MAX_TERM_COUNT);
                TsQuery::all(
                    words.map(|word| TsQuery::exact(&scope.build_lexeme(Form::Word, word))),
                )
            }));
        }
        conditions
    }

    /// Returns the most selective words.
    fn select_terms(&self) -> Vec<&str> {
        let words = self.words.iter().map(String::as_str);
        let is_abbreviation = |word: &str| ABBREVIATIONS.iter().any(|(short, _)| *short == word);
        let mut terms: Vec<&str> = words
            .clone()
            .filter(|word| !is_optional(word) && !is_abbreviation(word))
            .collect();
        if terms.is_empty() {
            terms = words.collect();
        }
        terms.sort_by_key(|term| (Reverse(term.len()), *term));
        terms.dedup();
        terms.truncate(MAX_TERM_COUNT);
        terms
    }

    /// Worldwide, only the last word is a prefix: an exact term lets GIN skip most of a common
    /// word's rows, and a prefix makes it read them all.
    fn match_term(&self, scope: Scope, form: Form, term: &str) -> TsQuery {
        let is_last = self.words.last().is_some_and(|word| word == term);
        if scope == Scope::World && !is_last {
            TsQuery::exact(&scope.build_lexeme(form, term))
        } else {
            match_start(scope, form, term)
        }
    }
}

pub(crate) fn is_number(word: &str) -> bool {
    word.starts_with(|character: char| character.is_ascii_digit())
}

/// Short words count as optional: they are articles and prepositions in most languages.
pub(crate) fn is_optional(word: &str) -> bool {
    (count_letters(word) <= 2 && !is_number(word)) || OPTIONAL_WORDS.contains(&word)
}

/// A character of an East Asian script is as selective as two letters.
fn count_letters(word: &str) -> usize {
    let count = |character| if character >= '\u{3040}' { 2 } else { 1 };
    word.chars().map(count).sum()
}

fn match_in_any(scopes: &[Scope], build_condition: impl Fn(Scope) -> TsQuery) -> TsQuery {
    TsQuery::any(scopes.iter().copied().map(build_condition))
}

/// Matches `text` as a prefix, or exactly if it is too short to be selective in `scope`.
fn match_start(scope: Scope, form: Form, text: &str) -> TsQuery {
    let min_prefix_length = if scope == Scope::World { 3 } else { 2 };
    let lexeme = scope.build_lexeme(form, text);
    if count_letters(text) >= min_prefix_length {
        TsQuery::prefix(&lexeme)
    } else {
        TsQuery::exact(&lexeme)
    }
}

/// Returns the start and the reversed end of `word`. Unless the word is very short, a character is
/// left between them, so that one transposition cannot change both.
fn split_halves(word: &str) -> (String, String) {
    let length = word.chars().count();
    let start = word.chars().take(length / 2).collect();
    let reversed_end = word.chars().rev().take(((length - 1) / 2).max(2)).collect();
    (start, reversed_end)
}
