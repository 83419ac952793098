//! Bounds the pixels that are decoded at one time to those of one photo at the pixel limit.

use fondmap_media::{MAX_DECODED_BYTES, measure_decoded_bytes};
use tempfile::NamedTempFile;
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// One permit is one byte.
static MEMORY_PERMITS: Semaphore = Semaphore::const_new(MAX_DECODED_BYTES as usize);
/// At most two tasks run at once, so that uploads leave processor time for other requests.
const MIN_TASK_BYTES: u64 = MAX_DECODED_BYTES / 2;

/// The decoded size of the largest photo in `files`. Any other file counts as 0.
pub async fn measure_photos(files: impl IntoIterator<Item = &NamedTempFile>) -> ApiResult<u64> {
    let handles: Result<Vec<_>, _> = files.into_iter().map(NamedTempFile::reopen).collect();
    let handles = handles.map_err(|error| ApiError::unavailable("storage_unavailable", error))?;
    // This needs permits too, because the JPEG decoder loads the whole file to read its header.
    run_processing(0, move || {
        let sizes = handles.iter().flat_map(measure_decoded_bytes);
        Ok(sizes.max().unwrap_or(0))
    })
    .await
}

/// Runs `process` on a blocking thread once `decoded_bytes` fit in the budget.
pub async fn run_processing<T: Send + 'static>(
    decoded_bytes: u64,
    process: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let permits = MEMORY_PERMITS
        .acquire_many(decoded_bytes.clamp(MIN_TASK_BYTES, MAX_DECODED_BYTES) as u32)
        .await
        .map_err(ApiError::internal)?;
    // The thread holds the permits, because it keeps running when the request is cancelled.
    let task = tokio::task::spawn_blocking(move || {
        let _permits = permits;
        process()
    });
    task.await.map_err(ApiError::internal)?
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn no_other_task_fits_beside_a_64_megapixel_photo() {
        let free_bytes = run_processing(9248 * 6936 * 3, || Ok(MEMORY_PERMITS.available_permits()));

        assert!((free_bytes.await.unwrap() as u64) < MIN_TASK_BYTES);
    }

    #[tokio::test]
    async fn the_photo_is_measured_and_another_file_is_not() {
        let photo = NamedTempFile::with_suffix(".png").unwrap();
        image::RgbImage::new(300, 200).save(photo.path()).unwrap();
        let empty_file = NamedTempFile::new().unwrap();

        let decoded_bytes = measure_photos([&empty_file, &photo]).await.unwrap();

        assert_eq!(decoded_bytes, 300 * 200 * 3);
    }
}
