use fondmap_formats::{
    ImportError, MAX_ENTRY_COUNT, MAX_FILE_BYTES, MAX_NESTING_DEPTH, MAX_UNZIPPED_BYTES,
};

use crate::helpers::*;

/// Overwrites the uncompressed size in the central directory of a single-entry archive.
fn set_declared_size(archive: &mut [u8], size: usize) {
    let header_offset = archive.windows(4).rposition(|bytes| bytes == b"PK\x01\x02");
    let size_offset = header_offset.unwrap() + 24;
    archive[size_offset..][..4].copy_from_slice(&(size as u32).to_le_bytes());
}

#[test]
fn refuses_an_oversized_file() {
    let byte_count = MAX_FILE_BYTES + 1;

    let error = get_import_error(vec![b'a'; byte_count]);

    assert_eq!(error, ImportError::FileTooLarge { byte_count });
}

#[test]
fn refuses_an_archive_that_declares_an_oversized_document() {
    let mut archive = build_zip(&[("doc.kml", build_kml(""))]);
    set_declared_size(&mut archive, MAX_UNZIPPED_BYTES + 1);

    assert_eq!(get_import_error(archive), ImportError::ArchiveTooLarge);
}

#[test]
fn refuses_an_archive_that_understates_its_size() {
    let mut archive = build_zip(&[("doc.kml", build_kml(&" ".repeat(10_000)))]);
    set_declared_size(&mut archive, 100);

    assert!(matches!(
        get_import_error(archive),
        ImportError::InvalidArchive { .. }
    ));
}

#[test]
fn refuses_deeply_nested_xml() {
    for element in ["<Folder>", "<unknown>", "<name>"] {
        let error = get_import_error(build_kml(&element.repeat(100_000)));

        assert_eq!(error, ImportError::NestingTooDeep, "{element}");
    }
}

#[test]
fn refuses_deeply_nested_json() {
    let json = format!(r#"{{ "unknown": {}"#, "[".repeat(100_000));

    assert_eq!(get_import_error(json), ImportError::NestingTooDeep);
}

#[test]
fn does_not_count_brackets_inside_json_strings() {
    let note = "[".repeat(100);
    let json = format!(r#"{{ "properties": {{ "name": "\"", "note": "{note}" }} }}"#);

    assert_eq!(import_single_entry(json).note, note);
}

#[test]
fn refuses_a_long_chain_of_linked_documents() {
    let documents: Vec<_> = (0..=MAX_NESTING_DEPTH)
        .map(|index| {
            let link = build_network_link(&format!("{}.kml", index + 1));
            (format!("{index}.kml"), build_kml(&link))
        })
        .collect();

    assert_eq!(
        get_import_error(build_zip(&documents)),
        ImportError::NestingTooDeep
    );
}

#[test]
fn accepts_exactly_the_maximum_number_of_places() {
    let csv = format!("name\n{}", "A\n".repeat(MAX_ENTRY_COUNT));

    assert_eq!(import_valid_file(&csv).entries.len(), MAX_ENTRY_COUNT);
    assert_eq!(get_import_error(csv + "A"), ImportError::TooManyPlaces);
}

#[test]
fn shortens_only_notes_over_the_limit_and_counts_them() {
    let [fitting_note, long_note] = [1_000, 1_001].map(|length| "א".repeat(length));

    let file = import_valid_file(format!("name,note\nA,{fitting_note}\nB,{long_note}"));

    assert_eq!(file.entries[0].note, fitting_note);
    assert_eq!(file.entries[1].note, "א".repeat(999) + "…");
    assert_eq!(file.summary.shortened_note_count, 1);
}

#[test]
fn shortens_a_long_name_and_counts_it() {
    let file = import_valid_file(format!("name\n{}", "a".repeat(201)));

    assert_eq!(file.entries[0].name.chars().count(), 200);
    assert_eq!(file.summary.shortened_name_count, 1);
}

#[test]
fn removes_control_characters() {
    assert_eq!(import_single_entry("name\nRa\0mi\x1bro").name, "Ramiro");
}

#[test]
fn refuses_an_archive_of_millions_of_tags() {
    let archive = build_zip(&[("doc.kml", build_kml(&"<a/>".repeat(4_000_000)))]);

    assert_eq!(get_import_error(archive), ImportError::TooManyTokens);
}

#[test]
fn refuses_a_csv_file_of_millions_of_cells() {
    let csv = format!("name,note\n{}", ",".repeat(4_000_000));

    assert_eq!(get_import_error(csv), ImportError::TooManyTokens);
}
