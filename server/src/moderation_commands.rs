//! The operator's moderation commands. `docs/moderation.md` describes them.

use std::io::Write;

use sqlx::PgPool;
use uuid::Uuid;

use crate::db::social::moderation;
use crate::models::social::ReportTargetKind;

#[derive(clap::Subcommand)]
pub enum ModerationCommand {
    /// Print the open reports as JSON Lines, oldest first.
    ListReports,
    /// Close the open reports on a target and change nothing else.
    DismissReports { target_id: Uuid },
    /// Delete a map, place or comment, or clear a user's bio and avatar.
    RemoveContent { kind: ReportTargetKind, id: Uuid },
    /// Hide a user and their content, and refuse their sessions.
    SuspendUser { id: Uuid },
    /// Undo suspend-user.
    RestoreUser { id: Uuid },
}

impl ModerationCommand {
    pub async fn run(self, pool: &PgPool, output: &mut impl Write) -> anyhow::Result<()> {
        match self {
            Self::ListReports => {
                for report in moderation::list_open_reports(pool).await? {
                    writeln!(output, "{}", serde_json::to_string(&report)?)?;
                }
            }
            Self::DismissReports { target_id } => {
                let count = moderation::resolve_reports(pool, target_id).await?;
                writeln!(output, "reports closed: {count}")?;
            }
            Self::RemoveContent { kind, id } => moderation::remove_content(pool, kind, id).await?,
            Self::SuspendUser { id } => moderation::set_user_suspended(pool, id, true).await?,
            Self::RestoreUser { id } => moderation::set_user_suspended(pool, id, false).await?,
        }
        Ok(())
    }
}
