use actix_web::{HttpResponse, delete, get, put, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::REACTIONS;
use crate::db::social::follows;
use crate::error::ApiResult;
use crate::http::input::ValidQuery;
use crate::models::page::{CursorQuery, Page};
use crate::models::user::Creator;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(follow_user)
        .service(unfollow_user)
        .service(list_followed_creators);
}

/// Follows a user. Repeating it changes nothing.
#[utoipa::path(responses((status = 204, description = "The user is followed")))]
#[put("/users/{id}/follow")]
async fn follow_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    user.check_other_user(*id)?;
    REACTIONS.count_user_attempt(&state, user).await?;
    follows::insert_follow(&state.pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Stops following a user.
#[utoipa::path(responses((status = 204, description = "The user is not followed")))]
#[delete("/users/{id}/follow")]
async fn unfollow_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    follows::delete_follow(&state.pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the users whom the caller follows, the most recently followed first.
#[utoipa::path(
    params(CursorQuery),
    responses((status = 200, description = "A page of creators", body = Page<Creator>))
)]
#[get("/me/following")]
async fn list_followed_creators(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<CursorQuery>,
) -> ApiResult<web::Json<Page<Creator>>> {
    follows::list_followed_creators(&state, user, query.cursor.as_deref())
        .await
        .map(web::Json)
}
