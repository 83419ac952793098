//! Status changes of a forward job. Each applies only to an unfinished job, so a job that runs
//! twice after a crash still finishes, and settles its credit, once.

use std::time::Duration;

use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::db::credits;
use crate::events::{LiveEvent, publish_event};
use crate::models::forward::ForwardSourceType;
use crate::models::forward_result::{ForwardResult, StoredResult};

pub struct ForwardRun {
    pub id: Uuid,
    pub user_id: Uuid,
    pub attempt_count: i32,
    pub source_url: Option<String>,
    pub label: Option<String>,
    pub caption: Option<String>,
    pub title: Option<String>,
    pub result: Option<Json<StoredResult>>,
}

/// What a successful run found.
pub struct Extraction {
    pub source_type: ForwardSourceType,
    pub content_key: Option<String>,
    pub title: Option<String>,
    pub result: ForwardResult,
}

/// Returns `None` when the job has finished or was deleted.
pub async fn start_run(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<ForwardRun>> {
    let run = sqlx::query_as!(
        ForwardRun,
        r#"UPDATE forward_jobs SET status = 'fetching', attempt_count = attempt_count + 1
           WHERE id = $1 AND NOT is_finished
           RETURNING id, user_id, attempt_count, source_url, label, caption, title,
               result AS "result: Json<StoredResult>""#,
        id,
    )
    .fetch_optional(pool)
    .await?;
    if let Some(run) = &run {
        publish_event(pool, run.user_id, LiveEvent::ForwardChanged { id }).await?;
    }
    Ok(run)
}

pub async fn mark_extracting(pool: &PgPool, run: &ForwardRun) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE forward_jobs SET status = 'extracting' WHERE id = $1 AND NOT is_finished",
        run.id
    )
    .execute(pool)
    .await?;
    publish_event(pool, run.user_id, LiveEvent::ForwardChanged { id: run.id }).await
}

/// Locks the job until the transaction ends. Returns false when it has finished or was deleted.
pub async fn lock_unfinished_job(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM forward_jobs WHERE id = $1 AND NOT is_finished FOR UPDATE",
        id
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

/// Whether another job of the user has already found places in the same post and caption.
pub async fn has_earlier_result(
    connection: &mut PgConnection,
    run: &ForwardRun,
    content_key: Option<&str>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM forward_jobs
               WHERE user_id = $1 AND content_key = $2 AND caption IS NOT DISTINCT FROM $3
                   AND candidate_count > 0
           ) AS "exists!""#,
        run.user_id,
        content_key,
        run.caption,
    )
    .fetch_one(connection)
    .await
}

/// The map of an earlier import of the same custom map, unless it was deleted or published since.
pub async fn find_imported_map(
    connection: &mut PgConnection,
    user_id: Uuid,
    content_key: Option<&str>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT maps.id FROM forward_jobs JOIN maps ON maps.id = map_id
         WHERE user_id = $1 AND content_key = $2 AND deleted_at IS NULL AND visibility <> 'public'
         ORDER BY forward_jobs.id DESC LIMIT 1",
        user_id,
        content_key,
    )
    .fetch_optional(connection)
    .await
}

/// The transaction must hold [`lock_unfinished_job`].
pub async fn mark_ready(
    connection: &mut PgConnection,
    run: &ForwardRun,
    extraction: Extraction,
    map_id: Option<Uuid>,
) -> sqlx::Result<()> {
    let candidate_count = extraction.result.count_candidates();
    let unresolved_count = extraction.result.items.len() - candidate_count;
    sqlx::query!(
        "UPDATE forward_jobs SET status = 'ready', source_type = $2, content_key = $3, title = $4,
             result = $5, candidate_count = $6, unresolved_count = $7, map_id = $8
         WHERE id = $1",
        run.id,
        extraction.source_type as ForwardSourceType,
        extraction.content_key,
        extraction.title,
        Json(StoredResult::V1(extraction.result)) as _,
        candidate_count as i32,
        unresolved_count as i32,
        map_id,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(
        connection,
        run.user_id,
        LiveEvent::ForwardChanged { id: run.id },
    )
    .await
}

/// Fails the job and returns its credit.
pub async fn mark_failed(pool: &PgPool, id: Uuid, code: &str, message: &str) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "UPDATE forward_jobs SET status = 'failed', error_code = $2, error_message = $3, result = NULL
         WHERE id = $1 AND NOT is_finished RETURNING user_id",
        id,
        code,
        message,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(user_id) = user_id {
        credits::return_credit(&mut transaction, id).await?;
        publish_event(&mut *transaction, user_id, LiveEvent::ForwardChanged { id }).await?;
    }
    transaction.commit().await
}

pub async fn list_overdue_jobs(pool: &PgPool, max_age: Duration) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM forward_jobs
         WHERE NOT is_finished AND created_at < now() - make_interval(secs => $1)",
        max_age.as_secs_f64(),
    )
    .fetch_all(pool)
    .await
}
