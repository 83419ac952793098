//! Re-encodes photos from their pixels, so no metadata of the source reaches the output.

use std::fs::File;
use std::io::{BufReader, Seek};

use fast_image_resize::{MulDiv, ResizeOptions, Resizer};
use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageReader, Rgb, RgbImage};
use jpeg_encoder::{ColorType, Encoder, SamplingFactor};
use moxcms::{ColorProfile, DataColorSpace, Layout, TransformOptions};

use crate::half_size::decode_half_size;
use crate::{
    FileKind, MAX_FULL_SIZE_MEGAPIXELS, MAX_PHOTO_BYTES, MAX_PHOTO_MEGAPIXELS, MediaError,
    detect_file_kind,
};

const DISPLAY_EDGE_PIXELS: u32 = 1920;
const THUMBNAIL_EDGE_PIXELS: u32 = 560;
const AVATAR_EDGE_PIXELS: u32 = 400;
const PLACEHOLDER_EDGE_PIXELS: u32 = 32;

/// A "64 MP" sensor writes 9248x6936 pixels, so a megapixel is counted as 2^20 pixels.
const MAX_PIXEL_COUNT: u64 = MAX_PHOTO_MEGAPIXELS << 20;
/// A photo of more pixels is halved while it is decoded, if its encoding allows that.
pub const MAX_DECODED_PIXELS: u64 = MAX_FULL_SIZE_MEGAPIXELS << 20;

/// WhatsApp ignores a larger link preview image.
const TARGET_JPEG_BYTES: usize = 600_000;
const JPEG_QUALITIES: [u8; 3] = [82, 72, 60];

#[derive(Debug)]
pub struct Jpeg {
    pub bytes: Vec<u8>,
    pub width: u32,
    pub height: u32,
}

#[derive(Debug)]
pub struct Photo {
    pub display: Jpeg,
    pub thumbnail: Jpeg,
    /// A BlurHash with 4x3 components.
    pub placeholder_hash: String,
}

/// Produces the upright sRGB renditions of a JPEG, PNG or WebP file.
pub fn process_photo(file: &File) -> Result<Photo, MediaError> {
    let source = decode_source(file)?;
    let display = source.normalize(shrink_to_fit(&source.image, DISPLAY_EDGE_PIXELS)?);
    drop(source);
    let thumbnail = shrink_to_fit(&display, THUMBNAIL_EDGE_PIXELS)?;
    Ok(Photo {
        placeholder_hash: compute_placeholder_hash(&thumbnail)?,
        display: encode_jpeg(display)?,
        thumbnail: encode_jpeg(thumbnail)?,
    })
}

/// Produces an upright square from the centre of a JPEG, PNG or WebP file.
pub fn process_avatar(file: &File) -> Result<Jpeg, MediaError> {
    let source = decode_source(file)?;
    let short_edge = source.image.width().min(source.image.height());
    let edge = short_edge.min(AVATAR_EDGE_PIXELS);
    let options = ResizeOptions::new().fit_into_destination(None);
    encode_jpeg(source.normalize(resize_image(&source.image, edge, edge, &options)?))
}

/// Reads the number of pixels from a photo's header. One of over 4 bytes counts in proportion.
pub fn count_pixels(file: &File) -> Result<u64, MediaError> {
    Ok(get_weighted_pixel_count(&open_decoder(file)?))
}

fn get_weighted_pixel_count(decoder: &impl ImageDecoder) -> u64 {
    get_pixel_count(decoder).max(decoder.total_bytes() / 4)
}

fn get_pixel_count(decoder: &impl ImageDecoder) -> u64 {
    let (width, height) = decoder.dimensions();
    u64::from(width) * u64::from(height)
}

struct Source {
    /// Its colours are premultiplied by alpha.
    image: DynamicImage,
    orientation: Orientation,
    icc_profile: Option<Vec<u8>>,
}

impl Source {
    /// Converts a resized copy of the source to upright, opaque sRGB.
    fn normalize(&self, mut resized: DynamicImage) -> DynamicImage {
        resized.apply_orientation(self.orientation);
        let opaque = composite_on_white(resized);
        let converted = self
            .icc_profile
            .as_ref()
            .and_then(|profile| convert_to_srgb(&opaque, profile));
        converted.unwrap_or(opaque).into()
    }
}

fn open_decoder(mut file: &File) -> Result<impl ImageDecoder, MediaError> {
    if !matches!(detect_file_kind(file), Ok(FileKind::Photo)) {
        return Err(MediaError::UnsupportedPhotoFormat);
    }
    if file.metadata()?.len() > MAX_PHOTO_BYTES {
        return Err(MediaError::PhotoTooLarge);
    }
    file.rewind()?;
    let reader = ImageReader::new(BufReader::new(file)).with_guessed_format()?;
    let decoder = reader.into_decoder().map_err(MediaError::corrupt)?;
    let (width, height) = decoder.dimensions();
    if get_pixel_count(&decoder) > MAX_PIXEL_COUNT {
        return Err(MediaError::TooManyPixels { width, height });
    }
    // The resizer's filter weights take memory in proportion to the long edge.
    if width.max(height) > u32::from(u16::MAX) {
        return Err(MediaError::EdgeTooLong { width, height });
    }
    Ok(decoder)
}

