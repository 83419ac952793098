mod geonames;
mod osm;
mod pbf_writer;

use std::ops::ControlFlow;
use std::path::PathBuf;

use fondmap_gazetteer::{Entry, ReadError, read_files};

fn read_contents(contents: &[&[u8]]) -> Result<Vec<Entry>, ReadError> {
    let directory = tempfile::tempdir().unwrap();
    let paths: Vec<PathBuf> = (0..contents.len())
        .map(|index| directory.path().join(format!("file{index}")))
        .collect();
    for (path, content) in paths.iter().zip(contents) {
        std::fs::write(path, content).unwrap();
    }
    let mut entries = Vec::new();
    read_files(&paths, |batch| {
        entries.extend(batch.entries);
        ControlFlow::Continue(())
    })?;
    Ok(entries)
}

fn get_error_message(content: &[u8]) -> String {
    read_contents(&[content]).unwrap_err().to_string()
}

#[test]
fn unknown_format_names_the_file() {
    let message = get_error_message(b"name,lat,lng\n");
    assert!(message.contains("file0: expected an .osm.pbf"), "{message}");
}

#[test]
fn archive_is_refused_with_the_remedy() {
    assert!(get_error_message(b"PK\x03\x04").contains("extract it first"));
}
