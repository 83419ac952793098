//! Checks the link parsers against a table of links and against recorded replies.
//!
//! `cargo run -p fondmap-links --example check_recordings -- URL_CASES_TSV [SAMPLES_DIRECTORY]`
//!
//! The table's columns are `input`, `source_type`, `expected_lat`, `expected_lng`, `name_or_id`,
//! `needs_fetch` and `coordinate_kind`.

use std::{env, error::Error, fs, path::Path, process::ExitCode};

use fondmap_links::{
    Link, PlaceLink, PlaceReference, Position, find_link,
    pages::{google, instagram, parse_oembed, tiktok, youtube},
};
use serde_json::Value;

const TOLERANCE_DEGREES: f64 = 0.00001;

fn is_near(position: Option<Position>, lat: f64, lng: f64) -> bool {
    position.is_some_and(|p| {
        (p.lat - lat).abs() <= TOLERANCE_DEGREES && (p.lng - lng).abs() <= TOLERANCE_DEGREES
    })
}

fn format_name_or_id(place: &PlaceLink) -> String {
    match (&place.label, &place.reference) {
        (Some(label), _) => label.clone(),
        (None, Some(PlaceReference::GoogleFeature(id))) if id.cell_id == 0 => id.cid.to_string(),
        (None, Some(PlaceReference::GoogleFeature(id))) => id.to_string(),
        (None, Some(PlaceReference::GooglePlaceId(id) | PlaceReference::Page { id, .. })) => {
            id.clone()
        }
        (None, None) => String::new(),
    }
}

fn check_row(row: &str) -> bool {
    let columns: Vec<&str> = row.split('\t').collect();
    let [
        input,
        expected_type,
        lat,
        lng,
        expected_name,
        _,
        expected_kind,
        ..,
    ] = columns[..]
    else {
        return false;
    };
    let input = input.replace("\\n", "\n").replace("\\u200f", "\u{200f}");
    let (source_type, name, pin, viewport) = match find_link(&input).map(|shared| shared.link) {
        None => ("unsupported", String::new(), None, None),
        Some(Link::Place(place)) => (
            "map_place",
            format_name_or_id(&place),
            place.pin,
            place.viewport,
        ),
        Some(Link::List { id }) => ("map_list", id, None, None),
        Some(Link::CustomMap { id }) => ("custom_map", id, None, None),
        Some(Link::Post(post)) => ("social_post", post.id, None, None),
        Some(Link::Redirect { code, .. }) => ("redirect", code, None, None),
    };
    let is_position_expected = match (expected_kind, lat.parse(), lng.parse()) {
        ("pin", Ok(lat), Ok(lng)) => is_near(pin, lat, lng),
        ("viewport", Ok(lat), Ok(lng)) => pin.is_none() && is_near(viewport, lat, lng),
        _ => pin.is_none() && viewport.is_none(),
    };
    source_type == expected_type && name == expected_name && is_position_expected
}

/// Every redirect of one short link must name the same feature.
fn check_redirect_chains(json: &str) -> bool {
    let chains: Vec<Value> = serde_json::from_str(json).unwrap_or_default();
    let check_chain = |chain: &Value| {
        let redirects = chain["redirects"].as_array().into_iter().flatten();
        let links: Vec<_> = redirects
            .map(|redirect| Some(find_link(redirect["location"].as_str()?)?.link))
            .collect();
        matches!(links.first(), Some(Some(Link::Place(_))))
            && links.iter().all(|link| *link == links[0])
    };
    !chains.is_empty() && chains.iter().all(check_chain)
}

fn check_samples(directory: &Path) -> Result<Vec<(String, bool)>, Box<dyn Error>> {
    fn parse_player(json: &str) -> Option<String> {
        Some(youtube::parse_watch_page(&format!("var ytInitialPlayerResponse = {json};"))?.text)
    }
    type SampleCheck = fn(&str) -> bool;
    let checks: [(&str, SampleCheck); 14] = [
        ("google-list/getlist-3-of-64.txt", |body| {
            google::parse_list(body).is_some_and(|list| {
                (list.places.len(), list.missing_count) == (3, 61)
                    && list.places[0].note.as_deref() == Some("Uni ramen")
                    && is_near(list.places[2].pin, 35.6678347, 139.7500377)
            })
        }),
        ("google-list/getlist-no-entries.txt", |body| {
            google::parse_list(body)
                .is_some_and(|list| list.places.is_empty() && list.missing_count == 64)
        }),
        ("google-list/getlist-error-2.txt", |body| {
            google::parse_list(body).is_none()
        }),
        ("google-list/getlist-error-4.txt", |body| {
            google::parse_list(body).is_none()
        }),
        ("google-place/page-2024-with-place.html", |body| {
            google::parse_place_page(body)
                .place
                .is_some_and(|place| is_near(place.pin, -41.2960571, 174.7943104))
        }),
        ("google-place/page-2026-generic.html", |body| {
            let page = google::parse_place_page(body);
            page.place.is_none() && page.preview_path.is_some()
        }),
        ("google-place/preview-place-trimmed.txt", |body| {
            google::parse_place_preview(body)
                .is_some_and(|place| is_near(place.pin, 12.9121263, 77.6499775))
        }),
        ("google-place/redirect-chains.json", check_redirect_chains),
        ("instagram/embed-unavailable.html", |body| {
            instagram::parse_embed_page(body).is_none()
        }),
        ("tiktok/oembed.json", |body| {
            parse_oembed(body).is_some_and(|post| post.text.starts_with("Nuestro #"))
        }),
        ("tiktok/video-page.html", |body| {
            tiktok::parse_video_page(body).is_some_and(|post| post.text.ends_with("#QuédateEnCasa"))
        }),
        ("youtube/oembed.json", |body| {
            parse_oembed(body).is_some_and(|post| post.text.starts_with("Introducing"))
        }),
        ("youtube/player-ok.json", |body| {
            parse_player(body).is_some_and(|text| text.contains("\nWelcome to"))
        }),
        ("youtube/player-unavailable.json", |body| {
            parse_player(body).is_none()
        }),
    ];
    checks
        .iter()
        .map(|(path, check)| {
            Ok((
                path.to_string(),
                check(&fs::read_to_string(directory.join(path))?),
            ))
        })
        .collect()
}

/// Prints each failure and the totals, and returns whether all passed.
fn report_results(title: &str, results: &[(String, bool)]) -> bool {
    let failures: Vec<_> = results.iter().filter(|(_, is_passed)| !is_passed).collect();
    for (name, _) in &failures {
        println!("FAILED {name}");
    }
    println!(
        "{title}: {} of {} passed",
        results.len() - failures.len(),
        results.len()
    );
    failures.is_empty()
}

fn main() -> Result<ExitCode, Box<dyn Error>> {
    let mut arguments = env::args().skip(1);
    let table = fs::read_to_string(
        arguments
            .next()
            .ok_or("usage: check_recordings URL_CASES_TSV [SAMPLES_DIRECTORY]")?,
    )?;
    let row_results: Vec<_> = table
        .lines()
        .skip(1)
        .map(|row| (row.to_owned(), check_row(row)))
        .collect();
    let mut is_passed = report_results("links", &row_results);
    if let Some(directory) = arguments.next() {
        is_passed &= report_results("recordings", &check_samples(Path::new(&directory))?);
    }
    Ok(if is_passed {
        ExitCode::SUCCESS
    } else {
        ExitCode::FAILURE
    })
}
