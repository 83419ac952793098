//! Splits a caption at punctuation, emoji and line breaks. A name never spans two clauses.

use std::ops::Range;

use fondmap_search::{hebrew, tokenize};

use crate::vocabulary::{is_abbreviation, is_location_label};

const PINS: [char; 3] = ['📍', '📌', '🗺'];
const BULLETS: [char; 9] = ['•', '▪', '◾', '●', '►', '✅', '✔', '🔹', '🔸'];
const DASHES: [char; 3] = ['-', '–', '—'];
const KEYCAP: char = '\u{20E3}';

/// What introduces a clause.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Marker {
    None,
    Pin,
    NumberedItem,
    BulletItem,
    /// `@Display Name`.
    Mention,
    /// `@user_name`.
    Handle,
    Hashtag,
}

#[derive(Debug)]
pub struct Word {
    /// Normalised.
    pub text: String,
    pub range: Range<usize>,
    pub is_capitalized: bool,
    pub is_camel_case: bool,
}

impl Word {
    pub fn is_number(&self) -> bool {
        self.text
            .starts_with(|character: char| character.is_ascii_digit())
    }

    pub fn is_hebrew(&self) -> bool {
        hebrew::contains_letter(&self.text)
    }
}

#[derive(Debug)]
pub struct Clause {
    pub marker: Marker,
    /// Whether the first word would be capitalised even if it were no name.
    pub starts_sentence: bool,
    /// Never empty.
    pub words: Vec<Word>,
}

pub fn split_clauses(text: &str) -> Vec<Clause> {
    let mut clauses: Vec<Clause> = Vec::new();
    let mut previous_end = 0;
    let mut item_count = 0;
    for token in tokenize(text) {
        let gap = &text[previous_end..token.range.start];
        previous_end = token.range.end;
        let source = &text[token.range.clone()];
        let is_capitalized = source.starts_with(char::is_uppercase);
        let is_camel_case = source
            .chars()
            .zip(source.chars().skip(1))
            .any(|(first, second)| first.is_lowercase() && second.is_uppercase());
        let word = Word {
            text: token.text,
            range: token.range,
            is_capitalized,
            is_camel_case,
        };
        if is_in_link(text, &word.range) {
            continue;
        }
        if let Some(clause) = clauses.last_mut()
            && continues_clause(clause, gap)
        {
            clause.words.push(word);
            continue;
        }

        let mut marker = read_marker(gap, &word, clauses.is_empty());
        if let Some(clause) = clauses.last_mut()
            && let Some(label_marker) = read_label(clause, gap, item_count)
        {
            item_count += usize::from(label_marker == Marker::NumberedItem);
            clause.words.pop();
            clauses.pop_if(|clause| clause.words.is_empty());
            if marker == Marker::None {
                marker = label_marker;
            }
        }
        let starts_sentence =
            clauses.is_empty() || !matches!(gap.trim(), "," | ":" | "+" | "(" | "/");
        clauses.push(Clause {
            marker,
            starts_sentence,
            words: vec![word],
        });
    }
    mark_described_lines(text, &mut clauses);
    clauses
}

fn is_in_link(text: &str, range: &Range<usize>) -> bool {
    let is_boundary = |character: char| character.is_whitespace() || !character.is_ascii();
    let start = text[..range.start]
        .trim_end_matches(|character| !is_boundary(character))
        .len();
    ["http://", "https://", "www."]
        .iter()
        .any(|scheme| text[start..].starts_with(scheme))
}

fn continues_clause(clause: &Clause, gap: &str) -> bool {
    if matches!(clause.marker, Marker::Handle | Marker::Hashtag) {
        return matches!(gap, "" | "_") || (gap == "." && clause.marker == Marker::Handle);
    }
    let is_after_abbreviation = clause
        .words
        .last()
        .is_some_and(|word| is_abbreviation(&word.text));
    let visible_gap = gap.replace(['\'', '’', '׳', '\u{200E}', '\u{200F}'], "");
    matches!(visible_gap.as_str(), "" | " " | "\u{A0}" | "-" | "־" | "- ")
        || (gap == ". " && is_after_abbreviation)
}

fn read_marker(gap: &str, word: &Word, is_first: bool) -> Marker {
    let line_start = gap
        .rsplit_once('\n')
        .map(|(_, rest)| rest)
        .or(is_first.then_some(gap));
    if gap.ends_with('#') {
        Marker::Hashtag
    } else if gap.contains(PINS) {
        Marker::Pin
    } else if gap.ends_with('@') && (gap.len() > 1 || is_first) {
        if word.is_capitalized || word.is_hebrew() {
            Marker::Mention
        } else {
            Marker::Handle
        }
    } else if gap.contains(BULLETS)
        || line_start.is_some_and(|start| start.trim().starts_with(['-', '–', '*']))
    {
        Marker::BulletItem
    } else {
        Marker::None
    }
}

/// Returns the marker that the last word of `clause` is, as in `2)` or `Location:`.
fn read_label(clause: &Clause, gap: &str, item_count: usize) -> Option<Marker> {
    let word = clause.words.last()?;
    let is_item_number =
        word.text.len() <= 2 && word.text.bytes().all(|byte| byte.is_ascii_digit());
    // A sentence can end in a number too, but rarely in the next one of the list.
    let is_list_number = clause.words.len() == 1 || word.text == (item_count + 1).to_string();
    let ends_number = gap.starts_with(") ")
        || gap.starts_with(KEYCAP)
        || (gap.starts_with(". ") && is_list_number);
    if is_item_number && ends_number {
        Some(Marker::NumberedItem)
    } else if gap.starts_with(':') && clause.words.len() == 1 && is_location_label(&word.text) {
        Some(Marker::Pin)
    } else {
        None
    }
}

/// Lines of the form `Name - comment` are a list without bullets.
fn mark_described_lines(text: &str, clauses: &mut [Clause]) {
    for clause in clauses
        .iter_mut()
        .filter(|clause| clause.marker == Marker::None)
    {
        let before = &text[..clause.words[0].range.start];
        let after = &text[clause.words[clause.words.len() - 1].range.end..];
        if before.ends_with('\n') && after.trim_start_matches(' ').starts_with(DASHES) {
            clause.marker = Marker::BulletItem;
        }
    }
}
