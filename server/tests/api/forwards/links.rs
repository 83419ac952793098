use fondmap_dev::fixture_link_fetcher::build_list_reply;
use fondmap_server::events::EVENT_CHANNEL;
use sqlx::postgres::PgListener;

use super::*;
use crate::support::collect_strings;

fn get_position(candidate: &Value) -> (f64, f64) {
    (
        candidate["lat"].as_f64().unwrap(),
        candidate["lng"].as_f64().unwrap(),
    )
}

#[tokio::test]
async fn a_post_gives_located_candidates_and_unresolved_names() {
    let (server, user) = start_server().await;
    let job = submit_link(&user, &build_post_link(1)).await;
    assert_eq!(
        (&job["status"], &job["sourceType"]),
        (&json!("queued"), &json!("social_post"))
    );
    let job = finish_job(&server, &user, &job).await;
    assert_eq!(
        collect_strings(&job["candidates"], "name"),
        ["Livraria Lello"]
    );
    assert_eq!(get_position(&job["candidates"][0]), LELLO);
    assert_eq!(
        collect_strings(&job["unresolved"], "name"),
        ["Tasca Zulmirinha"]
    );
}

#[tokio::test]
async fn a_private_post_fails_with_the_specified_message() {
    let (server, user) = start_server().await;
    let job = forward_link(&server, &user, PRIVATE_POST_LINK).await;
    assert_eq!(
        (&job["status"], &job["error"]),
        (&json!("failed"), &json!("This post can't be read."))
    );
}

#[tokio::test]
async fn a_pasted_caption_replaces_the_request_for_the_post() {
    let (server, user) = start_server().await;
    let body = json!({ "url": PRIVATE_POST_LINK, "caption": "📍 Livraria Lello" });
    let job = finish_job(
        &server,
        &user,
        &user.post("/forwards", body).await.expect_ok(),
    )
    .await;
    assert_eq!(
        collect_strings(&job["candidates"], "name"),
        ["Livraria Lello"]
    );
}

#[tokio::test]
async fn announces_fetching_extracting_and_ready() {
    let (server, user) = start_server().await;
    let mut listener = PgListener::connect_with(&server.pool).await.unwrap();
    listener.listen(EVENT_CHANNEL).await.unwrap();
    let job = forward_link(&server, &user, PLACE_LINK).await;
    for _ in 0..3 {
        let notification: Value =
            serde_json::from_str(listener.recv().await.unwrap().payload()).unwrap();
        assert_eq!(
            notification["event"],
            json!({ "type": "forward_changed", "id": job["id"] })
        );
    }
}

#[tokio::test]
async fn a_pin_is_a_certain_candidate() {
    let (server, user) = start_server().await;
    let candidate = &forward_link(&server, &user, PLACE_LINK).await["candidates"][0];
    assert_eq!(
        (&candidate["name"], &candidate["confidence"]),
        (&json!("Torre"), &json!(1.0))
    );
    assert_eq!(get_position(candidate), (41.14565, -8.61464));
}

#[tokio::test]
async fn a_name_without_a_position_is_geocoded() {
    let (server, user) = start_server().await;
    let job = forward_link(
        &server,
        &user,
        "https://maps.google.com/?q=Livraria+Lello,+Porto&ftid=0xd2464e200000001:0x1",
    )
    .await;
    assert_eq!(get_position(&job["candidates"][0]), LELLO);
}

#[tokio::test]
async fn an_unknown_name_is_unresolved_and_gets_no_position() {
    let (server, user) = start_server().await;
    let job = forward_link(
        &server,
        &user,
        "https://maps.google.com/?q=Tasca+Zulmirinha&ftid=0xd2464e200000001:0x1",
    )
    .await;
    assert_eq!(job["candidates"], json!([]));
    assert_eq!(
        collect_strings(&job["unresolved"], "name"),
        ["Tasca Zulmirinha"]
    );
}

#[tokio::test]
async fn a_viewport_is_offered_below_the_checked_confidence() {
    let (server, user) = start_server().await;
    let job = forward_link(
        &server,
        &user,
        "https://www.google.com/maps/place/Tasca+Zulmirinha/@41.2,-8.5,17z",
    )
    .await;
    assert!(job["candidates"][0]["confidence"].as_f64().unwrap() < 0.4);
}

#[tokio::test]
async fn the_share_text_names_a_place_whose_short_link_cannot_be_read() {
    let (server, user) = start_server().await;
    let job = forward_link(
        &server,
        &user,
        "Livraria Lello\nhttps://maps.app.goo.gl/Missing",
    )
    .await;
    assert_eq!(get_position(&job["candidates"][0]), LELLO);
}

#[tokio::test]
async fn a_short_plus_code_without_a_reference_is_unresolved() {
    let (server, user) = start_server().await;
    let job = forward_link(
        &server,
        &user,
        "https://www.google.com/maps/place/MQRM%2BJJ+Nowhereville",
    )
    .await;
    assert_eq!(
        (&job["candidateCount"], &job["unresolvedCount"]),
        (&json!(0), &json!(1))
    );
}

#[tokio::test]
async fn a_google_pin_in_mainland_china_is_converted_to_wgs84() {
    let (server, user) = start_server().await;
    let job = forward_link(
        &server,
        &user,
        "https://maps.google.com/?q=39.90872,116.39749",
    )
    .await;
    let (lat, lng) = get_position(&job["candidates"][0]);
    assert!(
        (lat - 39.90732).abs() < 1e-4 && (lng - 116.39125).abs() < 1e-4,
        "{lat}, {lng}"
    );
}

#[tokio::test]
async fn a_list_keeps_every_place_and_note() {
    let (server, user) = start_server_with_body("getlist", build_list_reply("Stops", 600)).await;
    let job = forward_link(&server, &user, LIST_LINK).await;
    assert_eq!(
        (&job["title"], &job["candidateCount"]),
        (&json!("Stops"), &json!(600))
    );
    assert_eq!(job["candidates"][599]["note"], "Note 600");
}

#[tokio::test]
async fn rejects_an_unsupported_link() {
    let (_server, user) = start_server().await;
    user.post("/forwards", json!({ "url": "https://example.com/p/1" }))
        .await
        .expect_error(422, "unsupported_link");
}

#[tokio::test]
async fn rejects_a_link_over_2048_characters() {
    let (_server, user) = start_server().await;
    let long_link = format!("{PLACE_LINK}?a={}", "a".repeat(2048));
    user.post("/forwards", json!({ "url": long_link }))
        .await
        .expect_error(422, "link_too_long");
}

#[tokio::test]
async fn rejects_a_caption_over_5000_characters() {
    let (_server, user) = start_server().await;

    let body = json!({ "url": PRIVATE_POST_LINK, "caption": "ש".repeat(5001) });
    assert_eq!(
        user.post("/forwards", body)
            .await
            .expect_error(422, "invalid_input")["field"],
        "caption"
    );
}
