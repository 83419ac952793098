//! Reads what a `trak` box says about its picture, duration and sample positions.

use std::fs::File;
use std::ops::Range;

use super::boxes::{BoxType, Mp4Box};
use crate::MediaError;

/// The sample entry types of H.264, HEVC and Dolby Vision HEVC, which iOS and Android both play.
const VIDEO_CODECS: [&BoxType; 6] = [b"avc1", b"avc3", b"hvc1", b"hev1", b"dvh1", b"dvhe"];
const SELF_CONTAINED_FLAG: u32 = 1;

/// An audio or video track.
pub struct Track {
    pub id: u32,
    /// The offset of the `trak` box.
    pub start: u64,
    /// Width and height after rotation; `None` for audio.
    pub display_size: Option<(u32, u32)>,
    /// The total duration of the samples, in units of `timescale`.
    pub sample_duration: u64,
    pub sample_ranges: Vec<Range<u64>>,
    timescale: u32,
    /// The duration of the edit list. It does not cover the samples of later fragments.
    pub edited_seconds: Option<f64>,
}

impl Track {
    /// A trimmed clip keeps samples outside its edit list, and players skip them.
    pub fn get_duration_seconds(&self) -> f64 {
        self.edited_seconds
            .unwrap_or(self.sample_duration as f64 / f64::from(self.timescale))
    }
}

/// Returns `None` for any other kind of track, such as timed GPS metadata or subtitles.
pub fn read_track(
    file: &File,
    trak: &Mp4Box,
    movie_timescale: u32,
) -> Result<Option<Track>, MediaError> {
    let mut handler = trak
        .require_descendant(file, &[b"mdia", b"hdlr"])?
        .read_fields(file)?;
    handler.skip_bytes(4);
    let is_video = match &handler.read_array()? {
        b"vide" => true,
        b"soun" => false,
        _ => return Ok(None),
    };
    let minf = trak.require_descendant(file, &[b"mdia", b"minf"])?;
    check_self_contained(file, &minf)?;
    let stbl = minf.require_descendant(file, &[b"stbl"])?;

    let mut header = trak
        .require_descendant(file, &[b"tkhd"])?
        .read_fields(file)?;
    header.skip_bytes(header.get_timestamps_length());
    let id = header.read_u32()?;
    header.skip_bytes(4);
    header.read_time()?;
    header.skip_bytes(16);
    // The first element of the transformation matrix is the cosine of the rotation.
    let is_quarter_turn = header.read_u32()? == 0;
    let display_size = is_video
        .then(|| read_frame_size(file, &stbl))
        .transpose()?
        .map(|(width, height)| {
            if is_quarter_turn {
                (height, width)
            } else {
                (width, height)
            }
        });

    Ok(Some(Track {
        id,
        start: trak.start,
        display_size,
        sample_duration: read_sample_duration(file, &stbl)?,
        sample_ranges: read_chunk_ranges(file, &stbl)?,
        timescale: read_timescale(file, &trak.require_descendant(file, &[b"mdia", b"mdhd"])?)?,
        edited_seconds: read_edited_duration(file, trak)?
            .map(|duration| duration as f64 / f64::from(movie_timescale)),
    }))
}

/// Reads the time units per second from an `mvhd` or `mdhd` box.
pub fn read_timescale(file: &File, header: &Mp4Box) -> Result<u32, MediaError> {
    let mut fields = header.read_fields(file)?;
    fields.skip_bytes(fields.get_timestamps_length());
    match fields.read_u32()? {
        0 => Err(MediaError::corrupt("timescale is 0")),
        timescale => Ok(timescale),
    }
}

/// A data reference can name a URL, which a viewer's player would then fetch.
fn check_self_contained(file: &File, minf: &Mp4Box) -> Result<(), MediaError> {
    let references = minf
        .require_descendant(file, &[b"dinf", b"dref"])?
        .read_fields(file)?;
    references.read_table(|entry| {
        let size = entry.read_u32()? as usize;
        entry.skip_bytes(4);
        if entry.read_u32()? & SELF_CONTAINED_FLAG == 0 {
            return Err(MediaError::corrupt("track refers to an external file"));
        }
        entry.skip_bytes(size.saturating_sub(12));
        Ok(())
    })?;
    Ok(())
}

