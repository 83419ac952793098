//! The activity inbox.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::events::{LiveEvent, publish_event};
use crate::models::page::{Page, decode_cursor, truncate_to_page};
use crate::models::social::{Activity, ActivityKind};
use crate::models::user::UserSummary;
use crate::state::AppState;

const PAGE_SIZE: usize = 30;
/// The unread count stops here, so that its cost does not grow with the inbox.
const MAX_UNREAD_COUNT: i64 = 100;

#[derive(Clone, Copy)]
pub enum ActivityTarget {
    Follow,
    Like { place_id: Uuid },
    Comment { place_id: Uuid, comment_id: Uuid },
    Reply { place_id: Uuid, comment_id: Uuid },
    NewMap { map_id: Uuid },
}

/// Adds an entry to each recipient's inbox, once, and notifies their devices. The actor gets none.
pub async fn record_activity(
    connection: &mut PgConnection,
    actor_id: Uuid,
    recipient_ids: &[Uuid],
    target: ActivityTarget,
) -> sqlx::Result<()> {
    let (kind, map_id, place_id, comment_id) = match target {
        ActivityTarget::Follow => (ActivityKind::Follow, None, None, None),
        ActivityTarget::Like { place_id } => (ActivityKind::Like, None, Some(place_id), None),
        ActivityTarget::Comment {
            place_id,
            comment_id,
        } => (
            ActivityKind::Comment,
            None,
            Some(place_id),
            Some(comment_id),
        ),
        ActivityTarget::Reply {
            place_id,
            comment_id,
        } => (ActivityKind::Reply, None, Some(place_id), Some(comment_id)),
        ActivityTarget::NewMap { map_id } => (ActivityKind::NewMap, Some(map_id), None, None),
    };
    let notified_ids = sqlx::query_scalar!(
        "INSERT INTO activities (user_id, actor_id, kind, map_id, place_id, comment_id)
         SELECT id, $1, $3, $4, $5, $6 FROM visible_users($1) WHERE id = ANY($2) AND id <> $1
         ON CONFLICT DO NOTHING RETURNING user_id",
        actor_id,
        recipient_ids,
        kind as ActivityKind,
        map_id,
        place_id,
        comment_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for user_id in notified_ids {
        publish_event(&mut *connection, user_id, LiveEvent::ActivityChanged).await?;
    }
    Ok(())
}

/// Tells a creator's followers about a map, if it is still public.
pub async fn notify_followers_of_map(pool: &PgPool, map_id: Uuid) -> sqlx::Result<()> {
    const BATCH_SIZE: usize = 500;
    let follows = sqlx::query!(
        "SELECT follows.creator_id, follows.follower_id
         FROM listed_maps(NULL) maps JOIN follows ON follows.creator_id = maps.owner_id
         WHERE maps.id = $1",
        map_id,
    )
    .fetch_all(pool)
    .await?;
    for batch in follows.chunks(BATCH_SIZE) {
        let follower_ids: Vec<Uuid> = batch.iter().map(|follow| follow.follower_id).collect();
        let target = ActivityTarget::NewMap { map_id };
        let mut transaction = pool.begin().await?;
        record_activity(&mut transaction, batch[0].creator_id, &follower_ids, target).await?;
        transaction.commit().await?;
    }
    Ok(())
}

pub async fn list_activities(
    state: &AppState,
    user_id: Uuid,
    cursor: Option<&str>,
) -> ApiResult<Page<Activity>> {
    let mut rows = sqlx::query!(
        r#"SELECT page.id AS "id!", page.kind AS "kind!: ActivityKind",
               page.actor_id AS "actor_id!", users.display_name, users.avatar_id, page.map_id,
               page.place_id, page.is_read AS "is_read!", page.created_at AS "created_at!",
               coalesce((SELECT name FROM places WHERE id = page.place_id),
                   (SELECT title FROM maps WHERE id = page.map_id)) AS target_name,
               (SELECT text FROM comments WHERE id = page.comment_id) AS comment_text
           FROM (SELECT * FROM visible_activities($1) WHERE id < $2 ORDER BY id DESC LIMIT $3) page
           JOIN users ON users.id = page.actor_id
           ORDER BY page.id DESC"#,
        user_id,
        decode_cursor(cursor)?.unwrap_or(i64::MAX),
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let next_cursor = truncate_to_page(&mut rows, PAGE_SIZE, |row| row.id);
    let items = rows.into_iter().map(|row| Activity {
        id: row.id,
        kind: row.kind,
        actor: UserSummary::new(&state.urls, row.actor_id, row.display_name, row.avatar_id),
        map_id: row.map_id,
        place_id: row.place_id,
        target_name: row.target_name,
        comment_text: row.comment_text,
        is_read: row.is_read,
        created_at: row.created_at,
    });
    Ok(Page {
        items: items.collect(),
        next_cursor,
    })
}

pub async fn count_unread_activities(pool: &PgPool, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM (SELECT FROM visible_activities($1) WHERE NOT is_read LIMIT $2) unread"#,
        user_id,
        MAX_UNREAD_COUNT,
    )
    .fetch_one(pool)
    .await
}

pub async fn mark_activities_read(pool: &PgPool, user_id: Uuid, last_id: i64) -> sqlx::Result<()> {
    let result = sqlx::query!(
        "UPDATE activities SET is_read = true WHERE user_id = $1 AND id <= $2 AND NOT is_read",
        user_id,
        last_id,
    )
    .execute(pool)
    .await?;
    if result.rows_affected() > 0 {
        publish_event(pool, user_id, LiveEvent::ActivityChanged).await?;
    }
    Ok(())
}
