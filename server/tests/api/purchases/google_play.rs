use fondmap_server::jobs::Job;
use serde_json::json;
use wiremock::ResponseTemplate;
use wiremock::matchers::{query_param, query_param_is_missing};

use super::google_play_mock::*;
use super::{get_pack_balance, post_receipt};
use crate::support::*;

const CONSUME_PATH: &str = "products/forwards_10/tokens/token-1:consume";

#[tokio::test]
async fn a_purchased_token_grants_the_pack_that_google_reports() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    let mut purchase = build_purchase(&user);
    purchase["productLineItem"][0]["productId"] = "forwards_30".into();
    purchase["productLineItem"][0]["productOfferDetails"]["quantity"] = 2.into();
    store.register_purchase("token-1", purchase).await;

    post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();

    assert_eq!(get_pack_balance(&server, &user).await, 60);
}

#[tokio::test]
async fn an_unknown_or_respelled_token_is_invalid() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;

    for token in [
        "token-2",
        "token-1\n",
        "token-1?a",
        "a/../token-1",
        "token%2D1",
    ] {
        post_receipt(&user, "google_play", token)
            .await
            .expect_error(422, "invalid_receipt");
    }

    assert_eq!(get_pack_balance(&server, &user).await, 0);
}

#[tokio::test]
async fn a_pending_payment_grants_only_once_it_is_paid() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    let mut pending_purchase = build_purchase(&user);
    pending_purchase["purchaseStateContext"]["purchaseState"] = "PENDING".into();
    store
        .respond_once("token-1", create_json_response(pending_purchase))
        .await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;

    for (expected_status, expected_balance) in [("pending", 0), ("granted", 10)] {
        let purchase = post_receipt(&user, "google_play", "token-1")
            .await
            .expect_ok();

        assert_eq!(purchase["status"], expected_status);
        assert_eq!(get_pack_balance(&server, &user).await, expected_balance);
    }
}

#[tokio::test]
async fn a_cancelled_purchase_grants_nothing() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    let mut purchase = build_purchase(&user);
    purchase["purchaseStateContext"]["purchaseState"] = "CANCELLED".into();
    store.register_purchase("token-1", purchase).await;

    let purchase = post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();

    assert_eq!(purchase["status"], "refunded");
    assert_eq!(get_pack_balance(&server, &user).await, 0);
}

#[tokio::test]
async fn an_api_failure_is_retryable_and_does_not_log_the_token() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;

    for status in [401, 429, 500] {
        store
            .respond_once("secret-token", ResponseTemplate::new(status))
            .await;

        let reply = post_receipt(&user, "google_play", "secret-token").await;

        reply.expect_error(503, "store_unavailable");
    }
    assert!(!read_logs().contains("secret-token"));
}

#[tokio::test]
async fn the_access_token_is_reused() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;

    post_receipt(&user, "google_play", "token-1").await;
    post_receipt(&user, "google_play", "token-2").await;

    assert_eq!(store.count_requests("/token").await, 1);
}

#[tokio::test]
async fn consumption_is_retried_until_it_succeeds() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;
    post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();
    server.run_due_jobs().await;

    let consume_endpoint = match_api_request("POST", CONSUME_PATH)
        .respond_with(ResponseTemplate::new(204))
        .mount_as_scoped(&store.api)
        .await;
    server.run_delayed_jobs().await;
    server.run_delayed_jobs().await;

    assert_eq!(consume_endpoint.received_requests().await.len(), 1);
}

#[tokio::test]
async fn a_repeated_receipt_restarts_a_consumption_that_ran_out_of_retries() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;
    post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();
    server.execute_sql("DELETE FROM apalis.jobs").await;

    post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();
    server.run_due_jobs().await;

    assert_eq!(store.count_requests(CONSUME_PATH).await, 1);
}

#[tokio::test]
async fn a_purchase_that_is_already_consumed_is_not_retried() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    let mut purchase = build_purchase(&user);
    purchase["productLineItem"][0]["productOfferDetails"]["consumptionState"] =
        "CONSUMPTION_STATE_CONSUMED".into();
    store.register_purchase("token-1", purchase).await;

    post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();
    server.run_delayed_jobs().await;
    server.run_delayed_jobs().await;

    assert_eq!(store.count_requests(CONSUME_PATH).await, 1);
}

#[tokio::test]
async fn pushes_grant_and_refund_a_pack() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;

    for (member, expected_balance) in [
        ("testNotification", 0),
        ("oneTimeProductNotification", 10),
        ("voidedPurchaseNotification", 0),
        ("oneTimeProductNotification", 0),
    ] {
        send_push(&server, member, "token-1").await;

        assert_eq!(
            get_pack_balance(&server, &user).await,
            expected_balance,
            "{member}"
        );
    }
}

#[tokio::test]
async fn a_push_without_the_subscriptions_token_changes_nothing() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    store
        .register_purchase("token-1", build_purchase(&user))
        .await;
    post_receipt(&user, "google_play", "token-1")
        .await
        .expect_ok();
    let mut push_tokens = vec![
        None,
        Some(sign_push_token(&build_push_claims(), &ACCOUNT_KEY)),
    ];
    for (claim, value) in [
        ("iss", json!("https://example.com")),
        ("aud", json!("another-service")),
        ("exp", json!(1)),
        ("email", json!("other@example.com")),
        ("email_verified", json!(false)),
    ] {
        let mut claims = build_push_claims();
        claims[claim] = value;
        push_tokens.push(Some(sign_push_token(&claims, &GOOGLE_KEY)));
    }

    for push_token in push_tokens {
        send_push_with_token(&server, push_token, "voidedPurchaseNotification", "token-1")
            .await
            .expect_error(422, "invalid_notification");
    }

    assert_eq!(get_pack_balance(&server, &user).await, 10);
}

#[tokio::test]
async fn the_daily_job_refunds_the_voided_purchases_of_every_page() {
    let (store, server) = MockGooglePlay::start().await;
    let user = server.create_user("Ana").await;
    for token in ["token-1", "token-2", "token-3"] {
        store.register_purchase(token, build_purchase(&user)).await;
        post_receipt(&user, "google_play", token).await.expect_ok();
    }
    let first_page = json!({
        "voidedPurchases": [{ "purchaseToken": "unknown" }, { "purchaseToken": "token-1" }],
        "tokenPagination": { "nextPageToken": "page-2" },
    });
    let last_page = json!({ "voidedPurchases": [{ "purchaseToken": "token-2" }] });
    match_api_request("GET", "voidedpurchases")
        .and(query_param_is_missing("token"))
        .respond_with(create_json_response(first_page))
        .mount(&store.api)
        .await;
    match_api_request("GET", "voidedpurchases")
        .and(query_param("token", "page-2"))
        .respond_with(create_json_response(last_page))
        .mount(&store.api)
        .await;

    Job::ReconcileRefunds.run(&server.state).await.unwrap();

    assert_eq!(get_pack_balance(&server, &user).await, 10);
}
