//! The App Store Server API and App Store Server Notifications V2.

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use chrono::serde::ts_milliseconds;
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::header::CONTENT_LENGTH;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::json;
use url::Url;

use super::app_store_signature::SignatureVerifier;
use super::{
    GrantedTransaction, StoreClient, StoreError, append_path, build_http_client, read_url,
};
use crate::config::Variables;
use crate::models::purchase::{PaymentState, RefundChange, StoreEvent, StoreTransaction};

const PRODUCTION_URL: &str = "https://api.storekit.apple.com";
const SANDBOX_URL: &str = "https://api.storekit-sandbox.apple.com";
const API_TOKEN_LIFETIME_SECONDS: i64 = 300;

pub struct AppStoreClient {
    bundle_id: String,
    issuer_id: String,
    key_id: String,
    private_key: EncodingKey,
    production_url: Url,
    sandbox_url: Url,
    verifier: SignatureVerifier,
    http_client: reqwest::Client,
}

/// Any other environment, such as `Xcode`, fails to parse.
#[derive(Deserialize, PartialEq)]
enum Environment {
    Production,
    Sandbox,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionPayload {
    transaction_id: String,
    bundle_id: String,
    environment: Environment,
    product_id: String,
    quantity: Option<u16>,
    app_account_token: Option<String>,
    revocation_date: Option<i64>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct NotificationRequest {
    signed_payload: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct NotificationPayload {
    notification_type: String,
    #[serde(with = "ts_milliseconds")]
    signed_date: DateTime<Utc>,
    data: Option<TransactionInfo>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionInfo {
    signed_transaction_info: Option<String>,
}

impl AppStoreClient {
    pub fn new(bundle_id: String, variables: &Variables) -> anyhow::Result<Self> {
        let private_key: String = variables.require("APP_STORE_PRIVATE_KEY")?;
        let root_certificate: String = variables.require("APP_STORE_ROOT_CERTIFICATE")?;
        Ok(Self {
            bundle_id,
            issuer_id: variables.require("APP_STORE_ISSUER_ID")?,
            key_id: variables.require("APP_STORE_KEY_ID")?,
            private_key: EncodingKey::from_ec_pem(private_key.as_bytes())
                .context("APP_STORE_PRIVATE_KEY must be the content of a .p8 file")?,
            production_url: read_url(variables, "APP_STORE_API_URL", PRODUCTION_URL)?,
            sandbox_url: read_url(variables, "APP_STORE_SANDBOX_API_URL", SANDBOX_URL)?,
            verifier: SignatureVerifier::new(&root_certificate)
                .context("APP_STORE_ROOT_CERTIFICATE must be a DER certificate in base64")?,
            http_client: build_http_client()?,
        })
    }

    fn verify_payload<T: DeserializeOwned>(&self, jws: &str) -> Result<T, StoreError> {
        self.verifier
            .verify_payload(jws)
            .map_err(|error| StoreError::reject(format!("the signed data is invalid: {error}")))
    }

    fn verify_transaction(&self, jws: &str) -> Result<StoreTransaction, StoreError> {
        let payload: TransactionPayload = self.verify_payload(jws)?;
        if payload.bundle_id != self.bundle_id {
            let reason = format!(
                "bundleId must be {}, got {}",
                self.bundle_id, payload.bundle_id
            );
            return Err(StoreError::Rejected(reason));
        }
        Ok(StoreTransaction {
            id: payload.transaction_id,
            product_id: payload.product_id,
            quantity: payload.quantity.unwrap_or(1),
            account_token: payload.app_account_token,
            payment_state: match payload.revocation_date {
                Some(_) => PaymentState::Refunded,
                None => PaymentState::Paid,
            },
            is_sandbox: payload.environment == Environment::Sandbox,
        })
    }

    fn build_transaction_url(&self, transaction_id: &str, is_sandbox: bool) -> Url {
        let base_url = if is_sandbox {
            &self.sandbox_url
        } else {
            &self.production_url
        };
        append_path(base_url, &["inApps", "v1", "transactions", transaction_id])
    }

    async fn send_request(
        &self,
        request: reqwest::RequestBuilder,
    ) -> Result<reqwest::Response, StoreError> {
        let now = Utc::now().timestamp();
        let claims = json!({
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        });
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let token = jsonwebtoken::encode(&header, &claims, &self.private_key)
            .context("cannot sign with APP_STORE_PRIVATE_KEY")?;
        Ok(request
            .bearer_auth(token)
            .send()
            .await?
            .error_for_status()?)
    }
}

#[async_trait]
impl StoreClient for AppStoreClient {
    /// A signed transaction is a snapshot that still verifies after a refund, so the API supplies
    /// the current state. The signature proves that the purchase exists, so no failure of the API
    /// rejects it.
    async fn verify_receipt(&self, receipt: &str) -> Result<StoreTransaction, StoreError> {
        let snapshot = self.verify_transaction(receipt)?;
        let url = self.build_transaction_url(&snapshot.id, snapshot.is_sandbox);
        let reply: TransactionInfo = self
            .send_request(self.http_client.get(url))
            .await?
            .json()
            .await?;
        self.verify_transaction(&reply.signed_transaction_info.unwrap_or_default())
            .map_err(|error| anyhow!("Get Transaction Info is not usable: {error}").into())
    }

    async fn finish_transaction(&self, transaction: &GrantedTransaction) -> Result<(), StoreError> {
        let url = self.build_transaction_url(&transaction.id, transaction.is_sandbox);
        let request = self.http_client.post(append_path(&url, &["finish"]));
        self.send_request(request.header(CONTENT_LENGTH, 0)).await?;
        Ok(())
    }

    async fn verify_notification(
        &self,
        _: Option<&str>,
        body: &[u8],
    ) -> Result<StoreEvent, StoreError> {
        let request: NotificationRequest =
            serde_json::from_slice(body).map_err(StoreError::reject)?;
        let payload: NotificationPayload = self.verify_payload(&request.signed_payload)?;
        let Some(jws) = payload.data.and_then(|data| data.signed_transaction_info) else {
            return Ok(StoreEvent::Other);
        };
        let transaction = self.verify_transaction(&jws)?;
        Ok(match payload.notification_type.as_str() {
            "ONE_TIME_CHARGE" => StoreEvent::Purchase(transaction),
            kind @ ("REFUND" | "REFUND_REVERSED") => StoreEvent::Refund(RefundChange {
                transaction_id: transaction.id,
                is_refunded: kind == "REFUND",
                occurred_at: payload.signed_date,
            }),
            _ => StoreEvent::Other,
        })
    }
}
