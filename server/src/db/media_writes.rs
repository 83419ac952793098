//! An owner's writes to the media of a place. Each runs in the caller's transaction.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::db::media::MediaRow;
use crate::db::orphans::{self, ObjectKind};
use crate::db::ownership::lock_owned_place;
use crate::error::{ApiError, ApiResult};
use crate::models::editing::{check_permutation, create_id_conflict};
use crate::models::media::MediaKind;

pub const MAX_MEDIA_PER_PLACE: i64 = 10;

/// Where an upload goes, and under which id.
#[derive(Clone, Copy)]
pub struct MediaTarget {
    pub owner_id: Uuid,
    pub place_id: Uuid,
    pub media_id: Uuid,
}

#[derive(PartialEq)]
pub enum UploadStatus {
    Allowed,
    AlreadyStored,
}

/// Fails unless the place is the owner's and is below its media limit. It takes no lock.
pub async fn check_upload(
    executor: impl PgExecutor<'_>,
    target: MediaTarget,
) -> ApiResult<UploadStatus> {
    let place = sqlx::query!(
        r#"SELECT (SELECT count(*) FROM media WHERE place_id = $2) AS "media_count!",
               (SELECT place_id FROM media WHERE id = $3) AS existing_place_id
           FROM visible_places($1, NULL) WHERE id = $2 AND owner_id = $1"#,
        target.owner_id,
        target.place_id,
        target.media_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("place"))?;
    match place.existing_place_id {
        Some(place_id) if place_id == target.place_id => Ok(UploadStatus::AlreadyStored),
        Some(_) => Err(create_id_conflict(target.media_id)),
        None if place.media_count < MAX_MEDIA_PER_PLACE => Ok(UploadStatus::Allowed),
        None => Err(ApiError::unprocessable(
            "too_many_media",
            format!("a place holds at most {MAX_MEDIA_PER_PLACE} photos and videos"),
        )),
    }
}

/// Appends `media` to the place, unless a concurrent attempt already has.
pub async fn insert_media(
    connection: &mut PgConnection,
    target: MediaTarget,
    media: &MediaRow,
) -> ApiResult<()> {
    lock_owned_place(connection, target.owner_id, target.place_id).await?;
    if check_upload(&mut *connection, target).await? == UploadStatus::AlreadyStored {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO media
             (id, place_id, kind, width, height, duration_seconds, placeholder_hash, sort_order)
         SELECT $1, $2, $3, $4, $5, $6, $7, coalesce(max(sort_order) + 1, 0)
         FROM media WHERE place_id = $2",
        media.id,
        target.place_id,
        media.kind as MediaKind,
        media.width,
        media.height,
        media.duration_seconds,
        media.placeholder_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Succeeds when the place has no such item, so it is safe to retry.
pub async fn delete_media(connection: &mut PgConnection, target: MediaTarget) -> ApiResult<()> {
    lock_owned_place(connection, target.owner_id, target.place_id).await?;
    let result = sqlx::query!(
        "DELETE FROM media WHERE id = $1 AND place_id = $2",
        target.media_id,
        target.place_id
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() > 0 {
        orphans::insert_candidate(
            connection,
            target.owner_id,
            ObjectKind::Media,
            target.media_id,
        )
        .await?;
    }
    Ok(())
}

pub async fn reorder_media(
    connection: &mut PgConnection,
    owner_id: Uuid,
    place_id: Uuid,
    media_ids: &[Uuid],
) -> ApiResult<()> {
    lock_owned_place(connection, owner_id, place_id).await?;
    let stored_ids = sqlx::query_scalar!("SELECT id FROM media WHERE place_id = $1", place_id)
        .fetch_all(&mut *connection)
        .await?;
    check_permutation("mediaIds", media_ids, stored_ids)?;
    sqlx::query!(
        "UPDATE media SET sort_order = array_position($2::uuid[], id) - 1 WHERE place_id = $1",
        place_id,
        media_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
