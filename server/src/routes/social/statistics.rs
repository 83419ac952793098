use actix_web::{HttpResponse, get, post, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::social::statistics;
use crate::error::ApiResult;
use crate::http::auth::ShareTokenQuery;
use crate::models::page::Page;
use crate::models::social::MapStatistics;
use crate::models::viewer::{CurrentUser, Viewer};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(count_booking_tap)
        .service(list_map_statistics);
}

/// Counts a tap on a place's booking link. Who tapped is not recorded.
#[utoipa::path(params(ShareTokenQuery), responses((status = 204, description = "Counted")))]
#[post("/places/{id}/booking-taps")]
async fn count_booking_tap(
    state: web::Data<AppState>,
    viewer: Viewer,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    statistics::count_booking_tap(&state.pool, &viewer, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the totals of saves, visits, likes and booking taps for each of the caller's maps.
#[utoipa::path(responses((status = 200, description = "One item a map", body = Page<MapStatistics>)))]
#[get("/me/map-statistics")]
async fn list_map_statistics(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<Page<MapStatistics>>> {
    Ok(web::Json(Page::complete(
        statistics::list_map_statistics(&state.pool, user.id).await?,
    )))
}
