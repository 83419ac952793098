//! The parts of a user's public profile that authoring needs. Writes run in a transaction.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::db::orphans::{self, ObjectKind};
use crate::db::search_index::index_users;
use crate::error::ApiResult;
use crate::models::text::{Bio, DisplayName};

pub async fn become_creator(
    connection: &mut PgConnection,
    user_id: Uuid,
    display_name: &DisplayName,
    bio: &Bio,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET is_creator = true, display_name = $2, bio = $3,
             terms_accepted_at = coalesce(terms_accepted_at, now())
         WHERE id = $1",
        user_id,
        display_name.as_str(),
        bio.as_str(),
    )
    .execute(&mut *connection)
    .await?;
    Ok(index_users(connection, &[user_id]).await?)
}

/// Sets or clears the avatar, and schedules the removal of the file that it replaces.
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
    match replaced_id {
        Some(id) => orphans::insert_candidate(connection, user_id, ObjectKind::Avatar, id).await,
        None => Ok(()),
    }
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
