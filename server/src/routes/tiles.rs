use actix_web::{get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidQuery;
use crate::models::place::Category;
use crate::models::tile::{MAX_ZOOM, Tile, TileAddress};
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_tile);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct TileQuery {
    category: Option<Category>,
    /// Lists every place as a pin. Allowed only when `z` is 14.
    all_pins: Option<bool>,
}

/// Returns the public places in a Web Mercator tile. `z` is at most 14.
#[utoipa::path(params(TileQuery), responses((status = 200, description = "The tile", body = Tile)))]
#[get("/tiles/{z}/{x}/{y}")]
async fn get_tile(
    state: web::Data<AppState>,
    viewer: Viewer,
    path: web::Path<(u32, u32, u32)>,
    ValidQuery(query): ValidQuery<TileQuery>,
) -> ApiResult<web::Json<Tile>> {
    let (zoom, x, y) = path.into_inner();
    let address = TileAddress::new(zoom, x, y)?;
    let tile = if query.all_pins != Some(true) {
        db::tiles::load_tile(&state.pool, &viewer, address, query.category).await?
    } else if zoom == MAX_ZOOM {
        db::tiles::load_all_pins(&state.pool, &viewer, address, query.category).await?
    } else {
        let requirement = format!("requires z to be {MAX_ZOOM}, got {zoom}");
        return Err(ApiError::invalid_field("allPins", requirement));
    };
    Ok(web::Json(tile))
}
