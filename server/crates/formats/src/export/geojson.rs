use std::io;

use serde_json::{Value, json};

use super::{ExportMap, ExportPlace};

pub(super) fn write_geojson(map: &ExportMap, output: &mut Vec<u8>) -> io::Result<()> {
    let collection = json!({
        "type": "FeatureCollection",
        "name": map.title,
        "description": map.description,
        "features": map.places.iter().map(build_feature).collect::<Value>(),
    });
    Ok(serde_json::to_writer_pretty(output, &collection)?)
}

fn build_feature(place: &ExportPlace) -> Value {
    json!({
        "type": "Feature",
        "geometry": {
            "type": "Point",
            "coordinates": [place.position.lng, place.position.lat],
        },
        "properties": {
            "name": place.name,
            "note": place.note,
            "address": place.address,
            "category": place.category,
            "layer": place.layer,
            "booking_url": place.booking_url,
            "discount": place.discount_text,
        },
    })
}
