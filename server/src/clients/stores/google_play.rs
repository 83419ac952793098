//! The Google Play Developer API and real-time developer notifications.

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::Utc;
use reqwest::header::CONTENT_LENGTH;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde::Deserialize;
use serde::de::IgnoredAny;
use url::Url;

use super::google_auth::{PushAuthenticator, ServiceAccount};
use super::{
    GrantedTransaction, StoreClient, StoreError, append_path, build_http_client, read_url,
};
use crate::config::Variables;
use crate::models::purchase::{PaymentState, RefundChange, StoreEvent, StoreTransaction};

const API_URL: &str = "https://androidpublisher.googleapis.com";
const MAX_PURCHASE_TOKEN_BYTES: usize = 2_000;

pub struct GooglePlayClient {
    package_name: String,
    purchases_url: Url,
    service_account: ServiceAccount,
    push_authenticator: PushAuthenticator,
    http_client: reqwest::Client,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ProductPurchase {
    product_line_item: (LineItem,),
    purchase_state_context: PurchaseStateContext,
    obfuscated_external_account_id: Option<String>,
    test_purchase_context: Option<IgnoredAny>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    #[serde(default)]
    product_offer_details: OfferDetails,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct OfferDetails {
    quantity: Option<u16>,
    consumption_state: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PurchaseStateContext {
    purchase_state: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct VoidedPurchasePage {
    #[serde(default)]
    voided_purchases: Vec<PurchaseReference>,
    token_pagination: Option<TokenPagination>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TokenPagination {
    next_page_token: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PurchaseReference {
    purchase_token: String,
}

#[derive(Deserialize)]
struct PushRequest {
    message: PushMessage,
}

#[derive(Deserialize)]
struct PushMessage {
    /// A [`Notification`] as JSON in base64.
    data: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Notification {
    package_name: String,
    one_time_product_notification: Option<PurchaseReference>,
    voided_purchase_notification: Option<PurchaseReference>,
}

impl GooglePlayClient {
    pub fn new(package_name: String, variables: &Variables) -> anyhow::Result<Self> {
        let key_file: String = variables.require("GOOGLE_PLAY_SERVICE_ACCOUNT")?;
        Ok(Self {
            purchases_url: append_path(
                &read_url(variables, "GOOGLE_PLAY_API_URL", API_URL)?,
                &[
                    "androidpublisher",
                    "v3",
                    "applications",
                    &package_name,
                    "purchases",
                ],
            ),
            package_name,
            service_account: ServiceAccount::from_key_file(&key_file)
                .context("GOOGLE_PLAY_SERVICE_ACCOUNT must be the content of a JSON key file")?,
            push_authenticator: PushAuthenticator::from_variables(variables)?,
            http_client: build_http_client()?,
        })
    }

    async fn build_request(
        &self,
        method: Method,
        segments: &[&str],
    ) -> Result<RequestBuilder, StoreError> {
        let access_token = self
            .service_account
            .get_access_token(&self.http_client)
            .await?;
        let url = append_path(&self.purchases_url, segments);
        Ok(self
            .http_client
            .request(method, url)
            .bearer_auth(access_token))
    }

    async fn fetch_purchase(&self, token: &str) -> Result<ProductPurchase, StoreError> {
        // URL encoding drops control characters, which would give one purchase many tokens.
        if token.len() > MAX_PURCHASE_TOKEN_BYTES || !token.bytes().all(is_token_byte) {
            return Err(StoreError::reject(
                "receipt is not a Google Play purchase token",
            ));
        }
        let request = self
            .build_request(Method::GET, &["productsv2", "tokens", token])
            .await?;
        let response = request.send().await?;
        match response.status() {
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE => Err(
                StoreError::reject("Google Play does not know the purchase token"),
            ),
            _ => Ok(response.error_for_status()?.json().await?),
        }
    }
}

#[async_trait]
impl StoreClient for GooglePlayClient {
    async fn verify_receipt(&self, token: &str) -> Result<StoreTransaction, StoreError> {
        let purchase = self.fetch_purchase(token).await?;
        let (item,) = purchase.product_line_item;
        let payment_state = match purchase.purchase_state_context.purchase_state.as_str() {
            "PURCHASED" => PaymentState::Paid,
            "PENDING" => PaymentState::Pending,
            "CANCELLED" => PaymentState::Refunded,
            other => return Err(anyhow!("unknown purchaseState {other}").into()),
        };
        Ok(StoreTransaction {
            id: token.to_owned(),
            product_id: item.product_id,
            quantity: item.product_offer_details.quantity.unwrap_or(1),
            account_token: purchase.obfuscated_external_account_id,
            payment_state,
            is_sandbox: purchase.test_purchase_context.is_some(),
        })
    }

    /// Google refunds a purchase that is not consumed within three days.
    async fn finish_transaction(&self, transaction: &GrantedTransaction) -> Result<(), StoreError> {
        let action = format!("{}:consume", transaction.id);
        let segments = ["products", &transaction.product_id, "tokens", &action];
        let request = self.build_request(Method::POST, &segments).await?;
        let response = request.header(CONTENT_LENGTH, 0).send().await?;
        let Err(error) = response.error_for_status() else {
            return Ok(());
        };
        // Consuming a purchase twice is an error.
        let (item,) = self
            .fetch_purchase(&transaction.id)
            .await?
            .product_line_item;
        match item.product_offer_details.consumption_state.as_deref() {
            Some("CONSUMPTION_STATE_CONSUMED") => Ok(()),
            _ => Err(error.into()),
        }
    }

    async fn verify_notification(
        &self,
        bearer_token: Option<&str>,
        body: &[u8],
    ) -> Result<StoreEvent, StoreError> {
        let token = bearer_token.ok_or_else(|| StoreError::reject("a bearer token is required"))?;
        self.push_authenticator
            .verify_token(&self.http_client, token)
            .await?;
        let notification = parse_notification(body).map_err(StoreError::reject)?;
        if notification.package_name != self.package_name {
            return Ok(StoreEvent::Other);
        }
        if let Some(purchase) = notification.voided_purchase_notification {
            return Ok(StoreEvent::Refund(create_refund(purchase)));
        }
        let Some(purchase) = notification.one_time_product_notification else {
            return Ok(StoreEvent::Other);
        };
        match self.verify_receipt(&purchase.purchase_token).await {
            Ok(transaction) => Ok(StoreEvent::Purchase(transaction)),
            // Pub/Sub would deliver a rejected notification again, to the same effect.
            Err(StoreError::Rejected(_)) => Ok(StoreEvent::Other),
            Err(error) => Err(error),
        }
    }

    /// Without `startTime`, Google lists the last 30 days.
    async fn list_refunds(&self) -> Result<Vec<RefundChange>, StoreError> {
        let mut refunds = Vec::new();
        let mut page_token = None;
        loop {
            let request = self
                .build_request(Method::GET, &["voidedpurchases"])
                .await?;
            let request = request
                .query(&[("includeQuantityBasedPartialRefund", true)])
                .query(&[("token", page_token)]);
            let page: VoidedPurchasePage = request.send().await?.error_for_status()?.json().await?;
            refunds.extend(page.voided_purchases.into_iter().map(create_refund));
            page_token = page
                .token_pagination
                .and_then(|pagination| pagination.next_page_token);
            if page_token.is_none() {
                return Ok(refunds);
            }
        }
    }
}

fn is_token_byte(byte: u8) -> bool {
    byte.is_ascii_alphanumeric() || matches!(byte, b'.' | b'-' | b'_')
}

fn parse_notification(body: &[u8]) -> anyhow::Result<Notification> {
    let request: PushRequest = serde_json::from_slice(body)?;
    Ok(serde_json::from_slice(
        &BASE64_STANDARD.decode(request.message.data)?,
    )?)
}

/// Google never reverses a refund, so its exact time does not matter.
fn create_refund(purchase: PurchaseReference) -> RefundChange {
    RefundChange {
        transaction_id: purchase.purchase_token,
        is_refunded: true,
        occurred_at: Utc::now(),
    }
}
