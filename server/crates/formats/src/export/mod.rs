//! Writes a map so that users' text stays text in the program that opens the file.

mod csv;
mod geojson;
mod gpx;
mod kml;
mod xml;

use std::io;

use crate::Position;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ExportFormat {
    Kml,
    Gpx,
    GeoJson,
    Csv,
}

impl ExportFormat {
    pub fn extension(self) -> &'static str {
        match self {
            Self::Kml => "kml",
            Self::Gpx => "gpx",
            Self::GeoJson => "geojson",
            Self::Csv => "csv",
        }
    }

    pub fn media_type(self) -> &'static str {
        match self {
            Self::Kml => "application/vnd.google-earth.kml+xml",
            Self::Gpx => "application/gpx+xml",
            Self::GeoJson => "application/geo+json",
            Self::Csv => "text/csv; charset=utf-8",
        }
    }
}

#[derive(Debug, Clone, PartialEq)]
pub struct ExportMap {
    pub title: String,
    pub description: Option<String>,
    pub places: Vec<ExportPlace>,
}

#[derive(Debug, Clone, PartialEq)]
pub struct ExportPlace {
    pub name: String,
    pub note: String,
    pub position: Position,
    pub address: Option<String>,
    pub category: Option<String>,
    /// GPX has no layers.
    pub layer: Option<String>,
    pub booking_url: Option<String>,
    pub discount_text: Option<String>,
}

/// Returns the bytes of the file, which is UTF-8.
pub fn export_map(map: &ExportMap, format: ExportFormat) -> Vec<u8> {
    let write_file: fn(&ExportMap, &mut Vec<u8>) -> io::Result<()> = match format {
        ExportFormat::Kml => kml::write_kml,
        ExportFormat::Gpx => gpx::write_gpx,
        ExportFormat::GeoJson => geojson::write_geojson,
        ExportFormat::Csv => csv::write_csv,
    };
    let mut output = Vec::new();
    write_file(map, &mut output).expect("writing to a Vec cannot fail");
    output
}
