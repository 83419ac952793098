//! Compares the assistant's cards with those of plain full-text search, on labelled requests.

use std::collections::HashMap;
use std::path::{Path, PathBuf};

use fondmap_dev::database::{
    connect_to_maintenance_database, create_and_migrate_database, get_database_url,
};
use fondmap_search::hebrew::contains_letter;
use fondmap_server::assistant::{FrequencyCounter, find_matches};
use fondmap_server::db;
use fondmap_server::geocoding::{ImportMode, import_gazetteer};
use fondmap_server::models::viewer::Viewer;
use serde::Deserialize;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::notes::{Note, format_key, publish_notes, read_notes};

/// The baseline reads the same fields as the assistant.
const CREATE_BASELINE_SQL: &str = "CREATE TABLE baseline AS
    SELECT id, to_tsvector('english', concat_ws(' ', name, category, address, note)) AS terms
    FROM places";
const SEARCH_BASELINE_SQL: &str = "SELECT id
    FROM baseline, websearch_to_tsquery('english', $1) query
    WHERE terms @@ query ORDER BY ts_rank(terms, query) DESC, id LIMIT 5";

const SYSTEMS: [&str; 2] = ["assistant", "baseline"];

#[derive(Deserialize)]
struct LabelledRequest {
    text: String,
    model_labelled_relevant: Vec<String>,
    model_labelled_irrelevant: Vec<String>,
}

impl LabelledRequest {
    /// `None` when the place has no label.
    fn get_relevance(&self, key: &String) -> Option<bool> {
        let is_relevant = self.model_labelled_relevant.contains(key);
        (is_relevant || self.model_labelled_irrelevant.contains(key)).then_some(is_relevant)
    }
}

struct Card<'a> {
    system: &'static str,
    request: &'a LabelledRequest,
    note: &'a Note,
    key: String,
    is_relevant: Option<bool>,
}

pub async fn evaluate_requests(
    request_file: &Path,
    notes_directory: &Path,
    gazetteer_files: Vec<PathBuf>,
    verbose: bool,
) -> anyhow::Result<()> {
    let requests: Vec<LabelledRequest> = std::fs::read_to_string(request_file)?
        .lines()
        .map(serde_json::from_str)
        .collect::<Result<_, _>>()?;
    let notes = read_notes(notes_directory)?;
    let cards = with_temporary_database(async |pool| {
        import_gazetteer(pool, gazetteer_files, ImportMode::Merge, |_| {}).await?;
        publish_notes(pool, &notes).await?;
        sqlx::query(CREATE_BASELINE_SQL).execute(pool).await?;
        collect_cards(pool, &requests, &notes).await
    })
    .await?;

    for request in &requests {
        print_cards(request, &cards, verbose);
    }
    println!("{} requests on {} notes", requests.len(), notes.len());
    print_totals(&cards);
    Ok(())
}

async fn with_temporary_database<T>(
    run: impl AsyncFnOnce(&PgPool) -> anyhow::Result<T>,
) -> anyhow::Result<T> {
    let name = format!("fondmap_evaluation_{}", Uuid::new_v4().simple());
    let options = get_database_url()
        .parse::<PgConnectOptions>()?
        .database(&name);
    create_and_migrate_database(&options).await?;
    let pool = db::connect(options.clone(), 4).await?;
    let result = run(&pool).await;
    pool.close().await;
    sqlx::raw_sql(AssertSqlSafe(format!("DROP DATABASE {name} WITH (FORCE)")))
        .execute(&mut connect_to_maintenance_database(&options).await?)
        .await?;
    result
}

async fn collect_cards<'a>(
    pool: &PgPool,
    requests: &'a [LabelledRequest],
    notes: &'a HashMap<Uuid, Note>,
) -> anyhow::Result<Vec<Card<'a>>> {
    let mut cards = Vec::new();
    let counter = FrequencyCounter::default();
    for request in requests {
        let matches = find_matches(pool, &counter, &Viewer::default(), &request.text, None).await?;
        let baseline_ids = sqlx::query_scalar(SEARCH_BASELINE_SQL)
            .bind(&request.text)
            .fetch_all(pool)
            .await?;
        for (system, ids) in SYSTEMS
            .into_iter()
            .zip([matches.ranking.place_ids, baseline_ids])
        {
            cards.extend(ids.into_iter().map(|id| Card {
                system,
                request,
                note: &notes[&id],
                key: format_key(id),
                is_relevant: request.get_relevance(&format_key(id)),
            }));
        }
    }
    Ok(cards)
}

/// Prints the cards without a label in key order and without their system, so that labelling is
/// blind. `verbose` adds the assistant's card count and its irrelevant cards.
fn print_cards(request: &LabelledRequest, cards: &[Card], verbose: bool) {
    let is_assistant = |card: &Card| card.system == SYSTEMS[0];
    let mut cards = Vec::from_iter(
        cards
            .iter()
            .filter(|card| card.request.text == request.text),
    );
    if verbose {
        let card_count = cards.iter().filter(|card| is_assistant(card)).count();
        println!("{} ({card_count} cards)", request.text);
    }
    cards.retain(|card| match card.is_relevant {
        Some(is_relevant) => verbose && !is_relevant && is_assistant(card),
        None => true,
    });
    cards.sort_by_key(|card| &card.key);
    cards.dedup_by_key(|card| &card.key);
    if !verbose && !cards.is_empty() {
        println!("{}", request.text);
    }
    for card in cards {
        let label = card.is_relevant.map_or("unlabelled", |_| "irrelevant");
        let Note {
            name,
            note,
            category,
            ..
        } = card.note;
        let city = card.note.city.as_deref().unwrap_or_default();
        println!("  {label} {} [{category}, {city}] {name}: {note}", card.key);
    }
}

fn print_totals(cards: &[Card]) {
    type IsInGroup = fn(&Card) -> bool;
    let groups: [(&str, IsInGroup); 4] = [
        ("All", |_| true),
        ("English request", |card| {
            !contains_letter(&card.request.text)
        }),
        ("Hebrew request, English note", |card| {
            contains_letter(&card.request.text) && !contains_letter(&card.note.note)
        }),
        ("Hebrew request, Hebrew note", |card| {
            contains_letter(&card.request.text) && contains_letter(&card.note.note)
        }),
    ];
    for (group, is_in_group) in groups {
        for system in SYSTEMS {
            let cards = cards
                .iter()
                .filter(|card| card.system == system && is_in_group(card));
            let relevant_cards = cards.clone().filter(|card| card.is_relevant == Some(true));
            let label = format!("{group}, relevant cards of the {system}");
            match cards.count() {
                0 => println!("{label}: no cards"),
                card_count => crate::print_share(&label, relevant_cards.count(), card_count),
            }
        }
    }
    let unlabelled_cards = cards.iter().filter(|card| card.is_relevant.is_none());
    println!(
        "Unlabelled cards, counted as irrelevant: {}",
        unlabelled_cards.count()
    );
}
