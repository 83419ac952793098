//! Authentication in both directions between this server and Google.

use std::time::{Duration, Instant};

use anyhow::Context;
use jsonwebtoken::jwk::JwkSet;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Mutex;
use url::Url;

use super::{StoreError, read_url};
use crate::config::Variables;

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME_SECONDS: u64 = 3600;
const TOKEN_EXPIRY_MARGIN_SECONDS: u64 = 60;

const SIGNING_KEYS_URL: &str = "https://www.googleapis.com/oauth2/v3/certs";
/// A push signed with a key newer than the cache fails, and Pub/Sub delivers it again.
const SIGNING_KEYS_LIFETIME: Duration = Duration::from_secs(300);
const ISSUERS: [&str; 2] = ["https://accounts.google.com", "accounts.google.com"];

struct Cached<T> {
    value: T,
    expires_at: Instant,
}

impl<T: Clone> Cached<T> {
    fn get_unexpired(&self) -> Option<T> {
        (Instant::now() < self.expires_at).then(|| self.value.clone())
    }
}

#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenReply {
    access_token: String,
    expires_in: u64,
}

/// Obtains access tokens for the Google Play Developer API.
pub struct ServiceAccount {
    email: String,
    private_key: EncodingKey,
    token_url: Url,
    access_token: Mutex<Option<Cached<String>>>,
}

impl ServiceAccount {
    pub fn from_key_file(json: &str) -> anyhow::Result<Self> {
        let key_file: KeyFile = serde_json::from_str(json)?;
        Ok(Self {
            email: key_file.client_email,
            private_key: EncodingKey::from_rsa_pem(key_file.private_key.as_bytes())?,
            token_url: key_file.token_uri,
            access_token: Mutex::default(),
        })
    }

    pub async fn get_access_token(&self, client: &reqwest::Client) -> Result<String, StoreError> {
        if let Some(token) = self
            .access_token
            .lock()
            .await
            .as_ref()
            .and_then(Cached::get_unexpired)
        {
            return Ok(token);
        }
        let now = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME_SECONDS,
        });
        let assertion =
            jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.private_key)
                .context("cannot sign with GOOGLE_PLAY_SERVICE_ACCOUNT")?;
        let form = [("grant_type", GRANT_TYPE), ("assertion", &assertion)];
        let response = client
            .post(self.token_url.clone())
            .form(&form)
            .send()
            .await?;
        let reply: TokenReply = response.error_for_status()?.json().await?;

        let lifetime_seconds = reply.expires_in.saturating_sub(TOKEN_EXPIRY_MARGIN_SECONDS);
        *self.access_token.lock().await = Some(Cached {
            value: reply.access_token.clone(),
            expires_at: Instant::now() + Duration::from_secs(lifetime_seconds),
        });
        Ok(reply.access_token)
    }
}

#[derive(Clone, Deserialize)]
struct PushClaims {
    email: String,
    email_verified: bool,
}

/// Checks the OpenID Connect token that Cloud Pub/Sub sends with each push.
pub struct PushAuthenticator {
    audience: String,
    sender_email: String,
    signing_keys_url: Url,
    signing_keys: Mutex<Option<Cached<JwkSet>>>,
}

impl PushAuthenticator {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            audience: variables.require("GOOGLE_PLAY_PUSH_AUDIENCE")?,
            sender_email: variables.require("GOOGLE_PLAY_PUSH_EMAIL")?,
            signing_keys_url: read_url(variables, "GOOGLE_SIGNING_KEYS_URL", SIGNING_KEYS_URL)?,
            signing_keys: Mutex::default(),
        })
    }

    pub async fn verify_token(
        &self,
        client: &reqwest::Client,
        token: &str,
    ) -> Result<(), StoreError> {
        let reject = |error| StoreError::reject(format!("the bearer token is invalid: {error}"));
        let key_id = jsonwebtoken::decode_header(token)
            .map_err(reject)?
            .kid
            .unwrap_or_default();
        let keys = self.get_signing_keys(client).await?;
        let jwk = keys
            .find(&key_id)
            .ok_or_else(|| StoreError::reject("the bearer token's key is not one of Google's"))?;

        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(&ISSUERS);
        validation.set_audience(&[&self.audience]);
        validation.set_required_spec_claims(&["iss", "aud", "exp"]);
        let key = DecodingKey::from_jwk(jwk).map_err(reject)?;
        let claims: PushClaims = jsonwebtoken::decode(token, &key, &validation)
            .map_err(reject)?
            .claims;

        // Google signs a token for any audience on behalf of any of its accounts.
        if claims.email != self.sender_email || !claims.email_verified {
            return Err(StoreError::reject(
                "the bearer token is not the push subscription's",
            ));
        }
        Ok(())
    }

    async fn get_signing_keys(&self, client: &reqwest::Client) -> Result<JwkSet, StoreError> {
        let mut cache = self.signing_keys.lock().await;
        if let Some(keys) = cache.as_ref().and_then(Cached::get_unexpired) {
            return Ok(keys);
        }
        let response = client.get(self.signing_keys_url.clone()).send().await?;
        let keys: JwkSet = response.error_for_status()?.json().await?;
        let expires_at = Instant::now() + SIGNING_KEYS_LIFETIME;
        *cache = Some(Cached {
            value: keys.clone(),
            expires_at,
        });
        Ok(keys)
    }
}
