//! Reads a library, whole or since a cursor.

use sqlx::PgPool;

use crate::models::library::{
    LibraryChanges, LibraryCollection, PlaceSnapshot, RemovedEntry, SavedMap, SavedPlace, Visit,
};
use crate::models::place::Category;
use crate::models::viewer::CurrentUser;

/// `cursor` is a revision of the library. The revision is read before the entries, so a write that
/// commits in between is sent twice and never skipped.
pub async fn load_changes(
    pool: &PgPool,
    user: CurrentUser,
    cursor: Option<i64>,
) -> sqlx::Result<LibraryChanges> {
    let library = sqlx::query!(
        r#"SELECT coalesce((SELECT revision FROM libraries WHERE user_id = $1), 0) AS "revision!",
               EXISTS (SELECT FROM library_revisions WHERE user_id = $1 AND revision = $3)
                   AS "is_cursor_known!",
               (SELECT md5(coalesce(string_agg(id || revision, '' ORDER BY id), ''))
                FROM map_revisions($1, $2, sources.map_ids, sources.tokens)) AS "content_tag!"
           FROM (
               SELECT array_agg(map_id) AS map_ids, array_agg(share_token) AS tokens
               FROM (
                   SELECT DISTINCT map_id, share_token FROM library_entries
                   WHERE user_id = $1 AND is_present
               ) pairs
           ) sources"#,
        user.id,
        user.session_id,
        cursor,
    )
    .fetch_one(pool)
    .await?;
    // An unknown cursor means that the database was restored from a backup. 0 precedes every write.
    let cursor = cursor.filter(|revision| *revision == 0 || library.is_cursor_known);

    let rows = sqlx::query!(
        r#"SELECT collection AS "collection: LibraryCollection", target_id, is_present, version,
               saved_at, share_token, map_id, name, lat, lng, category AS "category: Category",
               country_code
           FROM library_entries
           WHERE user_id = $1 AND revision > $2 AND (is_present OR $3)
           ORDER BY saved_at DESC, target_id"#,
        user.id,
        cursor.unwrap_or(0),
        cursor.is_some(),
    )
    .fetch_all(pool)
    .await?;

    let mut changes = LibraryChanges {
        is_snapshot: cursor.is_none(),
        cursor: library.revision.to_string(),
        content_tag: library.content_tag,
        ..LibraryChanges::default()
    };
    for row in rows {
        let (id, time, version) = (row.target_id, row.saved_at, row.version);
        let share_token = row.share_token;
        // These columns are NULL only for a map, which does not use the snapshot.
        let place = PlaceSnapshot {
            map_id: row.map_id,
            name: row.name.unwrap_or_default(),
            lat: row.lat.unwrap_or_default(),
            lng: row.lng.unwrap_or_default(),
            category: row.category.unwrap_or_default(),
            country_code: row.country_code,
        };
        match row.collection {
            collection if !row.is_present => {
                changes.removed.push(RemovedEntry {
                    collection,
                    target_id: id,
                });
            }
            LibraryCollection::SavedMaps => {
                let entry = SavedMap {
                    map_id: id,
                    saved_at: time,
                    version,
                    share_token,
                };
                changes.saved_maps.push(entry);
            }
            LibraryCollection::SavedPlaces => {
                let entry = SavedPlace {
                    place_id: id,
                    saved_at: time,
                    version,
                    share_token,
                    place,
                };
                changes.saved_places.push(entry);
            }
            LibraryCollection::Visits => {
                let entry = Visit {
                    place_id: id,
                    visited_at: time,
                    version,
                    share_token,
                    place,
                };
                changes.visits.push(entry);
            }
        }
    }
    Ok(changes)
}
