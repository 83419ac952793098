//! Orders matching places: by how much of the request they meet, then by the rarity of the terms
//! that they meet, then by distance.

use std::collections::HashSet;

use fondmap_assistant::Request;
use fondmap_search::{Point, TsQuery, normalize};
use sqlx::PgPool;
use uuid::Uuid;

use super::area::Area;
use super::frequencies::{FrequencyCounter, MAX_FREQUENCY};
use crate::db::assistant::{Candidate, find_candidates};
use crate::models::viewer::Viewer;

const MAX_CARD_COUNT: usize = 5;
/// About half of the places that meet only most of a request do not answer it.
const MAX_PARTIAL_CARD_COUNT: usize = 2;
/// How many matches are ranked. Ranking by distance needs more of them.
const CANDIDATE_LIMIT: i32 = 30;
const CANDIDATE_LIMIT_WITH_POSITION: i32 = 1000;
/// Places this close, where one name contains the other, are one venue on two maps.
const SAME_VENUE_METERS: f64 = 150.0;

#[derive(Default)]
pub struct Ranking {
    /// The best first.
    pub place_ids: Vec<Uuid>,
    /// No place meets the whole request, so these meet most of it.
    pub is_partial: bool,
}

pub async fn find_best_places(
    pool: &PgPool,
    counter: &FrequencyCounter,
    viewer: &Viewer,
    request: &Request,
    area: &Area,
    position: Option<Point>,
) -> sqlx::Result<Ranking> {
    let limit = if position.is_some() {
        CANDIDATE_LIMIT_WITH_POSITION
    } else {
        CANDIDATE_LIMIT
    };
    let find_in_area = async |tiers: Vec<TsQuery>| {
        let tiers = Vec::from_iter(tiers.into_iter().map(|tier| area.restrict_condition(tier)));
        let center = area.get_center();
        find_candidates(pool, viewer.user_id(), request, &tiers, center, limit).await
    };
    let mut candidates = find_in_area(request.list_tiers()).await?;
    // Beside a complete match, a partial one is a weak card.
    let is_partial = candidates.is_empty();
    if is_partial {
        candidates = find_in_area(request.list_partial_tiers()).await?;
    }
    let rarities = compute_rarities(pool, counter, request, &candidates).await?;
    sort_candidates(request, &rarities, position, &mut candidates);

    let card_count = if is_partial {
        MAX_PARTIAL_CARD_COUNT
    } else {
        MAX_CARD_COUNT
    };
    let place_ids = select_distinct_venues(&candidates, card_count);
    Ok(Ranking {
        is_partial: is_partial && !place_ids.is_empty(),
        place_ids,
    })
}

/// The ids of the first `count` candidates that are different venues.
fn select_distinct_venues(candidates: &[Candidate], count: usize) -> Vec<Uuid> {
    let mut venues: Vec<&Candidate> = Vec::new();
    for candidate in candidates {
        if venues.len() < count && !venues.iter().any(|venue| is_same_venue(venue, candidate)) {
            venues.push(candidate);
        }
    }
    venues.iter().map(|venue| venue.id).collect()
}

/// The rarity of each term. Empty when all candidates meet the same terms, since rarity cannot
/// separate them.
async fn compute_rarities(
    pool: &PgPool,
    counter: &FrequencyCounter,
    request: &Request,
    candidates: &[Candidate],
) -> sqlx::Result<Vec<f64>> {
    let combinations: HashSet<_> = candidates
        .iter()
        .map(|candidate| &candidate.matches)
        .collect();
    if combinations.len() < 2 {
        return Ok(Vec::new());
    }
    let terms = request.list_term_lexemes();
    let frequencies = counter
        .count_places(pool, terms.iter().copied().flatten())
        .await?;
    let rarities = terms.iter().map(|lexemes| {
        let frequency: i32 = lexemes.iter().map(|lexeme| frequencies[lexeme]).sum();
        1.0 / f64::from(frequency.min(MAX_FREQUENCY) + 1).ln_1p()
    });
    Ok(rarities.collect())
}

fn sort_candidates(
    request: &Request,
    rarities: &[f64],
    position: Option<Point>,
    candidates: &mut [Candidate],
) {
    let to_thousandths = |value: f64| (value * 1000.0).round() as i64;
    candidates.sort_by_cached_key(|candidate| {
        let rarity: f64 = rarities
            .iter()
            .zip(&candidate.matches)
            .filter_map(|(rarity, is_match)| is_match.then_some(rarity))
            .sum();
        let distance =
            position.map(|position| position.measure_distance_meters(get_point(candidate)));
        (
            -to_thousandths(request.compute_coverage(&candidate.matches)),
            !candidate.is_definite_kind,
            -to_thousandths(rarity),
            distance.map(to_thousandths),
            !candidate.has_media,
            // In a short note, the matching words are more often the subject.
            candidate.lexeme_count,
            candidate.id,
        )
    });
}

fn get_point(candidate: &Candidate) -> Point {
    Point {
        lat: candidate.lat,
        lng: candidate.lng,
    }
}

fn is_same_venue(first: &Candidate, second: &Candidate) -> bool {
    if get_point(first).measure_distance_meters(get_point(second)) > SAME_VENUE_METERS {
        return false;
    }
    let [first_name, second_name] =
        [first, second].map(|place| format!(" {} ", normalize(&place.name)));
    first_name.contains(&second_name) || second_name.contains(&first_name)
}
