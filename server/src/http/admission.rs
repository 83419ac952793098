//! Refuses work that this process cannot take, instead of queueing it: 429 for one client that
//! sends too much, and 503 when too many requests are in progress or one takes too long.

use std::net::IpAddr;
use std::num::NonZeroU32;
use std::sync::atomic::{AtomicU64, Ordering};
use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::{Method, StatusCode};
use actix_web::middleware::Next;
use actix_web::web;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;
use tokio::sync::{Semaphore, SemaphorePermit};

use crate::config::Variables;
use crate::error::{ApiError, ApiResult};
use crate::http::client_address::find_client_address;
use crate::state::AppState;

const DEFAULT_POINTS_PER_SECOND: NonZeroU32 = NonZeroU32::new(100).unwrap();
/// A client that has been idle can spend this many seconds' worth of points at once.
const BURST_SECONDS: NonZeroU32 = NonZeroU32::new(20).unwrap();
const READ_POINTS: NonZeroU32 = NonZeroU32::MIN;
const WRITE_POINTS: NonZeroU32 = NonZeroU32::new(5).unwrap();
/// These requests send mail or hash a password.
const SIGN_IN_POINTS: NonZeroU32 = NonZeroU32::new(100).unwrap();
const SIGN_IN_PATH_PREFIXES: [&str; 2] = ["/auth/", "/account/"];
/// Idle clients are removed from the limiter once in this many requests.
const CLEANUP_INTERVAL: u64 = 10_000;
const UPLOAD_ROUTES: [&str; 3] = ["/imports", "/me/avatar", "/places/{id}/media/{mediaId}"];
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30 * 60);

#[derive(Clone)]
pub struct AdmissionConfig {
    points_per_second: NonZeroU32,
    max_request_count: u32,
    /// Each upload can hold 200 MB in a temporary file.
    max_upload_count: u32,
    request_timeout: Duration,
    trusted_proxies: Vec<IpNet>,
}

impl AdmissionConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let timeout_seconds = variables.get("REQUEST_TIMEOUT_SECONDS")?.unwrap_or(30);
        Ok(Self {
            points_per_second: variables
                .get("RATE_LIMIT_POINTS")?
                .unwrap_or(DEFAULT_POINTS_PER_SECOND),
            max_request_count: variables.get("MAX_CONCURRENT_REQUESTS")?.unwrap_or(512),
            max_upload_count: variables.get("MAX_CONCURRENT_UPLOADS")?.unwrap_or(32),
            request_timeout: Duration::from_secs(timeout_seconds),
            trusted_proxies: variables.get_list("TRUSTED_PROXIES")?,
        })
    }
}

pub struct AdmissionControl {
    config: AdmissionConfig,
    rate_limiter: DefaultKeyedRateLimiter<IpAddr>,
    request_permits: Semaphore,
    upload_permits: Semaphore,
    request_count: AtomicU64,
}

impl AdmissionControl {
    pub fn new(config: &AdmissionConfig) -> Self {
        let burst = config
            .points_per_second
            .saturating_mul(BURST_SECONDS)
            .max(SIGN_IN_POINTS);
        Self {
            config: config.clone(),
            rate_limiter: RateLimiter::keyed(
                Quota::per_second(config.points_per_second).allow_burst(burst),
            ),
            request_permits: Semaphore::new(config.max_request_count as usize),
            upload_permits: Semaphore::new(config.max_upload_count as usize),
            request_count: AtomicU64::new(0),
        }
    }

    /// Returns a permit to hold while the request runs, and the request's timeout.
    fn admit(&self, request: &ServiceRequest) -> ApiResult<(SemaphorePermit<'_>, Duration)> {
        self.check_rate_limit(request)?;
        let (permits, timeout) = match is_upload(request) {
            true => (&self.upload_permits, UPLOAD_TIMEOUT),
            false => (&self.request_permits, self.config.request_timeout),
        };
        let permit = permits.try_acquire().map_err(|_| {
            let message = "too many requests are in progress; retry later";
            ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "overloaded", message)
                .with_retry_after(1)
        })?;
        Ok((permit, timeout))
    }

    fn check_rate_limit(&self, request: &ServiceRequest) -> ApiResult<()> {
        if self
            .request_count
            .fetch_add(1, Ordering::Relaxed)
            .is_multiple_of(CLEANUP_INTERVAL)
        {
            self.rate_limiter.retain_recent();
        }
        let Some(peer) = request.peer_addr() else {
            return Ok(());
        };
        let headers = request.headers().get_all("x-forwarded-for");
        let forwarded_for = headers.map(|value| value.to_str().unwrap_or_default());
        let client = find_client_address(peer.ip(), forwarded_for, &self.config.trusted_proxies);
        let outcome = self.rate_limiter.check_key_n(&client, get_points(request));
        outcome.map_err(ApiError::internal)?.map_err(|not_until| {
            let wait_time = not_until.wait_time_from(self.rate_limiter.clock().now());
            let message = "this address has sent too many requests; retry later";
            ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message)
                .with_retry_after(wait_time.as_secs() + 1)
        })
    }
}

/// Depends on the route, because a client can send any `Content-Type`.
fn is_upload(request: &ServiceRequest) -> bool {
    let route = request.match_pattern().unwrap_or_default();
    matches!(*request.method(), Method::POST | Method::PUT)
        && UPLOAD_ROUTES.contains(&route.as_str())
}

fn get_points(request: &ServiceRequest) -> NonZeroU32 {
    let route = request.match_pattern().unwrap_or_default();
    if request.method().is_safe() {
        READ_POINTS
    } else if SIGN_IN_PATH_PREFIXES
        .iter()
        .any(|prefix| route.starts_with(prefix))
    {
        SIGN_IN_POINTS
    } else {
        WRITE_POINTS
    }
}

pub async fn admit_request(
    state: web::Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse> {
    let (_permit, timeout) = match state.admission.admit(&request) {
        Ok(admission) => admission,
        Err(error) => return Ok(request.error_response(error)),
    };
    let result = tokio::select! {
        result = tokio::time::timeout(timeout, next.call(request)) => {
            result.map_err(|elapsed| ApiError::unavailable("request_timeout", elapsed))
        }
        // A query on a silent connection would wait for the whole `timeout`.
        () = state.event_hub.wait_for_probe_timeout() => {
            Err(ApiError::unavailable("database_unavailable", "the database does not answer"))
        }
    };
    let response = result??;
    Ok(response.map_into_boxed_body())
}
