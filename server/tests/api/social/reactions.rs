use futures_util::future::join_all;

use super::*;

#[tokio::test]
async fn concurrent_likes_succeed_and_count_once() {
    let fixture = Fixture::create().await;

    let replies = join_all((0..12).map(|_| fixture.like_place(&fixture.ben))).await;

    assert!(replies.iter().all(|reply| reply.status == 204));
    let place = fixture.get_place(&fixture.ben).await;
    assert_eq!(
        (&place["likeCount"], &place["isLiked"]),
        (&json!(1), &json!(true))
    );
}

#[tokio::test]
async fn a_repeated_unlike_counts_once() {
    let fixture = Fixture::create().await;
    fixture.like_place(&fixture.ana).await.expect_ok();
    fixture.like_place(&fixture.ben).await.expect_ok();

    for _ in 0..2 {
        fixture
            .ben
            .delete(&fixture.build_place_path("/like"))
            .await
            .expect_ok();
    }

    assert_eq!(fixture.get_place(&fixture.ben).await["likeCount"], 1);
}

#[tokio::test]
async fn concurrent_follows_succeed_and_count_once() {
    let Fixture {
        server: _server,
        ana,
        ben,
        ..
    } = Fixture::create().await;

    let replies = join_all((0..12).map(|_| follow_user(&ben, &ana))).await;

    assert!(replies.iter().all(|reply| reply.status == 204));
    let profile = ben.get(&format!("/users/{}", ana.id)).await.expect_ok();
    assert_eq!(
        (&profile["followerCount"], &profile["isFollowed"]),
        (&json!(1), &json!(true))
    );
}

#[tokio::test]
async fn unfollowing_removes_the_creator_from_the_list() {
    let Fixture {
        server, ana, ben, ..
    } = Fixture::create().await;
    follow_user(&ben, &ana).await.expect_ok();
    follow_user(&ben, &server.create_creator("Cleo").await)
        .await
        .expect_ok();

    ben.delete(&format!("/users/{}/follow", ana.id))
        .await
        .expect_ok();

    let page = ben.get("/me/following").await.expect_ok();
    assert_eq!(collect_strings(&page["items"], "displayName"), ["Cleo"]);
}

#[tokio::test]
async fn a_user_cannot_follow_themselves() {
    let fixture = Fixture::create().await;
    follow_user(&fixture.ana, &fixture.ana)
        .await
        .expect_error(422, "invalid_input");
}

#[tokio::test]
async fn totals_drop_when_a_user_is_purged() {
    let fixture = Fixture::create().await;
    fixture.like_place(&fixture.ben).await.expect_ok();
    fixture.post_comment(&fixture.ben, "Lovely", None).await;

    fixture
        .server
        .execute_sql(format!("DELETE FROM users WHERE id = '{}'", fixture.ben.id))
        .await;

    let place = fixture.get_place(&fixture.ana).await;
    assert_eq!(
        (&place["likeCount"], &place["commentCount"]),
        (&json!(0), &json!(0))
    );
}

#[tokio::test]
async fn a_non_public_place_takes_no_likes_or_comments() {
    let fixture = Fixture::create_with(Visibility::Private).await;
    let path = fixture.build_place_path("/comments");

    fixture
        .like_place(&fixture.ben)
        .await
        .expect_error(404, "not_found");
    fixture
        .ben
        .post(&path, json!({ "text": "Hi" }))
        .await
        .expect_error(404, "not_found");
    fixture.ben.get(&path).await.expect_error(404, "not_found");
}
