//! Answers a description of a place with creators' places. `docs/assistant.md` explains the steps.

mod area;
mod ranking;

use fondmap_assistant::{Request, list_corrections, select_reason};
use fondmap_search::Point;
use sqlx::PgPool;

use crate::db;
use crate::models::assistant::{AssistantCard, AssistantReply, TextRange};
use crate::models::geo::Coordinates;
use crate::models::place::Place;
use crate::models::viewer::Viewer;
use crate::state::AppState;
use area::Area;
use ranking::Ranking;

/// A word is a typo when its correction is in this many times more places than the word itself.
const MIN_CORRECTION_RATIO: i64 = 50;

pub struct Matches {
    pub ranking: Ranking,
    /// `None` when the text asks for nothing.
    request: Option<Request>,
    destination: Option<String>,
    text_without_destination: String,
}

pub async fn answer_request(
    state: &AppState,
    viewer: &Viewer,
    text: &str,
    position: Option<Coordinates>,
) -> sqlx::Result<AssistantReply> {
    let position = position.map(|position| Point {
        lat: position.lat(),
        lng: position.lng(),
    });
    let matches = find_matches(&state.pool, viewer, text, position).await?;
    let mut cards = Vec::new();
    if let Some(request) = &matches.request {
        let places = db::places::load_places(state, viewer, &matches.ranking.place_ids).await?;
        cards.extend(
            places
                .into_iter()
                .map(|place| build_card(request, place, position)),
        );
    }
    Ok(AssistantReply {
        cards,
        is_partial: matches.ranking.is_partial,
        destination: matches.destination,
        text_without_destination: matches.text_without_destination,
    })
}

/// A destination in `text` overrides `position` as the area to search.
pub async fn find_matches(
    pool: &PgPool,
    viewer: &Viewer,
    text: &str,
    position: Option<Point>,
) -> sqlx::Result<Matches> {
    let (area, destination, text_without_destination) =
        match area::find_destination(pool, text).await? {
            Some(found) => (found.area, Some(found.name), found.remaining_text),
            None => (
                position.map_or(Area::World, Area::Around),
                None,
                text.to_owned(),
            ),
        };
    let request = Request::parse(&correct_typos(pool, &text_without_destination).await?)
        .or_else(|| destination.is_some().then(Request::for_sightseeing));
    let ranking = match &request {
        Some(request) => ranking::find_best_places(pool, viewer, request, &area, position).await?,
        None => Ranking::default(),
    };
    Ok(Matches {
        ranking,
        request,
        destination,
        text_without_destination,
    })
}

async fn correct_typos(pool: &PgPool, text: &str) -> sqlx::Result<String> {
    let mut corrected_text = text.to_owned();
    // From the last to the first, so that earlier ranges stay valid.
    for correction in list_corrections(text).into_iter().rev() {
        let conditions = [correction.typed_condition, correction.replacement_condition];
        let counts = db::assistant::count_frequencies(pool, &conditions).await?;
        if counts[0] * MIN_CORRECTION_RATIO <= counts[1] {
            corrected_text.replace_range(correction.range, correction.replacement);
        }
    }
    Ok(corrected_text)
}

fn build_card(request: &Request, mut place: Place, position: Option<Point>) -> AssistantCard {
    let point = Point {
        lat: place.lat,
        lng: place.lng,
    };
    place.distance_meters =
        position.map(|position| position.measure_distance_meters(point).round());
    let reason = select_reason(request, &place.note);
    let highlights = reason.highlights.into_iter();
    AssistantCard {
        place_id: place.id,
        highlights: highlights
            .map(|range| TextRange::from_byte_range(reason.passage, range))
            .collect(),
        reason: reason.passage.to_owned(),
        place,
    }
}
