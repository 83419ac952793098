//! Ranks creators, maps and places for `GET /search`.
//!
//! A match passes part of its score upwards: a place to its map, and a map to its creator. That is
//! how a city or a venue finds the creators who cover it.

use std::collections::HashMap;

use fondmap_gazetteer::get_locality_radius_meters;
use fondmap_search::{Cell, CellSize, NameQuery, Scope, TsQuery};
use sqlx::PgPool;
use uuid::Uuid;

use crate::db;
use crate::db::gazetteer::Lookup;
use crate::models::search::SearchResults;
use crate::models::viewer::Viewer;
use crate::state::AppState;

const MAX_RESULT_COUNT: usize = 20;
const MIN_AREA_PREFIX_LENGTH: usize = 3;
/// A creator's own name outranks anything that they cover.
const CREATOR_NAME_WEIGHT: f64 = 1.5;
const MAP_DESCRIPTION_WEIGHT: f64 = 0.7;
const MAP_OF_PLACE_WEIGHT: f64 = 0.6;
const WHOLE_AREA_SCORE: f64 = 0.7;
const AREA_PREFIX_SCORE: f64 = 0.55;

pub async fn search_content(
    state: &AppState,
    viewer: &Viewer,
    text: &str,
) -> sqlx::Result<SearchResults> {
    let Some(query) = NameQuery::parse(text) else {
        return Ok(SearchResults::default());
    };
    let mut search = Search::new(&state.pool, viewer.user_id(), &query);
    let titles = [Scope::Titles];
    search
        .match_titles(&list_conditions(&query, &titles))
        .await?;
    search
        .match_places(&list_conditions(&query, &[Scope::World]))
        .await?;
    search.match_areas().await?;
    if search.places.is_empty() && query.get_words().len() > 1 {
        search
            .match_places(&[query.match_name_and_address(&[Scope::World])])
            .await?;
    }
    if search.creators.is_empty() {
        search.match_titles(&query.match_with_typo(&titles)).await?;
    }

    // A share token must not widen a search.
    let viewer = &Viewer {
        user: viewer.user,
        share_token: None,
    };
    Ok(SearchResults {
        creators: db::users::load_creators(state, viewer, &search.creators.list_best()).await?,
        maps: db::maps::load_map_summaries(state, viewer, &search.maps.list_best()).await?,
        places: db::places::load_places(state, viewer, &search.places.list_best()).await?,
    })
}

/// Each condition has its own row limit, so that closer matches are not crowded out.
fn list_conditions(query: &NameQuery, scopes: &[Scope]) -> [TsQuery; 3] {
    [
        query.match_whole_name(scopes),
        query.match_name_start(scopes),
        query.match_words(scopes),
    ]
}

struct Search<'a> {
    pool: &'a PgPool,
    viewer_id: Option<Uuid>,
    query: &'a NameQuery,
    creators: Scores,
    maps: Scores,
    places: Scores,
}

impl<'a> Search<'a> {
    fn new(pool: &'a PgPool, viewer_id: Option<Uuid>, query: &'a NameQuery) -> Self {
        let (creators, maps, places) = Default::default();
        Self {
            pool,
            viewer_id,
            query,
            creators,
            maps,
            places,
        }
    }

    async fn match_titles(&mut self, conditions: &[TsQuery]) -> sqlx::Result<()> {
        for creator in db::search::match_creators(self.pool, self.viewer_id, conditions).await? {
            if let Some(found) = self.query.match_names(&[creator.display_name], None) {
                self.creators
                    .raise(creator.id, CREATOR_NAME_WEIGHT * found.score);
            }
        }
        for map in db::search::match_maps(self.pool, self.viewer_id, conditions).await? {
            if let Some(found) = self.query.match_names(&map.names, None) {
                let is_description = found.name_index == map.names.len() - 1;
                let weight = if is_description {
                    MAP_DESCRIPTION_WEIGHT
                } else {
                    1.0
                };
                self.add_map(map.id, map.owner_id, weight * found.score, map.place_count);
            }
        }
        Ok(())
    }

