use std::io::{Read, Seek, Write};

use fondmap_media::{MediaError, Video, sanitize_video};
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;

const GPS_FIXTURES: [&str; 4] = ["gps.mp4", "gps.mov", "timed-gps.mp4", "fragmented-gps.mp4"];
const LATITUDE_TEXT: &[u8] = b"41.1496";

fn read_fixture(name: &str) -> Vec<u8> {
    std::fs::read(format!("tests/fixtures/{name}")).unwrap()
}

fn sanitize_bytes(input: &[u8]) -> Result<(Video, Vec<u8>), MediaError> {
    let mut file = tempfile::tempfile().unwrap();
    file.write_all(input).unwrap();
    let video = sanitize_video(&file)?;
    let mut output = Vec::new();
    file.rewind().unwrap();
    file.read_to_end(&mut output).unwrap();
    Ok((video, output))
}

fn describe_fixture(name: &str) -> Result<Video, MediaError> {
    sanitize_bytes(&read_fixture(name)).map(|(video, _)| video)
}

fn find_bytes(bytes: &[u8], pattern: &[u8]) -> Option<usize> {
    bytes
        .windows(pattern.len())
        .position(|window| window == pattern)
}

fn get_mdat_payload(bytes: &[u8]) -> &[u8] {
    let start = find_bytes(bytes, b"mdat").unwrap() - 4;
    let size = u32::from_be_bytes(*bytes[start..].first_chunk().unwrap()) as usize;
    &bytes[start + 8..start + size]
}

#[test]
fn position_is_erased_wherever_it_is_stored() {
    let patterns = [
        LATITUDE_TEXT,
        b"loci",
        b"\xA9xyz",
        b"ISO6709",
        b"GPSLatitude",
    ];
    for name in GPS_FIXTURES {
        let input = read_fixture(name);
        assert!(find_bytes(&input, LATITUDE_TEXT).is_some(), "{name}");
        let (_, output) = sanitize_bytes(&input).unwrap();
        for pattern in patterns {
            assert_eq!(find_bytes(&output, pattern), None, "{name}");
        }
    }
}

#[test]
fn recording_time_is_erased() {
    // 2024-05-06T07:08:09Z in seconds since 1904.
    let timestamp = 3_797_824_089_u32.to_be_bytes();
    let input = read_fixture("gps.mp4");
    assert!(find_bytes(&input, &timestamp).is_some());
    assert_eq!(
        find_bytes(&sanitize_bytes(&input).unwrap().1, &timestamp),
        None
    );
}

#[test]
fn audio_and_video_samples_are_unchanged() {
    for name in ["gps.mp4", "gps.mov"] {
        let input = read_fixture(name);
        let (_, output) = sanitize_bytes(&input).unwrap();
        assert_eq!(
            get_mdat_payload(&output),
            get_mdat_payload(&input),
            "{name}"
        );
    }
}

#[test]
fn samples_in_fragments_are_unchanged() {
    let mut input = read_fixture("fragmented-61-seconds.mp4");
    input.truncate(
        input
            .windows(4)
            .rposition(|window| window == b"moof")
            .unwrap()
            - 4,
    );
    let (_, output) = sanitize_bytes(&input).unwrap();
    assert_eq!(get_mdat_payload(&output), get_mdat_payload(&input));
}

#[test]
fn proprietary_trailer_is_removed() {
    let fixture = read_fixture("gps.mp4");
    let (_, output) = sanitize_bytes(&[&fixture[..], b"trailer ", LATITUDE_TEXT].concat()).unwrap();
    assert_eq!(output.len(), fixture.len());
}

#[test]
fn box_with_a_64_bit_size_is_erased() {
    let size = 16 + LATITUDE_TEXT.len() as u64;
    let input = [
        &read_fixture("gps.mp4")[..],
        b"\0\0\0\x01uuid",
        &size.to_be_bytes(),
        LATITUDE_TEXT,
    ]
    .concat();
    assert_eq!(
        find_bytes(&sanitize_bytes(&input).unwrap().1, LATITUDE_TEXT),
        None
    );
}

#[test]
fn size_and_duration_come_from_the_tracks() {
    let expected = Video {
        width: 64,
        height: 48,
        duration_seconds: 2.0,
    };
    assert_eq!(describe_fixture("gps.mp4").unwrap(), expected);
}

#[test]
fn rotated_video_reports_its_upright_size() {
    let video = describe_fixture("gps.mov").unwrap();
    assert_eq!((video.width, video.height), (48, 64));
}

#[test]
fn video_a_frame_over_the_limit_is_accepted() {
    assert_eq!(
        describe_fixture("60-seconds.mp4").unwrap().duration_seconds,
        60.0
    );
}

#[test]
fn video_of_61_seconds_is_rejected() {
    for name in ["61-seconds.mp4", "fragmented-61-seconds.mp4"] {
        let error = describe_fixture(name).unwrap_err();
        assert_eq!(
            error.to_string(),
            "video must be at most 60 seconds, got 61.0"
        );
    }
}

#[test]
fn trimmed_video_is_measured_by_its_edit_list() {
    assert_eq!(
        describe_fixture("trimmed-to-31-seconds.mp4")
            .unwrap()
            .duration_seconds,
        31.0
    );
}

#[test]
fn unsupported_codec_is_named() {
    let error = describe_fixture("mpeg4-codec.mp4").unwrap_err();
    assert_eq!(
        error.to_string(),
        "video codec must be H.264 or HEVC, got mp4v"
    );
}

#[test]
fn files_without_a_video_track_are_rejected() {
    let heic_header = b"\0\0\0\x10ftypheic\0\0\0\0".to_vec();
    for input in [
        read_fixture("audio-only.mp4"),
        read_fixture("gps.jpg"),
        heic_header,
    ] {
        assert!(matches!(
            sanitize_bytes(&input),
            Err(MediaError::UnsupportedFormat)
        ));
    }
}

#[test]
fn truncated_video_is_reported_as_corrupt() {
    for name in ["gps.mp4", "gps.mov"] {
        let input = read_fixture(name);
        let end = find_bytes(&input, b"mdat").unwrap() + 100;
        assert!(
            matches!(sanitize_bytes(&input[..end]), Err(MediaError::Corrupt(_))),
            "{name}"
        );
    }
}

#[test]
fn video_that_refers_to_an_external_file_is_rejected() {
    let mut input = read_fixture("gps.mp4");
    let flags_offset = find_bytes(&input, b"url ").unwrap() + 7;
    input[flags_offset] = 0;
    let error = sanitize_bytes(&input).unwrap_err();
    assert_eq!(
        error.to_string(),
        "file is corrupt: track refers to an external file"
    );
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn mutated_input_causes_no_panic_or_io_error(
        name in select(&GPS_FIXTURES[..]),
        mutations in prop::collection::vec(any::<(Index, u8)>(), 1..20),
    ) {
        let mut input = read_fixture(name);
        for (index, value) in mutations {
            *index.get_mut(&mut input) = value;
        }
        prop_assert!(!matches!(sanitize_bytes(&input), Err(MediaError::Io(_))));
    }
}
