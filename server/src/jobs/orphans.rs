use crate::db::orphans;
use crate::state::AppState;

/// How long a deleted place can be restored with its media.
const RETENTION_DAYS: i32 = 28;

/// Removes the files of deleted media, replaced avatars and uploads that never completed.
pub async fn delete_orphaned_objects(state: &AppState) -> anyhow::Result<()> {
    orphans::delete_expired_media(&state.pool, RETENTION_DAYS).await?;
    loop {
        let mut transaction = state.pool.begin().await?;
        let Some(candidate) = orphans::take_due_candidate(&mut transaction).await? else {
            return Ok(());
        };
        if !candidate.is_referenced {
            let prefix = candidate
                .kind
                .build_key(candidate.owner_id, candidate.object_id);
            state.object_store.delete_prefix(&prefix).await?;
        }
        transaction.commit().await?;
    }
}
