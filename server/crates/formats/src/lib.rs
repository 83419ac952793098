//! Reads and writes files of places: KML, KMZ, GPX, GeoJSON and CSV.
//!
//! The crate performs no I/O. [`import_file`] is CPU-bound, so asynchronous callers run it on a
//! blocking thread.

mod entry;
mod error;
mod export;
mod import;
mod limits;
mod text;

pub use entry::{Entry, FileFormat, ImportSummary, ImportedFile, Position};
pub use error::ImportError;
pub use export::{ExportFormat, ExportMap, ExportPlace, export_map};
pub use import::import_file;
pub use limits::{MAX_ENTRY_COUNT, MAX_FILE_BYTES, MAX_NESTING_DEPTH, MAX_UNZIPPED_BYTES};
