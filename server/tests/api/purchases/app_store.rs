use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::{TimeZone, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::json;
use wiremock::matchers::{method, path};
use wiremock::{Mock, ResponseTemplate};

use super::app_store_mock::{CertificateChain, MockAppStore, build_transaction};
use super::{get_pack_balance, post_receipt};
use crate::support::*;

async fn assert_receipt_is_invalid(server: &TestServer, user: &TestUser, receipt: &str) {
    post_receipt(user, "app_store", receipt)
        .await
        .expect_error(422, "invalid_receipt");
    assert_eq!(get_pack_balance(server, user).await, 0);
}

async fn assert_chain_is_invalid(chain: CertificateChain) {
    let (store, server) = MockAppStore::start_with_chain(chain).await;
    let user = server.create_user("Ana").await;
    let receipt = store
        .register_transaction(&build_transaction("1", &user))
        .await;

    assert_receipt_is_invalid(&server, &user, &receipt).await;
}

#[tokio::test]
async fn a_signed_transaction_grants_its_pack() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let receipt = store
        .register_transaction(&build_transaction("1", &user))
        .await;

    let purchase = post_receipt(&user, "app_store", &receipt).await.expect_ok();

    let expected = json!({
        "id": purchase["id"],
        "productId": "forwards_10",
        "credits": 10,
        "storeTxId": "1",
        "status": "granted",
    });
    assert_eq!(purchase, expected);
    assert_eq!(get_pack_balance(&server, &user).await, 10);
}

#[tokio::test]
async fn a_granted_transaction_is_finished() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let receipt = store
        .register_transaction(&build_transaction("1", &user))
        .await;
    let finish_endpoint = Mock::given(method("POST"))
        .and(path("/Production/inApps/v1/transactions/1/finish"))
        .respond_with(ResponseTemplate::new(200))
        .mount_as_scoped(&store.api)
        .await;

    post_receipt(&user, "app_store", &receipt).await.expect_ok();
    server.run_due_jobs().await;

    assert_eq!(finish_endpoint.received_requests().await.len(), 1);
}

#[tokio::test]
async fn an_altered_payload_is_invalid() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let mut transaction = build_transaction("1", &user);
    let receipt = store.register_transaction(&transaction).await;
    transaction["productId"] = "forwards_100".into();

    let original_payload = receipt.split('.').nth(1).unwrap();
    let altered_payload = BASE64_URL_SAFE_NO_PAD.encode(transaction.to_string());

    assert_receipt_is_invalid(
        &server,
        &user,
        &receipt.replace(original_payload, &altered_payload),
    )
    .await;
}

#[tokio::test]
async fn a_chain_from_another_root_is_invalid_even_when_it_lists_the_trusted_root() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let transaction = build_transaction("1", &user);
    store.register_transaction(&transaction).await;
    let mut other_chain = CertificateChain::generate(|_, _| {});
    assert_receipt_is_invalid(&server, &user, &other_chain.sign(&transaction)).await;

    other_chain.certificates[1..].clone_from_slice(&store.chain.certificates[1..]);
    assert_receipt_is_invalid(&server, &user, &other_chain.sign(&transaction)).await;
}

#[tokio::test]
async fn another_algorithm_is_invalid() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let transaction = build_transaction("1", &user);
    store.register_transaction(&transaction).await;
    let mut header = Header::new(Algorithm::HS256);
    header.x5c = Some(store.chain.certificates.clone());
    let key = EncodingKey::from_secret(store.chain.certificates[0].as_bytes()).unwrap();

    let receipt = jsonwebtoken::encode(&header, &transaction, &key).unwrap();

    assert_receipt_is_invalid(&server, &user, &receipt).await;
}

#[tokio::test]
async fn a_leaf_without_the_receipt_signing_extension_is_invalid() {
    let chain = CertificateChain::generate(|_, leaf| leaf.custom_extensions.clear());

    assert_chain_is_invalid(chain).await;
}

#[tokio::test]
async fn an_intermediate_without_the_authority_extension_is_invalid() {
    let chain = CertificateChain::generate(|issuer, _| issuer.custom_extensions.clear());

    assert_chain_is_invalid(chain).await;
}

