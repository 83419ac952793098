use actix_web::{HttpResponse, delete, get, post, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db;
use crate::db::attempt_limits::begin_edit;
use crate::error::{ApiError, ApiResult};
use crate::events::{LiveEvent, publish_event};
use crate::forwards::{save, submit};
use crate::http::input::{ValidJson, ValidQuery};
use crate::models::forward::{
    ForwardInput, ForwardJob, ForwardSummary, SaveForwardInput, SaveOutcome,
};
use crate::models::page::{CursorQuery, Page};
use crate::models::quota::Quota;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_forward)
        .service(list_forwards)
        .service(get_quota)
        .service(get_forward)
        .service(delete_forward)
        .service(save_forward);
}

/// Starts a job that finds the places of a link.
///
/// A post uses one credit, which is returned when the job fails or locates no place. Forwarding the
/// same post with the same caption again is free and returns the earlier job.
#[utoipa::path(
    request_body = ForwardInput,
    responses(
        (status = 200, description = "The job", body = ForwardJob),
        (status = 402, description = "`quota_exhausted`", body = ApiError),
        (status = 422, description = "`unsupported_link`", body = ApiError),
    )
)]
#[post("/forwards")]
async fn create_forward(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(input): ValidJson<ForwardInput>,
) -> ApiResult<web::Json<ForwardJob>> {
    submit::submit_link(&state, user.id, &input)
        .await
        .map(web::Json)
}

/// Lists the caller's forwards and imports, newest first.
#[utoipa::path(
    params(CursorQuery),
    responses((status = 200, description = "A page of jobs", body = Page<ForwardSummary>))
)]
#[get("/forwards")]
async fn list_forwards(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<CursorQuery>,
) -> ApiResult<web::Json<Page<ForwardSummary>>> {
    db::forwards::list_forwards(&state.pool, user.id, query.cursor.as_deref())
        .await
        .map(web::Json)
}

/// Returns the caller's free forwards and pack credits.
#[utoipa::path(responses((status = 200, description = "The quota", body = Quota)))]
#[get("/forwards/quota")]
async fn get_quota(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<web::Json<Quota>> {
    Ok(web::Json(
        db::credits::get_quota(&state.pool, user.id).await?,
    ))
}

/// Returns a job. Its places are present once `status` is `ready`.
#[utoipa::path(responses((status = 200, description = "The job", body = ForwardJob)))]
#[get("/forwards/{id}")]
async fn get_forward(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<ForwardJob>> {
    db::forwards::load_forward(&mut *state.pool.acquire().await?, user.id, *id)
        .await
        .map(web::Json)
}

/// Removes a job from the list. Saved places stay, and an unfinished job returns its credit.
#[utoipa::path(responses((status = 204, description = "The job does not exist")))]
#[delete("/forwards/{id}")]
async fn delete_forward(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    if db::forwards::delete_forward(&mut transaction, user.id, *id).await? == Some(true) {
        db::credits::return_credit(&mut transaction, *id).await?;
    }
    publish_event(
        &mut *transaction,
        user.id,
        LiveEvent::ForwardChanged { id: *id },
    )
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Saves places of a ready job. A place that the destination already holds is skipped.
#[utoipa::path(
    request_body = SaveForwardInput,
    responses(
        (status = 200, description = "What was added", body = SaveOutcome),
        (status = 409, description = "`forward_not_ready` or `map_is_public`", body = ApiError),
    )
)]
#[post("/forwards/{id}/places")]
async fn save_forward(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<SaveForwardInput>,
) -> ApiResult<web::Json<SaveOutcome>> {
    let mut transaction = begin_edit(&state, user.id).await?;
    let outcome = save::save_selection(&mut transaction, user.id, *id, input).await?;
    transaction.commit().await?;
    Ok(web::Json(outcome))
}
