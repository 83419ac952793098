//! Loads the data files: travel concepts, and words with a fixed function.

use std::collections::{HashMap, HashSet};
use std::sync::LazyLock;

use fondmap_search::{Token, hebrew, split_words};

use crate::morphology::list_inflections;

pub static LEXICON: LazyLock<Lexicon> = LazyLock::new(Lexicon::load);

#[derive(Debug, PartialEq, Eq)]
pub enum Role {
    /// A subjective quality, such as quiet.
    Mood,
    /// A fact about a place, such as a rooftop.
    Feature,
    /// What a place is or serves, with the categories that such a place can have.
    Kind(Vec<&'static str>),
}

#[derive(Debug, PartialEq, Eq)]
pub struct Concept {
    pub id: &'static str,
    pub role: Role,
    /// Whether it says nothing about a place when it is part of a name, as in "Sunset Park".
    pub is_ignored_in_names: bool,
    parent_ids: Vec<&'static str>,
    opposite_id: Option<&'static str>,
}

impl Concept {
    pub fn is_kind(&self) -> bool {
        matches!(self.role, Role::Kind(_))
    }

    /// This concept and all that it implies.
    pub fn list_implied(&'static self) -> Vec<&'static Concept> {
        let parents = self.parent_ids.iter().map(|id| &LEXICON.concepts[id]);
        std::iter::once(self)
            .chain(parents.flat_map(Concept::list_implied))
            .collect()
    }

    pub fn get_opposite(&self) -> Option<&'static Concept> {
        self.opposite_id.map(|id| &LEXICON.concepts[id])
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Meaning {
    Concept(&'static Concept),
    Filler,
    Preposition,
    Locative,
    Negator,
    Disjunction,
}

#[derive(Clone, Copy)]
enum Definition {
    Concept(&'static str),
    Function(Meaning),
}

#[derive(Default)]
pub struct Lexicon {
    concepts: HashMap<&'static str, Concept>,
    /// Keyed by normalised words joined with spaces.
    phrases: HashMap<String, Definition>,
    /// The proper prefixes, in whole words, of the keys of `phrases`.
    phrase_starts: HashSet<String>,
    unprefixed_words: HashSet<String>,
    /// The words of each phrase that introduces another place.
    references: Vec<Vec<String>>,
    /// The single words that name a concept as written in the file, in file order.
    concept_words: Vec<String>,
}

/// The `|`-separated fields of each line that is not empty or a comment.
pub fn parse_rows<const FIELD_COUNT: usize>(
    text: &'static str,
) -> impl Iterator<Item = [&'static str; FIELD_COUNT]> {
    text.lines()
        .filter(|line| !line.is_empty() && !line.starts_with('#'))
        .map(|line| {
            let fields: Vec<_> = line.split('|').map(str::trim).collect();
            fields
                .try_into()
                .unwrap_or_else(|_| panic!("expected {FIELD_COUNT} fields in {line:?}"))
        })
}

impl Lexicon {
    fn load() -> Self {
        let mut lexicon = Self::default();
        let mut concept_phrases = Vec::new();
        for [id, role, relations, phrases] in parse_rows(include_str!("../data/concepts.txt")) {
            let list_related = |marker| {
                relations
                    .split(' ')
                    .filter_map(move |id| id.strip_prefix(marker))
            };
            let role = match role {
                "mood" => Role::Mood,
                "feature" => Role::Feature,
                categories => Role::Kind(categories.split(' ').collect()),
            };
            let parent_ids = list_related('>').collect();
            let opposite_id = list_related('!').next();
            lexicon.concepts.insert(
                id,
                Concept {
                    id,
                    is_ignored_in_names: role == Role::Mood || list_related('*').next().is_some(),
                    role,
                    parent_ids,
                    opposite_id,
                },
            );
            concept_phrases.extend(phrases.split(',').map(|phrase| (id, split_words(phrase))));
        }

        // The first definition of a phrase wins, so generated inflections come last.
        for (id, words) in &concept_phrases {
            lexicon.define_phrase(words, Definition::Concept(id));
            lexicon
                .concept_words
                .extend(words.first().filter(|_| words.len() == 1).cloned());
        }
        for [class, phrases] in parse_rows(include_str!("../data/words.txt")) {
            for words in phrases.split(',').map(split_words) {
                lexicon.define_function_word(class, words);
            }
        }
        for (id, words) in &concept_phrases {
            // English inflects the last word of a phrase, and Hebrew the first.
            let index = if hebrew::contains_letter(&words[0]) {
                0
            } else {
                words.len() - 1
            };
            for inflection in list_inflections(&words[index]) {
                let mut inflected_words = words.clone();
                inflected_words[index] = inflection;
                lexicon.define_phrase(&inflected_words, Definition::Concept(id));
            }
        }
        lexicon
    }

    fn define_function_word(&mut self, class: &str, words: Vec<String>) {
        let meaning = match class {
            "filler" => Meaning::Filler,
            "preposition" => Meaning::Preposition,
            "locative" => Meaning::Locative,
            "negator" => Meaning::Negator,
            "disjunction" => Meaning::Disjunction,
            "reference" => return self.references.push(words),
            "unprefixed" => return self.unprefixed_words.extend(words),
            _ => panic!("unknown word class {class:?}"),
        };
        self.define_phrase(&words, Definition::Function(meaning));
    }

    fn define_phrase(&mut self, words: &[String], definition: Definition) {
        self.phrases.entry(words.join(" ")).or_insert(definition);
        self.phrase_starts
            .extend((1..words.len()).map(|length| words[..length].join(" ")));
    }

    pub fn get_concept(&'static self, id: &str) -> Option<&'static Concept> {
        self.concepts.get(id)
    }

    pub fn get_concept_words(&self) -> &[String] {
        &self.concept_words
    }

    pub fn get_meaning(&'static self, phrase: &str) -> Option<Meaning> {
        self.phrases
            .get(phrase)
            .map(|definition| match *definition {
                Definition::Concept(id) => Meaning::Concept(&self.concepts[id]),
                Definition::Function(meaning) => meaning,
            })
    }

    pub fn is_phrase_start(&self, phrase: &str) -> bool {
        self.phrase_starts.contains(phrase)
    }

    pub fn starts_with_reference(&self, tokens: &[Token]) -> bool {
        self.references.iter().any(|words| {
            let first_words = tokens.iter().take(words.len()).map(|token| &token.text);
            first_words.eq(words)
        })
    }

    /// `word`, then its readings without a Hebrew prefix.
    pub fn list_readings<'a>(&self, word: &'a str) -> Vec<&'a str> {
        let can_have_prefix =
            word.starts_with(hebrew::is_letter) && !self.unprefixed_words.contains(word);
        let stripped_words = can_have_prefix.then(|| hebrew::strip_prefixes(word));
        std::iter::once(word)
            .chain(stripped_words.into_iter().flatten())
            .collect()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_phrase_rows() -> impl Iterator<Item = (&'static str, &'static str)> {
        parse_rows(include_str!("../data/concepts.txt")).map(|[id, _, _, phrases]| (id, phrases))
    }

    #[test]
    fn every_relation_names_a_concept() {
        for concept in LEXICON.concepts.values() {
            for id in concept.parent_ids.iter().chain(&concept.opposite_id) {
                assert!(
                    LEXICON.concepts.contains_key(id),
                    "{} refers to {id}",
                    concept.id
                );
            }
        }
    }

    #[test]
    fn every_concept_has_an_english_and_a_hebrew_phrase() {
        for (id, phrases) in list_phrase_rows() {
            assert!(hebrew::contains_letter(phrases), "{id}");
            assert!(
                phrases.contains(|character: char| character.is_ascii_lowercase()),
                "{id}"
            );
        }
    }

    #[test]
    fn no_phrase_names_two_concepts() {
        for (id, phrases) in list_phrase_rows() {
            for phrase in phrases.split(',') {
                let meaning = LEXICON.get_meaning(&fondmap_search::normalize(phrase));
                assert_eq!(
                    meaning,
                    Some(Meaning::Concept(&LEXICON.concepts[id])),
                    "{phrase}"
                );
            }
        }
    }
}
