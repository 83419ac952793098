//! A crash is simulated by aborting a job's task, which runs none of its remaining code.

use std::time::Duration;

use fondmap_server::jobs::Job;

use super::*;
use crate::support::wait_until;

fn parse_job(job: &Value) -> Job {
    Job::RunForward {
        id: job["id"].as_str().unwrap().parse().unwrap(),
    }
}

/// Starts a server on the same database whose fetcher never answers.
async fn start_stalled_peer(server: &TestServer) -> TestServer {
    let fetcher = FixtureLinkFetcher::default().with_delayed_response(
        "",
        Duration::from_secs(3600),
        FetchResponse::default(),
    );
    TestServer::start_on(
        server.services.clone(),
        |_| {},
        |state| state.link_fetcher = Arc::new(fetcher),
    )
    .await
}

async fn sum_attempts(server: &TestServer) -> i64 {
    sqlx::query_scalar("SELECT sum(attempt_count) FROM forward_jobs")
        .fetch_one(&server.pool)
        .await
        .unwrap()
}

async fn kill_job_while_fetching(server: &TestServer, job: &Value) {
    let peer = start_stalled_peer(server).await;
    let (state, job) = (peer.state.clone(), parse_job(job));
    let earlier_attempt_count = sum_attempts(server).await;
    let task = tokio::spawn(async move { job.run(&state).await });
    wait_until(async || sum_attempts(server).await > earlier_attempt_count).await;
    task.abort();
}

async fn pass_utc_midnight(server: &TestServer) {
    server
        .execute_sql("UPDATE credit_charges SET free_day = free_day - 1")
        .await;
}

#[tokio::test]
async fn another_worker_finishes_the_job_of_a_crashed_process_and_charges_once() {
    let (server, user) = start_server().await;
    let job = submit_link(&user, &build_post_link(1)).await;
    let peer = start_stalled_peer(&server).await;
    let worker = tokio::spawn(fondmap_server::jobs::worker::run_workers(
        peer.state.clone(),
        peer.shutdown.clone(),
    ));
    wait_until(async || reload_job(&user, &job).await["status"] == "fetching").await;
    worker.abort();
    assert!(worker.await.unwrap_err().is_cancelled());

    server
        .execute_sql("UPDATE apalis.workers SET last_seen = now() - interval '1 hour'")
        .await;
    server.start_workers();
    wait_until(async || reload_job(&user, &job).await["status"] == "ready").await;
    assert_eq!(get_usage(&user).await, (1, 0));
}

#[tokio::test]
async fn a_killed_job_that_runs_twice_more_returns_its_pack_credit_once() {
    let (server, user) = start_server().await;
    use_free_forwards(&server, &user).await;
    grant_pack(&server, &user, 10).await;
    forward_link(&server, &user, &build_post_link(1)).await;
    let job = submit_link(&user, PRIVATE_POST_LINK).await;
    kill_job_while_fetching(&server, &job).await;
    assert_eq!(get_usage(&user).await, (3, 8));

    let run = parse_job(&job);
    tokio::try_join!(run.run(&server.state), run.run(&server.state)).unwrap();
    assert_eq!(get_usage(&user).await, (3, 9));
}

#[tokio::test]
async fn a_job_killed_before_midnight_returns_its_credit_to_the_earlier_day() {
    let (server, user) = start_server().await;
    let job = submit_link(&user, PRIVATE_POST_LINK).await;
    kill_job_while_fetching(&server, &job).await;
    pass_utc_midnight(&server).await;
    submit_link(&user, &build_post_link(1)).await;

    assert_eq!(finish_job(&server, &user, &job).await["status"], "failed");
    assert_eq!(get_usage(&user).await, (1, 0));
}

#[tokio::test]
async fn a_job_killed_before_midnight_is_not_charged_again_after_it() {
    let (server, user) = start_server().await;
    let job = submit_link(&user, &build_post_link(1)).await;
    kill_job_while_fetching(&server, &job).await;
    pass_utc_midnight(&server).await;

    assert_eq!(finish_job(&server, &user, &job).await["status"], "ready");
    assert_eq!(get_usage(&user).await, (0, 0));
}

#[tokio::test]
async fn a_job_that_keeps_crashing_fails_and_returns_its_credit() {
    let (server, user) = start_server().await;
    let job = submit_link(&user, &build_post_link(1)).await;
    for _ in 0..3 {
        kill_job_while_fetching(&server, &job).await;
    }
    assert_eq!(
        finish_job(&server, &user, &job).await["errorCode"],
        "forward_incomplete"
    );
    assert_eq!(get_usage(&user).await, (0, 0));
}

#[tokio::test]
async fn an_overdue_job_fails_and_a_recent_one_is_left_alone() {
    let (server, user) = start_server().await;
    let overdue_job = submit_link(&user, &build_post_link(1)).await;
    server
        .execute_sql("UPDATE forward_jobs SET created_at = now() - interval '11 minutes'")
        .await;
    let recent_job = submit_link(&user, &build_post_link(2)).await;

    Job::FailOverdueForwards.run(&server.state).await.unwrap();
    assert_eq!(reload_job(&user, &overdue_job).await["status"], "failed");
    assert_eq!(reload_job(&user, &recent_job).await["status"], "queued");
    assert_eq!(get_usage(&user).await, (1, 0));
}
