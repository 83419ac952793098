use actix_web::{post, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidJson;
use crate::models::geo::{Coordinates, Latitude, Longitude};
use crate::models::page::Page;
use crate::models::travel::{TravelTime, estimate_travel_time};
use crate::models::viewer::Viewer;

const MAX_DESTINATION_COUNT: usize = 25;

pub fn configure(config: &mut ServiceConfig) {
    config.service(estimate_travel_times);
}

#[derive(Deserialize, ToSchema)]
struct TravelTimesRequest {
    lat: Latitude,
    lng: Longitude,
    #[schema(max_items = 25)]
    destinations: Vec<Coordinates>,
}

/// Estimates the time from a position to each destination. Nothing is stored or logged.
#[utoipa::path(
    request_body = TravelTimesRequest,
    responses((status = 200, description = "One item a destination, in order", body = Page<TravelTime>))
)]
#[post("/travel-times")]
async fn estimate_travel_times(
    _viewer: Viewer,
    ValidJson(request): ValidJson<TravelTimesRequest>,
) -> ApiResult<web::Json<Page<TravelTime>>> {
    let count = request.destinations.len();
    if count > MAX_DESTINATION_COUNT {
        let requirement = format!("must have at most {MAX_DESTINATION_COUNT} items, got {count}");
        return Err(ApiError::invalid_field("destinations", requirement));
    }
    let origin = Coordinates::new(request.lat, request.lng);
    let distances = request
        .destinations
        .into_iter()
        .map(|end| origin.distance_meters_to(end));
    Ok(web::Json(Page::complete(
        distances.map(estimate_travel_time).collect(),
    )))
}
