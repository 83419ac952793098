use fondmap_captions::{Caption, Context, MIN_CHECKED_CONFIDENCE, select_places};
use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::{Point, split_words};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

const PORTO: Point = Point {
    lat: 41.15,
    lng: -8.61,
};
const NORTH_PORTO: Point = Point {
    lat: 41.18,
    lng: -8.61,
};
const TOKYO: Point = Point {
    lat: 35.68,
    lng: 139.69,
};

#[derive(Debug, Default, PartialEq)]
struct Outcome {
    checked: Vec<String>,
    unchecked: Vec<String>,
    unresolved: Vec<String>,
}

fn build_venue(name: &str, point: Point) -> Entry {
    Entry {
        id: name.to_owned(),
        kind: Kind::Venue,
        names: vec![name.to_owned()],
        address: None,
        category: None,
        point,
        importance: 0.15,
    }
}

/// Offers every entry for every phrase, with Porto and Tokyo as the known cities.
fn detect_among(text: &str, venues: &[Entry]) -> Outcome {
    let cities = [("Porto", PORTO), ("Tokyo", TOKYO)].map(|(name, point)| Entry {
        kind: Kind::Locality,
        importance: 0.8,
        ..build_venue(name, point)
    });
    let caption = Caption::parse(text);
    let find_cities = |name: &str| {
        Vec::from_iter(
            cities
                .iter()
                .filter(|city| split_words(&city.names[0]).concat() == name)
                .cloned(),
        )
    };
    let named_cities = caption
        .area_names
        .iter()
        .map(|name| find_cities(name.query.get_whole_name()))
        .collect();
    let context = Context::new(&caption, named_cities, &[], None, |_| None);
    let entries = vec![[venues, &cities].concat(); caption.phrases.len()];
    let selection = select_places(&caption, &context, &entries);

    let mut outcome = Outcome::default();
    for candidate in selection.candidates {
        let is_checked = candidate.confidence >= MIN_CHECKED_CONFIDENCE;
        let names = if is_checked {
            &mut outcome.checked
        } else {
            &mut outcome.unchecked
        };
        names.push(candidate.name.to_owned());
    }
    outcome.unresolved.extend(
        selection
            .unresolved
            .iter()
            .map(|unresolved| unresolved.name.to_owned()),
    );
    outcome
}

fn detect(text: &str, names: &[&str]) -> Outcome {
    detect_among(
        text,
        &Vec::from_iter(names.iter().map(|name| build_venue(name, PORTO))),
    )
}

#[test]
fn finds_a_name_after_every_kind_of_marker() {
    for text in [
        "so good 📍Casa Guedes #porto",
        "📍: casa guedes",
        "Location: Casa Guedes",
        "Thanks @Casa Guedes for lunch",
        "lunch @casa_guedes",
        "lunch @casaguedesporto",
        "#CasaGuedes #porto",
        "We queued at Casa Guedes twice",
        "we queued at casa guedes twice",
        "אכלנו ב-Casa Guedes אתמול",
    ] {
        assert_eq!(
            detect(text, &["Casa Guedes"]).checked,
            ["Casa Guedes"],
            "{text}"
        );
    }
}

#[test]
fn reads_lists_with_or_without_line_breaks() {
    for text in [
        "Porto\n1. Gazela\n2. Lareira",
        "Porto: 1) Gazela 2) Lareira",
        "Porto 1. Gazela 2. Lareira",
        "Porto 1️⃣Gazela 2️⃣Lareira",
        "Porto • Gazela • Lareira",
    ] {
        assert_eq!(
            detect(text, &["Lareira", "Gazela"]).checked,
            ["Gazela", "Lareira"],
            "{text}"
        );
    }
}

#[test]
fn strips_hebrew_prefixes() {
    assert_eq!(
        detect("טיילנו ובחוף הבונים שחינו", &["חוף הבונים"]).checked,
        ["חוף הבונים"]
    );
}

#[test]
fn place_type_can_be_moved_or_left_out() {
    for text in ["📍Majestic Cafe", "coffee at Majestic #porto"] {
        assert_eq!(
            detect(text, &["Café Majestic"]).checked,
            ["Café Majestic"],
            "{text}"
        );
    }
}

