//! Chooses among the entries that a caption's phrases match, and derives each one's confidence.

use fondmap_gazetteer::{Entry, Kind, get_locality_radius_meters};
use fondmap_search::NameQuery;

use crate::caption::Caption;
use crate::clauses::Marker;
use crate::context::{Agreement, Context};
use crate::phrases::{Phrase, overlaps};
use crate::similarity::measure_similarity;
use crate::unresolved::{UnresolvedName, list_unresolved};

pub const MAX_CANDIDATE_COUNT: usize = 20;
/// The app checks a candidate from this confidence up.
pub const MIN_CHECKED_CONFIDENCE: f64 = 0.4;
const MIN_CONFIDENCE: f64 = 0.25;
/// A place that the text cannot tell from a namesake, or a name with words left over, is unchecked.
const DOUBTFUL_CONFIDENCE: f64 = 0.35;
const MIN_RANK_MARGIN: f64 = 0.04;
const SAME_SITE_METERS: f64 = 300.0;
const SAME_TRIP_METERS: f64 = 30_000.0;

#[derive(Debug)]
pub struct Candidate<'a> {
    pub entry: &'a Entry,
    /// The name of `entry` that the caption matched.
    pub name: &'a str,
    pub confidence: f64,
}

/// Both lists are in the caption's order.
#[derive(Debug)]
pub struct Selection<'a> {
    pub candidates: Vec<Candidate<'a>>,
    pub unresolved: Vec<UnresolvedName<'a>>,
}

#[derive(Clone, Copy)]
struct Match<'a> {
    phrase: &'a Phrase,
    entry: &'a Entry,
    name: &'a str,
    /// How well the text alone fits.
    text_score: f64,
    confidence: f64,
    /// Orders the matches of one stretch of text.
    rank: f64,
}

/// `entries` holds what was found for each of the caption's phrases, in their order.
pub fn select_places<'a>(
    caption: &'a Caption,
    context: &Context,
    entries: &'a [Vec<Entry>],
) -> Selection<'a> {
    let text_matches: Vec<Match> = caption
        .phrases
        .iter()
        .zip(entries)
        .flat_map(|(phrase, entries)| {
            entries
                .iter()
                .filter_map(move |entry| match_text(context, phrase, entry))
        })
        .collect();
    let mut matches: Vec<Match> = text_matches
        .iter()
        .map(|found| weigh_location(caption, context, *found, &text_matches))
        .filter(|found| found.confidence >= MIN_CONFIDENCE)
        .collect();
    matches.sort_by(|first, second| second.rank.total_cmp(&first.rank));

    let mut selected: Vec<Match> = Vec::new();
    for found in &matches {
        if !selected
            .iter()
            .any(|other| overlaps(&other.phrase.range, &found.phrase.range))
        {
            let limit = if is_ambiguous(found, &matches) {
                DOUBTFUL_CONFIDENCE
            } else {
                1.0
            };
            selected.push(Match {
                confidence: found.confidence.min(limit),
                ..*found
            });
        }
    }
    let checked_phrases: Vec<&Phrase> = selected
        .iter()
        .filter(|found| found.confidence >= MIN_CHECKED_CONFIDENCE)
        .map(|found| found.phrase)
        .collect();
    let mut unresolved = list_unresolved(caption, context, &checked_phrases);
    remove_context_localities(&mut selected);

    selected.sort_by(|first, second| second.confidence.total_cmp(&first.confidence));
    let mut distinct: Vec<Match> = Vec::new();
    for found in selected {
        if !distinct
            .iter()
            .any(|other| other.entry.is_duplicate_of(found.entry))
        {
            distinct.push(found);
        }
    }
    let excess = distinct.split_off(distinct.len().min(MAX_CANDIDATE_COUNT));
    let checked_excess = excess
        .iter()
        .filter(|found| found.confidence >= MIN_CHECKED_CONFIDENCE);
    unresolved.extend(checked_excess.map(|found| UnresolvedName {
        name: found.name,
        address: None,
    }));
    distinct.sort_by_key(|found| found.phrase.range.start);
    let candidates = distinct.iter().map(
        |&Match {
             entry,
             name,
             confidence,
             ..
         }| Candidate {
            entry,
            name,
            confidence,
        },
    );
    Selection {
        candidates: candidates.collect(),
        unresolved,
    }
}

