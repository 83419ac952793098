//! Puts jobs on the queue and retries the ones that fail.

use std::time::Duration;

use apalis::prelude::TaskBuilder;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};
use crate::jobs::Job;
use crate::state::AppState;

/// Each queue has a worker of its own, so a slow website or SMTP server delays only its own jobs.
#[derive(Clone, Copy, Debug)]
pub enum Queue {
    General,
    Mail,
    Forwards,
}

impl Queue {
    pub const ALL: [Self; 3] = [Self::General, Self::Mail, Self::Forwards];

    /// Stored with each job, so a name never changes.
    pub fn name(self) -> &'static str {
        match self {
            Self::General => "fondmap",
            Self::Mail => "fondmap_mail",
            Self::Forwards => "fondmap_forwards",
        }
    }
}

/// With delays that double from 2 seconds, the last retry starts after about 4.5 hours.
const MAX_RETRY_COUNT: u32 = 13;

/// apalis retries at once, so a failed job is enqueued again with a delay instead.
#[derive(Debug, Serialize, Deserialize)]
pub struct QueuedJob {
    pub job: Job,
    retry_count: u32,
}

impl QueuedJob {
    /// Returns an error only when the retry cannot be enqueued.
    pub async fn run(self, state: &AppState) -> ApiResult<()> {
        let Err(error) = self.job.run(state).await else {
            return Ok(());
        };
        let cause = format!("{error:#}");
        if self.retry_count >= MAX_RETRY_COUNT {
            tracing::error!(job = ?self.job, cause, "job failed and will not be retried");
            return Ok(());
        }
        tracing::warn!(job = ?self.job, retry_count = self.retry_count, cause, "job failed");
        let retry = Self {
            job: self.job,
            retry_count: self.retry_count + 1,
        };
        let delay = Duration::from_secs(1 << retry.retry_count);
        let mut connection = state.pool.acquire().await?;
        retry
            .push_task(&mut connection, |task| task.run_after(delay))
            .await
    }

    async fn push_task(
        &self,
        connection: &mut PgConnection,
        configure_task: impl FnOnce(TaskBuilder<Vec<u8>>) -> TaskBuilder<Vec<u8>>,
    ) -> ApiResult<()> {
        let payload = serde_json::to_vec(self).map_err(ApiError::internal)?;
        let task = configure_task(TaskBuilder::new(payload)).build();
        apalis_postgres::queries::push_tasks(connection, self.job.queue().name(), vec![task])
            .await
            .map_err(|error| ApiError::unavailable("database_unavailable", error))
    }
}

impl From<Job> for QueuedJob {
    fn from(job: Job) -> Self {
        Self {
            job,
            retry_count: 0,
        }
    }
}

/// Inside a transaction, the job exists if and only if the transaction commits.
pub async fn enqueue_job(connection: &mut PgConnection, job: Job) -> ApiResult<()> {
    QueuedJob::from(job)
        .push_task(connection, |task| task)
        .await
}

/// Enqueues `job` unless some process has already done so in the current `interval`.
pub async fn enqueue_recurring_job(
    pool: &sqlx::PgPool,
    job: Job,
    interval: Duration,
) -> ApiResult<()> {
    let interval_index = chrono::Utc::now().timestamp().unsigned_abs() / interval.as_secs();
    let key = format!("{job:?}:{interval_index}");
    let mut transaction = pool.begin().await?;
    sqlx::query("SELECT pg_advisory_xact_lock(hashtext($1))")
        .bind(&key)
        .execute(&mut *transaction)
        .await?;
    let existing_job =
        sqlx::query("SELECT FROM apalis.jobs WHERE job_type = $1 AND idempotency_key = $2")
            .bind(job.queue().name())
            .bind(&key)
            .fetch_optional(&mut *transaction)
            .await?;
    if existing_job.is_none() {
        QueuedJob::from(job)
            .push_task(&mut transaction, |task| task.idempotency_key(key))
            .await?;
    }
    Ok(transaction.commit().await?)
}
