use std::io;

use super::{
    ExportMap, ExportPlace,
    xml::{XmlWriter, start_document, write_parent_element, write_text_element},
};
use crate::text::clean_text;

const ROOT_ATTRIBUTES: [(&str, &str); 4] = [
    ("version", "1.1"),
    ("creator", "Fondmap"),
    ("xmlns", "http://www.topografix.com/GPX/1/1"),
    (
        "xmlns:gpxx",
        "http://www.garmin.com/xmlschemas/GpxExtensions/v3",
    ),
];

pub(super) fn write_gpx(map: &ExportMap, output: &mut Vec<u8>) -> io::Result<()> {
    let mut writer = start_document(output)?;
    write_parent_element(&mut writer, "gpx", &ROOT_ATTRIBUTES, |writer| {
        write_parent_element(writer, "metadata", &[], |writer| {
            write_text_element(writer, "name", Some(&map.title))?;
            write_text_element(writer, "desc", map.description.as_deref())
        })?;
        map.places
            .iter()
            .try_for_each(|place| write_waypoint(writer, place))
    })
}

/// The GPX schema fixes the order of the children.
fn write_waypoint(writer: &mut XmlWriter, place: &ExportPlace) -> io::Result<()> {
    let lat = place.position.lat.to_string();
    let lng = place.position.lng.to_string();
    write_parent_element(writer, "wpt", &[("lat", &lat), ("lon", &lng)], |writer| {
        write_text_element(writer, "name", Some(&place.name))?;
        write_text_element(writer, "desc", Some(&place.note))?;
        if let Some(url) = &place.booking_url {
            write_parent_element(writer, "link", &[("href", &clean_text(url))], |writer| {
                write_text_element(writer, "text", place.discount_text.as_deref())
            })?;
        }
        write_text_element(writer, "type", place.category.as_deref())?;
        match &place.address {
            Some(address) => write_address(writer, address),
            None => Ok(()),
        }
    })
}

/// GPX defines no address; Garmin's extension is the one that most programs read.
fn write_address(writer: &mut XmlWriter, address: &str) -> io::Result<()> {
    write_parent_element(writer, "extensions", &[], |writer| {
        write_parent_element(writer, "gpxx:WaypointExtension", &[], |writer| {
            write_parent_element(writer, "gpxx:Address", &[], |writer| {
                write_text_element(writer, "gpxx:StreetAddress", Some(address))
            })
        })
    })
}
