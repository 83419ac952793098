//! Prints what a file imports to: `convert FILE` as JSON, or `convert FILE FORMAT` as an export.

use std::{env, error::Error, fs, io::Write, process::ExitCode};

use fondmap_formats::{
    ExportFormat, ExportMap, ExportPlace, ImportedFile, export_map, import_file,
};

fn main() -> ExitCode {
    match convert_file() {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error}");
            ExitCode::FAILURE
        }
    }
}

fn convert_file() -> Result<(), Box<dyn Error>> {
    let path = env::args().nth(1).ok_or("usage: convert FILE [FORMAT]")?;
    let file = import_file(&fs::read(path)?)?;
    let output = match env::args().nth(2).as_deref() {
        None => serde_json::to_vec_pretty(&file)?,
        Some("kml") => export_map(&build_map(file), ExportFormat::Kml),
        Some("gpx") => export_map(&build_map(file), ExportFormat::Gpx),
        Some("geojson") => export_map(&build_map(file), ExportFormat::GeoJson),
        Some("csv") => export_map(&build_map(file), ExportFormat::Csv),
        Some(other) => Err(format!(
            "FORMAT must be kml, gpx, geojson or csv, got {other}"
        ))?,
    };
    Ok(std::io::stdout().write_all(&output)?)
}

/// Leaves out the entries that have no position.
fn build_map(file: ImportedFile) -> ExportMap {
    let places = file.entries.into_iter().filter_map(|entry| {
        Some(ExportPlace {
            position: entry.position?,
            name: entry.name,
            note: entry.note,
            address: entry.address,
            category: entry.category,
            layer: entry.layer,
            booking_url: entry.link,
            discount_text: None,
        })
    });
    ExportMap {
        title: file.title.unwrap_or_default(),
        description: file.description,
        places: places.collect(),
    }
}
