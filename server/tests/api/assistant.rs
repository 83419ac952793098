use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};

use crate::support::*;

const LISBON: (f64, f64) = (38.71, -9.14);
const KYOTO: (f64, f64) = (35.01, 135.77);

fn build_pick(name: &str, category: &str, note: &str, (lat, lng): (f64, f64)) -> Value {
    json!({ "name": name, "category": category, "note": note, "lat": lat, "lng": lng })
}

/// A server with one public map of the given places.
async fn start_with(places: impl IntoIterator<Item = Value>) -> TestServer {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    server.add_places(&map, places).await;
    server
}

/// A server whose places are in Porto, from (name, category, note).
async fn start_with_notes(notes: &[(&str, &str, &str)]) -> TestServer {
    start_with(
        notes
            .iter()
            .map(|(name, category, note)| build_pick(name, category, note, PORTO)),
    )
    .await
}

async fn find_names_for(client: &ApiClient, request: Value) -> Vec<String> {
    let reply = client.post("/assistant", request).await.expect_ok();
    let cards = reply["cards"].as_array().unwrap().iter();
    cards
        .map(|card| card["place"]["name"].as_str().unwrap().to_owned())
        .collect()
}

async fn find_names(server: &TestServer, text: &str) -> Vec<String> {
    find_names_for(&server.guest(), json!({ "text": text })).await
}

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
async fn a_fuller_match_outranks_a_nearer_one() {
    let server = start_with([
        build_pick("Near", "bar", "A rooftop with a view.", PORTO),
        build_pick("Far", "bar", "A quiet rooftop with a view.", (41.3, -8.6)),
        build_pick("Weak", "bar", "Quiet.", PORTO),
    ])
    .await;
    let request =
        json!({ "text": "quiet cosy rooftop bar with a view", "lat": PORTO.0, "lng": PORTO.1 });
    assert_eq!(
        find_names_for(&server.guest(), request).await,
        ["Far", "Near"]
    );
}

#[tokio::test]
async fn a_rarer_term_outranks_a_common_one() {
    let server = start_with_notes(&[
        ("Common", "bar", "A cosy rooftop."),
        ("Rare", "bar", "A romantic rooftop."),
        ("Cafe", "cafe", "Cosy."),
    ])
    .await;
    assert_eq!(
        find_names(&server, "cosy romantic rooftop bar").await,
        ["Rare", "Common"]
    );
}

#[tokio::test]
async fn near_me_returns_the_nearest_five_within_25_km() {
    let places = (1..=7).rev().map(|index| {
        build_pick(
            &index.to_string(),
            "bar",
            "Quiet.",
            (PORTO.0 + f64::from(index) * 0.01, PORTO.1),
        )
    });
    let server = start_with(places).await;
    let build_request = |lat: f64| json!({ "text": "quiet bar", "lat": lat, "lng": PORTO.1 });

    assert_eq!(
        find_names_for(&server.guest(), build_request(PORTO.0)).await,
        ["1", "2", "3", "4", "5"]
    );
    assert_eq!(
        find_names_for(&server.guest(), build_request(PORTO.0 - 0.21)).await,
        ["1"]
    );
}

#[tokio::test]
async fn a_named_city_or_country_sets_the_area() {
    let places = [
        ("Porto pick", PORTO),
        ("Lisbon pick", LISBON),
        ("Kyoto pick", KYOTO),
    ];
    let server =
        start_with(places.map(|(name, position)| build_pick(name, "bar", "Quiet.", position)))
            .await;
    for (text, expected_name) in [
        ("quiet bar in Porto", "Porto pick"),
        ("בר שקט בליסבון", "Lisbon pick"),
        ("quiet bar in Japan", "Kyoto pick"),
        ("בר שקט ביפן", "Kyoto pick"),
    ] {
        assert_eq!(find_names(&server, text).await, [expected_name], "{text}");
    }
}

#[tokio::test]
async fn the_reply_gives_the_request_without_its_destination() {
    let server = TestServer::start().await;
    let request = json!({ "text": "bar in the UK with jazz" });

    let reply = server.guest().post("/assistant", request).await.expect_ok();

    assert_eq!(reply["textWithoutDestination"], "bar with jazz");
}

#[tokio::test]
async fn a_venue_on_two_maps_is_shown_once() {
    let server = start_with_notes(&[
        ("Café Guarany", "cafe", "Quiet."),
        ("guarany", "cafe", "Calm."),
    ])
    .await;
    assert_eq!(find_names(&server, "quiet cafe").await.len(), 1);
}

#[tokio::test]
async fn the_reason_is_the_matching_passage_with_utf16_ranges() {
    let note = "Take the lift. 🍸 A roof terrace and never a crowd. Cash only.";
    let server = start_with_notes(&[("Terraço", "bar", note)]).await;

    let reply = server
        .guest()
        .post("/assistant", json!({ "text": "quiet rooftop bar" }))
        .await;

    let card = &reply.expect_ok()["cards"][0];
    assert_eq!(card["reason"], "🍸 A roof terrace and never a crowd.");
    assert_eq!(
        card["highlights"],
        json!([{ "start": 5, "end": 17 }, { "start": 22, "end": 35 }])
    );
}

