use actix_web::{HttpResponse, delete, get, post, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::COMMENTS;
use crate::db::social::comments;
use crate::error::ApiResult;
use crate::http::input::{ValidJson, ValidQuery};
use crate::models::page::{CursorQuery, Page};
use crate::models::social::{Comment, CommentInput};
use crate::models::viewer::{CurrentUser, Viewer};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_comments)
        .service(create_comment)
        .service(delete_comment);
}

/// Lists a public place's comments: the newest thread first, each followed by its replies.
#[utoipa::path(
    params(CursorQuery),
    responses((status = 200, description = "A page of comments", body = Page<Comment>))
)]
#[get("/places/{id}/comments")]
async fn list_comments(
    state: web::Data<AppState>,
    viewer: Viewer,
    id: web::Path<Uuid>,
    ValidQuery(query): ValidQuery<CursorQuery>,
) -> ApiResult<web::Json<Page<Comment>>> {
    let cursor = query.cursor.as_deref();
    comments::list_comments(&state, viewer.user_id(), *id, cursor)
        .await
        .map(web::Json)
}

/// Comments on a public place, or replies to one of its comments.
#[utoipa::path(
    request_body = CommentInput,
    responses((status = 201, description = "The comment", body = Comment))
)]
#[post("/places/{id}/comments")]
async fn create_comment(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<CommentInput>,
) -> ApiResult<HttpResponse> {
    COMMENTS.count_user_attempt(&state, user).await?;
    Ok(HttpResponse::Created().json(comments::create_comment(&state, user.id, *id, &input).await?))
}

/// Deletes a comment and its replies. The comment's author and the place's owner may do so.
#[utoipa::path(responses((status = 204, description = "The comment is deleted")))]
#[delete("/comments/{id}")]
async fn delete_comment(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    comments::delete_comment(&state.pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
