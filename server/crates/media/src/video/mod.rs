//! Validates an MP4 or MOV file and erases its metadata in place, without loading its samples.

mod boxes;
mod erase;
mod fragments;
mod track;

use std::collections::HashSet;
use std::fs::File;
use std::ops::Range;

use boxes::{Mp4Box, filter_boxes};
use track::Track;

use crate::{FileKind, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS, MediaError, detect_file_kind};

const MAX_TRACK_COUNT: usize = 16;

#[derive(Debug, PartialEq)]
pub struct Video {
    /// The size on screen, after the track's rotation.
    pub width: u32,
    pub height: u32,
    pub duration_seconds: f64,
}

/// Leaves only the audio and video tracks in `file`, which must be open for reading and writing.
pub fn sanitize_video(file: &File) -> Result<Video, MediaError> {
    let file_length = file.metadata()?.len();
    if file_length > MAX_VIDEO_BYTES {
        return Err(MediaError::VideoTooLarge);
    }
    if detect_file_kind(file)? != FileKind::Video {
        return Err(MediaError::UnsupportedFormat);
    }
    let root = Mp4Box {
        box_type: erase::ROOT_TYPE,
        start: 0,
        payload_start: 0,
        end: file_length,
    };
    let top_level_boxes = root.read_children(file)?;
    let moov = root.require_descendant(file, &[b"moov"])?;
    let mut tracks = read_tracks(file, &moov)?;
    let fragment_offsets = fragments::read_fragments(file, &top_level_boxes, &moov, &mut tracks)?;
    let video = describe_video(&tracks)?;

    let retained_offsets: HashSet<u64> = tracks
        .iter()
        .map(|track| track.start)
        .chain(fragment_offsets)
        .chain([moov.start])
        .collect();
    let data_boxes: Vec<_> = filter_boxes(&top_level_boxes, b"mdat").copied().collect();
    let sample_ranges = collect_sample_ranges(tracks, &data_boxes)?;

    erase::erase_metadata_boxes(file, &root, &retained_offsets)?;
    for mdat in &data_boxes {
        erase::erase_unreferenced_data(file, mdat, &sample_ranges)?;
    }
    file.set_len(top_level_boxes.last().map_or(0, |last_box| last_box.end))?;
    Ok(video)
}

fn read_tracks(file: &File, moov: &Mp4Box) -> Result<Vec<Track>, MediaError> {
    let movie_timescale = track::read_timescale(file, &moov.require_descendant(file, &[b"mvhd"])?)?;
    let mut tracks = Vec::new();
    for trak in filter_boxes(&moov.read_children(file)?, b"trak") {
        tracks.extend(track::read_track(file, trak, movie_timescale)?);
        if tracks.len() > MAX_TRACK_COUNT {
            return Err(MediaError::corrupt(format!(
                "more than {MAX_TRACK_COUNT} tracks"
            )));
        }
    }
    Ok(tracks)
}

fn describe_video(tracks: &[Track]) -> Result<Video, MediaError> {
    let (width, height) = tracks
        .iter()
        .find_map(|track| track.display_size)
        .ok_or(MediaError::UnsupportedFormat)?;
    let duration_seconds = tracks
        .iter()
        .map(Track::get_duration_seconds)
        .fold(0.0, f64::max);
    // A camera that is stopped at the limit overshoots it by a few frames.
    if duration_seconds.round() > MAX_VIDEO_SECONDS {
        return Err(MediaError::VideoTooLong { duration_seconds });
    }
    if duration_seconds == 0.0 {
        return Err(MediaError::corrupt("video has no frames"));
    }
    Ok(Video {
        width,
        height,
        duration_seconds: duration_seconds.min(MAX_VIDEO_SECONDS),
    })
}

/// Sorts the sample ranges of all tracks and checks that each lies inside an `mdat` box.
fn collect_sample_ranges(
    tracks: Vec<Track>,
    data_boxes: &[Mp4Box],
) -> Result<Vec<Range<u64>>, MediaError> {
    let mut ranges: Vec<_> = tracks
        .into_iter()
        .flat_map(|track| track.sample_ranges)
        .filter(|range| !range.is_empty())
        .collect();
    ranges.sort_unstable_by_key(|range| range.start);
    let is_inside_data_box = |range: &Range<u64>| {
        let index = data_boxes.partition_point(|mdat| mdat.end < range.end);
        data_boxes
            .get(index)
            .is_some_and(|mdat| mdat.payload_start <= range.start)
    };
    if !ranges.iter().all(is_inside_data_box) {
        return Err(MediaError::corrupt(
            "sample data is missing; the file may be truncated",
        ));
    }
    Ok(ranges)
}
