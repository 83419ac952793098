use fondmap_assistant::{
    PlaceText, Request, index_place, list_corrections, list_destination_phrases,
    remove_destination, select_reason,
};
use fondmap_search::Point;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

/// Lexicon words, separators and arbitrary characters, with and without spaces between them.
const TEXT_PATTERN: &str = "((quiet|loud|not|or|in|the|near|roof terrace|bar|Porto|לא|או|ב|שָׁקֵט|בית הקפה|St\\.|[.,!\n'&:½ﬁİ]|\\PC{1,3}) ?){0,16}";

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn no_text_causes_a_panic(text in TEXT_PATTERN) {
        index_place(&PlaceText {
            name: &text,
            note: &text,
            category: "other",
            address: Some(&text),
            country_code: None,
            point: Point { lat: 0.0, lng: 0.0 },
        });
        for phrase in list_destination_phrases(&text) {
            prop_assert!(remove_destination(&text, &phrase).len() <= text.len());
        }
        let mut corrected_text = text.clone();
        for correction in list_corrections(&text).into_iter().rev() {
            corrected_text.replace_range(correction.range, correction.replacement);
        }
        if let Some(request) = Request::parse(&corrected_text) {
            request.list_partial_tiers();
            prop_assert!(!request.list_tiers().is_empty());
        }
    }

    #[test]
    fn a_reason_is_a_passage_of_the_note_with_ordered_highlights(note in TEXT_PATTERN) {
        let request = Request::parse("quiet rooftop bar").unwrap();
        let reason = select_reason(&request, &note);
        prop_assert!(note.contains(reason.passage));
        let mut previous_end = 0;
        for range in reason.highlights {
            prop_assert!(range.start >= previous_end);
            previous_end = range.end;
            prop_assert!(reason.passage.get(range).is_some());
        }
    }
}
