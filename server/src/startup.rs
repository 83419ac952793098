//! Starts the HTTP server and the job workers.

use std::net::TcpListener;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::middleware::{Compress, DefaultHeaders, from_fn};
use actix_web::{App, HttpResponse, HttpServer, web};
use anyhow::Context;
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::AppExt;

use crate::error::{ApiError, ApiResult};
use crate::http::admission::admit_request;
use crate::http::input::MAX_JSON_BYTES;
use crate::state::AppState;
use crate::{jobs, routes, telemetry};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;

/// Runs until SIGINT or SIGTERM, then lets requests and jobs in progress finish.
pub async fn serve(state: AppState) -> anyhow::Result<()> {
    let address = state.config.bind_address;
    let listener =
        TcpListener::bind(address).with_context(|| format!("cannot listen on {address}"))?;
    let state = Arc::new(state);
    let shutdown = CancellationToken::new();
    let server = start_http_server(state.clone(), listener, shutdown.clone())?;
    tracing::info!(%address, "listening");
    tokio::try_join!(
        async { Ok(server.await?) },
        jobs::worker::run_workers(state.clone(), shutdown.clone()),
        cancel_on_signal(shutdown),
    )?;
    Ok(())
}

/// The returned future serves requests until `shutdown` is cancelled.
pub fn start_http_server(
    state: Arc<AppState>,
    listener: TcpListener,
    shutdown: CancellationToken,
) -> std::io::Result<Server> {
    let worker_count = match state.config.http_worker_count {
        Some(count) => count,
        None => std::thread::available_parallelism()?,
    };
    tokio::spawn({
        let (state, shutdown) = (state.clone(), shutdown.clone());
        async move { state.event_hub.run(&state.pool, shutdown).await }
    });
    let state = web::Data::from(state);
    let server = HttpServer::new(move || {
        App::new()
            .app_data(state.clone())
            .app_data(web::PayloadConfig::new(MAX_JSON_BYTES))
            .app_data(web::PathConfig::default().error_handler(|_, _| route_not_found().into()))
            .into_utoipa_app()
            .configure(routes::configure)
            .into_app()
            .default_service(web::to(reject_unknown_route))
            .wrap(from_fn(admit_request))
            .wrap(Compress::default())
            .wrap(DefaultHeaders::new().add(("X-Content-Type-Options", "nosniff")))
            .wrap(build_cors(&state.config.cors_origins))
            .wrap(from_fn(telemetry::log_request))
    })
    .workers(worker_count.get())
    .tcp_nodelay(true)
    .shutdown_signal(shutdown.cancelled_owned())
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .listen(listener)?;
    Ok(server.run())
}

/// `*` in `origins` allows every origin. Sessions are bearer tokens, so no cookie is exposed.
fn build_cors(origins: &[String]) -> Cors {
    let cors = Cors::default()
        .allow_any_method()
        .allow_any_header()
        .expose_any_header();
    origins
        .iter()
        .fold(cors.max_age(3600), |cors, origin| match origin.as_str() {
            "*" => cors.allow_any_origin(),
            _ => cors.allowed_origin(origin),
        })
}

fn route_not_found() -> ApiError {
    ApiError::not_found("resource")
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(route_not_found())
}

async fn cancel_on_signal(shutdown: CancellationToken) -> anyhow::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result?,
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    shutdown.cancel();
    Ok(())
}
