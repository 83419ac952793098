//! GeoJSON, including Google Takeout's `Saved Places.json`.

use serde::Deserialize;
use serde_json::{Map, Value, value::RawValue};

use super::{
    collector::Collector,
    coordinates::{Geometry, create_invalid_geometry, parse_position},
    record::Record,
};
use crate::{
    ImportError,
    error::format_reason,
    limits::{MAX_ENTRY_COUNT, MAX_NESTING_DEPTH, MAX_VALUE_BYTES},
};

/// Bounds memory while leaving room for each feature's nested objects and for skipped shapes.
const MAX_OBJECT_COUNT: usize = 40 * MAX_ENTRY_COUNT;

/// Any GeoJSON object. Coordinates stay unparsed, because those of shapes are large and unused.
#[derive(Deserialize)]
struct GeoObject<'a> {
    #[serde(rename = "type")]
    kind: Option<String>,
    name: Option<&'a RawValue>,
    description: Option<&'a RawValue>,
    #[serde(borrow)]
    features: Option<Vec<GeoObject<'a>>>,
    properties: Option<&'a RawValue>,
    geometry: Option<Box<GeoObject<'a>>>,
    geometries: Option<Vec<GeoObject<'a>>>,
    coordinates: Option<&'a RawValue>,
}

pub(super) fn read_geojson(text: &str, collector: &mut Collector) -> Result<(), ImportError> {
    check_structure(text)?;
    let features = if text.trim_start().starts_with('[') {
        parse_json(text)?
    } else {
        let mut root: GeoObject = parse_json(text)?;
        collector.set_title(&parse_string(root.name));
        collector.set_description(&parse_string(root.description));
        root.features.take().unwrap_or_else(|| vec![root])
    };
    for (index, feature) in features.iter().enumerate() {
        if feature.kind.is_none() && feature.geometry.is_none() && feature.properties.is_none() {
            return Err(ImportError::UnsupportedFormat);
        }
        let mut geometries = Vec::new();
        let geometry = feature.geometry.as_deref().unwrap_or(feature);
        read_geometry(geometry, &mut geometries)?;
        collector.add_record(&read_properties(feature, index + 1)?, geometries)?;
    }
    Ok(())
}

/// Applies the limits that `serde_json` cannot: it skips unparsed values at any depth.
fn check_structure(text: &str) -> Result<(), ImportError> {
    let (mut depth, mut object_count, mut is_in_string) = (0_usize, 0, false);
    let mut bytes = text.bytes();
    while let Some(byte) = bytes.next() {
        match byte {
            b'"' => is_in_string = !is_in_string,
            b'\\' => drop(bytes.next()),
            _ if is_in_string => {}
            b'{' | b'[' => {
                depth += 1;
                object_count += usize::from(byte == b'{');
            }
            b'}' | b']' => depth = depth.saturating_sub(1),
            _ => {}
        }
        if depth > MAX_NESTING_DEPTH {
            return Err(ImportError::NestingTooDeep);
        }
        if object_count > MAX_OBJECT_COUNT {
            return Err(ImportError::TooManyPlaces);
        }
    }
    Ok(())
}

fn read_properties(feature: &GeoObject, record_number: usize) -> Result<Record, ImportError> {
    let source = feature.properties.map_or("", RawValue::get);
    if source.len() > MAX_VALUE_BYTES {
        return Err(ImportError::RecordTooLarge { record_number });
    }
    let mut record = Record::default();
    // Some writers give a feature without properties an empty array.
    if !source.starts_with('{') {
        return Ok(record);
    }
    let mut properties: Map<String, Value> = parse_json(source)?;
    // Takeout's `Comment` is Google's notice that the place has no position, not the user's note.
    if properties.contains_key("google_maps_url") && !properties.contains_key("location") {
        properties.remove("Comment");
    }
    for (name, value) in &properties {
        record.insert_json(name, value);
    }
    Ok(record)
}

fn read_geometry(object: &GeoObject, geometries: &mut Vec<Geometry>) -> Result<(), ImportError> {
    for member in object.geometries.iter().flatten() {
        read_geometry(member, geometries)?;
    }
    let Some(coordinates) = object.coordinates.map(RawValue::get) else {
        return Ok(());
    };
    let kind = object.kind.as_deref().unwrap_or("Point");
    match kind.trim().to_lowercase().as_str() {
        "point" => geometries.extend(parse_point(coordinates)),
        "multipoint" if coordinates.len() > MAX_VALUE_BYTES => {
            return Err(ImportError::TooManyPlaces);
        }
        "multipoint" => {
            let points: Vec<&RawValue> = parse_json(coordinates)?;
            geometries.extend(points.iter().filter_map(|point| parse_point(point.get())));
        }
        "linestring" | "multilinestring" | "polygon" | "multipolygon" => {
            geometries.push(Geometry::Shape);
        }
        _ => return Err(create_json_error(format!("unknown geometry type {kind:?}"))),
    }
    if geometries.len() > MAX_OBJECT_COUNT {
        return Err(ImportError::TooManyPlaces);
    }
    Ok(())
}

/// Parses `[longitude, latitude]` with an optional altitude. The numbers may be quoted.
fn parse_point(coordinates: &str) -> Option<Geometry> {
    if coordinates.len() > MAX_VALUE_BYTES {
        return Some(create_invalid_geometry(coordinates));
    }
    match serde_json::from_str::<Vec<&RawValue>>(coordinates).as_deref() {
        Ok([]) => None,
        Ok([lng, lat, ..]) => Some(parse_position(
            lat.get().trim_matches('"'),
            lng.get().trim_matches('"'),
        )),
        _ => Some(create_invalid_geometry(coordinates)),
    }
}

/// The text of a JSON string, or an empty string for any other value.
fn parse_string(value: Option<&RawValue>) -> String {
    value
        .and_then(|value| serde_json::from_str(value.get()).ok())
        .unwrap_or_default()
}

fn parse_json<'a, T: Deserialize<'a>>(text: &'a str) -> Result<T, ImportError> {
    serde_json::from_str(text).map_err(create_json_error)
}

fn create_json_error(reason: impl ToString) -> ImportError {
    ImportError::InvalidJson {
        reason: format_reason(reason),
    }
}
