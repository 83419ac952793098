use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::urls::UrlBuilder;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "language", rename_all = "lowercase")]
pub enum Language {
    #[default]
    En,
    He,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserSummary {
    pub id: Uuid,
    pub display_name: String,
    #[schema(required)]
    pub avatar_url: Option<String>,
}

impl UserSummary {
    pub fn new(urls: &UrlBuilder, id: Uuid, display_name: String, avatar_id: Option<Uuid>) -> Self {
        let avatar_url = avatar_id.map(|avatar_id| urls.build_avatar_url(id, avatar_id));
        Self {
            id,
            display_name,
            avatar_url,
        }
    }
}

/// A user's public profile.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Creator {
    #[serde(flatten)]
    pub user: UserSummary,
    #[schema(required)]
    pub bio: Option<String>,
    pub is_creator: bool,
    /// Public maps.
    pub map_count: i64,
    /// The countries of the public maps, the one with the most maps first.
    pub country_codes: Vec<String>,
}
