//! Finds positions for the items whose source gave none.

use std::time::Duration;

use fondmap_captions::MIN_CHECKED_CONFIDENCE;
use fondmap_links::{Content, Position, ShortPlusCode, find_link, resolve_link};
use fondmap_search::Point;
use futures_util::{StreamExt, stream};

use crate::forwards::items::{apply_match, convert_source_place};
use crate::geocoding::{PlaceQuery, locate_places};
use crate::models::forward::LatLng;
use crate::models::forward_result::ForwardItem;
use crate::state::AppState;

/// These bound the requests that one file causes to a map service.
const MAX_LOOKUP_COUNT: usize = 100;
const MAX_CONCURRENT_LOOKUPS: usize = 4;
const LOOKUP_TIME_LIMIT: Duration = Duration::from_secs(45);

/// A short plus code is exact once its town is known, but the town's name can be ambiguous.
const PLUS_CODE_CONFIDENCE: f64 = 0.8;

pub async fn locate_items(state: &AppState, items: &mut [ForwardItem]) -> sqlx::Result<()> {
    geocode_items(state, items).await?;
    look_up_map_links(state, items).await;
    Ok(())
}

async fn geocode_items(state: &AppState, items: &mut [ForwardItem]) -> sqlx::Result<()> {
    let pending_items: Vec<&mut ForwardItem> = items
        .iter_mut()
        .filter(|item| item.confidence < 1.0)
        .collect();
    let queries: Vec<PlaceQuery> = pending_items.iter().map(|item| build_query(item)).collect();
    let matches = locate_places(&state.pool, &queries).await?;
    for (item, place) in pending_items.into_iter().zip(matches) {
        if let Some(code) = ShortPlusCode::parse(&item.name) {
            let town = place.map(|town| LatLng {
                lat: town.lat,
                lng: town.lng,
            });
            let pin = item
                .near
                .or(town)
                .and_then(|LatLng { lat, lng }| code.recover(Position { lat, lng }));
            item.position = pin.map(LatLng::from);
            item.confidence = PLUS_CODE_CONFIDENCE;
        } else if let Some(place) =
            place.filter(|place| item.position.is_none() || place.confidence > item.confidence)
        {
            apply_match(item, place);
        }
    }
    Ok(())
}

fn build_query(item: &ForwardItem) -> PlaceQuery {
    let near = item.near.map(|LatLng { lat, lng }| Point { lat, lng });
    match ShortPlusCode::parse(&item.name) {
        Some(code) => {
            let (town, region) = code.locality.split_once(',').unwrap_or((code.locality, ""));
            PlaceQuery {
                name: town.to_owned(),
                address: Some(region.to_owned()),
                near,
            }
        }
        None => PlaceQuery {
            name: item.name.clone(),
            address: item.address.clone(),
            near,
        },
    }
}

/// Google Takeout rows carry a link and no position. An item stays as it is when its lookup fails.
async fn look_up_map_links(state: &AppState, items: &mut [ForwardItem]) {
    let pending_items: Vec<&mut ForwardItem> = items
        .iter_mut()
        .filter(|item| item.map_url.is_some() && item.confidence < MIN_CHECKED_CONFIDENCE)
        .take(MAX_LOOKUP_COUNT)
        .collect();
    let lookups = stream::iter(pending_items)
        .for_each_concurrent(MAX_CONCURRENT_LOOKUPS, |item| look_up_map_link(state, item));
    if tokio::time::timeout(LOOKUP_TIME_LIMIT, lookups)
        .await
        .is_err()
    {
        tracing::info!("map link lookups reached their time limit");
    }
}

async fn look_up_map_link(state: &AppState, item: &mut ForwardItem) {
    let Some(shared) = item.map_url.as_deref().and_then(find_link) else {
        return;
    };
    let service = shared.link.get_service();
    if let Ok(Content::Place(place)) = resolve_link(&*state.link_fetcher, shared.link).await
        && place.pin.is_some()
    {
        let found = convert_source_place(place, service);
        if item.map_url.as_ref() == Some(&item.name) {
            item.name = found.name;
        }
        item.position = found.position;
        item.confidence = found.confidence;
        item.address = found.address.or(item.address.take());
    }
}
