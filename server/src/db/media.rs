use serde::Deserialize;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::models::media::{Media, MediaKind, MediaVariant};
use crate::models::viewer::Viewer;
use crate::state::AppState;

/// A row of `media`, as queries return it inside JSON.
#[derive(Debug, Deserialize)]
pub struct MediaRow {
    pub id: Uuid,
    pub kind: MediaKind,
    pub width: i32,
    pub height: i32,
    pub duration_seconds: Option<f64>,
    pub placeholder_hash: String,
}

/// The column type of `json_agg(media)`, which is NULL when there are no rows.
pub type MediaRows = sqlx::types::Json<Vec<MediaRow>>;

/// Builds the media of a place or map that `viewer` may see, with URLs that work for that viewer.
pub fn build_media(
    state: &AppState,
    viewer: &Viewer,
    owner_id: Uuid,
    is_public: bool,
    rows: Option<MediaRows>,
) -> Vec<Media> {
    let build_query = |media_id| match (viewer.user, viewer.token()) {
        _ if is_public => String::new(),
        (Some(user), _) if user.id == owner_id => {
            format!(
                "?grant={}",
                state.signer.create_media_grant(user.session_id, media_id)
            )
        }
        (_, token) => format!("?shareToken={}", token.unwrap_or_default()),
    };
    let rows = rows.map(|json| json.0).unwrap_or_default();
    rows.into_iter()
        .map(|row| {
            let query = build_query(row.id);
            let build_url = |variant| state.urls.build_media_url(row.id, variant, &query);
            let is_video = row.kind == MediaKind::Video;
            Media {
                id: row.id,
                kind: row.kind,
                url: build_url(if is_video {
                    MediaVariant::Video
                } else {
                    MediaVariant::Display
                }),
                thumbnail_url: build_url(MediaVariant::Thumbnail),
                poster_url: is_video.then(|| build_url(MediaVariant::Display)),
                placeholder_hash: row.placeholder_hash,
                width: row.width,
                height: row.height,
                duration_sec: row.duration_seconds,
            }
        })
        .collect()
}

pub struct MediaAccess {
    pub owner_id: Uuid,
    pub is_public: bool,
}

pub async fn find_visible_media(
    executor: impl PgExecutor<'_>,
    viewer: &Viewer,
    media_id: Uuid,
) -> sqlx::Result<Option<MediaAccess>> {
    sqlx::query_as!(
        MediaAccess,
        r#"SELECT places.owner_id AS "owner_id!", places.is_public AS "is_public!"
           FROM media JOIN visible_places($1, $2) places ON places.id = media.place_id
           WHERE media.id = $3"#,
        viewer.user_id(),
        viewer.token(),
        media_id,
    )
    .fetch_optional(executor)
    .await
}
