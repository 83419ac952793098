//! Finds positions for names and addresses that arrive without coordinates, many at a time.
//!
//! No one watches the result as they would a suggestion, so a name that fits several places
//! equally well is left without a position.

use std::collections::{BTreeSet, HashMap};

use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::{NameQuery, Point, Scope, list_locality_names, normalize};
use futures_util::{StreamExt, TryStreamExt, stream};
use sqlx::PgPool;

use crate::db::gazetteer::{Lookup, match_locations};
use crate::models::geocoding::LocatedPlace;

const CHUNK_SIZE: usize = 250;
const CONCURRENT_CHUNK_COUNT: usize = 3;
const CANDIDATE_LIMIT: i32 = 10;
/// Every word matches, and the words are at least half of the name.
const MIN_NAME_SCORE: f64 = 0.82;
/// The lead over every other place that makes a match unambiguous.
const MIN_RANK_MARGIN: f64 = 0.05;
/// A link's viewport is centred about this close to its place.
const VIEWPORT_RADIUS_METERS: f64 = 300.0;
const ADDRESS_ONLY_CONFIDENCE: f64 = 0.6;

#[derive(Clone, Debug, Default)]
pub struct PlaceQuery {
    /// A name, an address, or both separated by a comma.
    pub name: String,
    pub address: Option<String>,
    /// A point within 25 km of the place.
    pub near: Option<Point>,
}

/// Returns a result for each query, in order, from the gazetteer and public places.
pub async fn locate_places(
    pool: &PgPool,
    queries: &[PlaceQuery],
) -> sqlx::Result<Vec<Option<LocatedPlace>>> {
    let chunks: Vec<_> = queries
        .chunks(CHUNK_SIZE)
        .map(|chunk| locate_chunk(pool, chunk))
        .collect();
    stream::iter(chunks)
        .buffered(CONCURRENT_CHUNK_COUNT)
        .try_concat()
        .await
}

async fn locate_chunk(
    pool: &PgPool,
    queries: &[PlaceQuery],
) -> sqlx::Result<Vec<Option<LocatedPlace>>> {
    let mut targets: Vec<Target> = queries.iter().map(Target::parse).collect();
    let cities = find_cities(pool, &targets).await?;
    for target in &mut targets {
        target.center = target.near.or_else(|| target.select_city(&cities));
    }

    let mut results = vec![None; targets.len()];
    for step in [Step::WholeName, Step::Words, Step::Address] {
        let (indexes, lookups): (Vec<usize>, Vec<Lookup>) = (0..targets.len())
            .filter(|index| results[*index].is_none())
            .filter_map(|index| Some((index, targets[index].build_lookup(step)?)))
            .unzip();
        for (index, entries) in indexes
            .into_iter()
            .zip(match_locations(pool, None, &lookups).await?)
        {
            results[index] = match step {
                Step::WholeName | Step::Words => targets[index].select_by_name(&entries),
                Step::Address => targets[index].select_by_address(&entries),
            };
        }
    }
    Ok(results)
}

async fn find_cities(
    pool: &PgPool,
    targets: &[Target],
) -> sqlx::Result<HashMap<String, Vec<Entry>>> {
    let names: BTreeSet<&String> = targets
        .iter()
        .filter(|target| target.near.is_none())
        .flat_map(|target| &target.locality_names)
        .collect();
    let (names, lookups): (Vec<String>, Vec<Lookup>) = names
        .into_iter()
        .filter_map(|name| {
            let condition = NameQuery::parse(name)?.match_whole_name(&[Scope::Cities]);
            Some((
                name.clone(),
                Lookup {
                    condition,
                    center: None,
                    limit: CANDIDATE_LIMIT,
                },
            ))
        })
        .unzip();
    Ok(names
        .into_iter()
        .zip(match_locations(pool, None, &lookups).await?)
        .collect())
}

#[derive(Clone, Copy)]
enum Step {
    WholeName,
    Words,
    Address,
}

/// A query split into its parts.
struct Target {
    name: String,
    name_query: Option<NameQuery>,
    address: Option<String>,
    /// The street and house number.
    street_query: Option<NameQuery>,
    locality_names: Vec<String>,
    near: Option<Point>,
    center: Option<Point>,
}

impl Target {
    fn parse(query: &PlaceQuery) -> Self {
        let address = query
            .address
            .as_deref()
            .filter(|address| !address.trim().is_empty());
        let (name, address) = match (query.name.split_once(','), address) {
            (Some((name, rest)), None) => (name, Some(rest)),
            (Some((name, _)), Some(address)) if address == query.name => (name, Some(address)),
            _ => (query.name.as_str(), address),
        };
        let street = address.and_then(|address| address.split(',').next());
        // A postcode and its city look like a street and its number, but never lead the address.
        let street_query = [query.address.is_none().then_some(name), street]
            .into_iter()
            .flatten()
            .filter_map(NameQuery::parse)
            .find(NameQuery::is_address);
        Self {
            name: name.trim().to_owned(),
            name_query: NameQuery::parse(name),
            address: address.map(|address| address.trim().to_owned()),
            street_query,
            locality_names: list_locality_names(&format!(",{}", address.unwrap_or_default())),
            near: query.near,
            center: None,
        }
    }

