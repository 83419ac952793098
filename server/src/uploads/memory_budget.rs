//! Bounds the pixels that are decoded at one time to those of one large photo.

use fondmap_media::{MAX_DECODED_PIXELS, count_pixels};
use tempfile::NamedTempFile;
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// One permit is one pixel.
static MEMORY_PERMITS: Semaphore = Semaphore::const_new(MAX_DECODED_PIXELS as usize);
/// At most two tasks run at once, so that uploads leave processor time for other requests.
const MIN_TASK_PIXELS: u64 = MAX_DECODED_PIXELS / 2;

/// The pixel count of the largest photo in `files`. Any other file counts as 0.
pub async fn measure_photos(files: impl IntoIterator<Item = &NamedTempFile>) -> ApiResult<u64> {
    let handles: Result<Vec<_>, _> = files.into_iter().map(NamedTempFile::reopen).collect();
    let handles = handles.map_err(|error| ApiError::unavailable("storage_unavailable", error))?;
    // This needs permits too, because the JPEG decoder loads the whole file to read its header.
    run_processing(0, move || {
        let pixel_counts = handles.iter().flat_map(count_pixels);
        Ok(pixel_counts.max().unwrap_or(0))
    })
    .await
}

/// Runs `process` on a blocking thread once `pixel_count` fits in the budget.
pub async fn run_processing<T: Send + 'static>(
    pixel_count: u64,
    process: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let permits = MEMORY_PERMITS
        .acquire_many(pixel_count.clamp(MIN_TASK_PIXELS, MAX_DECODED_PIXELS) as u32)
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
        let free_pixel_count =
            run_processing(9248 * 6936, || Ok(MEMORY_PERMITS.available_permits()));

        assert!((free_pixel_count.await.unwrap() as u64) < MIN_TASK_PIXELS);
    }

    #[tokio::test]
    async fn the_photo_is_measured_and_another_file_is_not() {
        let photo = NamedTempFile::with_suffix(".png").unwrap();
        image::RgbImage::new(300, 200).save(photo.path()).unwrap();
        let empty_file = NamedTempFile::new().unwrap();

        let pixel_count = measure_photos([&empty_file, &photo]).await.unwrap();

        assert_eq!(pixel_count, 300 * 200);
    }
}
