use actix_web::{get, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db;
use crate::error::ApiResult;
use crate::http::auth::ShareTokenQuery;
use crate::models::map::MapDetail;
use crate::models::viewer::{ShareToken, Viewer};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_map).service(get_shared_map);
}

/// Returns a map with all of its places.
#[utoipa::path(
    params(ShareTokenQuery),
    responses((status = 200, description = "The map", body = MapDetail))
)]
#[get("/maps/{id}")]
async fn get_map(
    state: web::Data<AppState>,
    viewer: Viewer,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<MapDetail>> {
    db::maps::load_map_detail(&state, &viewer, *id)
        .await
        .map(web::Json)
}

/// Returns the map that a share link names.
#[utoipa::path(responses((status = 200, description = "The map", body = MapDetail)))]
#[get("/shared/{token}")]
async fn get_shared_map(
    state: web::Data<AppState>,
    viewer: Viewer,
    token: web::Path<String>,
) -> ApiResult<web::Json<MapDetail>> {
    let viewer = Viewer {
        share_token: ShareToken::parse(&token),
        ..viewer
    };
    let map_id = db::maps::find_shared_map_id(&state.pool, &viewer).await?;
    db::maps::load_map_detail(&state, &viewer, map_id)
        .await
        .map(web::Json)
}
