use std::time::Duration;

use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{CloseCode, Message, MessageStream, Session};
use serde::Deserialize;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, interval_at, timeout};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db::sessions::find_session_user;
use crate::error::{ApiError, ApiResult};
use crate::events::LiveEvent;
use crate::http::auth::authenticate_token;
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

const MAX_FRAME_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const PING_INTERVAL: Duration = Duration::from_secs(30);
const SESSION_ENDED: CloseCode = CloseCode::Other(4401);

pub fn configure(config: &mut ServiceConfig) {
    config.service(open_event_socket);
}

#[derive(Deserialize)]
struct Authentication {
    token: String,
}

/// Opens a WebSocket of `LiveEvent` messages.
///
/// The client sends `{"token": "..."}` as its first message, which keeps the token out of URLs and
/// proxy logs, and receives `ready`. Close code 4401 means that the session has ended; after any
/// other code the client reconnects.
#[utoipa::path(responses((status = 101, description = "The socket is open")))]
#[get("/events")]
async fn open_event_socket(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let (response, mut socket, messages) =
        actix_ws::handle(&request, payload).map_err(ApiError::malformed_request)?;
    actix_web::rt::spawn(async move {
        let mut messages = messages.max_frame_size(MAX_FRAME_BYTES);
        let result = serve_socket(&state, &mut socket, &mut messages).await;
        let close_code = result.err().unwrap_or(CloseCode::Normal);
        // An error means that the client has already gone.
        socket.close(Some(close_code.into())).await.ok();
    });
    Ok(response)
}

async fn serve_socket(
    state: &AppState,
    socket: &mut Session,
    messages: &mut MessageStream,
) -> Result<(), CloseCode> {
    let (user, mut events) = timeout(AUTHENTICATION_TIMEOUT, async {
        let user = authenticate_socket(state, messages).await?;
        Ok((user, state.event_hub.subscribe(user.id).await))
    })
    .await
    .unwrap_or(Err(CloseCode::Again))?;
    let result = relay_events(state, user, socket, messages, &mut events).await;
    state.event_hub.unsubscribe(user.id, events);
    result
}

async fn authenticate_socket(
    state: &AppState,
    messages: &mut MessageStream,
) -> Result<CurrentUser, CloseCode> {
    let Some(Ok(Message::Text(text))) = messages.recv().await else {
        return Err(CloseCode::Policy);
    };
    let Authentication { token } = serde_json::from_str(&text).map_err(|_| CloseCode::Policy)?;
    authenticate_token(state, &token)
        .await
        .map_err(|error| match error.status {
            StatusCode::UNAUTHORIZED => SESSION_ENDED,
            _ => CloseCode::Again,
        })
}

async fn relay_events(
    state: &AppState,
    user: CurrentUser,
    socket: &mut Session,
    messages: &mut MessageStream,
    events: &mut Receiver<LiveEvent>,
) -> Result<(), CloseCode> {
    send_event(state, user, socket, LiveEvent::Ready).await?;
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let mut is_pong_due = false;
    loop {
        tokio::select! {
            event = events.recv() => {
                send_event(state, user, socket, event.map_err(|_| CloseCode::Again)?).await?;
            }
            message = messages.recv() => match message {
                Some(Ok(Message::Ping(bytes))) => {
                    socket.pong(&bytes).await.map_err(|_| CloseCode::Away)?;
                }
                Some(Ok(Message::Close(_)) | Err(_)) | None => return Ok(()),
                Some(Ok(_)) => is_pong_due = false,
            },
            _ = ping_timer.tick() => {
                if is_pong_due {
                    return Err(CloseCode::Away);
                }
                is_pong_due = true;
                socket.ping(b"").await.map_err(|_| CloseCode::Away)?;
            }
        }
    }
}

/// Checks the session first, so that a socket receives nothing after sign-out.
async fn send_event(
    state: &AppState,
    user: CurrentUser,
    socket: &mut Session,
    event: LiveEvent,
) -> Result<(), CloseCode> {
    let session_user = find_session_user(&state.pool, user.session_id).await;
    session_user
        .map_err(|_| CloseCode::Again)?
        .ok_or(SESSION_ENDED)?;
    socket
        .text(serde_json::json!(event).to_string())
        .await
        .map_err(|_| CloseCode::Away)
}
