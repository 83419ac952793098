//! Lists the names in a caption that match no checked candidate.

use crate::caption::Caption;
use crate::clauses::Marker;
use crate::context::Context;
use crate::phrases::{Phrase, overlaps};
use crate::vocabulary::{is_function_word, is_ordinary};

/// An address belongs to a name that ends at most this many bytes before it.
const MAX_ADDRESS_DISTANCE: usize = 6;
/// A longer line without capitals is a sentence.
const MAX_PLAIN_LINE_WORD_COUNT: usize = 4;

#[derive(Debug, PartialEq, Eq)]
pub struct UnresolvedName<'a> {
    pub name: &'a str,
    pub address: Option<&'a str>,
}

/// `checked_phrases` are the phrases of the checked candidates.
pub fn list_unresolved<'a>(
    caption: &'a Caption,
    context: &Context,
    checked_phrases: &[&Phrase],
) -> Vec<UnresolvedName<'a>> {
    let is_new_name = |phrase: &Phrase, names: &[(&Phrase, Option<&str>)]| {
        let is_taken = checked_phrases
            .iter()
            .any(|checked| overlaps(&checked.range, &phrase.range));
        let words = phrase.query.get_words();
        let is_area = words.iter().all(|word| context.is_area_word(word));
        let is_repeated = names
            .iter()
            .any(|(other, _)| other.query == phrase.query || overlaps(&other.range, &phrase.range));
        !is_taken && !is_area && !is_repeated
    };

    let lists_places = checked_phrases
        .iter()
        .any(|phrase| phrase.marker == Marker::BulletItem);
    let mut names: Vec<(&Phrase, Option<&str>)> = Vec::new();
    for phrase in caption.list_name_phrases(lists_places) {
        if is_new_name(phrase, &names) {
            names.push((phrase, None));
        }
    }

    let mut bare_addresses = Vec::new();
    for range in &caption.addresses {
        let address = &caption.text[range.clone()];
        let is_only_subject = names.len() == 1 && checked_phrases.is_empty();
        let owner = names.iter_mut().find(|(phrase, _)| {
            is_only_subject
                || range
                    .start
                    .checked_sub(phrase.range.end)
                    .is_some_and(|gap| gap <= MAX_ADDRESS_DISTANCE)
        });
        match owner {
            Some((_, owner_address)) => *owner_address = owner_address.or(Some(address)),
            None if checked_phrases.is_empty() => bare_addresses.push(UnresolvedName {
                name: address,
                address: Some(address),
            }),
            None => {}
        }
    }

    for phrase in list_plain_line_names(caption, context, checked_phrases) {
        if is_new_name(phrase, &names) {
            names.push((phrase, None));
        }
    }
    names.sort_by_key(|(phrase, _)| phrase.range.start);
    let names = names.into_iter().map(|(phrase, address)| UnresolvedName {
        name: &caption.text[phrase.range.clone()],
        address,
    });
    names.chain(bare_addresses).collect()
}

/// A line of several capitalised words is a name. Once one plain line is a known place, the lines
/// are a list, and a short one is a name in any case or script.
fn list_plain_line_names<'a>(
    caption: &'a Caption,
    context: &Context,
    checked_phrases: &[&Phrase],
) -> Vec<&'a Phrase> {
    let is_list = checked_phrases
        .iter()
        .any(|phrase| caption.is_plain_line(phrase));
    let is_name = |phrase: &&Phrase| {
        let words = phrase.query.get_words();
        let has_rare_word = words
            .iter()
            .any(|word| !is_ordinary(word) && !context.is_area_word(word));
        let is_list_item = is_list
            && words.len() <= MAX_PLAIN_LINE_WORD_COUNT
            && !words.iter().any(|word| is_function_word(word));
        has_rare_word && (is_list_item || (phrase.is_name && words.len() > 1))
    };
    let plain_lines = caption
        .phrases
        .iter()
        .filter(|phrase| caption.is_plain_line(phrase));
    plain_lines.filter(is_name).collect()
}
