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

async fn submit_code(server: &TestServer, code: &str) -> Reply {
    server
        .guest()
        .post("/auth/sessions", json!({ "email": EMAIL, "code": code }))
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
    let code = server.receive_code(EMAIL).await;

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
    let first = submit_code(&server, &server.receive_code(EMAIL).await)
        .await
        .expect_ok();
    let body = json!({ "email": " NOA@Example.com ", "code": server.receive_code(EMAIL).await });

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
    let code = server.receive_code(EMAIL).await;
    submit_code(&server, &code).await.expect_ok();

    submit_code(&server, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn an_expired_code_fails() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;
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
    let code = server.receive_code(EMAIL).await;
    request_code(&server).await.expect_ok();

    submit_code(&server, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn the_fifth_attempt_succeeds() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;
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
    let code = server.receive_code(EMAIL).await;
    join_all((0..5).map(|_| submit_code(&server, create_wrong_code(&code)))).await;

    submit_code(&server.start_peer().await, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn concurrent_uses_of_one_code_give_one_session() {
    let server = TestServer::start().await;
    let peer = server.start_peer().await;
    let code = server.receive_code(EMAIL).await;

    let replies = join_all([&server, &peer, &server, &peer].map(|to| submit_code(to, &code))).await;

    assert_eq!(sort_statuses(&replies), [200, 401, 401, 401]);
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
    let code = server.receive_code(EMAIL).await;
    server.run_delayed_jobs().await;

    assert_eq!(server.services.mail.list_messages(Some(EMAIL)).len(), 1);
    submit_code(&server, &code).await.expect_ok();
}

#[tokio::test]
async fn the_code_is_in_no_table_and_no_log() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;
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
async fn a_suspended_account_cannot_sign_in() {
    let server = TestServer::start().await;
    submit_code(&server, &server.receive_code(EMAIL).await)
        .await
        .expect_ok();
    server
        .execute_sql("UPDATE users SET suspended_at = now()")
        .await;

    submit_code(&server, &server.receive_code(EMAIL).await)
        .await
        .expect_error(403, "account_suspended");
}
