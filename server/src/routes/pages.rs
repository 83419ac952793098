use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, get, web};
use askama::Template;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::html_response::build_html_response;
use crate::http::input::parse_query;
use crate::http::language::{LanguageQuery, select_page_language};

use crate::models::viewer::{ShareToken, Viewer};
use crate::pages::text::{Text, get_text};
use crate::pages::{MapPage, UnavailablePage};
use crate::state::AppState;

const PLACES_PER_PAGE: usize = 50;
/// A link to the page's own host stays in the browser, so "Open in Fondmap" uses the app's scheme.
const APP_URL_PREFIX: &str = "fondmap:/";

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_shared_map_page)
        .service(get_public_map_page);
}

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PageQuery {
    /// Each page holds 50 places. The first is 1.
    page: Option<usize>,
}

struct PageRequest {
    path: String,
    text: &'static Text,
    page_number: usize,
}

/// Shows the map that a share link names as a web page.
#[utoipa::path(
    params(LanguageQuery, PageQuery),
    responses(
        (status = 200, description = "The map", content_type = "text/html"),
        (status = 404, description = "Map not available", content_type = "text/html"),
    )
)]
#[get("/m/{token}")]
async fn get_shared_map_page(
    state: web::Data<AppState>,
    request: HttpRequest,
    token: web::Path<String>,
) -> ApiResult<HttpResponse> {
    let page_request = parse_page_request(&request);
    let viewer = Viewer {
        user: None,
        share_token: ShareToken::parse(&token),
    };
    let html = async {
        let map_id = db::maps::find_shared_map_id(&state.pool, &viewer).await?;
        render_map(&state, &viewer, map_id, &page_request).await
    };
    build_response(&state, &page_request, html.await, "noindex")
}

/// Shows a public map as a web page.
#[utoipa::path(
    params(("id" = Uuid, Path), LanguageQuery, PageQuery),
    responses(
        (status = 200, description = "The map", content_type = "text/html"),
        (status = 404, description = "Map not available", content_type = "text/html"),
    )
)]
#[get("/maps/{id}/page")]
async fn get_public_map_page(
    state: web::Data<AppState>,
    request: HttpRequest,
    id: web::Path<String>,
) -> ApiResult<HttpResponse> {
    let page_request = parse_page_request(&request);
    let html = match id.parse() {
        Ok(map_id) => render_map(&state, &Viewer::default(), map_id, &page_request).await,
        Err(_) => Err(ApiError::not_found("map")),
    };
    build_response(&state, &page_request, html, "all")
}

fn parse_page_request(request: &HttpRequest) -> PageRequest {
    let query: PageQuery = parse_query(request.query_string()).unwrap_or_default();

    PageRequest {
        path: request.path().to_owned(),
        text: get_text(select_page_language(request)),
        page_number: query.page.unwrap_or(1),
    }
}

async fn render_map(
    state: &AppState,
    viewer: &Viewer,
    map_id: Uuid,
    request: &PageRequest,
) -> ApiResult<String> {
    let map = db::maps::load_map_summary(state, viewer, map_id).await?;
    let page_count = (map.place_count as usize).div_ceil(PLACES_PER_PAGE).max(1);
    let page_number = request.page_number.clamp(1, page_count);
    let first_index = (page_number - 1) * PLACES_PER_PAGE;
    let place_ids =
        db::pages::list_place_ids(&state.pool, map_id, first_index, PLACES_PER_PAGE).await?;
    let page = MapPage {
        text: request.text,
        config: &state.config.pages,
        app_url: format!("{APP_URL_PREFIX}{}", request.path),
        page_url: state.urls.build_url(&request.path),
        owner: db::users::load_creator(state, viewer, map.owner_id).await?,
        country_name: db::pages::get_country_name(
            &state.pool,
            &map.country_code,
            request.text.language,
        )
        .await?,
        places: db::places::load_places(state, viewer, &place_ids).await?,
        map,
        first_index,
        page_number,
        page_count,
    };
    page.render().map_err(ApiError::internal)
}

/// Replaces a 404 error with the "Map not available" page, which is the same for every cause.
fn build_response(
    state: &AppState,
    request: &PageRequest,
    html: ApiResult<String>,
    robots_directive: &'static str,
) -> ApiResult<HttpResponse> {
    let (status, html) = match html {
        Err(error) if error.status == StatusCode::NOT_FOUND => {
            let page = UnavailablePage {
                text: request.text,
                config: &state.config.pages,
                app_url: format!("{APP_URL_PREFIX}/"),
            };
            (error.status, page.render().map_err(ApiError::internal)?)
        }
        html => (StatusCode::OK, html?),
    };
    Ok(build_html_response(state, status, html, robots_directive))
}
