//! The order of the worldwide Feed: always the newest unread place whose creator is not one of
//! the last few shown.
//!
//! Passing over a recent creator leaves that creator with unread places newer than the oldest
//! place shown so far. Only recent creators can be passed over, so a cursor of constant size
//! describes exactly what has been read.

use std::collections::{HashMap, VecDeque};

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

pub const FEED_PAGE_SIZE: usize = 10;

/// This many other places come between two places of one creator, while other creators remain.
pub const CREATOR_GAP: usize = 3;

/// The Feed time and the id of a place. A greater key is newer.
pub type FeedKey = (DateTime<Utc>, Uuid);

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct FeedEntry {
    pub key: FeedKey,
    pub creator_id: Uuid,
}

#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct FeedCursor {
    /// The oldest place shown. Newer places have been read, except those of `backlogs`.
    pub frontier: Option<FeedKey>,
    /// For each creator who was passed over, the key of their newest unread place.
    pub backlogs: Vec<(Uuid, FeedKey)>,
    /// Distinct creators, the most recently shown last.
    recent_creator_ids: VecDeque<Uuid>,
}

/// Returns the place ids of a page, and the next cursor unless the Feed has ended.
///
/// `candidates` holds the newest `FEED_PAGE_SIZE + 1` unread places of each creator with a
/// backlog, and of the `FEED_PAGE_SIZE + CREATOR_GAP` other creators with the newest unread places.
pub fn select_feed_page(
    mut cursor: FeedCursor,
    mut candidates: Vec<FeedEntry>,
) -> (Vec<Uuid>, Option<FeedCursor>) {
    candidates.sort_by_key(|entry| std::cmp::Reverse(entry.key));
    let mut place_ids = Vec::new();
    while place_ids.len() < FEED_PAGE_SIZE {
        let recent_ids = &mut cursor.recent_creator_ids;
        // A creator who is not recent has no index, and `None` sorts first. Ties go to the newest.
        let get_recency =
            |entry: &FeedEntry| recent_ids.iter().position(|id| *id == entry.creator_id);
        let Some(index) =
            (0..candidates.len()).min_by_key(|index| get_recency(&candidates[*index]))
        else {
            break;
        };
        let entry = candidates.remove(index);
        recent_ids.retain(|id| *id != entry.creator_id);
        recent_ids.push_back(entry.creator_id);
        if recent_ids.len() > CREATOR_GAP {
            recent_ids.pop_front();
        }
        cursor.frontier = Some(cursor.frontier.map_or(entry.key, |key| key.min(entry.key)));
        place_ids.push(entry.key.1);
    }

    let mut backlogs = HashMap::new();
    for entry in candidates
        .iter()
        .filter(|entry| Some(entry.key) > cursor.frontier)
    {
        backlogs.entry(entry.creator_id).or_insert(entry.key);
    }
    cursor.backlogs = backlogs.into_iter().collect();
    (place_ids, (!candidates.is_empty()).then_some(cursor))
}
