use crate::limits::{
    MAX_ENTRY_COUNT, MAX_FILE_BYTES, MAX_NESTING_DEPTH, MAX_TOKEN_COUNT, MAX_UNZIPPED_BYTES,
    MAX_VALUE_BYTES,
};

/// Why a file was refused. Line and record numbers start at 1.
#[derive(Debug, Clone, PartialEq, Eq, thiserror::Error)]
pub enum ImportError {
    #[error("file must be at most {MAX_FILE_BYTES} bytes, got {byte_count}")]
    FileTooLarge { byte_count: usize },
    #[error("archive must unzip to at most {MAX_UNZIPPED_BYTES} bytes")]
    ArchiveTooLarge,
    #[error("record {record_number} is larger than {MAX_VALUE_BYTES} bytes")]
    RecordTooLarge { record_number: usize },
    #[error("file must hold at most {MAX_TOKEN_COUNT} cells or tags")]
    TooManyTokens,
    #[error("file must be nested at most {MAX_NESTING_DEPTH} levels deep")]
    NestingTooDeep,
    #[error("file must hold at most {MAX_ENTRY_COUNT} places")]
    TooManyPlaces,
    #[error("file is not KML, KMZ, GPX, GeoJSON or CSV")]
    UnsupportedFormat,
    #[error("file is a spreadsheet workbook; save the sheet as CSV UTF-8")]
    Workbook,
    #[error("archive holds no KML document; unzip it and import one of its files")]
    ArchiveWithoutKml,
    #[error("file is not UTF-8 text; save it as UTF-8")]
    InvalidEncoding,
    #[error("archive is damaged: {reason}")]
    InvalidArchive { reason: String },
    #[error("XML is malformed on line {line}: {reason}")]
    InvalidXml { line: usize, reason: String },
    #[error("GeoJSON is malformed: {reason}")]
    InvalidJson { reason: String },
    #[error("CSV is malformed on line {line}: {reason}")]
    InvalidCsv { line: usize, reason: String },
    #[error("CSV has no header row with a Name column; the first row is {first_row:?}")]
    MissingHeader { first_row: String },
    #[error("CSV has a {present} column but no {missing} column")]
    MissingCoordinateColumn {
        present: &'static str,
        missing: &'static str,
    },
    #[error(
        "no position is valid; latitude must be -90 to 90 and longitude -180 to 180 degrees, \
         got {value:?} in record {record_number}"
    )]
    InvalidPositions { record_number: usize, value: String },
    #[error("file holds no places, only a link to {url}")]
    NetworkLinkOnly { url: String },
    #[error("file holds no places, only {shape_count} lines or areas")]
    ShapesOnly { shape_count: usize },
    #[error("file holds no places")]
    NoPlaces,
}

impl ImportError {
    /// A stable identifier of the cause, which the app translates.
    pub fn code(&self) -> &'static str {
        match self {
            Self::FileTooLarge { .. }
            | Self::ArchiveTooLarge
            | Self::TooManyTokens
            | Self::RecordTooLarge { .. } => "file_too_large",
            Self::NestingTooDeep => "nesting_too_deep",
            Self::TooManyPlaces => "too_many_places",
            Self::UnsupportedFormat => "unsupported_format",
            Self::Workbook => "workbook_file",
            Self::ArchiveWithoutKml => "archive_without_kml",
            Self::InvalidEncoding => "invalid_encoding",
            Self::InvalidArchive { .. }
            | Self::InvalidXml { .. }
            | Self::InvalidJson { .. }
            | Self::InvalidCsv { .. } => "malformed_file",
            Self::MissingHeader { .. } => "missing_header",
            Self::MissingCoordinateColumn { .. } => "missing_coordinate_column",
            Self::InvalidPositions { .. } => "invalid_positions",
            Self::NetworkLinkOnly { .. } => "network_link_only",
            Self::ShapesOnly { .. } => "shapes_only",
            Self::NoPlaces => "no_places",
        }
    }
}

/// Bounds a parser's message, which may quote any amount of the file.
pub(crate) fn format_reason(reason: impl ToString) -> String {
    reason.to_string().chars().take(200).collect()
}
