//! Converts the places of each kind of source to [`ForwardItem`]s.

use bytes::Bytes;
use fondmap_formats::{Entry, ImportError, ImportedFile, import_file};
use fondmap_links::{Link, PlaceList, Position, Service, SourcePlace, find_link};
use tokio::sync::Semaphore;

use crate::geocoding::{Detection, LocatedPlace};
use crate::models::country::find_country_code;
use crate::models::forward::{ImportReport, LatLng};
use crate::models::forward_result::{ForwardItem, ForwardResult};
use crate::models::geo::Coordinates;
use crate::models::place::{Category, MAX_PLACES_PER_MAP};
use crate::models::text::{Address, MapTitle, Note, PlaceName};

/// For the centre of a sender's map and for a web search: offered, but unchecked.
pub const APPROXIMATE_CONFIDENCE: f64 = 0.35;

/// Bounds the memory that parsing takes at one time.
static FILE_PARSER_PERMITS: Semaphore = Semaphore::const_new(4);

impl From<Position> for LatLng {
    fn from(Position { lat, lng }: Position) -> Self {
        Self { lat, lng }
    }
}

/// Cuts `text` to `max_length` characters, the last of which is then an ellipsis.
pub fn shorten_text(text: &str, max_length: usize) -> String {
    if text.chars().count() <= max_length {
        return text.to_owned();
    }
    text.chars().take(max_length - 1).chain(['…']).collect()
}

/// `text` on one line and within the length of a map's title.
pub fn format_title(text: &str) -> Option<String> {
    let words: Vec<&str> = text
        .split(|c: char| c.is_whitespace() || c.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    (!words.is_empty()).then(|| shorten_text(&words.join(" "), MapTitle::MAX_LENGTH))
}

fn convert_to_wgs84(position: Position, service: Service) -> LatLng {
    let country_code =
        Coordinates::from_degrees(position.lat, position.lng).and_then(find_country_code);
    match (service, country_code) {
        (Service::GoogleMaps | Service::AppleMaps, Some("CN")) => {
            position.convert_from_gcj02().into()
        }
        _ => position.into(),
    }
}

pub fn convert_source_place(place: SourcePlace, service: Service) -> ForwardItem {
    let position = place
        .pin
        .or(place.viewport)
        .map(|position| convert_to_wgs84(position, service));
    let name = place
        .name
        .or_else(|| place.address.clone())
        .or_else(|| position.map(|LatLng { lat, lng }| format!("{lat:.5}, {lng:.5}")))
        .unwrap_or_default();
    ForwardItem {
        name: shorten_text(&name, PlaceName::MAX_LENGTH),
        address: place
            .address
            .map(|address| shorten_text(&address, Address::MAX_LENGTH)),
        note: shorten_text(&place.note.unwrap_or_default(), Note::MAX_LENGTH),
        provider_place_id: place.provider_id,
        position,
        confidence: if place.pin.is_some() {
            1.0
        } else {
            APPROXIMATE_CONFIDENCE
        },
        near: place.position_hint.map(LatLng::from),
        ..ForwardItem::default()
    }
}

pub fn convert_list(list: PlaceList) -> ForwardResult {
    let is_too_long = |text: &Option<String>, max_length| {
        text.as_ref()
            .is_some_and(|text| text.chars().count() > max_length)
    };
    let is_shortened = |place: &&SourcePlace| {
        is_too_long(&place.name, PlaceName::MAX_LENGTH)
            || is_too_long(&place.note, Note::MAX_LENGTH)
    };
    let report = ImportReport {
        missing_count: list.missing_count + list.places.len().saturating_sub(MAX_PLACES_PER_MAP),
        shortened_text_count: list.places.iter().filter(is_shortened).count(),
        ..ImportReport::default()
    };
    let places = list.places.into_iter().take(MAX_PLACES_PER_MAP);
    let items = places
        .map(|place| convert_source_place(place, Service::GoogleMaps))
        .collect();
    ForwardResult {
        description: list.description,
        items,
        report,
    }
}

pub struct ParsedFile {
    pub title: Option<String>,
    pub result: ForwardResult,
}

/// Runs on a blocking thread. The inner error says what is wrong with the file.
pub async fn parse_file(bytes: Bytes) -> anyhow::Result<Result<ParsedFile, ImportError>> {
    let permit = FILE_PARSER_PERMITS.acquire().await?;
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        import_file(&bytes).map(convert_file)
    });
    Ok(task.await?)
}

fn convert_file(file: ImportedFile) -> ParsedFile {
    let summary = file.summary;
    let result = ForwardResult {
        description: file.description,
        items: file.entries.into_iter().map(convert_entry).collect(),
        report: ImportReport {
            skipped_shape_count: summary.skipped_shape_count,
            skipped_record_count: summary.skipped_record_count + summary.skipped_link_count,
            invalid_position_count: summary.invalid_position_count,
            shortened_text_count: summary.shortened_name_count + summary.shortened_note_count,
            ..ImportReport::default()
        },
    };
    ParsedFile {
        title: file.title.as_deref().and_then(format_title),
        result,
    }
}

/// The entry's own fields outrank what its map link holds.
fn convert_entry(entry: Entry) -> ForwardItem {
    let mut item = match entry
        .link
        .as_deref()
        .and_then(find_link)
        .map(|shared| shared.link)
    {
        Some(Link::Place(link)) => ForwardItem {
            map_url: entry.link.clone(),
            ..convert_source_place((&link).into(), link.service)
        },
        Some(Link::Redirect { .. }) => ForwardItem {
            map_url: entry.link.clone(),
            ..ForwardItem::default()
        },
        _ => ForwardItem {
            booking_url: entry.link.clone(),
            ..ForwardItem::default()
        },
    };
    if let Some(position) = entry.position {
        item.position = Some(LatLng {
            lat: position.lat,
            lng: position.lng,
        });
        item.confidence = 1.0;
    }
    let link_text = shorten_text(&entry.link.unwrap_or_default(), PlaceName::MAX_LENGTH);
    let name = [entry.name, item.name, link_text]
        .into_iter()
        .find(|name| !name.is_empty());
    let category = [&entry.category, &entry.layer]
        .into_iter()
        .flatten()
        .find_map(|text| Category::parse(&fondmap_search::normalize(text)));
    ForwardItem {
        name: name.unwrap_or_default(),
        address: entry.address.or(item.address),
        note: entry.note,
        category,
        layer: entry.layer,
        ..item
    }
}

pub fn convert_detection(detection: Detection) -> ForwardResult {
    let create_item = |name: &str| ForwardItem {
        name: shorten_text(name, PlaceName::MAX_LENGTH),
        ..ForwardItem::default()
    };
    let mut items: Vec<ForwardItem> = Vec::new();
    for candidate in detection.candidates {
        let mut item = create_item(&candidate.name);
        apply_match(&mut item, candidate);
        items.push(item);
    }
    let near = items.first().and_then(|item| item.position);
    items.extend(detection.unresolved.iter().map(|name| ForwardItem {
        near,
        ..create_item(name)
    }));
    ForwardResult {
        items,
        ..ForwardResult::default()
    }
}

/// Takes the position of a geocoder match, and its other fields where the source has none.
pub fn apply_match(item: &mut ForwardItem, place: LocatedPlace) {
    item.position = Some(LatLng {
        lat: place.lat,
        lng: place.lng,
    });
    item.confidence = place.confidence;
    item.address = item.address.take().or(place
        .address
        .map(|address| shorten_text(&address, Address::MAX_LENGTH)));
    item.category = item.category.or(place.category);
    item.provider_place_id = item.provider_place_id.take().or(place.provider_place_id);
}
