use std::io;

use super::{
    ExportMap, ExportPlace,
    xml::{XmlWriter, start_document, write_parent_element, write_text_element},
};
use crate::text::clean_text;

pub(super) fn write_kml(map: &ExportMap, output: &mut Vec<u8>) -> io::Result<()> {
    let attributes = [("xmlns", "http://www.opengis.net/kml/2.2")];
    write_parent_element(&mut start_document(output)?, "kml", &attributes, |writer| {
        write_parent_element(writer, "Document", &[], |writer| {
            write_text_element(writer, "name", Some(&map.title))?;
            write_description(writer, map.description.as_deref().unwrap_or_default())?;
            map.places
                .chunk_by(|first, second| first.layer == second.layer)
                .try_for_each(|places| write_layer(writer, places))
        })
    })
}

/// Writes consecutive places of one layer, in a folder if they have a layer.
fn write_layer(writer: &mut XmlWriter, places: &[ExportPlace]) -> io::Result<()> {
    let write_placemarks = |writer: &mut XmlWriter| {
        places
            .iter()
            .try_for_each(|place| write_placemark(writer, place))
    };
    match &places[0].layer {
        Some(layer) => write_parent_element(writer, "Folder", &[], |writer| {
            write_text_element(writer, "name", Some(layer))?;
            write_placemarks(writer)
        }),
        None => write_placemarks(writer),
    }
}

fn write_placemark(writer: &mut XmlWriter, place: &ExportPlace) -> io::Result<()> {
    write_parent_element(writer, "Placemark", &[], |writer| {
        write_text_element(writer, "name", Some(&place.name))?;
        write_text_element(writer, "address", place.address.as_deref())?;
        write_description(writer, &place.note)?;
        write_parent_element(writer, "ExtendedData", &[], |writer| {
            write_data(writer, "category", place.category.as_deref())?;
            write_data(writer, "booking_url", place.booking_url.as_deref())?;
            write_data(writer, "discount", place.discount_text.as_deref())
        })?;
        write_parent_element(writer, "Point", &[], |writer| {
            let coordinates = format!("{},{}", place.position.lng, place.position.lat);
            write_text_element(writer, "coordinates", Some(&coordinates))
        })
    })
}

/// Viewers render a description as HTML, so the text is escaped as HTML and then as XML.
fn write_description(writer: &mut XmlWriter, text: &str) -> io::Result<()> {
    let html = html_escape::encode_text(&clean_text(text)).replace('\n', "<br>");
    write_text_element(writer, "description", Some(&html))
}

fn write_data(writer: &mut XmlWriter, name: &str, value: Option<&str>) -> io::Result<()> {
    if value.is_none() {
        return Ok(());
    }
    write_parent_element(writer, "Data", &[("name", name)], |writer| {
        write_text_element(writer, "value", value)
    })
}
