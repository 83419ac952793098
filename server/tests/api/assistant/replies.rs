use super::*;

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
