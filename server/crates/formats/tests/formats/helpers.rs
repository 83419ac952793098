use std::io::{Cursor, Write};

use fondmap_formats::{Entry, ExportFormat, ImportError, ImportedFile, Position, import_file};
use zip::{ZipWriter, write::SimpleFileOptions};

pub const EXPORT_FORMATS: [ExportFormat; 4] = [
    ExportFormat::Kml,
    ExportFormat::Gpx,
    ExportFormat::GeoJson,
    ExportFormat::Csv,
];

pub const LISBON: Position = Position {
    lat: 38.71,
    lng: -9.14,
};
pub const LISBON_POINT: &str = "<Point><coordinates>-9.14,38.71,0</coordinates></Point>";

#[track_caller]
pub fn import_valid_file(content: impl AsRef<[u8]>) -> ImportedFile {
    import_file(content.as_ref()).unwrap()
}

#[track_caller]
pub fn import_single_entry(content: impl AsRef<[u8]>) -> Entry {
    let [entry] = import_valid_file(content).entries.try_into().unwrap();
    entry
}

#[track_caller]
pub fn get_import_error(content: impl AsRef<[u8]>) -> ImportError {
    import_file(content.as_ref()).unwrap_err()
}

pub fn list_names(file: &ImportedFile) -> Vec<&str> {
    file.entries.iter().map(|entry| &*entry.name).collect()
}

pub fn build_kml(document_content: &str) -> String {
    format!(
        r#"<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>{document_content}</Document></kml>"#
    )
}

pub fn build_placemark(name: &str) -> String {
    format!("<Placemark><name>{name}</name>{LISBON_POINT}</Placemark>")
}

pub fn build_network_link(target: &str) -> String {
    format!("<NetworkLink><Link><href>{target}</href></Link></NetworkLink>")
}

/// Streams the entries, as Google My Maps does, so that local headers hold no sizes.
pub fn build_zip(files: &[(impl AsRef<str>, impl AsRef<[u8]>)]) -> Vec<u8> {
    let mut writer = ZipWriter::new_stream(Cursor::new(Vec::new()));
    for (path, content) in files {
        let options = SimpleFileOptions::default();
        writer.start_file(path.as_ref(), options).unwrap();
        writer.write_all(content.as_ref()).unwrap();
    }
    writer.finish().unwrap().into_inner().into_inner()
}
