//! The request and reply types of library sync.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::models::map::MapDetail;
use crate::models::place::{Category, Place};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "library_collection", rename_all = "snake_case")]
pub enum LibraryCollection {
    SavedMaps,
    SavedPlaces,
    Visits,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LibraryOperationKind {
    SaveMap,
    UnsaveMap,
    SavePlace,
    UnsavePlace,
    AddVisit,
    RemoveVisit,
}

impl LibraryOperationKind {
    pub fn collection(self) -> LibraryCollection {
        match self {
            Self::SaveMap | Self::UnsaveMap => LibraryCollection::SavedMaps,
            Self::SavePlace | Self::UnsavePlace => LibraryCollection::SavedPlaces,
            Self::AddVisit | Self::RemoveVisit => LibraryCollection::Visits,
        }
    }

    pub fn is_add(self) -> bool {
        matches!(self, Self::SaveMap | Self::SavePlace | Self::AddVisit)
    }
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LibraryOperation {
    /// Chosen by the device. A repeated id gets its first result and changes nothing.
    pub id: Uuid,
    pub kind: LibraryOperationKind,
    pub target_id: Uuid,
    /// The device's time. It decides `savedAt` and never the order of operations.
    pub occurred_at: DateTime<Utc>,
    /// For a remove: the version of the entry that the device last saw.
    pub base_version: Option<i32>,
    /// For a remove: the device's own add that it undoes, when it has not seen that add's version.
    /// Defaults to the last earlier add of the same target in the request.
    pub base_operation_id: Option<Uuid>,
    /// For an add: the token with which the target was opened.
    pub share_token: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "operation_status", rename_all = "lowercase")]
pub enum LibraryOperationStatus {
    /// The entry was added, or it is now absent.
    Applied,
    /// An add found the entry present. Its version rose and it kept the earlier `savedAt`.
    Merged,
    /// A remove found a version that its device had not seen, so the entry stays.
    Conflict,
    /// An add named a target that does not exist or that the user may not see.
    Rejected,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LibraryOperationResult {
    pub id: Uuid,
    pub status: LibraryOperationStatus,
    /// The entry's version after the operation, or null when it is absent.
    #[schema(required)]
    pub version: Option<i32>,
    /// Set when `status` is `rejected`.
    #[schema(required)]
    pub error_code: Option<&'static str>,
}

impl LibraryOperationResult {
    pub fn new(id: Uuid, status: LibraryOperationStatus, version: Option<i32>) -> Self {
        let error_code = (status == LibraryOperationStatus::Rejected).then_some("not_found");
        Self {
            id,
            status,
            version,
            error_code,
        }
    }
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LibraryChanges {
    pub saved_maps: Vec<SavedMap>,
    pub saved_places: Vec<SavedPlace>,
    pub visits: Vec<Visit>,
    pub removed: Vec<RemovedEntry>,
    /// True when the lists hold the whole library and replace what the device has.
    pub is_snapshot: bool,
    /// Pass it to the next request to receive only later changes.
    pub cursor: String,
    /// Changes whenever the revision of a map in or behind the library does.
    pub content_tag: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedMap {
    pub map_id: Uuid,
    pub saved_at: DateTime<Utc>,
    pub version: i32,
    #[schema(required)]
    pub share_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedPlace {
    pub place_id: Uuid,
    pub saved_at: DateTime<Utc>,
    pub version: i32,
    #[schema(required)]
    pub share_token: Option<String>,
    pub place: PlaceSnapshot,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Visit {
    pub place_id: Uuid,
    pub visited_at: DateTime<Utc>,
    pub version: i32,
    #[schema(required)]
    pub share_token: Option<String>,
    pub place: PlaceSnapshot,
}

/// A place as it was when first added. The user keeps this after the place stops being visible.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceSnapshot {
    pub map_id: Uuid,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    pub category: Category,
    #[schema(required)]
    pub country_code: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RemovedEntry {
    pub collection: LibraryCollection,
    pub target_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapReference {
    pub id: Uuid,
    pub share_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapRevision {
    pub id: Uuid,
    /// An opaque value that changes with the map, its places and its owner's name or avatar.
    pub revision: String,
    /// The requested token, where the map cannot be read without it.
    #[schema(required)]
    pub share_token: Option<String>,
    pub place_count: i32,
    pub is_own: bool,
}

#[derive(Serialize, ToSchema)]
pub struct LibraryContent {
    pub maps: Vec<MapDetail>,
    pub places: Vec<Place>,
}
