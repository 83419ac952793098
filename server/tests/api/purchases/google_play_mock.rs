//! A mock of Google's OAuth endpoints and of the Google Play Developer API.

use std::collections::HashMap;
use std::sync::LazyLock;

use base64::prelude::{BASE64_STANDARD, Engine};
use fondmap_server::config::Variables;
use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use wiremock::matchers::{bearer_token, method, path};
use wiremock::{Mock, MockBuilder, MockServer, Request, ResponseTemplate};

use super::APP_ID;
use crate::support::*;

const ACCESS_TOKEN: &str = "access-token-1";
const API_EMAIL: &str = "api@example.com";
const PUSH_EMAIL: &str = "push@example.com";
const PUSH_AUDIENCE: &str = "fondmap-push";

/// The service account's key, as PEM.
pub static ACCOUNT_KEY: LazyLock<String> = LazyLock::new(generate_rsa_key);
/// The key with which Google signs push tokens, as PEM.
pub static GOOGLE_KEY: LazyLock<String> = LazyLock::new(generate_rsa_key);

fn generate_rsa_key() -> String {
    KeyPair::generate_for(&PKCS_RSA_SHA256)
        .unwrap()
        .serialize_pem()
}

fn build_public_key(pem: &str) -> Jwk {
    let private_key = EncodingKey::from_rsa_pem(pem.as_bytes()).unwrap();
    let mut jwk = Jwk::from_encoding_key(&private_key, Algorithm::RS256).unwrap();
    jwk.common.key_id = Some("key-1".into());
    jwk
}

pub fn create_json_response(body: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(body)
}

/// Google's record of a paid pack of 10.
pub fn build_purchase(buyer: &TestUser) -> Value {
    json!({
        "productLineItem": [{
            "productId": "forwards_10",
            "productOfferDetails": {
                "quantity": 1,
                "consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED",
            },
        }],
        "purchaseStateContext": { "purchaseState": "PURCHASED" },
        "obfuscatedExternalAccountId": buyer.id,
    })
}

/// Matches authorised requests to `subpath` under the app's `purchases` resource.
pub fn match_api_request(http_method: &str, subpath: &str) -> MockBuilder {
    Mock::given(method(http_method))
        .and(path(format!(
            "/androidpublisher/v3/applications/{APP_ID}/purchases/{subpath}"
        )))
        .and(bearer_token(ACCESS_TOKEN))
}

pub fn build_push_claims() -> Value {
    json!({
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "exp": jsonwebtoken::get_current_timestamp() + 3600,
        "email": PUSH_EMAIL,
        "email_verified": true,
    })
}

pub fn sign_push_token(claims: &Value, key_pem: &str) -> String {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some("key-1".into());
    let key = EncodingKey::from_rsa_pem(key_pem.as_bytes()).unwrap();
    jsonwebtoken::encode(&header, claims, &key).unwrap()
}

/// `member` is the notification's kind, such as `voidedPurchaseNotification`.
pub async fn send_push_with_token(
    server: &TestServer,
    push_token: Option<String>,
    member: &str,
    purchase_token: &str,
) -> Reply {
    let notification =
        json!({ "packageName": APP_ID, member: { "purchaseToken": purchase_token } });
    let body = json!({ "message": { "data": BASE64_STANDARD.encode(notification.to_string()) } });
    let client = ApiClient::new(&server.url, push_token);
    client
        .post("/purchases/notifications/google_play", body)
        .await
}

pub async fn send_push(server: &TestServer, member: &str, purchase_token: &str) {
    let push_token = sign_push_token(&build_push_claims(), &GOOGLE_KEY);
    send_push_with_token(server, Some(push_token), member, purchase_token)
        .await
        .expect_ok();
}

pub struct MockGooglePlay {
    pub api: MockServer,
}

impl MockGooglePlay {
    /// Also starts a server that is configured for it.
    pub async fn start() -> (Self, TestServer) {
        let store = Self {
            api: MockServer::start().await,
        };
        let token_url = store.get_token_url();
        let token_reply = json!({ "access_token": ACCESS_TOKEN, "expires_in": 3600 });
        Mock::given(path("/token"))
            .and(move |request: &Request| has_valid_assertion(request, &token_url))
            .respond_with(create_json_response(token_reply))
            .mount(&store.api)
            .await;
        Mock::given(path("/keys"))
            .respond_with(create_json_response(
                json!({ "keys": [build_public_key(&GOOGLE_KEY)] }),
            ))
            .mount(&store.api)
            .await;
        let server = TestServer::start_with(|variables| store.configure(variables), |_| {}).await;
        (store, server)
    }

    fn get_token_url(&self) -> String {
        format!("{}/token", self.api.uri())
    }

    fn configure(&self, variables: &mut Variables) {
        let key_file = json!({
            "client_email": API_EMAIL,
            "private_key": *ACCOUNT_KEY,
            "token_uri": self.get_token_url(),
        });
        variables
            .set("GOOGLE_PLAY_PACKAGE_NAME", APP_ID)
            .set("GOOGLE_PLAY_SERVICE_ACCOUNT", key_file)
            .set("GOOGLE_PLAY_PUSH_AUDIENCE", PUSH_AUDIENCE)
            .set("GOOGLE_PLAY_PUSH_EMAIL", PUSH_EMAIL)
            .set("GOOGLE_PLAY_API_URL", self.api.uri())
            .set(
                "GOOGLE_SIGNING_KEYS_URL",
                format!("{}/keys", self.api.uri()),
            );
    }

    pub async fn register_purchase(&self, token: &str, purchase: Value) {
        match_api_request("GET", &format!("productsv2/tokens/{token}"))
            .respond_with(create_json_response(purchase))
            .mount(&self.api)
            .await;
    }

    /// Answers the next lookup of `token` only. Call it before `register_purchase`.
    pub async fn respond_once(&self, token: &str, response: ResponseTemplate) {
        match_api_request("GET", &format!("productsv2/tokens/{token}"))
            .respond_with(response)
            .up_to_n_times(1)
            .mount(&self.api)
            .await;
    }

    pub async fn count_requests(&self, path_suffix: &str) -> usize {
        let requests = self.api.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path().ends_with(path_suffix))
            .count()
    }
}

fn has_valid_assertion(request: &Request, token_url: &str) -> bool {
    let form: HashMap<_, _> = form_urlencoded::parse(&request.body).collect();
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&[token_url]);
    validation.set_issuer(&[API_EMAIL]);
    let key = DecodingKey::from_jwk(&build_public_key(&ACCOUNT_KEY)).unwrap();
    let assertion = jsonwebtoken::decode::<Value>(&*form["assertion"], &key, &validation);
    form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        && assertion.is_ok_and(|assertion| {
            assertion.claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        })
}
