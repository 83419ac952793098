//! GeoNames' tab-separated dumps: <https://download.geonames.org/export/dump/>.

use std::collections::{HashMap, HashSet};
use std::fs::{self, File};
use std::io::{BufRead, BufReader};
use std::path::Path;

use fondmap_search::{Point, normalize};

use crate::entry::collect_names;
use crate::{Cause, Entry, Kind, Sink, get_locality_importance};

pub const COLUMN_COUNT: usize = 19;
const BATCH_SIZE: usize = 5_000;

/// Names by country code (`PT`) or first-level division code (`PT.17`).
#[derive(Default)]
pub struct AreaNames(HashMap<String, String>);

impl AreaNames {
    /// Adds the names of `countryInfo.txt` or `admin1CodesASCII.txt`.
    pub fn read(&mut self, path: &Path) -> Result<(), Cause> {
        for columns in fs::read_to_string(path)?.lines().filter_map(split_columns) {
            if let Some((code, name)) = parse_area_name(&columns) {
                self.0.insert(code.to_owned(), name.to_owned());
            }
        }
        Ok(())
    }

    fn format_address(&self, country_code: &str, division_code: &str) -> Option<String> {
        let division = self.0.get(&format!("{country_code}.{division_code}"));
        let country = self
            .0
            .get(country_code)
            .map_or(country_code, String::as_str);
        let address = match division {
            Some(division) if division != country => format!("{division}, {country}"),
            _ => country.to_owned(),
        };
        (!address.is_empty()).then_some(address)
    }
}

/// Returns `None` for a blank line or a comment.
pub fn split_columns(line: &str) -> Option<Vec<&str>> {
    let line = line.trim_start_matches('\u{FEFF}');
    (!line.trim().is_empty() && !line.starts_with('#')).then(|| line.split('\t').collect())
}

/// Returns the code and name of a country or division row.
pub fn parse_area_name<'a>(columns: &[&'a str]) -> Option<(&'a str, &'a str)> {
    let is_country_code =
        |code: &str| code.len() == 2 && code.bytes().all(|byte| byte.is_ascii_uppercase());
    match *columns {
        [code, name, _, _]
            if code
                .split_once('.')
                .is_some_and(|(country, _)| is_country_code(country)) =>
        {
            Some((code, name))
        }
        [code, _, _, _, name, ..] if is_country_code(code) => Some((code, name)),
        _ => None,
    }
}

pub fn read_entries(path: &Path, area_names: &AreaNames, sink: &mut Sink) -> Result<(), Cause> {
    let file = File::open(path)?;
    let file_size = file.metadata()?.len() as f64;
    let mut read_size = 0.0;
    let mut entries = Vec::new();
    for (line_index, line) in BufReader::new(file).lines().enumerate() {
        let line = line?;
        read_size += line.len() as f64 + 1.0;
        let Some(columns) = split_columns(&line) else {
            continue;
        };
        let entry = parse_entry(&columns, area_names).map_err(|reason| Cause::InvalidLine {
            line_number: line_index + 1,
            reason,
        })?;
        entries.extend(entry);
        if entries.len() == BATCH_SIZE {
            sink(
                std::mem::take(&mut entries),
                (read_size / file_size).min(1.0),
            )?;
        }
    }
    sink(entries, 1.0)
}

/// Returns `Ok(None)` for a row that is valid but of no use to a traveller.
fn parse_entry(columns: &[&str], area_names: &AreaNames) -> Result<Option<Entry>, String> {
    let &[
        id,
        name,
        _,
        alternate_names,
        lat,
        lng,
        class,
        code,
        country_code,
        _,
        division_code,
        _,
        _,
        _,
        population,
        _,
        _,
        _,
        _,
    ] = columns
    else {
        return Err(format!(
            "expected {COLUMN_COUNT} columns, got {}",
            columns.len()
        ));
    };
    let point = Point {
        lat: parse_degrees("latitude", lat, 90.0)?,
        lng: parse_degrees("longitude", lng, 180.0)?,
    };
    let mut names = collect_names([name].into_iter().chain(alternate_names.split(',')));
    // Many alternate names differ only in case or accents.
    let mut normalized_names = HashSet::new();
    names.retain(|name| normalized_names.insert(normalize(name)));
    let Some((kind, category)) = classify(class, code).filter(|_| !names.is_empty()) else {
        return Ok(None);
    };
    Ok(Some(Entry {
        id: format!("geonames:{id}"),
        kind,
        names,
        address: area_names.format_address(country_code, division_code),
        category: category.map(str::to_owned),
        point,
        importance: match kind {
            Kind::Locality => get_locality_importance(population.parse().unwrap_or(0).max(100)),
            _ => 0.1,
        },
    }))
}

fn parse_degrees(column: &str, text: &str, limit: f64) -> Result<f64, String> {
    text.parse::<f64>()
        .ok()
        .filter(|degrees| degrees.abs() <= limit)
        .ok_or_else(|| format!("{column} must be a number from -{limit} to {limit}, got {text:?}"))
}

/// Maps a feature class and code (<https://www.geonames.org/export/codes.html>).
fn classify(class: &str, code: &str) -> Option<(Kind, Option<&'static str>)> {
    let category = match (class, code) {
        // Administrative areas, undersea features, and abandoned or destroyed settlements.
        ("A" | "U", _) | ("P", "PPLH" | "PPLQ" | "PPLW") => return None,
        ("P", _) | ("T", "ISL") => return Some((Kind::Locality, None)),
        ("T", "BCH" | "BCHS") => "beach",
        ("T" | "H" | "V", _) | ("L", "PRK" | "RESN") => "nature",
        ("S", "HTL" | "RSRT" | "GHSE") => "stay",
        ("S", "REST") => "food",
        ("S", "MUS" | "THTR" | "OPRA") => "culture",
        ("S", "MKT" | "MALL") => "shopping",
        ("S", "CSTL" | "MNMT" | "RUIN" | "ANS" | "HSTS" | "PAL" | "CH" | "MSQE" | "TMPL") => {
            "sight"
        }
        _ => return Some((Kind::Feature, None)),
    };
    Some((Kind::Venue, Some(category)))
}
