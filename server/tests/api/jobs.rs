use std::time::Duration;

use fondmap_server::jobs::Job;
use fondmap_server::jobs::queue::{enqueue_job, enqueue_recurring_job};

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
