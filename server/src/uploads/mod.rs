//! Turns uploaded files into stored media and avatars. Files reach the bucket before their row
//! is committed, so a reply never names a missing file.

mod memory_budget;
mod user_permits;

use actix_web::http::StatusCode;
use fondmap_media::{FileKind, MediaError, Photo, Video};
use tempfile::NamedTempFile;
use uuid::Uuid;

use crate::clients::object_store::ByteStream;
use crate::db::media::MediaRow;
use crate::db::media_writes::MediaTarget;
use crate::db::orphans::{self, ObjectKind};
use crate::db::{avatars, media_writes};
use crate::error::{ApiError, ApiResult};
use crate::models::media::{MediaKind, MediaVariant};
use crate::models::viewer::CurrentUser;
use crate::state::AppState;
use memory_budget::{measure_photos, run_processing};
use user_permits::UploadPermit;
pub use user_permits::UploadPermits;

struct ProcessedMedia {
    /// The photo, or the poster of the video.
    image: Photo,
    video: Option<(Video, NamedTempFile)>,
}

/// Applies the user's upload limits. Hold the permit until the upload ends.
pub async fn admit_upload(state: &AppState, user: CurrentUser) -> ApiResult<UploadPermit<'_>> {
    let permit = state.upload_permits.acquire_permit(user.id)?;
    state
        .config
        .upload_limit
        .count_user_attempt(state, user)
        .await?;
    Ok(permit)
}

/// Appends a photo, or a video with its poster, to a place.
pub async fn store_place_media(
    state: &AppState,
    target: MediaTarget,
    file: NamedTempFile,
    poster: Option<NamedTempFile>,
) -> ApiResult<()> {
    let row = store_media_objects(state, target, file, poster).await?;
    let mut transaction = state.pool.begin().await?;
    media_writes::insert_media(&mut transaction, target, &row).await?;
    Ok(transaction.commit().await?)
}

/// Returns the row that must be inserted within an hour, or the objects count as orphaned.
/// `file` is modified in place.
pub async fn store_media_objects(
    state: &AppState,
    target: MediaTarget,
    file: NamedTempFile,
    poster: Option<NamedTempFile>,
) -> ApiResult<MediaRow> {
    let pixel_count = measure_photos([&file].into_iter().chain(&poster)).await?;
    let ProcessedMedia { image, video } =
        run_processing(pixel_count, || process_media(file, poster)).await?;
    let details = video.as_ref().map(|(details, _)| details);
    let row = MediaRow {
        id: target.media_id,
        kind: if video.is_some() {
            MediaKind::Video
        } else {
            MediaKind::Photo
        },
        width: details.map_or(image.display.width, |video| video.width) as i32,
        height: details.map_or(image.display.height, |video| video.height) as i32,
        duration_seconds: details.map(|video| video.duration_seconds),
        placeholder_hash: image.placeholder_hash,
    };

    let store_variant = async |variant: MediaVariant, body: ByteStream| {
        let key = variant.build_object_key(target.owner_id, target.media_id);
        state.object_store.put_object(&key, body).await
    };
    let write = async {
        tokio::try_join!(
            store_variant(MediaVariant::Display, image.display.bytes.into()),
            store_variant(MediaVariant::Thumbnail, image.thumbnail.bytes.into()),
        )?;
        if let Some((_, video_file)) = &video {
            let body = ByteStream::from_path(video_file.path())
                .await
                .map_err(ApiError::internal)?;
            store_variant(MediaVariant::Video, body).await?;
        }
        Ok(())
    };
    write_tracked_objects(state, target.owner_id, ObjectKind::Media, row.id, write).await?;
    Ok(row)
}

/// Records an orphan candidate before `write`, in case of a crash, and again after it, because a
/// purge of the owner's account in between removes the first one.
async fn write_tracked_objects(
    state: &AppState,
    owner_id: Uuid,
    kind: ObjectKind,
    object_id: Uuid,
    write: impl Future<Output = ApiResult<()>>,
) -> ApiResult<()> {
    orphans::insert_candidate(&state.pool, owner_id, kind, object_id).await?;
    let result = write.await;
    orphans::insert_candidate(&state.pool, owner_id, kind, object_id).await?;
    result
}

pub async fn store_avatar(state: &AppState, user_id: Uuid, file: NamedTempFile) -> ApiResult<()> {
    let avatar_id = store_avatar_object(state, user_id, file).await?;
    let mut transaction = state.pool.begin().await?;
    avatars::replace_avatar(&mut transaction, user_id, Some(avatar_id)).await?;
    Ok(transaction.commit().await?)
}

/// Returns the id that must become the user's avatar within an hour.
pub async fn store_avatar_object(
    state: &AppState,
    user_id: Uuid,
    file: NamedTempFile,
) -> ApiResult<Uuid> {
    let avatar = run_processing(measure_photos([&file]).await?, move || {
        fondmap_media::process_avatar(file.as_file())
            .map_err(|error| describe_media_error("file", error))
    })
    .await?;
    let avatar_id = Uuid::new_v4();
    let key = ObjectKind::Avatar.build_key(user_id, avatar_id);
    let write = state.object_store.put_object(&key, avatar.bytes.into());
    write_tracked_objects(state, user_id, ObjectKind::Avatar, avatar_id, write).await?;
    Ok(avatar_id)
}

fn process_media(file: NamedTempFile, poster: Option<NamedTempFile>) -> ApiResult<ProcessedMedia> {
    let describe_file_error = |error| describe_media_error("file", error);
    match fondmap_media::detect_file_kind(file.as_file()).map_err(describe_file_error)? {
        FileKind::Photo => {
            let image =
                fondmap_media::process_photo(file.as_file()).map_err(describe_file_error)?;
            Ok(ProcessedMedia { image, video: None })
        }
        FileKind::Video => {
            let video =
                fondmap_media::sanitize_video(file.as_file()).map_err(describe_file_error)?;
            let poster = poster
                .ok_or_else(|| ApiError::invalid_field("poster", "is required with a video"))?;
            let image = fondmap_media::process_photo(poster.as_file())
                .map_err(|error| describe_media_error("poster", error))?;
            Ok(ProcessedMedia {
                image,
                video: Some((video, file)),
            })
        }
    }
}

pub fn describe_media_error(field: &str, error: MediaError) -> ApiError {
    let (status, code) = match error {
        MediaError::UnsupportedFormat => (StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_media"),
        MediaError::UnsupportedPhotoFormat => {
            (StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_photo")
        }
        MediaError::UnsupportedCodec(_) => {
            (StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_codec")
        }
        MediaError::PhotoTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, "photo_too_large"),
        MediaError::VideoTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, "video_too_large"),
        MediaError::TooManyPixels { .. } | MediaError::EdgeTooLong { .. } => {
            (StatusCode::UNPROCESSABLE_ENTITY, "too_many_pixels")
        }
        MediaError::VideoTooLong { .. } => (StatusCode::UNPROCESSABLE_ENTITY, "video_too_long"),
        MediaError::Corrupt(_) => (StatusCode::UNPROCESSABLE_ENTITY, "corrupt_media"),
        MediaError::Io(cause) => return ApiError::unavailable("storage_unavailable", cause),
    };
    ApiError::new(status, code, error.to_string()).with_field(field)
}
