use std::path::PathBuf;

use clap::{Parser, Subcommand};
use fondmap_server::config::{Config, Variables};
use fondmap_server::geocoding::{ImportMode, import_gazetteer};
use fondmap_server::moderation_commands::ModerationCommand;
use fondmap_server::state::AppState;
use fondmap_server::{db, openapi, startup, telemetry};
use sqlx::ConnectOptions;
use sqlx::postgres::PgConnectOptions;

/// The Fondmap API server. It is configured through environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API and run background jobs until SIGINT or SIGTERM.
    Serve,
    /// Apply pending migrations to the database at DATABASE_URL.
    Migrate,
    /// Load OpenStreetMap extracts (.osm.pbf) and GeoNames files into the geocoder's gazetteer.
    ImportGazetteer {
        #[arg(required = true)]
        files: Vec<PathBuf>,
        /// Also delete the entries that are in none of the files.
        #[arg(long)]
        replace: bool,
    },
    /// Rebuild the search index of users, maps and places.
    Reindex,
    /// Write the OpenAPI document to a file.
    Openapi { output_file: PathBuf },
    #[command(flatten)]
    Moderation(ModerationCommand),
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    telemetry::init_logging(std::io::stderr);
    let variables = Variables::from_environment();
    match arguments.command {
        Command::Serve => {
            let state = AppState::connect(Config::from_variables(&variables)?).await?;
            startup::serve(state).await
        }
        Command::Migrate => db::run_migrations(&connect_database(&variables).await?).await,
        Command::ImportGazetteer { files, replace } => {
            let pool = connect_database(&variables).await?;
            db::check_migrations(&pool).await?;
            let mode = if replace {
                ImportMode::Replace
            } else {
                ImportMode::Merge
            };
            let summary =
                import_gazetteer(&pool, files, mode, |progress| eprintln!("{progress}")).await?;
            println!(
                "imported {} entries, deleted {}",
                summary.entry_count, summary.deleted_count
            );
            Ok(())
        }
        Command::Reindex => {
            Ok(db::search_index::rebuild_index(&connect_database(&variables).await?).await?)
        }
        Command::Moderation(command) => {
            command
                .run(&connect_database(&variables).await?, &mut std::io::stdout())
                .await
        }
        Command::Openapi { output_file } => {
            Ok(std::fs::write(output_file, openapi::render_document()?)?)
        }
    }
}

/// Operator commands need the database and no other configuration. Their bulk statements are
/// expected to be slow, so SQLx does not warn of them.
async fn connect_database(variables: &Variables) -> anyhow::Result<sqlx::PgPool> {
    let options: PgConnectOptions = variables.require("DATABASE_URL")?;
    db::connect(options.disable_statement_logging(), 4).await
}
