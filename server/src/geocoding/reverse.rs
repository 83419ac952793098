use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::{CellSize, Point, TsQuery};
use sqlx::PgPool;
use uuid::Uuid;

use crate::db::gazetteer::{Lookup, match_locations};
use crate::models::geocoding::Location;

const MAX_RESULT_COUNT: usize = 5;
const MAX_DISTANCE_METERS: f64 = 150.0;
/// A venue without an address takes that of a house number this close to it.
const SAME_BUILDING_METERS: f64 = 15.0;
const CANDIDATE_LIMIT: i32 = 1000;

/// Lists what a pin at `pin` most likely marks.
pub async fn list_pin_locations(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    pin: Point,
) -> sqlx::Result<Vec<Location>> {
    let condition = TsQuery::circle(pin, MAX_DISTANCE_METERS, CellSize::Block);
    let lookup = Lookup {
        condition,
        center: Some(pin),
        limit: CANDIDATE_LIMIT,
    };
    let mut entries = match_locations(pool, viewer_id, &[lookup]).await?.remove(0);
    entries.retain(|entry| pin.measure_distance_meters(entry.point) <= MAX_DISTANCE_METERS);
    entries.sort_by_cached_key(|entry| {
        (pin.measure_distance_meters(entry.point) + get_penalty_meters(entry.kind)) as u32
    });

    let mut results: Vec<Entry> = Vec::new();
    for entry in &entries {
        if results.len() < MAX_RESULT_COUNT
            && !results.iter().any(|result| result.is_duplicate_of(entry))
        {
            let address = entry
                .address
                .clone()
                .or_else(|| find_building_address(entry, &entries));
            results.push(Entry {
                address,
                ..entry.clone()
            });
        }
    }
    Ok(results
        .into_iter()
        .map(|entry| Location::new(entry, 0, Some(pin)))
        .collect())
}

/// A pin next to a venue marks the venue, even when a house number is a little closer.
fn get_penalty_meters(kind: Kind) -> f64 {
    match kind {
        Kind::Venue => 0.0,
        Kind::Feature | Kind::Address => 20.0,
        Kind::Street | Kind::Locality => 40.0,
    }
}

fn find_building_address(venue: &Entry, entries: &[Entry]) -> Option<String> {
    let measure = |entry: &Entry| venue.point.measure_distance_meters(entry.point);
    entries
        .iter()
        .filter(|entry| venue.kind == Kind::Venue && entry.kind == Kind::Address)
        .filter(|entry| measure(entry) <= SAME_BUILDING_METERS)
        .min_by(|first, second| measure(first).total_cmp(&measure(second)))?
        .address
        .clone()
}
