//! Everything derived from `SECRET_KEY`: session tokens and keyed hashes.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

const TOKEN_AUDIENCE: &str = "fondmap-session";

#[derive(Serialize, Deserialize)]
struct SessionClaims {
    /// The id of the row in `sessions`.
    jti: Uuid,
    aud: String,
    exp: i64,
}

#[derive(Clone)]
pub struct Signer {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    mac: Hmac<Sha256>,
}

impl Signer {
    pub fn new(secret_key: &str) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret_key.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret_key.as_bytes())?,
            mac: Hmac::new_from_slice(secret_key.as_bytes())?,
        })
    }

    pub fn encode_session_token(
        &self,
        session_id: Uuid,
        expires_at: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = SessionClaims {
            jti: session_id,
            aud: TOKEN_AUDIENCE.to_owned(),
            exp: expires_at.timestamp(),
        };
        Ok(jsonwebtoken::encode(
            &Header::default(),
            &claims,
            &self.encoding_key,
        )?)
    }

    /// Returns the session id of an authentic, unexpired token.
    pub fn decode_session_token(&self, token: &str) -> Option<Uuid> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_audience(&[TOKEN_AUDIENCE]);
        let data = jsonwebtoken::decode::<SessionClaims>(token, &self.decoding_key, &validation);
        data.ok().map(|data| data.claims.jti)
    }

    /// A URL-safe keyed hash. `purpose` keeps a signature from being valid for another use.
    pub fn sign(&self, purpose: &str, message: &str) -> String {
        URL_SAFE_NO_PAD.encode(self.compute_mac(purpose, message).finalize().into_bytes())
    }

    /// Compares in constant time.
    pub fn verify(&self, purpose: &str, message: &str, signature: &str) -> bool {
        URL_SAFE_NO_PAD.decode(signature).is_ok_and(|bytes| {
            self.compute_mac(purpose, message)
                .verify_slice(&bytes)
                .is_ok()
        })
    }

    /// A credential for one media item that lasts as long as the session. Image and video views
    /// send no `Authorization` header, so an owner's non-public media URLs carry this instead.
    pub fn create_media_grant(&self, session_id: Uuid, media_id: Uuid) -> String {
        format!(
            "{session_id}.{}",
            self.sign("media", &format!("{session_id}/{media_id}"))
        )
    }

    /// Returns the session id of an authentic grant for `media_id`.
    pub fn verify_media_grant(&self, grant: &str, media_id: Uuid) -> Option<Uuid> {
        let (session_id, signature) = grant.split_once('.')?;
        let is_authentic = self.verify("media", &format!("{session_id}/{media_id}"), signature);
        session_id.parse().ok().filter(|_| is_authentic)
    }

    fn compute_mac(&self, purpose: &str, message: &str) -> Hmac<Sha256> {
        self.mac
            .clone()
            .chain_update(format!("{purpose}\0{message}"))
    }
}
