use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

pub const FREE_FORWARDS_PER_DAY: i64 = 3;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quota {
    /// Free forwards used in the current UTC day.
    pub free_used: i64,
    pub free_remaining: i64,
    /// Unspent credits of all packs.
    pub pack_balance: i64,
    /// The next UTC midnight.
    pub resets_at: DateTime<Utc>,
}
