//! An HTTP client for the server under test.

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

#[derive(Clone)]
pub struct ApiClient {
    http: reqwest::Client,
    base_url: String,
    pub token: Option<String>,
}

impl ApiClient {
    pub fn new(base_url: &str, token: Option<String>) -> Self {
        // The server speaks plain HTTP, and loading the system's root certificates is slow.
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            http,
            base_url: base_url.to_owned(),
            token,
        }
    }

    /// `path` can also be an absolute URL that the server returned. Send it with [`send_request`].
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let path = path.strip_prefix(&self.base_url).unwrap_or(path);
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Reply {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> Reply {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Reply {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Reply {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> Reply {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> Reply {
    let response = request.send().await.unwrap();
    Reply {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        bytes: response.bytes().await.unwrap().to_vec(),
    }
}

pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
}

impl Reply {
    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.bytes).into_owned()
    }

    /// Asserts a 2xx status and returns the JSON body, or null when the body is empty.
    #[track_caller]
    pub fn expect_ok(&self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "status {}: {}",
            self.status,
            self.text()
        );
        if self.bytes.is_empty() {
            Value::Null
        } else {
            self.parse_json()
        }
    }

    /// Asserts an error's status and code, and returns its body.
    #[track_caller]
    pub fn expect_error(&self, expected_status: u16, expected_code: &str) -> Value {
        assert_eq!(self.status, expected_status, "{}", self.text());
        let body = self.parse_json();
        assert_eq!(body["code"], expected_code, "{body}");
        body
    }

    #[track_caller]
    fn parse_json(&self) -> Value {
        serde_json::from_slice(&self.bytes).unwrap()
    }
}

/// The value of the string field `field` in each element of the JSON array `items`.
#[track_caller]
pub fn collect_strings<'a>(items: &'a Value, field: &str) -> Vec<&'a str> {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].as_str().unwrap())
        .collect()
}
