//! An owner's own maps. Each write runs in the caller's transaction.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::maps::{insert_map, load_map_summaries};
use crate::db::ownership::lock_owned_map;
use crate::db::search_index::index_maps;
use crate::error::{ApiError, ApiResult};
use crate::events::{LiveEvent, publish_event};
use crate::models::editing::{check_version, create_id_conflict};
use crate::models::map::{MapInput, MapSource, MapSummary};
use crate::models::page::{Page, decode_cursor, truncate_to_page};
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

const PAGE_SIZE: usize = 50;

/// Most recently updated first.
pub async fn list_owned_maps(
    state: &AppState,
    owner: CurrentUser,
    cursor: Option<&str>,
) -> ApiResult<Page<MapSummary>> {
    let (updated_at, id) = decode_cursor::<(DateTime<Utc>, Uuid)>(cursor)?.unzip();
    let mut rows = sqlx::query!(
        "SELECT id, updated_at FROM maps
         WHERE owner_id = $1 AND deleted_at IS NULL AND NOT is_hidden
             AND (updated_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
         ORDER BY updated_at DESC, id DESC LIMIT $4",
        owner.id,
        updated_at,
        id.unwrap_or_default(),
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let next_cursor = truncate_to_page(&mut rows, PAGE_SIZE, |row| (row.updated_at, row.id));
    let map_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    Ok(Page {
        items: load_map_summaries(state, &owner.into(), &map_ids).await?,
        next_cursor,
    })
}

/// Does nothing when an earlier attempt has already created the map.
pub async fn create_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
    map: &MapInput,
) -> ApiResult<()> {
    // There is no row to lock yet, so concurrent attempts wait on the id.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(uuid_hash_extended($1, 0))",
        map_id
    )
    .execute(&mut *connection)
    .await?;
    let is_repeat = sqlx::query_scalar!(
        r#"SELECT owner_id = $2 AND deleted_at IS NULL AND NOT is_hidden AS "is_repeat!"
           FROM maps WHERE id = $1"#,
        map_id,
        owner_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    match is_repeat {
        Some(true) => Ok(()),
        Some(false) => Err(create_id_conflict(map_id)),
        None => {
            insert_map(connection, map_id, owner_id, map, MapSource::Manual).await?;
            Ok(publish_event(connection, owner_id, LiveEvent::MapsChanged).await?)
        }
    }
}

/// An edit that changes nothing succeeds whatever its `version`, so it is safe to retry.
pub async fn update_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
    version: i32,
    map: &MapInput,
) -> ApiResult<()> {
    lock_owned_map(connection, owner_id, map_id).await?;
    let replaced_version = sqlx::query_scalar!(
        r#"UPDATE maps SET title = $2, description = $3, country_code = $4, version = version + 1
           WHERE id = $1 AND (title, description, country_code) IS DISTINCT FROM ($2, $3, $4)
           RETURNING version - 1 AS "replaced_version!""#,
        map_id,
        map.title.as_str(),
        map.description
            .as_ref()
            .and_then(|text| text.as_non_empty_str()),
        map.country_code.as_str(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    check_version(version, replaced_version.unwrap_or(version))?;
    Ok(index_maps(connection, &[map_id]).await?)
}

/// Keeps the row, to which other users' saves refer, and invalidates the share link.
pub async fn delete_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE maps SET deleted_at = coalesce(deleted_at, now()), updated_at = clock_timestamp(),
             visibility = 'private', share_token = NULL
         WHERE id = $1 AND owner_id = $2 AND NOT is_hidden RETURNING id",
        map_id,
        owner_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("map"))?;
    Ok(publish_event(connection, owner_id, LiveEvent::MapsChanged).await?)
}
