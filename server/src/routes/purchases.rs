use actix_web::http::header::AUTHORIZATION;
use actix_web::{HttpRequest, HttpResponse, post, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::http::input::ValidJson;
use crate::models::purchase::{Purchase, Receipt, Store, StoreEvent, StoreTransaction};
use crate::models::viewer::CurrentUser;
use crate::state::AppState;

const MAX_RECEIPT_BYTES: usize = 20_000;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_purchase)
        .service(receive_store_notification);
}

/// Verifies a receipt with its store and grants the pack's credits.
///
/// A repeated receipt returns the same purchase and grants nothing more. After a 503 or a
/// `pending` status, send the receipt again later.
#[utoipa::path(
    request_body = Receipt,
    responses((status = 200, description = "The purchase", body = Purchase))
)]
#[post("/purchases")]
async fn create_purchase(
    state: web::Data<AppState>,
    user: CurrentUser,
    ValidJson(Receipt { store, receipt }): ValidJson<Receipt>,
) -> ApiResult<web::Json<Purchase>> {
    if !(1..=MAX_RECEIPT_BYTES).contains(&receipt.len()) {
        let requirement = format!(
            "must be 1 to {MAX_RECEIPT_BYTES} bytes, got {}",
            receipt.len()
        );
        return Err(ApiError::invalid_field("receipt", requirement));
    }
    let transaction = state
        .config
        .stores
        .get(store)?
        .verify_receipt(&receipt)
        .await
        .map_err(|error| error.into_api_error("invalid_receipt"))?;
    db::purchases::record_purchase(&state.pool, store, transaction, user.id)
        .await
        .map(web::Json)
}

/// Receives App Store Server Notifications V2 and Google Play's Pub/Sub pushes.
///
/// The store's signature or token authenticates the request; a session does not.
#[utoipa::path(
    params(("store" = Store, Path)),
    request_body(content = Object, description = "The store's notification"),
    responses((status = 204, description = "The notification is applied or irrelevant"))
)]
#[post("/purchases/notifications/{store}")]
async fn receive_store_notification(
    state: web::Data<AppState>,
    store: web::Path<Store>,
    request: HttpRequest,
    body: web::Bytes,
) -> ApiResult<HttpResponse> {
    let authorization = request.headers().get(AUTHORIZATION);
    let bearer_token = authorization.and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "));
    let event = state
        .config
        .stores
        .get(*store)?
        .verify_notification(bearer_token, &body)
        .await
        .map_err(|error| error.into_api_error("invalid_notification"))?;
    match event {
        StoreEvent::Purchase(transaction) => grant_to_buyer(&state, *store, transaction).await?,
        StoreEvent::Refund(change) => {
            db::purchases::record_refund(&state.pool, *store, &change).await?;
        }
        StoreEvent::Other => {}
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Delivers a pack whose receipt the app has not sent, such as one paid while the app was closed.
async fn grant_to_buyer(
    state: &AppState,
    store: Store,
    transaction: StoreTransaction,
) -> ApiResult<()> {
    let Some(user_id) = db::purchases::find_buyer_id(&state.pool, &transaction).await? else {
        return Ok(());
    };
    match db::purchases::record_purchase(&state.pool, store, transaction, user_id).await {
        // A redelivery would be refused for the same reason, so the notification is acknowledged.
        Err(error) if error.status.is_client_error() => {
            tracing::warn!(?store, %error, "notified purchase was not granted");
            Ok(())
        }
        result => result.map(drop),
    }
}
