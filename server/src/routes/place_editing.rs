use actix_web::{HttpResponse, delete, post, put, web};
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::db::attempt_limits::begin_edit;
use crate::db::place_writes::{self, PlaceCopy};
use crate::db::places::load_place;
use crate::error::ApiResult;
use crate::http::auth::ShareTokenQuery;
use crate::http::input::{ValidJson, parse_json};
use crate::models::editing::{BaseVersion, ClientId};
use crate::models::place::{Place, PlaceInput};
use crate::models::text::Note;
use crate::models::viewer::{CurrentUser, Viewer};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(add_place)
        .service(copy_place)
        .service(update_place)
        .service(reorder_places)
        .service(delete_place)
        .service(restore_place);
}

#[derive(ToSchema)]
struct NewPlace {
    #[serde(flatten)]
    id: ClientId,
    #[serde(flatten)]
    place: PlaceInput,
}

/// Appends a place to a map. On a public map it needs a note.
#[utoipa::path(
    request_body = NewPlace,
    responses((status = 201, description = "The place", body = Place))
)]
#[post("/maps/{id}/places")]
async fn add_place(
    state: web::Data<AppState>,
    user: CurrentUser,
    map_id: web::Path<Uuid>,
    ValidJson(body): ValidJson<Value>,
) -> ApiResult<HttpResponse> {
    let input = NewPlace {
        id: parse_json(&body)?,
        place: parse_json(&body)?,
    };
    let place_id = input.id.get_or_generate();
    let mut transaction = begin_edit(&state, user.id).await?;
    place_writes::add_place(&mut transaction, user.id, *map_id, place_id, input.place).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(load_place(&state, &user.into(), place_id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewPlaceCopy {
    #[serde(flatten)]
    id: ClientId,
    /// One of the caller's maps.
    map_id: Uuid,
    /// The caller's own note, required when that map is public.
    note: Option<Note>,
}

/// Copies the name, position, address and category of a place to one of the caller's maps, and
/// credits the source. 409 `place_already_in_map` for a duplicate.
#[utoipa::path(
    params(ShareTokenQuery),
    request_body = NewPlaceCopy,
    responses((status = 201, description = "The copy", body = Place))
)]
#[post("/places/{id}/copies")]
async fn copy_place(
    state: web::Data<AppState>,
    user: CurrentUser,
    viewer: Viewer,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<NewPlaceCopy>,
) -> ApiResult<HttpResponse> {
    let copy_id = input.id.get_or_generate();
    let copy = PlaceCopy {
        id: copy_id,
        map_id: input.map_id,
        source_place_id: *id,
        note: input.note,
    };
    let mut transaction = begin_edit(&state, user.id).await?;
    place_writes::copy_place(&mut transaction, user.id, viewer.token(), copy).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(load_place(&state, &viewer, copy_id).await?))
}

#[derive(ToSchema)]
struct PlaceEdit {
    #[serde(flatten)]
    base: BaseVersion,
    #[serde(flatten)]
    place: PlaceInput,
}

/// Replaces the fields of a place; an optional field that is absent is cleared.
#[utoipa::path(
    request_body = PlaceEdit,
    responses((status = 200, description = "The place", body = Place))
)]
#[put("/places/{id}")]
async fn update_place(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(body): ValidJson<Value>,
) -> ApiResult<web::Json<Place>> {
    let edit = PlaceEdit {
        base: parse_json(&body)?,
        place: parse_json(&body)?,
    };
    let mut transaction = begin_edit(&state, user.id).await?;
    place_writes::update_place(
        &mut transaction,
        user.id,
        *id,
        edit.base.version,
        &edit.place,
    )
    .await?;
    transaction.commit().await?;
    load_place(&state, &user.into(), *id).await.map(web::Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PlaceOrder {
    /// Every place of the map, once.
    place_ids: Vec<Uuid>,
}

/// Sets the order of a map's places. 409 `version_conflict` when the places have changed.
#[utoipa::path(request_body = PlaceOrder, responses((status = 204, description = "Reordered")))]
#[put("/maps/{id}/place-order")]
async fn reorder_places(
    state: web::Data<AppState>,
    user: CurrentUser,
    map_id: web::Path<Uuid>,
    ValidJson(order): ValidJson<PlaceOrder>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_edit(&state, user.id).await?;
    place_writes::reorder_places(&mut transaction, user.id, *map_id, &order.place_ids).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Deletes a place, which can then be restored.
#[utoipa::path(responses((status = 204, description = "The place is deleted")))]
#[delete("/places/{id}")]
async fn delete_place(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    place_writes::delete_place(&mut transaction, user.id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Undoes the deletion of a place.
#[utoipa::path(responses((status = 200, description = "The place", body = Place)))]
#[post("/places/{id}/restore")]
async fn restore_place(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Place>> {
    let mut transaction = begin_edit(&state, user.id).await?;
    place_writes::restore_place(&mut transaction, user.id, *id).await?;
    transaction.commit().await?;
    load_place(&state, &user.into(), *id).await.map(web::Json)
}
