use fondmap_search::{Lexemes, TsQuery, count_edits, hebrew, normalize, tokenize};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

#[test]
fn folds_case_and_accents() {
    assert_eq!(normalize("CAFÉ São João"), "cafe sao joao");
    assert_eq!(normalize("Cafe\u{301}"), "cafe");
    assert_eq!(normalize("İstanbul Kadıköy"), "istanbul kadikoy");
    assert_eq!(normalize("Straße Łódź Ærø"), "strasse lodz aero");
    assert_eq!(normalize("𝐏𝐨𝐫𝐭𝐨"), "porto");
}

#[test]
fn removes_niqqud_and_folds_final_letters() {
    assert_eq!(normalize("יְרוּשָׁלַיִם"), "ירושלימ");
}

#[test]
fn geresh_and_gershayim_equal_their_keyboard_forms() {
    assert_eq!(normalize("ג׳ורג׳"), normalize("ג'ורג'"));
    assert_eq!(normalize("תנ״ך"), "תנכ");
    assert_eq!(normalize("תנ\"ך"), "תנכ");
}

#[test]
fn maqaf_and_hyphen_separate_words() {
    assert_eq!(normalize("תל־אביב-יפו"), "תל אביב יפו");
}

#[test]
fn apostrophe_joins_a_word_unless_it_elides_an_article() {
    assert_eq!(normalize("Katz’s O'Neill"), "katzs oneill");
    assert_eq!(normalize("L'Atelier d’Or"), "l atelier d or");
}

#[test]
fn ampersand_is_a_word() {
    assert_eq!(normalize("Russ&Daughters"), "russ and daughters");
}

#[test]
fn script_change_and_keycap_end_a_word() {
    assert_eq!(normalize("בMajestic 1️⃣Bar"), "ב majestic 1 bar");
}

#[test]
fn ignores_bidirectional_controls() {
    assert_eq!(normalize("\u{2068}Por\u{200F}to\u{2069}"), "porto");
}

#[test]
fn token_ranges_select_the_source_words() {
    let text = "📍Café Katz’s, בְּתל";
    let words: Vec<_> = tokenize(text)
        .into_iter()
        .map(|token| &text[token.range])
        .collect();
    assert_eq!(words, ["Café", "Katz’s", "בְּתל"]);
}

#[test]
fn strips_stacked_hebrew_prefixes() {
    let stems: Vec<_> = hebrew::strip_prefixes("ובתל").collect();
    assert_eq!(stems, ["בתל", "תל"]);
}

#[test]
fn keeps_at_least_two_letters_of_a_hebrew_word() {
    assert_eq!(hebrew::strip_prefixes("בר").count(), 0);
}

#[test]
fn counts_a_transposition_as_one_edit() {
    assert_eq!(count_edits("lisbon", "libson", 1), Some(1));
    assert_eq!(count_edits("lisbon", "london", 1), None);
}

#[test]
fn quotes_operators_in_a_query() {
    let query = TsQuery::all([TsQuery::exact("a' | !b\\"), TsQuery::prefix("c")]);
    assert_eq!(query.as_sql(), r"('a\' | !b\\'&'c':*)");
}

#[test]
fn cuts_long_lexemes_alike_in_documents_and_queries() {
    let word = "א".repeat(3000);
    let mut lexemes = Lexemes::default();
    lexemes.insert(&word);
    assert_eq!(lexemes.to_sql(), TsQuery::exact(&word).as_sql());
    assert!(lexemes.to_sql().len() < 2046);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn tokens_are_ordered_alphanumeric_slices(text in any::<String>()) {
        let mut previous_end = 0;
        for token in tokenize(&text) {
            prop_assert!(!token.text.is_empty() && token.text.chars().all(char::is_alphanumeric));
            prop_assert!(token.range.start >= previous_end);
            prop_assert!(text.get(token.range.clone()).is_some());
            previous_end = token.range.end;
        }
    }
}
