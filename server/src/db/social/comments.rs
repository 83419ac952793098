use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::db::social::activity::{ActivityTarget, record_activity};
use crate::db::social::likes::find_listed_place_owner;
use crate::error::{ApiError, ApiResult};
use crate::models::editing::create_id_conflict;
use crate::models::page::{Page, decode_cursor, truncate_to_page};
use crate::models::social::{Comment, CommentInput};
use crate::models::user::UserSummary;
use crate::state::AppState;

const PAGE_SIZE: usize = 50;

/// The newest thread first, each followed by its replies, oldest first.
pub async fn list_comments(
    state: &AppState,
    viewer_id: Option<Uuid>,
    place_id: Uuid,
    cursor: Option<&str>,
) -> ApiResult<Page<Comment>> {
    find_listed_place_owner(&state.pool, viewer_id, place_id).await?;
    let (thread_key, sequence) = decode_cursor(cursor)?.unwrap_or((i64::MIN, 0_i64));
    let mut rows = sqlx::query!(
        r#"SELECT id AS "id!", thread_key AS "thread_key!", sequence AS "sequence!"
           FROM visible_comments($1)
           WHERE place_id = $2 AND (thread_key, sequence) > ($3, $4)
           ORDER BY thread_key, sequence LIMIT $5"#,
        viewer_id,
        place_id,
        thread_key,
        sequence,
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let next_cursor = truncate_to_page(&mut rows, PAGE_SIZE, |row| (row.thread_key, row.sequence));
    let comment_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    Ok(Page {
        items: load_comments(state, viewer_id, &comment_ids).await?,
        next_cursor,
    })
}

/// The caller has checked that the viewer may see the comments.
async fn load_comments(
    state: &AppState,
    viewer_id: Option<Uuid>,
    comment_ids: &[Uuid],
) -> sqlx::Result<Vec<Comment>> {
    let rows = sqlx::query!(
        "SELECT comments.id, place_id, parent_id, author_id, users.display_name, users.avatar_id,
             text, comments.created_at, places.owner_id
         FROM comments
         JOIN users ON users.id = author_id
         JOIN places ON places.id = place_id
         WHERE comments.id = ANY($1) ORDER BY thread_key, sequence",
        comment_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let comments = rows.into_iter().map(|row| Comment {
        id: row.id,
        place_id: row.place_id,
        parent_id: row.parent_id,
        author: UserSummary::new(&state.urls, row.author_id, row.display_name, row.avatar_id),
        text: row.text,
        created_at: row.created_at,
        can_delete: viewer_id == Some(row.author_id) || viewer_id == Some(row.owner_id),
    });
    Ok(comments.collect())
}

/// A request that repeats an id returns the comment that the first one created.
pub async fn create_comment(
    state: &AppState,
    author_id: Uuid,
    place_id: Uuid,
    input: &CommentInput,
) -> ApiResult<Comment> {
    let comment_id = input.id.unwrap_or_else(Uuid::now_v7);
    let mut transaction = state.pool.begin().await?;
    let owner_id = find_listed_place_owner(&mut *transaction, Some(author_id), place_id).await?;
    let parent = match input.parent_id {
        Some(id) => Some(lock_parent(&mut transaction, author_id, place_id, id).await?),
        None => None,
    };
    let result = sqlx::query!(
        "INSERT INTO comments (id, sequence, place_id, author_id, parent_id, thread_key, text)
         SELECT $1, sequence, $2, $3, $4, coalesce($5, -sequence), $6
         FROM nextval(pg_get_serial_sequence('comments', 'sequence')) sequence
         ON CONFLICT (id) DO NOTHING",
        comment_id,
        place_id,
        author_id,
        parent.as_ref().map(|parent| parent.thread_id),
        parent.as_ref().map(|parent| parent.thread_key),
        input.text.as_str(),
    )
    .execute(&mut *transaction)
    .await?;

    if result.rows_affected() > 0 {
        let parent_author_id = parent.map(|parent| parent.author_id);
        if let Some(recipient_id) = parent_author_id {
            let target = ActivityTarget::Reply {
                place_id,
                comment_id,
            };
            record_activity(&mut transaction, author_id, &[recipient_id], target).await?;
        }
        if parent_author_id != Some(owner_id) {
            let target = ActivityTarget::Comment {
                place_id,
                comment_id,
            };
            record_activity(&mut transaction, author_id, &[owner_id], target).await?;
        }
    }
    transaction.commit().await?;

    load_comments(state, Some(author_id), &[comment_id])
        .await?
        .pop()
        .filter(|comment| comment.author.id == author_id && comment.place_id == place_id)
        .ok_or_else(|| create_id_conflict(comment_id))
}

struct ParentComment {
    thread_id: Uuid,
    thread_key: i64,
    author_id: Uuid,
}

/// The lock keeps the thread from being deleted before the reply is inserted.
async fn lock_parent(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    place_id: Uuid,
    parent_id: Uuid,
) -> ApiResult<ParentComment> {
    sqlx::query_as!(
        ParentComment,
        r#"SELECT thread.id AS thread_id, thread.thread_key, parent.author_id AS "author_id!"
           FROM visible_comments($1) parent
           JOIN comments thread ON thread.id = coalesce(parent.parent_id, parent.id)
           WHERE parent.id = $2 AND parent.place_id = $3
           FOR KEY SHARE OF thread"#,
        viewer_id,
        parent_id,
        place_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("comment").with_field("parentId"))
}

/// Deletes a comment and its replies, for its author or the place's owner. 404 for anyone else.
pub async fn delete_comment(pool: &PgPool, user_id: Uuid, comment_id: Uuid) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM comments USING places
         WHERE comments.id = $2 AND places.id = place_id AND $1 IN (author_id, places.owner_id)",
        user_id,
        comment_id,
    )
    .execute(pool)
    .await?;
    (result.rows_affected() > 0)
        .then_some(())
        .ok_or_else(|| ApiError::not_found("comment"))
}
