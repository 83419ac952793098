//! Loads the sample content of `dev/seed/` into a database that has no users.

mod files;
mod media;
mod social;

use std::collections::HashMap;
use std::path::Path;

use anyhow::Context;
use fondmap_server::db;
use fondmap_server::geocoding::{ImportMode, import_gazetteer};
use fondmap_server::models::map::MapSource;
use fondmap_server::models::user::Language;
use fondmap_server::passwords::hash_password;
use fondmap_server::state::AppState;
use sqlx::PgConnection;
use uuid::Uuid;

use files::{SeedMap, SeedUser};

/// The password of every seeded account. `dev/start.ts` prints it.
const TEST_PASSWORD: &str = "fondmap-dev";
const SEED_DIRECTORY: &str = "dev/seed";

/// Users and maps are written in one transaction, so an interrupted run is repeated in full.
pub async fn seed_if_empty(state: &AppState) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    // A second process waits here until the first one has committed.
    sqlx::query("SELECT pg_advisory_xact_lock(hashtext('seed'))")
        .execute(&mut *transaction)
        .await?;
    let has_users: bool = sqlx::query_scalar("SELECT EXISTS (SELECT FROM users)")
        .fetch_one(&mut *transaction)
        .await?;
    if has_users {
        return Ok(());
    }

    println!("Loading the sample content. This happens once.");
    let password_hash = hash_password(TEST_PASSWORD).await?;
    let cities = vec![Path::new(SEED_DIRECTORY).join("cities.txt")];
    import_gazetteer(&state.pool, cities, ImportMode::Merge, |_| {}).await?;
    let mut user_ids = HashMap::new();
    for user in files::read_users(Path::new(SEED_DIRECTORY))? {
        let user_id = insert_user(&mut transaction, &user).await?;
        db::accounts::set_password_hash(&mut *transaction, user_id, &password_hash).await?;
        if let Some(avatar) = &user.avatar {
            media::store_avatar(state, &mut transaction, user_id, avatar).await?;
        }
        user_ids.insert(user.email, user_id);
    }
    for (map_index, map) in files::read_maps(Path::new(SEED_DIRECTORY))?
        .iter()
        .enumerate()
    {
        let owner_id = *user_ids
            .get(&map.owner_email)
            .with_context(|| format!("ownerEmail {} is not in users.json", map.owner_email))?;
        insert_public_map(&mut transaction, owner_id, map, map_index as i32).await?;
        media::store_map_media(state, &mut transaction, owner_id, map).await?;
    }
    social::insert_interactions(&mut transaction, Path::new(SEED_DIRECTORY)).await?;
    Ok(transaction.commit().await?)
}

async fn insert_user(connection: &mut PgConnection, user: &SeedUser) -> anyhow::Result<Uuid> {
    let user_id =
        db::users::insert_user(connection, &user.email, &user.display_name, Language::En).await?;
    sqlx::query(
        "UPDATE users SET bio = $2, is_creator = $3, terms_accepted_at = now() WHERE id = $1",
    )
    .bind(user_id)
    .bind(user.bio.as_ref().map(|bio| bio.as_str()))
    .bind(user.is_creator)
    .execute(connection)
    .await?;
    Ok(user_id)
}

/// Each map gets its own age, so that lists by date have the same order in every database.
async fn insert_public_map(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map: &SeedMap,
    age_days: i32,
) -> anyhow::Result<()> {
    let map_id = Uuid::new_v4();
    db::maps::insert_map(connection, map_id, owner_id, &map.input, MapSource::Manual).await?;
    let places: Vec<_> = map
        .places
        .iter()
        .map(|place| (place.id, place.input.clone()))
        .collect();
    db::places::insert_places(connection, map_id, &places).await?;
    sqlx::query(
        "UPDATE maps SET visibility = 'public', created_at = date, published_at = date,
             updated_at = date
         FROM (SELECT now() - make_interval(days => $2) AS date) dates
         WHERE id = $1",
    )
    .bind(map_id)
    .bind(age_days)
    .execute(connection)
    .await?;
    Ok(())
}
