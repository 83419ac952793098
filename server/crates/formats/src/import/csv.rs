//! CSV from spreadsheets, Google Takeout and Google My Maps.

use std::{borrow::Cow, io::Read};

use csv::StringRecord;
use regex::Regex;

use super::{
    collector::Collector,
    coordinates::Geometry,
    fields::{Field, FieldKey, find_field_key, normalize_name},
    record::Record,
};
use crate::{
    ImportError,
    limits::{MAX_TOKEN_COUNT, MAX_VALUE_BYTES},
    text::resembles_formula,
};

const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];
/// The header is one of this many leading rows; those above it are titles and remarks.
const HEADER_SEARCH_ROW_COUNT: usize = 20;
/// A row appended to the input. The parser accepts a quote that is never closed, which shows only
/// in that it absorbs this row.
const END_MARKER: &str = "\u{ffff}";

/// The labels of a spreadsheet's total row, in lower case and without punctuation or spaces.
const TOTAL_LABELS: [&str; 7] = [
    "total",
    "totals",
    "grandtotal",
    "sum",
    "סהכ",
    "סךהכל",
    "סךהכול",
];
/// A spreadsheet can round a sum to two decimals.
const SUM_TOLERANCE_DEGREES: f64 = 0.01;

struct Header {
    delimiter: u8,
    row_index: usize,
    cells: StringRecord,
    /// One item for each cell.
    keys: Vec<Option<FieldKey>>,
}

impl Header {
    fn count_known_columns(&self) -> usize {
        self.keys.iter().flatten().count()
    }

    fn has_padded_cells(&self) -> bool {
        self.cells.iter().skip(1).any(|cell| cell.starts_with(' '))
    }

    fn has_field(&self, field: Field) -> bool {
        self.keys.iter().flatten().any(|key| key.field == field)
    }
}

pub(super) fn read_csv(text: &str, collector: &mut Collector) -> Result<(), ImportError> {
    let header = find_header(text)?;
    let cell_ends = text
        .bytes()
        .filter(|byte| *byte == header.delimiter || matches!(byte, b'\n' | b'\r'));
    if cell_ends.count() > MAX_TOKEN_COUNT {
        return Err(ImportError::TooManyTokens);
    }
    let text = &if header.has_padded_cells() {
        Cow::Owned(remove_padding(text, header.delimiter))
    } else {
        Cow::Borrowed(text)
    };
    let mut last_row = StringRecord::new();
    for (index, row) in read_rows(text, header.delimiter).enumerate() {
        let row = row?;
        if row.as_slice().len() + row.len() > MAX_VALUE_BYTES {
            return Err(ImportError::RecordTooLarge {
                record_number: index + 1,
            });
        }
        let is_data = index > header.row_index
            && row != header.cells
            && !row.as_slice().trim().is_empty()
            && !row.as_slice().ends_with(END_MARKER);
        if is_data {
            let record = read_record(&header, &row)?;
            if is_total_row(&row, &record, collector) {
                collector.skip_record();
            } else {
                collector.add_record(&record, Vec::new())?;
            }
        }
        last_row = row;
    }
    if last_row.as_slice() != END_MARKER {
        return Err(create_row_error(&last_row, "a quote is never closed"));
    }
    Ok(())
}

fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = Result<StringRecord, ImportError>> {
    let input = text.as_bytes().chain(&b"\n"[..]);
    csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(input.chain(END_MARKER.as_bytes()))
        .into_records()
        .map(|row| {
            row.map_err(|error| ImportError::InvalidCsv {
                line: get_line_number(error.position()),
                reason: error.to_string(),
            })
        })
}

