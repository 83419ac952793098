//! The one error type of the API.

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{code}: {message}")]
pub struct ApiError {
    /// A stable identifier that clients translate.
    pub code: &'static str,
    /// Technical English for developers.
    pub message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub field: Option<String>,
    #[serde(skip)]
    pub status: StatusCode,
    #[serde(skip)]
    retry_after_seconds: Option<u64>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
            status,
            retry_after_seconds: None,
        }
    }

    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.field = Some(field.into());
        self
    }

    pub fn with_retry_after(mut self, seconds: u64) -> Self {
        self.retry_after_seconds = Some(seconds);
        self
    }

    /// 422 with the message "`field` `requirement`".
    pub fn invalid_field(field: &str, requirement: impl std::fmt::Display) -> Self {
        Self::unprocessable("invalid_input", format!("{field} {requirement}")).with_field(field)
    }

    pub fn unprocessable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn malformed_request(message: impl ToString) -> Self {
        Self::new(
            StatusCode::BAD_REQUEST,
            "malformed_request",
            message.to_string(),
        )
    }

    pub fn unauthorized(message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNAUTHORIZED, "unauthorized", message)
    }

    pub fn forbidden(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, message)
    }

    /// Also the reply for a resource that exists but that the caller may not see.
    pub fn not_found(resource: &str) -> Self {
        Self::new(
            StatusCode::NOT_FOUND,
            "not_found",
            format!("{resource} not found"),
        )
    }

    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    /// 503 for a dependency that is down or overloaded. `cause` is logged and not sent.
    pub fn unavailable(code: &'static str, cause: impl std::fmt::Display) -> Self {
        tracing::warn!(code, %cause, "dependency unavailable");
        Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            code,
            "the service is unavailable; retry later",
        )
        .with_retry_after(5)
    }

    /// 500. `cause` is logged and not sent.
    pub fn internal(cause: impl std::fmt::Display) -> Self {
        tracing::error!(cause = format!("{cause:#}"), "internal error");
        Self::new(
            StatusCode::INTERNAL_SERVER_ERROR,
            "internal_error",
            "internal server error",
        )
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status);
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(self)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let database_error = match &error {
            sqlx::Error::Database(database_error) => database_error,
            sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed | sqlx::Error::Io(_) => {
                return Self::unavailable("database_unavailable", error);
            }
            _ => return Self::internal(error),
        };
        if database_error.constraint() == Some("maps_country_code_fkey") {
            return Self::invalid_field("countryCode", "must be an ISO 3166-1 alpha-2 code");
        }
        if database_error.constraint() == Some("places_public_note_check") {
            let message = "note must not be empty on a public map";
            return Self::unprocessable("note_required", message).with_field("note");
        }
        // The first two characters of an SQLSTATE are its class.
        match database_error
            .code()
            .as_deref()
            .and_then(|code| code.get(..2))
        {
            // Data exception. PostgreSQL's message can quote the value, so it is not logged.
            Some("22") => Self::unprocessable("invalid_input", "a value is out of range"),
            // Connection failure, deadlock, exhausted resources, shutdown or statement timeout.
            Some("08" | "40" | "53" | "57") => Self::unavailable("database_unavailable", error),
            _ => Self::internal(error),
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        error.downcast().unwrap_or_else(Self::internal)
    }
}
