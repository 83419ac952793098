//! Accepts the receipts of the app's `FakeBilling`, which have the form
//! `fake:PRODUCT_ID:USER_ID:PAID_AT:NONCE`. A payment is pending until `PAID_AT`, in Unix
//! milliseconds. A notification is a receipt as a JSON object, `{"receipt": "..."}`.

use async_trait::async_trait;
use chrono::Utc;
use fondmap_server::clients::stores::{GrantedTransaction, StoreClient, StoreClients, StoreError};
use fondmap_server::models::purchase::{PaymentState, Store, StoreEvent, StoreTransaction};
use serde_json::Value;

pub fn create_fake_stores() -> StoreClients {
    let mut stores = StoreClients::default();
    stores.insert(Store::AppStore, FakeStore);
    stores.insert(Store::GooglePlay, FakeStore);
    stores
}

struct FakeStore;

#[async_trait]
impl StoreClient for FakeStore {
    async fn verify_receipt(&self, receipt: &str) -> Result<StoreTransaction, StoreError> {
        let parts: Vec<&str> = receipt.split(':').collect();
        let ["fake", product_id, user_id, paid_at, _] = parts[..] else {
            return Err(StoreError::reject("receipt was not issued by FakeBilling"));
        };
        let paid_at: i64 = paid_at.parse().map_err(StoreError::reject)?;
        let is_paid = paid_at <= Utc::now().timestamp_millis();
        Ok(StoreTransaction {
            id: receipt.to_owned(),
            product_id: product_id.to_owned(),
            quantity: 1,
            account_token: Some(user_id.to_owned()),
            payment_state: if is_paid {
                PaymentState::Paid
            } else {
                PaymentState::Pending
            },
            is_sandbox: false,
        })
    }

    async fn finish_transaction(&self, _: &GrantedTransaction) -> Result<(), StoreError> {
        Ok(())
    }

    async fn verify_notification(
        &self,
        _: Option<&str>,
        body: &[u8],
    ) -> Result<StoreEvent, StoreError> {
        let notification: Value = serde_json::from_slice(body).map_err(StoreError::reject)?;
        let receipt = notification["receipt"].as_str().unwrap_or_default();
        self.verify_receipt(receipt).await.map(StoreEvent::Purchase)
    }
}
