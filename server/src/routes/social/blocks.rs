use actix_web::{HttpResponse, delete, get, put, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::REACTIONS;
use crate::db::social::blocks;
use crate::error::ApiResult;
use crate::models::page::Page;
use crate::models::user::UserSummary;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(block_user)
        .service(unblock_user)
        .service(list_blocked_users);
}

/// Hides the caller and a user from each other, and ends any follow between them.
#[utoipa::path(responses((status = 204, description = "The user is blocked")))]
#[put("/users/{id}/block")]
async fn block_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    user.check_other_user(*id)?;
    REACTIONS.count_user_attempt(&state, user).await?;
    blocks::insert_block(&state.pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes the caller's block of a user, if there is one.
#[utoipa::path(responses((status = 204, description = "The caller does not block the user")))]
#[delete("/users/{id}/block")]
async fn unblock_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    blocks::delete_block(&state.pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the users whom the caller has blocked.
#[utoipa::path(responses((status = 200, description = "The users", body = Page<UserSummary>)))]
#[get("/me/blocks")]
async fn list_blocked_users(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<Page<UserSummary>>> {
    Ok(web::Json(Page::complete(
        blocks::list_blocked_users(&state, user.id).await?,
    )))
}
