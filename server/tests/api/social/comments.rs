use super::*;

#[tokio::test]
async fn threads_are_newest_first_with_replies_oldest_first() {
    let fixture = Fixture::create().await;
    let first = fixture.post_comment(&fixture.ben, "First", None).await;
    fixture.post_comment(&fixture.ben, "Second", None).await;
    let reply = fixture
        .post_comment(&fixture.ana, "Reply", Some(&first))
        .await;
    fixture
        .post_comment(&fixture.ben, "Reply to reply", Some(&reply))
        .await;

    let texts = fixture.list_comment_texts(&fixture.server.guest()).await;

    assert_eq!(texts, ["Second", "First", "Reply", "Reply to reply"]);
}

#[tokio::test]
async fn the_second_page_continues_the_first() {
    let fixture = Fixture::create().await;
    for index in 0..52 {
        fixture
            .post_comment(&fixture.ben, &index.to_string(), None)
            .await;
    }
    let path = fixture.build_place_path("/comments");
    let first_page = fixture.ben.get(&path).await.expect_ok();

    let path = format!(
        "{path}?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page = fixture.ben.get(&path).await.expect_ok();

    assert_eq!(collect_strings(&second_page["items"], "text"), ["1", "0"]);
}

#[tokio::test]
async fn a_repeated_id_creates_one_comment() {
    let fixture = Fixture::create().await;
    let body = json!({ "id": Uuid::new_v4(), "text": "Once" });

    for _ in 0..2 {
        fixture
            .ben
            .post(&fixture.build_place_path("/comments"), body.clone())
            .await
            .expect_ok();
    }

    assert_eq!(fixture.list_comment_texts(&fixture.ben).await, ["Once"]);
}

#[tokio::test]
async fn the_id_of_another_users_comment_is_refused() {
    let fixture = Fixture::create().await;
    let comment = fixture.post_comment(&fixture.ana, "Mine", None).await;

    let body = json!({ "id": comment["id"], "text": "Other" });
    let reply = fixture
        .ben
        .post(&fixture.build_place_path("/comments"), body)
        .await;

    reply.expect_error(409, "id_conflict");
}

#[tokio::test]
async fn a_501_character_comment_is_refused() {
    let fixture = Fixture::create().await;
    let body = json!({ "text": "א".repeat(501) });

    let reply = fixture
        .ben
        .post(&fixture.build_place_path("/comments"), body)
        .await;

    let error = reply.expect_error(422, "invalid_input");
    assert_eq!(
        error["message"],
        "text must be 1 to 500 characters, got 501"
    );
}

#[tokio::test]
async fn the_place_owner_deletes_a_comment_with_its_replies() {
    let fixture = Fixture::create().await;
    let comment = fixture.post_comment(&fixture.ben, "Spam", None).await;
    fixture
        .post_comment(&fixture.ben, "More spam", Some(&comment))
        .await;

    fixture
        .ana
        .delete(&build_comment_path(&comment))
        .await
        .expect_ok();

    assert_eq!(fixture.get_place(&fixture.ana).await["commentCount"], 0);
}

#[tokio::test]
async fn the_author_deletes_their_comment() {
    let fixture = Fixture::create().await;
    let comment = fixture.post_comment(&fixture.ben, "Typo", None).await;

    fixture
        .ben
        .delete(&build_comment_path(&comment))
        .await
        .expect_ok();

    assert!(fixture.list_comment_texts(&fixture.ben).await.is_empty());
}

#[tokio::test]
async fn another_user_cannot_delete_a_comment() {
    let fixture = Fixture::create().await;
    let comment = fixture.post_comment(&fixture.ana, "Welcome", None).await;
    fixture
        .ben
        .delete(&build_comment_path(&comment))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn comments_over_the_rate_limit_are_refused() {
    let fixture = Fixture::create().await;
    fixture.post_comment(&fixture.ben, "First", None).await;
    fixture
        .server
        .execute_sql("UPDATE attempt_counters SET attempt_count = 100")
        .await;

    let body = json!({ "text": "One too many" });
    let reply = fixture
        .ben
        .post(&fixture.build_place_path("/comments"), body)
        .await;

    reply.expect_error(429, "rate_limited");
    assert!(reply.headers.contains_key("retry-after"));
}
