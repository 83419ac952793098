//! Absolute URLs that appear in replies. They come from `PUBLIC_URL`, never from request headers.

use uuid::Uuid;

use crate::models::media::MediaVariant;

#[derive(Clone)]
pub struct UrlBuilder {
    origin: String,
}

impl UrlBuilder {
    pub fn new(public_url: &url::Url) -> Self {
        Self {
            origin: public_url.origin().ascii_serialization(),
        }
    }

    /// `path` starts with a slash.
    pub fn build_url(&self, path: &str) -> String {
        format!("{}{path}", self.origin)
    }

    pub fn build_share_url(&self, share_token: &str) -> String {
        format!("{}/m/{share_token}", self.origin)
    }

    pub fn build_flag_url(&self, country_code: &str) -> String {
        format!("{}/flags/{country_code}", self.origin)
    }

    pub fn build_avatar_url(&self, user_id: Uuid, avatar_id: Uuid) -> String {
        format!("{}/users/{user_id}/avatars/{avatar_id}", self.origin)
    }

    /// `query` is empty or starts with a question mark.
    pub fn build_media_url(&self, media_id: Uuid, variant: MediaVariant, query: &str) -> String {
        format!(
            "{}/media/{media_id}/{}{query}",
            self.origin,
            variant.as_str()
        )
    }
}
