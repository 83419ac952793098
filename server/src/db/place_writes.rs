//! An owner's writes to places. Each runs in the caller's transaction.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::ownership::{lock_map_of_place, lock_owned_map, lock_owned_place};
use crate::db::places::{check_place_count, insert_places, serialize_place};
use crate::db::search_index::index_places;
use crate::error::{ApiError, ApiResult};
use crate::models::editing::{check_permutation, check_version, create_id_conflict};
use crate::models::place::{Category, PlaceInput};
use crate::models::text::Note;

/// Does nothing when an earlier attempt has already added the place.
pub async fn add_place(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
    place_id: Uuid,
    place: PlaceInput,
) -> ApiResult<()> {
    lock_owned_map(connection, owner_id, map_id).await?;
    if is_already_added(connection, map_id, place_id).await? {
        return Ok(());
    }
    insert_places(connection, map_id, &[(place_id, place)]).await
}

async fn is_already_added(
    connection: &mut PgConnection,
    map_id: Uuid,
    place_id: Uuid,
) -> ApiResult<bool> {
    let existing_place = sqlx::query!(
        "SELECT map_id, deleted_at FROM places WHERE id = $1",
        place_id
    )
    .fetch_optional(connection)
    .await?;
    match existing_place {
        None => Ok(false),
        Some(place) if place.map_id == map_id && place.deleted_at.is_none() => Ok(true),
        Some(_) => Err(create_id_conflict(place_id)),
    }
}

pub struct PlaceCopy {
    pub id: Uuid,
    pub map_id: Uuid,
    pub source_place_id: Uuid,
    pub note: Option<Note>,
}

/// Copies the name, position, address and category of a place that is visible to the owner.
pub async fn copy_place(
    connection: &mut PgConnection,
    owner_id: Uuid,
    share_token: Option<&str>,
    copy: PlaceCopy,
) -> ApiResult<()> {
    lock_owned_map(connection, owner_id, copy.map_id).await?;
    if is_already_added(connection, copy.map_id, copy.id).await? {
        return Ok(());
    }
    // A copy of one's own place inherits that place's credit.
    let source = sqlx::query!(
        r#"SELECT name AS "name!", lat AS "lat!", lng AS "lng!", address, provider_place_id,
               category AS "category!: Category",
               CASE WHEN owner_id = $1 THEN source_place_id ELSE id END AS credited_place_id,
               EXISTS (
                   SELECT FROM places WHERE map_id = $4 AND deleted_at IS NULL
                       AND (name, lat, lng) = (source.name, source.lat, source.lng)
               ) AS "is_duplicate!"
           FROM visible_places($1, $2) source WHERE id = $3"#,
        owner_id,
        share_token,
        copy.source_place_id,
        copy.map_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("place"))?;
    if source.is_duplicate {
        return Err(ApiError::conflict(
            "place_already_in_map",
            "the map already has a place with this name and position",
        ));
    }
    let place = PlaceInput {
        name: source.name.try_into().map_err(ApiError::internal)?,
        lat: source.lat.try_into().map_err(ApiError::internal)?,
        lng: source.lng.try_into().map_err(ApiError::internal)?,
        address: source
            .address
            .map(TryInto::try_into)
            .transpose()
            .map_err(ApiError::internal)?,
        category: Some(source.category),
        provider_place_id: source.provider_place_id,
        layer: None,
        note: copy.note,
        booking_url: None,
        discount_text: None,
    };
    insert_places(connection, copy.map_id, &[(copy.id, place)]).await?;
    sqlx::query!(
        "UPDATE places SET source_place_id = $2 WHERE id = $1",
        copy.id,
        source.credited_place_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// An edit that changes nothing succeeds whatever its `version`, so it is safe to retry.
pub async fn update_place(
    connection: &mut PgConnection,
    owner_id: Uuid,
    place_id: Uuid,
    version: i32,
    place: &PlaceInput,
) -> ApiResult<()> {
    lock_owned_place(connection, owner_id, place_id).await?;
    let replaced_version = sqlx::query_scalar!(
        r#"UPDATE places SET name = input.name, lat = input.lat, lng = input.lng,
               address = input.address, category = input.category, note = input.note,
               booking_url = input.booking_url, discount_text = input.discount_text,
               country_code = coalesce(countries.code, places.country_code),
               version = places.version + 1
           FROM jsonb_populate_record(NULL::places, $2) input
           LEFT JOIN countries ON countries.code = input.country_code
           WHERE places.id = $1
               AND (places.name, places.lat, places.lng, places.address, places.category,
                   places.note, places.booking_url, places.discount_text)
               IS DISTINCT FROM (input.name, input.lat, input.lng, input.address, input.category,
                   input.note, input.booking_url, input.discount_text)
           RETURNING places.version - 1 AS "replaced_version!""#,
        place_id,
        serialize_place(place_id, place),
    )
    .fetch_optional(&mut *connection)
    .await?;
    check_version(version, replaced_version.unwrap_or(version))?;
    Ok(index_places(connection, &[place_id]).await?)
}

/// Permutes the `sort_order` values in use, so a deleted place is restored to its former index.
pub async fn reorder_places(
    connection: &mut PgConnection,
    owner_id: Uuid,
    map_id: Uuid,
    place_ids: &[Uuid],
) -> ApiResult<()> {
    lock_owned_map(connection, owner_id, map_id).await?;
    let rows = sqlx::query!(
        "SELECT id, sort_order FROM places WHERE map_id = $1 AND deleted_at IS NULL
         ORDER BY sort_order",
        map_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let (stored_ids, sort_orders): (Vec<Uuid>, Vec<i32>) =
        rows.into_iter().map(|row| (row.id, row.sort_order)).unzip();
    check_permutation("placeIds", place_ids, stored_ids)?;
    sqlx::query!(
        "UPDATE places SET sort_order = input.sort_order
         FROM unnest($1::uuid[], $2::integer[]) input (id, sort_order)
         WHERE places.id = input.id AND places.sort_order <> input.sort_order",
        place_ids,
        &sort_orders,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_place(
    connection: &mut PgConnection,
    owner_id: Uuid,
    place_id: Uuid,
) -> ApiResult<()> {
    lock_map_of_place(connection, owner_id, place_id).await?;
    sqlx::query!(
        "UPDATE places SET deleted_at = now() WHERE id = $1 AND deleted_at IS NULL",
        place_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn restore_place(
    connection: &mut PgConnection,
    owner_id: Uuid,
    place_id: Uuid,
) -> ApiResult<()> {
    let place = lock_map_of_place(connection, owner_id, place_id).await?;
    if !place.is_deleted {
        return Ok(());
    }
    let place_count =
        sqlx::query_scalar!("SELECT place_count FROM maps WHERE id = $1", place.map_id)
            .fetch_one(&mut *connection)
            .await?;
    check_place_count(place_count as usize + 1)?;
    sqlx::query!(
        "UPDATE places SET deleted_at = NULL WHERE id = $1",
        place_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
