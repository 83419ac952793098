//! Splits text into normalised words.

use std::ops::Range;

use unicode_normalization::char::{decompose_compatible, is_combining_mark};

use crate::hebrew;

/// Romance articles that an apostrophe joins to the next word, as in `l'Atelier`.
const ELIDED_ARTICLES: [&str; 4] = ["l", "d", "dell", "all"];
const TYPICAL_WORD_BYTES: usize = 24;
const KEYCAP: char = '\u{20E3}';

/// A word of the source text.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Token {
    /// Lower-case letters and digits without diacritics or Hebrew final forms. Never empty.
    pub text: String,
    /// Byte range of the word in the source text.
    pub range: Range<usize>,
}

/// Splits `text` into words.
///
/// Apostrophes, geresh, gershayim, diacritics and invisible controls do not end a word; a change
/// between Hebrew and another script does. `&` is the word `and`.
pub fn tokenize(text: &str) -> Vec<Token> {
    let mut tokens = Vec::new();
    let mut word = String::new();
    let mut range = 0..0;
    let mut end_word = |word: &mut String, range: Range<usize>| {
        if !word.is_empty() {
            let text = std::mem::take(word);
            tokens.push(Token { text, range });
        }
    };

    for (offset, character) in text.char_indices() {
        let end = offset + character.len_utf8();
        match classify(character, &word) {
            CharacterClass::Letter => {
                if !character.is_ascii() || !word.is_ascii() {
                    let follows_hebrew = word.ends_with(hebrew::is_letter);
                    if follows_hebrew != hebrew::is_letter(character) {
                        end_word(&mut word, range.clone());
                    }
                }
                if word.is_empty() {
                    word.reserve(TYPICAL_WORD_BYTES);
                    range.start = offset;
                }
                push_folded(character, &mut word);
                range.end = end;
            }
            CharacterClass::Diacritic => range.end = end,
            CharacterClass::Ignored => {}
            CharacterClass::Separator => end_word(&mut word, range.clone()),
            CharacterClass::Ampersand => {
                end_word(&mut word, range.clone());
                end_word(&mut "and".to_owned(), offset..end);
            }
        }
    }
    end_word(&mut word, range);
    tokens
}

/// Returns the normalised words of `text`.
pub fn split_words(text: &str) -> Vec<String> {
    tokenize(text).into_iter().map(|token| token.text).collect()
}

/// Returns the normalised words of `text`, separated by single spaces.
pub fn normalize(text: &str) -> String {
    split_words(text).join(" ")
}

enum CharacterClass {
    Letter,
    Diacritic,
    Ignored,
    Separator,
    Ampersand,
}

fn classify(character: char, current_word: &str) -> CharacterClass {
    match character {
        'a'..='z' | 'A'..='Z' | '0'..='9' | 'א'..='ת' => CharacterClass::Letter,
        ' ' | KEYCAP => CharacterClass::Separator,
        '&' => CharacterClass::Ampersand,
        '\'' | '’' | '‘' | '`' | '´' | 'ʼ' | 'ʻ' | '׳' => {
            if ELIDED_ARTICLES.contains(&current_word) {
                CharacterClass::Separator
            } else {
                CharacterClass::Ignored
            }
        }
        '"' | '”' | '״' if current_word.ends_with(hebrew::is_letter) => CharacterClass::Ignored,
        // Soft hyphen, Arabic tatweel, zero-width joiners, bidirectional controls, byte-order mark.
        '\u{AD}'
        | '\u{640}'
        | '\u{200C}'..='\u{200F}'
        | '\u{202A}'..='\u{202E}'
        | '\u{2060}'..='\u{2069}'
        | '\u{FEFF}' => CharacterClass::Ignored,
        _ if is_combining_mark(character) => CharacterClass::Diacritic,
        _ if character.is_alphanumeric() => CharacterClass::Letter,
        _ => CharacterClass::Separator,
    }
}

fn push_folded(character: char, word: &mut String) {
    if matches!(character, '\0'..='\x7F' | 'א'..='ת') {
        word.push(hebrew::fold_final_letter(character.to_ascii_lowercase()));
        return;
    }
    decompose_compatible(character, |part| {
        for letter in part.to_lowercase() {
            // These letters have no Unicode decomposition.
            match letter {
                'ß' => word.push_str("ss"),
                'æ' => word.push_str("ae"),
                'œ' => word.push_str("oe"),
                'þ' => word.push_str("th"),
                'ø' => word.push('o'),
                'ł' => word.push('l'),
                'đ' | 'ð' => word.push('d'),
                'ħ' => word.push('h'),
                'ı' => word.push('i'),
                'ς' => word.push('σ'),
                'ʼ' => {}
                _ if is_combining_mark(letter) || !letter.is_alphanumeric() => {}
                _ => word.push(hebrew::fold_final_letter(letter)),
            }
        }
    });
}
