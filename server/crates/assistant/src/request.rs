//! Reduces a traveller's sentence to the kind of place, its qualities and what to avoid.

use fondmap_search::{TsQuery, hebrew};

use crate::analysis::{Phrase, build_concept_lexeme, split_phrases};
use crate::document::build_pair_lexeme;
use crate::kinds::build_definite_kind_lexeme;
use crate::lexicon::{Concept, LEXICON, Meaning, Role};

/// The cost of a GIN scan grows with its terms, so a long request keeps its most important ones.
const MAX_TERM_COUNT: usize = 5;
const MAX_ALTERNATIVE_COUNT: usize = 3;
const MAX_EXCLUSION_COUNT: usize = 3;

/// No request returns a place that has this concept.
const CLOSED_CONCEPT_ID: &str = "closed";
const LODGING_CONCEPT_ID: &str = "stay";
const SIGHTSEEING_CATEGORIES: [&str; 6] = [
    "sight",
    "viewpoint",
    "culture",
    "nature",
    "beach",
    "activity",
];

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
    fn from_alternatives(concepts: &[&'static Concept]) -> Self {
        let is_mood = concepts.iter().all(|concept| concept.role == Role::Mood);
        Self {
            lexemes: concepts.iter().copied().map(build_concept_lexeme).collect(),
            weight: if is_mood { MOOD_WEIGHT } else { FEATURE_WEIGHT },
            is_optional: false,
        }
    }

    pub fn to_condition(&self) -> TsQuery {
        TsQuery::any(self.lexemes.iter().map(|lexeme| TsQuery::exact(lexeme)))
    }

    /// Matches places of a kind that have the quality. `None` for a word outside the lexicon.
    pub fn to_pair_condition(&self, kind_lexeme: &str) -> Option<TsQuery> {
        let pairs = self
            .lexemes
            .iter()
            .map(|lexeme| build_pair_lexeme(kind_lexeme, lexeme).map(|pair| TsQuery::exact(&pair)));
        Some(TsQuery::any(pairs.collect::<Option<Vec<_>>>()?))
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
    /// What a text that names only a destination asks for, as in "things to do in Porto".
    pub fn for_sightseeing() -> Self {
        let kinds = SIGHTSEEING_CATEGORIES
            .iter()
            .filter_map(|id| LEXICON.get_concept(id));
        let term = Term {
            lexemes: kinds.map(build_definite_kind_lexeme).collect(),
            weight: FEATURE_WEIGHT,
            is_optional: false,
        };
        Self {
            kind: None,
            terms: vec![term],
            excluded_lexemes: Vec::from_iter(build_closed_lexeme()),
        }
    }

    /// `None` when nothing but filler words and negations remains.
    pub fn parse(text: &str) -> Option<Self> {
        let phrases = split_phrases(text);
        let groups = group_alternatives(&phrases);
        let kind = find_kind(&phrases).and_then(|head| generalize_kind(head, &groups));
        let (negated_phrases, phrases): (Vec<_>, Vec<_>) =
            phrases.into_iter().partition(|phrase| phrase.is_negated);

        let mut terms = Vec::new();
        let implied_by_kind = kind.map(Concept::list_implied).unwrap_or_default();
        for group in &groups {
            if !group
                .iter()
                .any(|concept| implied_by_kind.contains(concept))
            {
                push_term(&mut terms, Term::from_alternatives(group));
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
            // A proper name, as in "near Death Valley", is never incidental.
            let weight = if word.is_in_name {
                FEATURE_WEIGHT
            } else {
                words_weight / words.len() as f64
            };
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
            push_term(
                &mut terms,
                Term {
                    lexemes: vec![build_concept_lexeme(opposite)],
                    weight: OPPOSITE_WEIGHT,
                    is_optional: true,
                },
            );
        }
        terms.sort_by(|first, second| second.weight.total_cmp(&first.weight));
        terms.truncate(MAX_TERM_COUNT);

        // Hotel notes list pools, views and sunsets, but a request for a hotel names the kind.
        let excludes_lodging = is_only_qualities(&groups);
        let excluded_lexemes = negated_phrases
            .iter()
            .take(MAX_EXCLUSION_COUNT)
            .flat_map(|phrase| match phrase.meaning {
                Some(Meaning::Concept(concept)) => vec![build_concept_lexeme(concept)],
                _ => phrase.list_stems(),
            })
            .chain(build_closed_lexeme())
            .chain(build_lodging_lexeme().filter(|_| excludes_lodging))
            .collect();
        (kind.is_some() || !terms.is_empty()).then_some(Self {
            kind,
            terms,
            excluded_lexemes,
        })
    }
}

fn build_closed_lexeme() -> Option<String> {
    LEXICON
        .get_concept(CLOSED_CONCEPT_ID)
        .map(build_concept_lexeme)
}

fn build_lodging_lexeme() -> Option<String> {
    LEXICON
        .get_concept(LODGING_CONCEPT_ID)
        .map(build_definite_kind_lexeme)
}

fn is_only_qualities(groups: &[Vec<&Concept>]) -> bool {
    !groups.is_empty() && !groups.iter().flatten().any(|concept| concept.is_kind())
}

/// The concepts that are not negated. Those joined by "or" share a group.
fn group_alternatives(phrases: &[Phrase]) -> Vec<Vec<&'static Concept>> {
    let mut groups: Vec<Vec<_>> = Vec::new();
    let (mut follows_concept, mut is_alternative) = (false, false);
    for phrase in phrases {
        match phrase.meaning {
            Some(Meaning::Filler) => continue,
            Some(Meaning::Concept(concept)) if !phrase.is_negated => {
                match groups.last_mut().filter(|_| is_alternative) {
                    Some(group) if group.contains(&concept) => {}
                    Some(group) if group.len() < MAX_ALTERNATIVE_COUNT => group.push(concept),
                    Some(_) => {}
                    None => groups.push(vec![concept]),
                }
                (follows_concept, is_alternative) = (true, false);
            }
            meaning => {
                is_alternative = follows_concept && meaning == Some(Meaning::Disjunction);
                follows_concept = false;
            }
        }
    }
    groups
}

/// The kind that `head` shares with its alternatives: "pizza or sushi" asks for food.
fn generalize_kind(
    head: &'static Concept,
    groups: &[Vec<&'static Concept>],
) -> Option<&'static Concept> {
    let alternatives = groups.iter().find(|group| group.contains(&head))?;
    head.list_implied().into_iter().find(|kind| {
        kind.is_kind()
            && alternatives
                .iter()
                .all(|concept| concept.list_implied().contains(kind))
    })
}

fn push_term(terms: &mut Vec<Term>, term: Term) {
    if terms
        .iter()
        .all(|existing| existing.lexemes != term.lexemes)
    {
        terms.push(term);
    }
}

pub(crate) fn is_searchable_word(phrase: &Phrase) -> bool {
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
            Some(Meaning::Preposition | Meaning::Locative | Meaning::Filler | Meaning::Disjunction)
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
