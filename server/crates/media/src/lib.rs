//! Validates uploaded photos and videos from their bytes and removes their metadata.
//!
//! Every function blocks on the CPU or on file I/O, so asynchronous callers use a blocking thread.

mod error;
mod file_kind;
mod half_size;
mod photo;
mod video;

pub use error::MediaError;
pub use file_kind::{FileKind, detect_file_kind};
pub use photo::{Jpeg, MAX_DECODED_PIXELS, Photo, count_pixels, process_avatar, process_photo};
pub use video::{Video, sanitize_video};

const MEGABYTE: u64 = 1024 * 1024;

pub const MAX_PHOTO_BYTES: u64 = 25 * MEGABYTE;
pub const MAX_PHOTO_MEGAPIXELS: u64 = 64;
/// A larger photo is decoded at half size, which not every encoding allows.
pub const MAX_FULL_SIZE_MEGAPIXELS: u64 = MAX_PHOTO_MEGAPIXELS / 4;
pub const MAX_VIDEO_BYTES: u64 = 200 * MEGABYTE;
pub const MAX_VIDEO_SECONDS: f64 = 60.0;
