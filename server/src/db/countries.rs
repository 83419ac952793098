use crate::db::media::{MediaRows, build_media};
use crate::models::country::{Continent, ContinentCode, Country};
use crate::models::viewer::Viewer;
use crate::state::AppState;

/// Countries with the most public maps first.
pub async fn list_countries(
    state: &AppState,
    viewer: &Viewer,
    continent: Option<ContinentCode>,
) -> sqlx::Result<Vec<Country>> {
    let rows = sqlx::query!(
        r#"SELECT code AS "code!", name AS "name!", hebrew_name AS "hebrew_name!",
               continent AS "continent!: ContinentCode", map_count AS "map_count!"
           FROM country_map_counts($1)
           WHERE $2::continent IS NULL OR continent = $2
           ORDER BY map_count DESC, name"#,
        viewer.user_id(),
        continent as Option<ContinentCode>,
    )
    .fetch_all(&state.pool)
    .await?;
    let countries = rows.into_iter().map(|row| Country {
        flag_url: state.urls.build_flag_url(&row.code),
        code: row.code,
        name: row.name,
        hebrew_name: row.hebrew_name,
        continent: row.continent,
        map_count: row.map_count,
    });
    Ok(countries.collect())
}

/// All seven continents, the one with the most public maps first. The cover is the first
/// landscape photo of a scenic place in the recent maps of the three most covered countries.
pub async fn list_continents(state: &AppState, viewer: &Viewer) -> sqlx::Result<Vec<Continent>> {
    let rows = sqlx::query!(
        r#"WITH continents AS (
               SELECT continent, count(*) FILTER (WHERE map_count > 0) AS country_count,
                   sum(map_count)::bigint AS map_count,
                   (array_agg(code ORDER BY map_count DESC, code))[1:3] AS top_country_codes
               FROM country_map_counts($1) GROUP BY continent
           )
           SELECT continent AS "code!: ContinentCode", country_count AS "country_count!",
               map_count AS "map_count!", cover.owner_id AS "owner_id?",
               cover.media AS "media?: MediaRows"
           FROM continents
           LEFT JOIN LATERAL (
               SELECT recent_maps.owner_id, json_build_array(photo) AS media
               FROM unnest(top_country_codes) country_code
               CROSS JOIN LATERAL (
                   SELECT id, owner_id FROM listed_maps($1) maps
                   WHERE maps.country_code = country_code.country_code
                   ORDER BY published_at DESC, id DESC LIMIT 3
               ) recent_maps
               CROSS JOIN LATERAL (
                   SELECT id, category FROM places
                   WHERE map_id = recent_maps.id AND is_public ORDER BY sort_order LIMIT 10
               ) first_places
               CROSS JOIN LATERAL (
                   SELECT * FROM media
                   WHERE place_id = first_places.id AND kind = 'photo' ORDER BY sort_order LIMIT 1
               ) photo
               ORDER BY first_places.category IN ('viewpoint', 'nature', 'beach', 'sight') DESC,
                   photo.width > photo.height DESC
               LIMIT 1
           ) cover ON true
           ORDER BY map_count DESC, continent"#,
        viewer.user_id(),
    )
    .fetch_all(&state.pool)
    .await?;
    let continents = rows.into_iter().map(|row| Continent {
        code: row.code,
        country_count: row.country_count,
        map_count: row.map_count,
        cover: row
            .owner_id
            .and_then(|owner_id| build_media(state, viewer, owner_id, true, row.media).pop()),
    });
    Ok(continents.collect())
}
