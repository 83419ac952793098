//! What handlers and jobs share. It holds connections and keys, and no data that matters.

use std::sync::Arc;

use fondmap_links::LinkFetcher;
use sqlx::PgPool;

use crate::assistant::FrequencyCounter;
use crate::clients::link_fetcher::HttpLinkFetcher;
use crate::clients::mailer::Mailer;
use crate::clients::object_store::ObjectStore;
use crate::config::Config;
use crate::db;
use crate::event_hub::EventHub;
use crate::http::admission::AdmissionControl;
use crate::signing::Signer;
use crate::uploads::UploadPermits;
use crate::urls::UrlBuilder;

/// Handlers receive it as `web::Data<AppState>`. The dev server and the tests replace clients
/// with stand-ins after `connect` and before they start serving.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub admission: AdmissionControl,
    pub link_fetcher: Arc<dyn LinkFetcher>,
    pub event_hub: EventHub,
    pub frequency_counter: FrequencyCounter,
    pub mailer: Mailer,
    pub object_store: ObjectStore,
    pub signer: Signer,
    pub upload_permits: UploadPermits,
    pub urls: UrlBuilder,
}

impl AppState {
    /// Connects to a migrated database and builds the release clients.
    pub async fn connect(config: Config) -> anyhow::Result<Self> {
        let pool = db::connect(config.database.clone(), config.database_pool_size).await?;
        db::check_migrations(&pool).await?;
        Ok(Self {
            pool,
            admission: AdmissionControl::new(&config.admission),
            link_fetcher: Arc::new(HttpLinkFetcher::new()?),
            event_hub: EventHub::default(),
            frequency_counter: FrequencyCounter::default(),
            mailer: Mailer::new(&config.mail)?,
            object_store: ObjectStore::new(&config.s3),
            signer: Signer::new(&config.secret_key)?,
            upload_permits: UploadPermits::default(),
            urls: UrlBuilder::new(&config.public_url),
            config,
        })
    }
}
