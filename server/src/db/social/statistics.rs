use sqlx::PgPool;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::social::MapStatistics;
use crate::models::viewer::Viewer;

/// Counts a tap without recording who made it. The owner's own taps are not counted.
pub async fn count_booking_tap(pool: &PgPool, viewer: &Viewer, place_id: Uuid) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO place_totals (place_id, booking_tap_count)
         SELECT id, (owner_id IS DISTINCT FROM $1)::integer FROM visible_places($1, $2)
         WHERE id = $3 AND booking_url IS NOT NULL
         ON CONFLICT (place_id) DO UPDATE
         SET booking_tap_count = place_totals.booking_tap_count + excluded.booking_tap_count",
        viewer.user_id(),
        viewer.token(),
        place_id,
    )
    .execute(pool)
    .await?;
    (result.rows_affected() > 0)
        .then_some(())
        .ok_or_else(|| ApiError::not_found("booking link"))
}

/// The newest map first.
pub async fn list_map_statistics(
    pool: &PgPool,
    owner_id: Uuid,
) -> sqlx::Result<Vec<MapStatistics>> {
    sqlx::query_as!(
        MapStatistics,
        r#"SELECT maps.id AS map_id, maps.title, maps.country_code AS "country_code!",
               library.save_count AS "save_count!", library.place_save_count AS "place_save_count!",
               library.visit_count AS "visit_count!", totals.like_count AS "like_count!",
               totals.booking_tap_count AS "booking_tap_count!"
           FROM maps
           CROSS JOIN LATERAL (
               SELECT count(*) FILTER (WHERE collection = 'saved_maps') AS save_count,
                   count(*) FILTER (WHERE collection = 'saved_places') AS place_save_count,
                   count(*) FILTER (WHERE collection = 'visits') AS visit_count
               FROM library_entries WHERE map_id = maps.id AND is_present AND user_id <> $1
           ) library
           CROSS JOIN LATERAL (
               SELECT coalesce(sum(like_count), 0) AS like_count,
                   coalesce(sum(booking_tap_count), 0)::bigint AS booking_tap_count
               FROM places JOIN place_totals ON place_id = places.id
               WHERE map_id = maps.id AND places.deleted_at IS NULL
           ) totals
           WHERE maps.owner_id = $1 AND maps.deleted_at IS NULL AND NOT maps.is_hidden
           ORDER BY maps.created_at DESC"#,
        owner_id,
    )
    .fetch_all(pool)
    .await
}
