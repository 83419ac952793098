use actix_web::{get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::geocoding;
use crate::http::input::ValidQuery;
use crate::models::geo::{Coordinates, Latitude, Longitude};
use crate::models::geocoding::Locations;
use crate::models::search::SearchText;
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(geocode_text).service(reverse_geocode_pin);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct GeocodeQuery {
    /// A name or street address, optionally followed by its city. The last word may be incomplete.
    #[param(value_type = String, max_length = 200)]
    query: SearchText,
    /// With `lng`, a point of the map being edited. Results near it come first.
    #[param(value_type = Option<f64>, minimum = -90, maximum = 90)]
    lat: Option<Latitude>,
    #[param(value_type = Option<f64>, minimum = -180, maximum = 180)]
    lng: Option<Longitude>,
}

/// Suggests locations from the gazetteer, public places and the caller's own places. The position
/// is neither stored nor logged.
#[utoipa::path(
    params(GeocodeQuery),
    responses((status = 200, description = "Up to 8 locations, best first", body = Locations))
)]
#[get("/geocode")]
async fn geocode_text(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidQuery(query): ValidQuery<GeocodeQuery>,
) -> ApiResult<web::Json<Locations>> {
    let bias = Coordinates::from_optional_fields(query.lat, query.lng)?.map(Into::into);
    let text = query.query.as_str();
    let items = geocoding::suggest_locations(&state.pool, viewer.user_id(), text, bias).await?;
    Ok(web::Json(Locations { items }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PinQuery {
    #[param(value_type = f64, minimum = -90, maximum = 90)]
    lat: Latitude,
    #[param(value_type = f64, minimum = -180, maximum = 180)]
    lng: Longitude,
}

/// Suggests names and addresses for a dropped pin. The position is neither stored nor logged.
#[utoipa::path(
    params(PinQuery),
    responses((status = 200, description = "Up to 5 locations within 150 m", body = Locations))
)]
#[get("/geocode/reverse")]
async fn reverse_geocode_pin(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidQuery(query): ValidQuery<PinQuery>,
) -> ApiResult<web::Json<Locations>> {
    let pin = Coordinates::new(query.lat, query.lng).into();
    let items = geocoding::list_pin_locations(&state.pool, viewer.user_id(), pin).await?;
    Ok(web::Json(Locations { items }))
}
