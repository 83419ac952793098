use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::models::country::{ContinentCode, CountryCode};
use crate::models::media::Media;
use crate::models::place::Place;
use crate::models::text::{MapDescription, MapTitle};
use crate::models::user::UserSummary;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "visibility", rename_all = "lowercase")]
pub enum Visibility {
    Private,
    Shared,
    Public,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "map_source", rename_all = "snake_case")]
pub enum MapSource {
    Manual,
    ForwardedPost,
    ImportedList,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapSummary {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub owner: UserSummary,
    pub title: String,
    #[schema(required)]
    pub description: Option<String>,
    pub country_code: String,
    pub continent: ContinentCode,
    pub visibility: Visibility,
    pub source: MapSource,
    pub place_count: i32,
    /// The first media item of up to three places.
    pub covers: Vec<Media>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    pub version: i32,
    /// Sent to the owner only.
    #[schema(required)]
    pub share_token: Option<String>,
    /// Sent to the owner only.
    #[schema(required)]
    pub share_url: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapDetail {
    #[serde(flatten)]
    pub summary: MapSummary,
    pub places: Vec<Place>,
    /// The owner's public maps.
    pub owner_map_count: i64,
    /// The countries of the owner's public maps.
    pub owner_country_count: usize,
}

/// The fields of a map that its owner writes.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapInput {
    pub title: MapTitle,
    pub country_code: CountryCode,
    pub description: Option<MapDescription>,
}
