//! What the operator's commands do. These functions ignore visibility.

use anyhow::ensure;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::db::avatars;
use crate::models::social::{ReportReason, ReportTargetKind};

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct OpenReport {
    pub created_at: DateTime<Utc>,
    pub target_kind: ReportTargetKind,
    pub target_id: Uuid,
    pub author_id: Uuid,
    pub reason: ReportReason,
    pub details: Option<String>,
    pub excerpt: String,
}

/// The oldest first.
pub async fn list_open_reports(pool: &PgPool) -> sqlx::Result<Vec<OpenReport>> {
    sqlx::query_as!(
        OpenReport,
        r#"SELECT created_at, target_kind AS "target_kind: ReportTargetKind", target_id, author_id,
               reason AS "reason: ReportReason", details, excerpt
           FROM reports WHERE resolved_at IS NULL ORDER BY id"#
    )
    .fetch_all(pool)
    .await
}

/// Closes the open reports on a target and returns their number.
pub async fn resolve_reports(executor: impl PgExecutor<'_>, target_id: Uuid) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "UPDATE reports SET resolved_at = now() WHERE target_id = $1 AND resolved_at IS NULL",
        target_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected())
}

/// Deletes a map, place or comment beyond its author's Undo, or clears a user's bio and avatar.
pub async fn remove_content(pool: &PgPool, kind: ReportTargetKind, id: Uuid) -> anyhow::Result<()> {
    let query = match kind {
        ReportTargetKind::User => sqlx::query!("UPDATE users SET bio = NULL WHERE id = $1", id),
        ReportTargetKind::Map => sqlx::query!("DELETE FROM maps WHERE id = $1", id),
        // Updating the map first follows the lock order and makes phones refresh their copy.
        ReportTargetKind::Place => sqlx::query!(
            "WITH updated_map AS (
                 UPDATE maps SET updated_at = now()
                 WHERE id = (SELECT map_id FROM places WHERE id = $1) RETURNING id
             )
             DELETE FROM places WHERE id = $1 AND map_id = (SELECT id FROM updated_map)",
            id
        ),
        ReportTargetKind::Comment => sqlx::query!("DELETE FROM comments WHERE id = $1", id),
    };
    let mut transaction = pool.begin().await?;
    let result = query.execute(&mut *transaction).await?;
    ensure!(result.rows_affected() > 0, "no {kind:?} has id {id}");
    if matches!(kind, ReportTargetKind::User) {
        avatars::replace_avatar(&mut transaction, id, None).await?;
    }
    resolve_reports(&mut *transaction, id).await?;
    Ok(transaction.commit().await?)
}

/// A suspended user cannot sign in, and everything of theirs is hidden until they are restored.
pub async fn set_user_suspended(pool: &PgPool, id: Uuid, is_suspended: bool) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE users SET suspended_at = CASE WHEN $2 THEN coalesce(suspended_at, now()) END
         WHERE id = $1 AND deleted_at IS NULL",
        id,
        is_suspended,
    )
    .execute(&mut *transaction)
    .await?;
    ensure!(result.rows_affected() > 0, "no user has id {id}");
    if is_suspended {
        resolve_reports(&mut *transaction, id).await?;
    }
    Ok(transaction.commit().await?)
}
