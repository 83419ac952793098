//! Each reader turns its format into [`record::Record`]s, and the [`Collector`] applies the rules
//! that all formats share.

mod collector;
mod coordinates;
mod csv;
mod fields;
mod geojson;
mod gpx;
mod html;
mod kml;
mod kmz;
mod record;
mod xml;

use std::borrow::Cow;

use encoding_rs::{Encoding, UTF_8};

use self::{collector::Collector, xml::XmlCursor};
use crate::{FileFormat, ImportError, ImportedFile, MAX_FILE_BYTES};

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const XLS_SIGNATURE: &[u8] = b"\xd0\xcf\x11\xe0";
const BINARY_PROBE_BYTES: usize = 1024;

/// Reads the places of a file. The content decides the format; a file name is not needed.
pub fn import_file(bytes: &[u8]) -> Result<ImportedFile, ImportError> {
    if bytes.len() > MAX_FILE_BYTES {
        return Err(ImportError::FileTooLarge {
            byte_count: bytes.len(),
        });
    }
    if bytes.starts_with(XLS_SIGNATURE) {
        return Err(ImportError::Workbook);
    }
    let mut collector = Collector::default();
    let format = if bytes.starts_with(ZIP_SIGNATURE) {
        kmz::read_kmz(bytes, &mut collector)?;
        FileFormat::Kmz
    } else {
        read_text_file(strip_code_fence(&decode_text(bytes)?), &mut collector)?
    };
    collector.finish(format)
}

fn read_text_file(text: &str, collector: &mut Collector) -> Result<FileFormat, ImportError> {
    match text.trim_start().chars().next() {
        None => Err(ImportError::NoPlaces),
        Some('<') => read_xml_file(text, collector),
        Some('{' | '[' | '/') => {
            geojson::read_geojson(text, collector).map(|()| FileFormat::GeoJson)
        }
        Some(_) => csv::read_csv(text, collector).map(|()| FileFormat::Csv),
    }
}

fn read_xml_file(text: &str, collector: &mut Collector) -> Result<FileFormat, ImportError> {
    let mut cursor = XmlCursor::new(text);
    let root = cursor.next_child()?;
    match root.as_ref().map(xml::Element::name) {
        Some("kml") => {
            for url in kml::read_kml(&mut cursor, collector)? {
                collector.skip_link(url);
            }
            Ok(FileFormat::Kml)
        }
        Some("gpx") => gpx::read_gpx(&mut cursor, collector).map(|()| FileFormat::Gpx),
        _ => Err(ImportError::UnsupportedFormat),
    }
}

/// A list copied from a chat often keeps the Markdown fence around it.
fn strip_code_fence(text: &str) -> &str {
    let fenced_text = text.trim().strip_prefix("```");
    fenced_text
        .and_then(|rest| rest.split_once('\n')?.1.strip_suffix("```"))
        .unwrap_or(text)
}

/// Decodes UTF-8, or the encoding that a byte-order mark names.
fn decode_text(bytes: &[u8]) -> Result<Cow<'_, str>, ImportError> {
    let (encoding, mark_length) = Encoding::for_bom(bytes).unwrap_or((UTF_8, 0));
    encoding
        .decode_without_bom_handling_and_without_replacement(&bytes[mark_length..])
        .ok_or_else(|| {
            let is_binary = bytes.iter().take(BINARY_PROBE_BYTES).any(|byte| *byte == 0);
            if is_binary {
                ImportError::UnsupportedFormat
            } else {
                ImportError::InvalidEncoding
            }
        })
}
