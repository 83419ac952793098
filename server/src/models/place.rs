use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::models::geo::{Coordinates, Latitude, Longitude};
use crate::models::media::Media;
use crate::models::text::{Address, BookingUrl, DiscountText, Note, PlaceName};
use crate::models::user::UserSummary;

pub const MAX_PLACES_PER_MAP: usize = 5000;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "category", rename_all = "lowercase")]
pub enum Category {
    Food,
    Cafe,
    Bar,
    Sight,
    Viewpoint,
    Nature,
    Beach,
    Stay,
    Culture,
    Shopping,
    Activity,
    #[default]
    Other,
}

impl Category {
    /// Accepts a category's name in the API, such as `cafe`.
    pub fn parse(name: &str) -> Option<Self> {
        serde_json::from_value(name.into()).ok()
    }

    /// The inverse of [`Self::parse`].
    pub fn format_name(self) -> String {
        format!("{self:?}").to_lowercase()
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Place {
    pub id: Uuid,
    pub map_id: Uuid,
    /// Null for a forwarded place that belongs to no map but "Saved places".
    #[schema(required)]
    pub map_title: Option<String>,
    #[schema(required)]
    pub country_code: Option<String>,
    pub creator: UserSummary,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub address: Option<String>,
    #[schema(required)]
    pub provider_place_id: Option<String>,
    pub category: Category,
    /// The layer or folder that the place was imported from. Sent to the owner only.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub layer: Option<String>,
    pub note: String,
    /// Increases along the map's list; values need not be consecutive.
    pub order: i32,
    #[schema(required)]
    pub booking_url: Option<String>,
    #[schema(required)]
    pub discount_text: Option<String>,
    pub is_public: bool,
    pub media: Vec<Media>,
    pub created_at: DateTime<Utc>,
    pub version: i32,
    /// Set when the request carried a position.
    #[schema(required)]
    pub distance_meters: Option<f64>,
    /// Set on a copy. When the source is not public, only the copy's owner receives it.
    pub credit: Option<PlaceCredit>,
}

/// The source of a place that was copied with "Add to my map".
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceCredit {
    pub creator: UserSummary,
    /// Null unless the source is public.
    #[schema(required)]
    pub place_id: Option<Uuid>,
}

/// The fields of a place that its owner writes.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceInput {
    pub name: PlaceName,
    pub lat: Latitude,
    pub lng: Longitude,
    pub note: Option<Note>,
    pub address: Option<Address>,
    pub category: Option<Category>,
    pub booking_url: Option<BookingUrl>,
    pub discount_text: Option<DiscountText>,
    /// The place's id in the service that it was forwarded from.
    #[serde(skip)]
    pub provider_place_id: Option<String>,
    /// The layer or folder that it was imported from.
    #[serde(skip)]
    pub layer: Option<String>,
}

impl PlaceInput {
    pub fn position(&self) -> Coordinates {
        Coordinates::new(self.lat, self.lng)
    }
}
