//! Reads fragmented MP4, where `moof` boxes list the samples that the `trak` tables omit.

use std::collections::HashMap;
use std::fs::File;

use super::boxes::{Fields, Mp4Box, filter_boxes};
use super::track::Track;
use crate::MediaError;

const MAX_RUN_COUNT: usize = 100_000;
const MAX_SAMPLE_COUNT: u64 = 1_000_000;

/// Flags of the `tfhd` box.
mod header_flag {
    pub const BASE_DATA_OFFSET: u32 = 0x01;
    pub const SAMPLE_DESCRIPTION_INDEX: u32 = 0x02;
    pub const DEFAULT_DURATION: u32 = 0x08;
    pub const DEFAULT_SIZE: u32 = 0x10;
    pub const BASE_IS_MOOF: u32 = 0x02_0000;
}

/// Flags of the `trun` box.
mod run_flag {
    pub const DATA_OFFSET: u32 = 0x001;
    pub const FIRST_SAMPLE_FLAGS: u32 = 0x004;
    pub const SAMPLE_DURATION: u32 = 0x100;
    pub const SAMPLE_SIZE: u32 = 0x200;
    pub const SAMPLE_FLAGS: u32 = 0x400;
    pub const COMPOSITION_OFFSET: u32 = 0x800;
}

#[derive(Clone, Copy, Default)]
struct SampleDefaults {
    duration: u32,
    size: u32,
}

/// Adds the samples of every fragment to `tracks`. Returns the offsets of the `traf` boxes
/// that belong to those tracks.
pub fn read_fragments(
    file: &File,
    top_level_boxes: &[Mp4Box],
    moov: &Mp4Box,
    tracks: &mut [Track],
) -> Result<Vec<u64>, MediaError> {
    let defaults_by_track_id = read_track_defaults(file, moov)?;
    let mut retained_offsets = Vec::new();
    let (mut run_count, mut total_sample_count) = (0, 0);
    for moof in filter_boxes(top_level_boxes, b"moof") {
        let mut data_position = moof.start;
        for traf in filter_boxes(&moof.read_children(file)?, b"traf") {
            let mut header = traf
                .require_descendant(file, &[b"tfhd"])?
                .read_fields(file)?;
            let track_id = header.read_u32()?;
            if header.flags & header_flag::BASE_DATA_OFFSET != 0 {
                data_position = header.read_u64()?;
            } else if header.flags & header_flag::BASE_IS_MOOF != 0 {
                data_position = moof.start;
            }
            let base_offset = data_position;
            let defaults = read_fragment_defaults(
                header,
                defaults_by_track_id
                    .get(&track_id)
                    .copied()
                    .unwrap_or_default(),
            )?;

            let mut track = tracks.iter_mut().find(|track| track.id == track_id);
            if track.is_some() {
                retained_offsets.push(traf.start);
            }
            for trun in filter_boxes(&traf.read_children(file)?, b"trun") {
                let mut run = trun.read_fields(file)?;
                let sample_count = run.read_u32()?;
                run_count += 1;
                total_sample_count += u64::from(sample_count);
                if run_count > MAX_RUN_COUNT || total_sample_count > MAX_SAMPLE_COUNT {
                    return Err(MediaError::corrupt("fragments list too many samples"));
                }
                if let Some(offset) = run.read_optional_u32(run_flag::DATA_OFFSET)? {
                    data_position = base_offset.saturating_add_signed(offset.cast_signed().into());
                }
                let (duration, length) = sum_run_samples(run, sample_count, defaults)?;
                let range = data_position..data_position.saturating_add(length);
                data_position = range.end;
                if let Some(track) = &mut track {
                    track.sample_duration = track.sample_duration.saturating_add(duration);
                    track.sample_ranges.push(range);
                    track.edited_seconds = None;
                }
            }
        }
    }
    Ok(retained_offsets)
}

fn read_track_defaults(
    file: &File,
    moov: &Mp4Box,
) -> Result<HashMap<u32, SampleDefaults>, MediaError> {
    let Some(mvex) = moov.find_descendant(file, &[b"mvex"])? else {
        return Ok(HashMap::new());
    };
    filter_boxes(&mvex.read_children(file)?, b"trex")
        .map(|trex| {
            let mut fields = trex.read_fields(file)?;
            let track_id = fields.read_u32()?;
            fields.skip_bytes(4);
            let (duration, size) = (fields.read_u32()?, fields.read_u32()?);
            Ok((track_id, SampleDefaults { duration, size }))
        })
        .collect()
}

fn read_fragment_defaults(
    mut header: Fields,
    track_defaults: SampleDefaults,
) -> Result<SampleDefaults, MediaError> {
    header.read_optional_u32(header_flag::SAMPLE_DESCRIPTION_INDEX)?;
    let duration = header.read_optional_u32(header_flag::DEFAULT_DURATION)?;
    let size = header.read_optional_u32(header_flag::DEFAULT_SIZE)?;
    Ok(SampleDefaults {
        duration: duration.unwrap_or(track_defaults.duration),
        size: size.unwrap_or(track_defaults.size),
    })
}

/// Returns the total duration and byte length of a run's samples.
fn sum_run_samples(
    mut run: Fields,
    sample_count: u32,
    defaults: SampleDefaults,
) -> Result<(u64, u64), MediaError> {
    run.read_optional_u32(run_flag::FIRST_SAMPLE_FLAGS)?;
    let (mut total_duration, mut total_length) = (0, 0);
    for _ in 0..sample_count {
        let duration = run.read_optional_u32(run_flag::SAMPLE_DURATION)?;
        let size = run.read_optional_u32(run_flag::SAMPLE_SIZE)?;
        run.read_optional_u32(run_flag::SAMPLE_FLAGS)?;
        run.read_optional_u32(run_flag::COMPOSITION_OFFSET)?;
        total_duration += u64::from(duration.unwrap_or(defaults.duration));
        total_length += u64::from(size.unwrap_or(defaults.size));
    }
    Ok((total_duration, total_length))
}
