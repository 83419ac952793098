//! The credit ledger: free forwards per UTC day, and packs.

use actix_web::http::StatusCode;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::quota::{FREE_FORWARDS_PER_DAY, Quota};

pub async fn get_quota(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Quota> {
    let row = sqlx::query!(
        r#"SELECT
               (SELECT count(*) FROM credit_charges
                WHERE user_id = $1 AND free_day = current_utc_day() AND returned_at IS NULL
               ) AS "free_used!",
               (SELECT coalesce(sum(remaining_count), 0) FROM credit_packs
                WHERE user_id = $1 AND revoked_at IS NULL
               ) AS "pack_balance!",
               (current_utc_day() + 1)::timestamp AT TIME ZONE 'UTC' AS "resets_at!""#,
        user_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(Quota {
        free_used: row.free_used,
        free_remaining: FREE_FORWARDS_PER_DAY - row.free_used,
        pack_balance: row.pack_balance,
        resets_at: row.resets_at,
    })
}

/// Serialises a user's forwards and charges until the transaction ends.
pub async fn lock_ledger(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    let lock_name = format!("credits:{user_id}");
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        lock_name
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Takes a free forward, or else a credit of the oldest pack; 402 when there is neither.
/// The transaction must hold [`lock_ledger`].
pub async fn reserve_credit(
    connection: &mut PgConnection,
    user_id: Uuid,
    job_id: Uuid,
) -> ApiResult<()> {
    let pack_id = if get_quota(&mut *connection, user_id).await?.free_remaining > 0 {
        None
    } else {
        Some(take_pack_credit(connection, user_id).await?)
    };
    sqlx::query!(
        "INSERT INTO credit_charges (job_id, user_id, pack_id, free_day)
         VALUES ($1, $2, $3, CASE WHEN $3::uuid IS NULL THEN current_utc_day() END)",
        job_id,
        user_id,
        pack_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn take_pack_credit(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Uuid> {
    let pack_id = sqlx::query_scalar!(
        "UPDATE credit_packs SET remaining_count = remaining_count - 1
         WHERE id = (
             SELECT id FROM credit_packs
             WHERE user_id = $1 AND remaining_count > 0 AND revoked_at IS NULL
             ORDER BY created_at LIMIT 1 FOR NO KEY UPDATE
         )
         RETURNING id",
        user_id,
    )
    .fetch_optional(connection)
    .await?;
    pack_id.ok_or_else(|| {
        let message = format!("all {FREE_FORWARDS_PER_DAY} free forwards of this UTC day are used and packBalance is 0");
        ApiError::new(StatusCode::PAYMENT_REQUIRED, "quota_exhausted", message)
    })
}

/// Returns a job's credit to the day or pack that it came from. Later calls have no effect.
pub async fn return_credit(connection: &mut PgConnection, job_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH returned AS (
             UPDATE credit_charges SET returned_at = now()
             WHERE job_id = $1 AND returned_at IS NULL RETURNING pack_id
         )
         UPDATE credit_packs SET remaining_count = remaining_count + 1
         FROM returned WHERE id = returned.pack_id",
        job_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Later calls with the same `pack_id` have no effect.
pub async fn grant_pack(
    connection: &mut PgConnection,
    pack_id: Uuid,
    user_id: Uuid,
    credit_count: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO credit_packs (id, user_id, credit_count, remaining_count)
         VALUES ($1, $2, $3, $3) ON CONFLICT (id) DO NOTHING",
        pack_id,
        user_id,
        credit_count,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes a pack's unspent credits from the balance and returns their number. A credit that a
/// failed job returns to the pack later stays removed.
pub async fn revoke_pack(connection: &mut PgConnection, pack_id: Uuid) -> sqlx::Result<i32> {
    let removed_count = sqlx::query_scalar!(
        "UPDATE credit_packs SET revoked_at = now() WHERE id = $1 AND revoked_at IS NULL
         RETURNING remaining_count",
        pack_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(removed_count.unwrap_or(0))
}

/// Undoes [`revoke_pack`].
pub async fn restore_pack(connection: &mut PgConnection, pack_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE credit_packs SET revoked_at = NULL WHERE id = $1",
        pack_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