    async fn match_places(&mut self, conditions: &[TsQuery]) -> sqlx::Result<()> {
        for place in db::search::match_places(self.pool, self.viewer_id, conditions).await? {
            if let Some(found) = self
                .query
                .match_names(&[place.name], place.address.as_deref())
            {
                self.places.raise(place.id, found.score);
                self.add_map(
                    place.map_id,
                    place.owner_id,
                    MAP_OF_PLACE_WEIGHT * found.score,
                    0,
                );
            }
        }
        Ok(())
    }

    /// Finds maps with places in the locality that the query names, by address and by position.
    async fn match_areas(&mut self) -> sqlx::Result<()> {
        let name = self.query.get_words().join(" ");
        let mut areas = vec![((name.clone(), name.clone()), WHOLE_AREA_SCORE)];
        if name.chars().count() >= MIN_AREA_PREFIX_LENGTH {
            areas.extend(self.list_city_cells().await?);
            areas.push((
                (format!("{name} "), format!("{name}{}", char::MAX)),
                AREA_PREFIX_SCORE,
            ));
        }
        let (ranges, scores): (Vec<_>, Vec<f64>) = areas.into_iter().unzip();
        for map in db::search::list_area_maps(self.pool, self.viewer_id, ranges).await? {
            let score = scores[map.area_index as usize];
            for place_id in map.place_ids {
                self.places.raise(place_id, score);
            }
            self.add_map(map.id, map.owner_id, score, map.place_count);
        }
        Ok(())
    }

    /// Returns the cells of the gazetteer's cities with the query's name, or else of the largest
    /// one whose name starts with it.
    async fn list_city_cells(&self) -> sqlx::Result<Vec<((String, String), f64)>> {
        let scopes = [Scope::Cities];
        let lookups = [
            Lookup {
                condition: self.query.match_whole_name(&scopes),
                center: None,
                limit: 2,
            },
            Lookup {
                condition: self.query.match_name_start(&scopes),
                center: None,
                limit: 1,
            },
        ];
        let results = db::gazetteer::match_locations(self.pool, None, &lookups).await?;
        let Some((cities, score)) = results
            .into_iter()
            .zip([WHOLE_AREA_SCORE, AREA_PREFIX_SCORE])
            .find(|(cities, _)| !cities.is_empty())
        else {
            return Ok(Vec::new());
        };
        let cells = cities.into_iter().flat_map(|city| {
            let radius_meters = get_locality_radius_meters(city.importance);
            let mut cells = Cell::cover_circle(city.point, radius_meters, CellSize::District);
            cells.sort_by_key(|cell| *cell != Cell::from_point(city.point, CellSize::District));
            cells
        });
        Ok(cells
            .map(|cell| ((cell.to_string(), cell.to_string()), score))
            .collect())
    }

    fn add_map(&mut self, map_id: Uuid, owner_id: Uuid, score: f64, place_count: i32) {
        // Among equal matches, fuller maps come first.
        let score = score + 0.001 * f64::from(place_count).ln_1p();
        self.maps.raise(map_id, score);
        self.creators.raise(owner_id, score);
    }
}

/// The highest score seen for each id.
#[derive(Default)]
struct Scores(HashMap<Uuid, f64>);

impl Scores {
    fn raise(&mut self, id: Uuid, score: f64) {
        let best_score = self.0.entry(id).or_default();
        *best_score = best_score.max(score);
    }

    fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    fn list_best(&self) -> Vec<Uuid> {
        let mut scores: Vec<_> = self.0.iter().collect();
        scores.sort_by(|first, second| second.1.total_cmp(first.1).then(first.0.cmp(second.0)));
        scores
            .into_iter()
            .take(MAX_RESULT_COUNT)
            .map(|(id, _)| *id)
            .collect()
    }
}
