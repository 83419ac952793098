//! Moves a map between private, shared and public. Every transition is idempotent and runs in
//! the caller's transaction.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::ownership::lock_owned_map;
use crate::error::{ApiError, ApiResult};
use crate::models::viewer::ShareToken;

/// Returns the map's token, which is new unless the map already has one.
pub async fn share_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
) -> ApiResult<String> {
    lock_owned_map(connection, owner_id, map_id).await?;
    let new_token = ShareToken::generate();
    let token = sqlx::query_scalar!(
        r#"UPDATE maps SET share_token = coalesce(share_token, $2),
               visibility = CASE visibility WHEN 'private' THEN 'shared' ELSE visibility END
           WHERE id = $1 RETURNING share_token AS "share_token!""#,
        map_id,
        new_token.as_str(),
    );
    Ok(token.fetch_one(connection).await?)
}

/// Makes the map private, also when it is public.
pub async fn revoke_share_token(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
) -> ApiResult<()> {
    lock_owned_map(connection, owner_id, map_id).await?;
    sqlx::query!(
        "UPDATE maps SET share_token = NULL, visibility = 'private' WHERE id = $1",
        map_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// `published_at` keeps the first publication, so republishing does not move a map up its lists.
pub async fn publish_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
) -> ApiResult<()> {
    lock_owned_map(connection, owner_id, map_id).await?;
    let map = sqlx::query!(
        r#"SELECT users.is_creator, maps.place_count,
               (SELECT count(*) FROM places WHERE map_id = $1 AND deleted_at IS NULL AND note = '')
                   AS "missing_note_count!"
           FROM maps JOIN users ON users.id = maps.owner_id WHERE maps.id = $1"#,
        map_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    if !map.is_creator {
        return Err(ApiError::forbidden(
            "creator_required",
            "only a creator can publish a map",
        ));
    }
    if map.place_count == 0 {
        return Err(ApiError::unprocessable(
            "map_empty",
            "a public map needs at least 1 place",
        ));
    }
    if map.missing_note_count > 0 {
        let message = format!(
            "every place of a public map needs a note, got {} without one",
            map.missing_note_count
        );
        return Err(ApiError::unprocessable("note_required", message));
    }
    sqlx::query!(
        "UPDATE maps SET visibility = 'public', published_at = coalesce(published_at, now())
         WHERE id = $1",
        map_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves the map shared when it has a token, and private otherwise.
pub async fn unpublish_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
) -> ApiResult<()> {
    lock_owned_map(connection, owner_id, map_id).await?;
    sqlx::query!(
        "UPDATE maps
         SET visibility = CASE WHEN share_token IS NULL THEN 'private' ELSE 'shared' END::visibility
         WHERE id = $1",
        map_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
