//! Single-use codes that prove control of an email address.

use actix_web::http::StatusCode;
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::db::attempt_limits::{self, CODE_REQUESTS, DAILY_CODE_ATTEMPTS, DAILY_CODE_REQUESTS};
use crate::error::{ApiError, ApiResult};
use crate::jobs::Job;
use crate::jobs::queue::enqueue_job;
use crate::models::account::{CodePurpose, EmailAddress, MailCode};
use crate::models::user::Language;
use crate::state::AppState;

pub const CODE_LIFETIME_MINUTES: i32 = 10;
const MAX_ATTEMPT_COUNT: i32 = 5;
const HASH_PURPOSE: &str = "mail code";

pub struct CodeRequest {
    pub email: String,
    pub purpose: CodePurpose,
    pub language: Language,
}

/// Replaces the address's code and enqueues the mail. Nothing here depends on whether the address
/// has an account, except that a missing `language` falls back to the account's.
pub async fn request_code(
    state: &AppState,
    email: &EmailAddress,
    purpose: CodePurpose,
    language: Option<Language>,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let has_delivery_failed = sqlx::query_scalar!(
        "SELECT has_failed FROM mail_codes WHERE email = $1 AND purpose = $2 FOR UPDATE",
        email.as_str(),
        purpose as CodePurpose,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    // A mail outage must not use up the user's resends.
    if has_delivery_failed != Some(true) {
        for limit in [CODE_REQUESTS, DAILY_CODE_REQUESTS] {
            limit
                .count_attempt(&mut *transaction, &state.signer, email.as_str())
                .await?;
        }
    }
    let request_id = sqlx::query_scalar!(
        "INSERT INTO mail_codes (email, purpose, language, expires_at)
         VALUES ($1, $2,
             coalesce($3, (SELECT language FROM users WHERE email = $1 AND deleted_at IS NULL), 'en'),
             now() + make_interval(mins => $4))
         ON CONFLICT (email, purpose) DO UPDATE SET
             request_id = DEFAULT, code_hash = DEFAULT, attempt_count = DEFAULT, is_sent = DEFAULT,
             has_failed = DEFAULT, language = excluded.language, expires_at = excluded.expires_at
         RETURNING request_id",
        email.as_str(),
        purpose as CodePurpose,
        language as Option<Language>,
        CODE_LIFETIME_MINUTES,
    )
    .fetch_one(&mut *transaction)
    .await?;
    enqueue_job(&mut transaction, Job::SendCode { request_id }).await?;
    Ok(transaction.commit().await?)
}

/// Stores the hash of `code`. Returns `None` when the request is sent, replaced or expired.
pub async fn store_code(
    state: &AppState,
    request_id: Uuid,
    code: &MailCode,
) -> sqlx::Result<Option<CodeRequest>> {
    sqlx::query_as!(
        CodeRequest,
        r#"UPDATE mail_codes SET code_hash = $2
           WHERE request_id = $1 AND NOT is_sent AND expires_at > now()
           RETURNING email, purpose AS "purpose: CodePurpose", language AS "language: Language""#,
        request_id,
        state
            .signer
            .sign(HASH_PURPOSE, &format_hash_input(request_id, code)),
    )
    .fetch_optional(&state.pool)
    .await
}

/// A code's lifetime starts when its message is sent.
pub async fn record_delivery(pool: &PgPool, request_id: Uuid, is_sent: bool) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE mail_codes SET is_sent = $2, has_failed = NOT $2,
             expires_at = CASE WHEN $2 THEN now() + make_interval(mins => $3) ELSE expires_at END
         WHERE request_id = $1",
        request_id,
        is_sent,
        CODE_LIFETIME_MINUTES,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Checks `code` and returns the transaction that consumes it, with the language of its message.
/// The code stays valid unless the caller commits, so a failure after this point loses nothing.
pub async fn consume_code(
    state: &AppState,
    email: &EmailAddress,
    purpose: CodePurpose,
    code: &MailCode,
) -> ApiResult<(PgTransaction<'static>, Language)> {
    DAILY_CODE_ATTEMPTS
        .count_attempt(&state.pool, &state.signer, email.as_str())
        .await?;
    let mut transaction = state.pool.begin().await?;
    // The row lock serialises concurrent attempts.
    let request = sqlx::query!(
        r#"UPDATE mail_codes SET attempt_count = attempt_count + 1
           WHERE email = $1 AND purpose = $2 AND expires_at > now() AND attempt_count < $3
           RETURNING request_id, code_hash, language AS "language: Language""#,
        email.as_str(),
        purpose as CodePurpose,
        MAX_ATTEMPT_COUNT,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .filter(|request| {
        let hash_input = format_hash_input(request.request_id, code);
        let code_hash = request.code_hash.as_deref().unwrap_or_default();
        state.signer.verify(HASH_PURPOSE, &hash_input, code_hash)
    });
    let Some(request) = request else {
        transaction.commit().await?;
        let message = format!("code is wrong, used, expired or past {MAX_ATTEMPT_COUNT} attempts");
        return Err(
            ApiError::new(StatusCode::UNAUTHORIZED, "invalid_code", message).with_field("code"),
        );
    };
    sqlx::query!(
        "DELETE FROM mail_codes WHERE request_id = $1",
        request.request_id
    )
    .execute(&mut *transaction)
    .await?;
    attempt_limits::reset_limits(&mut *transaction, &state.signer, email).await?;
    Ok((transaction, request.language))
}

fn format_hash_input(request_id: Uuid, code: &MailCode) -> String {
    format!("{request_id}/{}", code.as_str())
}