#[tokio::test]
async fn an_edited_note_is_found_by_its_new_text() {
    let server = TestServer::start().await;
    let owner = server.create_creator("Ana").await;
    let map = server.create_map(&owner, Visibility::Public).await;
    let place_id = server
        .add_places(&map, [build_pick("Bar", "bar", "Loud.", PORTO)])
        .await[0];
    let mut edit = build_pick("Bar", "bar", "Quiet.", PORTO);
    edit["version"] = json!(1);

    owner
        .put(&format!("/places/{place_id}"), edit)
        .await
        .expect_ok();

    assert_eq!(find_names(&server, "quiet bar").await, ["Bar"]);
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
async fn empty_and_501_character_text_is_refused() {
    let server = TestServer::start().await;
    for text in ["  ".to_owned(), "a".repeat(501)] {
        let reply = server
            .guest()
            .post("/assistant", json!({ "text": text }))
            .await;
        assert_eq!(reply.expect_error(422, "invalid_input")["field"], "text");
    }
}

#[tokio::test]
async fn only_public_places_of_unblocked_creators_are_returned() {
    let server = TestServer::start().await;
    let (viewer, blocked) = (
        server.create_creator("Ana").await,
        server.create_creator("Ben").await,
    );
    for (name, owner, visibility) in [
        ("Public", &viewer, Visibility::Public),
        ("Private", &viewer, Visibility::Private),
        ("Shared", &viewer, Visibility::Shared),
        ("Deleted", &viewer, Visibility::Public),
        ("Blocked", &blocked, Visibility::Public),
    ] {
        let map = server.create_map_in(owner, visibility, name, "PT").await;
        server
            .add_places(&map, [build_pick(name, "bar", "Quiet.", PORTO)])
            .await;
    }
    server
        .execute_sql("UPDATE maps SET deleted_at = now() WHERE title = 'Deleted'")
        .await;
    server.insert_block(&viewer, &blocked).await;

    assert_eq!(
        find_names_for(&viewer, json!({ "text": "quiet bar" })).await,
        ["Public"]
    );
}

#[tokio::test]
async fn a_near_me_request_leaves_no_position_or_user_in_tables_or_logs() {
    let server = start_with_notes(&[("Terraço", "bar", "Quiet.")]).await;
    let user = server.create_user("Ben").await;

    let request = json!({ "text": "quiet bar", "lat": 41.173, "lng": -8.637 });
    assert_eq!(find_names_for(&user, request).await, ["Terraço"]);

    assert_eq!(
        server.find_tables_matching(r"\m41\.173\M|-8\.637").await,
        Vec::<String>::new()
    );
    assert!(!read_logs().contains("-8.637"));
    let tables_with_user = server.find_tables_matching(&user.id.to_string()).await;
    assert!(
        !tables_with_user
            .iter()
            .any(|table| table.contains("assistant_queries"))
    );
}

#[tokio::test]
async fn a_partial_match_is_left_out_beside_a_complete_one() {
    let server = start_with_notes(&[
        ("Partial", "bar", "A rooftop."),
        ("Complete", "bar", "A quiet rooftop."),
    ])
    .await;
    assert_eq!(find_names(&server, "quiet rooftop bar").await, ["Complete"]);
}

#[tokio::test]
async fn a_short_note_outranks_a_passing_mention() {
    let server = start_with_notes(&[
        (
            "Mention",
            "sight",
            "Dinosaurs, meteorites, fossils and a model whale.",
        ),
        ("Subject", "sight", "Whales."),
    ])
    .await;
    assert_eq!(find_names(&server, "whales").await, ["Subject", "Mention"]);
}

#[tokio::test]
async fn a_closed_place_is_not_returned() {
    let server = start_with_notes(&[("Grotto", "nature", "A cave, closed to visitors.")]).await;
    assert!(find_names(&server, "cave").await.is_empty());
}

#[tokio::test]
async fn a_destination_alone_gives_its_sights() {
    let server = start_with([
        build_pick("Tower", "sight", "Tall.", PORTO),
        build_pick("Inn", "stay", "Clean.", PORTO),
        build_pick("Arch", "sight", "Wide.", LISBON),
    ])
    .await;
    assert_eq!(
        find_names(&server, "things to do in Porto").await,
        ["Tower"]
    );
}

#[tokio::test]
async fn the_reply_says_when_its_cards_meet_only_most_of_the_request() {
    let server = start_with_notes(&[("Deck", "bar", "A rooftop.")]).await;
    for (text, is_partial) in [
        ("rooftop bar", false),
        ("quiet rooftop bar", true),
        ("bar, not touristy", true),
    ] {
        let reply = server
            .guest()
            .post("/assistant", json!({ "text": text }))
            .await
            .expect_ok();
        assert_eq!(reply["isPartial"], is_partial, "{text}");
    }
}
