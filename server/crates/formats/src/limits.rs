//! Limits on imported files. Text lengths count Unicode scalar values.

/// Size of the uploaded file.
pub const MAX_FILE_BYTES: usize = 20 * 1024 * 1024;
/// Total size of the KML documents read from one KMZ archive.
pub const MAX_UNZIPPED_BYTES: usize = 100 * 1024 * 1024;
/// Depth of XML elements, of JSON containers and of links between the documents of an archive.
pub const MAX_NESTING_DEPTH: usize = 64;
/// Places in one file, which equals the limit on places in one map.
pub const MAX_ENTRY_COUNT: usize = 5_000;

/// Bytes kept of one XML element's text, and allowed for one CSV row or one feature's properties.
pub(crate) const MAX_VALUE_BYTES: usize = 1024 * 1024;
/// Cells of a CSV file, or tags and entities of an archive. Parsing costs time and memory for each
/// of them, however short it is.
pub(crate) const MAX_TOKEN_COUNT: usize = 4_000_000;

pub(crate) const MAX_TITLE_LENGTH: usize = 80;
pub(crate) const MAX_DESCRIPTION_LENGTH: usize = 500;
pub(crate) const MAX_NAME_LENGTH: usize = 200;
pub(crate) const MAX_NOTE_LENGTH: usize = 1_000;
pub(crate) const MAX_ADDRESS_LENGTH: usize = 500;
pub(crate) const MAX_LINK_LENGTH: usize = 2_048;
