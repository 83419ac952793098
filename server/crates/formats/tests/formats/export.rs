use fondmap_formats::{Entry, ExportFormat, ExportMap, ExportPlace, export_map};

use crate::helpers::*;

pub fn build_place(name: &str, note: &str) -> ExportPlace {
    ExportPlace {
        name: name.into(),
        note: note.into(),
        position: LISBON,
        address: None,
        category: None,
        layer: None,
        booking_url: None,
        discount_text: None,
    }
}

pub fn export_places(places: &[ExportPlace], format: ExportFormat) -> String {
    let map = ExportMap {
        title: "Lisbon <Cafés> & bars".into(),
        description: None,
        places: places.to_vec(),
    };
    String::from_utf8(export_map(&map, format)).unwrap()
}

#[test]
fn every_format_keeps_the_address_category_and_booking_link() {
    let place = ExportPlace {
        address: Some("Rua \"A\", 1".into()),
        category: Some("cafe".into()),
        booking_url: Some("https://a.example/?a=1&b=2".into()),
        discount_text: Some("-10%".into()),
        ..build_place("קפה & Co", "Go early")
    };
    let expected = Entry {
        name: place.name.clone(),
        note: place.note.clone(),
        position: Some(LISBON),
        address: place.address.clone(),
        link: place.booking_url.clone(),
        category: place.category.clone(),
        layer: None,
    };
    for format in EXPORT_FORMATS {
        let file = export_places(std::slice::from_ref(&place), format);

        assert_eq!(import_single_entry(file), expected, "{format:?}");
    }
}

#[test]
fn formats_with_a_title_keep_it() {
    for format in [ExportFormat::Kml, ExportFormat::Gpx, ExportFormat::GeoJson] {
        let file = import_valid_file(export_places(&[build_place("A", "")], format));

        assert_eq!(file.title.unwrap(), "Lisbon <Cafés> & bars", "{format:?}");
    }
}

#[test]
fn formats_with_layers_keep_them_in_order() {
    let layers = [
        Some("Day 1"),
        Some("Day 1"),
        None,
        Some("=Day <2>"),
        Some("Day 1"),
    ];
    let places = layers.map(|layer| ExportPlace {
        layer: layer.map(str::to_owned),
        ..build_place("A", "")
    });
    for format in [ExportFormat::Kml, ExportFormat::GeoJson, ExportFormat::Csv] {
        let entries = import_valid_file(export_places(&places, format)).entries;

        let imported_layers: Vec<_> = entries.iter().map(|entry| entry.layer.as_deref()).collect();
        assert_eq!(imported_layers, layers, "{format:?}");
    }
}

#[test]
fn kml_escapes_a_note_as_html_inside_xml() {
    let kml = export_places(&[build_place("A", "<b>\n]]>")], ExportFormat::Kml);

    let expected = "<description>&amp;lt;b&amp;gt;&lt;br&gt;]]&amp;gt;</description>";
    assert!(kml.contains(expected), "{kml}");
}

#[test]
fn xml_omits_characters_that_it_cannot_hold() {
    let gpx = export_places(&[build_place("A\x07\u{ffff}B", "")], ExportFormat::Gpx);

    assert!(gpx.contains("<name>AB</name>"), "{gpx}");
}

#[test]
fn csv_marks_formulas_as_text_and_leaves_negative_coordinates_numeric() {
    let csv = export_places(&[build_place("=1+1", "\t@SUM(A1)")], ExportFormat::Csv);

    let expected = r#""'=1+1","'@SUM(A1)",38.71,-9.14,"","","","","""#;
    assert_eq!(csv.lines().nth(1), Some(expected));
}
