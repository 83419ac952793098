use std::io;

use super::ExportMap;
use crate::text::{clean_text, resembles_formula};

/// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";

const HEADER: [&str; 9] = [
    "Name",
    "Note",
    "Latitude",
    "Longitude",
    "Address",
    "Category",
    "Booking URL",
    "Discount",
    "Layer",
];

pub(super) fn write_csv(map: &ExportMap, output: &mut Vec<u8>) -> io::Result<()> {
    output.extend_from_slice(BYTE_ORDER_MARK.as_bytes());
    let mut writer = csv::WriterBuilder::new()
        .quote_style(csv::QuoteStyle::NonNumeric)
        .terminator(csv::Terminator::CRLF)
        .from_writer(output);
    writer.write_record(HEADER)?;
    for place in &map.places {
        writer.write_record([
            format_text_cell(Some(&place.name)),
            format_text_cell(Some(&place.note)),
            place.position.lat.to_string(),
            place.position.lng.to_string(),
            format_text_cell(place.address.as_deref()),
            format_text_cell(place.category.as_deref()),
            format_text_cell(place.booking_url.as_deref()),
            format_text_cell(place.discount_text.as_deref()),
            format_text_cell(place.layer.as_deref()),
        ])?;
    }
    writer.flush()
}

/// A leading apostrophe stops a spreadsheet from evaluating the cell.
fn format_text_cell(text: Option<&str>) -> String {
    let text = clean_text(text.unwrap_or_default());
    if resembles_formula(&text) {
        format!("'{text}")
    } else {
        text
    }
}
