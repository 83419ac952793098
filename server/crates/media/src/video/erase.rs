//! Overwrites everything that playback does not need. Sizes never change, so every sample
//! offset stays valid and the file needs no remuxing.

use std::collections::HashSet;
use std::fs::File;
use std::io::{self, Read, Seek, SeekFrom, Write};
use std::ops::Range;

use super::boxes::{BoxType, Mp4Box};
use crate::MediaError;

/// The parent type of top-level boxes in `list_retained_children`.
pub const ROOT_TYPE: BoxType = *b"root";

/// An allowlist, because cameras store positions in many box types, vendor-specific ones included.
/// Returns `None` for a box that has no children.
fn list_retained_children(parent_type: &BoxType) -> Option<&'static [&'static BoxType]> {
    Some(match parent_type {
        &ROOT_TYPE => &[b"ftyp", b"moov", b"mdat", b"moof", b"sidx", b"mfra"],
        b"moov" => &[b"mvhd", b"trak", b"mvex"],
        b"mvex" => &[b"mehd", b"trex"],
        b"trak" => &[b"tkhd", b"tapt", b"edts", b"mdia"],
        b"edts" => &[b"elst"],
        b"mdia" => &[b"mdhd", b"hdlr", b"minf"],
        b"minf" => &[b"vmhd", b"smhd", b"hdlr", b"dinf", b"stbl"],
        b"dinf" => &[b"dref"],
        b"stbl" => &[
            b"stsd", b"stts", b"ctts", b"cslg", b"stss", b"stps", b"sdtp", b"stsc", b"stsz",
            b"stco", b"co64", b"sgpd", b"sbgp",
        ],
        b"moof" => &[b"mfhd", b"traf"],
        b"traf" => &[b"tfhd", b"tfdt", b"trun", b"sdtp", b"sgpd", b"sbgp"],
        b"mfra" => &[b"tfra", b"mfro"],
        _ => return None,
    })
}

/// Turns each box outside the allowlist into an empty `free` box, recursively. A `moov`, `trak`
/// or `traf` box is retained only if its offset is in `retained_offsets`.
pub fn erase_metadata_boxes(
    mut file: &File,
    parent: &Mp4Box,
    retained_offsets: &HashSet<u64>,
) -> Result<(), MediaError> {
    let Some(retained_types) = list_retained_children(&parent.box_type) else {
        return Ok(());
    };
    let children = parent.read_children(file)?;
    for child in &children {
        let is_retained = retained_types.contains(&&child.box_type)
            && (!matches!(&child.box_type, b"moov" | b"trak" | b"traf")
                || retained_offsets.contains(&child.start));
        if !is_retained {
            file.seek(SeekFrom::Start(child.start + 4))?;
            file.write_all(b"free")?;
            write_zeros(file, child.payload_start..child.end)?;
        } else if matches!(&child.box_type, b"mvhd" | b"tkhd" | b"mdhd") {
            let start = child.payload_start + 4;
            let length = child.read_fields(file)?.get_timestamps_length() as u64;
            write_zeros(file, start..child.end.min(start + length))?;
        } else {
            erase_metadata_boxes(file, child, retained_offsets)?;
        }
    }
    let children_end = children
        .last()
        .map_or(parent.payload_start, |child| child.end);
    Ok(write_zeros(file, children_end..parent.end)?)
}

/// Zeroes the bytes of `mdat` that are in none of `sorted_sample_ranges`: the samples of erased
/// tracks, and the GPS records that dashboard cameras write between chunks.
pub fn erase_unreferenced_data(
    file: &File,
    mdat: &Mp4Box,
    sorted_sample_ranges: &[Range<u64>],
) -> io::Result<()> {
    let first_index =
        sorted_sample_ranges.partition_point(|range| range.start < mdat.payload_start);
    let mut position = mdat.payload_start;
    for range in sorted_sample_ranges[first_index..]
        .iter()
        .take_while(|range| range.start < mdat.end)
    {
        write_zeros(file, position..range.start)?;
        position = position.max(range.end);
    }
    write_zeros(file, position..mdat.end)
}

fn write_zeros(mut file: &File, range: Range<u64>) -> io::Result<()> {
    if !range.is_empty() {
        file.seek(SeekFrom::Start(range.start))?;
        io::copy(&mut io::repeat(0).take(range.end - range.start), &mut file)?;
    }
    Ok(())
}
