//! Streams the files of a multipart upload to temporary files, which are deleted when dropped.

use std::time::Duration;

use actix_multipart::{Field, Multipart, MultipartError};
use actix_web::http::StatusCode;
use fondmap_media::{FileKind, MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MediaError};
use futures_util::{Stream, TryStreamExt};
use tempfile::NamedTempFile;
use tokio::io::{AsyncWriteExt, BufWriter};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::uploads::describe_media_error;

const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

#[derive(ToSchema)]
pub struct UploadForm {
    /// A JPEG, PNG or WebP photo of up to 25 MB and 64 megapixels, or, for a place, an H.264 or
    /// HEVC video in MP4 or MOV of up to 200 MB and 60 seconds.
    #[schema(value_type = String, format = Binary)]
    pub file: NamedTempFile,
    /// A still image, required with a video.
    #[schema(value_type = Option<String>, format = Binary)]
    pub poster: Option<NamedTempFile>,
}

#[derive(Clone, Copy, PartialEq)]
pub enum AcceptedFiles {
    Photos,
    PhotosAndVideos,
}

pub async fn receive_upload_form(
    mut multipart: Multipart,
    accepted_files: AcceptedFiles,
) -> ApiResult<UploadForm> {
    let (mut file, mut poster) = (None, None);
    while let Some(field) = read_next(&mut multipart).await? {
        match field.name() {
            Some("file") if file.is_none() => {
                file = Some(receive_file(field, "file", accepted_files).await?)
            }
            Some("poster") if poster.is_none() => {
                poster = Some(receive_file(field, "poster", AcceptedFiles::Photos).await?)
            }
            name => {
                return Err(ApiError::invalid_field(
                    name.unwrap_or_default(),
                    "is an unknown or repeated form field",
                ));
            }
        }
    }
    let file = file.ok_or_else(|| ApiError::invalid_field("file", "is required"))?;
    Ok(UploadForm { file, poster })
}

/// Stops reading as soon as the file passes the size limit of its kind.
async fn receive_file(
    mut field: Field,
    field_name: &str,
    accepted_files: AcceptedFiles,
) -> ApiResult<NamedTempFile> {
    let describe_io_error = |error: std::io::Error| describe_media_error(field_name, error.into());
    let file = NamedTempFile::new().map_err(describe_io_error)?;
    let handle = tokio::fs::File::from_std(file.reopen().map_err(describe_io_error)?);
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, handle);
    let (mut byte_count, mut max_bytes) = (0, MAX_PHOTO_BYTES);
    while let Some(chunk) = read_next(&mut field).await? {
        writer.write_all(&chunk).await.map_err(describe_io_error)?;
        byte_count += chunk.len() as u64;
        if byte_count > max_bytes {
            max_bytes = raise_size_limit(&file, byte_count, accepted_files)
                .map_err(|error| describe_media_error(field_name, error))?;
        }
    }
    writer.flush().await.map_err(describe_io_error)?;
    Ok(file)
}

/// Only a video may grow past the limit of a photo.
fn raise_size_limit(
    file: &NamedTempFile,
    byte_count: u64,
    accepted_files: AcceptedFiles,
) -> Result<u64, MediaError> {
    match fondmap_media::detect_file_kind(file.as_file())? {
        FileKind::Photo => Err(MediaError::PhotoTooLarge),
        FileKind::Video if accepted_files == AcceptedFiles::Photos => {
            Err(MediaError::UnsupportedPhotoFormat)
        }
        FileKind::Video if byte_count > MAX_VIDEO_BYTES => Err(MediaError::VideoTooLarge),
        FileKind::Video => Ok(MAX_VIDEO_BYTES),
    }
}

async fn read_next<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
) -> ApiResult<Option<T>> {
    let item = tokio::time::timeout(IDLE_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| {
            let message = format!(
                "the upload sent no data for {} seconds",
                IDLE_TIMEOUT.as_secs()
            );
            ApiError::new(StatusCode::REQUEST_TIMEOUT, "timeout", message)
        })?;
    item.map_err(describe_multipart_error)
}

pub fn describe_multipart_error(error: MultipartError) -> ApiError {
    ApiError::malformed_request(format!(
        "the request body must be complete multipart/form-data: {error}"
    ))
}