fn match_text<'a>(context: &Context, phrase: &'a Phrase, entry: &'a Entry) -> Option<Match<'a>> {
    let similarities = entry
        .names
        .iter()
        .rev()
        .map(|name| (name, measure_similarity(phrase, name)));
    let (name, similarity) = similarities.max_by(|first, second| first.1.total_cmp(&second.1))?;
    let is_listed = phrase.is_name
        && matches!(
            phrase.marker,
            Marker::Pin | Marker::NumberedItem | Marker::BulletItem
        );
    let kind_weight = match entry.kind {
        Kind::Locality if is_listed && similarity == 1.0 && !context.is_country(&phrase.range) => {
            1.0
        }
        _ if context.is_area(&phrase.range) => return None,
        Kind::Venue => 1.0,
        Kind::Feature if phrase.is_name => 0.7,
        Kind::Street if is_listed && similarity == 1.0 => 0.7,
        _ => return None,
    };
    let mut text_score = phrase.evidence * similarity * kind_weight;
    if !phrase
        .surplus_words
        .iter()
        .all(|word| context.is_area_word(word))
    {
        text_score = text_score.min(DOUBTFUL_CONFIDENCE);
    }
    (text_score >= MIN_CONFIDENCE).then_some(Match {
        phrase,
        entry,
        name,
        text_score,
        confidence: 0.0,
        rank: 0.0,
    })
}

fn weigh_location<'a>(
    caption: &Caption,
    context: &Context,
    found: Match<'a>,
    all_matches: &[Match],
) -> Match<'a> {
    let Match { phrase, entry, .. } = found;
    let is_near_another = || {
        all_matches.iter().any(|other| {
            other.text_score >= 0.6
                && !overlaps(&other.phrase.range, &phrase.range)
                && other.entry.point.measure_distance_meters(entry.point) <= SAME_TRIP_METERS
        })
    };
    let is_rare_name = found.name.contains(' ') || entry.importance >= 0.4;
    let location_weight = match context.get_agreement(entry, &phrase.range) {
        Agreement::City => 1.0,
        Agreement::Region => 0.85,
        // A listed town is no less likely for being far from the other towns.
        _ if entry.kind == Kind::Locality => 0.8,
        Agreement::Unknown if is_near_another() => 0.85,
        Agreement::Unknown if is_rare_name => 0.8,
        Agreement::Unknown => 0.5,
        Agreement::Contradicted if is_near_another() => 0.5,
        Agreement::Contradicted => 0.25,
    };
    let is_at_address = caption.addresses.iter().any(|range| {
        let query = NameQuery::parse(&caption.text[range.clone()]);
        query.is_some_and(|query| query.match_names(&[""], entry.address.as_deref()).is_some())
    });
    let confidence = if is_at_address {
        (found.text_score + 0.2).min(1.0)
    } else {
        found.text_score * location_weight
    };
    let rank = confidence
        + 0.05 * phrase.query.get_words().len() as f64
        + 0.2 * f64::from(entry.importance)
        + 0.2 * f64::from(is_at_address);
    Match {
        confidence,
        rank,
        ..found
    }
}

/// Returns whether the same text fits another place about as well, as the name of a chain does.
fn is_ambiguous(found: &Match, matches: &[Match]) -> bool {
    matches.iter().any(|other| {
        other.phrase.range == found.phrase.range
            && found.rank - other.rank < MIN_RANK_MARGIN
            && other.entry.point.measure_distance_meters(found.entry.point) > SAME_SITE_METERS
            && !other.entry.is_duplicate_of(found.entry)
    })
}

/// A pinned town is a place to save among other towns. Alone, or with venues in it, it only says
/// where the post is from.
fn remove_context_localities(selected: &mut Vec<Match>) {
    let (towns, venues): (Vec<Match>, Vec<Match>) = selected
        .iter()
        .partition(|found| found.entry.kind == Kind::Locality);
    selected.retain(|Match { entry, phrase, .. }| {
        if entry.kind != Kind::Locality || phrase.marker != Marker::Pin {
            return true;
        }
        let is_far = |other: &Match| {
            entry.point.measure_distance_meters(other.entry.point)
                > get_locality_radius_meters(entry.importance)
        };
        towns.iter().any(is_far) && venues.iter().all(is_far)
    });
}
