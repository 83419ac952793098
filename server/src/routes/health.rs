use actix_web::{HttpResponse, get, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_health);
}

/// Reports whether the database answers.
#[utoipa::path(responses((status = 200, description = "The server is ready")))]
#[get("/health")]
async fn get_health(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(HttpResponse::Ok()
        .insert_header(("Cache-Control", "no-store"))
        .finish())
}
