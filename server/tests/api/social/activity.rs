use super::*;

#[tokio::test]
async fn a_creator_is_told_of_follows_likes_and_comments() {
    let fixture = Fixture::create().await;

    follow_user(&fixture.ben, &fixture.ana).await.expect_ok();
    fixture.like_place(&fixture.ben).await.expect_ok();
    fixture.post_comment(&fixture.ben, "Lovely", None).await;

    assert_eq!(
        list_activity_kinds(&fixture.ana).await,
        ["comment", "like", "follow"]
    );
}

#[tokio::test]
async fn an_entry_names_its_actor_and_target() {
    let fixture = Fixture::create().await;
    fixture.post_comment(&fixture.ben, "Lovely", None).await;

    let entry = &fixture.ana.get("/me/activity").await.expect_ok()["items"][0];

    let summary = json!([
        entry["actor"]["displayName"],
        entry["targetName"],
        entry["commentText"]
    ]);
    assert_eq!(summary, json!(["Ben", "Tower", "Lovely"]));
}

#[tokio::test]
async fn a_reply_reaches_the_parents_author_and_not_the_actor() {
    let fixture = Fixture::create().await;
    let comment = fixture
        .post_comment(&fixture.ben, "Open on Sunday?", None)
        .await;

    fixture
        .post_comment(&fixture.ana, "Yes", Some(&comment))
        .await;

    assert_eq!(list_activity_kinds(&fixture.ben).await, ["reply"]);
    assert_eq!(list_activity_kinds(&fixture.ana).await, ["comment"]);
}

#[tokio::test]
async fn liking_again_does_not_notify_again() {
    let fixture = Fixture::create().await;
    fixture.like_place(&fixture.ben).await.expect_ok();
    fixture
        .ben
        .delete(&fixture.build_place_path("/like"))
        .await
        .expect_ok();

    fixture.like_place(&fixture.ben).await.expect_ok();

    assert_eq!(list_activity_kinds(&fixture.ana).await, ["like"]);
}

#[tokio::test]
async fn followers_are_told_of_a_published_map() {
    let fixture = Fixture::create_with(Visibility::Private).await;
    follow_user(&fixture.ben, &fixture.ana).await.expect_ok();

    let path = format!("/maps/{}/publication", fixture.map.id);
    fixture
        .ana
        .put(&path, json!({ "hasVisitedPlaces": true }))
        .await
        .expect_ok();
    fixture.server.run_due_jobs().await;

    assert_eq!(list_activity_kinds(&fixture.ben).await, ["new_map"]);
}

#[tokio::test]
async fn an_entry_disappears_when_its_place_becomes_private() {
    let fixture = Fixture::create().await;
    let comment = fixture
        .post_comment(&fixture.ben, "Open on Sunday?", None)
        .await;
    fixture
        .post_comment(&fixture.ana, "Yes", Some(&comment))
        .await;

    fixture
        .server
        .execute_sql("UPDATE maps SET visibility = 'private'")
        .await;

    assert!(list_activity_kinds(&fixture.ben).await.is_empty());
}

#[tokio::test]
async fn marking_read_leaves_newer_entries_unread() {
    let fixture = Fixture::create().await;
    fixture.like_place(&fixture.ben).await.expect_ok();
    let seen_id = fixture.ana.get("/me/activity").await.expect_ok()["items"][0]["id"].clone();
    follow_user(&fixture.ben, &fixture.ana).await.expect_ok();

    fixture
        .ana
        .put("/me/activity/read", json!({ "lastId": seen_id }))
        .await
        .expect_ok();

    assert_eq!(
        fixture.ana.get("/me/activity/unread").await.expect_ok()["count"],
        1
    );
}
