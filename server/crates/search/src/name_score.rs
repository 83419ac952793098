//! Scores how well a name answers a [`NameQuery`].

use crate::name_query::{ABBREVIATIONS, MIN_TYPO_LENGTH, is_number, is_optional};
use crate::{NameQuery, count_edits, hebrew, split_words};

/// The score of a whole name that is one edit away from the query.
const TYPO_SCORE: f64 = 0.8;
const ADDRESS_WORD_WEIGHT: f64 = 0.75;

/// The name that answers a query best.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct NameMatch {
    pub name_index: usize,
    /// From 0 to 1, where 1 is an equal name.
    pub score: f64,
    /// Whether the match needs a spelling correction.
    pub has_typo: bool,
}

impl NameQuery {
    /// Returns the best of `names`, or `None` if a word of the query is in neither a name nor
    /// `address`. The earliest name wins a tie.
    pub fn match_names(
        &self,
        names: &[impl AsRef<str>],
        address: Option<&str>,
    ) -> Option<NameMatch> {
        let address_words = address.map(split_words).unwrap_or_default();
        let mut best: Option<NameMatch> = None;
        for (name_index, name) in names.iter().enumerate() {
            let name_words = split_words(name.as_ref());
            let scores = [
                self.score_whole_name(&name_words.concat()),
                self.score_words(&name_words, &address_words),
            ];
            for (score, has_typo) in scores.into_iter().flatten() {
                if best.is_none_or(|best| score > best.score) {
                    best = Some(NameMatch {
                        name_index,
                        score,
                        has_typo,
                    });
                }
            }
        }
        best
    }

    fn score_whole_name(&self, name: &str) -> Option<(f64, bool)> {
        if name == self.whole_name {
            Some((1.0, false))
        } else if name.starts_with(&self.whole_name) {
            let typed_share = self.whole_name.len() as f64 / name.len() as f64;
            Some((0.7 + 0.2 * typed_share, false))
        } else {
            // A different house number is another address, not a typo.
            let has_same_digits = || {
                let digits =
                    |text: &str| text.replace(|character: char| !character.is_ascii_digit(), "");
                digits(name) == digits(&self.whole_name) || digits(&self.whole_name).is_empty()
            };
            (is_typo(&self.whole_name, name) && has_same_digits()).then_some((TYPO_SCORE, true))
        }
    }

    fn score_words(&self, name_words: &[String], address_words: &[String]) -> Option<(f64, bool)> {
        let mut unmatched_words: Vec<&str> = name_words.iter().map(String::as_str).collect();
        let mut matched_query_length = 0.0;
        let mut matched_name_length = 0;
        let mut typo_count = 0;
        let mut has_address_number = false;

        // Longer words choose first, so that `de` does not take the word that `deli` needs.
        let mut words: Vec<&String> = self.words.iter().collect();
        words.sort_by_key(|word| std::cmp::Reverse(word.len()));
        for word in words {
            let in_name = unmatched_words
                .iter()
                .enumerate()
                .filter_map(|(index, name_word)| Some((compare_words(word, name_word)?, index)))
                .min();
            let is_in_address = address_words.iter().any(|address_word| {
                let similarity = compare_words(word, address_word);
                similarity == Some(Similarity::Equal)
                    || (similarity == Some(Similarity::Prefix) && !is_number(word))
            });
            let weight = match in_name {
                Some((similarity, index)) if !(similarity.is_typo() && is_in_address) => {
                    matched_name_length += unmatched_words.swap_remove(index).len().min(word.len());
                    typo_count += usize::from(similarity.is_typo());
                    similarity.get_weight()
                }
                _ if is_in_address => {
                    has_address_number |= is_number(word);
                    ADDRESS_WORD_WEIGHT
                }
                _ if is_optional(word) => 0.0,
                _ => return None,
            };
            matched_query_length += weight * word.len() as f64;
        }

        if typo_count > 1 || (matched_name_length == 0 && !has_address_number) {
            return None;
        }
        let total_length =
            |words: &[String]| words.iter().map(String::len).sum::<usize>().max(1) as f64;
        let query_share = matched_query_length / total_length(&self.words);
        let name_share = matched_name_length as f64 / total_length(name_words);
        Some((query_share * (0.7 + 0.25 * name_share), typo_count > 0))
    }
}

/// Ordered from most to least similar.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Similarity {
    Equal,
    Prefix,
    Typo,
    PrefixWithTypo,
}

impl Similarity {
    fn get_weight(self) -> f64 {
        match self {
            Self::Equal => 1.0,
            Self::Prefix => 0.9,
            Self::Typo => 0.7,
            Self::PrefixWithTypo => 0.6,
        }
    }

    fn is_typo(self) -> bool {
        self >= Self::Typo
    }
}

fn compare_words(typed: &str, word: &str) -> Option<Similarity> {
    let stem = hebrew::strip_article(word).unwrap_or(word);
    if typed == word || typed == stem || ABBREVIATIONS.contains(&(typed, word)) {
        return Some(Similarity::Equal);
    }
    if word.starts_with(typed) || stem.starts_with(typed) {
        return Some(Similarity::Prefix);
    }
    if is_number(typed) {
        return None;
    }
    if is_typo(typed, word) {
        return Some(Similarity::Typo);
    }
    let typed_length = typed.chars().count();
    let (prefix_end, _) = word.char_indices().nth(typed_length)?;
    (typed_length > MIN_TYPO_LENGTH && is_typo(typed, &word[..prefix_end]))
        .then_some(Similarity::PrefixWithTypo)
}

fn is_typo(typed: &str, word: &str) -> bool {
    typed.chars().count().max(word.chars().count()) >= MIN_TYPO_LENGTH
        && count_edits(typed, word, 1).is_some()
}
