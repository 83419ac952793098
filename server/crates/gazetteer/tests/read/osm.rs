use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::Point;

use crate::pbf_writer::PbfWriter;
use crate::{get_error_message, read_contents};

const SQUARE: [i64; 5] = [1, 2, 3, 4, 1];

fn read(writer: &PbfWriter) -> Vec<Entry> {
    read_contents(&[&writer.bytes]).unwrap()
}

/// Nodes 1 to 4 surround 41.001, -8.001.
fn create_square() -> PbfWriter {
    let mut writer = PbfWriter::new();
    writer
        .add_node(1, 41.0, -8.0, &[])
        .add_node(2, 41.002, -8.0, &[])
        .add_node(3, 41.002, -8.002, &[])
        .add_node(4, 41.0, -8.002, &[]);
    writer
}

#[test]
fn reads_a_named_node() {
    let tags = [
        ("name:he", "קפה מג'סטיק"),
        ("name", "Café Majestic"),
        ("amenity", "cafe"),
        ("addr:street", "Rua de Santa Catarina"),
        ("addr:housenumber", "112"),
        ("addr:city", "Porto"),
    ];
    let expected = Entry {
        id: "osm:node/7".to_owned(),
        kind: Kind::Venue,
        names: vec!["Café Majestic".to_owned(), "קפה מג'סטיק".to_owned()],
        address: Some("Rua de Santa Catarina 112, Porto".to_owned()),
        category: Some("cafe".to_owned()),
        point: Point {
            lat: 41.147,
            lng: -8.606,
        },
        importance: 0.15,
    };
    assert_eq!(
        read(PbfWriter::new().add_node(7, 41.147, -8.606, &tags)),
        [expected]
    );
}

#[test]
fn house_number_comes_first_in_the_united_states() {
    let tags = [("addr:street", "Broadway"), ("addr:housenumber", "233")];
    let entries = read(PbfWriter::new().add_node(1, 40.712, -74.008, &tags));
    assert_eq!(entries[0].kind, Kind::Address);
    assert_eq!(entries[0].names, ["233 Broadway"]);
}

#[test]
fn closed_way_is_positioned_at_its_centre() {
    let entries =
        read(create_square().add_way(1, &SQUARE, &[("name", "Jardim"), ("leisure", "park")]));
    assert_eq!(
        entries[0].point,
        Point {
            lat: 41.001,
            lng: -8.001
        }
    );
}

#[test]
fn multipolygon_is_positioned_by_its_untagged_way() {
    let tags = [
        ("type", "multipolygon"),
        ("name", "Museu"),
        ("tourism", "museum"),
    ];
    let entries = read(
        create_square()
            .add_way(5, &SQUARE, &[])
            .add_relation(9, &[5], &tags),
    );
    assert_eq!(entries[0].id, "osm:relation/9");
    assert_eq!(
        entries[0].point,
        Point {
            lat: 41.001,
            lng: -8.001
        }
    );
}

#[test]
fn area_across_the_antimeridian_stays_there() {
    let mut writer = PbfWriter::new();
    writer
        .add_node(1, -16.0, 179.99, &[])
        .add_node(2, -16.0, -179.97, &[])
        .add_way(1, &[1, 2, 1], &[("name", "Reef"), ("natural", "reef")]);
    assert_eq!(read(&writer)[0].point.lng, -179.99);
}

#[test]
fn ways_of_one_street_become_one_entry() {
    let tags = [("name", "Rua das Flores"), ("highway", "residential")];
    let entries = read(
        create_square()
            .add_way(1, &[1, 2], &tags)
            .add_way(2, &[2, 3], &tags),
    );
    assert_eq!(entries.len(), 1);
}

#[test]
fn skips_a_way_whose_nodes_are_outside_the_extract() {
    assert_eq!(
        read(create_square().add_way(1, &[8, 9, 8], &[("name", "Elsewhere")])),
        []
    );
}

#[test]
fn skips_routes() {
    let tags = [("type", "route"), ("name", "Bus 500")];
    assert_eq!(
        read(
            create_square()
                .add_way(5, &[1, 2], &[])
                .add_relation(9, &[5], &tags)
        ),
        []
    );
}

#[test]
fn removes_control_characters_from_names() {
    let entries = read(PbfWriter::new().add_node(1, 0.0, 0.0, &[("name", "Null\0 Island")]));
    assert_eq!(entries[0].names, ["Null Island"]);
}

#[test]
fn truncated_file_is_an_error() {
    let bytes = create_square().bytes;
    assert!(get_error_message(&bytes[..bytes.len() - 5]).contains("invalid OSM PBF data"));
}
