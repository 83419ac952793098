use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::*;

const EMAIL: &str = "noa@example.com";

async fn request_code(server: &TestServer) -> Reply {
    server
        .guest()
        .post("/auth/codes", json!({ "email": EMAIL }))
        .await
}

/// Requests a code, runs the mail job and returns the code.
async fn receive_code(server: &TestServer) -> String {
    request_code(server).await.expect_ok();
    server.run_due_jobs().await;
    server.read_mailed_code(EMAIL)
}

async fn submit_code(server: &TestServer, code: &str) -> Reply {
    server
        .guest()
        .post("/auth/sessions", json!({ "email": EMAIL, "code": code }))
        .await
}

async fn submit_password(server: &TestServer, email: &str, password: &str) -> Reply {
    server
        .guest()
        .post(
            "/auth/sessions",
            json!({ "email": email, "password": password }),
        )
        .await
}

fn create_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

fn create_client(server: &TestServer, session: &Value) -> ApiClient {
    ApiClient::new(&server.url, session["token"].as_str().map(str::to_owned))
}

#[tokio::test]
async fn a_mailed_code_creates_an_account() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;

    let session = submit_code(&server, &code).await.expect_ok();

    assert_eq!(session["isNewUser"], true);
    let account = create_client(&server, &session)
        .get("/me")
        .await
        .expect_ok();
    assert_eq!(account["email"], EMAIL);
    assert_eq!(account["displayName"], "Traveller");
}

#[tokio::test]
async fn the_job_worker_sends_the_mail() {
    let server = TestServer::start().await;
    server.start_workers();

    request_code(&server).await.expect_ok();

    wait_until(async || !server.services.mail.list_messages(Some(EMAIL)).is_empty()).await;
    submit_code(&server, &server.read_mailed_code(EMAIL))
        .await
        .expect_ok();
}

#[tokio::test]
async fn case_and_surrounding_spaces_name_the_same_account() {
    let server = TestServer::start().await;
    let first = submit_code(&server, &receive_code(&server).await)
        .await
        .expect_ok();
    let body = json!({ "email": " NOA@Example.com ", "code": receive_code(&server).await });

    let second = server
        .guest()
        .post("/auth/sessions", body)
        .await
        .expect_ok();

    assert_eq!(second["user"]["id"], first["user"]["id"]);
    assert_eq!(second["isNewUser"], false);
}

#[tokio::test]
async fn the_mail_is_in_the_requested_language() {
    let server = TestServer::start().await;
    let body = json!({ "email": EMAIL, "language": "he" });

    server.guest().post("/auth/codes", body).await.expect_ok();
    server.run_due_jobs().await;

    assert!(
        server.services.mail.list_messages(Some(EMAIL))[0]
            .text
            .contains("קוד הכניסה")
    );
}

#[tokio::test]
async fn the_mail_language_defaults_to_accept_language() {
    let server = TestServer::start().await;
    let request = server.guest().build_request(Method::POST, "/auth/codes");
    let request = request.header("Accept-Language", "fr, iw-IL;q=0.9, en;q=0.8");

    send_request(request.json(&json!({ "email": EMAIL })))
        .await
        .expect_ok();
    server.run_due_jobs().await;

    assert!(
        server.services.mail.list_messages(Some(EMAIL))[0]
            .subject
            .contains("קוד הכניסה")
    );
}

