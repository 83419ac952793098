//! Background jobs on apalis. A job can run more than once, so every handler is idempotent.

mod cleanup;
mod forwards;
mod orphans;
mod purchases;
mod purge_accounts;
pub mod queue;
mod send_code;
pub mod worker;

use std::time::Duration;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::db::social::activity::notify_followers_of_map;
use crate::jobs::queue::Queue;
use crate::state::AppState;

const HOUR: Duration = Duration::from_secs(3600);
const DAY: Duration = Duration::from_secs(24 * 3600);

/// Payloads are stored in `apalis.jobs`: they hold ids only, and a variant is never renamed.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    NotifyFollowers { map_id: Uuid },
    DeleteExpiredRows,
    FailOverdueForwards,
    RunForward { id: Uuid },
    PurgeDeletedAccounts,
    SendCode { request_id: Uuid },
    DeleteOrphanedObjects,
    FinishPurchase { purchase_id: Uuid },
    ReconcileRefunds,
}

/// Each of these runs once per interval, however many processes there are.
const RECURRING_JOBS: &[(Job, Duration)] = &[
    (Job::DeleteExpiredRows, HOUR),
    (Job::FailOverdueForwards, Duration::from_secs(60)),
    (Job::PurgeDeletedAccounts, HOUR),
    (Job::DeleteOrphanedObjects, HOUR),
    (Job::ReconcileRefunds, DAY),
];

impl Job {
    fn queue(&self) -> Queue {
        match self {
            Self::SendCode { .. } => Queue::Mail,
            Self::RunForward { .. } => Queue::Forwards,
            _ => Queue::General,
        }
    }

    /// A job that returns an error is retried with backoff; see [`queue::QueuedJob`].
    pub async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::RunForward { id } => forwards::run_forward(state, *id).await,
            Self::FailOverdueForwards => forwards::fail_overdue_forwards(state).await,
            Self::NotifyFollowers { map_id } => {
                Ok(notify_followers_of_map(&state.pool, *map_id).await?)
            }
            Self::DeleteOrphanedObjects => orphans::delete_orphaned_objects(state).await,
            Self::PurgeDeletedAccounts => purge_accounts::purge_deleted_accounts(state).await,
            Self::SendCode { request_id } => send_code::send_code(state, *request_id).await,
            Self::DeleteExpiredRows => cleanup::delete_expired_rows(&state.pool).await,
            Self::FinishPurchase { purchase_id } => {
                purchases::finish_purchase(state, *purchase_id).await
            }
            Self::ReconcileRefunds => purchases::reconcile_refunds(state).await,
        }
    }
}
