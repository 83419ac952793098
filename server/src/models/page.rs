//! Keyset pagination. A cursor is the sort key of a page's last item, opaque to clients.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Pass it as `cursor` to get the next page. Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// A list that is never split into pages.
    pub fn complete(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CursorQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

pub fn encode_cursor(sort_key: &impl Serialize) -> String {
    URL_SAFE_NO_PAD.encode(serde_json::json!(sort_key).to_string())
}

pub fn decode_cursor<K: DeserializeOwned>(cursor: Option<&str>) -> ApiResult<Option<K>> {
    let decode = |cursor| serde_json::from_slice(&URL_SAFE_NO_PAD.decode(cursor).ok()?).ok();
    let invalid_cursor = || ApiError::invalid_field("cursor", "must be a nextCursor of this route");
    cursor
        .map(|cursor| decode(cursor).ok_or_else(invalid_cursor))
        .transpose()
}

/// Cuts `rows`, fetched with a limit of `page_size + 1`, to one page and returns the next cursor.
pub fn truncate_to_page<Row, K: Serialize>(
    rows: &mut Vec<Row>,
    page_size: usize,
    get_sort_key: impl Fn(&Row) -> K,
) -> Option<String> {
    let has_more_rows = rows.len() > page_size;
    rows.truncate(page_size);
    rows.last()
        .filter(|_| has_more_rows)
        .map(|row| encode_cursor(&get_sort_key(row)))
}
