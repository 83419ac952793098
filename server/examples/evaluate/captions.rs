use std::path::Path;

use anyhow::{Context, ensure};
use fondmap_captions::{Caption, MIN_CHECKED_CONFIDENCE};
use fondmap_gazetteer::Entry;
use fondmap_search::{NameQuery, split_words};
use fondmap_server::geocoding::{LocatedPlace, detect_places};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use sqlx::PgPool;

use crate::{build_venue, load_venues, print_share};

#[derive(Deserialize)]
struct LabelledCaption {
    caption: String,
    places: Vec<Label>,
}

#[derive(Deserialize)]
struct Label {
    name: String,
    /// Every gazetteer entry that counts as this place.
    ids: Vec<String>,
}

#[derive(Deserialize)]
struct NamedCaption {
    caption: String,
    model_labelled_venue: Option<String>,
}

pub async fn evaluate_detection(pool: &PgPool, path: &Path, verbose: bool) -> anyhow::Result<()> {
    let (mut checked_count, mut correct_count) = (0, 0);
    let (mut label_count, mut found_count, mut found_checked_count) = (0, 0, 0);
    for LabelledCaption { caption, places } in read_lines(path)? {
        let detection = detect_places(pool, &caption, None).await?;
        let is_checked = |candidate: &&LocatedPlace| candidate.confidence >= MIN_CHECKED_CONFIDENCE;
        let mut misses = Vec::new();
        let mut labelled_entries = Vec::new();
        for label in places {
            let entries = load_venues(pool, &label.ids).await?;
            ensure!(!entries.is_empty(), "the gazetteer lacks {:?}", label.ids);
            let matches = Vec::from_iter(
                detection
                    .candidates
                    .iter()
                    .filter(|candidate| is_one_of(candidate, &entries)),
            );
            label_count += 1;
            found_count += usize::from(!matches.is_empty());
            if matches.iter().any(is_checked) {
                found_checked_count += 1;
            } else {
                misses.push(format!("missed {}", label.name));
            }
            labelled_entries.extend(entries);
        }
        for candidate in detection.candidates.iter().filter(is_checked) {
            checked_count += 1;
            if is_one_of(candidate, &labelled_entries) {
                correct_count += 1;
            } else {
                misses.push(format!("wrong {}", candidate.name));
            }
        }
        if verbose && !(misses.is_empty() && detection.unresolved.is_empty()) {
            let candidates = Vec::from_iter(
                detection
                    .candidates
                    .iter()
                    .map(|place| (&place.name, place.confidence)),
            );
            println!(
                "{caption:?}\n  {misses:?}\n  {candidates:?}, unresolved {:?}",
                detection.unresolved
            );
        }
    }
    print_share(
        "checked candidates that are right",
        correct_count,
        checked_count,
    );
    print_share("named places found", found_count, label_count);
    print_share(
        "named places found and checked",
        found_checked_count,
        label_count,
    );
    Ok(())
}

/// An extracted name counts if it is the labelled venue's name, or either is a shorter form of the
/// other. No gazetteer is involved.
pub fn evaluate_extraction(path: &Path, verbose: bool) -> anyhow::Result<()> {
    let (mut venue_count, mut found_count, mut name_count, mut correct_count) = (0, 0, 0, 0);
    for NamedCaption {
        caption,
        model_labelled_venue,
    } in read_lines(path)?
    {
        let names = Caption::parse(&caption).list_names();
        let venue = model_labelled_venue.unwrap_or_default();
        let matching_count = names
            .iter()
            .filter(|name| is_form_of(name, &venue) || is_form_of(&venue, name))
            .count();
        name_count += names.len();
        correct_count += matching_count;
        venue_count += usize::from(!venue.is_empty());
        found_count += usize::from(matching_count > 0);
        if verbose && (matching_count < names.len() || (matching_count == 0 && !venue.is_empty())) {
            println!("{venue:?} {names:?}\n  {caption}");
        }
    }
    print_share("labelled venues extracted", found_count, venue_count);
    print_share(
        "extracted names that are the labelled venue",
        correct_count,
        name_count,
    );
    Ok(())
}

fn is_form_of(short_name: &str, name: &str) -> bool {
    let is_half_of_name =
        2 * split_words(short_name).concat().len() >= split_words(name).concat().len();
    is_half_of_name
        && NameQuery::parse(short_name)
            .is_some_and(|query| query.match_names(&[name], None).is_some())
}

fn is_one_of(candidate: &LocatedPlace, entries: &[Entry]) -> bool {
    let venue = build_venue(&candidate.name, candidate.lat, candidate.lng);
    entries.iter().any(|entry| {
        candidate.provider_place_id.as_ref() == Some(&entry.id) || entry.is_duplicate_of(&venue)
    })
}

fn read_lines<T: DeserializeOwned>(path: &Path) -> anyhow::Result<Vec<T>> {
    let text =
        std::fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))?;
    Ok(text
        .lines()
        .map(serde_json::from_str)
        .collect::<Result<_, _>>()?)
}
