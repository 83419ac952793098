use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::db::orphans::{self, ObjectKind};
use crate::events::{LiveEvent, publish_event};

/// Sets or clears the avatar, and schedules the removal of the file that it replaces. Call it in
/// a transaction.
pub async fn replace_avatar(
    connection: &mut PgConnection,
    user_id: Uuid,
    avatar_id: Option<Uuid>,
) -> sqlx::Result<()> {
    let replaced_id = sqlx::query_scalar!(
        "SELECT avatar_id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_one(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE users SET avatar_id = $2 WHERE id = $1",
        user_id,
        avatar_id
    )
    .execute(&mut *connection)
    .await?;
    if let Some(id) = replaced_id {
        orphans::insert_candidate(&mut *connection, user_id, ObjectKind::Avatar, id).await?;
    }
    publish_event(connection, user_id, LiveEvent::AccountChanged).await
}

/// Whether `avatar_id` is the current avatar of an active user.
pub async fn is_avatar_visible(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    avatar_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM visible_users(NULL) WHERE id = $1 AND avatar_id = $2)
               AS "is_visible!""#,
        user_id,
        avatar_id,
    )
    .fetch_one(executor)
    .await
}
