//! Runs queued and recurring jobs.

use std::sync::Arc;
use std::time::Duration;

use anyhow::bail;
use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use tokio::sync::Notify;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::jobs::RECURRING_JOBS;
use crate::jobs::queue::{Queue, QueuedJob, enqueue_recurring_job};
use crate::state::AppState;

/// For each queue.
const MAX_CONCURRENT_JOBS: usize = 16;
/// A worker fetches jobs and sends heartbeats on connections of its own, so that busy requests
/// cannot delay its heartbeats. The jobs themselves use the shared pool.
const WORKER_POOL_SIZE: u32 = 4;
/// NOTIFY announces new jobs. Delayed and recovered jobs are found by polling.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(3);
/// The jobs of a worker that misses this many heartbeats go back on the queue.
const MAX_MISSED_HEARTBEATS: u32 = 5;
const RESTART_DELAY: Duration = Duration::from_secs(1);
const SCHEDULE_INTERVAL: Duration = Duration::from_secs(60);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// Returns after `shutdown` is cancelled and the jobs in progress have finished.
pub async fn run_workers(state: Arc<AppState>, shutdown: CancellationToken) -> anyhow::Result<()> {
    // apalis fetches whenever its task wakes, so workers that shared a task would wake each other.
    let mut workers = JoinSet::new();
    for queue in Queue::ALL {
        workers.spawn(supervise_worker(state.clone(), queue, shutdown.clone()));
    }
    tokio::join!(
        workers.join_all(),
        shutdown.run_until_cancelled(schedule_recurring_jobs(&state)),
    );
    Ok(())
}

/// A database error ends an apalis worker, so it is restarted until shutdown.
async fn supervise_worker(state: Arc<AppState>, queue: Queue, shutdown: CancellationToken) {
    while !shutdown.is_cancelled() {
        if let Err(error) = run_worker(state.clone(), queue, shutdown.clone()).await {
            tracing::warn!(?queue, %error, "job worker stopped");
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

async fn run_worker(
    state: Arc<AppState>,
    queue: Queue,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    let pool = state
        .pool
        .options()
        .clone()
        .max_connections(WORKER_POOL_SIZE)
        .connect_lazy_with((*state.pool.connect_options()).clone());
    let config = Config::default()
        .queue(queue.name())
        // apalis sends no heartbeat while it holds fetched jobs that wait for a free slot.
        .batch_size(1)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS as usize);
    let backend = PostgresStorage::<QueuedJob>::new(&pool)
        .with_config(config)
        .with_pubsub()
        .poll_with_interval(POLL_INTERVAL);
    let heartbeats = Arc::new(Notify::new());
    let worker = WorkerBuilder::new(format!("worker-{}", Uuid::new_v4()))
        .backend(backend)
        .concurrency(MAX_CONCURRENT_JOBS)
        .data(state)
        .on_event({
            let heartbeats = heartbeats.clone();
            move |_, event| {
                if matches!(event, Event::HeartBeat) {
                    heartbeats.notify_one();
                }
            }
        })
        .build(handle_job);
    let stop_signal = shutdown.clone();
    let run = worker.run_until(async move {
        stop_signal.cancelled().await;
        Ok::<(), WorkerError>(())
    });
    tokio::select! {
        result = run => Ok(result?),
        result = watch_heartbeats(&heartbeats) => result,
        () = async { shutdown.cancelled().await; tokio::time::sleep(SHUTDOWN_TIMEOUT).await } => Ok(()),
    }
}

/// Fails when heartbeats stop. After a failover, a worker can wait forever on a silent connection.
async fn watch_heartbeats(heartbeats: &Notify) -> anyhow::Result<()> {
    let timeout = HEARTBEAT_INTERVAL * MAX_MISSED_HEARTBEATS;
    while tokio::time::timeout(timeout, heartbeats.notified())
        .await
        .is_ok()
    {}
    bail!("no heartbeat for {timeout:?}")
}

/// Each job gets a task of its own, so jobs run in parallel and a panic does not end the worker.
async fn handle_job(job: QueuedJob, state: Data<Arc<AppState>>) -> ApiResult<()> {
    let task = tokio::spawn(async move { job.run(&state).await });
    task.await.map_err(ApiError::internal)?
}

async fn schedule_recurring_jobs(state: &AppState) {
    let mut timer = tokio::time::interval(SCHEDULE_INTERVAL);
    loop {
        timer.tick().await;
        for (job, interval) in RECURRING_JOBS {
            if let Err(error) = enqueue_recurring_job(&state.pool, job.clone(), *interval).await {
                tracing::warn!(?job, %error, "cannot enqueue recurring job");
            }
        }
    }
}
