use super::{
    collector::Collector,
    coordinates::{Geometry, create_invalid_geometry, parse_position},
    fields::Field,
    html::convert_html_to_text,
    record::Record,
    xml::XmlCursor,
};
use crate::{
    ImportError,
    limits::{MAX_ENTRY_COUNT, MAX_LINK_LENGTH, MAX_NAME_LENGTH},
    text::truncate_text,
};

/// Reads the children of a `kml` element and returns the targets of its network links.
pub(super) fn read_kml(
    cursor: &mut XmlCursor,
    collector: &mut Collector,
) -> Result<Vec<String>, ImportError> {
    let mut reader = KmlReader {
        cursor,
        collector,
        links: Vec::new(),
    };
    reader.read_container(0, "")?;
    Ok(reader.links)
}

struct KmlReader<'a, 'source> {
    cursor: &'a mut XmlCursor<'source>,
    collector: &'a mut Collector,
    links: Vec<String>,
}

impl KmlReader<'_, '_> {
    /// `level` is 0 for the root, 1 for the container that names the map, and higher for layers.
    fn read_container(&mut self, level: usize, parent_layer: &str) -> Result<(), ImportError> {
        let mut layer = parent_layer.to_owned();
        while let Some(child) = self.cursor.next_child()? {
            match child.name() {
                "Document" | "Folder" => self.read_container(level + 1, &layer)?,
                "Placemark" => self.read_placemark(&layer)?,
                "NetworkLink" => self.read_network_link()?,
                "name" if level <= 1 => self.collector.set_title(&self.cursor.read_text()?),
                "name" => {
                    layer = self.cursor.read_text()?.trim().to_owned();
                    truncate_text(&mut layer, MAX_NAME_LENGTH);
                }
                "description" if level <= 1 => {
                    let description = convert_html_to_text(&self.cursor.read_text()?);
                    self.collector.set_description(&description);
                }
                _ => self.cursor.skip_element()?,
            }
        }
        Ok(())
    }

    fn read_network_link(&mut self) -> Result<(), ImportError> {
        while let Some(child) = self.cursor.next_child()? {
            match child.name() {
                "Link" | "Url" => self.read_network_link()?,
                "href" if self.links.len() == MAX_ENTRY_COUNT => {
                    return Err(ImportError::TooManyPlaces);
                }
                "href" => {
                    let mut target = self.cursor.read_text()?.trim().to_owned();
                    truncate_text(&mut target, MAX_LINK_LENGTH);
                    self.links.push(target);
                }
                _ => self.cursor.skip_element()?,
            }
        }
        Ok(())
    }

    fn read_placemark(&mut self, layer: &str) -> Result<(), ImportError> {
        let mut record = Record::default();
        let mut description = String::new();
        let mut geometries = Vec::new();
        while let Some(child) = self.cursor.next_child()? {
            match child.name() {
                "name" => record.insert(Field::Name, &self.cursor.read_text()?),
                "address" => record.insert(Field::Address, &self.cursor.read_text()?),
                "description" => description = convert_html_to_text(&self.cursor.read_text()?),
                "ExtendedData" => self.read_extended_data(&mut record)?,
                name => self.read_geometry(name, &mut geometries)?,
            }
        }
        // Google My Maps repeats the extended data in the description.
        if !description.trim().is_empty() {
            record.remove(Field::Note);
            record.insert(Field::Note, &description);
        }
        record.insert(Field::Layer, layer);
        self.collector.add_record(&record, geometries)
    }

    fn read_extended_data(&mut self, record: &mut Record) -> Result<(), ImportError> {
        while let Some(child) = self.cursor.next_child()? {
            let name = child.get_attribute("name");
            match child.name() {
                "SchemaData" => self.read_extended_data(record)?,
                "SimpleData" => insert_data(record, &name, &self.cursor.read_text()?),
                "Data" => insert_data(record, &name, &self.read_child_text("value")?),
                _ => self.cursor.skip_element()?,
            }
        }
        Ok(())
    }

    /// Consumes the current element, named `name`, and appends the geometries that it holds.
    fn read_geometry(
        &mut self,
        name: &str,
        geometries: &mut Vec<Geometry>,
    ) -> Result<(), ImportError> {
        if geometries.len() > MAX_ENTRY_COUNT {
            return Err(ImportError::TooManyPlaces);
        }
        match name {
            "Point" => geometries.extend(parse_point(&self.read_child_text("coordinates")?)),
            "MultiGeometry" => {
                while let Some(child) = self.cursor.next_child()? {
                    self.read_geometry(child.name(), geometries)?;
                }
            }
            "LineString" | "LinearRing" | "Polygon" | "Track" | "MultiTrack" => {
                if geometries.last() != Some(&Geometry::Shape) {
                    geometries.push(Geometry::Shape);
                }
                self.cursor.skip_element()?;
            }
            _ => self.cursor.skip_element()?,
        }
        Ok(())
    }

    /// Consumes the current element and returns the text of its child named `name`.
    fn read_child_text(&mut self, name: &str) -> Result<String, ImportError> {
        let mut text = String::new();
        while let Some(child) = self.cursor.next_child()? {
            if child.name() == name {
                text = self.cursor.read_text()?;
            } else {
                self.cursor.skip_element()?;
            }
        }
        Ok(text)
    }
}

/// Converters of Google Takeout files store its `location` object as JSON text.
fn insert_data(record: &mut Record, name: &str, value: &str) {
    match serde_json::from_str(value) {
        Ok(members) => record.insert_json(name, &serde_json::Value::Object(members)),
        Err(_) => record.insert_named(name, value),
    }
}

/// Parses `longitude,latitude` with an optional altitude.
fn parse_point(coordinates: &str) -> Option<Geometry> {
    let parts: Vec<&str> = coordinates.trim().splitn(4, ',').collect();
    match parts[..] {
        [""] => None,
        [lng, lat] | [lng, lat, _] => Some(parse_position(lat, lng)),
        _ => Some(create_invalid_geometry(coordinates.trim())),
    }
}
