use std::collections::HashMap;

use fondmap_search::split_words;
use uuid::Uuid;

use crate::db::forward_destinations::ExistingPlace;
use crate::models::geo::Coordinates;
use crate::models::place::PlaceInput;

/// Services place the pin of one venue up to this far apart.
const MAX_DUPLICATE_DISTANCE_METERS: f64 = 50.0;

/// The places of a destination, by provider id and by name.
pub struct DuplicateIndex<'a> {
    by_provider_id: HashMap<&'a str, Uuid>,
    by_name: HashMap<Vec<String>, Vec<&'a ExistingPlace>>,
}

/// Ignores case, accents, punctuation and word order. A name without words is compared as it is.
fn build_name_key(name: &str) -> Vec<String> {
    let mut words = split_words(name);
    words.sort();
    if words.is_empty() {
        vec![name.to_owned()]
    } else {
        words
    }
}

impl<'a> DuplicateIndex<'a> {
    pub fn new(places: &'a [ExistingPlace]) -> Self {
        let mut index = Self {
            by_provider_id: HashMap::new(),
            by_name: HashMap::new(),
        };
        for place in places {
            index.by_provider_id.extend(
                place
                    .provider_place_id
                    .as_deref()
                    .map(|provider_id| (provider_id, place.id)),
            );
            index
                .by_name
                .entry(build_name_key(&place.name))
                .or_default()
                .push(place);
        }
        index
    }

    pub fn find_duplicate(&self, place: &PlaceInput) -> Option<Uuid> {
        let is_near = |other: &&&ExistingPlace| {
            Coordinates::from_degrees(other.lat, other.lng).is_some_and(|position| {
                position.distance_meters_to(place.position()) <= MAX_DUPLICATE_DISTANCE_METERS
            })
        };
        let provider_match = place
            .provider_place_id
            .as_deref()
            .and_then(|id| self.by_provider_id.get(id).copied());
        provider_match.or_else(|| {
            Some(
                self.by_name
                    .get(&build_name_key(place.name.as_str()))?
                    .iter()
                    .find(is_near)?
                    .id,
            )
        })
    }
}
