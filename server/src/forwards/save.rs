//! Stores a forward's places in Saved places or on a map, without duplicates.

use std::collections::BTreeMap;

use fondmap_captions::MIN_CHECKED_CONFIDENCE;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::forward_destinations::{self as destinations, ExistingPlace};
use crate::db::forward_runs::{self, Extraction, ForwardRun};
use crate::db::{self, credits, forwards};
use crate::error::{ApiError, ApiResult};
use crate::forwards::duplicates::DuplicateIndex;
use crate::forwards::items::shorten_text;
use crate::models::country::{CountryCode, find_country_code};
use crate::models::forward::{
    ForwardSourceType, PlaceSelection, SaveDestination, SaveForwardInput, SaveOutcome,
};

use crate::models::map::{MapInput, MapSource};
use crate::models::place::{MAX_PLACES_PER_MAP, PlaceInput};
use crate::models::text::{MapDescription, MapTitle};

pub async fn save_selection(
    connection: &mut PgConnection,
    user_id: Uuid,
    job_id: Uuid,
    input: SaveForwardInput,
) -> ApiResult<SaveOutcome> {
    let selections: BTreeMap<usize, &PlaceSelection> = input
        .places
        .iter()
        .map(|place| (place.index, place))
        .collect();
    if !(1..=MAX_PLACES_PER_MAP).contains(&selections.len()) {
        return Err(ApiError::invalid_field(
            "places",
            format!(
                "must have 1 to {MAX_PLACES_PER_MAP} items, got {}",
                selections.len()
            ),
        ));
    }
    credits::lock_ledger(connection, user_id).await?;
    let forward = forwards::load_ready_forward(connection, user_id, job_id).await?;
    let places = selections
        .values()
        .map(|selection| forward.result.build_place(selection))
        .collect::<ApiResult<Vec<_>>>()?;
    let indexes: Vec<i32> = selections.keys().map(|index| *index as i32).collect();
    forwards::mark_saved(connection, job_id, &indexes).await?;

    let map_id = match input.destination {
        SaveDestination::SavedPlaces => {
            return add_to_saved_places(connection, user_id, places).await;
        }
        SaveDestination::Map { map_id } => map_id,
        SaveDestination::NewMap {
            map_id,
            title,
            country_code,
        } => {
            if !destinations::is_map_id_taken(connection, map_id).await? {
                let country_code = country_code
                    .or_else(|| find_main_country(&places))
                    .ok_or_else(|| {
                        ApiError::unprocessable(
                            "country_required",
                            "countryCode is required when no place lies in a country",
                        )
                    })?;
                let source = match forward.source_type {
                    ForwardSourceType::SocialPost | ForwardSourceType::MapPlace => {
                        MapSource::ForwardedPost
                    }
                    _ => MapSource::ImportedList,
                };
                let map = MapInput {
                    title,
                    country_code,
                    description: build_description(forward.result.description.as_deref()),
                };
                db::maps::insert_map(connection, map_id, user_id, &map, source).await?;
            }
            map_id
        }
    };
    add_to_map(connection, user_id, map_id, places).await
}

/// Adds a custom map's confidently located places to a new private map, or to the map of an earlier
/// import. Returns `None` when there is no such place.
pub async fn import_custom_map(
    connection: &mut PgConnection,
    run: &ForwardRun,
    extraction: &mut Extraction,
) -> ApiResult<Option<Uuid>> {
    let result = &mut extraction.result;
    let indexes: Vec<usize> = (0..result.items.len())
        .filter(|index| {
            result.items[*index].position.is_some()
                && result.items[*index].confidence >= MIN_CHECKED_CONFIDENCE
        })
        .collect();
    let build_place = |index: &usize| {
        result.build_place(&PlaceSelection {
            index: *index,
            ..PlaceSelection::default()
        })
    };
    let places = indexes
        .iter()
        .map(build_place)
        .collect::<ApiResult<Vec<_>>>()?;
    let Some(country_code) = find_main_country(&places) else {
        return Ok(None);
    };
    let map_id = match forward_runs::find_imported_map(
        connection,
        run.user_id,
        extraction.content_key.as_deref(),
    )
    .await?
    {
        Some(map_id) => map_id,
        None => {
            let title = extraction
                .title
                .clone()
                .unwrap_or_else(|| shorten_text(places[0].name.as_str(), MapTitle::MAX_LENGTH));
            let title = title.try_into().map_err(ApiError::internal)?;
            let map = MapInput {
                title,
                country_code,
                description: build_description(result.description.as_deref()),
            };
            let map_id = Uuid::new_v4();
            db::maps::insert_map(
                connection,
                map_id,
                run.user_id,
                &map,
                MapSource::ImportedList,
            )
            .await?;
            map_id
        }
    };
    let outcome = add_to_map(connection, run.user_id, map_id, places).await?;
    result.report.added_count = outcome.added_count;
    result.report.duplicate_count += outcome.duplicate_count;
    forwards::mark_saved(
        connection,
        run.id,
        &indexes
            .iter()
            .map(|index| *index as i32)
            .collect::<Vec<_>>(),
    )
    .await?;
    Ok(Some(map_id))
}

