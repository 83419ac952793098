//! Creates and reads a user's forwards. [`super::forward_runs`] moves them through their statuses.

use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::forward::{ForwardJob, ForwardSourceType, ForwardStatus, ForwardSummary};
use crate::models::forward_result::{ForwardResult, StoredResult};
use crate::models::page::{Page, decode_cursor, truncate_to_page};

const PAGE_SIZE: usize = 20;

pub struct NewForward {
    pub id: Uuid,
    pub user_id: Uuid,
    pub source_type: ForwardSourceType,
    pub source_url: Option<String>,
    pub service: Option<&'static str>,
    pub label: Option<String>,
    pub caption: Option<String>,
    pub link_key: Option<String>,
    pub title: Option<String>,
    /// A file's entries, which the job then locates.
    pub result: Option<ForwardResult>,
}

pub async fn insert_forward(
    connection: &mut PgConnection,
    forward: NewForward,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO forward_jobs
             (id, user_id, source_type, source_url, service, label, caption, link_key, title, result)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        forward.id,
        forward.user_id,
        forward.source_type as ForwardSourceType,
        forward.source_url,
        forward.service,
        forward.label,
        forward.caption,
        forward.link_key,
        forward.title,
        forward.result.map(|result| Json(StoredResult::V1(result))) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The job of the same link that is still running, or that found places in the same post.
pub async fn find_reusable_forward(
    connection: &mut PgConnection,
    forward: &NewForward,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM forward_jobs
         WHERE user_id = $1 AND caption IS NOT DISTINCT FROM $2 AND (
             (NOT is_finished AND source_url = $3)
             OR ((link_key = $4 OR content_key = $4) AND (NOT is_finished OR candidate_count > 0))
         )
         ORDER BY id LIMIT 1",
        forward.user_id,
        forward.caption,
        forward.source_url,
        forward.link_key,
    )
    .fetch_optional(connection)
    .await
}

/// Deletes the user's finished jobs before the latest `kept_count`. Those of a post or custom map
/// that was read stay, because they are how a repeat is recognised.
pub async fn delete_old_forwards(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_count: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM forward_jobs
         WHERE user_id = $1 AND is_finished AND content_key IS NULL AND id <= (
             SELECT id FROM forward_jobs WHERE user_id = $1 ORDER BY id DESC OFFSET $2 LIMIT 1
         )",
        user_id,
        kept_count,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn count_unfinished_forwards(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM forward_jobs WHERE user_id = $1 AND NOT is_finished"#,
        user_id
    )
    .fetch_one(connection)
    .await
}

/// The user's jobs with ids from `min_id` to `max_id`, newest first. Ids are UUIDv7.
async fn load_summaries(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    min_id: Uuid,
    max_id: Uuid,
) -> sqlx::Result<Vec<ForwardSummary>> {
    sqlx::query_as!(
        ForwardSummary,
        r#"SELECT id, status AS "status: ForwardStatus", source_url, service, title,
               source_type AS "source_type: ForwardSourceType", candidate_count, unresolved_count,
               cardinality(saved_indexes) AS "saved_count!", error_code, error_message AS error,
               (SELECT id FROM maps WHERE id = map_id AND deleted_at IS NULL) AS map_id, created_at
           FROM forward_jobs WHERE user_id = $1 AND id BETWEEN $2 AND $3
           ORDER BY id DESC LIMIT $4"#,
        user_id,
        min_id,
        max_id,
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_forwards(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Option<&str>,
) -> ApiResult<Page<ForwardSummary>> {
    let max_id = decode_cursor(cursor)?.unwrap_or(Uuid::max());
    let mut items = load_summaries(pool, user_id, Uuid::nil(), max_id).await?;
    let next_cursor = truncate_to_page(&mut items, PAGE_SIZE, |item| {
        Uuid::from_u128(item.id.as_u128() - 1)
    });
    Ok(Page { items, next_cursor })
}

/// 404 for another user's job.
pub async fn load_forward(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<ForwardJob> {
    let summary = load_summaries(&mut *connection, user_id, id, id)
        .await?
        .pop();
    let summary = summary.ok_or_else(|| ApiError::not_found("forward"))?;
    let ready = match summary.status {
        ForwardStatus::Ready => load_ready_forward(connection, user_id, id).await?,
        _ => return Ok(ForwardResult::default().into_job(summary, &[])),
    };
    Ok(ready.result.into_job(summary, &ready.saved_indexes))
}

pub struct ReadyForward {
    pub source_type: ForwardSourceType,
    pub result: ForwardResult,
    pub saved_indexes: Vec<i32>,
}

/// 404 for another user's job, and 409 for one that is not ready.
pub async fn load_ready_forward(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<ReadyForward> {
    let row = sqlx::query!(
        r#"SELECT source_type AS "source_type: ForwardSourceType", saved_indexes,
               CASE WHEN status = 'ready' THEN result END AS "result?: Json<StoredResult>"
           FROM forward_jobs WHERE id = $1 AND user_id = $2"#,
        id,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("forward"))?;
    let Json(result) = row
        .result
        .ok_or_else(|| ApiError::conflict("forward_not_ready", "the job's status must be ready"))?;
    Ok(ReadyForward {
        source_type: row.source_type,
        result: result.into(),
        saved_indexes: row.saved_indexes,
    })
}

pub async fn mark_saved(
    connection: &mut PgConnection,
    id: Uuid,
    indexes: &[i32],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE forward_jobs SET saved_indexes = ARRAY(SELECT DISTINCT unnest(saved_indexes || $2))
         WHERE id = $1",
        id,
        indexes,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the job was still running, or `None` when the user has no such job.
pub async fn delete_forward(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"DELETE FROM forward_jobs WHERE id = $1 AND user_id = $2
           RETURNING NOT is_finished AS "was_running!""#,
        id,
        user_id,
    )
    .fetch_optional(connection)
    .await
}
