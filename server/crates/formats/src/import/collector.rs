use super::{coordinates::Geometry, fields::Field, record::Record};
use crate::{
    Entry, FileFormat, ImportError, ImportSummary, ImportedFile, Position,
    limits::{
        MAX_ADDRESS_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_ENTRY_COUNT, MAX_LINK_LENGTH,
        MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH,
    },
    text::{clean_text, truncate_text},
};

/// Turns records into entries, and counts what it skips or shortens.
#[derive(Default)]
pub(super) struct Collector {
    title: Option<String>,
    description: Option<String>,
    entries: Vec<Entry>,
    summary: ImportSummary,
    record_count: usize,
    first_position_error: Option<ImportError>,
    first_skipped_link: Option<String>,
}

impl Collector {
    /// The first title that is not blank stays.
    pub fn set_title(&mut self, title: &str) {
        if self.title.is_none() {
            self.title = limit_text(title, MAX_TITLE_LENGTH);
        }
    }

    /// The first description that is not blank stays.
    pub fn set_description(&mut self, description: &str) {
        if self.description.is_none() {
            self.description = limit_text(description, MAX_DESCRIPTION_LENGTH);
        }
    }

    pub fn skip_shape(&mut self) {
        self.summary.skipped_shape_count += 1;
    }

    pub fn skip_record(&mut self) {
        self.summary.skipped_record_count += 1;
    }

    /// The sums of the latitudes and of the longitudes of the entries so far.
    pub fn sum_positions(&self) -> Position {
        let positions = self.entries.iter().filter_map(|entry| entry.position);
        Position {
            lat: positions.clone().map(|position| position.lat).sum(),
            lng: positions.map(|position| position.lng).sum(),
        }
    }

    pub fn skip_link(&mut self, url: String) {
        self.summary.skipped_link_count += 1;
        self.first_skipped_link.get_or_insert(url);
    }

    /// Adds one entry for each point among `geometries`. Without geometries, the record's own
    /// values supply the position, if any.
    pub fn add_record(
        &mut self,
        record: &Record,
        mut geometries: Vec<Geometry>,
    ) -> Result<(), ImportError> {
        self.record_count += 1;
        if geometries.is_empty() {
            geometries.extend(record.find_geometry());
        }
        if geometries.is_empty() {
            return self.add_entry(record, None);
        }
        if geometries.iter().all(|item| *item == Geometry::Shape) {
            self.skip_shape();
        }
        for geometry in geometries {
            match geometry {
                Geometry::Point(position) => self.add_entry(record, Some(position))?,
                Geometry::Invalid(value) => {
                    self.count_invalid_position(value);
                    self.add_entry(record, None)?;
                }
                Geometry::Shape => {}
            }
        }
        Ok(())
    }

    pub fn finish(self, format: FileFormat) -> Result<ImportedFile, ImportError> {
        // A file whose positions are all invalid has swapped columns or projected coordinates.
        let has_position = self.entries.iter().any(|entry| entry.position.is_some());
        if let Some(error) = self.first_position_error.filter(|_| !has_position) {
            return Err(error);
        }
        if self.entries.is_empty() {
            return Err(
                match (self.first_skipped_link, self.summary.skipped_shape_count) {
                    (Some(url), _) => ImportError::NetworkLinkOnly { url },
                    (None, 0) => ImportError::NoPlaces,
                    (None, shape_count) => ImportError::ShapesOnly { shape_count },
                },
            );
        }
        Ok(ImportedFile {
            format,
            title: self.title,
            description: self.description,
            entries: self.entries,
            summary: self.summary,
        })
    }

    fn count_invalid_position(&mut self, value: String) {
        self.summary.invalid_position_count += 1;
        self.first_position_error
            .get_or_insert(ImportError::InvalidPositions {
                record_number: self.record_count,
                value,
            });
    }

    fn add_entry(
        &mut self,
        record: &Record,
        position: Option<Position>,
    ) -> Result<(), ImportError> {
        let address = limit_text(&record.build_address(), MAX_ADDRESS_LENGTH);
        let link = record.get_all(Field::Link).find(|link| is_web_link(link));
        // Google Takeout and failed geocoders write 0, 0 for a place that they could not locate.
        let has_other_locator = address.is_some() || link.is_some();
        let position =
            position.filter(|point| !(has_other_locator && point.lat == 0.0 && point.lng == 0.0));

        let name = record
            .get(Field::Name)
            .map(str::to_owned)
            .or_else(|| address.clone())
            .or_else(|| position.map(|point| format!("{:.5}, {:.5}", point.lat, point.lng)));
        if name.is_none() && link.is_none() {
            self.skip_record();
            return Ok(());
        }
        if self.entries.len() == MAX_ENTRY_COUNT {
            return Err(ImportError::TooManyPlaces);
        }

        let mut name = name.unwrap_or_default().replace('\n', " ");
        let mut note = record.build_note();
        self.summary.shortened_name_count += usize::from(truncate_text(&mut name, MAX_NAME_LENGTH));
        self.summary.shortened_note_count += usize::from(truncate_text(&mut note, MAX_NOTE_LENGTH));
        let get_label = |field| limit_text(record.get(field)?, MAX_NAME_LENGTH);
        self.entries.push(Entry {
            name,
            note,
            position,
            address,
            link: link.map(str::to_owned),
            category: get_label(Field::Category),
            layer: get_label(Field::Layer),
        });
        Ok(())
    }
}

fn limit_text(text: &str, max_length: usize) -> Option<String> {
    let mut text = clean_text(text);
    truncate_text(&mut text, max_length);
    Some(text).filter(|text| !text.is_empty())
}

fn is_web_link(link: &str) -> bool {
    link.chars().count() <= MAX_LINK_LENGTH
        && url::Url::parse(link).is_ok_and(|url| matches!(url.scheme(), "http" | "https"))
}