#[tokio::test]
async fn a_certificate_must_be_valid_on_the_signing_date() {
    let chain = CertificateChain::generate(|_, leaf| {
        leaf.not_after = rcgen::date_time_ymd(2020, 1, 1);
    });
    let (store, server) = MockAppStore::start_with_chain(chain).await;
    let user = server.create_user("Ana").await;
    let mut transaction = build_transaction("1", &user);
    assert_receipt_is_invalid(&server, &user, &store.chain.sign(&transaction)).await;

    let before_expiry = Utc.with_ymd_and_hms(2019, 12, 31, 0, 0, 0).unwrap();
    transaction["signedDate"] = before_expiry.timestamp_millis().into();
    let receipt = store.register_transaction(&transaction).await;
    post_receipt(&user, "app_store", &receipt).await.expect_ok();
}

#[tokio::test]
async fn a_transaction_of_another_app_or_of_xcode_is_invalid() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;

    for (field, value) in [("bundleId", "app.other"), ("environment", "Xcode")] {
        let mut transaction = build_transaction(field, &user);
        transaction[field] = value.into();

        assert_receipt_is_invalid(
            &server,
            &user,
            &store.register_transaction(&transaction).await,
        )
        .await;
    }
}

#[tokio::test]
async fn a_receipt_signed_before_its_refund_grants_nothing() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let mut transaction = build_transaction("1", &user);
    let receipt = store.chain.sign(&transaction);
    transaction["revocationDate"] = transaction["signedDate"].clone();
    store.register_transaction(&transaction).await;

    let purchase = post_receipt(&user, "app_store", &receipt).await.expect_ok();

    assert_eq!(purchase["status"], "refunded");
    assert_eq!(get_pack_balance(&server, &user).await, 0);
}

#[tokio::test]
async fn an_api_failure_leaves_the_receipt_usable() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let transaction = build_transaction("1", &user);
    let receipt = store.chain.sign(&transaction);
    post_receipt(&user, "app_store", &receipt)
        .await
        .expect_error(503, "store_unavailable");

    store.register_transaction(&transaction).await;
    post_receipt(&user, "app_store", &receipt).await.expect_ok();

    assert_eq!(get_pack_balance(&server, &user).await, 10);
}

#[tokio::test]
async fn sandbox_credits_are_limited() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let mut replies = Vec::new();

    for (transaction_id, quantity) in [("1", 3), ("2", 1)] {
        let mut transaction = build_transaction(transaction_id, &user);
        transaction["environment"] = "Sandbox".into();
        transaction["productId"] = "forwards_100".into();
        transaction["quantity"] = quantity.into();
        let receipt = store.register_transaction(&transaction).await;
        replies.push(post_receipt(&user, "app_store", &receipt).await);
    }

    replies[1].expect_error(422, "sandbox_limit_reached");
    assert_eq!(get_pack_balance(&server, &user).await, 300);
}

#[tokio::test]
async fn notifications_grant_refund_and_restore_a_pack() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let transaction = build_transaction("1", &user);

    let steps = [
        ("ONE_TIME_CHARGE", 10),
        ("TEST", 10),
        ("REFUND", 0),
        ("REFUND_REVERSED", 10),
    ];
    for (sequence_number, (kind, expected_balance)) in (1..).zip(steps) {
        store
            .send_notification(&server, kind, &transaction, sequence_number)
            .await
            .expect_ok();

        assert_eq!(
            get_pack_balance(&server, &user).await,
            expected_balance,
            "{kind}"
        );
    }
}

#[tokio::test]
async fn a_refund_that_arrives_after_its_reversal_is_ignored() {
    let (store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    let transaction = build_transaction("1", &user);

    for (kind, sequence_number) in [
        ("ONE_TIME_CHARGE", 1),
        ("REFUND_REVERSED", 3),
        ("REFUND", 2),
    ] {
        store
            .send_notification(&server, kind, &transaction, sequence_number)
            .await
            .expect_ok();
    }

    assert_eq!(get_pack_balance(&server, &user).await, 10);
}

#[tokio::test]
async fn a_notification_from_another_root_changes_nothing() {
    let (mut store, server) = MockAppStore::start().await;
    let user = server.create_user("Ana").await;
    store.chain = CertificateChain::generate(|_, _| {});

    let transaction = build_transaction("1", &user);
    let reply = store
        .send_notification(&server, "ONE_TIME_CHARGE", &transaction, 1)
        .await;

    reply.expect_error(422, "invalid_notification");
    assert_eq!(get_pack_balance(&server, &user).await, 0);
}
