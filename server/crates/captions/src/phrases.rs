//! Lists every stretch of a clause that could name a place, with how likely it is to.

use std::ops::Range;

use fondmap_search::{NameQuery, hebrew};

use crate::clauses::{Clause, Marker, Word};
use crate::names::{find_address_start, list_name_ranges};
use crate::vocabulary::{
    HASHTAG_TOPICS, is_area_cue, is_article, is_distinctive, is_frequent_word, is_function_word,
    is_ordinary, is_place_type, is_venue_cue,
};

const MAX_WORD_COUNT: usize = 8;
const MAX_HEBREW_NAME_WORD_COUNT: usize = 4;
const MIN_HANDLE_STEM_LENGTH: usize = 5;
const MAX_HANDLE_LENGTH: usize = 30;

/// Words that could name a place.
#[derive(Clone, Debug)]
pub struct Phrase {
    /// Equals the name of the place, if this phrase is one.
    pub query: NameQuery,
    /// Byte range in the caption.
    pub(crate) range: Range<usize>,
    /// From 0 to 1: the chance that a nearby place with this name is the one that is meant.
    pub(crate) evidence: f64,
    /// The marker right before the phrase.
    pub(crate) marker: Marker,
    /// Whether the writer set exactly these words off as a name.
    pub(crate) is_name: bool,
    pub(crate) follows_venue_cue: bool,
    /// Whether a place can match with other or misspelt words.
    pub(crate) allows_variants: bool,
    /// The remaining words of the name that this phrase is a part of.
    pub(crate) surplus_words: Vec<String>,
}

impl Phrase {
    /// Returns the words to find similar names by, or `None` if only an equal name counts.
    pub fn build_variant_query(&self) -> Option<NameQuery> {
        let words = self
            .query
            .get_words()
            .iter()
            .filter(|word| is_distinctive(word));
        NameQuery::from_words(words.cloned().collect()).filter(|_| self.allows_variants)
    }

    /// Returns whether a misspelling of the phrase is worth looking up.
    pub fn allows_typos(&self) -> bool {
        self.allows_variants && self.is_name
    }
}

pub fn list_phrases(clause: &Clause, previous_clause: Option<&Clause>) -> Vec<Phrase> {
    if matches!(clause.marker, Marker::Hashtag | Marker::Handle) {
        return list_tag_phrases(clause, previous_clause);
    }
    let names = list_name_ranges(clause);
    let word_count = find_address_start(clause).unwrap_or(clause.words.len());
    let mut phrases = Vec::new();
    for start in 0..word_count {
        for end in start + 1..=word_count.min(start + MAX_WORD_COUNT) {
            let span = Span {
                clause,
                names: &names,
                range: start..end,
            };
            let first_word = clause.words[start].text.as_str();
            phrases.extend(span.build_phrase(first_word));
            phrases.extend(
                hebrew::strip_prefixes(first_word).filter_map(|stem| span.build_phrase(stem)),
            );
        }
    }
    phrases
}

/// A hashtag is a name without spaces. A handle is one too, often followed by its city.
fn list_tag_phrases(clause: &Clause, previous_clause: Option<&Clause>) -> Vec<Phrase> {
    let text: String = clause.words.iter().map(|word| word.text.as_str()).collect();
    // Most tags are topics or people. One that is part of a sentence can be its subject.
    let is_in_sentence = previous_clause.is_none_or(|previous| previous.marker != Marker::Hashtag);
    let follows_venue_cue = is_in_sentence
        && previous_clause
            .and_then(|previous| previous.words.last())
            .is_some_and(|word| is_venue_cue(&word.text));
    let is_topic = HASHTAG_TOPICS.iter().any(|topic| text.ends_with(topic));
    let is_name =
        follows_venue_cue || (is_in_sentence && clause.words[0].is_camel_case && !is_topic);
    let build_phrase = |text: &str, evidence| {
        Some(Phrase {
            query: NameQuery::from_words(vec![text.to_owned()]).filter(|_| !is_ordinary(text))?,
            range: get_byte_range(&clause.words),
            evidence,
            marker: clause.marker,
            is_name,
            follows_venue_cue,
            allows_variants: false,
            surplus_words: Vec::new(),
        })
    };
    if clause.marker == Marker::Hashtag {
        return Vec::from_iter(build_phrase(&text, 0.65));
    }
    let stem_ends = text
        .char_indices()
        .map(|(index, _)| index)
        .take(MAX_HANDLE_LENGTH);
    let stems = stem_ends.filter(|end| *end >= MIN_HANDLE_STEM_LENGTH.max(text.len() / 2));
    build_phrase(&text, 0.8)
        .into_iter()
        .chain(stems.filter_map(|end| build_phrase(&text[..end], 0.6)))
        .collect()
}

