//! Follows and comments from `social.json`, generated likes, saves and visits, and their activity.

use std::path::Path;

use anyhow::Context;
use fondmap_server::models::social::CommentText;
use serde::Deserialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::files::read_json;

#[derive(Deserialize)]
struct SeedInteractions {
    follows: Vec<SeedFollow>,
    /// Oldest first.
    threads: Vec<SeedThread>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SeedFollow {
    follower_email: String,
    creator_email: String,
    age_minutes: i32,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SeedThread {
    place_name: String,
    /// A comment and then its replies.
    comments: Vec<SeedComment>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SeedComment {
    author_email: String,
    text: CommentText,
    age_minutes: i32,
}

pub async fn insert_interactions(
    connection: &mut PgConnection,
    seed_directory: &Path,
) -> anyhow::Result<()> {
    let interactions: SeedInteractions = read_json(&seed_directory.join("social.json"))?;
    for follow in &interactions.follows {
        insert_follow(connection, follow)
            .await
            .with_context(|| format!("cannot insert a follow by {}", follow.follower_email))?;
    }
    for thread in &interactions.threads {
        insert_thread(connection, thread)
            .await
            .with_context(|| format!("cannot insert a thread on {}", thread.place_name))?;
    }
    sqlx::raw_sql(include_str!("likes_and_activity.sql"))
        .execute(&mut *connection)
        .await?;
    sqlx::raw_sql(include_str!("saves_and_visits.sql"))
        .execute(connection)
        .await?;
    Ok(())
}

async fn insert_follow(connection: &mut PgConnection, follow: &SeedFollow) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO follows (follower_id, creator_id, created_at)
         VALUES ((SELECT id FROM users WHERE email = $1), (SELECT id FROM users WHERE email = $2),
             now() - make_interval(mins => $3))",
    )
    .bind(&follow.follower_email)
    .bind(&follow.creator_email)
    .bind(follow.age_minutes)
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_thread(connection: &mut PgConnection, thread: &SeedThread) -> sqlx::Result<()> {
    let mut parent_id: Option<Uuid> = None;
    for comment in &thread.comments {
        let comment_id = Uuid::new_v4();
        sqlx::query(
            "INSERT INTO comments
                 (id, sequence, parent_id, thread_key, place_id, author_id, text, created_at)
             SELECT $1, next_sequence, $2,
                 coalesce((SELECT thread_key FROM comments WHERE id = $2), -next_sequence),
                 (SELECT id FROM places WHERE name = $3), (SELECT id FROM users WHERE email = $4),
                 $5, now() - make_interval(mins => $6)
             FROM nextval(pg_get_serial_sequence('comments', 'sequence')) next_sequence",
        )
        .bind(comment_id)
        .bind(parent_id)
        .bind(&thread.place_name)
        .bind(&comment.author_email)
        .bind(comment.text.as_str())
        .bind(comment.age_minutes)
        .execute(&mut *connection)
        .await?;
        parent_id.get_or_insert(comment_id);
    }
    Ok(())
}
