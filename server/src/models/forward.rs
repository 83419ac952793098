//! Requests and replies of the forward routes.

use chrono::{DateTime, Utc};
use fondmap_links::Link;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::define_text_type;
use crate::models::country::CountryCode;
use crate::models::geo::{Latitude, Longitude};
use crate::models::place::Category;
use crate::models::text::{Address, MapTitle, PlaceName};

define_text_type!(ShareText, 1, 5000);
define_text_type!(Caption, 0, 5000);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "forward_source_type", rename_all = "snake_case")]
pub enum ForwardSourceType {
    SocialPost,
    MapPlace,
    MapList,
    CustomMap,
    File,
}

impl From<&Link> for ForwardSourceType {
    fn from(link: &Link) -> Self {
        match link {
            Link::Place(_) | Link::Redirect { .. } => Self::MapPlace,
            Link::List { .. } => Self::MapList,
            Link::CustomMap { .. } => Self::CustomMap,
            Link::Post(_) => Self::SocialPost,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "forward_status", rename_all = "lowercase")]
pub enum ForwardStatus {
    Queued,
    Fetching,
    Extracting,
    Ready,
    Failed,
}

#[derive(Deserialize, ToSchema)]
pub struct ForwardInput {
    /// A link, or a share text that contains one.
    pub url: ShareText,
    /// A post's text. With it, the post is not fetched. It is ignored for other links.
    pub caption: Option<Caption>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForwardSummary {
    pub id: Uuid,
    pub status: ForwardStatus,
    /// A Google short link is `map_place` until it has been followed.
    pub source_type: ForwardSourceType,
    #[schema(required)]
    pub source_url: Option<String>,
    /// `google_maps`, `apple_maps`, `waze`, `openstreetmap`, `geo`, `instagram`, `tiktok` or
    /// `youtube`. Null for a file.
    #[schema(required)]
    pub service: Option<String>,
    /// The start of a post's caption, or the name of the place, list, map or file.
    #[schema(required)]
    pub title: Option<String>,
    pub candidate_count: i32,
    pub unresolved_count: i32,
    pub saved_count: i32,
    /// The map that was created from a custom map.
    #[schema(required)]
    pub map_id: Option<Uuid>,
    /// A stable identifier of the failure, which clients translate.
    #[schema(required)]
    pub error_code: Option<String>,
    #[schema(required)]
    pub error: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ForwardJob {
    #[serde(flatten)]
    pub summary: ForwardSummary,
    pub candidates: Vec<CandidatePlace>,
    pub unresolved: Vec<UnresolvedPlace>,
    pub report: ImportReport,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CandidatePlace {
    /// Identifies the place within its job, among candidates and unresolved places.
    pub index: usize,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub address: Option<String>,
    #[schema(required)]
    pub provider_place_id: Option<String>,
    pub category: Category,
    pub note: String,
    /// The layer or folder of a custom map or file.
    #[schema(required)]
    pub layer: Option<String>,
    /// From 0 to 1. It is 1 when the source gave the position. Clients leave a candidate below 0.4
    /// unchecked.
    pub confidence: f64,
    pub is_saved: bool,
}

/// A place that the source names and that could not be located.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnresolvedPlace {
    pub index: usize,
    pub name: String,
    #[schema(required)]
    pub address: Option<String>,
    pub note: String,
    /// Where to start looking for the place.
    #[schema(required)]
    pub near: Option<LatLng>,
    pub is_saved: bool,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct LatLng {
    pub lat: f64,
    pub lng: f64,
}

/// What happened to the entries of a list, custom map or file.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportReport {
    /// Places added to the map that was created from a custom map.
    pub added_count: usize,
    /// Entries that repeat another entry, or a place already on that map.
    pub duplicate_count: usize,
    /// Entries that the service counts and did not send.
    pub missing_count: usize,
    /// Lines, areas, routes and tracks.
    pub skipped_shape_count: usize,
    /// Empty records, total rows and links to other documents.
    pub skipped_record_count: usize,
    /// Entries with unreadable coordinates, which were looked up by name instead.
    pub invalid_position_count: usize,
    /// Names and notes that were cut to their limit.
    pub shortened_text_count: usize,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveForwardInput {
    pub places: Vec<PlaceSelection>,
    pub destination: SaveDestination,
}

/// A candidate or an unresolved place, with the fields that the user set by hand.
#[derive(Default, Deserialize, ToSchema)]
pub struct PlaceSelection {
    pub index: usize,
    pub name: Option<PlaceName>,
    /// Required, with `lng`, for an unresolved place.
    pub lat: Option<Latitude>,
    pub lng: Option<Longitude>,
    pub address: Option<Address>,
    pub category: Option<Category>,
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum SaveDestination {
    SavedPlaces,
    /// One of the caller's maps that is not public.
    #[serde(rename_all = "camelCase")]
    Map {
        map_id: Uuid,
    },
    /// The client generates `mapId`, so that a repeated request creates one map.
    #[serde(rename_all = "camelCase")]
    NewMap {
        map_id: Uuid,
        title: MapTitle,
        /// Defaults to the country with most of the places.
        country_code: Option<CountryCode>,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveOutcome {
    /// Null for Saved places.
    #[schema(required)]
    pub map_id: Option<Uuid>,
    pub added_count: usize,
    /// Places that the destination already held.
    pub duplicate_count: usize,
}
