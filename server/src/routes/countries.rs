use actix_web::http::header;
use actix_web::{HttpResponse, get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidQuery;
use crate::models::country::{Continent, ContinentCode, Country, CountryCode};
use crate::models::map::MapSummary;
use crate::models::page::{CursorQuery, Page};
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_continents)
        .service(list_countries)
        .service(list_country_maps)
        .service(get_flag);
}

/// Lists the continents, the one with the most public maps first.
#[utoipa::path(responses((status = 200, description = "The continents", body = Page<Continent>)))]
#[get("/continents")]
async fn list_continents(
    state: web::Data<AppState>,
    viewer: Viewer,
) -> ApiResult<web::Json<Page<Continent>>> {
    Ok(web::Json(Page::complete(
        db::countries::list_continents(&state, &viewer).await?,
    )))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CountriesQuery {
    continent: Option<ContinentCode>,
}

/// Lists every country, the one with the most public maps first.
#[utoipa::path(
    params(CountriesQuery),
    responses((status = 200, description = "The countries", body = Page<Country>))
)]
#[get("/countries")]
async fn list_countries(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidQuery(query): ValidQuery<CountriesQuery>,
) -> ApiResult<web::Json<Page<Country>>> {
    let countries = db::countries::list_countries(&state, &viewer, query.continent).await?;
    Ok(web::Json(Page::complete(countries)))
}

/// Lists a country's public maps, most recently published first.
#[utoipa::path(
    params(("code" = String, Path, description = "ISO 3166-1 alpha-2"), CursorQuery),
    responses((status = 200, description = "A page of maps", body = Page<MapSummary>))
)]
#[get("/countries/{code}/maps")]
async fn list_country_maps(
    state: web::Data<AppState>,
    viewer: Viewer,
    code: web::Path<CountryCode>,
    ValidQuery(query): ValidQuery<CursorQuery>,
) -> ApiResult<web::Json<Page<MapSummary>>> {
    db::maps::list_country_maps(&state, &viewer, &code, query.cursor.as_deref())
        .await
        .map(web::Json)
}

/// Returns a country's flag, in the ratio 36:26.
#[utoipa::path(
    params(("code" = String, Path, description = "ISO 3166-1 alpha-2")),
    responses((status = 200, description = "The flag", content_type = "image/svg+xml"))
)]
#[get("/flags/{code}")]
async fn get_flag(code: web::Path<CountryCode>) -> ApiResult<HttpResponse> {
    let svg = code
        .render_flag_svg()
        .ok_or_else(|| ApiError::not_found("flag"))?;
    Ok(HttpResponse::Ok()
        .content_type("image/svg+xml")
        .insert_header((header::CACHE_CONTROL, "public, max-age=2592000"))
        .body(svg))
}
