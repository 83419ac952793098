use fondmap_formats::{Entry, ImportError};
use serde_json::{Value, json};

use crate::helpers::*;

fn build_feature(coordinates: Value, properties: Value) -> String {
    let geometry = json!({ "type": "Point", "coordinates": coordinates });
    json!({ "type": "Feature", "geometry": geometry, "properties": properties }).to_string()
}

fn build_collection(features: &[String]) -> String {
    let features = features.join(",");
    format!(r#"{{ "type": "FeatureCollection", "features": [{features}] }}"#)
}

#[test]
fn reads_a_single_feature() {
    let feature = build_feature(json!([-9.14, 38.71, 12]), json!({ "NAME": 28 }));

    let entry = import_single_entry(feature);

    assert_eq!((&*entry.name, entry.position), ("28", Some(LISBON)));
}

#[test]
fn reads_both_takeout_layouts_alike() {
    let url = "http://maps.google.com/?cid=1";
    let older = json!({
        "Title": "Ramiro", "Google Maps URL": url,
        "Location": { "Address": "Rua 1", "Business Name": "Ramiro Lda", "Country Code": "PT" },
    });
    let newer = json!({
        "google_maps_url": url,
        "location": { "address": "Rua 1", "name": "Ramiro", "country_code": "PT" },
    });
    let features = [older, newer].map(|item| build_feature(json!([-9.14, 38.71]), item));

    let expected = Entry {
        name: "Ramiro".into(),
        position: Some(LISBON),
        address: Some("Rua 1".into()),
        link: Some(url.into()),
        ..Entry::default()
    };
    let entries = import_valid_file(build_collection(&features)).entries;
    assert_eq!(entries, [expected.clone(), expected]);
}

#[test]
fn keeps_only_the_link_of_a_takeout_place_at_zero_zero() {
    let url = "http://maps.google.com/?q=Ramiro&ftid=0x1:0x2";
    let properties = json!({ "google_maps_url": url, "Comment": "No location information" });

    let entry = import_single_entry(build_feature(json!([0, 0]), properties));

    let expected = Entry {
        link: Some(url.into()),
        ..Entry::default()
    };
    assert_eq!(entry, expected);
}

#[test]
fn keeps_a_feature_with_an_invalid_position_and_counts_it() {
    let file = import_valid_file(build_collection(&[
        build_feature(json!([-9.14, 38.71]), json!({ "name": "A" })),
        build_feature(json!([null, 38.71]), json!({ "name": "B" })),
    ]));

    assert_eq!(file.entries[1].position, None);
    assert_eq!(file.summary.invalid_position_count, 1);
}

#[test]
fn refuses_projected_coordinates() {
    let feature = build_feature(json!([179500, 664500]), json!({ "name": "A" }));

    let expected = ImportError::InvalidPositions {
        record_number: 1,
        value: "664500, 179500".into(),
    };
    assert_eq!(get_import_error(feature), expected);
}

#[test]
fn makes_an_entry_of_each_point_of_a_multi_point() {
    let file = import_valid_file(r#"{ "type": "MultiPoint", "coordinates": [[1, 2], [3, 4]] }"#);

    assert_eq!(list_names(&file), ["2.00000, 1.00000", "4.00000, 3.00000"]);
}

#[test]
fn drops_a_link_that_is_not_http() {
    let feature = build_feature(json!([1, 2]), json!({ "url": "javascript:alert(1)" }));

    assert_eq!(import_single_entry(feature).link, None);
}

#[test]
fn refuses_json_that_is_not_geojson() {
    let error = get_import_error(r#"{ "timelineObjects": [] }"#);

    assert_eq!(error, ImportError::UnsupportedFormat);
}

#[test]
fn names_the_line_of_a_syntax_error() {
    let error = get_import_error("{\n\"features\": [,]}");

    assert!(error.to_string().contains("line 2"), "{error}");
}

#[test]
fn names_an_unknown_geometry_type() {
    let error = get_import_error(r#"{ "type": "Pont", "coordinates": [1, 2] }"#);

    assert_eq!(
        error.to_string(),
        r#"GeoJSON is malformed: unknown geometry type "Pont""#
    );
}