fn decode_source(file: &File) -> Result<Source, MediaError> {
    let mut decoder = open_decoder(file)?;
    let orientation = decoder.orientation().map_err(MediaError::corrupt)?;
    let icc_profile = decoder.icc_profile().map_err(MediaError::corrupt)?;
    let is_large = get_weighted_pixel_count(&decoder) > MAX_DECODED_PIXELS;
    let mut image = if is_large {
        // The JPEG decoder holds a copy of the file.
        drop(decoder);
        decode_large_photo(file)?
    } else {
        DynamicImage::from_decoder(decoder).map_err(MediaError::corrupt)?
    };
    // The resizer would do this on a second copy of the pixels.
    if image.has_alpha() {
        MulDiv::new()
            .multiply_alpha_inplace(&mut image)
            .map_err(MediaError::corrupt)?;
    }
    Ok(Source {
        image,
        orientation,
        icc_profile,
    })
}

/// Decodes at half size if the encoding allows it, and otherwise whole.
fn decode_large_photo(file: &File) -> Result<DynamicImage, MediaError> {
    match decode_half_size(file)? {
        Some(image) => Ok(image.into()),
        None => DynamicImage::from_decoder(open_decoder(file)?).map_err(MediaError::corrupt),
    }
}

/// Scales `image` so that its long edge is at most `max_edge`; never enlarges it.
fn shrink_to_fit(image: &DynamicImage, max_edge: u32) -> Result<DynamicImage, MediaError> {
    let scale = (f64::from(max_edge) / f64::from(image.width().max(image.height()))).min(1.0);
    let scale_edge = |edge: u32| ((f64::from(edge) * scale).round() as u32).max(1);
    resize_image(
        image,
        scale_edge(image.width()),
        scale_edge(image.height()),
        &ResizeOptions::new(),
    )
}

fn resize_image(
    image: &DynamicImage,
    width: u32,
    height: u32,
    options: &ResizeOptions,
) -> Result<DynamicImage, MediaError> {
    let mut resized = DynamicImage::new(width, height, image.color());
    Resizer::new()
        .resize(image, &mut resized, &options.use_alpha(false))
        .map_err(MediaError::corrupt)?;
    Ok(resized)
}

fn composite_on_white(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let rgba = image.into_rgba8();
    RgbImage::from_fn(rgba.width(), rgba.height(), |x, y| {
        let [red, green, blue, alpha] = rgba.get_pixel(x, y).0;
        Rgb([red, green, blue].map(|channel| channel.saturating_add(255 - alpha)))
    })
}

/// Phones shoot in Display P3, which looks desaturated once its profile is dropped.
/// Returns `None` unless `icc_profile` is a valid RGB profile.
fn convert_to_srgb(image: &RgbImage, icc_profile: &[u8]) -> Option<RgbImage> {
    let profile = ColorProfile::new_from_slice(icc_profile)
        .ok()
        .filter(|profile| profile.color_space == DataColorSpace::Rgb)?;
    let transform = profile
        .create_transform_8bit(
            Layout::Rgb,
            &ColorProfile::new_srgb(),
            Layout::Rgb,
            TransformOptions::default(),
        )
        .ok()?;
    let mut converted = RgbImage::new(image.width(), image.height());
    transform.transform(image, &mut converted).ok()?;
    Some(converted)
}

fn compute_placeholder_hash(image: &DynamicImage) -> Result<String, MediaError> {
    let pixels = shrink_to_fit(image, PLACEHOLDER_EDGE_PIXELS)?.into_rgba8();
    blurhash::encode(4, 3, pixels.width(), pixels.height(), &pixels).map_err(MediaError::corrupt)
}

/// Encodes at the highest of `JPEG_QUALITIES` that meets `TARGET_JPEG_BYTES`, or at the lowest.
fn encode_jpeg(image: DynamicImage) -> Result<Jpeg, MediaError> {
    let pixels = image.into_rgb8();
    let (width, height) = pixels.dimensions();
    let mut bytes = Vec::new();
    for quality in JPEG_QUALITIES {
        bytes.clear();
        let mut encoder = Encoder::new(&mut bytes, quality);
        encoder.set_sampling_factor(SamplingFactor::R_4_2_0);
        encoder
            .encode(&pixels, width as u16, height as u16, ColorType::Rgb)
            .map_err(MediaError::corrupt)?;
        if bytes.len() <= TARGET_JPEG_BYTES {
            break;
        }
    }
    Ok(Jpeg {
        bytes,
        width,
        height,
    })
}
