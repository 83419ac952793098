use std::sync::Arc;
use std::time::Duration;

use fondmap_dev::fixture_link_fetcher::FixtureLinkFetcher;
use fondmap_links::FetchResponse;
use fondmap_server::jobs::Job;
use fondmap_server::jobs::queue::{enqueue_job, enqueue_recurring_job};
use serde_json::json;

use crate::support::*;

async fn count_rows(server: &TestServer, query: &'static str) -> i64 {
    sqlx::query_scalar(query)
        .fetch_one(&server.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn a_worker_runs_recurring_jobs() {
    let server = TestServer::start().await;
    server.create_user("Ana").await;
    server
        .execute_sql("UPDATE sessions SET expires_at = now()")
        .await;

    server.start_workers();

    wait_until(async || count_rows(&server, "SELECT count(*) FROM sessions").await == 0).await;
}

#[tokio::test]
async fn a_recurring_job_is_enqueued_once_per_interval() {
    let server = TestServer::start().await;
    let interval = Duration::from_secs(u32::MAX.into());
    let enqueue = || enqueue_recurring_job(&server.pool, Job::DeleteExpiredRows, interval);

    tokio::try_join!(enqueue(), enqueue(), enqueue()).unwrap();

    assert_eq!(
        count_rows(&server, "SELECT count(*) FROM apalis.jobs").await,
        1
    );
}

#[tokio::test]
async fn a_failed_job_is_retried_after_a_delay() {
    let server = TestServer::start().await;
    server
        .execute_sql("ALTER TABLE sessions RENAME TO unavailable_sessions")
        .await;
    enqueue_job(
        &mut server.pool.acquire().await.unwrap(),
        Job::DeleteExpiredRows,
    )
    .await
    .unwrap();

    server.run_due_jobs().await;

    let query = "SELECT count(*) FROM apalis.jobs WHERE status = 'Pending'
        AND run_at > (SELECT max(done_at) FROM apalis.jobs)";
    assert_eq!(count_rows(&server, query).await, 1);
}

/// Queues more forwards than a worker runs at one time, on a server whose fetcher never answers.
async fn start_server_with_stalled_forwards() -> TestServer {
    let fetcher = FixtureLinkFetcher::default().with_delayed_response(
        "",
        Duration::from_secs(3600),
        FetchResponse::default(),
    );
    let server =
        TestServer::start_with(|_| {}, |state| state.link_fetcher = Arc::new(fetcher)).await;
    for number in 0..20 {
        let user = server.create_user("Sam").await;
        let url = format!("https://www.instagram.com/p/Post{number}/");
        user.post("/forwards", json!({ "url": url }))
            .await
            .expect_ok();
    }
    server
}

#[tokio::test]
async fn a_worker_with_no_free_slot_keeps_sending_heartbeats() {
    let server = start_server_with_stalled_forwards().await;

    server.start_workers();

    let query = "SELECT count(*) FROM apalis.workers WHERE worker_type = 'fondmap_forwards'
        AND last_seen > (SELECT max(lock_at) FROM apalis.jobs WHERE lock_by = workers.id) + '4s'";
    wait_until(async || count_rows(&server, query).await > 0).await;
}

#[tokio::test]
async fn stalled_link_fetches_do_not_delay_mail() {
    let server = start_server_with_stalled_forwards().await;
    let body = json!({ "email": "dana@example.com" });
    server.guest().post("/auth/codes", body).await.expect_ok();

    server.start_workers();

    wait_until(async || server.services.mail.list_messages(None).len() == 1).await;
    let query = "SELECT count(*) FROM forward_jobs WHERE is_finished";
    assert_eq!(count_rows(&server, query).await, 0);
}
