use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::db::social::activity::{ActivityTarget, record_activity};
use crate::db::users::load_creators;
use crate::error::{ApiError, ApiResult};
use crate::models::page::{Page, decode_cursor, truncate_to_page};
use crate::models::social::CreatorProfile;
use crate::models::user::Creator;
use crate::models::viewer::{CurrentUser, Viewer};
use crate::state::AppState;

const PAGE_SIZE: usize = 30;

pub async fn insert_follow(pool: &PgPool, follower_id: Uuid, creator_id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM visible_users($1) WHERE id = $2",
        follower_id,
        creator_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))?;
    sqlx::query!(
        "INSERT INTO follows (follower_id, creator_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        follower_id,
        creator_id,
    )
    .execute(&mut *transaction)
    .await?;
    record_activity(
        &mut transaction,
        follower_id,
        &[creator_id],
        ActivityTarget::Follow,
    )
    .await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_follow(pool: &PgPool, follower_id: Uuid, creator_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM follows WHERE follower_id = $1 AND creator_id = $2",
        follower_id,
        creator_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn load_creator_profile(
    pool: &PgPool,
    viewer: &Viewer,
    creator: Creator,
) -> sqlx::Result<CreatorProfile> {
    let row = sqlx::query!(
        r#"SELECT
               coalesce((SELECT follower_count FROM creator_totals WHERE creator_id = $2), 0)
                   AS "follower_count!",
               (SELECT count(*) FROM follows JOIN visible_users($2) users ON users.id = creator_id
                WHERE follower_id = $2) AS "following_count!",
               EXISTS (SELECT FROM follows WHERE follower_id = $1 AND creator_id = $2)
                   AS "is_followed!""#,
        viewer.user_id(),
        creator.user.id,
    )
    .fetch_one(pool)
    .await?;
    Ok(CreatorProfile {
        creator,
        follower_count: row.follower_count,
        following_count: row.following_count,
        is_followed: row.is_followed,
    })
}

/// The most recently followed first.
pub async fn list_followed_creators(
    state: &AppState,
    user: CurrentUser,
    cursor: Option<&str>,
) -> ApiResult<Page<Creator>> {
    let (created_at, creator_id) = decode_cursor::<(DateTime<Utc>, Uuid)>(cursor)?.unzip();
    let mut rows = sqlx::query!(
        "SELECT creator_id, follows.created_at
         FROM follows JOIN visible_users($1) users ON users.id = creator_id
         WHERE follower_id = $1
             AND (follows.created_at, creator_id) < (coalesce($2::timestamptz, 'infinity'), $3)
         ORDER BY follows.created_at DESC, creator_id DESC LIMIT $4",
        user.id,
        created_at,
        creator_id.unwrap_or_default(),
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let next_cursor =
        truncate_to_page(&mut rows, PAGE_SIZE, |row| (row.created_at, row.creator_id));
    let creator_ids: Vec<Uuid> = rows.iter().map(|row| row.creator_id).collect();
    Ok(Page {
        items: load_creators(state, &user.into(), &creator_ids).await?,
        next_cursor,
    })
}
