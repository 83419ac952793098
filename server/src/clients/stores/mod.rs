//! Clients of the App Store and Google Play behind one interface.

mod app_store;
mod app_store_signature;
mod google_auth;
mod google_play;

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use async_trait::async_trait;

use self::app_store::AppStoreClient;
use self::google_play::GooglePlayClient;
use crate::config::Variables;
use crate::error::ApiError;
use crate::models::purchase::{RefundChange, Store, StoreEvent, StoreTransaction};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, thiserror::Error)]
pub enum StoreError {
    /// The input is not authentic or not for this app. A retry gives the same result.
    #[error("{0}")]
    Rejected(String),
    /// The store gave no verdict, so the caller retries.
    #[error("{0:#}")]
    Unavailable(#[from] anyhow::Error),
}

impl StoreError {
    pub fn reject(reason: impl ToString) -> Self {
        Self::Rejected(reason.to_string())
    }

    pub fn into_api_error(self, rejection_code: &'static str) -> ApiError {
        match self {
            Self::Rejected(reason) => ApiError::unprocessable(rejection_code, reason),
            Self::Unavailable(_) => ApiError::unavailable("store_unavailable", self),
        }
    }
}

impl From<reqwest::Error> for StoreError {
    fn from(error: reqwest::Error) -> Self {
        // The URL holds a purchase token, which must not reach the log.
        Self::Unavailable(error.without_url().into())
    }
}

/// Identifies a granted purchase to its store.
pub struct GrantedTransaction {
    pub id: String,
    pub product_id: String,
    pub is_sandbox: bool,
}

#[async_trait]
pub trait StoreClient: Send + Sync {
    /// Returns the store's current record of the purchase that `receipt` names.
    async fn verify_receipt(&self, receipt: &str) -> Result<StoreTransaction, StoreError>;

    /// Tells the store that the pack was delivered, so that it can be bought again. Idempotent.
    async fn finish_transaction(&self, transaction: &GrantedTransaction) -> Result<(), StoreError>;

    /// Authenticates and decodes a request that the store sent to this server.
    async fn verify_notification(
        &self,
        bearer_token: Option<&str>,
        body: &[u8],
    ) -> Result<StoreEvent, StoreError>;

    /// Recent refunds, for a store that does not send a notification for each one.
    async fn list_refunds(&self) -> Result<Vec<RefundChange>, StoreError> {
        Ok(Vec::new())
    }
}

/// The stores that the operator has configured.
#[derive(Clone, Default)]
pub struct StoreClients(HashMap<Store, Arc<dyn StoreClient>>);

impl StoreClients {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let mut clients = Self::default();
        if let Some(bundle_id) = variables.get("APP_STORE_BUNDLE_ID")? {
            clients.insert(Store::AppStore, AppStoreClient::new(bundle_id, variables)?);
        }
        if let Some(package_name) = variables.get("GOOGLE_PLAY_PACKAGE_NAME")? {
            clients.insert(
                Store::GooglePlay,
                GooglePlayClient::new(package_name, variables)?,
            );
        }
        Ok(clients)
    }

    pub fn insert(&mut self, store: Store, client: impl StoreClient + 'static) {
        self.0.insert(store, Arc::new(client));
    }

    /// An unconfigured store is a 503, so that the app keeps its receipt and the store retries.
    pub fn get(&self, store: Store) -> Result<&dyn StoreClient, ApiError> {
        self.0.get(&store).map(Arc::as_ref).ok_or_else(|| {
            ApiError::unavailable(
                "store_not_configured",
                format!("{store:?} is not configured"),
            )
        })
    }

    pub fn iter(&self) -> impl Iterator<Item = (Store, &dyn StoreClient)> {
        self.0
            .iter()
            .map(|(store, client)| (*store, client.as_ref()))
    }
}

fn build_http_client() -> reqwest::Result<reqwest::Client> {
    reqwest::Client::builder()
        .timeout(REQUEST_TIMEOUT)
        .redirect(reqwest::redirect::Policy::none())
        .build()
}

/// Reads the address of a store's API from the variable `name`.
fn read_url(variables: &Variables, name: &str, default_url: &str) -> anyhow::Result<url::Url> {
    Ok(variables.get(name)?.unwrap_or(default_url.parse()?))
}

/// Percent-encodes each segment, so that a receipt cannot change the path.
fn append_path(base_url: &url::Url, segments: &[&str]) -> url::Url {
    let mut url = base_url.clone();
    if let Ok(mut path) = url.path_segments_mut() {
        path.pop_if_empty().extend(segments);
    }
    url
}
