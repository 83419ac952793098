use serde::Serialize;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize)]
#[serde(rename_all = "lowercase")]
pub enum FileFormat {
    Kml,
    Kmz,
    Gpx,
    GeoJson,
    Csv,
}

/// WGS 84 degrees.
#[derive(Debug, Clone, Copy, PartialEq, Serialize)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
}

/// One place of an imported file. Every text is trimmed, free of control characters and within
/// the limit of the place field that it fills.
#[derive(Debug, Clone, Default, PartialEq, Serialize)]
pub struct Entry {
    /// Falls back to the address, then to the coordinates. Empty only when `link` is the sole way
    /// to identify the place.
    pub name: String,
    pub note: String,
    /// Absent when the caller has to locate the place by `link`, `address` or `name`.
    pub position: Option<Position>,
    pub address: Option<String>,
    /// An http or https URL.
    pub link: Option<String>,
    /// The category as the file spells it.
    pub category: Option<String>,
    /// The name of the innermost KML folder, or the value of a `layer` column or property.
    pub layer: Option<String>,
}

/// What the import left out or changed.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ImportSummary {
    /// Lines, areas, routes and tracks.
    pub skipped_shape_count: usize,
    /// Records with no name, position, address or link, and a spreadsheet's total rows.
    pub skipped_record_count: usize,
    /// KML network links to documents outside the file.
    pub skipped_link_count: usize,
    /// Records whose coordinates are unreadable or out of range. They are kept without a position.
    pub invalid_position_count: usize,
    pub shortened_name_count: usize,
    pub shortened_note_count: usize,
}

#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct ImportedFile {
    pub format: FileFormat,
    pub title: Option<String>,
    pub description: Option<String>,
    /// In file order; never empty.
    pub entries: Vec<Entry>,
    pub summary: ImportSummary,
}
