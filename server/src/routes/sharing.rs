use actix_web::{HttpResponse, delete, put, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::begin_edit;
use crate::db::{self, sharing};
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidJson;
use crate::jobs::Job;
use crate::jobs::queue::enqueue_job;
use crate::models::map::MapDetail;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(share_map)
        .service(revoke_share_link)
        .service(publish_map)
        .service(unpublish_map);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShareLink {
    share_token: String,
    url: String,
}

/// Turns on a map's share link, or returns the one that it has.
#[utoipa::path(responses((status = 200, description = "The link", body = ShareLink)))]
#[put("/maps/{id}/share")]
async fn share_map(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<ShareLink>> {
    let mut transaction = begin_edit(&state, user.id).await?;
    let share_token = sharing::share_map(&mut transaction, user.id, *id).await?;
    transaction.commit().await?;
    Ok(web::Json(ShareLink {
        url: state.urls.build_share_url(&share_token),
        share_token,
    }))
}

/// Revokes the share link and makes the map private, also when it is public.
#[utoipa::path(responses((status = 204, description = "The map is private")))]
#[delete("/maps/{id}/share")]
async fn revoke_share_link(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    sharing::revoke_share_token(&mut transaction, user.id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Publication {
    /// The owner's confirmation that they have been to every place. Must be true.
    has_visited_places: bool,
}

/// Lists a map publicly. Fails with `creator_required`, `map_empty` or `note_required`.
#[utoipa::path(
    request_body = Publication,
    responses((status = 200, description = "The map", body = MapDetail))
)]
#[put("/maps/{id}/publication")]
async fn publish_map(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(publication): ValidJson<Publication>,
) -> ApiResult<web::Json<MapDetail>> {
    if !publication.has_visited_places {
        return Err(ApiError::invalid_field("hasVisitedPlaces", "must be true"));
    }
    let mut transaction = begin_edit(&state, user.id).await?;
    sharing::publish_map(&mut transaction, user.id, *id).await?;
    enqueue_job(&mut transaction, Job::NotifyFollowers { map_id: *id }).await?;
    transaction.commit().await?;
    db::maps::load_map_detail(&state, &user.into(), *id)
        .await
        .map(web::Json)
}

/// Removes a map from public listings. Its share link, if it has one, keeps working.
#[utoipa::path(responses((status = 200, description = "The map", body = MapDetail)))]
#[delete("/maps/{id}/publication")]
async fn unpublish_map(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<MapDetail>> {
    let mut transaction = state.pool.begin().await?;
    sharing::unpublish_map(&mut transaction, user.id, *id).await?;
    transaction.commit().await?;
    db::maps::load_map_detail(&state, &user.into(), *id)
        .await
        .map(web::Json)
}
