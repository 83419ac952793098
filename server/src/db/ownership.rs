//! Authorises a write to a map or a place. The map stays locked until the commit, which
//! serialises all writes to one map, so limits and version checks hold under concurrency.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::events::{LiveEvent, publish_event};

/// Locks a map and marks it as updated.
/// 404 unless it is the owner's, and neither hidden nor deleted.
pub async fn lock_owned_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE maps SET updated_at = clock_timestamp()
         WHERE id = $1 AND owner_id = $2 AND deleted_at IS NULL AND NOT is_hidden RETURNING id",
        map_id,
        owner_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("map"))?;
    Ok(publish_event(connection, owner_id, LiveEvent::MapsChanged).await?)
}

pub struct LockedPlace {
    pub map_id: Uuid,
    pub is_deleted: bool,
}

/// Locks the map of a place, deleted or not, and marks the map as updated. 404 for other users.
pub async fn lock_map_of_place(
    connection: &mut PgConnection,
    owner_id: Uuid,
    place_id: Uuid,
) -> ApiResult<LockedPlace> {
    sqlx::query!(
        "UPDATE maps SET updated_at = clock_timestamp()
         WHERE id = (SELECT map_id FROM places WHERE id = $1)
             AND owner_id = $2 AND deleted_at IS NULL
         RETURNING id",
        place_id,
        owner_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("place"))?;
    publish_event(&mut *connection, owner_id, LiveEvent::MapsChanged).await?;
    // A separate statement sees what the previous holder of the lock committed.
    let place = sqlx::query_as!(
        LockedPlace,
        r#"SELECT map_id, deleted_at IS NOT NULL AS "is_deleted!" FROM places WHERE id = $1"#,
        place_id,
    );
    Ok(place.fetch_one(connection).await?)
}

/// Like [`lock_map_of_place`], and 404 for a deleted place.
pub async fn lock_owned_place(
    connection: &mut PgConnection,
    owner_id: Uuid,
    place_id: Uuid,
) -> ApiResult<()> {
    if lock_map_of_place(connection, owner_id, place_id)
        .await?
        .is_deleted
    {
        return Err(ApiError::not_found("place"));
    }
    Ok(())
}
