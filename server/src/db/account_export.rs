//! The file behind "Export my data".

use chrono::{DateTime, Utc};
use serde::Serialize;

use crate::db::{accounts, library_content};
use crate::error::ApiResult;
use crate::models::account::Account;
use crate::models::map::MapDetail;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

const FORMAT_VERSION: u32 = 1;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct AccountExport {
    format_version: u32,
    exported_at: DateTime<Utc>,
    account: Account,
    maps: Vec<MapDetail>,
    /// One array for each other table that holds the user's rows.
    #[serde(flatten)]
    records: serde_json::Value,
}

pub async fn export_account(state: &AppState, user: CurrentUser) -> ApiResult<AccountExport> {
    let map_ids = sqlx::query_scalar!(
        "SELECT id FROM maps WHERE owner_id = $1 ORDER BY created_at, id",
        user.id
    )
    .fetch_all(&state.pool)
    .await?;
    let summaries = crate::db::maps::load_map_summaries(state, &user.into(), &map_ids).await?;
    Ok(AccountExport {
        format_version: FORMAT_VERSION,
        exported_at: Utc::now(),
        account: accounts::get_account(state, user.id).await?,
        maps: library_content::load_map_details(state, &user.into(), summaries).await?,
        records: sqlx::query_file_scalar!("src/db/account_export.sql", user.id)
            .fetch_one(&state.pool)
            .await?,
    })
}
