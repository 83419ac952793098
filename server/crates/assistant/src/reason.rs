//! Picks the passage of a note that answers a request.

use std::cmp::Reverse;
use std::collections::HashSet;
use std::ops::Range;

use crate::analysis::{build_concept_lexeme, split_phrases};
use crate::lexicon::Meaning;
use crate::request::Request;

/// A passage takes in further sentences only up to this many characters.
const MAX_PASSAGE_LENGTH: usize = 200;

#[derive(Debug, PartialEq, Eq)]
pub struct Reason<'a> {
    /// Whole sentences of the note, unchanged.
    pub passage: &'a str,
    /// The matching words, as byte ranges of `passage` in order.
    pub highlights: Vec<Range<usize>>,
}

/// The fewest consecutive sentences that meet the most of the request. When only the name or the
/// category matched, that is the first sentence, with no highlight.
pub fn select_reason<'a>(request: &Request, note: &'a str) -> Reason<'a> {
    let matches = find_matches(request, note);
    let list_matches_in = |passage: &Range<usize>| {
        let passage = passage.clone();
        matches
            .iter()
            .filter(move |(_, range)| passage.start <= range.start && range.end <= passage.end)
    };
    let sentences = split_sentences(note);
    let passages = sentences.iter().enumerate().flat_map(|(index, first)| {
        let extended = sentences[index..]
            .iter()
            .map(|last| first.start..last.end)
            .enumerate();
        extended.take_while(|(extra_count, range)| {
            *extra_count == 0 || note[range.clone()].chars().count() <= MAX_PASSAGE_LENGTH
        })
    });
    let best_passage = passages.min_by_key(|(extra_count, range)| {
        let term_indexes: HashSet<_> = list_matches_in(range).map(|(index, _)| index).collect();
        (Reverse(term_indexes.len()), *extra_count)
    });
    let passage = best_passage.map(|(_, range)| range).unwrap_or_default();
    Reason {
        highlights: list_matches_in(&passage)
            .map(|(_, range)| range.start - passage.start..range.end - passage.start)
            .collect(),
        passage: &note[passage],
    }
}

/// The phrases of `note` that meet a part of the request, each with the index of that part.
fn find_matches(request: &Request, note: &str) -> Vec<(usize, Range<usize>)> {
    let kind_lexemes = Vec::from_iter(request.kind.map(build_concept_lexeme));
    let parts: Vec<_> = request
        .terms
        .iter()
        .map(|term| &term.lexemes)
        .chain([&kind_lexemes])
        .collect();
    let phrases = split_phrases(note);
    let mut matches: Vec<(usize, Range<usize>)> = Vec::new();
    for (phrase_index, phrase) in phrases.iter().enumerate() {
        let lexemes = phrase.list_lexemes();
        let is_match = |part: &&Vec<String>| part.iter().any(|lexeme| lexemes.contains(lexeme));
        let Some(part_index) = parts.iter().position(is_match) else {
            continue;
        };
        // "Never a crowd" means quiet only as a whole, so the highlight starts at the negator.
        let negator = phrases[..phrase_index]
            .iter()
            .rfind(|earlier| phrase.is_negated && earlier.meaning == Some(Meaning::Negator));
        // In "not loud or crowded", the first highlight already includes the negator.
        let previous_end = matches.last().map_or(0, |(_, range)| range.end);
        let first_phrase = negator.filter(|negator| negator.range.start >= previous_end);
        matches.push((
            part_index,
            first_phrase.unwrap_or(phrase).range.start..phrase.range.end,
        ));
    }
    matches
}

/// Byte ranges of the sentences, without the white space around them.
fn split_sentences(text: &str) -> Vec<Range<usize>> {
    let mut sentences = Vec::new();
    let mut start = None;
    let mut offset = 0;
    for chunk in text.split_inclusive(char::is_whitespace) {
        let word = chunk.trim_end();
        if !word.is_empty() {
            let sentence_start = *start.get_or_insert(offset);
            // "St." and "Mt." do not end a sentence.
            let is_abbreviation = word.len() <= 3 && word.starts_with(char::is_uppercase);
            let is_last_word = (word.ends_with(['.', '!', '?']) && !is_abbreviation)
                || chunk.ends_with(['\n', '\r'])
                || text[offset + word.len()..].trim_start().is_empty();
            if is_last_word {
                sentences.push(sentence_start..offset + word.len());
                start = None;
            }
        }
        offset += chunk.len();
    }
    sentences
}
