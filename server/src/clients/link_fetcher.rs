//! Fetches public pages as an anonymous client. `fondmap_links` checks each URL against the host
//! allow-list and follows redirects; this module checks the resolved addresses and bounds size and
//! time.

use std::{net::SocketAddr, time::Duration};

use async_trait::async_trait;
use fondmap_links::{FetchError, FetchResponse, LinkFetcher, guard::is_public_address};
use reqwest::{
    Client,
    dns::{Addrs, Name, Resolve, Resolving},
    header::{ACCEPT_LANGUAGE, LOCATION},
    redirect::Policy,
};
use url::Url;

const USER_AGENT: &str = concat!("Fondmap/", env!("CARGO_PKG_VERSION"));

#[derive(Clone, Copy)]
pub struct FetchLimits {
    pub timeout: Duration,
    /// Applies after decompression.
    pub max_body_bytes: usize,
}

impl Default for FetchLimits {
    fn default() -> Self {
        Self {
            timeout: Duration::from_secs(30),
            max_body_bytes: 20 * 1024 * 1024,
        }
    }
}

pub struct HttpLinkFetcher {
    client: Client,
    max_body_bytes: usize,
}

impl HttpLinkFetcher {
    pub fn new() -> reqwest::Result<Self> {
        Self::with_resolver(
            PublicAddressResolver(SystemResolver),
            FetchLimits::default(),
        )
    }

    pub fn with_resolver(
        resolver: impl Resolve + 'static,
        limits: FetchLimits,
    ) -> reqwest::Result<Self> {
        let client = Client::builder()
            .dns_resolver(resolver)
            // A proxy would resolve the host itself, bypassing `resolver`.
            .no_proxy()
            .redirect(Policy::none())
            .timeout(limits.timeout)
            .user_agent(USER_AGENT)
            .build()?;
        Ok(Self {
            client,
            max_body_bytes: limits.max_body_bytes,
        })
    }
}

#[async_trait]
impl LinkFetcher for HttpLinkFetcher {
    async fn fetch(&self, url: &Url) -> Result<FetchResponse, FetchError> {
        // An IP literal is never passed to the resolver.
        url.domain().ok_or(FetchError::UrlNotAllowed)?;
        let request = self.client.get(url.clone()).header(ACCEPT_LANGUAGE, "en");
        let mut response = request.send().await.map_err(convert_error)?;
        let mut body = Vec::new();
        while let Some(chunk) = response.chunk().await.map_err(convert_error)? {
            if body.len() + chunk.len() > self.max_body_bytes {
                return Err(FetchError::BodyTooLarge {
                    max_bytes: self.max_body_bytes,
                });
            }
            body.extend_from_slice(&chunk);
        }
        let location = response.headers().get(LOCATION);
        Ok(FetchResponse {
            status: response.status().as_u16(),
            location: location.map(|value| String::from_utf8_lossy(value.as_bytes()).into_owned()),
            body,
        })
    }
}

/// Keeps the chain of causes and drops the URL, which can hold coordinates.
fn convert_error(error: reqwest::Error) -> FetchError {
    FetchError::Network(format!("{:#}", anyhow::Error::new(error.without_url())))
}

struct SystemResolver;

impl Resolve for SystemResolver {
    fn resolve(&self, name: Name) -> Resolving {
        Box::pin(async move {
            let addresses = tokio::net::lookup_host((name.as_str().to_owned(), 0)).await?;
            Ok(Box::new(addresses) as Addrs)
        })
    }
}

/// Fails when the inner resolver returns any address that is not public. The connection uses the
/// checked addresses, so a second DNS answer cannot replace them.
pub struct PublicAddressResolver<R>(pub R);

impl<R: Resolve> Resolve for PublicAddressResolver<R> {
    fn resolve(&self, name: Name) -> Resolving {
        let resolving = self.0.resolve(name);
        Box::pin(async move {
            let addresses: Vec<SocketAddr> = resolving.await?.collect();
            if !addresses
                .iter()
                .all(|address| is_public_address(address.ip()))
            {
                return Err("host resolves to an address that is not public".into());
            }
            Ok(Box::new(addresses.into_iter()) as Addrs)
        })
    }
}
