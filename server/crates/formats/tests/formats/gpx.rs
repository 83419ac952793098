use fondmap_formats::{Entry, ImportError};

use crate::helpers::*;

#[test]
fn reads_every_field_of_a_waypoint() {
    let entry = import_single_entry(
        r#"<gpx><wpt lat="38.71" lon="-9.14"><name>Ramiro</name><cmt>Book</cmt><desc>Prawns</desc>
             <link href="https://a.example/?a=1&amp;b=2"><text>Site</text></link><type>food</type>
             <extensions><osmand:address>Rua 1</osmand:address></extensions></wpt></gpx>"#,
    );

    let expected = Entry {
        name: "Ramiro".into(),
        note: "Prawns\nBook".into(),
        position: Some(LISBON),
        address: Some("Rua 1".into()),
        link: Some("https://a.example/?a=1&b=2".into()),
        category: Some("food".into()),
        layer: None,
    };
    assert_eq!(entry, expected);
}

#[test]
fn does_not_repeat_a_comment_that_equals_the_description() {
    let entry = import_single_entry(
        r#"<gpx><wpt lat="1" lon="2"><cmt>Prawns</cmt><desc>Prawns</desc></wpt></gpx>"#,
    );

    assert_eq!(entry.note, "Prawns");
}

#[test]
fn takes_the_title_from_the_metadata_and_not_from_its_author() {
    let file = import_valid_file(
        r#"<gpx><metadata><author><name>Ana</name></author><name>Lisbon</name></metadata>
             <wpt lat="1" lon="2"/></gpx>"#,
    );

    assert_eq!(file.title.as_deref(), Some("Lisbon"));
}

#[test]
fn explains_a_file_that_has_only_a_track() {
    let gpx = r#"<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>"#;

    assert_eq!(
        get_import_error(gpx),
        ImportError::ShapesOnly { shape_count: 1 }
    );
}
