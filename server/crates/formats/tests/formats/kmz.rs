use fondmap_formats::{FileFormat, ImportError};

use crate::helpers::*;

#[test]
fn reads_a_streamed_archive() {
    let file = import_valid_file(build_zip(&[
        ("images/icon.png", String::new()),
        ("doc.kml", build_kml(&build_placemark("A"))),
    ]));

    assert_eq!(
        (file.format, list_names(&file)),
        (FileFormat::Kmz, vec!["A"])
    );
}

#[test]
fn follows_links_inside_the_archive_once_each() {
    let linked_content = build_placemark("A") + &build_network_link("../doc.kml");
    let root_content = build_network_link("files/my%20food.kml").repeat(2);
    let file = import_valid_file(build_zip(&[
        ("files/my food.kml", build_kml(&linked_content)),
        ("doc.kml", build_kml(&root_content)),
    ]));

    assert_eq!(list_names(&file), ["A"]);
}

#[test]
fn returns_the_target_of_a_link_only_archive() {
    let url = "https://www.google.com/maps/d/u/0/kml?mid=1abc".to_owned();
    let archive = build_zip(&[("doc.kml", build_kml(&build_network_link(&url)))]);

    assert_eq!(
        get_import_error(archive),
        ImportError::NetworkLinkOnly { url }
    );
}

#[test]
fn recognises_a_workbook() {
    let archive = build_zip(&[("xl/workbook.xml", "<workbook/>")]);

    assert_eq!(get_import_error(archive), ImportError::Workbook);
}

#[test]
fn explains_an_archive_without_kml() {
    let archive = build_zip(&[("Takeout/Saved/Want to go.csv", "Title,Note,URL")]);

    assert_eq!(get_import_error(archive), ImportError::ArchiveWithoutKml);
}

#[test]
fn refuses_a_truncated_archive() {
    let archive = build_zip(&[("doc.kml", build_kml(&build_placemark("A")))]);

    assert_eq!(get_import_error(&archive[..80]).code(), "malformed_file");
}
