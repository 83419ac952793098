//! Finds the stretches of a clause that are written as a name, before any lookup.

use std::ops::Range;

use crate::clauses::{Clause, Marker, Word};
use crate::vocabulary::{
    is_article, is_connector, is_function_word, is_ordinary, is_street_type, is_venue_cue,
};

/// A longer marked clause is a sentence that starts with a name.
const MAX_MARKED_WORD_COUNT: usize = 6;

/// Returns the word ranges of the clause's names. They can overlap.
pub fn list_name_ranges(clause: &Clause) -> Vec<Range<usize>> {
    let words = match clause.marker {
        Marker::Hashtag => return Vec::new(),
        Marker::Handle => return Vec::from_iter(std::iter::once(0..clause.words.len())),
        _ => &clause.words[..find_address_start(clause).unwrap_or(clause.words.len())],
    };
    let mut ranges = list_capitalized_runs(words, clause);
    let starts_with_run = ranges.first().is_some_and(|run| run.start == 0);
    let is_whole_clause_a_name = match clause.marker {
        Marker::None => false,
        Marker::Mention => !starts_with_run,
        _ => {
            !starts_with_run
                || !words[ranges[0].end..]
                    .iter()
                    .any(|word| is_function_word(&word.text))
        }
    };
    if is_whole_clause_a_name
        && words.first().is_some_and(|word| word.text != "and")
        && (1..=MAX_MARKED_WORD_COUNT).contains(&words.len())
    {
        ranges.insert(0, 0..words.len());
    }
    ranges.dedup();
    ranges
}

/// Returns where a street address starts in a pinned clause, which often has no comma before it.
pub fn find_address_start(clause: &Clause) -> Option<usize> {
    (clause.marker == Marker::Pin).then(|| find_street_address(&clause.words))?
}

pub fn find_street_address(words: &[Word]) -> Option<usize> {
    let number_index = words.iter().position(Word::is_number)?;
    let street_type_index = words[..number_index]
        .iter()
        .position(|word| is_street_type(&word.text));
    // `Club 21` is a name; `21 Mott St` is an address.
    street_type_index.or((words.len() - number_index > 2).then_some(number_index))
}

fn list_capitalized_runs(words: &[Word], clause: &Clause) -> Vec<Range<usize>> {
    // Any Latin word stands out in Hebrew text.
    let is_hebrew_text = clause.marker == Marker::None && words.iter().any(Word::is_hebrew);
    let is_name_word = |word: &Word| {
        word.is_capitalized || (is_hebrew_text && !word.is_hebrew() && !word.is_number())
    };
    let mut runs = Vec::new();
    let mut start = 0;
    for group in words.split(|word| !is_name_word(word) && !is_connector(&word.text)) {
        let run = start..start + group.len();
        start = run.end + 1;
        // `A and B` is one name or two.
        let mut parts = vec![run.clone()];
        if let Some(index) = run.clone().find(|index| words[*index].text == "and") {
            parts.extend([run.start..index, index + 1..run.end]);
        }
        runs.extend(
            parts
                .into_iter()
                .filter_map(|part| trim_run(words, part, clause, is_name_word)),
        );
    }
    runs
}

/// Removes the words at both ends that are capitalised for another reason than being a name.
fn trim_run(
    words: &[Word],
    mut run: Range<usize>,
    clause: &Clause,
    is_name_word: impl Fn(&Word) -> bool,
) -> Option<Range<usize>> {
    let is_edge = |word: &Word| {
        is_name_word(word) && !is_function_word(&word.text) && !is_venue_cue(&word.text)
    };
    run.start = run.clone().find(|index| {
        is_edge(&words[*index])
            || (*index == 0 && clause.marker != Marker::None && is_name_word(&words[0]))
    })?;
    run.end = run
        .clone()
        .rfind(|index| is_edge(&words[*index]) && !is_article(&words[*index].text))?
        + 1;
    let is_ordinary_word = run.len() == 1 && is_ordinary(&words[run.start].text);
    (!is_ordinary_word).then_some(run)
}
