//! JSON and query string extractors whose errors name the field that failed validation.

use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

pub const MAX_JSON_BYTES: usize = 1024 * 1024;

pub struct ValidJson<T>(pub T);

pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + 'static> FromRequest for ValidJson<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = web::Bytes::from_request(request, payload);
        Box::pin(async move {
            let body = body.await.map_err(describe_body_error)?;
            let value: serde_json::Value = serde_json::from_slice(&body).map_err(|error| {
                ApiError::malformed_request(format!("the request body must be JSON: {error}"))
            })?;
            parse_json(&value).map(Self)
        })
    }
}

impl<T: DeserializeOwned> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_query(request.query_string()).map(Self))
    }
}

/// A body that combines several types is parsed once for each, because `serde(flatten)` loses
/// the name of the field that failed.
pub fn parse_json<T: DeserializeOwned>(value: &serde_json::Value) -> ApiResult<T> {
    serde_path_to_error::deserialize(value).map_err(describe_field_error)
}

pub fn parse_query<T: DeserializeOwned>(query: &str) -> ApiResult<T> {
    let pairs = form_urlencoded::parse(query.as_bytes());
    serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
        .map_err(describe_field_error)
}

fn describe_body_error(error: actix_web::Error) -> ApiError {
    match error.as_response_error().status_code() {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(
            StatusCode::PAYLOAD_TOO_LARGE,
            "body_too_large",
            format!("the request body must be at most {MAX_JSON_BYTES} bytes"),
        ),
        _ => ApiError::malformed_request(error),
    }
}

fn describe_field_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let reason = error.inner().to_string();
    let path = error.path().iter().next().map(|_| error.path().to_string());
    // Serde reports a missing field at the path of its parent.
    if let Some(name) = reason.strip_prefix("missing field `") {
        let name = name.trim_end_matches('`');
        let field = path.map_or_else(|| name.to_owned(), |parent| format!("{parent}.{name}"));
        return ApiError::invalid_field(&field, "is required");
    }
    match path {
        Some(field) if reason.starts_with("must ") => ApiError::invalid_field(&field, reason),
        Some(field) => ApiError::invalid_field(&field, format!("is invalid: {reason}")),
        None => ApiError::unprocessable("invalid_input", reason),
    }
}
