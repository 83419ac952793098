//! Rules that do not depend on the store.

use fondmap_server::db::credits;
use futures_util::future::join_all;
use serde_json::Value;
use uuid::Uuid;

use super::google_play_mock::{MockGooglePlay, build_purchase, send_push};
use super::{get_pack_balance, post_receipt};
use crate::support::*;

/// A purchase made with a promo code names no account.
fn build_anonymous_purchase(user: &TestUser) -> Value {
    let mut purchase = build_purchase(user);
    purchase["obfuscatedExternalAccountId"] = Value::Null;
    purchase
}

#[tokio::test]
async fn a_replayed_receipt_returns_the_same_purchase_and_grants_nothing_more() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;

    let first = post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();
    let second = post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();

    assert_eq!(first, second);
    assert_eq!(get_pack_balance(&server, &user).await, 10);
}

#[tokio::test]
async fn concurrent_receipts_and_pushes_grant_once() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;

    let (replies, _) = tokio::join!(
        join_all((0..10).map(|_| post_receipt(&user, "google_play", "token-1"))),
        join_all((0..5).map(|_| send_push(&server, "oneTimeProductNotification", "token-1"))),
    );

    assert!(
        replies
            .iter()
            .all(|reply| reply.expect_ok()["status"] == "granted")
    );
    assert_eq!(get_pack_balance(&server, &user).await, 10);
}

#[tokio::test]
async fn a_refund_that_races_the_receipt_leaves_no_credits() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;

    for index in 0..5 {
        let token = format!("token-{index}");
        store.register_purchase(&token, build_purchase(&user)).await;
        let (reply, ()) = tokio::join!(
            post_receipt(&user, "google_play", &token),
            send_push(&server, "voidedPurchaseNotification", &token),
        );
        reply.expect_ok();
    }

    assert_eq!(get_pack_balance(&server, &user).await, 0);
}

#[tokio::test]
async fn another_users_receipt_grants_nothing_and_stays_valid_for_its_buyer() {
    let (store, server) = MockGooglePlay::start().await;
    let buyer = server.create_user("Ana").await;
    let other_user = server.create_user("Ben").await;
    store
        .register_purchase("token-1", build_purchase(&buyer))
        .await;

    let reply = post_receipt(&other_user, "google_play", "token-1").await;
    post_receipt(&buyer, "google_play", "token-1")
        .await
        .expect_ok();

    reply.expect_error(409, "purchase_of_another_account");
    assert_eq!(get_pack_balance(&server, &other_user).await, 0);
    assert_eq!(get_pack_balance(&server, &buyer).await, 10);
}

#[tokio::test]
async fn only_one_of_two_users_claims_an_anonymous_purchase() {
    let (store, server) = MockGooglePlay::start().await;
    let users = [
        server.create_user("Ana").await,
        server.create_user("Ben").await,
    ];
    store
        .register_purchase("token-1", build_anonymous_purchase(&users[0]))
        .await;

    let replies = join_all(
        users
            .iter()
            .map(|user| post_receipt(user, "google_play", "token-1")),
    )
    .await;

    let mut statuses: Vec<_> = replies.iter().map(|reply| reply.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn a_receipt_cannot_be_replayed_after_its_user_is_deleted() {
    let (store, server) = MockGooglePlay::start().await;
    let buyer = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_anonymous_purchase(&buyer))
        .await;
    post_receipt(&buyer, "google_play", "token-1")
        .await
        .expect_ok();
    server
        .execute_sql(format!("DELETE FROM users WHERE id = '{}'", buyer.id))
        .await;

    let new_user = server.create_user("Ana").await;
    let reply = post_receipt(&new_user, "google_play", "token-1").await;

    reply.expect_error(409, "purchase_of_another_account");
}

#[tokio::test]
async fn a_refund_that_arrives_before_the_receipt_blocks_it() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;
    send_push(&server, "voidedPurchaseNotification", "token-1").await;

    let purchase = post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();

    assert_eq!(purchase["status"], "refunded");
    assert_eq!(get_pack_balance(&server, &user).await, 0);
}

#[tokio::test]
async fn a_refund_removes_only_the_unspent_credits_of_its_own_pack() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    for token in ["token-1", "token-2"] {
        store.register_purchase(token, build_purchase(&user)).await;
        post_receipt(&user, "google_play", token).await.expect_ok();
    }
    // Three free forwards, then four credits of the older pack.
    let mut connection = server.pool.acquire().await.unwrap();
    for _ in 0..7 {
        credits::reserve_credit(&mut connection, user.id, Uuid::new_v4())
            .await
            .unwrap();
    }

    send_push(&server, "voidedPurchaseNotification", "token-1").await;
    send_push(&server, "voidedPurchaseNotification", "token-1").await;

    assert_eq!(get_pack_balance(&server, &user).await, 10);
}

#[tokio::test]
async fn a_product_that_is_not_a_pack_is_refused() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    let mut purchase = build_purchase(&user);
    purchase["productLineItem"][0]["productId"] = "forwards_9999".into();
    store.register_purchase("token-1", purchase).await;

    post_receipt(&user, "google_play", "token-1")
        .await
        .expect_error(422, "unknown_product");
}

#[tokio::test]
async fn a_store_that_is_not_configured_grants_nothing() {
    let server = TestServer::start().await;
    let user = server.create_user("Ana").await;
    let receipt = format!("fake:forwards_10:{}:0:1", user.id);

    for store in ["app_store", "google_play"] {
        post_receipt(&user, store, &receipt)
            .await
            .expect_error(503, "store_not_configured");
    }

    assert_eq!(get_pack_balance(&server, &user).await, 0);
}

#[tokio::test]
async fn an_oversized_receipt_is_refused() {
    let server = TestServer::start().await;
    let user = server.create_user("Ana").await;

    let reply = post_receipt(&user, "app_store", &"a".repeat(20_001)).await;

    assert_eq!(reply.expect_error(422, "invalid_input")["field"], "receipt");
}