#[tokio::test]
async fn a_used_code_fails() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;
    submit_code(&server, &code).await.expect_ok();

    submit_code(&server, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn an_expired_code_fails() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;
    server
        .execute_sql("UPDATE mail_codes SET expires_at = expires_at - interval '10 min'")
        .await;

    submit_code(&server, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn a_new_request_invalidates_the_previous_code() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;
    request_code(&server).await.expect_ok();

    submit_code(&server, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn the_fifth_attempt_succeeds() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;
    for _ in 0..4 {
        submit_code(&server, create_wrong_code(&code))
            .await
            .expect_error(401, "invalid_code");
    }

    submit_code(&server, &code).await.expect_ok();
}

#[tokio::test]
async fn the_sixth_attempt_fails_on_any_process() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;
    join_all((0..5).map(|_| submit_code(&server, create_wrong_code(&code)))).await;

    submit_code(&server.start_peer().await, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn concurrent_uses_of_one_code_give_one_session() {
    let server = TestServer::start().await;
    let peer = server.start_peer().await;
    let code = receive_code(&server).await;

    let replies = join_all([&server, &peer, &server, &peer].map(|to| submit_code(to, &code))).await;

    let mut statuses: Vec<u16> = replies.iter().map(|reply| reply.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 401, 401, 401]);
}

#[tokio::test]
async fn the_resend_limit_holds_across_processes() {
    let server = TestServer::start().await;
    for _ in 0..5 {
        request_code(&server).await.expect_ok();
    }

    let reply = request_code(&server.start_peer().await).await;

    reply.expect_error(429, "too_many_codes");
    assert!(reply.headers.contains_key("retry-after"));
}

#[tokio::test]
async fn the_resend_limit_ends_with_its_window() {
    let server = TestServer::start().await;
    join_all((0..6).map(|_| request_code(&server))).await;
    server
        .execute_sql("UPDATE attempt_counters SET expires_at = expires_at - interval '15 min'")
        .await;

    request_code(&server).await.expect_ok();
}

#[tokio::test]
async fn the_mail_arrives_after_an_smtp_outage() {
    let server = TestServer::start().await;
    server.services.mail.set_available(false);
    request_code(&server).await.expect_ok();
    server.run_due_jobs().await;
    assert!(server.services.mail.refusal_count() > 0);

    server.services.mail.set_available(true);
    server.run_delayed_jobs().await;

    submit_code(&server, &server.read_mailed_code(EMAIL))
        .await
        .expect_ok();
}

#[tokio::test]
async fn retries_during_an_smtp_outage_use_up_no_resends() {
    let server = TestServer::start().await;
    server.services.mail.set_available(false);
    for _ in 0..8 {
        request_code(&server).await.expect_ok();
        server.run_due_jobs().await;
    }

    server.services.mail.set_available(true);
    let code = receive_code(&server).await;
    server.run_delayed_jobs().await;

    assert_eq!(server.services.mail.list_messages(Some(EMAIL)).len(), 1);
    submit_code(&server, &code).await.expect_ok();
}

#[tokio::test]
async fn the_code_is_in_no_table_and_no_log() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;
    submit_code(&server, create_wrong_code(&code)).await;

    // Six digits can occur by chance inside a timestamp or an id, so only whole values count.
    let pattern = format!(r"(^|[^.\w-]){code}([^\w-]|$)");
    assert_eq!(server.find_tables_matching(&pattern).await, [""; 0]);
    assert!(!regex::Regex::new(&pattern).unwrap().is_match(&read_logs()));
}

#[tokio::test]
async fn a_malformed_address_is_refused_by_name() {
    let server = TestServer::start().await;

    let reply = server
        .guest()
        .post("/auth/codes", json!({ "email": "noa" }))
        .await;

    assert_eq!(reply.expect_error(422, "invalid_input")["field"], "email");
}

#[tokio::test]
async fn a_signed_out_token_is_401() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;

    user.delete("/auth/sessions/current").await.expect_ok();

    user.get("/me").await.expect_error(401, "unauthorized");
    user.get("/continents")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_password_signs_in_once_it_is_set() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    user.put("/me/password", json!({ "password": "café סיסמה" }))
        .await
        .expect_ok();

    let session = submit_password(&server, &user.email, "cafe\u{301} סיסמה")
        .await
        .expect_ok();

    assert_eq!(session["user"]["hasPassword"], true);
}

#[tokio::test]
async fn a_wrong_password_and_an_unknown_address_get_the_same_reply() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    user.put("/me/password", json!({ "password": "correct password" }))
        .await
        .expect_ok();

    let wrong_password = submit_password(&server, &user.email, "wrong password").await;
    let unknown_address = submit_password(&server, EMAIL, "wrong password").await;

    wrong_password.expect_error(401, "invalid_credentials");
    assert_eq!(wrong_password.text(), unknown_address.text());
}

#[tokio::test]
async fn the_eleventh_password_attempt_is_refused() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    user.put("/me/password", json!({ "password": "correct password" }))
        .await
        .expect_ok();
    join_all((0..10).map(|_| submit_password(&server, &user.email, "wrong password"))).await;

    let reply = submit_password(&server, &user.email, "correct password").await;

    reply.expect_error(429, "too_many_attempts");
}

#[tokio::test]
async fn a_password_change_ends_the_other_sessions() {
    let server = TestServer::start().await;
    let user = server.create_user("Noa").await;
    let other_phone = server.create_session(&user).await;

    user.put("/me/password", json!({ "password": "a new password" }))
        .await
        .expect_ok();

    other_phone
        .get("/me")
        .await
        .expect_error(401, "unauthorized");
    user.get("/me").await.expect_ok();
}

#[tokio::test]
async fn a_suspended_account_cannot_sign_in() {
    let server = TestServer::start().await;
    submit_code(&server, &receive_code(&server).await)
        .await
        .expect_ok();
    server
        .execute_sql("UPDATE users SET suspended_at = now()")
        .await;

    submit_code(&server, &receive_code(&server).await)
        .await
        .expect_error(403, "account_suspended");
}
