//! Finds the words of a request that can name a city or a country.

use std::collections::HashMap;
use std::ops::Range;
use std::sync::LazyLock;

use fondmap_search::{Point, normalize, tokenize};

use crate::lexicon::{LEXICON, Meaning, parse_rows};

const MAX_NAME_WORD_COUNT: usize = 4;

static KNOWN_CITIES: LazyLock<HashMap<String, Point>> = LazyLock::new(|| {
    let mut cities = HashMap::new();
    for [lat, lng, names] in parse_rows(include_str!("../data/cities.txt")) {
        let parse_degrees = |text: &str| text.parse().expect("cities.txt holds decimal degrees");
        let point = Point {
            lat: parse_degrees(lat),
            lng: parse_degrees(lng),
        };
        cities.extend(names.split(',').map(|name| (normalize(name), point)));
    }
    cities
});

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct DestinationPhrase {
    /// Normalised, without a Hebrew prefix.
    pub name: String,
    /// The byte range in the request.
    pub range: Range<usize>,
    /// Whether it follows a word such as "in". Many small towns share their name with an ordinary
    /// word, so only these phrases are looked up in the gazetteer.
    pub is_introduced: bool,
    /// Whether `range` starts with the Hebrew prefix for "in".
    pub has_prefix: bool,
}

impl DestinationPhrase {
    /// The name as it is spelled in the request `text`, without a Hebrew prefix.
    pub fn get_typed_name<'a>(&self, text: &'a str) -> &'a str {
        let phrase = &text[self.range.clone()];
        let name_start = phrase
            .char_indices()
            .filter(|(_, character)| character.is_alphanumeric())
            .nth(usize::from(self.has_prefix))
            .map_or(0, |(index, _)| index);
        &phrase[name_start..]
    }
}

/// `name` is normalised.
pub fn find_known_city(name: &str) -> Option<Point> {
    KNOWN_CITIES.get(name).copied()
}

/// Every run of up to four words, in order of position and then longest first. A phrase of the
/// lexicon counts only when it is introduced and capitalised, as in "in Nice".
pub fn list_destination_phrases(text: &str) -> Vec<DestinationPhrase> {
    let tokens = tokenize(text);
    let mut phrases = Vec::new();
    for (index, token) in tokens.iter().enumerate() {
        let previous_words = tokens[..index]
            .iter()
            .rev()
            .map(|token| token.text.as_str());
        let follows_locative = previous_words
            .take(2)
            .find(|word| *word != "the")
            .is_some_and(|word| LEXICON.get_meaning(word) == Some(Meaning::Locative));
        let is_capitalised = text[token.range.clone()].starts_with(char::is_uppercase);
        let prefixed_reading = token.text.strip_prefix('ב').map(|word| (word, true));

        for word_count in (1..=MAX_NAME_WORD_COUNT.min(tokens.len() - index)).rev() {
            let other_tokens = &tokens[index + 1..index + word_count];
            let range = token.range.start..other_tokens.last().unwrap_or(token).range.end;
            let readings = [
                Some((token.text.as_str(), follows_locative)),
                prefixed_reading,
            ];
            for (first_word, is_introduced) in readings.into_iter().flatten() {
                let other_words = other_tokens.iter().map(|token| token.text.as_str());
                let name = Vec::from_iter(std::iter::once(first_word).chain(other_words)).join(" ");
                let is_ordinary = LEXICON.get_meaning(&name).is_some()
                    || (word_count == 1 && LEXICON.get_meaning(&token.text).is_some());
                if !name.is_empty() && (!is_ordinary || (is_introduced && is_capitalised)) {
                    phrases.push(DestinationPhrase {
                        name,
                        range: range.clone(),
                        is_introduced,
                        has_prefix: first_word.len() < token.text.len(),
                    });
                }
            }
        }
    }
    phrases
}

/// The request without the destination and the words that introduce it, such as "in the".
pub fn remove_destination(text: &str, destination: &DestinationPhrase) -> String {
    let earlier_tokens = tokenize(&text[..destination.range.start]);
    let introduction = earlier_tokens.iter().rev().take_while(|token| {
        token.text == "the" || LEXICON.get_meaning(&token.text) == Some(Meaning::Locative)
    });
    let start = introduction
        .last()
        .map_or(destination.range.start, |token| token.range.start);
    format!(
        "{}{}",
        text[..start].trim_end(),
        &text[destination.range.end..]
    )
    .trim()
    .to_owned()
}
