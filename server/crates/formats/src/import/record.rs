use std::collections::BTreeMap;

use serde_json::Value;

use super::{
    coordinates::{Geometry, parse_geometry, parse_position},
    fields::{Field, FieldKey, find_field_key},
};
use crate::text::clean_text;

/// The recognised values of one placemark, waypoint, feature or row.
#[derive(Debug, Clone, Default)]
pub(super) struct Record {
    values: BTreeMap<FieldKey, String>,
}

impl Record {
    /// Ignores a blank `value`, and a second value for the same `key`.
    pub fn insert(&mut self, key: impl Into<FieldKey>, value: &str) {
        let value = clean_text(value);
        if !value.is_empty() {
            self.values.entry(key.into()).or_insert(value);
        }
    }

    /// Inserts a value that the file's author named, if the name is recognised.
    pub fn insert_named(&mut self, name: &str, value: &str) {
        if let Some(key) = find_field_key(name) {
            self.insert(key, value);
        }
    }

    /// Inserts a JSON property. Google Takeout keeps names and addresses in a `location` object.
    pub fn insert_json(&mut self, name: &str, value: &Value) {
        match value {
            Value::String(text) => self.insert_named(name, text),
            Value::Number(number) => self.insert_named(name, &number.to_string()),
            Value::Object(members) if name.eq_ignore_ascii_case("location") => {
                for (member_name, member) in members {
                    self.insert_json(member_name, member);
                }
            }
            _ => {}
        }
    }

    pub fn remove(&mut self, field: Field) {
        self.values.retain(|key, _| key.field != field);
    }

    /// The values of `field` in order of preference.
    pub fn get_all(&self, field: Field) -> impl Iterator<Item = &str> {
        self.values
            .iter()
            .filter(move |(key, _)| key.field == field)
            .map(|(_, value)| value.as_str())
    }

    pub fn get(&self, field: Field) -> Option<&str> {
        self.get_all(field).next()
    }

    /// Joins distinct notes, such as Google Takeout's `Note` and `Comment`.
    pub fn build_note(&self) -> String {
        let mut notes = Vec::new();
        for note in self.get_all(Field::Note) {
            if !notes.contains(&note) {
                notes.push(note);
            }
        }
        notes.join("\n")
    }

    /// The street address, followed by the city and the country unless it already has them.
    pub fn build_address(&self) -> String {
        let location = self
            .get(Field::Location)
            .filter(|location| !matches!(parse_geometry(location), Geometry::Point(_)));
        let street = self.get(Field::Address).or(location);
        let mut parts: Vec<&str> = street.into_iter().collect();
        for region in [Field::City, Field::Country].map(|field| self.get(field)) {
            let is_listed = |name| street.is_some_and(|street| street.ends_with(name));
            parts.extend(region.filter(|name| !is_listed(*name)));
        }
        parts.join(", ")
    }

    /// The geometry that the record's own values describe.
    pub fn find_geometry(&self) -> Option<Geometry> {
        let (lat, lng) = (self.get(Field::Latitude), self.get(Field::Longitude));
        if lat.is_some() || lng.is_some() {
            return Some(parse_position(lat.unwrap_or(""), lng.unwrap_or("")));
        }
        if let Some(coordinates) = self.get(Field::Coordinates) {
            return Some(parse_geometry(coordinates));
        }
        let geometry = parse_geometry(self.get(Field::Location)?);
        matches!(geometry, Geometry::Point(_)).then_some(geometry)
    }
}
