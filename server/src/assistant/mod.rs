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

/// A word is a typo when its correction is in this many times more places than the word itself.
const MIN_CORRECTION_RATIO: i64 = 50;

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
    let destination = area::find_destination(&state.pool, text).await?;
    let mut reply = AssistantReply {
        cards: Vec::new(),
        destination: destination
            .as_ref()
            .map(|destination| destination.name.clone()),
        text_without_destination: text.to_owned(),
    };
    let area = match destination {
        Some(destination) => {
            reply.text_without_destination = destination.remaining_text;
            destination.area
        }
        None => position.map_or(Area::World, Area::Around),
    };
    let corrected_text = correct_typos(&state.pool, &reply.text_without_destination).await?;
    let Some(request) = Request::parse(&corrected_text) else {
        return Ok(reply);
    };

    let place_ids =
        ranking::find_best_places(&state.pool, viewer, &request, &area, position).await?;
    let places = db::places::load_places(state, viewer, &place_ids).await?;
    reply.cards = places
        .into_iter()
        .map(|place| build_card(&request, place, position))
        .collect();
    Ok(reply)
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
