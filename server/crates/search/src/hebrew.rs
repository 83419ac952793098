//! Hebrew letters and the prefixes that attach to a word.

/// Conjunctions, prepositions and the article, in the combinations that grammar allows.
const PREFIXES: [&str; 22] = [
    "ה", "ב", "ל", "מ", "ו", "ש", "כ", "וה", "וב", "ול", "ומ", "וש", "וכ", "מה", "שה", "שב", "של",
    "שמ", "כש", "ומה", "שמה", "כשה",
];
const MIN_STEM_LENGTH: usize = 2;

pub fn is_letter(character: char) -> bool {
    matches!(character, 'א'..='ת' | '\u{FB1D}'..='\u{FB4F}')
}

pub fn contains_letter(text: &str) -> bool {
    text.contains(is_letter)
}

/// Returns the normalised `word` without each prefix that it could start with, longest stem first.
///
/// The result is ambiguous (`שבר` yields `בר`), so callers rank the unstripped word higher.
pub fn strip_prefixes(word: &str) -> impl Iterator<Item = &str> {
    PREFIXES
        .iter()
        .filter_map(move |prefix| strip_prefix(word, prefix))
}

/// Returns the normalised `word` without its definite article, if it could have one.
pub fn strip_article(word: &str) -> Option<&str> {
    strip_prefix(word, "ה")
}

fn strip_prefix<'a>(word: &'a str, prefix: &str) -> Option<&'a str> {
    word.strip_prefix(prefix)
        .filter(|stem| stem.chars().count() >= MIN_STEM_LENGTH)
}

/// Maps a final letter to its regular form, so that a partly typed word is a prefix of the word.
pub(crate) fn fold_final_letter(letter: char) -> char {
    match letter {
        'ך' => 'כ',
        'ם' => 'מ',
        'ן' => 'נ',
        'ף' => 'פ',
        'ץ' => 'צ',
        _ => letter,
    }
}
