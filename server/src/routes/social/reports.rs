use actix_web::{HttpResponse, post, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db::attempt_limits::REPORTS;
use crate::db::social::reports;
use crate::error::ApiResult;
use crate::http::auth::ShareTokenQuery;
use crate::http::input::{ValidJson, ValidQuery};
use crate::models::social::ReportInput;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_report);
}

/// Reports a user, map, place or comment that the caller can see to the operator.
#[utoipa::path(
    params(ShareTokenQuery),
    request_body = ReportInput,
    responses((status = 204, description = "The report is recorded"))
)]
#[post("/reports")]
async fn create_report(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<ShareTokenQuery>,
    ValidJson(report): ValidJson<ReportInput>,
) -> ApiResult<HttpResponse> {
    REPORTS.count_user_attempt(&state, user).await?;
    reports::insert_report(&state.pool, user.id, query.share_token.as_deref(), &report).await?;
    Ok(HttpResponse::NoContent().finish())
}
