use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::media::{MediaRows, build_media};
use crate::db::search_index;
use crate::error::{ApiError, ApiResult};
use crate::models::country::find_country_code;
use crate::models::place::{Category, MAX_PLACES_PER_MAP, Place, PlaceCredit, PlaceInput};
use crate::models::user::UserSummary;
use crate::models::viewer::Viewer;
use crate::state::AppState;

/// Appends places to a map, each under the id that it is paired with. Call it in a transaction,
/// after authorising the write: the map stays locked until the commit.
pub async fn insert_places(
    connection: &mut PgConnection,
    map_id: Uuid,
    places: &[(Uuid, PlaceInput)],
) -> ApiResult<()> {
    let place_count = sqlx::query_scalar!(
        "UPDATE maps SET updated_at = now() WHERE id = $1 RETURNING place_count",
        map_id
    )
    .fetch_one(&mut *connection)
    .await?;
    check_place_count(place_count as usize + places.len())?;

    let rows: Vec<_> = places
        .iter()
        .map(|(id, place)| serialize_place(*id, place))
        .collect();
    sqlx::query!(
        "INSERT INTO places (id, map_id, name, lat, lng, address, country_code, provider_place_id,
             category, layer, note, booking_url, discount_text, sort_order)
         SELECT input.id, $1, input.name, input.lat, input.lng, input.address,
             coalesce(countries.code, (SELECT country_code FROM maps WHERE id = $1)),
             input.provider_place_id, input.category, input.layer, input.note, input.booking_url,
             input.discount_text,
             input.ordinality + coalesce((SELECT max(sort_order) FROM places WHERE map_id = $1), -1)
         FROM jsonb_populate_recordset(NULL::places, $2) WITH ORDINALITY input
         LEFT JOIN countries ON countries.code = input.country_code",
        map_id,
        serde_json::Value::Array(rows),
    )
    .execute(&mut *connection)
    .await?;
    let place_ids: Vec<Uuid> = places.iter().map(|(id, _)| *id).collect();
    Ok(search_index::index_places(connection, &place_ids).await?)
}

pub fn check_place_count(place_count: usize) -> ApiResult<()> {
    if place_count > MAX_PLACES_PER_MAP {
        let message = format!("a map holds at most {MAX_PLACES_PER_MAP} places, got {place_count}");
        return Err(ApiError::unprocessable("too_many_places", message));
    }
    Ok(())
}

/// The columns of `places` that follow from a [`PlaceInput`], for `jsonb_populate_record`.
pub fn serialize_place(id: Uuid, place: &PlaceInput) -> serde_json::Value {
    let position = place.position();
    serde_json::json!({
        "id": id,
        "name": place.name.as_str(),
        "lat": position.lat(),
        "lng": position.lng(),
        "address": place.address.as_ref().and_then(|text| text.as_non_empty_str()),
        "country_code": find_country_code(position),
        "provider_place_id": place.provider_place_id,
        "category": place.category.unwrap_or_default(),
        "layer": place.layer,
        "note": place.note.as_ref().map_or("", |text| text.as_str()),
        "booking_url": place.booking_url.as_ref().map(|url| url.as_str()),
        "discount_text": place.discount_text.as_ref().and_then(|text| text.as_non_empty_str()),
    })
}

pub async fn load_places(
    state: &AppState,
    viewer: &Viewer,
    place_ids: &[Uuid],
) -> sqlx::Result<Vec<Place>> {
    let rows = sqlx::query!(
        r#"SELECT places.id, places.map_id, places.country_code, places.name, places.lat,
               places.lng, places.address, places.provider_place_id,
               places.category AS "category: Category", places.note, places.sort_order,
               places.booking_url, places.discount_text, places.is_public, places.created_at,
               places.version, places.owner_id, users.display_name, users.avatar_id,
               CASE WHEN places.owner_id = $1 THEN places.layer END AS layer,
               CASE WHEN NOT maps.is_hidden THEN maps.title END AS map_title,
               CASE WHEN source.is_public THEN source.id END AS source_id,
               source_owner.id AS "source_owner_id?", source_owner.display_name AS "source_name?",
               source_owner.avatar_id AS source_avatar_id,
               (SELECT json_agg(media ORDER BY media.sort_order) FROM media
                WHERE media.place_id = places.id) AS "media: MediaRows"
           FROM unnest($3::uuid[]) WITH ORDINALITY requested (id, index)
           JOIN places ON places.id = requested.id AND places.deleted_at IS NULL
           JOIN visible_maps($1, $2) maps ON maps.id = places.map_id
           JOIN users ON users.id = places.owner_id
           LEFT JOIN places source ON source.id = places.source_place_id
               AND (source.is_public OR places.owner_id = $1)
           LEFT JOIN visible_users($1) source_owner ON source_owner.id = source.owner_id
           ORDER BY requested.index"#,
        viewer.user_id(),
        viewer.token(),
        place_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let places = rows.into_iter().map(|row| Place {
        id: row.id,
        map_id: row.map_id,
        map_title: row.map_title,
        country_code: row.country_code,
        creator: UserSummary::new(&state.urls, row.owner_id, row.display_name, row.avatar_id),
        name: row.name,
        lat: row.lat,
        lng: row.lng,
        address: row.address,
        provider_place_id: row.provider_place_id,
        category: row.category,
        layer: row.layer,
        note: row.note,
        order: row.sort_order,
        booking_url: row.booking_url,
        discount_text: row.discount_text,
        is_public: row.is_public,
        media: build_media(state, viewer, row.owner_id, row.is_public, row.media),
        created_at: row.created_at,
        version: row.version,
        distance_meters: None,
        credit: row
            .source_owner_id
            .zip(row.source_name)
            .map(|(id, name)| PlaceCredit {
                creator: UserSummary::new(&state.urls, id, name, row.source_avatar_id),
                place_id: row.source_id,
            }),
    });
    Ok(places.collect())
}

/// 404 when the place does not exist or the viewer may not see it.
pub async fn load_place(state: &AppState, viewer: &Viewer, place_id: Uuid) -> ApiResult<Place> {
    load_places(state, viewer, &[place_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("place"))
}

/// The places of a map, in the owner's order.
pub async fn load_map_places(
    state: &AppState,
    viewer: &Viewer,
    map_id: Uuid,
) -> sqlx::Result<Vec<Place>> {
    let place_ids = sqlx::query_scalar!(
        "SELECT id FROM places WHERE map_id = $1 AND deleted_at IS NULL ORDER BY sort_order, id",
        map_id,
    )
    .fetch_all(&state.pool)
    .await?;
    load_places(state, viewer, &place_ids).await
}
