use actix_web::{HttpResponse, delete, get, post, put, web};
use serde_json::Value;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::begin_edit;
use crate::db::{self, map_writes};
use crate::error::ApiResult;
use crate::http::input::{ValidJson, ValidQuery, parse_json};
use crate::models::editing::{BaseVersion, ClientId};
use crate::models::map::{MapDetail, MapInput, MapSummary};
use crate::models::page::{CursorQuery, Page};
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_own_maps)
        .service(create_map)
        .service(update_map)
        .service(delete_map);
}

/// Lists the caller's maps, most recently updated first.
#[utoipa::path(
    params(CursorQuery),
    responses((status = 200, description = "A page of maps", body = Page<MapSummary>))
)]
#[get("/me/maps")]
async fn list_own_maps(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidQuery(query): ValidQuery<CursorQuery>,
) -> ApiResult<web::Json<Page<MapSummary>>> {
    map_writes::list_owned_maps(&state, user, query.cursor.as_deref())
        .await
        .map(web::Json)
}

#[derive(ToSchema)]
struct NewMap {
    #[serde(flatten)]
    id: ClientId,
    #[serde(flatten)]
    map: MapInput,
}

/// Creates a private map.
#[utoipa::path(
    request_body = NewMap,
    responses((status = 201, description = "The map", body = MapDetail))
)]
#[post("/maps")]
async fn create_map(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(body): ValidJson<Value>,
) -> ApiResult<HttpResponse> {
    let input = NewMap {
        id: parse_json(&body)?,
        map: parse_json(&body)?,
    };
    let map_id = input.id.get_or_generate();
    let mut transaction = begin_edit(&state, user.id).await?;
    map_writes::create_map(&mut transaction, user.id, map_id, &input.map).await?;
    transaction.commit().await?;
    Ok(
        HttpResponse::Created()
            .json(db::maps::load_map_detail(&state, &user.into(), map_id).await?),
    )
}

#[derive(ToSchema)]
struct MapEdit {
    #[serde(flatten)]
    base: BaseVersion,
    #[serde(flatten)]
    map: MapInput,
}

/// Replaces a map's title, country and description.
#[utoipa::path(
    request_body = MapEdit,
    responses((status = 200, description = "The map", body = MapDetail))
)]
#[put("/maps/{id}")]
async fn update_map(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(body): ValidJson<Value>,
) -> ApiResult<web::Json<MapDetail>> {
    let edit = MapEdit {
        base: parse_json(&body)?,
        map: parse_json(&body)?,
    };
    let mut transaction = begin_edit(&state, user.id).await?;
    map_writes::update_map(&mut transaction, user.id, *id, edit.base.version, &edit.map).await?;
    transaction.commit().await?;
    db::maps::load_map_detail(&state, &user.into(), *id)
        .await
        .map(web::Json)
}

/// Deletes a map and invalidates its links.
#[utoipa::path(responses((status = 204, description = "The map is deleted")))]
#[delete("/maps/{id}")]
async fn delete_map(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    map_writes::delete_map(&mut transaction, user.id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
