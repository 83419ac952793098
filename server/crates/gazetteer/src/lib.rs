//! Reads OpenStreetMap extracts and GeoNames files into gazetteer entries.

mod entry;
mod geonames;
mod osm;

use std::fs::File;
use std::io::{self, Read};
use std::ops::ControlFlow;
use std::path::{Path, PathBuf};

pub use entry::{Entry, Kind, build_lexemes, get_locality_importance, get_locality_radius_meters};

/// Some entries of one file, and how much of the work on that file is done.
#[derive(Debug)]
pub struct Batch<'a> {
    pub path: &'a Path,
    /// Empty while a pass only collects positions.
    pub entries: Vec<Entry>,
    /// From 0 to 1.
    pub progress: f64,
}

#[derive(Debug, thiserror::Error)]
#[error("cannot import {}: {cause}", path.display())]
pub struct ReadError {
    pub path: PathBuf,
    pub cause: Cause,
}

#[derive(Debug, thiserror::Error)]
pub enum Cause {
    #[error("{0}")]
    Io(#[from] io::Error),
    #[error("invalid OSM PBF data: {0}")]
    Pbf(#[from] osmpbf::Error),
    #[error("line {line_number}: {reason}")]
    InvalidLine { line_number: usize, reason: String },
    #[error("the file is a compressed archive; extract it first")]
    Archive,
    #[error("expected an .osm.pbf extract or a tab-separated GeoNames file")]
    UnknownFormat,
    #[error("the consumer stopped reading")]
    Stopped,
}

/// Receives entries with the progress of their file.
type Sink<'a> = dyn FnMut(Vec<Entry>, f64) -> Result<(), Cause> + 'a;

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Format {
    /// GeoNames' country and division names, which label the rows of its other files.
    AreaNames,
    GeoNames,
    Osm,
}

/// Reads `paths` and passes their entries to `consume` in batches of bounded size.
///
/// Each file's format is recognised from its content before any entry is read.
pub fn read_files(
    paths: &[PathBuf],
    mut consume: impl FnMut(Batch) -> ControlFlow<()>,
) -> Result<(), ReadError> {
    let fail = |path: &Path, cause| ReadError {
        path: path.to_owned(),
        cause,
    };
    let mut files = paths
        .iter()
        .map(|path| {
            Ok((
                detect_format(path).map_err(|cause| fail(path, cause))?,
                path,
            ))
        })
        .collect::<Result<Vec<_>, ReadError>>()?;
    files.sort_by_key(|(format, _)| *format);

    let mut area_names = geonames::AreaNames::default();
    for (format, path) in files {
        let mut sink = |entries, progress| match consume(Batch {
            path,
            entries,
            progress,
        }) {
            ControlFlow::Continue(()) => Ok(()),
            ControlFlow::Break(()) => Err(Cause::Stopped),
        };
        match format {
            Format::AreaNames => area_names.read(path),
            Format::GeoNames => geonames::read_entries(path, &area_names, &mut sink),
            Format::Osm => osm::read_entries(path, &mut sink),
        }
        .map_err(|cause| fail(path, cause))?;
    }
    Ok(())
}

fn detect_format(path: &Path) -> Result<Format, Cause> {
    let mut start = Vec::new();
    File::open(path)?.take(64 * 1024).read_to_end(&mut start)?;
    if start.get(6..15) == Some(b"OSMHeader") {
        return Ok(Format::Osm);
    }
    if [b"PK\x03".as_slice(), b"\x1f\x8b", b"BZh"]
        .iter()
        .any(|magic| start.starts_with(magic))
    {
        return Err(Cause::Archive);
    }
    let text = String::from_utf8_lossy(&start);
    let columns = text
        .lines()
        .find_map(geonames::split_columns)
        .unwrap_or_default();
    if geonames::parse_area_name(&columns).is_some() {
        Ok(Format::AreaNames)
    } else if columns.len() == geonames::COLUMN_COUNT {
        Ok(Format::GeoNames)
    } else {
        Err(Cause::UnknownFormat)
    }
}
