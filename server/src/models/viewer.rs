//! The caller of a request. The SQL functions `visible_*` and `listed_*` decide what they may see.

use rand::distr::{Alphanumeric, SampleString};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const SHARE_TOKEN_LENGTH: usize = 22;

/// An active user with a live session.
#[derive(Clone, Copy, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
}

impl CurrentUser {
    /// 422 when the path parameter `id` names the user themselves.
    pub fn check_other_user(self, id: Uuid) -> ApiResult<()> {
        if id == self.id {
            return Err(ApiError::invalid_field(
                "id",
                "must not be the caller's own id",
            ));
        }
        Ok(())
    }
}

/// A guest or a user, and the share token that they present. The default is a guest without one.
#[derive(Clone, Default)]
pub struct Viewer {
    pub user: Option<CurrentUser>,
    pub share_token: Option<ShareToken>,
}

impl Viewer {
    pub fn user_id(&self) -> Option<Uuid> {
        self.user.map(|user| user.id)
    }

    pub fn token(&self) -> Option<&str> {
        self.share_token.as_ref().map(ShareToken::as_str)
    }
}

impl From<CurrentUser> for Viewer {
    fn from(user: CurrentUser) -> Self {
        Self {
            user: Some(user),
            share_token: None,
        }
    }
}

/// 22 base62 characters.
#[derive(Clone, PartialEq, Eq)]
pub struct ShareToken(String);

impl ShareToken {
    pub fn generate() -> Self {
        Self(Alphanumeric.sample_string(&mut rand::rng(), SHARE_TOKEN_LENGTH))
    }

    pub fn parse(text: &str) -> Option<Self> {
        let is_valid = text.len() == SHARE_TOKEN_LENGTH
            && text.bytes().all(|byte| byte.is_ascii_alphanumeric());
        is_valid.then(|| Self(text.to_owned()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}
