use sqlx::PgPool;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::user::UserSummary;
use crate::state::AppState;

/// Also ends any follow between the two users.
pub async fn insert_block(pool: &PgPool, blocker_id: Uuid, blocked_id: Uuid) -> ApiResult<()> {
    // This reads `users` directly, so that a user can block someone who has blocked them.
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL",
        blocked_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))?;
    sqlx::query!(
        "WITH ended_follows AS (
             DELETE FROM follows WHERE (follower_id, creator_id) IN (($1, $2), ($2, $1))
         )
         INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        blocker_id,
        blocked_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_block(pool: &PgPool, blocker_id: Uuid, blocked_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        blocker_id,
        blocked_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// The most recently blocked first.
pub async fn list_blocked_users(
    state: &AppState,
    blocker_id: Uuid,
) -> sqlx::Result<Vec<UserSummary>> {
    let rows = sqlx::query!(
        "SELECT users.id, users.display_name, users.avatar_id
         FROM blocks JOIN users ON users.id = blocked_id AND users.deleted_at IS NULL
         WHERE blocker_id = $1 ORDER BY blocks.created_at DESC",
        blocker_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let users = rows
        .into_iter()
        .map(|row| UserSummary::new(&state.urls, row.id, row.display_name, row.avatar_id));
    Ok(users.collect())
}
