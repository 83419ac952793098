//! The assistant's index and its log of requests.

use fondmap_assistant::{PlaceText, Request, index_place};
use fondmap_search::{Point, TsQuery};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::models::geo::NEARBY_RADIUS_METERS;

/// Frequencies are counted up to this many places. Beyond it, terms are equally common.
const MAX_FREQUENCY: i32 = 200;

pub async fn index_notes(connection: &mut PgConnection, place_ids: &[Uuid]) -> sqlx::Result<()> {
    let places = sqlx::query!(
        r#"SELECT id, name, note, category::text AS "category!", address, country_code, lat, lng
           FROM places WHERE id = ANY($1)"#,
        place_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let (ids, terms): (Vec<Uuid>, Vec<String>) = places
        .iter()
        .map(|place| {
            let text = PlaceText {
                name: &place.name,
                note: &place.note,
                category: &place.category,
                address: place.address.as_deref(),
                country_code: place.country_code.as_deref(),
                point: Point {
                    lat: place.lat,
                    lng: place.lng,
                },
            };
            (place.id, index_place(&text).to_sql())
        })
        .unzip();
    sqlx::query!(
        "INSERT INTO note_terms SELECT id, terms::tsvector
         FROM unnest($1::uuid[], $2::text[]) input (id, terms)
         ON CONFLICT (place_id) DO UPDATE SET terms = excluded.terms
         WHERE note_terms.terms <> excluded.terms",
        &ids,
        &terms,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct Candidate {
    pub id: Uuid,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    pub has_media: bool,
    pub is_definite_kind: bool,
    pub lexeme_count: i32,
    /// Whether the place meets each of the request's terms.
    pub matches: Vec<bool>,
}

/// Up to `limit` public places that meet `condition`, within 25 km of `center` if there is one.
pub async fn find_candidates(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    request: &Request,
    condition: &TsQuery,
    center: Option<Point>,
    limit: i32,
) -> sqlx::Result<Vec<Candidate>> {
    let (exclusion, definite_kind) = (request.match_exclusions(), request.match_definite_kind());
    sqlx::query_as!(
        Candidate,
        r#"SELECT id AS "id!", name AS "name!", location[1] AS "lat!", location[0] AS "lng!",
               has_media AS "has_media!", terms @@ (SELECT $8::text::tsquery) AS "is_definite_kind!",
               length(terms) AS "lexeme_count!",
               ARRAY(SELECT terms @@ term FROM unnest((SELECT $9::text[]::tsquery[])) term)
                   AS "matches!"
           FROM match_notes($1, $2::text::tsquery, $3::text::tsquery, point($4, $5), $6, $7)"#,
        viewer_id,
        condition.as_sql(),
        exclusion.as_sql(),
        center.map(|point| point.lng),
        center.map(|point| point.lat),
        NEARBY_RADIUS_METERS,
        limit,
        definite_kind.as_sql(),
        &to_sql_array(&request.list_term_conditions()),
    )
    .fetch_all(pool)
    .await
}

/// The number of public places that meet each condition, at most [`MAX_FREQUENCY`].
pub async fn count_frequencies(pool: &PgPool, conditions: &[TsQuery]) -> sqlx::Result<Vec<i64>> {
    sqlx::query_scalar!(
        r#"SELECT count_notes(condition::tsquery, $2) AS "count!"
           FROM unnest($1::text[]) WITH ORDINALITY conditions (condition, index) ORDER BY index"#,
        &to_sql_array(conditions),
        MAX_FREQUENCY,
    )
    .fetch_all(pool)
    .await
}

fn to_sql_array(conditions: &[TsQuery]) -> Vec<String> {
    conditions
        .iter()
        .map(|condition| condition.as_sql().to_owned())
        .collect()
}

/// Each country's code with its English and its Hebrew name.
pub async fn list_country_names(pool: &PgPool) -> sqlx::Result<Vec<(String, [String; 2])>> {
    let rows = sqlx::query!("SELECT code, name, hebrew_name FROM countries")
        .fetch_all(pool)
        .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.code, [row.name, row.hebrew_name]))
        .collect())
}

pub async fn insert_query(
    pool: &PgPool,
    user_id: Option<Uuid>,
    text: &str,
    result_place_ids: &[Uuid],
) -> sqlx::Result<()> {
    // Losing the last log rows in a crash is harmless, so the reply does not wait for the disk.
    sqlx::query!(
        "INSERT INTO assistant_queries (user_id, text, result_place_ids)
         SELECT $1, $2, $3 FROM set_config('synchronous_commit', 'off', true)",
        user_id,
        text,
        result_place_ids,
    )
    .execute(pool)
    .await?;
    Ok(())
}
