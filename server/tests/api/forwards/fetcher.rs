//! The HTTP link fetcher. Every host name resolves to a mock server on loopback.

use std::net::SocketAddr;
use std::time::Duration;

use fondmap_links::{FetchError, FetchResponse, LinkFetcher};
use fondmap_server::clients::link_fetcher::{FetchLimits, HttpLinkFetcher, PublicAddressResolver};
use reqwest::dns::{Addrs, Name, Resolve, Resolving};
use wiremock::matchers::any;
use wiremock::{Mock, MockServer, ResponseTemplate};

struct MockResolver(SocketAddr);

impl Resolve for MockResolver {
    fn resolve(&self, _: Name) -> Resolving {
        let address = self.0;
        Box::pin(async move { Ok(Box::new(std::iter::once(address)) as Addrs) })
    }
}

async fn start_mock(response: ResponseTemplate) -> MockServer {
    let mock = MockServer::start().await;
    Mock::given(any()).respond_with(response).mount(&mock).await;
    mock
}

async fn fetch_url(
    resolver: impl Resolve + 'static,
    limits: FetchLimits,
    url: &str,
) -> Result<FetchResponse, FetchError> {
    HttpLinkFetcher::with_resolver(resolver, limits)
        .unwrap()
        .fetch(&url.parse().unwrap())
        .await
}

async fn fetch_from_mock(
    mock: &MockServer,
    limits: FetchLimits,
) -> Result<FetchResponse, FetchError> {
    fetch_url(
        MockResolver(*mock.address()),
        limits,
        "http://service.test/page?q=41.1,-8.6",
    )
    .await
}

async fn count_requests(mock: &MockServer) -> usize {
    mock.received_requests().await.unwrap().len()
}

#[tokio::test]
async fn returns_the_body() {
    let mock = start_mock(ResponseTemplate::new(200).set_body_string("page")).await;
    assert_eq!(
        fetch_from_mock(&mock, FetchLimits::default()).await,
        Ok(FetchResponse::from_body("page"))
    );
}

#[tokio::test]
async fn returns_a_redirect_without_following_it() {
    let mock = start_mock(ResponseTemplate::new(302).insert_header("location", "/next")).await;
    assert_eq!(
        fetch_from_mock(&mock, FetchLimits::default()).await,
        Ok(FetchResponse::from_redirect("/next"))
    );
    assert_eq!(count_requests(&mock).await, 1);
}

#[tokio::test]
async fn does_not_connect_to_a_host_that_resolves_to_loopback() {
    let mock = start_mock(ResponseTemplate::new(200)).await;
    let resolver = PublicAddressResolver(MockResolver(*mock.address()));
    let error = fetch_url(resolver, FetchLimits::default(), "http://service.test/")
        .await
        .unwrap_err();
    assert!(error.to_string().contains("not public"), "{error}");
    assert_eq!(count_requests(&mock).await, 0);
}

#[tokio::test]
async fn does_not_connect_to_an_ip_literal() {
    let mock = start_mock(ResponseTemplate::new(200)).await;
    let result = fetch_url(
        MockResolver(*mock.address()),
        FetchLimits::default(),
        &mock.uri(),
    )
    .await;
    assert_eq!(result, Err(FetchError::UrlNotAllowed));
    assert_eq!(count_requests(&mock).await, 0);
}

#[tokio::test]
async fn rejects_a_body_over_the_size_limit() {
    let mock = start_mock(ResponseTemplate::new(200).set_body_bytes(vec![0; 101])).await;
    let limits = FetchLimits {
        max_body_bytes: 100,
        ..FetchLimits::default()
    };
    assert_eq!(
        fetch_from_mock(&mock, limits).await,
        Err(FetchError::BodyTooLarge { max_bytes: 100 })
    );
}

#[tokio::test]
async fn times_out_with_an_error_that_omits_the_url() {
    let mock = start_mock(ResponseTemplate::new(200).set_delay(Duration::from_secs(3600))).await;
    let limits = FetchLimits {
        timeout: Duration::from_millis(50),
        ..FetchLimits::default()
    };
    let message = fetch_from_mock(&mock, limits)
        .await
        .unwrap_err()
        .to_string();
    assert!(
        message.contains("timed out") && !message.contains("41.1"),
        "{message}"
    );
}
