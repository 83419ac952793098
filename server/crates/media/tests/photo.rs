use std::fs::File;
use std::io::{Cursor, Write};

use fondmap_media::{MAX_PHOTO_BYTES, MediaError, process_avatar, process_photo};
use image::codecs::png::PngEncoder;
use image::{DynamicImage, GrayAlphaImage, ImageEncoder, ImageFormat, Rgb, RgbImage, RgbaImage};

const GPS_FIXTURES: [&str; 3] = ["gps.jpg", "gps.png", "gps.webp"];

fn open_fixture(name: &str) -> File {
    File::open(format!("tests/fixtures/{name}")).unwrap()
}

fn create_file(bytes: &[u8]) -> File {
    let mut file = tempfile::tempfile().unwrap();
    file.write_all(bytes).unwrap();
    file
}

fn create_png_file(image: impl Into<DynamicImage>) -> File {
    let mut bytes = Cursor::new(Vec::new());
    image.into().write_to(&mut bytes, ImageFormat::Png).unwrap();
    create_file(bytes.get_ref())
}

fn get_pixel(jpeg: &[u8], x: u32, y: u32) -> [u8; 3] {
    image::load_from_memory(jpeg)
        .unwrap()
        .into_rgb8()
        .get_pixel(x, y)
        .0
}

/// Lists the markers of the application and comment segments, which hold all JPEG metadata.
fn list_metadata_markers(jpeg: &[u8]) -> Vec<u8> {
    const START_OF_SCAN: u8 = 0xDA;
    let mut markers = Vec::new();
    let mut offset = 2;
    while jpeg[offset + 1] != START_OF_SCAN {
        markers.push(jpeg[offset + 1]);
        offset += 2 + usize::from(u16::from_be_bytes([jpeg[offset + 2], jpeg[offset + 3]]));
    }
    markers.retain(|marker| *marker > 0xE0);
    markers
}

#[test]
fn no_rendition_keeps_a_metadata_segment() {
    assert!(!list_metadata_markers(include_bytes!("fixtures/gps.jpg")).is_empty());
    for name in GPS_FIXTURES {
        let photo = process_photo(&open_fixture(name)).unwrap();
        let avatar = process_avatar(&open_fixture(name)).unwrap();
        for jpeg in [photo.display, photo.thumbnail, avatar] {
            assert_eq!(list_metadata_markers(&jpeg.bytes), [0u8; 0], "{name}");
        }
    }
}

#[test]
fn exif_orientation_is_applied_to_the_pixels() {
    for name in GPS_FIXTURES {
        let display = process_photo(&open_fixture(name)).unwrap().display;
        assert_eq!((display.width, display.height), (40, 60), "{name}");
        let [red, _, blue] = get_pixel(&display.bytes, 35, 5);
        assert!(red > 200 && blue < 50, "{name}: top right is not red");
    }
}

#[test]
fn large_photo_is_scaled_down_with_its_aspect_ratio() {
    let photo = process_photo(&create_png_file(RgbImage::new(2400, 600))).unwrap();
    assert_eq!((photo.display.width, photo.display.height), (1920, 480));
    assert_eq!((photo.thumbnail.width, photo.thumbnail.height), (560, 140));
}

#[test]
fn extreme_panorama_keeps_one_row() {
    let photo = process_photo(&create_png_file(RgbImage::new(20_000, 1))).unwrap();
    assert_eq!((photo.display.width, photo.display.height), (1920, 1));
}

#[test]
fn avatar_is_square() {
    let avatar = process_avatar(&create_png_file(RgbImage::new(900, 500))).unwrap();
    assert_eq!((avatar.width, avatar.height), (400, 400));
}

#[test]
fn transparency_becomes_white() {
    let photo = process_photo(&create_png_file(RgbaImage::new(8, 8))).unwrap();
    assert_eq!(get_pixel(&photo.display.bytes, 4, 4), [255, 255, 255]);
}

#[test]
fn half_transparent_red_becomes_pink() {
    let image = RgbaImage::from_pixel(2000, 8, [255, 0, 0, 128].into());
    let photo = process_photo(&create_png_file(image)).unwrap();
    let [red, green, _] = get_pixel(&photo.display.bytes, 4, 4);
    assert!(red > 250 && green.abs_diff(127) < 5, "{red} {green}");
}

