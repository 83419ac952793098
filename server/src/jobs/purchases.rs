use uuid::Uuid;

use crate::db;
use crate::state::AppState;

/// Tells the store that the purchase was delivered, unless it has been refunded since.
pub async fn finish_purchase(state: &AppState, purchase_id: Uuid) -> anyhow::Result<()> {
    let granted = db::purchases::find_granted_transaction(&state.pool, purchase_id).await?;
    if let Some((store, transaction)) = granted {
        state
            .config
            .stores
            .get(store)?
            .finish_transaction(&transaction)
            .await?;
    }
    Ok(())
}

/// Applies the refunds whose notifications were missed.
pub async fn reconcile_refunds(state: &AppState) -> anyhow::Result<()> {
    for (store, client) in state.config.stores.iter() {
        for refund in client.list_refunds().await? {
            db::purchases::record_refund(&state.pool, store, &refund).await?;
        }
    }
    Ok(())
}
