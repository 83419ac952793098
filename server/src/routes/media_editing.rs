use actix_multipart::Multipart;
use actix_web::{HttpResponse, delete, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::begin_edit;
use crate::db::media_writes::{self, MediaTarget, UploadStatus};
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidJson;
use crate::http::upload_form::{AcceptedFiles, UploadForm, receive_upload_form};
use crate::models::media::Media;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;
use crate::{db, uploads};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(upload_media)
        .service(delete_media)
        .service(reorder_media);
}

/// Adds a photo or a video to a place. The client generates `mediaId`; a repeat with the same id
/// returns the stored item.
#[utoipa::path(
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 200, description = "The media item", body = Media))
)]
#[put("/places/{id}/media/{mediaId}")]
async fn upload_media(
    state: web::Data<AppState>,
    user: CurrentUser,
    path: web::Path<(Uuid, Uuid)>,
    multipart: Multipart,
) -> ApiResult<web::Json<Media>> {
    let (place_id, media_id) = path.into_inner();
    let target = MediaTarget {
        owner_id: user.id,
        place_id,
        media_id,
    };
    media_writes::check_upload(&state.pool, target).await?;
    let _permit = uploads::admit_upload(&state, user).await?;
    // A repeat is read to its end too, because HTTP clients can miss an earlier reply.
    let form = receive_upload_form(multipart, AcceptedFiles::PhotosAndVideos).await?;
    if media_writes::check_upload(&state.pool, target).await? == UploadStatus::Allowed {
        uploads::store_place_media(&state, target, form.file, form.poster).await?;
    }
    let place = db::places::load_place(&state, &user.into(), place_id).await?;
    let media = place.media.into_iter().find(|media| media.id == media_id);
    media
        .map(web::Json)
        .ok_or_else(|| ApiError::not_found("media"))
}

/// Removes a photo or a video from a place.
#[utoipa::path(responses((status = 204, description = "The place has no such item any more")))]
#[delete("/places/{id}/media/{mediaId}")]
async fn delete_media(
    state: web::Data<AppState>,
    user: CurrentUser,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (place_id, media_id) = path.into_inner();
    let target = MediaTarget {
        owner_id: user.id,
        place_id,
        media_id,
    };
    let mut transaction = state.pool.begin().await?;
    media_writes::delete_media(&mut transaction, target).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MediaOrder {
    /// Every media item of the place, once. The first is the cover.
    media_ids: Vec<Uuid>,
}

/// Sets the order of a place's media. 409 `version_conflict` when the items have changed.
#[utoipa::path(request_body = MediaOrder, responses((status = 204, description = "Reordered")))]
#[put("/places/{id}/media-order")]
async fn reorder_media(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(order): ValidJson<MediaOrder>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_edit(&state, user.id).await?;
    media_writes::reorder_media(&mut transaction, user.id, *id, &order.media_ids).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
