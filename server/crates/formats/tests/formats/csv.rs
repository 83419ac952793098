use fondmap_formats::{Entry, ImportError, Position};

use crate::helpers::*;

const CLEAN_CSV: &str = "name,lat,lng,note\nRamiro,38.71,-9.14,\"Prawns, then steak\"\n";

#[track_caller]
fn assert_equals_clean_file(content: impl AsRef<[u8]>) {
    assert_eq!(import_valid_file(content), import_valid_file(CLEAN_CSV));
}

#[test]
fn reads_a_clean_file() {
    let expected = Entry {
        name: "Ramiro".into(),
        note: "Prawns, then steak".into(),
        position: Some(LISBON),
        ..Entry::default()
    };
    assert_eq!(import_single_entry(CLEAN_CSV), expected);
}

#[test]
fn accepts_a_byte_order_mark_and_crlf() {
    assert_equals_clean_file(format!("\u{feff}{}", CLEAN_CSV.replace('\n', "\r\n")));
}

#[test]
fn accepts_tab_separated_utf16() {
    let text = "\u{feff}name\tlat\tlng\tnote\nRamiro\t38.71\t-9.14\tPrawns, then steak";
    let bytes: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_equals_clean_file(bytes);
}

#[test]
fn accepts_semicolons_and_decimal_commas() {
    assert_equals_clean_file("sep=;\nname;lat;lng;note\nRamiro;38,71;-9,14;Prawns, then steak");
}

#[test]
fn accepts_other_header_spellings_and_column_orders() {
    assert_equals_clean_file(
        "Rating;NOTES; Longitude (°);Place_Name;LATITUDE\n5;Prawns, then steak;-9.14;Ramiro;38.71",
    );
}

#[test]
fn accepts_hebrew_headers() {
    assert_equals_clean_file("שם;קו רוחב;קו אורך;הערות\nRamiro;38.71;-9.14;Prawns, then steak");
}

#[test]
fn accepts_title_rows_and_empty_rows() {
    assert_equals_clean_file(format!("Place\nLisbon, May,,\n,,,\n\n{CLEAN_CSV},,,\n \n"));
}

#[test]
fn accepts_a_space_after_each_delimiter() {
    assert_equals_clean_file("name, lat, lng, note\nRamiro, 38.71, -9.14, \"Prawns, then steak\"");
}

#[test]
fn reads_coordinates_in_common_notations() {
    let expected = Position {
        lat: 38.5,
        lng: -9.25,
    };
    for coordinates in [
        "38.5, -9.25",
        "(38.5,-9.25)",
        "38,5 −9,25",
        "38.5° N, 9.25° W",
        "38°30'00.0\"N 9°15'00.0\"W",
        "POINT (-9.25 38.5)",
    ] {
        let entry = import_single_entry(format!("name;coordinates\nA;{coordinates}"));

        assert_eq!(entry.position, Some(expected), "{coordinates}");
    }
}

#[test]
fn reads_a_location_column_as_a_position_or_an_address() {
    let file = import_valid_file("name;location\nA;38.71, -9.14\nB;Rua Augusta 24");

    assert_eq!(file.entries[0].position, Some(LISBON));
    assert_eq!(file.entries[1].address.as_deref(), Some("Rua Augusta 24"));
}

#[test]
fn appends_the_city_and_country_to_the_address() {
    let entry = import_single_entry("name,country,city,address\nA,Portugal,Lisbon,Rua 1");

    assert_eq!(entry.address.as_deref(), Some("Rua 1, Lisbon, Portugal"));
}

#[test]
fn reads_a_takeout_list_in_any_language() {
    let url = "https://www.google.com/maps/place/Ramiro/data=!4m2!3m1!1s0x1:0x2";
    let expected = Entry {
        name: "Ramiro".into(),
        note: "Two\nlines".into(),
        link: Some(url.into()),
        ..Entry::default()
    };
    for header in [
        "Title,Note,URL,Tags,Comment",
        "タイトル,メモ,URL,タグ,コメント",
    ] {
        let csv = format!("{header}\n,,,,\nRamiro,\"Two\nlines\",{url},,\n");

        assert_eq!(import_single_entry(csv), expected, "{header}");
    }
}

#[test]
fn keeps_gershayim_inside_an_unquoted_cell() {
    assert_eq!(import_single_entry("שם\nנמל ת\"א").name, "נמל ת\"א");
}

#[test]
fn refuses_unquoted_decimal_commas_between_commas() {
    let error = get_import_error("name,lat,lng,note,address\nA,38,71,-9,14,,");

    assert!(matches!(error, ImportError::InvalidCsv { line: 2, .. }));
}

#[test]
fn refuses_a_quote_that_is_never_closed() {
    let error = get_import_error("name,note\nA,fine\nB,\"open\nC,lost\n");

    assert!(matches!(error, ImportError::InvalidCsv { line: 3, .. }));
}

#[test]
fn refuses_a_file_without_a_name_column() {
    let first_row = "Eatery,lat,lng".to_owned();

    let error = get_import_error(format!("{first_row}\nRamiro,38.71,-9.14"));

    assert_eq!(error, ImportError::MissingHeader { first_row });
}

#[test]
fn refuses_a_latitude_column_without_a_longitude_column() {
    let error = get_import_error("name,lat\nA,38.71");

    assert_eq!(
        error.to_string(),
        "CSV has a latitude column but no longitude column"
    );
}

#[test]
fn refuses_a_legacy_encoding_instead_of_garbling_names() {
    assert_eq!(
        get_import_error(b"name\nCaf\xe9"),
        ImportError::InvalidEncoding
    );
}

#[test]
fn explains_a_file_that_has_only_a_header() {
    assert_eq!(get_import_error("name,lat,lng\n"), ImportError::NoPlaces);
}

#[test]
fn accepts_a_markdown_fence() {
    assert_equals_clean_file(format!("```csv\n{CLEAN_CSV}```\n"));
}

#[test]
fn skips_a_total_row() {
    for total_row in [
        "Total,,,",
        "TOTAL:,,,17",
        "Total,79.85,-17.75,17",
        "סה״כ,,,17",
    ] {
        let file = import_valid_file(format!(
            "Name,Lat,Lng,Price\nA,38.71,-9.14,12\nB,41.14,-8.61,5\n{total_row}"
        ));

        let counts = (file.entries.len(), file.summary.skipped_record_count);
        assert_eq!(counts, (2, 1), "{total_row}");
    }
}

#[test]
fn keeps_a_place_named_total() {
    for place_row in ["Total,48.85,2.35,", "Total,,,Rue de Rivoli 1"] {
        let file = import_valid_file(format!("Name,Lat,Lng,Address\nA,38.71,-9.14,\n{place_row}"));

        assert_eq!(file.entries[1].name, "Total", "{place_row}");
    }
}
