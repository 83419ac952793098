use fondmap_gazetteer::Kind;
use fondmap_search::Point;

use crate::{get_error_message, read_contents};

const LISBON: &str = "2267057\tLisbon\tLisbon\tLISBON,Lisboa,ליסבון\t38.71667\t-9.13333\tP\tPPLC\tPT\t\t14\t\t\t\t517802\t\t45\tEurope/Lisbon\t2015-01-01\n";

#[test]
fn reads_a_city_with_its_distinct_names() {
    let entries = read_contents(&[LISBON.as_bytes()]).unwrap();
    assert_eq!(entries[0].id, "geonames:2267057");
    assert_eq!(entries[0].kind, Kind::Locality);
    assert_eq!(entries[0].names, ["Lisbon", "Lisboa", "ליסבון"]);
    assert_eq!(
        entries[0].point,
        Point {
            lat: 38.71667,
            lng: -9.13333
        }
    );
}

#[test]
fn area_files_label_cities_whatever_their_order() {
    let countries = "# comment\nPT\tPRT\t620\tPO\tPortugal\tLisbon\n";
    let divisions = "PT.14\tLisboa\tLisboa\t2267056\n";
    let entries = read_contents(&[LISBON, countries, divisions].map(str::as_bytes)).unwrap();
    assert_eq!(entries[0].address.as_deref(), Some("Lisboa, Portugal"));
}

#[test]
fn byte_order_mark_and_crlf_change_nothing() {
    let saved_on_windows = format!("\u{FEFF}{}\r\n", LISBON.replace('\n', "\r\n"));
    assert_eq!(
        read_contents(&[saved_on_windows.as_bytes()]).unwrap(),
        read_contents(&[LISBON.as_bytes()]).unwrap()
    );
}

#[test]
fn invalid_latitude_names_its_line() {
    let content = format!("{LISBON}{}", LISBON.replace("38.71667", "138"));
    let message = get_error_message(content.as_bytes());
    assert!(message.contains("line 2: latitude must be"), "{message}");
}
