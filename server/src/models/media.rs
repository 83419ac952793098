use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "media_kind", rename_all = "lowercase")]
pub enum MediaKind {
    Photo,
    Video,
}

/// One stored file of a media item. The two images of a video are its poster.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum MediaVariant {
    Thumbnail,
    Display,
    Video,
}

impl MediaVariant {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Thumbnail => "thumbnail",
            Self::Display => "display",
            Self::Video => "video",
        }
    }

    pub fn content_type(self) -> &'static str {
        match self {
            Self::Thumbnail | Self::Display => "image/jpeg",
            Self::Video => "video/mp4",
        }
    }

    pub fn build_object_key(self, owner_id: Uuid, media_id: Uuid) -> String {
        format!("users/{owner_id}/media/{media_id}/{}", self.as_str())
    }
}

/// The URLs need no header. Those of a non-public place carry the viewer's credential.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Media {
    pub id: Uuid,
    pub kind: MediaKind,
    /// The photo at display size, or the video.
    pub url: String,
    pub thumbnail_url: String,
    /// A video's still image at display size.
    #[schema(required)]
    pub poster_url: Option<String>,
    /// A BlurHash to show while the image loads.
    pub placeholder_hash: String,
    pub width: i32,
    pub height: i32,
    #[schema(required)]
    pub duration_sec: Option<f64>,
}
