use actix_multipart::Multipart;
use actix_web::{HttpRequest, HttpResponse, delete, get, put, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::orphans::ObjectKind;
use crate::error::{ApiError, ApiResult};
use crate::http::object_response::{ServedObject, stream_object};
use crate::http::upload_form::{AcceptedFiles, UploadForm, receive_upload_form};
use crate::models::user::Creator;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;
use crate::{db, uploads};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(upload_avatar)
        .service(delete_avatar)
        .service(get_avatar);
}

/// Sets the caller's avatar to the centre square of a photo.
#[utoipa::path(
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "The caller's public profile", body = Creator))
)]
#[put("/me/avatar")]
async fn upload_avatar(
    state: web::Data<AppState>,
    user: CurrentUser,
    multipart: Multipart,
) -> ApiResult<web::Json<Creator>> {
    let _permit = uploads::admit_upload(&state, user).await?;
    let form = receive_upload_form(multipart, AcceptedFiles::Photos).await?;
    uploads::store_avatar(&state, user.id, form.file).await?;
    db::users::load_creator(&state, &user.into(), user.id)
        .await
        .map(web::Json)
}

/// Removes the caller's avatar.
#[utoipa::path(responses((status = 204, description = "The caller has no avatar")))]
#[delete("/me/avatar")]
async fn delete_avatar(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    db::avatars::replace_avatar(&mut transaction, user.id, None).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns a user's current avatar. Clients use `avatarUrl` and do not build it.
#[utoipa::path(responses(
    (status = 200, description = "The image", content_type = "image/jpeg"),
    (status = 304, description = "The cached copy is current"),
))]
#[get("/users/{id}/avatars/{avatarId}")]
async fn get_avatar(
    state: web::Data<AppState>,
    request: HttpRequest,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (user_id, avatar_id) = path.into_inner();
    if !db::avatars::is_avatar_visible(&state.pool, user_id, avatar_id).await? {
        return Err(ApiError::not_found("avatar"));
    }
    let object = ServedObject {
        key: ObjectKind::Avatar.build_key(user_id, avatar_id),
        content_type: "image/jpeg",
        is_public: true,
    };
    stream_object(&state.object_store, &request, object).await
}
