use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::db::media::{MediaRows, build_media};
use crate::db::{places, search_index, users};
use crate::error::{ApiError, ApiResult};
use crate::models::country::{ContinentCode, CountryCode};
use crate::models::map::{MapDetail, MapInput, MapSource, MapSummary, Visibility};
use crate::models::page::{Page, decode_cursor, truncate_to_page};
use crate::models::user::UserSummary;
use crate::models::viewer::Viewer;
use crate::state::AppState;

const PAGE_SIZE: usize = 20;

/// Creates a private map.
pub async fn insert_map(
    connection: &mut PgConnection,
    map_id: Uuid,
    owner_id: Uuid,
    map: &MapInput,
    source: MapSource,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO maps (id, owner_id, title, description, country_code, source)
         VALUES ($1, $2, $3, $4, $5, $6)",
        map_id,
        owner_id,
        map.title.as_str(),
        map.description
            .as_ref()
            .and_then(|text| text.as_non_empty_str()),
        map.country_code.as_str(),
        source as MapSource,
    )
    .execute(&mut *connection)
    .await?;
    search_index::index_maps(connection, &[map_id]).await
}

pub async fn load_map_summaries(
    state: &AppState,
    viewer: &Viewer,
    map_ids: &[Uuid],
) -> sqlx::Result<Vec<MapSummary>> {
    let rows = sqlx::query!(
        r#"SELECT maps.id AS "id!", maps.owner_id AS "owner_id!", users.display_name,
               users.avatar_id, maps.title AS "title!", maps.description,
               countries.code AS country_code, countries.continent AS "continent: ContinentCode",
               maps.visibility AS "visibility!: Visibility", maps.source AS "source!: MapSource",
               maps.place_count AS "place_count!", maps.is_listed AS "is_listed!",
               maps.created_at AS "created_at!", maps.updated_at AS "updated_at!",
               maps.version AS "version!",
               CASE WHEN maps.owner_id = $1 THEN maps.share_token END AS share_token,
               (SELECT json_agg(covers) FROM (
                   SELECT first_media.* FROM places
                   CROSS JOIN LATERAL (
                       SELECT * FROM media WHERE place_id = places.id ORDER BY sort_order LIMIT 1
                   ) first_media
                   WHERE places.map_id = maps.id AND places.deleted_at IS NULL
                   ORDER BY places.sort_order LIMIT 3
               ) covers) AS "covers: MediaRows"
           FROM unnest($3::uuid[]) WITH ORDINALITY requested (id, index)
           JOIN visible_maps($1, $2) maps ON maps.id = requested.id AND NOT maps.is_hidden
           JOIN users ON users.id = maps.owner_id
           JOIN countries ON countries.code = maps.country_code
           ORDER BY requested.index"#,
        viewer.user_id(),
        viewer.token(),
        map_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let summaries = rows.into_iter().map(|row| MapSummary {
        id: row.id,
        owner_id: row.owner_id,
        owner: UserSummary::new(&state.urls, row.owner_id, row.display_name, row.avatar_id),
        title: row.title,
        description: row.description,
        country_code: row.country_code,
        continent: row.continent,
        visibility: row.visibility,
        source: row.source,
        place_count: row.place_count,
        covers: build_media(state, viewer, row.owner_id, row.is_listed, row.covers),
        created_at: row.created_at,
        updated_at: row.updated_at,
        version: row.version,
        share_url: row
            .share_token
            .as_deref()
            .map(|token| state.urls.build_share_url(token)),
        share_token: row.share_token,
    });
    Ok(summaries.collect())
}

/// 404 when the map does not exist or the viewer may not see it.
pub async fn load_map_summary(
    state: &AppState,
    viewer: &Viewer,
    map_id: Uuid,
) -> ApiResult<MapSummary> {
    load_map_summaries(state, viewer, &[map_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("map"))
}

/// Like [`load_map_summary`], with the map's places.
pub async fn load_map_detail(
    state: &AppState,
    viewer: &Viewer,
    map_id: Uuid,
) -> ApiResult<MapDetail> {
    let summary = load_map_summary(state, viewer, map_id).await?;
    let owner = users::load_creator(state, viewer, summary.owner_id).await?;
    Ok(MapDetail {
        summary,
        places: places::load_map_places(state, viewer, map_id).await?,
        owner_map_count: owner.map_count,
        owner_country_count: owner.country_codes.len(),
    })
}

/// The map that the viewer's share token names, or 404.
pub async fn find_shared_map_id(executor: impl PgExecutor<'_>, viewer: &Viewer) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM visible_maps($1, $2) WHERE share_token = $2"#,
        viewer.user_id(),
        viewer.token(),
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("map"))
}

struct ListedMapRow {
    id: Uuid,
    published_at: DateTime<Utc>,
}

/// A country's public maps, most recently published first.
pub async fn list_country_maps(
    state: &AppState,
    viewer: &Viewer,
    country_code: &CountryCode,
    cursor: Option<&str>,
) -> ApiResult<Page<MapSummary>> {
    let (published_at, id) = decode_cursor::<(DateTime<Utc>, Uuid)>(cursor)?.unzip();
    let rows = sqlx::query_as!(
        ListedMapRow,
        r#"SELECT id AS "id!", published_at AS "published_at!" FROM listed_maps($1)
           WHERE country_code = $2
               AND (published_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY published_at DESC, id DESC LIMIT $5"#,
        viewer.user_id(),
        country_code.as_str(),
        published_at,
        id.unwrap_or_default(),
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    load_page(state, viewer, rows).await
}

/// A creator's public maps, most recently published first.
pub async fn list_creator_maps(
    state: &AppState,
    viewer: &Viewer,
    owner_id: Uuid,
    cursor: Option<&str>,
) -> ApiResult<Page<MapSummary>> {
    let (published_at, id) = decode_cursor::<(DateTime<Utc>, Uuid)>(cursor)?.unzip();
    let rows = sqlx::query_as!(
        ListedMapRow,
        r#"SELECT id AS "id!", published_at AS "published_at!" FROM listed_maps($1)
           WHERE owner_id = $2
               AND (published_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
           ORDER BY published_at DESC, id DESC LIMIT $5"#,
        viewer.user_id(),
        owner_id,
        published_at,
        id.unwrap_or_default(),
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    load_page(state, viewer, rows).await
}

async fn load_page(
    state: &AppState,
    viewer: &Viewer,
    mut rows: Vec<ListedMapRow>,
) -> ApiResult<Page<MapSummary>> {
    let next_cursor = truncate_to_page(&mut rows, PAGE_SIZE, |row| (row.published_at, row.id));
    let map_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    Ok(Page {
        items: load_map_summaries(state, viewer, &map_ids).await?,
        next_cursor,
    })
}
