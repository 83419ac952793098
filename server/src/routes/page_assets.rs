use actix_web::body::MessageBody;
use actix_web::http::header::CACHE_CONTROL;
use actix_web::{HttpResponse, get, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The directory of each font under `PAGE_FONT_DIRECTORY`, and its file name.
const FONT_FILES: [(&str, &str); 4] = [
    ("rubik/400Regular", "Rubik_400Regular.ttf"),
    ("rubik/500Medium", "Rubik_500Medium.ttf"),
    (
        "frank-ruhl-libre/400Regular",
        "FrankRuhlLibre_400Regular.ttf",
    ),
    ("frank-ruhl-libre/700Bold", "FrankRuhlLibre_700Bold.ttf"),
];

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_page_asset);
}

/// Returns the style sheet, the icon or a font of the web pages.
#[utoipa::path(responses((status = 200, description = "The file")))]
#[get("/assets/{name}")]
async fn get_page_asset(
    state: web::Data<AppState>,
    name: web::Path<String>,
) -> ApiResult<HttpResponse> {
    match name.as_str() {
        "page.css" => Ok(build_asset(
            "text/css",
            600,
            include_str!("../../assets/page.css"),
        )),
        "icon.svg" => Ok(build_asset(
            "image/svg+xml",
            86_400,
            include_str!("../../assets/icon.svg"),
        )),
        name => Ok(build_asset(
            "font/ttf",
            30 * 86_400,
            read_font(&state, name).await?,
        )),
    }
}

async fn read_font(state: &AppState, requested_name: &str) -> ApiResult<Vec<u8>> {
    let font = FONT_FILES.iter().find(|(_, name)| *name == requested_name);
    let (Some(root), Some((directory, name))) = (&state.config.pages.font_directory, font) else {
        return Err(ApiError::not_found("asset"));
    };
    tokio::fs::read(root.join(directory).join(name))
        .await
        .map_err(ApiError::internal)
}

fn build_asset(
    content_type: &'static str,
    max_age_seconds: u32,
    body: impl MessageBody + 'static,
) -> HttpResponse {
    HttpResponse::Ok()
        .content_type(content_type)
        .insert_header((CACHE_CONTROL, format!("public, max-age={max_age_seconds}")))
        .body(body)
}
