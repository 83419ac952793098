use fondmap_assistant::{PlaceText, index_place};
use fondmap_search::Point;

fn has_lexeme(category: &str, note: &str, lexeme: &str) -> bool {
    has_named_lexeme("Untitled", category, note, lexeme)
}

fn has_named_lexeme(name: &str, category: &str, note: &str, lexeme: &str) -> bool {
    let lexemes = index_place(&PlaceText {
        name,
        note,
        category,
        address: None,
        country_code: None,
        point: Point { lat: 0.0, lng: 0.0 },
    });
    [lexemes.terms, lexemes.pairs]
        .iter()
        .any(|lexemes| lexemes.to_sql().contains(&format!("'{lexeme}'")))
}

#[test]
fn each_kind_is_paired_with_each_concept() {
    for pair in ["=bar#quiet", "=bar#rooftop", "~pub#quiet", "~pub#rooftop"] {
        assert!(has_lexeme("bar", "A quiet rooftop pub.", pair), "{pair}");
    }
}

#[test]
fn a_definite_kind_is_not_also_a_mentioned_kind() {
    assert!(!has_lexeme("bar", "A quiet bar.", "~bar"));
}

#[test]
fn a_place_has_at_most_sixteen_kinds() {
    let note = "Museum, gallery, theatre, opera, cinema, library, church, mosque, temple, castle, \
        palace, tower, bridge, lighthouse, fountain, mill, cave.";
    assert!(has_lexeme("other", note, "~mill"));
    assert!(!has_lexeme("other", note, "~cave"));
}

#[test]
fn a_concept_implies_its_parents() {
    assert!(has_lexeme("food", "Great sushi.", "#japanese"));
}

#[test]
fn the_category_limits_the_kind() {
    assert!(has_lexeme("food", "An old pub.", "~pub"));
    assert!(!has_lexeme("stay", "An old pub.", "~pub"));
}

#[test]
fn a_neighbouring_place_does_not_give_the_kind() {
    assert!(!has_lexeme(
        "shopping",
        "Shoes, opposite the market.",
        "~market"
    ));
    assert!(has_lexeme(
        "shopping",
        "Near the station, a market.",
        "~market"
    ));
}

#[test]
fn a_neighbouring_place_is_still_a_quality() {
    assert!(has_lexeme("stay", "Near the beach.", "#beach"));
}

#[test]
fn a_negated_concept_asserts_its_opposite() {
    assert!(has_lexeme("bar", "Never too loud.", "#quiet"));
    assert!(!has_lexeme("bar", "Never too loud.", "#noisy"));
}

#[test]
fn a_negation_extends_over_or() {
    assert!(!has_lexeme("stay", "No wifi or parking.", "#parking"));
}

#[test]
fn a_negation_passes_words_of_suitability() {
    assert!(!has_lexeme("nature", "המים אינם ראויים לרחצה", "#swimming"));
    assert!(!has_lexeme("beach", "Not suitable for children.", "#kids"));
}

#[test]
fn a_negation_ends_with_its_clause() {
    assert!(has_lexeme("bar", "Why not? Jazz on Fridays.", "#jazz"));
}

#[test]
fn roman_catholic_is_not_roman() {
    assert!(!has_lexeme("sight", "A Roman Catholic church.", "#roman"));
}

#[test]
fn parking_is_not_a_park() {
    assert!(!has_lexeme("sight", "Parking is easy.", "#park"));
}

#[test]
fn a_hebrew_word_outside_the_lexicon_loses_its_prefix_and_suffix() {
    assert!(has_lexeme("nature", "והספסלים", "ספסל"));
}

#[test]
fn a_cafe_can_be_filed_under_food() {
    assert!(has_lexeme("food", "A small cafe.", "~cafe"));
}

#[test]
fn a_word_of_a_proper_name_is_no_quality() {
    assert!(!has_lexeme("food", "Tacos on Sunset Boulevard.", "#sunset"));
    assert!(has_lexeme("food", "Sunset is the time to come.", "#sunset"));
}

#[test]
fn a_free_extra_is_not_free_entry() {
    assert!(!has_lexeme(
        "culture",
        "Book a free tour; free wifi.",
        "#free"
    ));
}

#[test]
fn indoor_seating_is_not_an_indoor_activity() {
    assert!(!has_lexeme(
        "food",
        "Indoor and outdoor seating.",
        "#indoor"
    ));
}

#[test]
fn a_general_dish_is_not_a_specific_one() {
    assert!(!has_lexeme("food", "Dumplings.", "#dim_sum"));
    assert!(has_lexeme("food", "Dim sum.", "#dumplings"));
}

#[test]
fn a_restaurant_is_a_market_only_as_a_food_market() {
    assert!(!has_lexeme("food", "Market prices.", "~market"));
    assert!(has_lexeme("food", "A street food market.", "~food_market"));
}

#[test]
fn a_proper_name_in_a_note_does_not_give_the_kind() {
    assert!(!has_lexeme(
        "sight",
        "Below the Maritime Museum.",
        "~museum"
    ));
}

#[test]
fn an_abbreviation_is_not_a_proper_name() {
    assert!(has_lexeme("food", "Korean BBQ.", "~barbecue"));
}

#[test]
fn a_note_does_not_give_a_named_sight_another_kind() {
    let note = "It has a ruined castle.";
    assert!(!has_named_lexeme("Mill Park", "sight", note, "~castle"));
}

#[test]
fn a_note_can_refine_the_kind_of_a_named_sight() {
    let note = "A small botanical garden.";
    assert!(has_named_lexeme(
        "Rose Garden",
        "sight",
        note,
        "~botanical_garden"
    ));
}
