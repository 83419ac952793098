//! Keeps the search index in step with users, maps and places. Call an `index_*` function in the
//! transaction that writes a display name, a map's text or country, or any field of
//! a place. Visibility changes and deletions need no call.

use fondmap_search::{
    Cell, CellSize, Lexemes, Point, Scope, index_name, index_place, list_locality_names,
};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::db::assistant::index_notes;
use crate::models::search::list_map_names;

const REBUILD_BATCH_SIZE: i64 = 5000;

pub async fn index_users(connection: &mut PgConnection, user_ids: &[Uuid]) -> sqlx::Result<()> {
    let users = sqlx::query!(
        "SELECT id, display_name FROM users WHERE id = ANY($1)",
        user_ids
    )
    .fetch_all(&mut *connection)
    .await?;
    let rows = users
        .into_iter()
        .map(|user| (user.id, build_title_terms(&[user.display_name])));
    upsert_terms(connection, "user", rows.collect()).await
}

pub async fn index_maps(connection: &mut PgConnection, map_ids: &[Uuid]) -> sqlx::Result<()> {
    let maps = sqlx::query!(
        "SELECT id, title, description, code, name, hebrew_name
         FROM maps JOIN countries ON code = country_code WHERE id = ANY($1)",
        map_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let rows = maps.into_iter().map(|map| {
        let country_names = [map.name, map.hebrew_name];
        let names = list_map_names(map.title, map.description, &map.code, country_names);
        (map.id, build_title_terms(&names))
    });
    upsert_terms(connection, "map", rows.collect()).await
}

pub async fn index_places(connection: &mut PgConnection, place_ids: &[Uuid]) -> sqlx::Result<()> {
    let places = sqlx::query!(
        "WITH removed_areas AS (DELETE FROM place_areas WHERE place_id = ANY($1))
         SELECT id, map_id, name, address, lat, lng FROM places WHERE id = ANY($1)",
        place_ids,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut rows = Vec::new();
    let (mut areas, mut area_map_ids, mut area_place_ids) = (Vec::new(), Vec::new(), Vec::new());
    for place in places {
        let point = Point {
            lat: place.lat,
            lng: place.lng,
        };
        let terms = index_place(&[place.name], place.address.as_deref(), point);
        rows.push((place.id, terms));

        let locality_names = list_locality_names(&place.address.unwrap_or_default());
        let cell = Cell::from_point(point, CellSize::District).to_string();
        for area in locality_names.into_iter().chain([cell]) {
            areas.push(area);
            area_map_ids.push(place.map_id);
            area_place_ids.push(place.id);
        }
    }
    // Normalisation can lengthen text, and a B-tree key must stay under 2,704 bytes.
    sqlx::query!(
        "INSERT INTO place_areas SELECT left(area, 200), map_id, place_id
         FROM unnest($1::text[], $2::uuid[], $3::uuid[]) input (area, map_id, place_id)
         ON CONFLICT DO NOTHING",
        &areas,
        &area_map_ids,
        &area_place_ids,
    )
    .execute(&mut *connection)
    .await?;
    upsert_terms(connection, "place", rows).await?;
    index_notes(connection, place_ids).await
}

/// Writes the changed `rows` to the table `{entity}_terms`.
async fn upsert_terms(
    connection: &mut PgConnection,
    entity: &'static str,
    rows: Vec<(Uuid, Lexemes)>,
) -> sqlx::Result<()> {
    let (ids, terms): (Vec<Uuid>, Vec<String>) = rows
        .into_iter()
        .map(|(id, terms)| (id, terms.to_sql()))
        .unzip();
    let sql = format!(
        "INSERT INTO {entity}_terms AS stored SELECT id, terms::tsvector
         FROM unnest($1::uuid[], $2::text[]) input (id, terms)
         ON CONFLICT ({entity}_id) DO UPDATE SET terms = excluded.terms
         WHERE stored.terms <> excluded.terms"
    );
    sqlx::query(sqlx::AssertSqlSafe(sql))
        .bind(ids)
        .bind(terms)
        .execute(connection)
        .await?;
    Ok(())
}

/// Indexes every user, map and place again, in short transactions while the server keeps running.
pub async fn rebuild_index(pool: &PgPool) -> sqlx::Result<()> {
    rebuild_table(pool, "users", index_users).await?;
    rebuild_table(pool, "maps", index_maps).await?;
    rebuild_table(pool, "places", index_places).await
}

async fn rebuild_table(
    pool: &PgPool,
    table: &'static str,
    index_rows: impl AsyncFn(&mut PgConnection, &[Uuid]) -> sqlx::Result<()>,
) -> sqlx::Result<()> {
    let sql = format!("SELECT id FROM {table} WHERE id > $1 ORDER BY id LIMIT $2 FOR SHARE");
    let mut last_id = Uuid::nil();
    loop {
        let mut transaction = pool.begin().await?;
        let ids: Vec<Uuid> = sqlx::query_scalar(sqlx::AssertSqlSafe(sql.as_str()))
            .bind(last_id)
            .bind(REBUILD_BATCH_SIZE)
            .fetch_all(&mut *transaction)
            .await?;
        let Some(id) = ids.last() else { return Ok(()) };
        last_id = *id;
        index_rows(&mut transaction, &ids).await?;
        transaction.commit().await?;
    }
}

fn build_title_terms(names: &[String]) -> Lexemes {
    let mut lexemes = Lexemes::default();
    for name in names {
        index_name(&mut lexemes, name, &[Scope::Titles]);
    }
    lexemes
}
