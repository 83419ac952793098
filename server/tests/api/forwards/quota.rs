use chrono::{DateTime, Timelike, Utc};
use futures_util::future::join_all;

use super::*;

async fn post_concurrently(user: &TestUser, urls: impl Iterator<Item = String>) -> Vec<u16> {
    let replies = join_all(urls.map(|url| user.post("/forwards", json!({ "url": url })))).await;
    replies.iter().map(|reply| reply.status).collect()
}

fn count_status(statuses: &[u16], expected_status: u16) -> usize {
    statuses
        .iter()
        .filter(|status| **status == expected_status)
        .count()
}

#[tokio::test]
async fn starts_with_three_free_forwards_that_reset_at_utc_midnight() {
    let (_server, user) = start_server().await;
    let quota = user.get("/forwards/quota").await.expect_ok();
    let resets_at: DateTime<Utc> = quota["resetsAt"].as_str().unwrap().parse().unwrap();
    assert_eq!(quota["freeRemaining"], 3);
    assert_eq!(resets_at.num_seconds_from_midnight(), 0);
}

#[tokio::test]
async fn twenty_concurrent_posts_use_exactly_three_free_forwards() {
    let (server, user) = start_server().await;
    let statuses = post_concurrently(&user, (0..20).map(build_post_link)).await;
    server.run_due_jobs().await;
    assert_eq!(
        (count_status(&statuses, 200), count_status(&statuses, 402)),
        (3, 17)
    );
    assert_eq!(get_usage(&user).await, (3, 0));
}

#[tokio::test]
async fn concurrent_posts_spend_each_pack_credit_once() {
    let (server, user) = start_server().await;
    grant_pack(&server, &user, 2).await;
    grant_pack(&server, &user, 3).await;
    let statuses = post_concurrently(&user, (0..20).map(build_post_link)).await;
    assert_eq!(count_status(&statuses, 200), 8);
    assert_eq!(get_usage(&user).await, (3, 0));
}

#[tokio::test]
async fn concurrent_requests_for_one_post_are_charged_once() {
    let (_server, user) = start_server().await;
    let statuses = post_concurrently(&user, (0..10).map(|_| build_post_link(1))).await;
    assert_eq!(count_status(&statuses, 200), 10);
    assert_eq!(get_usage(&user).await, (1, 0));
}

#[tokio::test]
async fn refuses_a_fourth_post_and_still_takes_a_map_link() {
    let (server, user) = start_server().await;
    use_free_forwards(&server, &user).await;
    let reply = user
        .post("/forwards", json!({ "url": build_post_link(4) }))
        .await;
    reply.expect_error(402, "quota_exhausted");
    assert_eq!(
        forward_link(&server, &user, PLACE_LINK).await["status"],
        "ready"
    );
}

#[tokio::test]
async fn uses_free_forwards_before_pack_credits() {
    let (server, user) = start_server().await;
    grant_pack(&server, &user, 10).await;
    use_free_forwards(&server, &user).await;
    assert_eq!(get_usage(&user).await, (3, 10));
    forward_link(&server, &user, &build_post_link(4)).await;
    assert_eq!(get_usage(&user).await, (3, 9));
}

#[tokio::test]
async fn returns_the_credit_of_a_post_without_places() {
    let (server, user) = start_server().await;
    let job = submit_link(&user, EMPTY_POST_LINK).await;
    assert_eq!(get_usage(&user).await, (1, 0));
    let job = finish_job(&server, &user, &job).await;
    assert_eq!(
        (&job["status"], &job["candidates"]),
        (&json!("ready"), &json!([]))
    );
    assert_eq!(get_usage(&user).await, (0, 0));
}

#[tokio::test]
async fn returns_a_pack_credit_to_its_pack() {
    let (server, user) = start_server().await;
    use_free_forwards(&server, &user).await;
    grant_pack(&server, &user, 10).await;
    forward_link(&server, &user, PRIVATE_POST_LINK).await;
    assert_eq!(get_usage(&user).await, (3, 10));
}

#[tokio::test]
async fn a_credit_returned_to_a_refunded_pack_stays_removed() {
    let (server, user) = start_server().await;
    use_free_forwards(&server, &user).await;
    let pack_id = grant_pack(&server, &user, 10).await;
    submit_link(&user, PRIVATE_POST_LINK).await;
    credits::revoke_pack(&mut server.pool.acquire().await.unwrap(), pack_id)
        .await
        .unwrap();
    server.run_due_jobs().await;
    assert_eq!(get_usage(&user).await, (3, 0));
}

#[tokio::test]
async fn reopens_the_same_post_for_free_when_the_quota_is_used() {
    let (server, user) = start_server().await;
    use_free_forwards(&server, &user).await;
    let job = submit_link(
        &user,
        "Look https://instagram.com/maya/p/Post100/?igsh=other",
    )
    .await;
    assert_eq!(job["candidates"][0]["name"], "Livraria Lello");
    assert_eq!(get_usage(&user).await, (3, 0));
}

#[tokio::test]
async fn charges_the_same_post_again_with_another_caption() {
    let (server, user) = start_server().await;
    forward_link(&server, &user, &build_post_link(1)).await;
    user.post(
        "/forwards",
        json!({ "url": build_post_link(1), "caption": "📍 Livraria Lello" }),
    )
    .await
    .expect_ok();
    server.run_due_jobs().await;
    assert_eq!(get_usage(&user).await, (2, 0));
}

#[tokio::test]
async fn charges_once_for_two_short_links_to_one_post() {
    let fetcher = FixtureLinkFetcher::default()
        .with_response("/share/", FetchResponse::from_redirect(build_post_link(1)));
    let (server, user) = start_server_with(fetcher).await;
    forward_link(&server, &user, "https://www.instagram.com/share/TokenA").await;
    forward_link(&server, &user, "https://www.instagram.com/share/TokenB").await;
    assert_eq!(get_usage(&user).await, (1, 0));
}

#[tokio::test]
async fn deleting_a_finished_forward_does_not_return_its_credit() {
    let (server, user) = start_server().await;
    let job = forward_link(&server, &user, &build_post_link(1)).await;
    user.delete(&build_job_path(&job)).await.expect_ok();
    assert_eq!(get_usage(&user).await, (1, 0));
}

#[tokio::test]
async fn deleting_an_unfinished_forward_returns_its_credit() {
    let (server, user) = start_server().await;
    let job = submit_link(&user, &build_post_link(1)).await;
    user.delete(&build_job_path(&job)).await.expect_ok();
    server.run_due_jobs().await;
    assert_eq!(get_usage(&user).await, (0, 0));
}

#[tokio::test]
async fn limits_the_free_links_in_progress() {
    let (_server, user) = start_server().await;
    let statuses = post_concurrently(&user, (1..=26).map(|lat| format!("geo:{lat},1"))).await;
    assert_eq!(
        (count_status(&statuses, 200), count_status(&statuses, 429)),
        (25, 1)
    );
}
