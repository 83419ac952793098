use sqlx::PgPool;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::social::{ReportInput, ReportReason, ReportTargetKind};

/// 404 unless the reporter may see the target. Reporting it again updates the open report.
pub async fn insert_report(
    pool: &PgPool,
    reporter_id: Uuid,
    share_token: Option<&str>,
    report: &ReportInput,
) -> ApiResult<()> {
    let result = sqlx::query!(
        r#"INSERT INTO reports
               (reporter_id, target_kind, target_id, reason, details, author_id, excerpt)
           SELECT $1, $3::report_target_kind, $4, $5, $6, author_id, excerpt FROM (
               SELECT id AS author_id, concat_ws(E'\n', display_name, bio) AS excerpt
               FROM visible_users($1) WHERE $3 = 'user'::report_target_kind AND id = $4
               UNION ALL
               SELECT owner_id, concat_ws(E'\n', title, description)
               FROM visible_maps($1, $2) WHERE $3 = 'map' AND id = $4
               UNION ALL
               SELECT owner_id, concat_ws(E'\n', name, note, booking_url, discount_text)
               FROM visible_places($1, $2) WHERE $3 = 'place' AND id = $4
               UNION ALL
               SELECT author_id, text FROM visible_comments($1) comments
               JOIN listed_places($1) places ON places.id = comments.place_id
               WHERE $3 = 'comment' AND comments.id = $4
           ) target
           ON CONFLICT (target_id, reporter_id) WHERE resolved_at IS NULL
           DO UPDATE SET reason = excluded.reason, details = excluded.details"#,
        reporter_id,
        share_token,
        report.target_kind as ReportTargetKind,
        report.target_id,
        report.reason as ReportReason,
        report
            .details
            .as_ref()
            .and_then(|text| text.as_non_empty_str()),
    )
    .execute(pool)
    .await?;
    (result.rows_affected() > 0)
        .then_some(())
        .ok_or_else(|| ApiError::not_found("target"))
}