fn read_frame_size(file: &File, stbl: &Mp4Box) -> Result<(u32, u32), MediaError> {
    let mut description = stbl
        .require_descendant(file, &[b"stsd"])?
        .read_fields(file)?;
    description.skip_bytes(8);
    let codec = description.read_array()?;
    if !VIDEO_CODECS.contains(&&codec) {
        return Err(MediaError::UnsupportedCodec(
            codec.escape_ascii().to_string(),
        ));
    }
    description.skip_bytes(24);
    let width = u16::from_be_bytes(description.read_array()?);
    let height = u16::from_be_bytes(description.read_array()?);
    if width == 0 || height == 0 {
        return Err(MediaError::corrupt(format!(
            "frame size is {width}x{height}"
        )));
    }
    Ok((width.into(), height.into()))
}

fn read_sample_duration(file: &File, stbl: &Mp4Box) -> Result<u64, MediaError> {
    let run_durations = stbl
        .require_descendant(file, &[b"stts"])?
        .read_fields(file)?
        .read_table(|run| Ok(u64::from(run.read_u32()?) * u64::from(run.read_u32()?)))?;
    Ok(run_durations.into_iter().fold(0, u64::saturating_add))
}

/// Returns `None` without an edit list, or when a segment of duration 0 leaves it open-ended.
fn read_edited_duration(file: &File, trak: &Mp4Box) -> Result<Option<u64>, MediaError> {
    let Some(elst) = trak.find_descendant(file, &[b"edts", b"elst"])? else {
        return Ok(None);
    };
    let segment_durations = elst.read_fields(file)?.read_table(|segment| {
        let duration = segment.read_time()?;
        segment.read_time()?;
        segment.skip_bytes(4);
        Ok(duration)
    })?;
    if segment_durations.contains(&0) {
        return Ok(None);
    }
    Ok(segment_durations.into_iter().reduce(u64::saturating_add))
}

/// Joins the chunk offset, sample-to-chunk and sample size tables into one byte range a chunk.
fn read_chunk_ranges(file: &File, stbl: &Mp4Box) -> Result<Vec<Range<u64>>, MediaError> {
    let chunk_offsets = match stbl.find_descendant(file, &[b"co64"])? {
        Some(co64) => co64
            .read_fields(file)?
            .read_table(|entry| entry.read_u64())?,
        None => stbl
            .require_descendant(file, &[b"stco"])?
            .read_fields(file)?
            .read_table(|entry| entry.read_u32().map(u64::from))?,
    };
    let chunk_runs = stbl
        .require_descendant(file, &[b"stsc"])?
        .read_fields(file)?
        .read_table(|run| {
            let (first_chunk_number, samples_per_chunk) = (run.read_u32()?, run.read_u32()?);
            run.skip_bytes(4);
            Ok((first_chunk_number, samples_per_chunk))
        })?;
    let mut sample_sizes = stbl
        .require_descendant(file, &[b"stsz"])?
        .read_fields(file)?;
    let uniform_size = match sample_sizes.read_u32()? {
        1 => read_legacy_audio_frame_size(file, stbl)?,
        size => size,
    };
    sample_sizes.skip_bytes(4);

    let mut chunk_runs = chunk_runs.into_iter().peekable();
    let mut sample_count = 0;
    let mut ranges = Vec::with_capacity(chunk_offsets.len());
    for (chunk_number, offset) in (1..).zip(chunk_offsets) {
        if let Some((_, samples_per_chunk)) = chunk_runs.next_if(|run| run.0 <= chunk_number) {
            sample_count = samples_per_chunk;
        }
        let length = match uniform_size {
            0 => (0..sample_count)
                .map(|_| sample_sizes.read_u32().map(u64::from))
                .sum::<Result<u64, _>>()?,
            size => u64::from(size) * u64::from(sample_count),
        };
        ranges.push(offset..offset.saturating_add(length));
    }
    Ok(ranges)
}

/// Older QuickTime writers record a sample size of 1 for uncompressed audio; the real size is
/// the channel count times the bytes per channel in the sample description.
fn read_legacy_audio_frame_size(file: &File, stbl: &Mp4Box) -> Result<u32, MediaError> {
    let mut description = stbl
        .require_descendant(file, &[b"stsd"])?
        .read_fields(file)?;
    description.skip_bytes(28);
    let channel_count = u16::from_be_bytes(description.read_array()?);
    let bits_per_channel = u16::from_be_bytes(description.read_array()?);
    Ok((u32::from(channel_count) * u32::from(bits_per_channel / 8)).max(1))
}
