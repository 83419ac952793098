mod seed;

use std::net::{SocketAddr, TcpListener};
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use fondmap_dev::database::{create_and_migrate_database, get_database_url};
use fondmap_dev::fake_store::create_fake_stores;
use fondmap_dev::fixture_link_fetcher::FixtureLinkFetcher;
use fondmap_dev::local_s3::LocalS3;
use fondmap_dev::mail_sink::{MailSink, Message};
use fondmap_dev::variables::build_variables;
use fondmap_server::config::Config;
use fondmap_server::geocoding::{ImportMode, import_gazetteer};
use fondmap_server::state::AppState;
use fondmap_server::{startup, telemetry};

/// The Fondmap server with local stand-ins for its external services. `npm run dev` starts it in
/// the repository root.
#[derive(Parser)]
struct Arguments {
    #[arg(long)]
    api_address: SocketAddr,
    /// Where the mail sink serves `GET /messages`.
    #[arg(long)]
    mail_address: SocketAddr,
    /// Holds the S3 objects of the database at DATABASE_URL.
    #[arg(long)]
    data_directory: PathBuf,
    /// An OpenStreetMap extract to merge into the gazetteer.
    #[arg(long)]
    osm_file: Option<PathBuf>,
    /// Leave an empty database empty.
    #[arg(long)]
    skip_seed: bool,
    /// Serve HTTP only, and leave the jobs to another process on the same database.
    #[arg(long)]
    skip_jobs: bool,
    /// Do not print mail, so that the output is the server's log alone.
    #[arg(long)]
    quiet_mail: bool,
    /// Replaces one of the server's configuration variables.
    #[arg(long = "set", value_name = "NAME=VALUE")]
    assignments: Vec<String>,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    telemetry::init_logging(std::io::stdout);
    let s3 = LocalS3::start(&arguments.data_directory).await?;
    let mail_sink = start_mail_sink(arguments.mail_address, arguments.quiet_mail).await?;

    let public_url = format!("http://{}", arguments.api_address);
    let mut variables = build_variables(&get_database_url(), &public_url, &s3, &mail_sink);
    variables
        .set("BIND_ADDRESS", arguments.api_address)
        .set("PAGE_FONT_DIRECTORY", "node_modules/@expo-google-fonts");
    for assignment in &arguments.assignments {
        let (name, value) = assignment
            .split_once('=')
            .with_context(|| format!("--set must be NAME=VALUE, got {assignment}"))?;
        variables.set(name, value);
    }
    let config = Config {
        stores: create_fake_stores(),
        ..Config::from_variables(&variables)?
    };
    create_and_migrate_database(&config.database).await?;
    let mut state = AppState::connect(config).await?;
    state.link_fetcher = Arc::new(FixtureLinkFetcher::load("dev/seed/links".as_ref())?);

    if !arguments.skip_seed {
        seed::seed_if_empty(&state).await?;
    }
    if let Some(osm_file) = arguments.osm_file {
        println!("Loading {} into the gazetteer.", osm_file.display());
        import_gazetteer(&state.pool, vec![osm_file], ImportMode::Merge, |_| {}).await?;
    }
    if arguments.skip_jobs {
        let listener = TcpListener::bind(arguments.api_address)?;
        // Nothing cancels the shutdown token; a signal ends the process.
        let server = startup::start_http_server(Arc::new(state), listener, Default::default())?;
        return Ok(server.await?);
    }
    startup::serve(state).await
}

async fn start_mail_sink(address: SocketAddr, is_quiet: bool) -> anyhow::Result<MailSink> {
    let listener =
        TcpListener::bind(address).with_context(|| format!("cannot listen on {address}"))?;
    let mail_sink = MailSink::start(move |message| {
        if !is_quiet {
            print_message(message);
        }
    })
    .await?;
    tokio::spawn(mail_sink.serve_http(listener)?);
    Ok(mail_sink)
}

fn print_message(message: &Message) {
    println!(
        "\nMail to {}: {}\n{}\n",
        message.to,
        message.subject,
        message.text.trim()
    );
}
