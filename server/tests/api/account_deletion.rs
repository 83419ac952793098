use fondmap_server::models::map::Visibility;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::*;

const UNIQUE_TEXT: &str = "Zanzibarqx";

async fn submit_form(server: &TestServer, fields: &[(&str, &str)]) -> Reply {
    send_request(
        server
            .guest()
            .build_request(Method::POST, "/account/delete")
            .form(fields),
    )
    .await
}

async fn receive_deletion_code(server: &TestServer, email: &str) -> String {
    assert_eq!(submit_form(server, &[("email", email)]).await.status, 200);
    server.run_due_jobs().await;
    server.read_mailed_code(email)
}

/// Gives the user rows in every area, and makes another user interact with their content.
async fn create_user_with_data(server: &TestServer) -> (TestUser, TestUser) {
    let user = server.create_creator(UNIQUE_TEXT).await;
    let other_user = server.create_creator("Inês").await;
    let map = server
        .create_map_in(&user, Visibility::Public, UNIQUE_TEXT, "PT")
        .await;
    let place_id = server.add_place(&map, UNIQUE_TEXT, PORTO).await;
    server.add_photo(&map, place_id).await;
    let other_map = server.create_map(&other_user, Visibility::Public).await;
    let other_place_id = server.add_place(&other_map, "Majestic", PORTO).await;
    server.add_photo(&other_map, other_place_id).await;

    for (actor, creator, map, place_id) in [
        (&user, &other_user, &other_map, other_place_id),
        (&other_user, &user, &map, place_id),
    ] {
        actor
            .sync_operations(&[build_operation("save_map", map.id)])
            .await;
        actor
            .put(&format!("/places/{place_id}/like"), json!({}))
            .await
            .expect_ok();
        actor
            .put(&format!("/users/{}/follow", creator.id), json!({}))
            .await
            .expect_ok();
        let comment = json!({ "text": UNIQUE_TEXT });
        actor
            .post(&format!("/places/{place_id}/comments"), comment)
            .await
            .expect_ok();
    }
    user.sync_operations(&[build_operation("add_visit", other_place_id)])
        .await;
    let forward =
        json!({ "url": "https://www.instagram.com/p/AbCdEfGhIjK/", "caption": UNIQUE_TEXT });
    user.post("/forwards", forward).await.expect_ok();
    server.set_password(&user, "a password").await;
    server.receive_code(&user.email).await;
    (user, other_user)
}

async fn list_object_keys(server: &TestServer, user_id: Uuid) -> Vec<String> {
    let keys = server.state.object_store.list_keys("").await.unwrap();
    keys.into_iter()
        .filter(|key| key.contains(&user_id.to_string()))
        .collect()
}

#[tokio::test]
async fn deletion_hides_everything_before_the_purge() {
    let server = TestServer::start().await;
    let user = server.create_creator("Noa").await;
    let map = server.create_map(&user, Visibility::Public).await;
    let other_phone = server.create_session(&user).await;

    user.delete("/me").await.expect_ok();

    other_phone
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    for path in [format!("/maps/{}", map.id), format!("/users/{}", user.id)] {
        server
            .guest()
            .get(&path)
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn no_table_and_no_object_holds_anything_of_the_user_after_the_purge() {
    let server = TestServer::start().await;
    let (user, other_user) = create_user_with_data(&server).await;
    let pattern = format!("(?i){}|{}|{UNIQUE_TEXT}", user.id, user.email);
    assert!(server.find_tables_matching(&pattern).await.len() > 10);
    assert_eq!(list_object_keys(&server, user.id).await.len(), 2);

    user.delete("/me").await.expect_ok();
    server.run_due_jobs().await;

    assert_eq!(server.find_tables_matching(&pattern).await, [""; 0]);
    assert_eq!(list_object_keys(&server, user.id).await, [""; 0]);
    assert_eq!(list_object_keys(&server, other_user.id).await.len(), 2);
}

#[tokio::test]
async fn the_purge_removes_the_record_of_a_recent_upload() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let request = user.build_request(Method::PUT, "/me/avatar");
    send_request(request.multipart(build_photo_form()))
        .await
        .expect_ok();

    user.delete("/me").await.expect_ok();
    server.run_due_jobs().await;

    assert_eq!(
        server.find_tables_matching(&user.id.to_string()).await,
        [""; 0]
    );
}

#[tokio::test]
async fn a_new_account_with_the_same_address_survives_the_purge() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    server
        .execute_sql("UPDATE users SET deleted_at = now()")
        .await;
    let body = json!({ "email": user.email, "code": server.receive_code(&user.email).await });
    let session = server
        .guest()
        .post("/auth/sessions", body)
        .await
        .expect_ok();

    fondmap_server::jobs::Job::PurgeDeletedAccounts
        .run(&server.state)
        .await
        .unwrap();

    let new_user = ApiClient::new(&server.url, session["token"].as_str().map(str::to_owned));
    assert_ne!(new_user.get("/me").await.expect_ok()["id"], json!(user.id));
}

#[tokio::test]
async fn the_web_page_deletes_an_account_with_a_mailed_code() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let code = receive_deletion_code(&server, &user.email).await;

    let reply = submit_form(&server, &[("email", &user.email), ("code", &code)]).await;

    assert!(reply.text().contains("Your account was deleted"));
    user.get("/me").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_sign_in_code_does_not_delete_an_account() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let code = server.receive_code(&user.email).await;

    let reply = submit_form(&server, &[("email", &user.email), ("code", &code)]).await;

    assert!(reply.text().contains("That code is wrong"));
    user.get("/me").await.expect_ok();
}

#[tokio::test]
async fn the_page_does_not_reveal_whether_an_address_has_an_account() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let unknown_email = "nobody@example.com";

    let known_page = submit_form(&server, &[("email", &user.email)]).await.text();
    let unknown_page = submit_form(&server, &[("email", unknown_email)])
        .await
        .text();

    assert_eq!(known_page.replace(&user.email, unknown_email), unknown_page);
}

#[tokio::test]
async fn a_malformed_address_stays_in_the_form_as_text() {
    let server = TestServer::start().await;

    let reply = submit_form(&server, &[("email", "\"><b>noa")]).await;

    assert_eq!(reply.status, 422);
    assert!(reply.text().contains("noa") && !reply.text().contains("<b>noa"));
}

#[tokio::test]
async fn the_page_is_right_to_left_in_hebrew() {
    let server = TestServer::start().await;

    let page = server.guest().get("/account/delete?lang=he").await.text();

    assert!(page.contains(r#"dir="rtl""#) && page.contains("מחיקת החשבון"));
}
