use crate::{MAX_PHOTO_BYTES, MAX_PHOTO_MEGAPIXELS, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS, MEGABYTE};

#[derive(Debug, thiserror::Error)]
pub enum MediaError {
    #[error("file must be a JPEG, PNG or WebP photo or an MP4 or MOV video")]
    UnsupportedFormat,
    #[error("file must be a JPEG, PNG or WebP photo")]
    UnsupportedPhotoFormat,
    #[error("video codec must be H.264 or HEVC, got {0}")]
    UnsupportedCodec(String),
    #[error("photo must be at most {} MB", MAX_PHOTO_BYTES / MEGABYTE)]
    PhotoTooLarge,
    #[error("photo must be at most {MAX_PHOTO_MEGAPIXELS} megapixels, got {width}x{height}")]
    TooManyPixels { width: u32, height: u32 },
    #[error(
        "photo must be at most {} pixels wide and high, got {width}x{height}",
        u16::MAX
    )]
    EdgeTooLong { width: u32, height: u32 },
    #[error("video must be at most {} MB", MAX_VIDEO_BYTES / MEGABYTE)]
    VideoTooLarge,
    #[error("video must be at most {MAX_VIDEO_SECONDS} seconds, got {duration_seconds:.1}")]
    VideoTooLong { duration_seconds: f64 },
    #[error("file is corrupt: {0}")]
    Corrupt(String),
    /// A failure of the local file system, not of the input.
    #[error(transparent)]
    Io(#[from] std::io::Error),
}

impl MediaError {
    pub(crate) fn corrupt(cause: impl ToString) -> Self {
        Self::Corrupt(cause.to_string())
    }
}
