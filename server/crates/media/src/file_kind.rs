use std::fs::File;
use std::io::{Read, Seek};

use image::ImageFormat;

use crate::MediaError;

/// HEIF and AVIF still images use the MP4 container too.
const STILL_IMAGE_BRANDS: [&[u8]; 6] = [b"heic", b"heix", b"mif1", b"msf1", b"avif", b"avis"];

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum FileKind {
    Photo,
    Video,
}

/// Needs only the first 12 bytes of `file`; its name and declared type play no part.
pub fn detect_file_kind(mut file: &File) -> Result<FileKind, MediaError> {
    let mut header = Vec::new();
    file.rewind()?;
    file.take(12).read_to_end(&mut header)?;
    if let Ok(ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP) =
        image::guess_format(&header)
    {
        return Ok(FileKind::Photo);
    }
    match (header.get(4..8), header.get(8..12)) {
        (Some(b"ftyp"), Some(brand)) if !STILL_IMAGE_BRANDS.contains(&brand) => Ok(FileKind::Video),
        (Some(b"moov" | b"mdat" | b"wide"), Some(_)) => Ok(FileKind::Video),
        _ => Err(MediaError::UnsupportedFormat),
    }
}
