//! Decodes a photo at half its width and height, without holding its full-size pixels.

use std::fs::File;
use std::io::{BufReader, Seek};

use image::{DynamicImage, GrayImage, ImageFormat, ImageReader, RgbImage, RgbaImage};
use jpeg_decoder::{CodingProcess, PixelFormat};
use png::Transformations;

use crate::MediaError;

/// Refuses WebP, progressive JPEG and interlaced PNG, whose decoders need the whole image.
pub fn decode_half_size(mut file: &File) -> Result<DynamicImage, MediaError> {
    file.rewind()?;
    let reader = ImageReader::new(BufReader::new(file)).with_guessed_format()?;
    match reader.format() {
        Some(ImageFormat::Jpeg) => decode_jpeg(reader.into_inner()),
        Some(ImageFormat::Png) => decode_png(reader.into_inner()),
        _ => Err(MediaError::TooManyPixelsForEncoding),
    }
}

fn decode_jpeg(reader: BufReader<&File>) -> Result<DynamicImage, MediaError> {
    let mut decoder = jpeg_decoder::Decoder::new(reader);
    decoder.read_info().map_err(MediaError::corrupt)?;
    let info = decoder.info().expect("read_info has succeeded");
    if info.coding_process != CodingProcess::DctSequential {
        return Err(MediaError::TooManyPixelsForEncoding);
    }
    let (width, height) = decoder
        .scale(info.width.div_ceil(2), info.height.div_ceil(2))
        .map_err(MediaError::corrupt)?;
    let pixels = decoder.decode().map_err(MediaError::corrupt)?;
    let image = match info.pixel_format {
        PixelFormat::RGB24 => {
            RgbImage::from_raw(width.into(), height.into(), pixels).map(Into::into)
        }
        PixelFormat::L8 => GrayImage::from_raw(width.into(), height.into(), pixels).map(Into::into),
        PixelFormat::CMYK32 => {
            let rgb = pixels
                .chunks_exact(4)
                .flat_map(convert_cmyk_to_rgb)
                .collect();
            RgbImage::from_raw(width.into(), height.into(), rgb).map(Into::into)
        }
        PixelFormat::L16 => None,
    };
    image.ok_or_else(|| MediaError::corrupt("the JPEG's pixels do not match its header"))
}

fn convert_cmyk_to_rgb(cmyk: &[u8]) -> [u8; 3] {
    [0, 1, 2].map(|index| (u16::from(255 - cmyk[index]) * u16::from(255 - cmyk[3]) / 255) as u8)
}

/// Averages each block of 2 by 2 pixels, and drops an odd last row or column.
fn decode_png(reader: BufReader<&File>) -> Result<DynamicImage, MediaError> {
    let mut decoder = png::Decoder::new(reader);
    decoder.set_transformations(Transformations::normalize_to_color8() | Transformations::ALPHA);
    let mut rows = decoder.read_info().map_err(MediaError::corrupt)?;
    if rows.info().interlaced {
        return Err(MediaError::TooManyPixelsForEncoding);
    }
    let (width, height) = rows.info().size();
    let pixel_size = rows.output_color_type().0.samples();
    let mut image = RgbaImage::new(width / 2, height / 2);
    let mut top_row = vec![0; width as usize * pixel_size];
    let mut bottom_row = top_row.clone();
    for output_row in image.rows_mut() {
        rows.read_row(&mut top_row).map_err(MediaError::corrupt)?;
        rows.read_row(&mut bottom_row)
            .map_err(MediaError::corrupt)?;
        let blocks = top_row
            .chunks(2 * pixel_size)
            .zip(bottom_row.chunks(2 * pixel_size));
        for (pixel, (top, bottom)) in output_row.zip(blocks) {
            pixel.0 = average_pixels(top.chunks(pixel_size).chain(bottom.chunks(pixel_size)));
        }
    }
    Ok(image.into())
}

/// Averages four RGBA or grey-alpha pixels. Colours are weighted by alpha, so that those of
/// transparent pixels stay invisible.
fn average_pixels<'a>(pixels: impl Iterator<Item = &'a [u8]>) -> [u8; 4] {
    let mut color_sums = [0; 3];
    let mut alpha_sum = 0;
    for pixel in pixels {
        let (color, alpha) = match *pixel {
            [red, green, blue, alpha] => ([red, green, blue], u32::from(alpha)),
            [grey, alpha] => ([grey; 3], u32::from(alpha)),
            _ => unreachable!("the decoder adds an alpha channel"),
        };
        for (sum, channel) in color_sums.iter_mut().zip(color) {
            *sum += u32::from(channel) * alpha;
        }
        alpha_sum += alpha;
    }
    let [red, green, blue] = color_sums.map(|sum| (sum / alpha_sum.max(1)) as u8);
    [red, green, blue, (alpha_sum / 4) as u8]
}
