//! The worldwide Feed. [`crate::models::feed`] explains its order.

use crate::db::places::load_places;
use crate::error::{ApiError, ApiResult};
use crate::models::feed::{CREATOR_GAP, FEED_PAGE_SIZE, FeedCursor, FeedEntry, select_feed_page};
use crate::models::page::{Page, decode_cursor, encode_cursor};
use crate::models::place::Place;
use crate::models::viewer::Viewer;
use crate::state::AppState;

pub async fn load_worldwide_page(
    state: &AppState,
    viewer: &Viewer,
    cursor: Option<&str>,
) -> ApiResult<Page<Place>> {
    let cursor: FeedCursor = decode_cursor(cursor)?.unwrap_or_default();
    if cursor.backlogs.len() > CREATOR_GAP {
        return Err(ApiError::invalid_field(
            "cursor",
            "must be a nextCursor of this route",
        ));
    }
    let (frontier_time, frontier_id) = cursor.frontier.unzip();
    let (backlog_creator_ids, (backlog_times, backlog_place_ids)): (Vec<_>, (Vec<_>, Vec<_>)) =
        cursor.backlogs.iter().copied().unzip();
    let rows = sqlx::query_file!(
        "src/db/feed.sql",
        viewer.user_id(),
        frontier_time,
        frontier_id.unwrap_or_default(),
        &backlog_creator_ids,
        &backlog_times,
        &backlog_place_ids,
        (FEED_PAGE_SIZE + CREATOR_GAP) as i32,
        FEED_PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let candidates = rows
        .into_iter()
        .map(|row| FeedEntry {
            key: (row.feed_time, row.id),
            creator_id: row.owner_id,
        })
        .collect();

    let (place_ids, next_cursor) = select_feed_page(cursor, candidates);
    Ok(Page {
        items: load_places(state, viewer, &place_ids).await?,
        next_cursor: next_cursor.as_ref().map(encode_cursor),
    })
}