#[test]
fn other_place_type_is_another_place() {
    assert_eq!(
        detect("📍Hotel Majestic #porto", &["Café Majestic"]).checked,
        [""; 0]
    );
}

#[test]
fn ordinary_words_are_not_places() {
    let outcome = detect(
        "Sunset in Porto is the best view #sunset",
        &["Sunset", "Best View", "Porto"],
    );
    assert_eq!(outcome, Outcome::default());
}

#[test]
fn part_of_a_longer_name_is_unchecked() {
    let outcome = detect("📍Zorblat Taco Lab #porto", &["Taco Lab"]);
    assert_eq!(outcome.unchecked, ["Taco Lab"]);
    assert_eq!(outcome.unresolved, ["Zorblat Taco Lab"]);
}

#[test]
fn unknown_name_on_a_plain_line_is_unresolved() {
    let outcome = detect(
        "A weekend in Porto\nZorblat Taco Lab\nSave this for later!",
        &[],
    );
    assert_eq!(outcome.unresolved, ["Zorblat Taco Lab"]);
}

#[test]
fn plain_lines_beside_a_known_place_are_names_in_any_script() {
    let outcome = detect(
        "Best Porto Eats\nCasa Guedes\nzorblat\nחומוס אליהו\nwe ate so much",
        &["Casa Guedes"],
    );
    assert_eq!(outcome.unresolved, ["zorblat", "חומוס אליהו"]);
}

#[test]
fn namesake_in_another_city_leaves_the_name_unresolved() {
    let expected = Outcome {
        unresolved: vec!["Casa Guedes".to_owned()],
        ..Outcome::default()
    };
    assert_eq!(detect("📍Casa Guedes #tokyo", &["Casa Guedes"]), expected);
}

#[test]
fn chain_is_unchecked_until_an_address_selects_a_branch() {
    let branch = Entry {
        address: Some("Rua Nova 5".to_owned()),
        ..build_venue("Brasão", PORTO)
    };
    let branches = [branch, build_venue("Brasão", NORTH_PORTO)];
    assert_eq!(
        detect_among("📍Brasão #porto", &branches).unchecked,
        ["Brasão"]
    );
    assert_eq!(
        detect_among("📍Brasão Rua Nova 5 #porto", &branches).checked,
        ["Brasão"]
    );
}

#[test]
fn pinned_city_is_only_the_setting() {
    assert_eq!(detect("📍Porto", &[]), Outcome::default());
}

#[test]
fn pinned_city_above_its_venues_is_only_a_heading() {
    let outcome = detect("📍Porto\n- Casa Guedes\n📍Tokyo", &["Casa Guedes"]);
    assert_eq!(outcome.checked, ["Casa Guedes", "Tokyo"]);
}

#[test]
fn list_of_towns_is_a_list_of_places() {
    assert_eq!(detect("1. Porto 2. Tokyo", &[]).checked, ["Porto", "Tokyo"]);
}

#[test]
fn repeated_name_is_one_candidate() {
    assert_eq!(
        detect("📍Casa Guedes #casaguedes", &["Casa Guedes"]).checked,
        ["Casa Guedes"]
    );
}

#[test]
fn places_after_the_twentieth_are_unresolved() {
    let names = Vec::from_iter(
        ('a'..='v').map(|letter| format!("Tasca {}", letter.to_uppercase().to_string().repeat(4))),
    );
    let text = format!("📍{}", names.join(" 📍"));
    let outcome = detect(&text, &Vec::from_iter(names.iter().map(String::as_str)));
    assert_eq!(outcome.checked, names[..20]);
    assert_eq!(outcome.unresolved, names[20..]);
}

#[test]
fn links_and_email_addresses_hold_no_names() {
    let outcome = detect(
        "https://example.com/casa-guedes or ana@Example.com",
        &["Casa Guedes"],
    );
    assert_eq!(outcome, Outcome::default());
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn no_caption_panics(text in "(📍|#|@|1\\. |2️⃣|\n|- |: | |&|'|at |The |and |Rua |12 |Porto|Casa Guedes|ב|חוף|www\\.|\\PC){0,40}") {
        let outcome = detect(&text, &["Casa Guedes"]);
        prop_assert!(outcome.unresolved.iter().all(|name| text.contains(name)));
    }
}
