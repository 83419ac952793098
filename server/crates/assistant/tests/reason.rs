use fondmap_assistant::{Request, select_reason};

/// The reason, with each highlight in square brackets.
fn format_reason(text: &str, note: &str) -> String {
    let reason = select_reason(&Request::parse(text).unwrap(), note);
    let mut passage = reason.passage.to_owned();
    for range in reason.highlights.iter().rev() {
        passage.insert(range.end, ']');
        passage.insert(range.start, '[');
    }
    passage
}

#[test]
fn the_reason_is_the_sentence_that_matches() {
    let note = "Opened in 1990. A calm roof terrace. Cash only.";
    assert_eq!(
        format_reason("quiet rooftop", note),
        "A [calm] [roof terrace]."
    );
}

#[test]
fn a_highlight_includes_its_negator() {
    assert_eq!(
        format_reason("quiet", "There is never a crowd."),
        "There is [never a crowd]."
    );
}

#[test]
fn a_note_without_a_match_gives_its_first_sentence() {
    assert_eq!(
        format_reason("bar", "Ask for Rui. Cash only."),
        "Ask for Rui."
    );
}

#[test]
fn an_abbreviation_does_not_end_a_sentence() {
    assert_eq!(
        format_reason("quiet", "Calm on St. Anne's day."),
        "[Calm] on St. Anne's day."
    );
}
