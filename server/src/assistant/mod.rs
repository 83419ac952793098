//! Answers a description of a place with creators' places. `docs/assistant.md` explains the steps.

mod area;
mod frequencies;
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
pub use frequencies::FrequencyCounter;
use ranking::Ranking;

/// A word is a typo when its correction is in this many times more places than the word itself.
const MIN_CORRECTION_RATIO: i32 = 50;

pub struct Matches {
    pub ranking: Ranking,
    /// `None` when the text asks for nothing.
    request: Option<Request>,
    destination: Option<String>,
    text_without_destination: String,
}

/// Finds the cards and logs the request.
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
    let AppState {
        pool,
        frequency_counter,
        ..
    } = state;
    let matches = find_matches(pool, frequency_counter, viewer, text, position).await?;
    let place_ids = &matches.ranking.place_ids;
    // The results of a near-me request would reveal where its user was.
    let logged_user_id = viewer.user_id().filter(|_| position.is_none());
    let (places, ()) = tokio::try_join!(
        db::places::load_places(state, viewer, place_ids),
        db::assistant::insert_query(pool, logged_user_id, text, place_ids),
    )?;
    let cards = matches.request.map_or_else(Vec::new, |request| {
        let places = places.into_iter();
        places
            .map(|place| build_card(&request, place, position))
            .collect()
    });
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
    counter: &FrequencyCounter,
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
    let request = Request::parse(&correct_typos(pool, counter, &text_without_destination).await?)
        .or_else(|| destination.is_some().then(Request::for_sightseeing));
    let ranking = match &request {
        Some(request) => {
            ranking::find_best_places(pool, counter, viewer, request, &area, position).await?
        }
        None => Ranking::default(),
    };
    Ok(Matches {
        ranking,
        request,
        destination,
        text_without_destination,
    })
}

async fn correct_typos(
    pool: &PgPool,
    counter: &FrequencyCounter,
    text: &str,
) -> sqlx::Result<String> {
    let corrections = list_corrections(text);
    let lexemes = corrections
        .iter()
        .flat_map(|correction| [&correction.typed_lexeme, &correction.replacement_lexeme]);
    let frequencies = counter.count_places(pool, lexemes).await?;
    let mut corrected_text = text.to_owned();
    // From the last to the first, so that earlier ranges stay valid.
    for correction in corrections.iter().rev() {
        let min_frequency = frequencies[&correction.typed_lexeme] * MIN_CORRECTION_RATIO;
        if frequencies[&correction.replacement_lexeme] >= min_frequency {
            corrected_text.replace_range(correction.range.clone(), correction.replacement);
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
