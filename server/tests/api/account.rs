use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};

use crate::support::*;

#[tokio::test]
async fn a_profile_update_keeps_absent_fields() {
    let server = TestServer::start().await;
    let user = server.create_creator("Noa").await;

    let account = user
        .patch("/me", json!({ "displayName": " נועה " }))
        .await
        .expect_ok();

    assert_eq!(
        (&account["displayName"], &account["bio"]),
        (&json!("נועה"), &json!("A bio."))
    );
}

#[tokio::test]
async fn an_empty_bio_removes_it() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    user.patch("/me", json!({ "bio": "Hello" }))
        .await
        .expect_ok();

    let account = user.patch("/me", json!({ "bio": "" })).await.expect_ok();

    assert_eq!(account["bio"], Value::Null);
}

#[tokio::test]
async fn accepting_the_terms_again_keeps_the_first_time() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;

    let first = user.put("/me/terms", json!({})).await.expect_ok();
    let second = user.put("/me/terms", json!({})).await.expect_ok();

    assert!(first["termsAcceptedAt"].is_string());
    assert_eq!(second["termsAcceptedAt"], first["termsAcceptedAt"]);
}

#[tokio::test]
async fn the_export_holds_the_account_its_maps_and_its_library() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let map = server.create_map(&user, Visibility::Private).await;
    let place_id = server.add_place(&map, "Majestic", PORTO).await;
    user.sync_operations(&[build_operation("add_visit", place_id)])
        .await;

    let export = user.get("/me/export").await.expect_ok();

    assert_eq!(export["account"]["email"], user.email);
    assert_eq!(
        export["maps"][0]["places"][0]["note"],
        "A note on Majestic."
    );
    assert_eq!(collect_strings(&export["visits"], "name"), ["Majestic"]);
}

#[tokio::test]
async fn the_export_holds_no_password_hash_and_no_note_of_another_user() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Inês").await, Visibility::Public)
        .await;
    let place_id = server.add_place(&map, "Majestic", PORTO).await;
    let user = server.create_user("Noa").await;
    user.sync_operations(&[build_operation("save_place", place_id)])
        .await;
    server.set_password(&user, "a password").await;

    let export = user.get("/me/export").await.expect_ok().to_string();

    assert!(
        !export.contains("argon2") && !export.contains("A note on"),
        "{export}"
    );
}