/// Removes the spaces after each delimiter, since the parser honours a quote only as the first
/// character of a cell. Quoted cells match the first alternative and so keep their content.
fn remove_padding(text: &str, delimiter: u8) -> String {
    let delimiter = format!(r"\x{delimiter:02x}");
    let pattern = format!(r#"(?m)(^|{delimiter}) *("(?:[^"]|"")*")|({delimiter}) +"#);
    let regex = Regex::new(&pattern).expect("pattern is valid");
    regex.replace_all(text, "$1$2$3").into_owned()
}

/// Chooses the delimiter and the leading row that give the most recognised column names.
fn find_header(text: &str) -> Result<Header, ImportError> {
    let leading_text = &text[..text.floor_char_boundary(MAX_VALUE_BYTES / 16)];
    let candidates = DELIMITERS.into_iter().flat_map(|delimiter| {
        let rows = read_rows(leading_text, delimiter).map_while(Result::ok);
        rows.take(HEADER_SEARCH_ROW_COUNT)
            .enumerate()
            .map(move |(row_index, cells)| Header {
                delimiter,
                row_index,
                keys: find_column_keys(&cells),
                cells,
            })
    });
    let header = candidates
        .filter(identifies_places)
        .min_by_key(|header| {
            let column_counts = (header.count_known_columns(), header.keys.len());
            std::cmp::Reverse(column_counts)
        })
        .ok_or_else(|| {
            let first_row = text.trim_start().lines().next().unwrap_or_default();
            ImportError::MissingHeader {
                first_row: first_row.chars().take(100).collect(),
            }
        })?;
    let (present, missing) = match [Field::Latitude, Field::Longitude].map(|f| header.has_field(f))
    {
        [true, false] => ("latitude", "longitude"),
        [false, true] => ("longitude", "latitude"),
        _ => return Ok(header),
    };
    Err(ImportError::MissingCoordinateColumn { present, missing })
}

fn find_column_keys(cells: &StringRecord) -> Vec<Option<FieldKey>> {
    let mut keys: Vec<_> = cells.iter().map(find_field_key).collect();
    // Google Takeout's `Title,Note,URL` header, in a language that has no aliases.
    let has_name = keys.iter().flatten().any(|key| key.field == Field::Name);
    if cells.get(2) == Some("URL") && !has_name && keys[0].is_none() {
        keys[0] = Some(Field::Name.into());
        keys[1].get_or_insert(Field::Note.into());
    }
    keys
}

/// A header may lack a name column only if no unrecognised column could hold the names.
fn identifies_places(header: &Header) -> bool {
    let mut columns = header.keys.iter().zip(&header.cells);
    let has_unknown_column = columns.any(|(key, cell)| key.is_none() && !cell.trim().is_empty());
    let has_locator = [
        Field::Latitude,
        Field::Coordinates,
        Field::Location,
        Field::Address,
        Field::Link,
    ]
    .into_iter()
    .any(|field| header.has_field(field));
    header.has_field(Field::Name) || (has_locator && !has_unknown_column)
}

fn read_record(header: &Header, row: &StringRecord) -> Result<Record, ImportError> {
    // One empty extra cell is a trailing delimiter. Anything more shifts values between columns.
    let extra_cells: Vec<&str> = row.iter().skip(header.keys.len()).map(str::trim).collect();
    if !matches!(extra_cells[..], [] | [""]) {
        let reason = format!(
            "expected {} cells, got {}; quote each value that contains {:?}",
            header.keys.len(),
            row.len(),
            char::from(header.delimiter),
        );
        return Err(create_row_error(row, &reason));
    }
    let mut record = Record::default();
    for (key, cell) in header.keys.iter().zip(row) {
        if let Some(key) = key {
            let unescaped_cell = cell
                .strip_prefix('\'')
                .filter(|rest| resembles_formula(rest));
            record.insert(*key, unescaped_cell.unwrap_or(cell));
        }
    }
    Ok(record)
}

/// A total row has a label and numbers only. A place named "Total" differs in having other text, or
/// a position that is not the sum of the positions above it.
fn is_total_row(row: &StringRecord, record: &Record, collector: &Collector) -> bool {
    let mut text_cells = row.iter().filter(|cell| cell.contains(char::is_alphabetic));
    let has_only_label = text_cells
        .next()
        .is_some_and(|cell| TOTAL_LABELS.contains(&normalize_name(cell).as_str()))
        && text_cells.next().is_none();
    has_only_label
        && match record.find_geometry() {
            Some(Geometry::Point(position)) => {
                let sum = collector.sum_positions();
                (position.lat - sum.lat).hypot(position.lng - sum.lng) < SUM_TOLERANCE_DEGREES
            }
            _ => true,
        }
}

fn create_row_error(row: &StringRecord, reason: &str) -> ImportError {
    ImportError::InvalidCsv {
        line: get_line_number(row.position()),
        reason: reason.to_owned(),
    }
}

fn get_line_number(position: Option<&csv::Position>) -> usize {
    position.map_or(1, |position| position.line() as usize)
}
