use actix_web::{get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::http::input::ValidQuery;
use crate::models::search::{SearchResults, SearchText};
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(search_public_content);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchQuery {
    /// A creator, map, venue, city or country. The last word may be incomplete.
    #[param(value_type = String, max_length = 200)]
    query: SearchText,
}

/// Searches creators, public maps and public places, whatever the case or accents.
#[utoipa::path(
    params(SearchQuery),
    responses((status = 200, description = "Up to 20 of each", body = SearchResults))
)]
#[get("/search")]
async fn search_public_content(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidQuery(query): ValidQuery<SearchQuery>,
) -> ApiResult<web::Json<SearchResults>> {
    Ok(web::Json(
        crate::search::search_content(&state, &viewer, query.query.as_str()).await?,
    ))
}
