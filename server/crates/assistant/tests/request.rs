use fondmap_assistant::{Request, list_corrections};

fn parse(text: &str) -> Request {
    Request::parse(text).unwrap()
}

/// The last tier of a complete match, without its quotes.
fn format_condition(text: &str) -> String {
    parse(text)
        .list_tiers()
        .pop()
        .unwrap()
        .as_sql()
        .replace('\'', "")
}

#[test]
fn both_languages_reduce_to_the_same_request() {
    assert_eq!(
        parse("מחפשים ברים שקטים על הגג"),
        parse("a calm rooftop bar")
    );
}

#[test]
fn filler_words_and_emoji_are_no_request() {
    for text in ["show me something nice, please", "🍷🌅", "or", "משהו טוב"] {
        assert_eq!(Request::parse(text), None, "{text}");
    }
}

#[test]
fn the_head_noun_is_last_in_english_and_first_in_hebrew() {
    assert_eq!(format_condition("museum cafe"), "~cafe#museum");
    assert_eq!(format_condition("בית קפה במוזיאון"), "~cafe#museum");
}

#[test]
fn alternative_qualities_are_one_term() {
    assert_eq!(format_condition("seals or whales"), "(#seals|#whales)");
}

#[test]
fn alternative_kinds_ask_for_their_common_kind() {
    assert_eq!(
        format_condition("pizza or sushi"),
        "(~food#pizza|~food#sushi)"
    );
}

#[test]
fn alternative_kinds_without_a_common_kind_are_one_term() {
    assert_eq!(format_condition("a museum or a beach"), "(#museum|#beach)");
}

#[test]
fn a_compound_is_one_concept() {
    assert_eq!(format_condition("michelin star dinner"), "~fine_dining");
    assert_eq!(format_condition("comedy club"), "~comedy_club");
    assert_eq!(format_condition("family run hotel"), "~hotel#family_run");
    assert_eq!(format_condition("מסעדה עם נוף לים"), "~food#sea_view");
    assert_eq!(
        format_condition("pub with a beer garden"),
        "~pub#beer_garden"
    );
}

#[test]
fn a_word_outside_the_lexicon_is_not_paired_with_the_kind() {
    assert_eq!(format_condition("bar with spoons"), "(spoon&~bar)");
}

#[test]
fn a_negation_excludes_each_alternative() {
    let exclusions = parse("bar, not loud or touristy").match_exclusions();
    assert_eq!(exclusions.as_sql(), "('#noisy'|'#touristy'|'#closed')");
}

#[test]
fn a_partial_match_can_lack_a_mood() {
    let tiers = parse("quiet rooftop bar").list_partial_tiers();
    assert_eq!(tiers[0].as_sql(), "'=bar#rooftop'");
}

#[test]
fn a_partial_match_cannot_lack_the_only_quality() {
    assert_eq!(parse("quiet bar").list_partial_tiers(), []);
}

#[test]
fn a_long_request_keeps_five_terms() {
    let request = parse("cheap vegan kosher organic thai rooftop restaurant with wifi and jazz");
    assert_eq!(request.list_term_conditions().len(), 5);
}

#[test]
fn a_word_one_edit_from_the_lexicon_gets_a_correction() {
    let corrections = list_corrections("a resturant");
    assert_eq!(corrections[0].range, 2..11);
    assert_eq!(corrections[0].replacement, "restaurant");
}

#[test]
fn dinner_asks_for_any_restaurant() {
    assert_eq!(parse("dinner with a view"), parse("restaurant with a view"));
}
