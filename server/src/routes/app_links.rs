use actix_web::{HttpResponse, get, web};
use serde_json::json;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::pages::config::APP_ID;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_apple_app_site_association)
        .service(get_android_asset_links);
}

/// Lets iOS open map links in the app. 404 until `APPLE_TEAM_ID` is set.
#[utoipa::path(responses((status = 200, description = "The association file")))]
#[get("/.well-known/apple-app-site-association")]
async fn get_apple_app_site_association(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let Some(team_id) = &state.config.pages.apple_team_id else {
        return Err(ApiError::not_found("association file"));
    };
    let details = json!({
        "appIDs": [format!("{team_id}.{APP_ID}")],
        "components": [{ "/": "/m/*" }, { "/": "/maps/*/page" }],
    });
    Ok(HttpResponse::Ok().json(json!({ "applinks": { "details": [details] } })))
}

/// Lets Android open map links in the app. 404 until `ANDROID_CERTIFICATE_FINGERPRINTS` is set.
#[utoipa::path(responses((status = 200, description = "The association file")))]
#[get("/.well-known/assetlinks.json")]
async fn get_android_asset_links(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let fingerprints = &state.config.pages.android_certificate_fingerprints;
    if fingerprints.is_empty() {
        return Err(ApiError::not_found("association file"));
    }
    Ok(HttpResponse::Ok().json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }])))
}
