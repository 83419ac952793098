use sqlx::PgPool;

/// Finished jobs are kept for a day, because their keys deduplicate recurring jobs.
pub async fn delete_expired_rows(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::raw_sql(
        "DELETE FROM sessions WHERE expires_at < now();
         DELETE FROM mail_codes WHERE expires_at < now();
         DELETE FROM attempt_counters WHERE expires_at < now();
         DELETE FROM assistant_queries WHERE created_at < now() - interval '30 days';
         DELETE FROM apalis.jobs WHERE done_at < now() - interval '25 hours';
         DELETE FROM apalis.workers WHERE last_seen < now() - interval '25 hours'
             AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(pool)
    .await?;
    Ok(())
}
