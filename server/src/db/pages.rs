//! Queries of the web pages. The caller has already authorised access to the map.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::models::user::Language;

pub async fn list_place_ids(
    executor: impl PgExecutor<'_>,
    map_id: Uuid,
    first_index: usize,
    limit: usize,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM places WHERE map_id = $1 AND deleted_at IS NULL
         ORDER BY sort_order, id OFFSET $2 LIMIT $3",
        map_id,
        first_index as i64,
        limit as i64,
    )
    .fetch_all(executor)
    .await
}

pub async fn get_country_name(
    executor: impl PgExecutor<'_>,
    country_code: &str,
    language: Language,
) -> sqlx::Result<String> {
    let country = sqlx::query!(
        "SELECT name, hebrew_name FROM countries WHERE code = $1",
        country_code
    )
    .fetch_one(executor)
    .await?;
    Ok(match language {
        Language::En => country.name,
        Language::He => country.hebrew_name,
    })
}