async fn add_to_map(
    connection: &mut PgConnection,
    user_id: Uuid,
    map_id: Uuid,
    places: Vec<PlaceInput>,
) -> ApiResult<SaveOutcome> {
    db::ownership::lock_owned_map(connection, user_id, map_id).await?;
    if destinations::is_map_public(connection, map_id).await? {
        let message =
            "a public map takes only places that its owner has visited and written a note on";
        return Err(ApiError::conflict("map_is_public", message));
    }
    let place_count = places.len();
    let (new_places, _) = split_duplicates(
        places,
        &destinations::list_map_places(connection, map_id).await?,
    );
    let new_places = assign_ids(new_places);
    db::places::insert_places(connection, map_id, &new_places).await?;
    Ok(SaveOutcome {
        map_id: Some(map_id),
        added_count: new_places.len(),
        duplicate_count: place_count - new_places.len(),
    })
}

async fn add_to_saved_places(
    connection: &mut PgConnection,
    user_id: Uuid,
    places: Vec<PlaceInput>,
) -> ApiResult<SaveOutcome> {
    let map_id = destinations::find_or_create_hidden_map(connection, user_id).await?;
    let (places, duplicate_ids) = split_duplicates(
        places,
        &destinations::list_saved_places(connection, user_id).await?,
    );
    let outcome = SaveOutcome {
        map_id: None,
        added_count: places.len(),
        duplicate_count: duplicate_ids.len(),
    };
    destinations::prune_hidden_map(connection, map_id, places.len()).await?;
    // A place that was forwarded and then unsaved is still on the hidden map, with its visit.
    let (new_places, mut place_ids) = split_duplicates(
        places,
        &destinations::list_map_places(connection, map_id).await?,
    );
    let new_places = assign_ids(new_places);
    db::places::insert_places(connection, map_id, &new_places).await?;
    place_ids.extend(new_places.iter().map(|(id, _)| *id));
    db::library::save_places(connection, user_id, &place_ids).await?;
    Ok(outcome)
}

/// Returns the places that are not among `existing_places`, and the id of the match of each other.
fn split_duplicates(
    places: Vec<PlaceInput>,
    existing_places: &[ExistingPlace],
) -> (Vec<PlaceInput>, Vec<Uuid>) {
    let index = DuplicateIndex::new(existing_places);
    let (mut new_places, mut duplicate_ids) = (Vec::new(), Vec::new());
    for place in places {
        match index.find_duplicate(&place) {
            Some(id) => duplicate_ids.push(id),
            None => new_places.push(place),
        }
    }
    (new_places, duplicate_ids)
}

fn assign_ids(places: Vec<PlaceInput>) -> Vec<(Uuid, PlaceInput)> {
    places
        .into_iter()
        .map(|place| (Uuid::new_v4(), place))
        .collect()
}

/// The country with most of `places`.
fn find_main_country(places: &[PlaceInput]) -> Option<CountryCode> {
    let mut counts = BTreeMap::<&str, usize>::new();
    for code in places
        .iter()
        .filter_map(|place| find_country_code(place.position()))
    {
        *counts.entry(code).or_default() += 1;
    }
    let (code, _) = counts.into_iter().max_by_key(|(_, count)| *count)?;
    code.to_owned().try_into().ok()
}

fn build_description(text: Option<&str>) -> Option<MapDescription> {
    shorten_text(text?, MapDescription::MAX_LENGTH)
        .try_into()
        .ok()
}
