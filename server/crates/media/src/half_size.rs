//! Decodes a photo at half its width and height, without holding its full-size pixels.

use std::fs::File;
use std::io::{BufReader, Seek};

use image::{ImageFormat, ImageReader, RgbaImage};
use png::Transformations;
use zune_jpeg::zune_core::options::DecoderOptions;
use zune_jpeg::{JpegDecoder, ScanlineReadStatus};

use crate::MediaError;

/// `None` for WebP, progressive JPEG and interlaced PNG, whose decoders need the whole image.
pub fn decode_half_size(mut file: &File) -> Result<Option<RgbaImage>, MediaError> {
    file.rewind()?;
    let reader = ImageReader::new(BufReader::new(file)).with_guessed_format()?;
    match reader.format() {
        Some(ImageFormat::Jpeg) => decode_jpeg(reader.into_inner()),
        Some(ImageFormat::Png) => decode_png(reader.into_inner()),
        _ => Ok(None),
    }
}

fn decode_jpeg(reader: BufReader<&File>) -> Result<Option<RgbaImage>, MediaError> {
    let options = DecoderOptions::default()
        .set_strict_mode(false)
        .set_max_width(u16::MAX.into())
        .set_max_height(u16::MAX.into());
    let mut decoder = JpegDecoder::new_with_options(reader, options);
    decoder.decode_headers().map_err(MediaError::corrupt)?;
    if decoder.buffers_all_coefficients() != Some(false) {
        return Ok(None);
    }
    let (Some(info), Some(color_space)) = (decoder.info(), decoder.output_colorspace()) else {
        unreachable!("decode_headers has succeeded");
    };
    let size = (info.width.into(), info.height.into());
    let mut rows = decoder.scanline_output();
    halve_rows(size, color_space.num_components(), |row| {
        match rows
            .read_scanlines(row, row.len())
            .map_err(MediaError::corrupt)?
        {
            ScanlineReadStatus::RowsProcessed { rows: 1 } => Ok(()),
            _ => Err(MediaError::corrupt("the JPEG ends before its last row")),
        }
    })
    .map(Some)
}

fn decode_png(reader: BufReader<&File>) -> Result<Option<RgbaImage>, MediaError> {
    let mut decoder = png::Decoder::new(reader);
    decoder.set_transformations(Transformations::normalize_to_color8());
    let mut rows = decoder.read_info().map_err(MediaError::corrupt)?;
    if rows.info().interlaced {
        return Ok(None);
    }
    halve_rows(
        rows.info().size(),
        rows.output_color_type().0.samples(),
        |row| rows.read_row(row).map(drop).map_err(MediaError::corrupt),
    )
    .map(Some)
}

/// Averages each block of 2 by 2 pixels, and drops an odd last row or column.
fn halve_rows(
    (width, height): (u32, u32),
    channel_count: usize,
    mut read_row: impl FnMut(&mut [u8]) -> Result<(), MediaError>,
) -> Result<RgbaImage, MediaError> {
    let mut image = RgbaImage::new(width / 2, height / 2);
    let mut top_row = vec![0; width as usize * channel_count];
    let mut bottom_row = top_row.clone();
    for output_row in image.rows_mut() {
        read_row(&mut top_row)?;
        read_row(&mut bottom_row)?;
        let blocks = top_row
            .chunks(2 * channel_count)
            .zip(bottom_row.chunks(2 * channel_count));
        for (pixel, (top, bottom)) in output_row.zip(blocks) {
            pixel.0 = average_pixels(
                top.chunks(channel_count)
                    .chain(bottom.chunks(channel_count)),
            );
        }
    }
    Ok(image)
}

/// Averages four pixels. Colours are weighted by alpha, so that transparent ones stay invisible.
fn average_pixels<'a>(pixels: impl Iterator<Item = &'a [u8]>) -> [u8; 4] {
    let mut color_sums = [0; 3];
    let mut alpha_sum = 0;
    for pixel in pixels {
        let (color, alpha) = match *pixel {
            [grey] => ([grey; 3], u8::MAX),
            [grey, alpha] => ([grey; 3], alpha),
            [red, green, blue] => ([red, green, blue], u8::MAX),
            [red, green, blue, alpha] => ([red, green, blue], alpha),
            _ => unreachable!("a pixel has 1 to 4 channels"),
        };
        for (sum, channel) in color_sums.iter_mut().zip(color) {
            *sum += u32::from(channel) * u32::from(alpha);
        }
        alpha_sum += u32::from(alpha);
    }
    let [red, green, blue] = color_sums.map(|sum| (sum / alpha_sum.max(1)) as u8);
    [red, green, blue, (alpha_sum / 4) as u8]
}
