use std::cmp::Reverse;
use std::ops::Range;

use fondmap_search::{NameQuery, hebrew};

use crate::clauses::{Clause, Marker, split_clauses};
use crate::names::{find_address_start, find_street_address};
use crate::phrases::{Phrase, get_byte_range, list_phrases};
use crate::vocabulary::{
    HASHTAG_TOPICS, is_area_cue, is_function_word, is_ordinary, is_place_type,
};

/// These bound the lookups for one caption; the weakest phrases are dropped first.
const MAX_PHRASE_COUNT: usize = 600;
const MAX_VARIANT_PHRASE_COUNT: usize = 60;
const MAX_AREA_NAME_COUNT: usize = 200;
const MAX_AREA_WORD_COUNT: usize = 3;
const MIN_AREA_NAME_LENGTH: usize = 3;

/// Words that could name a city or a country.
#[derive(Clone, Debug)]
pub struct AreaName {
    pub query: NameQuery,
    pub(crate) range: Range<usize>,
}

#[derive(Debug)]
pub struct Caption<'a> {
    pub(crate) text: &'a str,
    /// Strongest evidence first.
    pub phrases: Vec<Phrase>,
    pub area_names: Vec<AreaName>,
    /// Byte ranges of the street addresses that follow a pin.
    pub(crate) addresses: Vec<Range<usize>>,
}

impl<'a> Caption<'a> {
    pub fn parse(text: &'a str) -> Self {
        let clauses = split_clauses(text);
        let mut phrases: Vec<Phrase> = (0..clauses.len())
            .flat_map(|index| list_phrases(&clauses[index], clauses[..index].last()))
            .collect();
        phrases.sort_by(|first, second| {
            second
                .evidence
                .total_cmp(&first.evidence)
                .then(second.is_name.cmp(&first.is_name))
        });
        phrases.truncate(MAX_PHRASE_COUNT);
        for phrase in phrases
            .iter_mut()
            .filter(|phrase| phrase.allows_variants)
            .skip(MAX_VARIANT_PHRASE_COUNT)
        {
            phrase.allows_variants = false;
        }
        let mut area_names: Vec<AreaName> = clauses.iter().flat_map(list_area_names).collect();
        area_names.sort_by_key(|name| name.query.get_words().len());
        area_names.truncate(MAX_AREA_NAME_COUNT);
        Self {
            text,
            phrases,
            area_names,
            addresses: list_addresses(&clauses),
        }
    }

    /// Returns the text of everything that is written as a venue's name, whether or not it exists.
    pub fn list_names(&self) -> Vec<&'a str> {
        let phrases = self.list_name_phrases(false).into_iter();
        phrases
            .map(|phrase| &self.text[phrase.range.clone()])
            .collect()
    }

    /// Returns whether `phrase` has no marker and no other word on its line.
    pub(crate) fn is_plain_line(&self, phrase: &Phrase) -> bool {
        let before = self.text[..phrase.range.start].rsplit('\n').next();
        let after = self.text[phrase.range.end..].split('\n').next();
        phrase.marker == Marker::None
            && before
                .into_iter()
                .chain(after)
                .all(|rest| !rest.contains(char::is_alphanumeric))
    }

    /// Returns phrases that do not overlap, in the caption's order.
    ///
    /// Capitals alone also mark people, dishes and brands, so a name needs a marker, a cue or a word
    /// such as `Cafe` too. Bullets list dishes as often as places, so they count only on request.
    pub(crate) fn list_name_phrases(&self, includes_bullets: bool) -> Vec<&Phrase> {
        let names = self.phrases.iter().filter(|phrase| {
            phrase.is_name && (includes_bullets || phrase.marker != Marker::BulletItem)
        });
        let has_place_type = |phrase: &Phrase| {
            phrase.allows_variants
                && phrase
                    .query
                    .get_words()
                    .iter()
                    .any(|word| is_place_type(word))
        };
        let mut phrases: Vec<&Phrase> = names
            .clone()
            .filter(|phrase| {
                phrase.marker != Marker::None || phrase.follows_venue_cue || has_place_type(phrase)
            })
            .collect();
        // A pinned address without a name belongs to the name in the running text.
        if phrases.is_empty() && !self.addresses.is_empty() {
            phrases.extend(
                names
                    .filter(|phrase| phrase.allows_variants)
                    .min_by_key(|phrase| (phrase.query.get_words().len() == 1, phrase.range.start)),
            );
        }
        phrases.sort_by_key(|phrase| (phrase.range.start, Reverse(phrase.range.end)));
        phrases.dedup_by(|phrase, previous| phrase.range.start < previous.range.end);
        phrases
    }
}

fn list_addresses(clauses: &[Clause]) -> Vec<Range<usize>> {
    let mut addresses = Vec::new();
    for (index, clause) in clauses.iter().enumerate() {
        let follows_pin = index > 0 && clauses[index - 1].marker == Marker::Pin;
        let start = find_address_start(clause).or_else(|| {
            find_street_address(&clause.words).filter(|start| *start == 0 && follows_pin)
        });
        addresses.extend(start.map(|start| get_byte_range(&clause.words[start..])));
    }
    addresses
}

fn list_area_names(clause: &Clause) -> Vec<AreaName> {
    let mut names = Vec::new();
    let mut add_name = |words: Vec<String>, range: &Range<usize>| {
        let is_plausible = words.iter().any(|word| !is_ordinary(word))
            && words.concat().chars().count() >= MIN_AREA_NAME_LENGTH;
        let query = NameQuery::from_words(words).filter(|_| is_plausible);
        names.extend(query.map(|query| AreaName {
            query,
            range: range.clone(),
        }));
    };

    if clause.marker == Marker::Hashtag {
        let text: String = clause.words.iter().map(|word| word.text.as_str()).collect();
        let cities = HASHTAG_TOPICS
            .iter()
            .filter_map(|topic| text.strip_suffix(topic));
        for name in cities
            .chain(text.strip_prefix("visit"))
            .chain([text.as_str()])
        {
            add_name(vec![name.to_owned()], &get_byte_range(&clause.words));
        }
        return names;
    }
    let word_count = find_address_start(clause).unwrap_or(clause.words.len());
    for (start, first_word) in clause.words[..word_count].iter().enumerate() {
        let follows_cue = start > 0 && is_area_cue(&clause.words[start - 1].text);
        let is_marked = start == 0 && clause.marker == Marker::Pin;
        if is_function_word(&first_word.text)
            || !(first_word.is_capitalized || first_word.is_hebrew() || follows_cue || is_marked)
        {
            continue;
        }
        for end in start + 1..=word_count.min(start + MAX_AREA_WORD_COUNT) {
            let span = &clause.words[start..end];
            if is_function_word(&span[span.len() - 1].text) {
                break;
            }
            for stem in [first_word.text.as_str()]
                .into_iter()
                .chain(hebrew::strip_prefixes(&first_word.text))
            {
                let later_words = span[1..].iter().map(|word| word.text.clone());
                add_name(
                    [stem.to_owned()].into_iter().chain(later_words).collect(),
                    &get_byte_range(span),
                );
            }
        }
    }
    names
}
