//! Runs forward jobs, and ends the ones that cannot finish.

use std::time::Duration;

use uuid::Uuid;

use crate::db::credits;
use crate::db::forward_runs::{self, Extraction, ForwardRun};
use crate::error::ApiResult;
use crate::forwards::extract::{ExtractionError, extract_places};
use crate::forwards::save::import_custom_map;
use crate::models::forward::ForwardSourceType;
use crate::state::AppState;

/// A job that crashes its process is recovered by apalis without limit, so attempts are counted here.
const MAX_ATTEMPT_COUNT: i32 = 3;
const RUN_TIMEOUT: Duration = Duration::from_secs(120);
const MAX_JOB_AGE: Duration = Duration::from_secs(600);

pub async fn run_forward(state: &AppState, id: Uuid) -> anyhow::Result<()> {
    let Some(mut run) = forward_runs::start_run(&state.pool, id).await? else {
        return Ok(());
    };
    if run.attempt_count > MAX_ATTEMPT_COUNT {
        return fail_incomplete_job(state, id).await;
    }
    let Ok(extracted) = tokio::time::timeout(RUN_TIMEOUT, extract_places(state, &mut run)).await
    else {
        return fail_incomplete_job(state, id).await;
    };
    let (code, message) = match extracted {
        Ok(extraction) => match finish_run(state, &run, extraction).await {
            Err(error) if error.status.is_client_error() => (error.code, error.message),
            result => return Ok(result?),
        },
        Err(ExtractionError::Internal(error)) => return Err(error),
        Err(ExtractionError::Import(error)) => (error.code(), error.to_string()),
        Err(error @ ExtractionError::UnsupportedLink) => ("unsupported_link", error.to_string()),
        Err(error @ ExtractionError::Unreadable) => ("unreadable", error.to_string()),
    };
    Ok(forward_runs::mark_failed(&state.pool, id, code, &message).await?)
}

/// Covers a job whose queue entry was lost or that waited too long for a worker.
pub async fn fail_overdue_forwards(state: &AppState) -> anyhow::Result<()> {
    for id in forward_runs::list_overdue_jobs(&state.pool, MAX_JOB_AGE).await? {
        fail_incomplete_job(state, id).await?;
    }
    Ok(())
}

async fn fail_incomplete_job(state: &AppState, id: Uuid) -> anyhow::Result<()> {
    let message = "the job did not finish within its time and attempt limits";
    Ok(forward_runs::mark_failed(&state.pool, id, "forward_incomplete", message).await?)
}

/// Stores the result, a custom map's places and any refund in one transaction.
async fn finish_run(
    state: &AppState,
    run: &ForwardRun,
    mut extraction: Extraction,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    credits::lock_ledger(&mut transaction, run.user_id).await?;
    if !forward_runs::lock_unfinished_job(&mut transaction, run.id).await? {
        return Ok(());
    }
    // Two short links can lead to one post, which is charged once.
    if extraction.result.count_candidates() == 0
        || forward_runs::has_earlier_result(
            &mut transaction,
            run,
            extraction.content_key.as_deref(),
        )
        .await?
    {
        credits::return_credit(&mut transaction, run.id).await?;
    }
    let map_id = match extraction.source_type {
        ForwardSourceType::CustomMap => {
            import_custom_map(&mut transaction, run, &mut extraction).await?
        }
        _ => None,
    };
    forward_runs::mark_ready(&mut transaction, run, extraction, map_id).await?;
    Ok(transaction.commit().await?)
}
