//! Candidates for `GET /search`. Every query reads public rows only, and a bounded number of them.

use fondmap_search::TsQuery;
use sqlx::PgPool;
use uuid::Uuid;

use crate::models::search::list_map_names;

/// The most rows that one condition contributes.
const CONDITION_ROW_LIMIT: i32 = 40;
const AREA_MAP_LIMIT: i64 = 40;
const AREA_PLACE_LIMIT: i64 = 4;

pub struct CreatorCandidate {
    pub id: Uuid,
    pub display_name: String,
}

pub struct MapCandidate {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub place_count: i32,
    /// See [`list_map_names`].
    pub names: Vec<String>,
}

pub struct PlaceCandidate {
    pub id: Uuid,
    pub map_id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    pub address: Option<String>,
}

/// A map with a place in a requested area.
pub struct AreaMap {
    pub area_index: i64,
    pub id: Uuid,
    pub owner_id: Uuid,
    pub place_count: i32,
    /// A few of the map's places in the area.
    pub place_ids: Vec<Uuid>,
}

pub async fn match_creators(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    conditions: &[TsQuery],
) -> sqlx::Result<Vec<CreatorCandidate>> {
    sqlx::query_as!(
        CreatorCandidate,
        r#"SELECT DISTINCT id AS "id!", display_name AS "display_name!"
           FROM unnest($2::text[]) condition, match_creators($1, condition::tsquery, $3)"#,
        viewer_id,
        &convert_to_sql(conditions),
        CONDITION_ROW_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn match_maps(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    conditions: &[TsQuery],
) -> sqlx::Result<Vec<MapCandidate>> {
    let rows = sqlx::query!(
        r#"SELECT DISTINCT ON (id) id AS "id!", owner_id AS "owner_id!", title AS "title!",
               description, place_count AS "place_count!", code, name, hebrew_name
           FROM unnest($2::text[]) condition, match_maps($1, condition::tsquery, $3)
           JOIN countries ON code = country_code"#,
        viewer_id,
        &convert_to_sql(conditions),
        CONDITION_ROW_LIMIT,
    )
    .fetch_all(pool)
    .await?;
    let candidates = rows.into_iter().map(|row| MapCandidate {
        id: row.id,
        owner_id: row.owner_id,
        place_count: row.place_count,
        names: list_map_names(
            row.title,
            row.description,
            &row.code,
            [row.name, row.hebrew_name],
        ),
    });
    Ok(candidates.collect())
}

pub async fn match_places(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    conditions: &[TsQuery],
) -> sqlx::Result<Vec<PlaceCandidate>> {
    sqlx::query_as!(
        PlaceCandidate,
        r#"SELECT DISTINCT ON (id) id AS "id!", map_id AS "map_id!", owner_id AS "owner_id!",
               name AS "name!", address
           FROM unnest($2::text[]) condition, match_places($1, false, condition::tsquery, $3)"#,
        viewer_id,
        &convert_to_sql(conditions),
        CONDITION_ROW_LIMIT,
    )
    .fetch_all(pool)
    .await
}

/// Lists maps with a place in one of `area_ranges`, which are inclusive and searched in order.
pub async fn list_area_maps(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    area_ranges: Vec<(String, String)>,
) -> sqlx::Result<Vec<AreaMap>> {
    let (first_areas, last_areas): (Vec<String>, Vec<String>) = area_ranges.into_iter().unzip();
    sqlx::query_as!(
        AreaMap,
        r#"SELECT ranges.ordinality - 1 AS "area_index!", map.id AS "id!",
               map.owner_id AS "owner_id!", map.place_count AS "place_count!",
               sample.place_ids AS "place_ids!"
           FROM unnest($2::text[], $3::text[]) WITH ORDINALITY ranges (first_area, last_area)
           CROSS JOIN LATERAL list_area_maps(first_area, last_area) pairs
           CROSS JOIN LATERAL (
               SELECT id, owner_id, place_count FROM listed_maps($1) WHERE id = pairs.map_id LIMIT 1
           ) map
           CROSS JOIN LATERAL (
               SELECT array_agg(place_id) AS place_ids FROM (
                   SELECT place_id FROM place_areas
                   WHERE area = pairs.area AND map_id = map.id
                       AND (SELECT is_public FROM places WHERE id = place_id)
                   LIMIT $5
               ) first_places
               HAVING count(*) > 0
           ) sample
           LIMIT $4"#,
        viewer_id,
        &first_areas,
        &last_areas,
        AREA_MAP_LIMIT,
        AREA_PLACE_LIMIT,
    )
    .fetch_all(pool)
    .await
}

/// Returns each country's code with its English name, and again with its Hebrew name.
pub async fn list_country_names(pool: &PgPool) -> sqlx::Result<Vec<(String, String)>> {
    let rows =
        sqlx::query!(r#"SELECT code, unnest(ARRAY[name, hebrew_name]) AS "name!" FROM countries"#)
            .fetch_all(pool)
            .await?;
    Ok(rows.into_iter().map(|row| (row.code, row.name)).collect())
}

fn convert_to_sql(conditions: &[TsQuery]) -> Vec<String> {
    conditions
        .iter()
        .map(|condition| condition.as_sql().to_owned())
        .collect()
}
