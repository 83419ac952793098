//! Type-ahead suggestions.
//!
//! The search widens in rounds of one query each and stops when it has enough: first the bias
//! point's region and the world's cities, then the whole world, then typos, and last a city at the
//! end of the text. Most keystrokes end after the first, which reads one region of the index.

use std::collections::HashSet;

use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::{CellSize, NameMatch, NameQuery, Point, REGION_RADIUS_METERS, Scope, TsQuery};
use sqlx::PgPool;
use uuid::Uuid;

use crate::db::gazetteer::{Lookup, match_locations};
use crate::models::geocoding::Location;

const MAX_RESULT_COUNT: usize = 8;
const CANDIDATE_LIMIT: i32 = 16;
/// A city has dozens of names to rank.
const CITY_CANDIDATE_LIMIT: i32 = 4;
/// Typo conditions are loose, and only the ranking here can tell their rows apart.
const TYPO_CANDIDATE_LIMIT: i32 = 200;
const NEIGHBOURHOOD_RADIUS_METERS: f64 = 2_000.0;
const MAX_CITY_WORD_COUNT: usize = 3;
/// A name with this score has all of the query's words and little else.
const CLOSE_MATCH_SCORE: f64 = 0.9;
const CITY_ALIAS_PENALTY: f64 = 0.2;
const PROXIMITY_WEIGHT: f64 = 0.3;
const HALF_PROXIMITY_METERS: f64 = 20_000.0;
const IMPORTANCE_WEIGHT: f64 = 0.25;

/// Returns the best locations for `text`, preferring those near `bias`.
pub async fn suggest_locations(
    pool: &PgPool,
    viewer_id: Option<Uuid>,
    text: &str,
    bias: Option<Point>,
) -> sqlx::Result<Vec<Location>> {
    let Some(query) = NameQuery::parse(text) else {
        return Ok(Vec::new());
    };
    let mut search = Search {
        pool,
        viewer_id,
        seen_ids: HashSet::new(),
        matches: Vec::new(),
    };

    let mut lookups = list_city_lookups(&query, bias);
    lookups.extend(
        bias.into_iter()
            .flat_map(|center| list_local_lookups(&query, center)),
    );
    search.run(&query, bias, &lookups).await?;

    if search.matches.len() < MAX_RESULT_COUNT {
        search
            .run(
                &query,
                bias,
                &list_name_lookups(&query, &[Scope::World], bias),
            )
            .await?;
    }
    if !search.has_good_match_near(bias) {
        search
            .run(&query, bias, &list_loose_lookups(&query, bias))
            .await?;
    }
    if !search.has_good_match_near(None) {
        search.run_in_named_city(&query, bias).await?;
    }
    if let (true, Some(street_query), Some(center)) =
        (search.matches.is_empty(), query.remove_numbers(), bias)
    {
        search
            .run(
                &street_query,
                bias,
                &list_local_lookups(&street_query, center),
            )
            .await?;
    }
    Ok(search.list_best(bias))
}

fn list_name_lookups(query: &NameQuery, scopes: &[Scope], center: Option<Point>) -> Vec<Lookup> {
    let mut conditions = vec![
        query.match_whole_name(scopes),
        query.match_name_start(scopes),
        query.match_words(scopes),
    ];
    conditions.extend(query.is_address().then(|| query.match_address(scopes)));
    let build_lookup = |condition| Lookup {
        condition,
        center,
        limit: CANDIDATE_LIMIT,
    };
    conditions.into_iter().map(build_lookup).collect()
}

fn list_city_lookups(query: &NameQuery, center: Option<Point>) -> Vec<Lookup> {
    let scopes = [Scope::Cities];
    let build_lookup = |condition| Lookup {
        condition,
        center,
        limit: CITY_CANDIDATE_LIMIT,
    };
    Vec::from(
        [
            query.match_whole_name(&scopes),
            query.match_name_start(&scopes),
        ]
        .map(build_lookup),
    )
}

fn list_local_lookups(query: &NameQuery, center: Point) -> Vec<Lookup> {
    let scopes = Scope::list_regions(center);
    let mut lookups = list_name_lookups(query, &scopes, Some(center));
    // A common word matches more rows in a region than are read, so the nearest are asked for too.
    let neighbourhood = TsQuery::circle(center, NEIGHBOURHOOD_RADIUS_METERS, CellSize::District);
    let condition = TsQuery::all([query.match_words(&scopes), neighbourhood]);
    lookups.push(Lookup {
        condition,
        center: Some(center),
        limit: CANDIDATE_LIMIT,
    });
    lookups
}

fn list_loose_lookups(query: &NameQuery, center: Option<Point>) -> Vec<Lookup> {
    let regions = center.map(Scope::list_regions);
    let mut conditions = query.match_with_typo(regions.as_deref().unwrap_or_default());
    if query.get_words().len() > 1 {
        conditions
            .push(query.match_name_and_address(regions.as_deref().unwrap_or(&[Scope::World])));
    }
    let local_lookups = conditions.into_iter().map(|condition| Lookup {
        condition,
        center,
        limit: TYPO_CANDIDATE_LIMIT,
    });
    // Cities have many names each, so only the largest are ranked.
    let city_lookups = query
        .match_with_typo(&[Scope::Cities])
        .into_iter()
        .take(1)
        .map(|condition| Lookup {
            condition,
            center: None,
            limit: CANDIDATE_LIMIT,
        });
    local_lookups.chain(city_lookups).collect()
}

