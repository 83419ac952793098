//! Extractors that identify the caller: [`Viewer`] allows guests and [`CurrentUser`] does not.

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::input::parse_query;
use crate::models::viewer::{CurrentUser, ShareToken, Viewer};
use crate::state::AppState;

/// Read by the [`Viewer`] extractor. Routes that accept a token list this in their `params`.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ShareTokenQuery {
    /// Grants read access to the non-public map that it names.
    pub share_token: Option<String>,
}

/// Returns the user of a session token, or 401 when the token is invalid or its session has ended.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let invalid_token = || ApiError::unauthorized("the session token is invalid or has expired");
    let session_id = state
        .signer
        .decode_session_token(token)
        .ok_or_else(invalid_token)?;
    db::sessions::find_session_user(&state.pool, session_id)
        .await?
        .ok_or_else(invalid_token)
}

async fn authenticate_request(request: &HttpRequest) -> ApiResult<Option<CurrentUser>> {
    let Some(header) = request.headers().get(AUTHORIZATION) else {
        return Ok(None);
    };
    let token = header
        .to_str()
        .ok()
        .and_then(|value| value.strip_prefix("Bearer "))
        .ok_or_else(|| ApiError::unauthorized("Authorization must be a Bearer token"))?;
    let state = request
        .app_data::<web::Data<AppState>>()
        .expect("AppState is registered");
    authenticate_token(state, token).await.map(Some)
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            authenticate_request(&request)
                .await?
                .ok_or_else(|| ApiError::unauthorized("this route requires a session token"))
        })
    }
}

impl FromRequest for Viewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let query: ShareTokenQuery = parse_query(request.query_string())?;
            Ok(Viewer {
                user: authenticate_request(&request).await?,
                share_token: query.share_token.as_deref().and_then(ShareToken::parse),
            })
        })
    }
}
