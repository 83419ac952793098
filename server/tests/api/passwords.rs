use futures_util::future::join_all;
use serde_json::json;

use crate::support::*;

async fn submit_password(server: &TestServer, email: &str, password: &str) -> Reply {
    server
        .guest()
        .post(
            "/auth/sessions",
            json!({ "email": email, "password": password }),
        )
        .await
}

#[tokio::test]
async fn a_password_signs_in_once_it_is_set() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    server.set_password(&user, "café סיסמה").await;

    let session = submit_password(&server, &user.email, "cafe\u{301} סיסמה")
        .await
        .expect_ok();

    assert_eq!(session["user"]["hasPassword"], true);
}

#[tokio::test]
async fn a_wrong_password_and_an_unknown_address_get_the_same_reply() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    server.set_password(&user, "correct password").await;

    let wrong_password = submit_password(&server, &user.email, "wrong password").await;
    let unknown_address = submit_password(&server, "nobody@example.com", "wrong password").await;

    wrong_password.expect_error(401, "invalid_credentials");
    assert_eq!(wrong_password.text(), unknown_address.text());
}

#[tokio::test]
async fn the_eleventh_password_attempt_is_refused() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    server.set_password(&user, "correct password").await;
    join_all((0..10).map(|_| submit_password(&server, &user.email, "wrong password"))).await;

    let reply = submit_password(&server, &user.email, "correct password").await;

    reply.expect_error(429, "too_many_attempts");
}

#[tokio::test]
async fn a_password_change_ends_the_other_sessions() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let other_phone = server.create_session(&user).await;

    server.set_password(&user, "a new password").await;

    other_phone
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    user.get("/me").await.expect_ok();
}

#[tokio::test]
async fn a_short_password_is_refused_with_the_limit() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;

    let reply = user
        .put(
            "/me/password",
            json!({ "password": "1234567", "code": "000000" }),
        )
        .await;

    let error = reply.expect_error(422, "invalid_input");
    assert_eq!(
        error["message"],
        "password must be 8 to 128 characters, got 7"
    );
}

#[tokio::test]
async fn a_session_alone_cannot_set_a_password() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;

    let reply = user
        .put("/me/password", json!({ "password": "a password" }))
        .await;

    assert_eq!(reply.expect_error(422, "invalid_input")["field"], "code");
}

#[tokio::test]
async fn the_code_of_another_address_leaves_the_password_unchanged() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    server.set_password(&user, "old password").await;
    let code = server.receive_code("other@example.com").await;

    let reply = user
        .put(
            "/me/password",
            json!({ "password": "new password", "code": code }),
        )
        .await;

    reply.expect_error(403, "invalid_code");
    submit_password(&server, &user.email, "old password")
        .await
        .expect_ok();
}

#[tokio::test]
async fn a_code_sets_one_password() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let body = json!({ "password": "a password", "code": server.receive_code(&user.email).await });
    user.put("/me/password", body.clone()).await.expect_ok();

    let reply = user.put("/me/password", body).await;

    reply.expect_error(403, "invalid_code");
}
