use fondmap_formats::{ExportPlace, Position, import_file};
use proptest::{prelude::*, sample::Index, test_runner::RngSeed};

use crate::{
    export::{build_place, export_places},
    helpers::*,
};

/// Fragments that mean something to one of the formats or to a spreadsheet.
#[rustfmt::skip]
const SYNTAX_FRAGMENTS: &[&str] = &[
    "<", ">", "</", "/>", "<br>", "<b>", "<!--", "<![CDATA[", "]]>", "&", "&amp;", "&#0;", "\"", "'",
    "\\", ",", ";", "|", "=", "+", "-", "@", "{", "}", "[", "]", "\n", "\t", "  ", "\u{a0}", "name",
    "1e999", "°",
];

fn generate_fragment() -> impl Strategy<Value = String> {
    prop_oneof![
        prop::sample::select(SYNTAX_FRAGMENTS).prop_map(String::from),
        "\\PC{1,4}",
    ]
}

/// Trimmed text, as the server stores it.
fn generate_text() -> impl Strategy<Value = String> {
    prop::collection::vec(generate_fragment(), 0..12).prop_map(|parts| parts.concat().trim().into())
}

fn generate_place() -> impl Strategy<Value = ExportPlace> {
    let name = generate_text().prop_filter("a name is not empty", |name| !name.is_empty());
    (name, generate_text(), -90.0..=90.0, -180.0..=180.0).prop_map(|(name, note, lat, lng)| {
        ExportPlace {
            position: Position { lat, lng },
            ..build_place(&name.replace('\n', " "), &note)
        }
    })
}

/// A valid file in any of the five import formats.
fn generate_file() -> impl Strategy<Value = Vec<u8>> {
    let format = prop::sample::select(&EXPORT_FORMATS[..]);
    (generate_place(), format, prop::bool::weighted(0.2)).prop_map(|(place, format, is_zipped)| {
        let content = export_places(&[place], format);
        if is_zipped {
            build_zip(&[("doc.kml", content)])
        } else {
            content.into_bytes()
        }
    })
}

fn assert_valid_result_or_error(bytes: &[u8]) {
    for entry in import_file(bytes).iter().flat_map(|file| &file.entries) {
        assert!(!entry.name.is_empty() || entry.link.is_some());
        assert!(!entry.name.contains('\0') && !entry.note.contains('\0'));
        let is_in_range = |point: Position| point.lat.abs() <= 90.0 && point.lng.abs() <= 180.0;
        assert!(entry.position.is_none_or(is_in_range));
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn export_then_import_keeps_every_name_note_and_position(
        places in prop::collection::vec(generate_place(), 1..5),
    ) {
        let expected: Vec<_> = places.iter().map(|p| (&p.name, &p.note, Some(p.position))).collect();
        for format in EXPORT_FORMATS {
            let entries = import_valid_file(export_places(&places, format)).entries;

            let actual: Vec<_> = entries.iter().map(|e| (&e.name, &e.note, e.position)).collect();
            prop_assert_eq!(&actual, &expected, "{:?}", format);
        }
    }

    #[test]
    fn arbitrary_bytes_never_panic(bytes in any::<Vec<u8>>()) {
        assert_valid_result_or_error(&bytes);
    }

    #[test]
    fn arbitrary_syntax_never_panics(
        prefix in prop::sample::select(&["", "<kml>", "<gpx>", "{", "name,gps\n"][..]),
        text in generate_text(),
    ) {
        assert_valid_result_or_error(format!("{prefix}{text}").as_bytes());
    }

    #[test]
    fn corrupted_files_never_panic(
        mut bytes in generate_file(),
        edits in prop::collection::vec((any::<Index>(), 0..8_usize, generate_fragment()), 1..4),
    ) {
        for (index, removed_count, replacement) in edits {
            let start = index.index(bytes.len());
            let end = (start + removed_count).min(bytes.len());
            bytes.splice(start..end, replacement.bytes());
        }

        assert_valid_result_or_error(&bytes);
    }
}
