use actix_web::{get, post, web};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::{library, library_changes, library_content, maps, places};
use crate::error::{ApiError, ApiResult};
use crate::http::auth::ShareTokenQuery;
use crate::http::input::{ValidJson, ValidQuery};
use crate::models::library::{
    LibraryChanges, LibraryContent, LibraryOperation, LibraryOperationResult, MapReference,
    MapRevision,
};
use crate::models::viewer::{CurrentUser, Viewer};
use crate::state::AppState;

const MAX_OPERATIONS: usize = 500;
const MAX_REVISIONS: usize = 5000;
const MAX_CONTENT_MAPS: usize = 100;
const MAX_CONTENT_PLACES: usize = 1000;
const MAX_PLACES_IN_CONTENT_MAPS: usize = 10_000;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(sync_library)
        .service(get_library)
        .service(list_revisions)
        .service(get_content);
}

#[derive(Deserialize, ToSchema)]
struct LibrarySyncRequest {
    #[schema(max_items = 500)]
    operations: Vec<LibraryOperation>,
}

#[derive(Serialize, ToSchema)]
struct LibrarySyncReply {
    /// One result for each operation, in order.
    results: Vec<LibraryOperationResult>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct LibraryQuery {
    /// The `cursor` of an earlier reply.
    #[param(value_type = Option<String>)]
    cursor: Option<i64>,
}

#[derive(Deserialize, ToSchema)]
struct MapRevisionsRequest {
    #[schema(max_items = 5000)]
    maps: Vec<MapReference>,
}

#[derive(Serialize, ToSchema)]
struct MapRevisionsReply {
    items: Vec<MapRevision>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LibraryContentRequest {
    /// Together these maps may hold at most 10,000 places.
    #[schema(max_items = 100)]
    map_ids: Vec<Uuid>,
    #[schema(max_items = 1000)]
    place_ids: Vec<Uuid>,
}

/// Applies a device's operations in order. Repeating a request changes nothing.
#[utoipa::path(
    request_body = LibrarySyncRequest,
    responses((status = 200, description = "The results", body = LibrarySyncReply))
)]
#[post("/library/sync")]
async fn sync_library(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<LibrarySyncRequest>,
) -> ApiResult<web::Json<LibrarySyncReply>> {
    check_count(
        "operations",
        request.operations.len(),
        MAX_OPERATIONS,
        "items",
    )?;
    let mut transaction = state.pool.begin().await?;
    let results = library::apply_operations(&mut transaction, user.id, &request.operations).await?;
    transaction.commit().await?;
    Ok(web::Json(LibrarySyncReply { results }))
}

/// Returns the caller's saved maps, saved places and visits, or their changes since `cursor`.
#[utoipa::path(
    params(LibraryQuery),
    responses((status = 200, description = "The entries", body = LibraryChanges))
)]
#[get("/library")]
async fn get_library(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<LibraryQuery>,
) -> ApiResult<web::Json<LibraryChanges>> {
    Ok(web::Json(
        library_changes::load_changes(&state.pool, user, query.cursor).await?,
    ))
}

/// Returns the revisions of the given maps and of the caller's own. Guests may call it.
///
/// A map that the reply omits is deleted or no longer shared with the caller.
#[utoipa::path(
    request_body = MapRevisionsRequest,
    responses((status = 200, description = "The revisions", body = MapRevisionsReply))
)]
#[post("/library/revisions")]
async fn list_revisions(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidJson(request): ValidJson<MapRevisionsRequest>,
) -> ApiResult<web::Json<MapRevisionsReply>> {
    check_count("maps", request.maps.len(), MAX_REVISIONS, "items")?;
    let items = library_content::list_revisions(&state.pool, &viewer, &request.maps).await?;
    Ok(web::Json(MapRevisionsReply { items }))
}

/// Returns those of the given maps and places that the caller may see. Guests may call it.
#[utoipa::path(
    request_body = LibraryContentRequest,
    params(ShareTokenQuery),
    responses((status = 200, description = "The maps and places", body = LibraryContent))
)]
#[post("/library/content")]
async fn get_content(
    state: web::Data<AppState>,
    viewer: Viewer,
    ValidJson(mut request): ValidJson<LibraryContentRequest>,
) -> ApiResult<web::Json<LibraryContent>> {
    check_count("mapIds", request.map_ids.len(), MAX_CONTENT_MAPS, "items")?;
    check_count(
        "placeIds",
        request.place_ids.len(),
        MAX_CONTENT_PLACES,
        "items",
    )?;
    request.map_ids.sort_unstable();
    request.map_ids.dedup();
    let summaries = maps::load_map_summaries(&state, &viewer, &request.map_ids).await?;
    let place_count = summaries.iter().map(|map| map.place_count as usize).sum();
    check_count("mapIds", place_count, MAX_PLACES_IN_CONTENT_MAPS, "places")?;
    Ok(web::Json(LibraryContent {
        maps: library_content::load_map_details(&state, &viewer, summaries).await?,
        places: places::load_places(&state, &viewer, &request.place_ids).await?,
    }))
}

fn check_count(field: &str, count: usize, max_count: usize, unit: &str) -> ApiResult<()> {
    if count <= max_count {
        return Ok(());
    }
    Err(ApiError::invalid_field(
        field,
        format!("must hold at most {max_count} {unit}, got {count}"),
    ))
}
