//! A generated certificate chain in the shape of Apple's, and a mock of the App Store Server API.

use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::Utc;
use fondmap_server::config::Variables;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384,
};
use serde_json::{Value, json};
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use super::APP_ID;
use crate::support::*;

const INTERMEDIATE_EXTENSION: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const LEAF_EXTENSION: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [5, 0];

pub struct CertificateChain {
    /// Leaf, intermediate and root, in base64.
    pub certificates: Vec<String>,
    leaf_key: EncodingKey,
}

impl CertificateChain {
    /// `edit` receives the parameters of the intermediate and of the leaf.
    pub fn generate(edit: impl FnOnce(&mut CertificateParams, &mut CertificateParams)) -> Self {
        let mut intermediate = build_parameters("Intermediate", Some(INTERMEDIATE_EXTENSION));
        let mut leaf = build_parameters("Leaf", Some(LEAF_EXTENSION));
        leaf.is_ca = IsCa::ExplicitNoCa;
        edit(&mut intermediate, &mut leaf);

        let generate_key = || KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
        let root =
            CertifiedIssuer::self_signed(build_parameters("Root", None), generate_key()).unwrap();
        let intermediate = CertifiedIssuer::signed_by(intermediate, generate_key(), &root).unwrap();
        let leaf_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let leaf = leaf.signed_by(&leaf_key, &intermediate).unwrap();
        Self {
            certificates: [leaf.der(), intermediate.der(), root.der()]
                .map(|der| BASE64_STANDARD.encode(der))
                .to_vec(),
            leaf_key: EncodingKey::from_ec_der(leaf_key.serialized_der()),
        }
    }

    pub fn sign(&self, payload: &Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(self.certificates.clone());
        jsonwebtoken::encode(&header, payload, &self.leaf_key).unwrap()
    }
}

fn build_parameters(name: &str, extension: Option<&[u64]>) -> CertificateParams {
    let mut parameters = CertificateParams::default();
    parameters.distinguished_name.push(DnType::CommonName, name);
    parameters.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
    let extension = extension.map(|oid| CustomExtension::from_oid_content(oid, DER_NULL.to_vec()));
    parameters.custom_extensions.extend(extension);
    parameters
}

/// The payload of a paid pack of 10.
pub fn build_transaction(transaction_id: &str, buyer: &TestUser) -> Value {
    json!({
        "transactionId": transaction_id,
        "bundleId": APP_ID,
        "environment": "Production",
        "type": "Consumable",
        "productId": "forwards_10",
        "quantity": 1,
        "appAccountToken": buyer.id.to_string().to_uppercase(),
        "signedDate": Utc::now().timestamp_millis(),
    })
}

/// Serves each environment under a path prefix of its name.
pub struct MockAppStore {
    pub api: MockServer,
    pub chain: CertificateChain,
    api_key: KeyPair,
}

impl MockAppStore {
    /// Also starts a server that trusts the root of `chain`.
    pub async fn start_with_chain(chain: CertificateChain) -> (Self, TestServer) {
        let api = MockServer::start().await;
        let store = Self {
            api,
            chain,
            api_key: KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap(),
        };
        let server = TestServer::start_with(|variables| store.configure(variables), |_| {}).await;
        (store, server)
    }

    pub async fn start() -> (Self, TestServer) {
        Self::start_with_chain(CertificateChain::generate(|_, _| {})).await
    }

    fn configure(&self, variables: &mut Variables) {
        variables
            .set("APP_STORE_BUNDLE_ID", APP_ID)
            .set("APP_STORE_ISSUER_ID", "issuer-1")
            .set("APP_STORE_KEY_ID", "key-1")
            .set("APP_STORE_PRIVATE_KEY", self.api_key.serialize_pem())
            .set("APP_STORE_ROOT_CERTIFICATE", &self.chain.certificates[2])
            .set(
                "APP_STORE_API_URL",
                format!("{}/Production", self.api.uri()),
            )
            .set(
                "APP_STORE_SANDBOX_API_URL",
                format!("{}/Sandbox", self.api.uri()),
            );
    }

    /// Makes `transaction` the store's current record, and returns it signed.
    pub async fn register_transaction(&self, transaction: &Value) -> String {
        let jws = self.chain.sign(transaction);
        let [environment, id] =
            ["environment", "transactionId"].map(|field| transaction[field].as_str().unwrap());
        let key = DecodingKey::from_ec_der(self.api_key.public_key_raw());
        Mock::given(method("GET"))
            .and(path(format!("/{environment}/inApps/v1/transactions/{id}")))
            .and(move |request: &Request| is_authorized(request, &key))
            .respond_with(
                ResponseTemplate::new(200).set_body_json(json!({ "signedTransactionInfo": jws })),
            )
            .mount(&self.api)
            .await;
        jws
    }

    /// `sequence_number` orders the `signedDate` of notifications.
    pub async fn send_notification(
        &self,
        server: &TestServer,
        notification_type: &str,
        transaction: &Value,
        sequence_number: i64,
    ) -> Reply {
        let payload = json!({
            "notificationType": notification_type,
            "signedDate": transaction["signedDate"].as_i64().unwrap() + sequence_number,
            "data": { "bundleId": APP_ID, "signedTransactionInfo": self.chain.sign(transaction) },
        });
        let body = json!({ "signedPayload": self.chain.sign(&payload) });
        server
            .guest()
            .post("/purchases/notifications/app_store", body)
            .await
    }
}

fn is_authorized(request: &Request, key: &DecodingKey) -> bool {
    let token = request.headers["authorization"]
        .to_str()
        .unwrap()
        .trim_start_matches("Bearer ");
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&["appstoreconnect-v1"]);
    validation.set_issuer(&["issuer-1"]);
    jsonwebtoken::decode::<Value>(token, key, &validation).is_ok_and(|token| {
        token.header.kid.as_deref() == Some("key-1") && token.claims["bid"] == APP_ID
    })
}
