use reqwest::Method;

use crate::support::*;

async fn start_with_variables(values: &[(&str, &str)]) -> TestServer {
    let configure = |variables: &mut fondmap_server::config::Variables| {
        for (name, value) in values {
            variables.set(name, value);
        }
    };
    TestServer::start_with(configure, |_| {}).await
}

/// Sends an invalid sign-in request, which spends all that a limit of 1 point a second allows.
async fn send_sign_in(server: &TestServer, forwarded_for: &str) -> Reply {
    let request = server.guest().build_request(Method::POST, "/auth/codes");
    send_request(request.header("X-Forwarded-For", forwarded_for).body("{}")).await
}

/// Blocks every query on `countries` until the returned transaction ends.
async fn lock_countries(server: &TestServer) -> sqlx::PgTransaction<'static> {
    let mut transaction = server.pool.begin().await.unwrap();
    sqlx::raw_sql("LOCK TABLE countries")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

#[tokio::test]
async fn a_forwarded_address_does_not_lift_the_limit_without_a_trusted_proxy() {
    let server = start_with_variables(&[("RATE_LIMIT_POINTS", "1")]).await;
    send_sign_in(&server, "203.0.113.1")
        .await
        .expect_error(422, "invalid_input");

    let reply = send_sign_in(&server, "203.0.113.2").await;

    reply.expect_error(429, "rate_limited");
    assert!(reply.headers.contains_key("retry-after"));
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let values = [
        ("RATE_LIMIT_POINTS", "1"),
        ("TRUSTED_PROXIES", "127.0.0.1/32"),
    ];
    let server = start_with_variables(&values).await;
    send_sign_in(&server, "203.0.113.1")
        .await
        .expect_error(422, "invalid_input");

    send_sign_in(&server, "203.0.113.2")
        .await
        .expect_error(422, "invalid_input");
    send_sign_in(&server, "203.0.113.1")
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn a_request_beyond_the_concurrency_limit_is_refused_and_not_queued() {
    let server = start_with_variables(&[("MAX_CONCURRENT_REQUESTS", "1")]).await;
    let lock = lock_countries(&server).await;
    let guest = server.guest();
    let blocked_request = tokio::spawn(async move { guest.get("/countries").await });
    let waiting_query = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until(async || {
        sqlx::query(waiting_query)
            .fetch_optional(&server.pool)
            .await
            .unwrap()
            .is_some()
    })
    .await;

    let reply = server.guest().get("/flags/PT").await;

    reply.expect_error(503, "overloaded");
    assert!(reply.headers.contains_key("retry-after"));
    lock.rollback().await.unwrap();
    blocked_request.await.unwrap().expect_ok();
}

#[tokio::test]
async fn a_request_that_the_database_never_answers_times_out() {
    let server = start_with_variables(&[("REQUEST_TIMEOUT_SECONDS", "1")]).await;
    let _lock = lock_countries(&server).await;

    server
        .guest()
        .get("/countries")
        .await
        .expect_error(503, "request_timeout");
}

#[tokio::test]
async fn a_multipart_content_type_does_not_extend_the_timeout() {
    let server = start_with_variables(&[("REQUEST_TIMEOUT_SECONDS", "1")]).await;
    let _lock = lock_countries(&server).await;
    let request = server.guest().build_request(Method::GET, "/countries");

    let reply = send_request(request.header("Content-Type", "multipart/form-data")).await;

    reply.expect_error(503, "request_timeout");
}
