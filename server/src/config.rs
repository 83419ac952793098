//! Configuration, read from environment variables and validated once at startup.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::SocketAddr;
use std::str::FromStr;

use anyhow::{anyhow, ensure};
use sqlx::postgres::PgConnectOptions;
use url::Url;

use crate::clients::mailer::MailConfig;
use crate::clients::stores::StoreClients;

use crate::db::attempt_limits::AttemptLimit;
use crate::http::admission::AdmissionConfig;
use crate::pages::config::PagesConfig;

const MIN_SECRET_KEY_LENGTH: usize = 32;
const MIN_SECRET_KEY_DISTINCT_CHARACTERS: usize = 10;

/// Named settings. An empty value counts as unset.
#[derive(Clone, Default)]
pub struct Variables(HashMap<String, String>);

impl Variables {
    pub fn from_environment() -> Self {
        Self(std::env::vars().collect())
    }

    pub fn set(&mut self, name: &str, value: impl ToString) -> &mut Self {
        self.0.insert(name.to_owned(), value.to_string());
        self
    }

    pub fn get<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        self.0
            .get(name)
            .filter(|value| !value.is_empty())
            .map(|value| {
                value
                    .parse()
                    .map_err(|error| anyhow!("{name} is invalid: {error}"))
            })
            .transpose()
    }

    pub fn require<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.get(name)?.ok_or_else(|| anyhow!("{name} must be set"))
    }

    /// Parses a comma-separated value. An unset variable is an empty list.
    pub fn get_list<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Vec<T>> {
        let text: String = self.get(name)?.unwrap_or_default();
        text.split(',')
            .map(str::trim)
            .filter(|item| !item.is_empty())
            .map(|item| {
                item.parse()
                    .map_err(|error| anyhow!("{name} is invalid: {error}"))
            })
            .collect()
    }
}

#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    pub bind_address: SocketAddr,
    /// The origin at which clients reach this server. Every absolute URL is built from it.
    pub public_url: Url,
    /// Signs session tokens and media URLs.
    pub secret_key: String,
    /// Browser origins that may call the API. The phone app needs none.
    pub cors_origins: Vec<String>,
    /// `None` starts one HTTP worker per CPU core.
    pub http_worker_count: Option<std::num::NonZeroUsize>,
    pub admission: AdmissionConfig,
    /// One user's writes to maps, places and forwards.
    pub edit_limit: AttemptLimit,
    /// One user's photos, videos, avatars and imported files.
    pub upload_limit: AttemptLimit,
    pub mail: MailConfig,
    pub s3: S3Config,
    /// Purchases from a store that is absent here grant nothing.
    pub stores: StoreClients,
    pub pages: PagesConfig,
}

#[derive(Clone)]
pub struct S3Config {
    pub endpoint: Url,
    pub region: String,
    pub bucket: String,
    pub access_key_id: String,
    pub secret_access_key: String,
}

impl Config {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            database: variables.require("DATABASE_URL")?,
            database_pool_size: variables.get("DATABASE_POOL_SIZE")?.unwrap_or(20),
            bind_address: variables
                .get("BIND_ADDRESS")?
                .unwrap_or(SocketAddr::from(([127, 0, 0, 1], 8080))),
            public_url: read_public_url(variables)?,
            secret_key: read_secret_key(variables)?,
            cors_origins: variables.get_list("CORS_ORIGINS")?,
            http_worker_count: variables.get("HTTP_WORKER_COUNT")?,
            admission: AdmissionConfig::from_variables(variables)?,
            edit_limit: AttemptLimit::for_user_writes(
                "edits",
                variables.get("USER_EDIT_LIMIT")?.unwrap_or(1000),
            ),
            upload_limit: AttemptLimit::for_user_writes(
                "uploads",
                variables.get("USER_UPLOAD_LIMIT")?.unwrap_or(200),
            ),
            pages: PagesConfig::from_variables(variables)?,
            mail: MailConfig::from_variables(variables)?,
            stores: StoreClients::from_variables(variables)?,
            s3: S3Config {
                endpoint: variables.require("S3_ENDPOINT")?,
                region: variables.require("S3_REGION")?,
                bucket: variables.require("S3_BUCKET")?,
                access_key_id: variables.require("S3_ACCESS_KEY_ID")?,
                secret_access_key: variables.require("S3_SECRET_ACCESS_KEY")?,
            },
        })
    }
}

fn read_public_url(variables: &Variables) -> anyhow::Result<Url> {
    let url: Url = variables.require("PUBLIC_URL")?;
    ensure!(
        matches!(url.scheme(), "http" | "https") && url.path() == "/" && url.query().is_none(),
        "PUBLIC_URL must be an http or https origin without a path, got {url}"
    );
    Ok(url)
}

fn read_secret_key(variables: &Variables) -> anyhow::Result<String> {
    let key: String = variables.require("SECRET_KEY")?;
    let distinct_count = key.chars().collect::<std::collections::HashSet<_>>().len();
    ensure!(
        key.len() >= MIN_SECRET_KEY_LENGTH && distinct_count >= MIN_SECRET_KEY_DISTINCT_CHARACTERS,
        "SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; \
         generate one with `openssl rand -hex 32`"
    );
    Ok(key)
}
