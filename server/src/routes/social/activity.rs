use actix_web::{HttpResponse, get, put, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db::social::activity;
use crate::error::ApiResult;
use crate::http::input::{ValidJson, ValidQuery};
use crate::models::page::{CursorQuery, Page};
use crate::models::social::Activity;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_activities)
        .service(count_unread_activities)
        .service(mark_activities_read);
}

/// Lists the caller's inbox, newest first. The `activity_changed` event announces changes.
#[utoipa::path(
    params(CursorQuery),
    responses((status = 200, description = "A page of entries", body = Page<Activity>))
)]
#[get("/me/activity")]
async fn list_activities(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<CursorQuery>,
) -> ApiResult<web::Json<Page<Activity>>> {
    activity::list_activities(&state, user.id, query.cursor.as_deref())
        .await
        .map(web::Json)
}

#[derive(Serialize, ToSchema)]
struct UnreadCount {
    /// At most 100.
    count: i64,
}

/// Counts the unread entries of the caller's inbox.
#[utoipa::path(responses((status = 200, description = "The count", body = UnreadCount)))]
#[get("/me/activity/unread")]
async fn count_unread_activities(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<UnreadCount>> {
    let count = activity::count_unread_activities(&state.pool, user.id).await?;
    Ok(web::Json(UnreadCount { count }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReadMarker {
    /// The newest entry that the user has seen.
    last_id: i64,
}

/// Marks an entry and all older ones as read.
#[utoipa::path(
    request_body = ReadMarker,
    responses((status = 204, description = "The entries are read"))
)]
#[put("/me/activity/read")]
async fn mark_activities_read(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(marker): ValidJson<ReadMarker>,
) -> ApiResult<HttpResponse> {
    activity::mark_activities_read(&state.pool, user.id, marker.last_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
