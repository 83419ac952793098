//! The maps and places behind a library, in bulk, for a device's offline copy.

use std::collections::HashMap;

use sqlx::PgPool;
use uuid::Uuid;

use crate::db::{places, users};
use crate::models::library::{MapReference, MapRevision};
use crate::models::library_merge::filter_share_token;
use crate::models::map::{MapDetail, MapSummary};
use crate::models::place::Place;
use crate::models::viewer::Viewer;
use crate::state::AppState;

/// The revisions of the referenced maps that the viewer may see, and of the viewer's own maps.
pub async fn list_revisions(
    pool: &PgPool,
    viewer: &Viewer,
    maps: &[MapReference],
) -> sqlx::Result<Vec<MapRevision>> {
    let (map_ids, tokens): (Vec<_>, Vec<_>) = maps
        .iter()
        .map(|map| (map.id, filter_share_token(&map.share_token)))
        .unzip();
    sqlx::query_as!(
        MapRevision,
        r#"SELECT id AS "id!", revision AS "revision!", share_token, place_count AS "place_count!",
               is_own AS "is_own!"
           FROM map_revisions($1, $2, $3, $4)"#,
        viewer.user_id(),
        viewer.user.map(|user| user.session_id),
        &map_ids,
        tokens as Vec<Option<String>>,
    )
    .fetch_all(pool)
    .await
}

/// Adds the places and the owner's counts to each summary.
pub async fn load_map_details(
    state: &AppState,
    viewer: &Viewer,
    summaries: Vec<MapSummary>,
) -> sqlx::Result<Vec<MapDetail>> {
    let (map_ids, owner_ids): (Vec<_>, Vec<_>) =
        summaries.iter().map(|map| (map.id, map.owner_id)).unzip();
    let place_ids = sqlx::query_scalar!(
        "SELECT id FROM places WHERE map_id = ANY($1) AND deleted_at IS NULL
         ORDER BY map_id, sort_order, id",
        &map_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let mut places_by_map: HashMap<Uuid, Vec<Place>> = HashMap::new();
    for place in places::load_places(state, viewer, &place_ids).await? {
        places_by_map.entry(place.map_id).or_default().push(place);
    }
    let owners = users::load_creators(state, viewer, &owner_ids).await?;
    let owners: HashMap<_, _> = owners.iter().map(|owner| (owner.user.id, owner)).collect();

    let details = summaries.into_iter().filter_map(|summary| {
        let owner = owners.get(&summary.owner_id)?;
        Some(MapDetail {
            places: places_by_map.remove(&summary.id).unwrap_or_default(),
            owner_map_count: owner.map_count,
            owner_country_count: owner.country_codes.len(),
            summary,
        })
    });
    Ok(details.collect())
}
