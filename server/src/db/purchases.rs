//! Purchases and their effect on the credit ledger. Every change holds the purchase's row lock, so
//! receipts and notifications may repeat and race.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::clients::stores::GrantedTransaction;
use crate::db::credits;
use crate::error::{ApiError, ApiResult};
use crate::jobs::Job;
use crate::jobs::queue::enqueue_job;
use crate::models::purchase::{
    MAX_SANDBOX_CREDITS, Purchase, PurchaseStatus, RefundChange, Store, StoreTransaction,
};

struct PurchaseRow {
    id: Uuid,
    user_id: Option<Uuid>,
    /// Stays true after the user is deleted.
    is_claimed: bool,
    credits: i32,
    status: PurchaseStatus,
    refund_changed_at: Option<DateTime<Utc>>,
}

/// Assigns a verified transaction to `user_id`, and grants its credits once if it is paid.
pub async fn record_purchase(
    pool: &PgPool,
    store: Store,
    verified: StoreTransaction,
    user_id: Uuid,
) -> ApiResult<Purchase> {
    let credits = verified.count_credits().ok_or_else(|| {
        let message = format!("productId must name a pack, got {}", verified.product_id);
        ApiError::unprocessable("unknown_product", message)
    })?;
    let mut transaction = pool.begin().await?;
    let mut row = lock_purchase(&mut transaction, store, &verified.id).await?;
    if !verified.is_claimable_by(user_id) || (row.is_claimed && row.user_id != Some(user_id)) {
        let message = "the purchase belongs to another account";
        return Err(ApiError::conflict("purchase_of_another_account", message));
    }
    if !row.is_claimed {
        if verified.is_sandbox {
            check_sandbox_limit(&mut transaction, user_id, credits).await?;
        }
        sqlx::query!(
            "UPDATE purchases SET user_id = $2, product_id = $3, credits = $4, is_sandbox = $5
             WHERE id = $1",
            row.id,
            user_id,
            verified.product_id,
            credits,
            verified.is_sandbox,
        )
        .execute(&mut *transaction)
        .await?;
        row = PurchaseRow {
            user_id: Some(user_id),
            is_claimed: true,
            credits,
            ..row
        };
    }
    let status = row.status.apply_payment_state(verified.payment_state);
    set_status(&mut transaction, &row, status).await?;
    // Also for a repeated receipt: the app repeats one while its store lists it as unfinished.
    if status == PurchaseStatus::Granted {
        enqueue_job(
            &mut transaction,
            Job::FinishPurchase {
                purchase_id: row.id,
            },
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(Purchase {
        id: row.id,
        product_id: verified.product_id,
        credits: row.credits,
        store_tx_id: verified.id,
        status,
    })
}

/// Records a refund or its reversal, even for a purchase that no account has claimed yet.
pub async fn record_refund(pool: &PgPool, store: Store, change: &RefundChange) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let row = lock_purchase(&mut transaction, store, &change.transaction_id).await?;
    if row
        .refund_changed_at
        .is_some_and(|changed_at| changed_at >= change.occurred_at)
    {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE purchases SET refund_changed_at = $2 WHERE id = $1",
        row.id,
        change.occurred_at,
    )
    .execute(&mut *transaction)
    .await?;
    let status = match (change.is_refunded, row.is_claimed) {
        (true, _) => PurchaseStatus::Refunded,
        (false, true) => PurchaseStatus::Granted,
        (false, false) => PurchaseStatus::Pending,
    };
    set_status(&mut transaction, &row, status).await?;
    Ok(transaction.commit().await?)
}

/// The user that a transaction names, unless that account is deleted.
pub async fn find_buyer_id(
    pool: &PgPool,
    verified: &StoreTransaction,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL",
        verified.get_buyer_id(),
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_granted_transaction(
    pool: &PgPool,
    purchase_id: Uuid,
) -> sqlx::Result<Option<(Store, GrantedTransaction)>> {
    let row = sqlx::query!(
        r#"SELECT store AS "store: Store", store_tx_id, product_id AS "product_id!", is_sandbox
           FROM purchases WHERE id = $1 AND status = 'granted'"#,
        purchase_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(|row| {
        let transaction = GrantedTransaction {
            id: row.store_tx_id,
            product_id: row.product_id,
            is_sandbox: row.is_sandbox,
        };
        (row.store, transaction)
    }))
}

/// Creates the row if it is new. The update changes nothing, but locks an existing row.
async fn lock_purchase(
    connection: &mut PgConnection,
    store: Store,
    store_tx_id: &str,
) -> sqlx::Result<PurchaseRow> {
    sqlx::query_as!(
        PurchaseRow,
        r#"INSERT INTO purchases (store, store_tx_id) VALUES ($1, $2)
           ON CONFLICT (store, store_tx_id) DO UPDATE SET status = purchases.status
           RETURNING id, user_id, product_id IS NOT NULL AS "is_claimed!", credits,
               status AS "status: PurchaseStatus", refund_changed_at"#,
        store as Store,
        store_tx_id,
    )
    .fetch_one(connection)
    .await
}

async fn set_status(
    connection: &mut PgConnection,
    row: &PurchaseRow,
    status: PurchaseStatus,
) -> ApiResult<()> {
    if status == row.status {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE purchases SET status = $2 WHERE id = $1",
        row.id,
        status as PurchaseStatus
    )
    .execute(&mut *connection)
    .await?;
    match (status, row.user_id) {
        (PurchaseStatus::Granted, Some(user_id)) => {
            credits::grant_pack(connection, row.id, user_id, row.credits).await?;
            // After a reversal, the pack may already exist in its revoked state.
            credits::restore_pack(connection, row.id).await?;
        }
        (PurchaseStatus::Refunded, Some(_)) => {
            credits::revoke_pack(connection, row.id).await?;
        }
        (PurchaseStatus::Pending, _) | (_, None) => {}
    }
    Ok(())
}

async fn check_sandbox_limit(
    connection: &mut PgConnection,
    user_id: Uuid,
    new_credits: i32,
) -> ApiResult<()> {
    // With the lock, the sum includes concurrent purchases.
    credits::lock_ledger(connection, user_id).await?;
    let credits = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(credits), 0) AS "credits!"
           FROM purchases WHERE user_id = $1 AND is_sandbox"#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if credits + i64::from(new_credits) > MAX_SANDBOX_CREDITS {
        let message = format!("an account may buy at most {MAX_SANDBOX_CREDITS} sandbox credits");
        return Err(ApiError::unprocessable("sandbox_limit_reached", message));
    }
    Ok(())
}
