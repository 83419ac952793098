use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::db::social::activity::{ActivityTarget, record_activity};
use crate::error::{ApiError, ApiResult};
use crate::models::place::Place;
use crate::models::social::PlaceDetail;
use crate::models::viewer::Viewer;

/// Likes and comments exist on public places only. Returns the place's owner, or 404.
pub async fn find_listed_place_owner(
    executor: impl PgExecutor<'_>,
    viewer_id: Option<Uuid>,
    place_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT owner_id AS "owner_id!" FROM listed_places($1) WHERE id = $2"#,
        viewer_id,
        place_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("place"))
}

pub async fn insert_like(pool: &PgPool, user_id: Uuid, place_id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let owner_id = find_listed_place_owner(&mut *transaction, Some(user_id), place_id).await?;
    sqlx::query!(
        "INSERT INTO likes (place_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        place_id,
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    record_activity(
        &mut transaction,
        user_id,
        &[owner_id],
        ActivityTarget::Like { place_id },
    )
    .await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_like(pool: &PgPool, user_id: Uuid, place_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM likes WHERE place_id = $1 AND user_id = $2",
        place_id,
        user_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn load_place_details(
    pool: &PgPool,
    viewer: &Viewer,
    places: Vec<Place>,
) -> sqlx::Result<Vec<PlaceDetail>> {
    let (place_ids, owner_ids): (Vec<Uuid>, Vec<Uuid>) = places
        .iter()
        .map(|place| (place.id, place.creator.id))
        .unzip();
    let rows = sqlx::query!(
        r#"SELECT coalesce(like_count, 0) AS "like_count!",
               coalesce(comment_count, 0) AS "comment_count!",
               likes.user_id IS NOT NULL AS "is_liked!",
               follows.follower_id IS NOT NULL AS "is_creator_followed!"
           FROM unnest($2::uuid[], $3::uuid[]) WITH ORDINALITY requested (id, owner_id, index)
           LEFT JOIN place_totals ON place_totals.place_id = requested.id
           LEFT JOIN likes ON likes.place_id = requested.id AND likes.user_id = $1
           LEFT JOIN follows ON follows.follower_id = $1 AND follows.creator_id = owner_id
           ORDER BY requested.index"#,
        viewer.user_id(),
        &place_ids,
        &owner_ids,
    )
    .fetch_all(pool)
    .await?;
    let details = places
        .into_iter()
        .zip(rows)
        .map(|(place, row)| PlaceDetail {
            place,
            like_count: row.like_count,
            comment_count: row.comment_count,
            is_liked: row.is_liked,
            is_creator_followed: row.is_creator_followed,
        });
    Ok(details.collect())
}
