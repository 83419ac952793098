use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The consumable products of both stores, and the credits that each grants.
const PACKS: [(&str, i32); 3] = [
    ("forwards_10", 10),
    ("forwards_30", 30),
    ("forwards_100", 100),
];

/// App reviewers make free sandbox purchases against the production server. The limit lets them
/// buy every pack twice.
pub const MAX_SANDBOX_CREDITS: i64 = 300;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "store", rename_all = "snake_case")]
pub enum Store {
    AppStore,
    GooglePlay,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "purchase_status", rename_all = "lowercase")]
pub enum PurchaseStatus {
    Pending,
    Granted,
    Refunded,
}

#[derive(Deserialize, ToSchema)]
pub struct Receipt {
    pub store: Store,
    /// The App Store's signed transaction, or Google Play's purchase token.
    pub receipt: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Purchase {
    pub id: Uuid,
    pub product_id: String,
    pub credits: i32,
    pub store_tx_id: String,
    pub status: PurchaseStatus,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PaymentState {
    Pending,
    Paid,
    /// Also a pending payment that was cancelled.
    Refunded,
}

/// What a store confirms about one purchase.
#[derive(Clone, Debug)]
pub struct StoreTransaction {
    /// The App Store's transaction id, or Google Play's purchase token.
    pub id: String,
    pub product_id: String,
    pub quantity: u16,
    /// The user id that the app gave the store. A code redeemed outside the app has none.
    pub account_token: Option<String>,
    pub payment_state: PaymentState,
    pub is_sandbox: bool,
}

impl StoreTransaction {
    /// `None` when the product is not a pack.
    pub fn count_credits(&self) -> Option<i32> {
        let (_, credits) = PACKS.iter().find(|(id, _)| *id == self.product_id)?;
        Some(credits * i32::from(self.quantity)).filter(|total| *total > 0)
    }

    pub fn get_buyer_id(&self) -> Option<Uuid> {
        self.account_token.as_deref()?.parse().ok()
    }

    pub fn is_claimable_by(&self, user_id: Uuid) -> bool {
        self.account_token.is_none() || self.get_buyer_id() == Some(user_id)
    }
}

/// A refund, or its reversal when `is_refunded` is false.
#[derive(Clone, Debug)]
pub struct RefundChange {
    pub transaction_id: String,
    pub is_refunded: bool,
    pub occurred_at: DateTime<Utc>,
}

/// The content of an authentic store notification.
#[derive(Debug)]
pub enum StoreEvent {
    Purchase(StoreTransaction),
    Refund(RefundChange),
    /// A test, or a type that does not affect consumables.
    Other,
}

impl PurchaseStatus {
    /// A transaction may have been read before a refund that is already recorded, so it never
    /// undoes one. Only a reversal does.
    pub fn apply_payment_state(self, payment_state: PaymentState) -> Self {
        match (self, payment_state) {
            (Self::Refunded, _) | (_, PaymentState::Refunded) => Self::Refunded,
            (Self::Granted, _) | (_, PaymentState::Paid) => Self::Granted,
            (Self::Pending, PaymentState::Pending) => Self::Pending,
        }
    }
}
