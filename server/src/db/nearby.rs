//! Public places by distance from a position.

use std::collections::HashMap;

use uuid::Uuid;

use crate::db::places::load_places;
use crate::error::ApiResult;
use crate::models::geo::{Coordinates, NEARBY_RADIUS_METERS};
use crate::models::page::{Page, decode_cursor, truncate_to_page};
use crate::models::place::{Category, Place};
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub struct NearbySearch<'a> {
    pub center: Coordinates,
    pub category: Option<Category>,
    pub requires_media: bool,
    pub page_size: usize,
    pub cursor: Option<&'a str>,
}

pub async fn find_nearby_places(
    state: &AppState,
    viewer: &Viewer,
    search: NearbySearch<'_>,
) -> ApiResult<Page<Place>> {
    // The distance travels as its bit pattern, because the comparison must be exact.
    let (after_distance, after_id) = decode_cursor::<(u64, Uuid)>(search.cursor)?
        .map_or((-1.0, Uuid::nil()), |(bits, id)| (f64::from_bits(bits), id));
    let mut rows = sqlx::query_file!(
        "src/db/nearby.sql",
        viewer.user_id(),
        search.center.lng(),
        search.center.lat(),
        NEARBY_RADIUS_METERS,
        search.category as Option<Category>,
        after_distance,
        after_id,
        search.page_size as i64 + 1,
        search.requires_media,
    )
    .fetch_all(&state.pool)
    .await?;
    let next_cursor = truncate_to_page(&mut rows, search.page_size, |row| {
        (row.distance.to_bits(), row.id)
    });

    let place_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let distances: HashMap<Uuid, f64> = rows.iter().map(|row| (row.id, row.distance)).collect();
    let mut items = load_places(state, viewer, &place_ids).await?;
    for place in &mut items {
        place.distance_meters = Some(distances[&place.id].round());
    }
    Ok(Page { items, next_cursor })
}
