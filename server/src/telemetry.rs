//! Logging. A request is logged by route pattern, never by URL, because paths and query strings
//! hold share tokens and coordinates.

use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use tracing::Instrument;
use tracing_subscriber::EnvFilter;
use tracing_subscriber::fmt::MakeWriter;

use crate::error::ApiError;

const DEFAULT_LOG_FILTER: &str = "warn,fondmap_server=info";

/// Installs the process-wide logger. `RUST_LOG` overrides the default filter.
pub fn init_logging(writer: impl for<'a> MakeWriter<'a> + Send + Sync + 'static) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(false)
        .with_writer(writer)
        .init();
}

pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let route = request
        .match_pattern()
        .unwrap_or_else(|| "unmatched".to_owned());
    let span = tracing::info_span!("request", method = %request.method(), %route);
    let started_at = Instant::now();
    let result = next.call(request).instrument(span.clone()).await;
    let (status, error) = match &result {
        Ok(response) => (response.status(), response.response().error()),
        Err(error) => (error.as_response_error().status_code(), Some(error)),
    };
    tracing::info!(
        parent: &span,
        status = status.as_u16(),
        code = error.and_then(|error| error.as_error::<ApiError>()).map(|error| error.code),
        duration_ms = started_at.elapsed().as_millis() as u64,
    );
    result
}
