//! The signed-in user's own account.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::db::search_index::index_users;
use crate::error::ApiResult;
use crate::events::{LiveEvent, publish_event};
use crate::jobs::Job;
use crate::jobs::queue::enqueue_job;
use crate::models::account::{Account, EmailAddress};
use crate::models::text::{Bio, DisplayName};
use crate::models::user::{Language, UserSummary};
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: Option<String>,
    pub is_active: bool,
}

/// Inside a transaction the row stays locked, so the password cannot change until the commit.
pub async fn find_credentials(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash, is_active FROM users
         WHERE email = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
        email.as_str(),
    )
    .fetch_optional(executor)
    .await
}

pub async fn get_account(state: &AppState, user_id: Uuid) -> sqlx::Result<Account> {
    let row = sqlx::query!(
        r#"SELECT email, display_name, avatar_id, bio, is_creator, terms_accepted_at, created_at,
               password_hash IS NOT NULL AS "has_password!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Account {
        user: UserSummary::new(&state.urls, user_id, row.display_name, row.avatar_id),
        email: row.email,
        bio: row.bio,
        is_creator: row.is_creator,
        has_password: row.has_password,
        terms_accepted_at: row.terms_accepted_at,
        created_at: row.created_at,
    })
}

/// Leaves a field that is `None` unchanged. An empty `bio` removes it.
pub async fn update_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    display_name: Option<&DisplayName>,
    bio: Option<&Bio>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET display_name = coalesce($2, display_name), bio = nullif(coalesce($3, bio), '')
         WHERE id = $1",
        user_id,
        display_name.map(DisplayName::as_str),
        bio.map(Bio::as_str),
    )
    .execute(&mut *connection)
    .await?;
    index_users(connection, &[user_id]).await?;
    publish_event(connection, user_id, LiveEvent::AccountChanged).await
}

pub async fn become_creator(
    connection: &mut PgConnection,
    user_id: Uuid,
    display_name: &DisplayName,
    bio: &Bio,
) -> sqlx::Result<()> {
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
    index_users(connection, &[user_id]).await?;
    publish_event(connection, user_id, LiveEvent::AccountChanged).await
}

pub async fn set_language(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    language: Language,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET language = $2 WHERE id = $1",
        user_id,
        language as Language
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Keeps the time of the first acceptance.
pub async fn accept_terms(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET terms_accepted_at = coalesce(terms_accepted_at, now()) WHERE id = $1",
        user_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn set_password_hash(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn end_session(connection: &mut PgConnection, user: CurrentUser) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id)
        .execute(&mut *connection)
        .await?;
    publish_event(connection, user.id, LiveEvent::AccountChanged).await
}

/// Ends every session of the user except `kept_session_id`.
pub async fn end_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, user_id, LiveEvent::AccountChanged).await
}

/// Hides the account and its content, frees its address and enqueues the purge.
pub async fn delete_account(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM mail_codes WHERE email = (SELECT email FROM users WHERE id = $1)",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("UPDATE users SET deleted_at = now() WHERE id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    end_sessions(connection, user_id, None).await?;
    enqueue_job(connection, Job::PurgeDeletedAccounts).await
}
