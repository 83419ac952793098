use actix_web::{get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db;
use crate::error::ApiResult;
use crate::http::input::ValidQuery;
use crate::models::place::Category;
use crate::models::tile::{Tile, TileAddress};
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_tile);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct TileQuery {
    category: Option<Category>,
}

/// Returns the public places in a Web Mercator tile. `z` is at most 14, where there are only pins.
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
    Ok(web::Json(
        db::tiles::load_tile(&state.pool, &viewer, address, query.category).await?,
    ))
}
