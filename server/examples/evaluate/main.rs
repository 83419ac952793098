//! Measures the geocoder and place detection on the gazetteer in the database at DATABASE_URL,
//! and the assistant in a temporary database on the same server.

mod assistant;
mod captions;
mod geocoder;
mod notes;

use std::path::PathBuf;

use clap::{Parser, Subcommand};
use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::Point;
use fondmap_server::config::Variables;
use fondmap_server::db;
use sqlx::PgPool;

#[derive(Parser)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
    /// Print every miss.
    #[arg(long, global = true)]
    verbose: bool,
}

#[derive(Subcommand)]
enum Command {
    /// Search for random venues by their name, in lower case, and with a typo.
    Geocoder {
        #[arg(long, default_value_t = 500)]
        count: i64,
        #[arg(long, default_value_t = 1)]
        seed: u64,
        /// The bias point is up to this far from the venue along each axis.
        #[arg(long, default_value_t = 2000.0)]
        bias_meters: f64,
    },
    /// Locate random venues from their name and address, as one imported list.
    List {
        #[arg(long, default_value_t = 2000)]
        count: i64,
    },
    /// Detect places in labelled captions, such as evaluation/captions-tuning.jsonl.
    Captions { file: PathBuf },
    /// Count the venue names extracted from captions with a `model_labelled_venue` field.
    Names { file: PathBuf },
    /// Answer labelled requests, such as evaluation/assistant-tuning.jsonl.
    Assistant {
        file: PathBuf,
        /// A directory of JSON Lines files with one place note a line.
        #[arg(long)]
        notes: PathBuf,
        /// A GeoNames file of the cities that requests can name.
        #[arg(long)]
        cities: PathBuf,
    },
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Arguments { command, verbose } = Arguments::parse();
    let connect =
        async || db::connect(Variables::from_environment().require("DATABASE_URL")?, 4).await;
    match command {
        Command::Geocoder {
            count,
            seed,
            bias_meters,
        } => {
            geocoder::evaluate_suggestions(&connect().await?, count, seed, bias_meters, verbose)
                .await
        }
        Command::List { count } => geocoder::evaluate_list(&connect().await?, count).await,
        Command::Captions { file } => {
            captions::evaluate_detection(&connect().await?, &file, verbose).await
        }
        Command::Names { file } => captions::evaluate_extraction(&file, verbose),
        Command::Assistant {
            file,
            notes,
            cities,
        } => assistant::evaluate_requests(&file, &notes, vec![cities], verbose).await,
    }
}

async fn load_venues(pool: &PgPool, ids: &[String]) -> sqlx::Result<Vec<Entry>> {
    type Row = (String, Vec<String>, Option<String>, f64, f64);
    let rows: Vec<Row> = sqlx::query_as(
        "SELECT id, names, address, location[1], location[0] FROM gazetteer_entries
         WHERE id = ANY($1) ORDER BY id",
    )
    .bind(ids)
    .fetch_all(pool)
    .await?;
    let entries = rows
        .into_iter()
        .map(|(id, names, address, lat, lng)| Entry {
            id,
            names,
            address,
            ..build_venue("", lat, lng)
        });
    Ok(entries.collect())
}

fn build_venue(name: &str, lat: f64, lng: f64) -> Entry {
    Entry {
        id: String::new(),
        kind: Kind::Venue,
        names: vec![name.to_owned()],
        address: None,
        category: None,
        point: Point { lat, lng },
        importance: 0.0,
    }
}

fn print_share(label: &str, count: usize, total_count: usize) {
    let percent = 100.0 * count as f64 / total_count as f64;
    println!("{label}: {count} of {total_count} ({percent:.1}%)");
}
