//! Removes every row and stored object of deleted accounts.

use uuid::Uuid;

use crate::state::AppState;

/// Purges all deleted accounts, so that the job's payload names no user and a run that fails is
/// completed by the next. One account's failure does not stop the others.
pub async fn purge_deleted_accounts(state: &AppState) -> anyhow::Result<()> {
    let user_ids = sqlx::query_scalar!("SELECT id FROM users WHERE deleted_at IS NOT NULL")
        .fetch_all(&state.pool)
        .await?;
    let mut result = Ok(());
    for user_id in user_ids {
        result = result.and(purge_account(state, user_id).await);
    }
    result
}

/// The user's row goes last: while it exists, the purge is known to be incomplete.
async fn purge_account(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    // Before the objects, so that an upload which finishes after them leaves a candidate.
    sqlx::query!("DELETE FROM orphan_candidates WHERE owner_id = $1", user_id)
        .execute(&state.pool)
        .await?;
    state
        .object_store
        .delete_prefix(&format!("users/{user_id}/"))
        .await?;
    sqlx::query("DELETE FROM apalis.jobs WHERE status <> 'Running' AND position($1 IN job) > 0")
        .bind(user_id.to_string().into_bytes())
        .execute(&state.pool)
        .await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}
