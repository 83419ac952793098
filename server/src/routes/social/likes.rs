use actix_web::{HttpResponse, delete, put, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::REACTIONS;
use crate::db::social::likes;
use crate::error::ApiResult;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(like_place).service(unlike_place);
}

/// Likes a public place. Repeating it changes nothing.
#[utoipa::path(responses((status = 204, description = "The place is liked")))]
#[put("/places/{id}/like")]
async fn like_place(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    REACTIONS.count_user_attempt(&state, user).await?;
    likes::insert_like(&state.pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes the caller's like, if there is one.
#[utoipa::path(responses((status = 204, description = "The place is not liked")))]
#[delete("/places/{id}/like")]
async fn unlike_place(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    likes::delete_like(&state.pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