struct RankedEntry {
    entry: Entry,
    name_match: NameMatch,
    rank: f64,
}

struct Search<'a> {
    pool: &'a PgPool,
    viewer_id: Option<Uuid>,
    seen_ids: HashSet<String>,
    matches: Vec<RankedEntry>,
}

impl Search<'_> {
    async fn run(
        &mut self,
        query: &NameQuery,
        center: Option<Point>,
        lookups: &[Lookup],
    ) -> sqlx::Result<()> {
        for entry in match_locations(self.pool, self.viewer_id, lookups)
            .await?
            .into_iter()
            .flatten()
        {
            if self.seen_ids.contains(&entry.id) {
                continue;
            }
            let Some(name_match) = query.match_names(&entry.names, entry.address.as_deref()) else {
                continue;
            };
            let proximity = center.map_or(0.0, |center| {
                1.0 / (1.0 + center.measure_distance_meters(entry.point) / HALF_PROXIMITY_METERS)
            });
            let rank = name_match.score
                + PROXIMITY_WEIGHT * proximity
                + IMPORTANCE_WEIGHT * f64::from(entry.importance)
                - CITY_ALIAS_PENALTY * f64::from(is_partial_city_alias(&entry, name_match));
            self.seen_ids.insert(entry.id.clone());
            self.matches.push(RankedEntry {
                entry,
                name_match,
                rank,
            });
        }
        Ok(())
    }

    /// Reads the query's last words as a city, and searches there for the words before them.
    async fn run_in_named_city(
        &mut self,
        query: &NameQuery,
        bias: Option<Point>,
    ) -> sqlx::Result<()> {
        let words = query.get_words();
        let (names, lookups): (Vec<NameQuery>, Vec<Lookup>) =
            (words.len().saturating_sub(MAX_CITY_WORD_COUNT).max(1)..words.len())
                .filter_map(|index| {
                    let city = NameQuery::from_words(words[index..].to_vec())?;
                    let condition = city.match_whole_name(&[Scope::Cities]);
                    let name = NameQuery::from_words(words[..index].to_vec())?;
                    Some((
                        name,
                        Lookup {
                            condition,
                            center: bias,
                            limit: 1,
                        },
                    ))
                })
                .unzip();
        let cities = match_locations(self.pool, None, &lookups).await?;
        let named_city = names
            .iter()
            .zip(&cities)
            .find_map(|(name, cities)| Some((name, cities.first()?)));
        if let Some((name, city)) = named_city {
            self.run(
                name,
                Some(city.point),
                &list_local_lookups(name, city.point),
            )
            .await?;
        }
        Ok(())
    }

    /// Returns whether the matches near `center` leave no reason to suspect a typo.
    fn has_good_match_near(&self, center: Option<Point>) -> bool {
        let is_near = |entry: &Entry| {
            let distance_meters =
                center.map_or(0.0, |center| center.measure_distance_meters(entry.point));
            distance_meters <= 2.0 * REGION_RADIUS_METERS
        };
        let scores: Vec<f64> = self
            .matches
            .iter()
            .filter(|found| !found.name_match.has_typo && is_near(&found.entry))
            .map(|found| found.name_match.score)
            .collect();
        scores.len() >= MAX_RESULT_COUNT || scores.iter().any(|score| *score >= CLOSE_MATCH_SCORE)
    }

    fn list_best(mut self, bias: Option<Point>) -> Vec<Location> {
        self.matches
            .sort_by(|first, second| second.rank.total_cmp(&first.rank));
        let mut results: Vec<RankedEntry> = Vec::new();
        for found in self.matches {
            if let Some(result) = results
                .iter_mut()
                .find(|result| result.entry.is_duplicate_of(&found.entry))
            {
                result.entry.address = result.entry.address.take().or(found.entry.address);
            } else if results.len() < MAX_RESULT_COUNT {
                results.push(found);
            } else {
                break;
            }
        }
        let build_location = |found: RankedEntry| {
            let is_hidden = is_partial_city_alias(&found.entry, found.name_match);
            let name_index = if is_hidden {
                0
            } else {
                found.name_match.name_index
            };
            Location::new(found.entry, name_index, bias)
        };
        results.into_iter().map(build_location).collect()
    }
}

/// A city has dozens of spellings. One counts as its name only if it was typed in full or is in
/// another script than the main name.
fn is_partial_city_alias(
    entry: &Entry,
    NameMatch {
        name_index, score, ..
    }: NameMatch,
) -> bool {
    let is_latin = |name: &str| name.contains(|character: char| character.is_ascii_alphabetic());
    let is_same_script = is_latin(&entry.names[0]) == is_latin(&entry.names[name_index]);
    entry.kind == Kind::Locality && name_index > 0 && is_same_script && score < 1.0
}
