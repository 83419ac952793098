//! Reads the box structure that MP4 (ISO/IEC 14496-12) and QuickTime files share.

use std::fs::File;
use std::io::{Read, Seek, SeekFrom};
use std::ops::Range;

use crate::MediaError;

/// Bounds on the work and memory that one file can demand. A 60 s video at 240 frames a second
/// has a sample table of about 200 KB.
const MAX_CHILD_COUNT: usize = 20_000;
const MAX_PAYLOAD_BYTES: u64 = 4 * 1024 * 1024;

pub type BoxType = [u8; 4];

/// The position of a box in its file.
#[derive(Clone, Copy, Debug)]
pub struct Mp4Box {
    pub box_type: BoxType,
    pub start: u64,
    pub payload_start: u64,
    pub end: u64,
}

impl Mp4Box {
    pub fn read_children(&self, file: &File) -> Result<Vec<Mp4Box>, MediaError> {
        read_boxes(file, self.payload_start..self.end)
    }

    /// Follows `path` through the first child of each type.
    pub fn find_descendant(
        &self,
        file: &File,
        path: &[&BoxType],
    ) -> Result<Option<Mp4Box>, MediaError> {
        let Some((box_type, remaining_path)) = path.split_first() else {
            return Ok(Some(*self));
        };
        match filter_boxes(&self.read_children(file)?, box_type).next() {
            Some(child) => child.find_descendant(file, remaining_path),
            None => Ok(None),
        }
    }

    pub fn require_descendant(&self, file: &File, path: &[&BoxType]) -> Result<Mp4Box, MediaError> {
        self.find_descendant(file, path)?.ok_or_else(|| {
            let names: Vec<_> = path
                .iter()
                .map(|name| name.escape_ascii().to_string())
                .collect();
            MediaError::corrupt(format!("{} box is missing", names.join("/")))
        })
    }

    /// Loads the payload of a full box, which starts with a version and flags.
    pub fn read_fields(&self, mut file: &File) -> Result<Fields, MediaError> {
        let payload_length = self.end - self.payload_start;
        if !(4..=MAX_PAYLOAD_BYTES).contains(&payload_length) {
            return Err(create_size_error(&self.box_type));
        }
        let mut payload = vec![0; payload_length as usize];
        file.seek(SeekFrom::Start(self.payload_start))?;
        file.read_exact(&mut payload)?;
        Ok(Fields {
            box_type: self.box_type,
            version: payload[0],
            flags: u32::from_be_bytes([0, payload[1], payload[2], payload[3]]),
            payload,
            position: 4,
        })
    }
}

pub fn filter_boxes<'a>(
    boxes: &'a [Mp4Box],
    box_type: &'a BoxType,
) -> impl Iterator<Item = &'a Mp4Box> {
    boxes
        .iter()
        .filter(move |candidate| &candidate.box_type == box_type)
}

/// Lists the consecutive boxes in `range`, up to the first bytes that are not a complete box.
/// Some cameras append such a proprietary trailer.
pub fn read_boxes(mut file: &File, range: Range<u64>) -> Result<Vec<Mp4Box>, MediaError> {
    let mut boxes = Vec::new();
    let mut start = range.start;
    while start + 8 <= range.end {
        let (mut compact_size, mut box_type) = ([0; 4], [0; 4]);
        file.seek(SeekFrom::Start(start))?;
        file.read_exact(&mut compact_size)?;
        file.read_exact(&mut box_type)?;
        let (header_length, size) = match u32::from_be_bytes(compact_size) {
            0 => (8, range.end - start),
            1 if start + 16 <= range.end => {
                let mut large_size = [0; 8];
                file.read_exact(&mut large_size)?;
                (16, u64::from_be_bytes(large_size))
            }
            size => (8, u64::from(size)),
        };
        if size < header_length || size > range.end - start {
            break;
        }
        if boxes.len() == MAX_CHILD_COUNT {
            return Err(MediaError::corrupt(format!(
                "more than {MAX_CHILD_COUNT} sibling boxes"
            )));
        }
        boxes.push(Mp4Box {
            box_type,
            start,
            payload_start: start + header_length,
            end: start + size,
        });
        start += size;
    }
    Ok(boxes)
}

/// A bounds-checked, big-endian cursor over the payload of a full box.
pub struct Fields {
    pub version: u8,
    pub flags: u32,
    box_type: BoxType,
    payload: Vec<u8>,
    position: usize,
}

impl Fields {
    pub fn read_array<const LENGTH: usize>(&mut self) -> Result<[u8; LENGTH], MediaError> {
        let bytes = self
            .payload
            .get(self.position..)
            .and_then(<[u8]>::first_chunk)
            .ok_or_else(|| create_size_error(&self.box_type))?;
        self.position += LENGTH;
        Ok(*bytes)
    }

    pub fn read_u32(&mut self) -> Result<u32, MediaError> {
        self.read_array().map(u32::from_be_bytes)
    }

    pub fn read_u64(&mut self) -> Result<u64, MediaError> {
        self.read_array().map(u64::from_be_bytes)
    }

    /// Reads a 32-bit field that is present only when the box sets `flag`.
    pub fn read_optional_u32(&mut self, flag: u32) -> Result<Option<u32>, MediaError> {
        (self.flags & flag != 0)
            .then(|| self.read_u32())
            .transpose()
    }

    /// Reads a timestamp or duration: 64 bits in version 1 of a box, 32 bits otherwise.
    pub fn read_time(&mut self) -> Result<u64, MediaError> {
        if self.version == 1 {
            self.read_u64()
        } else {
            self.read_u32().map(u64::from)
        }
    }

    /// The length of the creation and modification times that open `mvhd`, `tkhd` and `mdhd`.
    pub fn get_timestamps_length(&self) -> usize {
        if self.version == 1 { 16 } else { 8 }
    }

    pub fn skip_bytes(&mut self, byte_count: usize) {
        self.position += byte_count;
    }

    /// Reads a 32-bit entry count and that many entries.
    pub fn read_table<T>(
        mut self,
        mut read_entry: impl FnMut(&mut Self) -> Result<T, MediaError>,
    ) -> Result<Vec<T>, MediaError> {
        (0..self.read_u32()?)
            .map(|_| read_entry(&mut self))
            .collect()
    }
}

fn create_size_error(box_type: &BoxType) -> MediaError {
    MediaError::corrupt(format!(
        "{} box has an invalid size",
        box_type.escape_ascii()
    ))
}
