//! The reply and security headers of a web page.

use actix_web::HttpResponse;
use actix_web::http::StatusCode;
use actix_web::http::header::{self, ContentType};

use crate::state::AppState;

pub fn build_html_response(
    state: &AppState,
    status: StatusCode,
    html: String,
    robots_directive: &'static str,
) -> HttpResponse {
    // Media URLs name `PUBLIC_URL`, which can differ from the host that served the page.
    let media_sources = format!("'self' {}", state.urls.build_url(""));
    let policy = format!(
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src {media_sources}; \
         media-src {media_sources}; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    );
    HttpResponse::build(status)
        .content_type(ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, policy))
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .insert_header((header::CACHE_CONTROL, "no-store"))
        .insert_header(("X-Robots-Tag", robots_directive))
        .body(html)
}
