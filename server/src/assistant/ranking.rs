//! Orders matching places: by how much of the request they meet, then by the rarity of the terms
//! that they meet, then by distance.

use std::collections::HashSet;

use fondmap_assistant::Request;
use fondmap_search::{Point, normalize};
use sqlx::PgPool;
use uuid::Uuid;

use super::area::Area;
use crate::db::assistant::{Candidate, count_frequencies, find_candidates};
use crate::models::viewer::Viewer;

const MAX_CARD_COUNT: usize = 5;
/// How many matches of one tier are ranked. Ranking by distance needs more of them.
const CANDIDATE_LIMIT: i32 = 60;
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
    let mut best: Vec<Candidate> = Vec::new();
    // A place of one tier outranks every place that only a later tier matches.
    let complete_tiers = request.list_tiers().into_iter().map(|tier| (tier, false));
    let partial_tier = request.match_most_terms().map(|tier| (tier, true));
    for (tier, is_partial) in complete_tiers.chain(partial_tier) {
        // Beside a complete match, a partial one is a weak card.
        if is_partial && !best.is_empty() {
            break;
        }
        let condition = area.restrict_condition(tier);
        let mut candidates = find_candidates(
            pool,
            viewer.user_id(),
            request,
            &condition,
            area.get_center(),
            limit,
        )
        .await?;
        sort_candidates(pool, request, position, &mut candidates).await?;
        for candidate in candidates {
            if !best.iter().any(|chosen| is_same_venue(chosen, &candidate)) {
                best.push(candidate);
            }
            if best.len() == MAX_CARD_COUNT {
                return Ok(build_ranking(&best));
            }
        }
    }
    Ok(build_ranking(&best))
}

fn build_ranking(candidates: &[Candidate]) -> Ranking {
    Ranking {
        place_ids: candidates.iter().map(|candidate| candidate.id).collect(),
        is_partial: candidates
            .iter()
            .any(|candidate| candidate.matches.contains(&false)),
    }
}

async fn sort_candidates(
    pool: &PgPool,
    request: &Request,
    position: Option<Point>,
    candidates: &mut [Candidate],
) -> sqlx::Result<()> {
    // Rarity can only separate candidates that meet different terms.
    let combinations: HashSet<_> = candidates
        .iter()
        .map(|candidate| &candidate.matches)
        .collect();
    let frequencies = match combinations.len() {
        0 | 1 => Vec::new(),
        _ => count_frequencies(pool, &request.list_term_conditions()).await?,
    };
    let to_thousandths = |value: f64| (value * 1000.0).round() as i64;
    candidates.sort_by_cached_key(|candidate| {
        let matched_terms = frequencies
            .iter()
            .zip(&candidate.matches)
            .filter(|(_, is_match)| **is_match);
        let rarity: f64 = matched_terms
            .map(|(frequency, _)| 1.0 / (*frequency as f64 + 1.0).ln_1p())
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
    Ok(())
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
