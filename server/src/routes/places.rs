use actix_web::{get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db;
use crate::db::nearby::NearbySearch;
use crate::error::{ApiError, ApiResult};
use crate::http::auth::ShareTokenQuery;
use crate::http::input::ValidQuery;
use crate::models::geo::{Coordinates, Latitude, Longitude};
use crate::models::page::Page;
use crate::models::place::{Category, Place};
use crate::models::social::PlaceDetail;
use crate::models::viewer::Viewer;
use crate::state::AppState;

const MAX_NEARBY_LIMIT: usize = 200;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_nearby_places).service(get_place);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct NearbyQuery {
    #[param(value_type = f64, minimum = -90, maximum = 90)]
    lat: Latitude,
    #[param(value_type = f64, minimum = -180, maximum = 180)]
    lng: Longitude,
    category: Option<Category>,
    #[param(minimum = 1, maximum = 200, default = 200)]
    limit: Option<usize>,
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
}

/// Lists public places within 25 km, nearest first. The position is neither stored nor logged.
#[utoipa::path(
    params(NearbyQuery),
    responses((status = 200, description = "A page of places", body = Page<Place>))
)]
#[get("/places/nearby")]
async fn list_nearby_places(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidQuery(query): ValidQuery<NearbyQuery>,
) -> ApiResult<web::Json<Page<Place>>> {
    let page_size = query.limit.unwrap_or(MAX_NEARBY_LIMIT);
    if !(1..=MAX_NEARBY_LIMIT).contains(&page_size) {
        let requirement = format!("must be 1 to {MAX_NEARBY_LIMIT}, got {page_size}");
        return Err(ApiError::invalid_field("limit", requirement));
    }
    let search = NearbySearch {
        center: Coordinates::new(query.lat, query.lng),
        category: query.category,
        requires_media: false,
        page_size,
        cursor: query.cursor.as_deref(),
    };
    db::nearby::find_nearby_places(&state, &viewer, search)
        .await
        .map(web::Json)
}

/// Returns a place.
#[utoipa::path(
    params(ShareTokenQuery),
    responses((status = 200, description = "The place", body = PlaceDetail))
)]
#[get("/places/{id}")]
async fn get_place(
    state: web::Data<AppState>,
    viewer: Viewer,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<PlaceDetail>> {
    let place = db::places::load_place(&state, &viewer, *id).await?;
    let mut details =
        db::social::likes::load_place_details(&state.pool, &viewer, vec![place]).await?;
    Ok(web::Json(details.remove(0)))
}
