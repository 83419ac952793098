use super::*;

#[tokio::test]
async fn an_english_note_answers_both_languages_and_their_inflections() {
    let server = start_with_notes(&[
        ("Terraço", "bar", "A calm roof terrace."),
        ("Cave", "bar", "A loud basement."),
    ])
    .await;
    for text in [
        "quiet rooftop bar",
        "I'm looking for some PEACEFUL rooftop bars, please!",
        "בר שקט על הגג",
        "בָּר שָׁקֵט עַל הַגַּג",
        "מחפשים ברים שקטים על גגות",
        "quiet roftop bar",
    ] {
        assert_eq!(find_names(&server, text).await, ["Terraço"], "{text}");
    }
}

#[tokio::test]
async fn a_hebrew_note_answers_an_english_request() {
    let server = start_with_notes(&[("עין אגס", "nature", "מעיין עם בריכה מוצלת.")]).await;
    assert_eq!(
        find_names(&server, "shaded springs with a pool").await,
        ["עין אגס"]
    );
}

#[tokio::test]
async fn words_outside_the_lexicon_match_by_stem_without_accents() {
    let server = start_with_notes(&[
        ("Praça", "cafe", "They toast the galão spoons."),
        ("Other", "cafe", "Plain."),
    ])
    .await;
    assert_eq!(find_names(&server, "galao spoon").await, ["Praça"]);
}

#[tokio::test]
async fn a_real_word_is_not_corrected() {
    let server = start_with_notes(&[
        ("Wood", "nature", "One old beech."),
        ("Sand", "beach", "Wide."),
    ])
    .await;
    assert_eq!(find_names(&server, "beech").await, ["Wood"]);
}

#[tokio::test]
async fn a_quiet_museum_does_not_answer_quiet_bar() {
    let server = start_with_notes(&[("Museum", "culture", "Quiet, with a bar next door.")]).await;
    assert!(find_names(&server, "quiet bar").await.is_empty());
}

#[tokio::test]
async fn the_head_noun_gives_the_kind() {
    let server = start_with_notes(&[
        ("Espresso stop", "cafe", "Inside the museum."),
        ("City Museum", "culture", "It has a cafe."),
    ])
    .await;
    assert_eq!(find_names(&server, "museum cafe").await, ["Espresso stop"]);
    assert_eq!(
        find_names(&server, "museum with a cafe").await,
        ["City Museum"]
    );
}

#[tokio::test]
async fn a_negated_quality_in_a_note_does_not_match() {
    let server = start_with_notes(&[("Loud", "bar", "Fun, but it is never quiet.")]).await;
    assert!(find_names(&server, "quiet bar").await.is_empty());
}

#[tokio::test]
async fn a_negated_quality_in_a_request_excludes_and_prefers_the_opposite() {
    let server = start_with_notes(&[
        ("Trap", "food", "Very touristy."),
        ("Plain", "food", "Good soup."),
        ("Tasca", "food", "Not touristy at all."),
    ])
    .await;
    assert_eq!(
        find_names(&server, "restaurant, not touristy").await,
        ["Tasca"]
    );
}

#[tokio::test]
async fn gibberish_emoji_and_filler_words_match_nothing() {
    let server = start_with_notes(&[("Place", "bar", "A really good place 🍸 for you.")]).await;
    for text in [
        "xqzv plorg wibble",
        "🍸🍸",
        "a really good place please",
        "אני מחפש מקום טוב",
        "not",
    ] {
        assert!(find_names(&server, text).await.is_empty(), "{text}");
    }
}

#[tokio::test]
async fn text_search_operators_are_plain_text() {
    let server = start_with_notes(&[("Terraço", "bar", "A quiet rooftop.")]).await;
    for text in [
        "'quiet' & !rooftop | (bar:*",
        "\"quiet\" <-> -bar \\",
        "#quiet ~bar $",
    ] {
        assert_eq!(find_names(&server, text).await, ["Terraço"], "{text}");
    }
}

#[tokio::test]
async fn a_closed_place_is_not_returned() {
    let server = start_with_notes(&[("Grotto", "nature", "A cave, closed to visitors.")]).await;
    assert!(find_names(&server, "cave").await.is_empty());
}

#[tokio::test]
async fn a_hotel_does_not_answer_a_request_without_a_kind() {
    let server = start_with_notes(&[
        ("Inn", "stay", "An outdoor pool."),
        ("Baths", "activity", "An outdoor pool."),
    ])
    .await;
    assert_eq!(find_names(&server, "outdoor pool").await, ["Baths"]);
}

#[tokio::test]
async fn a_proper_name_in_a_request_is_required() {
    let server = start_with_notes(&[("Inn", "stay", "A hotel above the valley.")]).await;
    assert!(
        find_names(&server, "hotel near Death Valley")
            .await
            .is_empty()
    );
}
