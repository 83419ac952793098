use fondmap_formats::ImportError;

use crate::helpers::*;

fn import_note(description: &str) -> String {
    let placemark = format!("<Placemark><description>{description}</description>{LISBON_POINT}");
    import_single_entry(build_kml(&format!("{placemark}</Placemark>"))).note
}

#[test]
fn reads_the_title_and_description() {
    let file = import_valid_file(build_kml(&format!(
        "<name><![CDATA[Ana's Lisbon]]></name><description>Two &amp; more</description>{}",
        build_placemark("Graça")
    )));

    assert_eq!(file.title.as_deref(), Some("Ana's Lisbon"));
    assert_eq!(file.description.as_deref(), Some("Two & more"));
}

#[test]
fn reads_longitude_before_latitude() {
    let entry = import_single_entry(build_kml(
        "<Placemark><Point><coordinates>\n  -9.14, 38.71,0\n</coordinates></Point></Placemark>",
    ));

    assert_eq!(entry.position, Some(LISBON));
}

#[test]
fn keeps_the_innermost_folder_name_as_the_layer() {
    let [first, second, third] = ["A", "B", "C"].map(build_placemark);
    let file = import_valid_file(build_kml(&format!(
        "<name>Map</name>{first}<Folder><name>Food</name>\
         <Folder><name>Bakeries</name>{second}</Folder>{third}</Folder>"
    )));

    let layers: Vec<_> = file.entries.iter().map(|e| e.layer.as_deref()).collect();
    assert_eq!(layers, [None, Some("Bakeries"), Some("Food")]);
}

#[test]
fn converts_an_html_description_to_text() {
    let note = import_note(
        r#"<![CDATA[<img src="https://a.example/1.jpg" /><br><br>Go <b>early</b>&hellip;<br>
           <ul><li>Tart</li><li><a href="https://a.example/m">Menu</a></li></ul>
           <script>alert(1)</script>]]>"#,
    );

    assert_eq!(note, "Go early…\nTart\nMenu (https://a.example/m)");
}

#[test]
fn keeps_a_plain_description_as_it_is() {
    let note = import_note("Love it &lt;3\n\nR&B on Fridays, 2 &lt; 3 &gt; 1");

    assert_eq!(note, "Love it <3\n\nR&B on Fridays, 2 < 3 > 1");
}

#[test]
fn keeps_an_address_only_placemark_without_a_position() {
    let entry = import_single_entry(build_kml(
        "<Placemark><name>Ramiro</name><address>Av. Almirante Reis 1</address></Placemark>",
    ));

    assert_eq!(entry.position, None);
    assert_eq!(entry.address.as_deref(), Some("Av. Almirante Reis 1"));
}

#[test]
fn reads_missing_fields_from_extended_data() {
    let entry = import_single_entry(build_kml(
        r#"<Placemark><ExtendedData>
             <Data name="שם"><value>אבו חסן</value></Data>
             <Data name="Latitude"><value>38.71</value></Data>
             <Data name="Longitude"><value>-9.14</value></Data>
           </ExtendedData></Placemark>"#,
    ));

    assert_eq!((&*entry.name, entry.position), ("אבו חסן", Some(LISBON)));
}

#[test]
fn reads_the_name_of_a_converted_takeout_place_from_schema_data() {
    let entry = import_single_entry(build_kml(&format!(
        r#"<Placemark><ExtendedData><SchemaData>
             <SimpleData name="location">{{ "address": "Rua 1", "name": "Ramiro" }}</SimpleData>
           </SchemaData></ExtendedData>{LISBON_POINT}</Placemark>"#
    )));

    assert_eq!(entry.name, "Ramiro");
}

#[test]
fn names_an_unnamed_point_by_its_coordinates() {
    let entry = import_single_entry(build_kml(&build_placemark("")));

    assert_eq!(entry.name, "38.71000, -9.14000");
}

#[test]
fn reads_the_point_of_a_multi_geometry() {
    let entry = import_single_entry(build_kml(&format!(
        "<Placemark><MultiGeometry><Polygon/>{LISBON_POINT}</MultiGeometry></Placemark>"
    )));

    assert_eq!(entry.position, Some(LISBON));
}

#[test]
fn counts_what_it_skips() {
    let summary = import_valid_file(build_kml(&format!(
        "{}{}<Placemark><name>Route</name><LineString/></Placemark><Placemark/>",
        build_placemark("A"),
        build_network_link("https://a.example/more.kml"),
    )))
    .summary;

    assert_eq!(summary.skipped_shape_count, 1);
    assert_eq!(summary.skipped_record_count, 1);
    assert_eq!(summary.skipped_link_count, 1);
}

#[test]
fn explains_a_file_that_has_only_shapes() {
    let error = get_import_error(build_kml("<Placemark><Polygon/></Placemark>"));

    assert_eq!(error, ImportError::ShapesOnly { shape_count: 1 });
}

#[test]
fn refuses_a_truncated_file_instead_of_importing_a_part() {
    let kml = build_kml(&build_placemark("A")).replace("</Document></kml>", "");

    assert!(matches!(
        get_import_error(kml),
        ImportError::InvalidXml { line: 2, .. }
    ));
}

#[test]
fn refuses_an_html_page() {
    let error = get_import_error("<!doctype html><html><body>Sign in</body></html>");

    assert_eq!(error, ImportError::UnsupportedFormat);
}

#[test]
fn does_not_expand_declared_entities() {
    let placemark = build_placemark("&big;");
    let kml = format!(r#"<!DOCTYPE kml [<!ENTITY big "expanded">]><kml>{placemark}</kml>"#);

    assert_eq!(import_single_entry(kml).name, "&big;");
}
