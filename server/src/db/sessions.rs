use chrono::{TimeDelta, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::models::viewer::CurrentUser;
use crate::signing::Signer;

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(365);

/// Starts a session and returns its bearer token.
pub async fn create_session(
    executor: impl PgExecutor<'_>,
    signer: &Signer,
    user_id: Uuid,
) -> ApiResult<String> {
    let expires_at = Utc::now() + SESSION_LIFETIME;
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id",
        user_id,
        expires_at,
    )
    .fetch_one(executor)
    .await?;
    Ok(signer.encode_session_token(session_id, expires_at)?)
}

pub async fn find_session_user(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
) -> sqlx::Result<Option<CurrentUser>> {
    sqlx::query_as!(
        CurrentUser,
        "SELECT users.id, sessions.id AS session_id
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = $1 AND sessions.expires_at > now() AND users.is_active",
        session_id,
    )
    .fetch_optional(executor)
    .await
}
