use super::{
    collector::Collector,
    coordinates::parse_position,
    fields::Field,
    record::Record,
    xml::{Element, XmlCursor},
};
use crate::ImportError;

/// Reads the children of a `gpx` element. GPX 1.1 wraps the title in `metadata`; 1.0 does not.
pub(super) fn read_gpx(
    cursor: &mut XmlCursor,
    collector: &mut Collector,
) -> Result<(), ImportError> {
    while let Some(child) = cursor.next_child()? {
        match child.name() {
            "metadata" => read_gpx(cursor, collector)?,
            "name" => collector.set_title(&cursor.read_text()?),
            "desc" => collector.set_description(&cursor.read_text()?),
            "wpt" => read_waypoint(&child, cursor, collector)?,
            "rte" | "trk" => {
                collector.skip_shape();
                cursor.skip_element()?;
            }
            _ => cursor.skip_element()?,
        }
    }
    Ok(())
}

fn read_waypoint(
    waypoint: &Element,
    cursor: &mut XmlCursor,
    collector: &mut Collector,
) -> Result<(), ImportError> {
    let mut record = Record::default();
    while let Some(child) = cursor.next_child()? {
        match child.name() {
            "name" => record.insert(Field::Name, &cursor.read_text()?),
            "desc" => record.insert(Field::Note, &cursor.read_text()?),
            "cmt" => record.insert_named("comment", &cursor.read_text()?),
            "type" => record.insert(Field::Category, &cursor.read_text()?),
            "url" => record.insert(Field::Link, &cursor.read_text()?),
            "link" => {
                record.insert(Field::Link, &child.get_attribute("href"));
                cursor.skip_element()?;
            }
            "extensions" => read_address_extension(cursor, &mut record)?,
            _ => cursor.skip_element()?,
        }
    }
    let geometry = parse_position(
        &waypoint.get_attribute("lat"),
        &waypoint.get_attribute("lon"),
    );
    collector.add_record(&record, vec![geometry])
}

/// GPX defines no address, so Garmin and OsmAnd each write it in an extension.
fn read_address_extension(cursor: &mut XmlCursor, record: &mut Record) -> Result<(), ImportError> {
    while let Some(child) = cursor.next_child()? {
        match child.name() {
            "WaypointExtension" | "Address" => read_address_extension(cursor, record)?,
            "StreetAddress" | "address" => record.insert(Field::Address, &cursor.read_text()?),
            "City" => record.insert(Field::City, &cursor.read_text()?),
            "Country" => record.insert(Field::Country, &cursor.read_text()?),
            _ => cursor.skip_element()?,
        }
    }
    Ok(())
}
