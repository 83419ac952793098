use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::search_index;
use crate::error::{ApiError, ApiResult};
use crate::models::text::DisplayName;
use crate::models::user::{Creator, Language, UserSummary};
use crate::models::viewer::Viewer;
use crate::state::AppState;

/// `email` is trimmed and in lower case.
pub async fn insert_user(
    connection: &mut PgConnection,
    email: &str,
    display_name: &DisplayName,
    language: Language,
) -> sqlx::Result<Uuid> {
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, display_name, language) VALUES ($1, $2, $3) RETURNING id",
        email,
        display_name.as_str(),
        language as Language,
    )
    .fetch_one(&mut *connection)
    .await?;
    search_index::index_users(connection, &[user_id]).await?;
    Ok(user_id)
}

pub async fn load_creators(
    state: &AppState,
    viewer: &Viewer,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<Creator>> {
    let rows = sqlx::query!(
        r#"SELECT users.id AS "id!", users.display_name AS "display_name!", users.avatar_id,
               users.bio, users.is_creator AS "is_creator!",
               coverage.map_count AS "map_count!", coverage.country_codes AS "country_codes!"
           FROM unnest($2::uuid[]) WITH ORDINALITY requested (id, index)
           JOIN visible_users($1) users USING (id)
           CROSS JOIN LATERAL (
               SELECT coalesce(sum(map_count), 0)::bigint AS map_count,
                   coalesce(array_agg(country_code ORDER BY map_count DESC, country_code), '{}')
                       AS country_codes
               FROM (
                   SELECT country_code, count(*) AS map_count FROM maps
                   WHERE owner_id = users.id AND is_listed GROUP BY country_code
               ) countries
           ) coverage
           ORDER BY requested.index"#,
        viewer.user_id(),
        user_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let creators = rows.into_iter().map(|row| Creator {
        user: UserSummary::new(&state.urls, row.id, row.display_name, row.avatar_id),
        bio: row.bio,
        is_creator: row.is_creator,
        map_count: row.map_count,
        country_codes: row.country_codes,
    });
    Ok(creators.collect())
}

/// 404 when the user does not exist or the viewer may not see them.
pub async fn load_creator(state: &AppState, viewer: &Viewer, user_id: Uuid) -> ApiResult<Creator> {
    load_creators(state, viewer, &[user_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("user"))
}
