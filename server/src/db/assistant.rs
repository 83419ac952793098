//! The assistant's index and its log of requests.

use fondmap_assistant::{PlaceText, Request, index_place};
use fondmap_search::{Point, TsQuery};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::models::geo::NEARBY_RADIUS_METERS;

pub async fn index_notes(connection: &mut PgConnection, place_ids: &[Uuid]) -> sqlx::Result<()> {
    let places = sqlx::query!(
        r#"SELECT id, name, note, category::text AS "category!", address, country_code, lat, lng
           FROM places WHERE id = ANY($1)"#,
        place_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let (ids, terms, pairs): (Vec<Uuid>, Vec<String>, Vec<String>) = places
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
            let lexemes = index_place(&text);
            (place.id, lexemes.terms.to_sql(), lexemes.pairs.to_sql())
        })
        .collect();
    sqlx::query!(
        "INSERT INTO note_terms SELECT id, terms::tsvector, pairs::tsvector
         FROM unnest($1::uuid[], $2::text[], $3::text[]) input (id, terms, pairs)
         ON CONFLICT (place_id) DO UPDATE SET terms = excluded.terms, pairs = excluded.pairs
         WHERE (note_terms.terms, note_terms.pairs) <> (excluded.terms, excluded.pairs)",
        &ids,
        &terms,
        &pairs,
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

/// Up to `limit` public places that meet one of `tiers`, those of earlier tiers first, within 25 km
/// of `center` if there is one.
pub async fn find_candidates(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    request: &Request,
    tiers: &[TsQuery],
    center: Option<Point>,
    limit: i32,
) -> sqlx::Result<Vec<Candidate>> {
    if tiers.is_empty() {
        return Ok(Vec::new());
    }
    let (exclusion, definite_kind) = (request.match_exclusions(), request.match_definite_kind());
    sqlx::query_as!(
        Candidate,
        r#"SELECT id AS "id!", name AS "name!", location[1] AS "lat!", location[0] AS "lng!",
               has_media AS "has_media!", terms @@ (SELECT $8::text::tsquery) AS "is_definite_kind!",
               length(terms) AS "lexeme_count!",
               ARRAY(SELECT terms @@ term FROM unnest((SELECT $9::text[]::tsquery[])) term)
                   AS "matches!"
           FROM match_notes($1, $2::text[]::tsquery[], $3::text::tsquery, point($4, $5), $6, $7)"#,
        viewer_id,
        &to_sql_array(tiers),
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

/// The number of public places that have each lexeme, at most `limit`.
pub async fn count_frequencies(
    pool: &PgPool,
    lexemes: &[&String],
    limit: i32,
) -> sqlx::Result<Vec<i32>> {
    let conditions = Vec::from_iter(lexemes.iter().map(|lexeme| TsQuery::exact(lexeme)));
    sqlx::query_scalar!(
        r#"SELECT count_notes(condition::tsquery, $2)::integer AS "count!"
           FROM unnest($1::text[]) WITH ORDINALITY conditions (condition, index) ORDER BY index"#,
        &to_sql_array(&conditions),
        limit,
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
