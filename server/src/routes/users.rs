use actix_web::{get, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db;
use crate::error::ApiResult;
use crate::http::input::ValidQuery;
use crate::models::map::MapSummary;
use crate::models::page::{CursorQuery, Page};
use crate::models::social::CreatorProfile;
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_creator).service(list_creator_maps);
}

/// Returns a user's public profile.
#[utoipa::path(responses((status = 200, description = "The profile", body = CreatorProfile)))]
#[get("/users/{id}")]
async fn get_creator(
    state: web::Data<AppState>,
    viewer: Viewer,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<CreatorProfile>> {
    let creator = db::users::load_creator(&state, &viewer, *id).await?;
    Ok(web::Json(
        db::social::follows::load_creator_profile(&state.pool, &viewer, creator).await?,
    ))
}

/// Lists a user's public maps, most recently published first.
#[utoipa::path(
    params(CursorQuery),
    responses((status = 200, description = "A page of maps", body = Page<MapSummary>))
)]
#[get("/users/{id}/maps")]
async fn list_creator_maps(
    state: web::Data<AppState>,
    viewer: Viewer,
    id: web::Path<Uuid>,
    ValidQuery(query): ValidQuery<CursorQuery>,
) -> ApiResult<web::Json<Page<MapSummary>>> {
    db::maps::list_creator_maps(&state, &viewer, *id, query.cursor.as_deref())
        .await
        .map(web::Json)
}
