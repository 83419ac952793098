//! Live events. PostgreSQL's NOTIFY carries them to every API process.

use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

pub const EVENT_CHANNEL: &str = "fondmap_events";

/// Tells a user's devices what to fetch again. An event carries no content, and can be missed.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    /// The socket is authenticated. Events from before this one were not delivered.
    Ready,
    /// The profile changed, or one of the user's sessions ended.
    AccountChanged,
    /// The activity inbox has a new entry, or entries were read on another device.
    ActivityChanged,
    /// A forward job changed its status or was deleted.
    ForwardChanged {
        id: Uuid,
    },
    LibraryChanged,
    /// One of the user's own maps, or one of its places, has changed.
    MapsChanged,
}

#[derive(Serialize, Deserialize)]
pub struct Notification {
    pub user_id: Uuid,
    pub event: LiveEvent,
}

/// Inside a transaction, the event is sent when the transaction commits.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    event: LiveEvent,
) -> sqlx::Result<()> {
    let payload = serde_json::json!(Notification { user_id, event }).to_string();
    sqlx::query!("SELECT FROM pg_notify($1, $2)", EVENT_CHANNEL, payload)
        .execute(executor)
        .await?;
    Ok(())
}
