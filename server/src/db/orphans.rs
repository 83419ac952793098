//! Tracks stored objects that may have no row referring to them; see `orphan_candidates`.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "object_kind", rename_all = "lowercase")]
pub enum ObjectKind {
    Media,
    Avatar,
}

impl ObjectKind {
    /// The key of an avatar, and the prefix of the keys of a media item.
    pub fn build_key(self, owner_id: Uuid, object_id: Uuid) -> String {
        match self {
            Self::Media => format!("users/{owner_id}/media/{object_id}/"),
            Self::Avatar => format!("users/{owner_id}/avatars/{object_id}"),
        }
    }
}

pub async fn insert_candidate(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    kind: ObjectKind,
    object_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO orphan_candidates (owner_id, kind, object_id) VALUES ($1, $2, $3)
         ON CONFLICT (owner_id, kind, object_id) DO UPDATE SET check_after = DEFAULT",
        owner_id,
        kind as ObjectKind,
        object_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub struct Candidate {
    pub owner_id: Uuid,
    pub kind: ObjectKind,
    pub object_id: Uuid,
    pub is_referenced: bool,
}

/// Removes one due candidate. Until the commit, a new upload under the same id waits for its lock.
pub async fn take_due_candidate(connection: &mut PgConnection) -> sqlx::Result<Option<Candidate>> {
    sqlx::query_as!(
        Candidate,
        r#"DELETE FROM orphan_candidates candidate
           WHERE (owner_id, kind, object_id) = (
               SELECT owner_id, kind, object_id FROM orphan_candidates WHERE check_after <= now()
               ORDER BY check_after LIMIT 1 FOR UPDATE SKIP LOCKED
           )
           RETURNING owner_id, kind AS "kind: ObjectKind", object_id,
               CASE kind
                   WHEN 'avatar' THEN EXISTS (
                       SELECT FROM users WHERE id = candidate.owner_id AND avatar_id = object_id)
                   WHEN 'media' THEN EXISTS (
                       SELECT FROM media JOIN places ON places.id = media.place_id
                       WHERE media.id = object_id AND places.owner_id = candidate.owner_id)
               END AS "is_referenced!""#,
    )
    .fetch_optional(connection)
    .await
}

/// Deletes the media of places and maps that were deleted more than `retention_days` ago.
pub async fn delete_expired_media(
    executor: impl PgExecutor<'_>,
    retention_days: i32,
) -> sqlx::Result<()> {
    // IS NOT NULL tells the planner that few rows match, which it cannot tell from a parameter.
    sqlx::query!(
        "WITH expired_places AS (
             SELECT id, owner_id FROM places
             WHERE deleted_at IS NOT NULL AND deleted_at < now() - make_interval(days => $1)
             UNION
             SELECT places.id, places.owner_id FROM maps JOIN places ON places.map_id = maps.id
             WHERE maps.deleted_at IS NOT NULL
                 AND maps.deleted_at < now() - make_interval(days => $1)
         ), deleted_media AS (
             DELETE FROM media USING expired_places WHERE media.place_id = expired_places.id
             RETURNING expired_places.owner_id, media.id
         )
         INSERT INTO orphan_candidates (owner_id, kind, object_id)
         SELECT owner_id, 'media', id FROM deleted_media ON CONFLICT DO NOTHING",
        retention_days,
    )
    .execute(executor)
    .await?;
    Ok(())
}