pub fn get_byte_range(words: &[Word]) -> Range<usize> {
    words[0].range.start..words[words.len() - 1].range.end
}

pub fn overlaps(first: &Range<usize>, second: &Range<usize>) -> bool {
    first.start < second.end && second.start < first.end
}

struct Span<'a> {
    clause: &'a Clause,
    names: &'a [Range<usize>],
    range: Range<usize>,
}

impl Span<'_> {
    /// `first_word` is the span's first word, or that word without a Hebrew prefix.
    fn build_phrase(&self, first_word: &str) -> Option<Phrase> {
        let Range { start, end } = self.range;
        let source_words = &self.clause.words[start..end];
        let mut words: Vec<String> = source_words.iter().map(|word| word.text.clone()).collect();
        let prefix = words[0].strip_suffix(first_word)?.to_owned();
        words[0] = first_word.to_owned();

        let is_name = self.names.contains(&self.range) && prefix.is_empty();
        let last_word = &words[words.len() - 1];
        if !is_name
            && (is_function_word(first_word)
                || is_function_word(last_word)
                || is_article(last_word))
        {
            return None;
        }
        let previous_word = self.clause.words[..start]
            .iter()
            .rfind(|word| word.text != "the");
        let follows =
            |is_cue: fn(&str) -> bool| previous_word.is_some_and(|word| is_cue(&word.text));
        let follows_venue_cue = follows(is_venue_cue) || prefix.ends_with(['ב', 'ל']);
        let marker = if start == 0 {
            self.clause.marker
        } else {
            Marker::None
        };
        // Hebrew has no capitals, but most of its names start with their type, as in `חוף זיקים`.
        let is_hebrew_name = source_words.iter().all(Word::is_hebrew)
            && is_place_type(first_word)
            && (2..=MAX_HEBREW_NAME_WORD_COUNT).contains(&words.len());

        let rare_word_count = words.iter().filter(|word| !is_ordinary(word)).count();
        let has_rare_word = rare_word_count > 0 && !source_words.iter().all(Word::is_number);
        // `blue tiles` is more likely a description than `cafe habana` is.
        let is_descriptive =
            rare_word_count == 1 && words.iter().any(|word| is_frequent_word(word));
        let is_single_word = words.iter().filter(|word| !is_article(word)).count() == 1;
        let evidence = match marker {
            _ if !has_rare_word && !is_name && (is_single_word || !follows_venue_cue) => {
                return None;
            }
            Marker::Pin => 0.95,
            Marker::NumberedItem | Marker::BulletItem | Marker::Mention
                if has_rare_word || !is_single_word =>
            {
                0.85
            }
            _ if is_name && follows_venue_cue => 0.85,
            // `a Riviera summer`
            _ if is_single_word && follows(|word| word == "a" || word == "an") => 0.3,
            _ if is_name && !is_single_word && has_rare_word => 0.8,
            _ if is_name && start == 0 && self.clause.starts_sentence => 0.45,
            _ if is_name => 0.6,
            _ if is_hebrew_name && has_rare_word => 0.75,
            _ if !is_single_word && has_rare_word && !is_descriptive => 0.6,
            _ if follows_venue_cue => 0.5,
            _ if words.len() > 1 && !is_descriptive => 0.45,
            _ => 0.3,
        };
        Some(Phrase {
            range: get_byte_range(source_words),
            evidence,
            marker,
            is_name,
            follows_venue_cue,
            allows_variants: (is_name || is_hebrew_name) && has_rare_word && !follows(is_area_cue),
            surplus_words: if is_name || follows_venue_cue {
                Vec::new()
            } else {
                self.list_surplus_words()
            },
            query: NameQuery::from_words(words)?,
        })
    }

    fn list_surplus_words(&self) -> Vec<String> {
        let enclosing_names = self
            .names
            .iter()
            .filter(|name| name.start <= self.range.start && self.range.end <= name.end);
        let indexes = enclosing_names
            .min_by_key(|name| name.len())
            .cloned()
            .unwrap_or_default();
        // A sentence's first word is capitalised whether or not it belongs to the name.
        let opens_sentence = |index: usize| {
            index == 0 && self.clause.starts_sentence && self.clause.marker == Marker::None
        };
        indexes
            .filter(|index| !self.range.contains(index) && !opens_sentence(*index))
            .map(|index| self.clause.words[index].text.clone())
            .filter(|word| !is_ordinary(word))
            .collect()
    }
}
