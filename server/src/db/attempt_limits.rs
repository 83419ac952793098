//! Limits on attempts per address or user. They live in PostgreSQL, so they hold across processes.

use actix_web::http::StatusCode;
use sqlx::{PgExecutor, PgTransaction};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::account::EmailAddress;
use crate::models::viewer::CurrentUser;
use crate::signing::Signer;
use crate::state::AppState;

#[derive(Clone)]
pub struct AttemptLimit {
    /// A plural noun for the error message. It also separates the limit's counters from others.
    pub name: &'static str,
    pub error_code: &'static str,
    pub max_count: i32,
    pub window_minutes: i32,
}

pub const CODE_REQUESTS: AttemptLimit = AttemptLimit {
    name: "code requests",
    error_code: "too_many_codes",
    max_count: 5,
    window_minutes: 15,
};

pub const DAILY_CODE_REQUESTS: AttemptLimit = AttemptLimit {
    name: "daily code requests",
    error_code: "too_many_codes",
    max_count: 20,
    window_minutes: 24 * 60,
};

/// Bounds guessing across codes, including those that could not be delivered.
pub const DAILY_CODE_ATTEMPTS: AttemptLimit = AttemptLimit {
    name: "daily code attempts",
    error_code: "too_many_attempts",
    max_count: 100,
    window_minutes: 24 * 60,
};

pub const PASSWORD_ATTEMPTS: AttemptLimit = AttemptLimit {
    name: "password attempts",
    error_code: "too_many_attempts",
    max_count: 10,
    window_minutes: 15,
};

pub const COMMENTS: AttemptLimit = AttemptLimit::for_user_writes("comments", 100);
pub const REACTIONS: AttemptLimit = AttemptLimit::for_user_writes("likes, follows and blocks", 600);
pub const REPORTS: AttemptLimit = AttemptLimit::for_user_writes("reports", 30);

impl AttemptLimit {
    pub const fn for_user_writes(name: &'static str, max_count: i32) -> Self {
        Self {
            name,
            error_code: "rate_limited",
            max_count,
            window_minutes: 10,
        }
    }

    pub async fn count_user_attempt(&self, state: &AppState, user: CurrentUser) -> ApiResult<()> {
        self.count_attempt(&state.pool, &state.signer, &user.id.to_string())
            .await
    }

    /// Counts one attempt by `subject`, and returns 429 when it is over the limit.
    pub async fn count_attempt(
        &self,
        executor: impl PgExecutor<'_>,
        signer: &Signer,
        subject: &str,
    ) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO attempt_counters AS counters
               VALUES ($1, 1, now() + make_interval(mins => $2))
               ON CONFLICT (key) DO UPDATE SET
                   attempt_count = CASE WHEN counters.expires_at > now()
                       THEN counters.attempt_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN counters.expires_at > now()
                       THEN counters.expires_at ELSE excluded.expires_at END
               RETURNING attempt_count,
                   ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!""#,
            signer.sign(self.name, subject),
            self.window_minutes,
        )
        .fetch_one(executor)
        .await?;
        if counter.attempt_count <= self.max_count {
            return Ok(());
        }
        let Self {
            name,
            max_count,
            window_minutes,
            ..
        } = self;
        let message = format!("at most {max_count} {name} are allowed in {window_minutes} minutes");
        Err(
            ApiError::new(StatusCode::TOO_MANY_REQUESTS, self.error_code, message)
                .with_retry_after(counter.remaining_seconds.unsigned_abs()),
        )
    }
}

/// Begins a transaction that counts towards the user's limit on edits if it commits. A write that
/// only deletes or hides content does not use it, so that it is never refused.
pub async fn begin_edit(state: &AppState, user_id: Uuid) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = state.pool.begin().await?;
    let limit = &state.config.edit_limit;
    limit
        .count_attempt(&mut *transaction, &state.signer, &user_id.to_string())
        .await?;
    Ok(transaction)
}

/// Called once the caller has proved that they own the address.
pub async fn reset_limits(
    executor: impl PgExecutor<'_>,
    signer: &Signer,
    email: &EmailAddress,
) -> sqlx::Result<()> {
    let keys = [
        CODE_REQUESTS,
        DAILY_CODE_REQUESTS,
        DAILY_CODE_ATTEMPTS,
        PASSWORD_ATTEMPTS,
    ]
    .map(|limit| signer.sign(limit.name, email.as_str()));
    sqlx::query!("DELETE FROM attempt_counters WHERE key = ANY($1)", &keys)
        .execute(executor)
        .await?;
    Ok(())
}