    /// Of the cities that the address could name, prefers one whose region or country it names too.
    fn select_city(&self, cities: &HashMap<String, Vec<Entry>>) -> Option<Point> {
        let rank = |(name, city): &(&String, &Entry)| {
            let regions = list_locality_names(city.address.as_deref().unwrap_or_default());
            let confirmations = self
                .locality_names
                .iter()
                .filter(|other| other != name && regions.contains(other));
            confirmations.count() as f32 + city.importance
        };
        let candidates = self.locality_names.iter().flat_map(|name| {
            cities
                .get(name)
                .into_iter()
                .flatten()
                .map(move |city| (name, city))
        });
        let (_, city) = candidates.max_by(|first, second| rank(first).total_cmp(&rank(second)))?;
        Some(city.point)
    }

    fn build_lookup(&self, step: Step) -> Option<Lookup> {
        let scopes = self
            .center
            .map_or_else(|| vec![Scope::World], Scope::list_regions);
        let condition = match step {
            Step::WholeName => self.name_query.as_ref()?.match_whole_name(&scopes),
            // Part of a name is too little evidence when it could be anywhere.
            Step::Words if self.center.is_none() && self.address.is_none() => return None,
            Step::Words => self.name_query.as_ref()?.match_words(&scopes),
            Step::Address => self.street_query.as_ref()?.match_address(&scopes),
        };
        Some(Lookup {
            condition,
            center: self.center,
            limit: CANDIDATE_LIMIT,
        })
    }

    fn select_by_name(&self, entries: &[Entry]) -> Option<LocatedPlace> {
        let query = self.name_query.as_ref()?;
        let ranked_entries = entries
            .iter()
            .filter(|entry| self.is_in_area(entry))
            .filter_map(|entry| {
                let score = query.match_names(&entry.names, None)?.score;
                let is_confirmed = self.is_at_address(entry) || self.is_in_viewport(entry);
                let is_other_branch =
                    !is_confirmed && self.street_query.is_some() && has_house_number(entry);
                let rank = score + f64::from(entry.importance) / 2.0 + f64::from(is_confirmed);
                ((score >= MIN_NAME_SCORE || is_confirmed) && !is_other_branch)
                    .then_some((entry, rank))
            });
        let entry = select_unambiguous(ranked_entries.collect())?;
        let confidence = if self.is_at_address(entry) || self.is_in_viewport(entry) {
            0.95
        } else if self.center.is_some() || self.address.is_some() {
            0.8
        } else if query.get_words().len() > 1 || entry.kind == Kind::Locality {
            0.6
        } else {
            0.35
        };
        Some(LocatedPlace::new(entry, &self.name, confidence))
    }

    fn select_by_address(&self, entries: &[Entry]) -> Option<LocatedPlace> {
        let mut matches = entries
            .iter()
            .filter(|entry| self.is_in_area(entry) && self.is_at_address(entry));
        let entry = matches.next()?;
        if matches
            .any(|other| other.point.measure_distance_meters(entry.point) > VIEWPORT_RADIUS_METERS)
        {
            return None;
        }
        // The entry can be a neighbour in the same building, so only its position is taken.
        let name = if self.name.is_empty() {
            entry.address.as_deref()?
        } else {
            &self.name
        };
        let place = LocatedPlace::new(entry, name, ADDRESS_ONLY_CONFIDENCE);
        Some(LocatedPlace {
            category: None,
            provider_place_id: None,
            ..place
        })
    }

    /// When an address names no known city, a match must name one of its localities itself.
    fn is_in_area(&self, entry: &Entry) -> bool {
        let address = format!(
            " {} ",
            normalize(entry.address.as_deref().unwrap_or_default())
        );
        self.center.is_some()
            || self.locality_names.is_empty()
            || self
                .locality_names
                .iter()
                .any(|name| address.contains(&format!(" {name} ")))
    }

    fn is_at_address(&self, entry: &Entry) -> bool {
        let (Some(query), Some(address)) = (&self.street_query, &entry.address) else {
            return false;
        };
        query.match_names(&[""], Some(address)).is_some()
    }

    fn is_in_viewport(&self, entry: &Entry) -> bool {
        self.near
            .is_some_and(|near| near.measure_distance_meters(entry.point) <= VIEWPORT_RADIUS_METERS)
    }
}

fn has_house_number(entry: &Entry) -> bool {
    let street = entry
        .address
        .as_deref()
        .and_then(|address| address.split(',').next());
    street
        .and_then(NameQuery::parse)
        .is_some_and(|street| street.is_address())
}

fn select_unambiguous(mut ranked_entries: Vec<(&Entry, f64)>) -> Option<&Entry> {
    ranked_entries.sort_by(|first, second| second.1.total_cmp(&first.1));
    let ((best, best_rank), others) = ranked_entries.split_first()?;
    let is_ambiguous = others
        .iter()
        .any(|(other, rank)| best_rank - rank < MIN_RANK_MARGIN && !other.is_duplicate_of(best));
    (!is_ambiguous).then_some(best)
}
