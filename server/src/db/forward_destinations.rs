//! The maps that forwarded places are saved to.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::models::place::MAX_PLACES_PER_MAP;

pub struct ExistingPlace {
    pub id: Uuid,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    pub provider_place_id: Option<String>,
}

pub async fn is_map_public(connection: &mut PgConnection, map_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT visibility = 'public' AS "is_public!" FROM maps WHERE id = $1"#,
        map_id
    )
    .fetch_one(connection)
    .await
}

pub async fn is_map_id_taken(connection: &mut PgConnection, map_id: Uuid) -> sqlx::Result<bool> {
    Ok(sqlx::query!("SELECT id FROM maps WHERE id = $1", map_id)
        .fetch_optional(connection)
        .await?
        .is_some())
}

pub async fn list_map_places(
    connection: &mut PgConnection,
    map_id: Uuid,
) -> sqlx::Result<Vec<ExistingPlace>> {
    sqlx::query_as!(
        ExistingPlace,
        "SELECT id, name, lat, lng, provider_place_id FROM places
         WHERE map_id = $1 AND deleted_at IS NULL",
        map_id,
    )
    .fetch_all(connection)
    .await
}

/// The user's saved places that they can still open, whoever created them.
pub async fn list_saved_places(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<ExistingPlace>> {
    sqlx::query_as!(
        ExistingPlace,
        r#"SELECT id AS "id!", places.name AS "name!", places.lat AS "lat!", places.lng AS "lng!",
               provider_place_id
           FROM library_entries
           JOIN LATERAL visible_places($1, share_token) places ON places.id = target_id
           WHERE user_id = $1 AND collection = 'saved_places' AND is_present"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns the user's hidden map, which holds the places that they save from forwards.
pub async fn find_or_create_hidden_map(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO maps (owner_id, title, source, is_hidden)
         VALUES ($1, 'Saved places', 'forwarded_post', true)
         ON CONFLICT (owner_id) WHERE is_hidden DO UPDATE SET updated_at = now()
         RETURNING id",
        user_id,
    )
    .fetch_one(connection)
    .await
}

/// When the hidden map cannot hold `new_count` more places, deletes those that are neither
/// saved nor visited. Until then they stay, so that Undo and a queued save still find them.
pub async fn prune_hidden_map(
    connection: &mut PgConnection,
    map_id: Uuid,
    new_count: usize,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM places USING maps
         WHERE maps.id = $1 AND maps.is_hidden AND maps.place_count + $2 > $3
             AND places.map_id = maps.id
             AND NOT EXISTS (
                 SELECT FROM library_entries entries
                 WHERE entries.map_id = maps.id AND entries.target_id = places.id AND is_present
             )",
        map_id,
        new_count as i32,
        MAX_PLACES_PER_MAP as i32,
    )
    .execute(connection)
    .await?;
    Ok(())
}