#[test]
fn display_p3_colours_are_converted_to_srgb() {
    let mut png = Vec::new();
    let mut encoder = PngEncoder::new(&mut png);
    encoder
        .set_icc_profile(moxcms::ColorProfile::new_display_p3().encode().unwrap())
        .unwrap();
    // Pure sRGB red, expressed in Display P3.
    RgbImage::from_pixel(8, 8, Rgb([234, 51, 35]))
        .write_with_encoder(encoder)
        .unwrap();

    let photo = process_photo(&create_file(&png)).unwrap();

    let [red, green, blue] = get_pixel(&photo.display.bytes, 4, 4);
    assert!(red > 248 && green < 12 && blue < 12, "{red} {green} {blue}");
}

#[test]
fn placeholder_hash_decodes_to_the_colour_of_the_photo() {
    let file = create_png_file(RgbImage::from_pixel(64, 64, Rgb([0, 200, 0])));
    let hash = process_photo(&file).unwrap().placeholder_hash;
    let pixels = blurhash::decode(&hash, 2, 2, 1.0).unwrap();
    assert!(pixels[0] < 20 && pixels[1] > 150 && pixels[2] < 20);
}

#[test]
fn photo_over_the_pixel_limit_is_rejected() {
    let error = process_photo(&open_fixture("72-megapixels.png")).unwrap_err();
    assert_eq!(
        error.to_string(),
        "photo must be at most 64 megapixels, got 9000x8000"
    );
}

/// Just over 16 megapixels, with odd edges. The left half is red and the right half is blue.
fn create_large_image() -> RgbImage {
    RgbImage::from_fn(8193, 2049, |x, _| {
        Rgb(if x < 4096 { [255, 0, 0] } else { [0, 0, 255] })
    })
}

fn create_large_jpeg_file(is_progressive: bool) -> File {
    let mut bytes = Vec::new();
    let mut encoder = jpeg_encoder::Encoder::new(&mut bytes, 90);
    encoder.set_progressive(is_progressive);
    encoder
        .encode(
            &create_large_image(),
            8193,
            2049,
            jpeg_encoder::ColorType::Rgb,
        )
        .unwrap();
    create_file(&bytes)
}

#[test]
fn photo_over_16_megapixels_keeps_its_shape_and_colours() {
    for file in [
        create_png_file(create_large_image()),
        create_large_jpeg_file(false),
        create_large_jpeg_file(true),
    ] {
        let display = process_photo(&file).unwrap().display;
        assert_eq!((display.width, display.height), (1920, 480));
        let [left_red, _, left_blue] = get_pixel(&display.bytes, 940, 479);
        let [right_red, _, right_blue] = get_pixel(&display.bytes, 980, 0);
        assert!(left_red > 240 && left_blue < 15 && right_red < 15 && right_blue > 240);
    }
}

#[test]
fn transparent_pixels_of_a_large_png_add_no_colour() {
    // Opaque white columns alternate with transparent black ones.
    let image = GrayAlphaImage::from_fn(8193, 2049, |x, _| [255 * (x % 2) as u8; 2].into());
    let photo = process_photo(&create_png_file(image)).unwrap();
    assert_eq!(get_pixel(&photo.display.bytes, 4, 4), [255, 255, 255]);
}

#[test]
fn photo_over_the_edge_limit_is_rejected() {
    let error = process_photo(&create_png_file(RgbImage::new(1, 70_000))).unwrap_err();
    assert_eq!(
        error.to_string(),
        "photo must be at most 65535 pixels wide and high, got 1x70000"
    );
}

#[test]
fn photo_over_the_byte_limit_is_rejected() {
    let file = create_file(include_bytes!("fixtures/gps.jpg"));
    file.set_len(MAX_PHOTO_BYTES + 1).unwrap();
    assert!(matches!(
        process_photo(&file),
        Err(MediaError::PhotoTooLarge)
    ));
}

#[test]
fn other_file_types_are_rejected() {
    for bytes in [&b""[..], b"%PDF-1.7", b"<svg/>", b"GIF89a\x01\0\x01\0"] {
        let result = process_photo(&create_file(bytes));
        assert!(matches!(result, Err(MediaError::UnsupportedPhotoFormat)));
    }
}

#[test]
fn truncated_photo_is_reported_as_corrupt() {
    let file = create_file(&include_bytes!("fixtures/gps.png")[..60]);
    assert!(matches!(process_photo(&file), Err(MediaError::Corrupt(_))));
}
