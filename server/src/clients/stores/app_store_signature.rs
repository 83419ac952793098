//! Verifies the JSON Web Signatures of App Store transactions and notifications.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rustls::pki_types::{CertificateDer, TrustAnchor, UnixTime};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use simple_asn1::{ASN1Block, OID, oid};
use webpki::{EndEntityCert, ExtendedKeyUsageValidator, KeyPurposeIdIter};

/// An uncompressed P-256 point, which ends the DER of its subject public key info.
const PUBLIC_KEY_BYTES: usize = 65;

pub struct SignatureVerifier {
    root: TrustAnchor<'static>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SigningTime {
    /// Unix milliseconds.
    signed_date: u64,
}

impl SignatureVerifier {
    pub fn new(root_certificate_base64: &str) -> anyhow::Result<Self> {
        let certificate = decode_certificate(root_certificate_base64.trim())?;
        Ok(Self {
            root: webpki::anchor_from_trusted_cert(&certificate)?.to_owned(),
        })
    }

    pub fn verify_payload<T: DeserializeOwned>(&self, jws: &str) -> anyhow::Result<T> {
        let chain = jsonwebtoken::decode_header(jws)?.x5c.unwrap_or_default();
        // The third certificate is the sender's copy of the root, which is never trusted.
        let [leaf, intermediate, _] = <[String; 3]>::try_from(chain)
            .map_err(|chain| anyhow!("x5c must hold 3 certificates, got {}", chain.len()))?;
        // A receipt stays valid after its certificate expires. The signature covers this date.
        let time: SigningTime = jsonwebtoken::dangerous::insecure_decode_claims(jws)?;
        let key = self.verify_chain(
            &decode_certificate(&leaf)?,
            decode_certificate(&intermediate)?,
            UnixTime::since_unix_epoch(Duration::from_millis(time.signed_date)),
        )?;

        let mut validation = Validation::new(Algorithm::ES256);
        validation.required_spec_claims.clear();
        Ok(jsonwebtoken::decode(jws, &key, &validation)?.claims)
    }

    /// Returns the key of `leaf`.
    fn verify_chain(
        &self,
        leaf: &CertificateDer,
        intermediate: CertificateDer,
        signed_at: UnixTime,
    ) -> anyhow::Result<DecodingKey> {
        let certificate = EndEntityCert::try_from(leaf)?;
        let intermediates = [intermediate];
        let path = certificate.verify_for_usage(
            webpki::ALL_VERIFICATION_ALGS,
            std::slice::from_ref(&self.root),
            &intermediates,
            signed_at,
            AnyKeyUsage,
            None,
            None,
        )?;
        let issuer = path
            .intermediate_certificates()
            .next()
            .context("x5c has no intermediate")?;

        // Apple's root also certifies developers' own keys. These extensions single out the store's.
        ensure!(
            has_extension(&issuer.der(), &oid!(1, 2, 840, 113635, 100, 6, 2, 1))?,
            "the intermediate certificate is not Apple's developer relations authority"
        );
        ensure!(
            has_extension(leaf, &oid!(1, 2, 840, 113635, 100, 6, 11, 1))?,
            "the leaf certificate is not for signing receipts"
        );
        let key_info = certificate.subject_public_key_info();
        let key = key_info
            .last_chunk::<PUBLIC_KEY_BYTES>()
            .context("the leaf key is not P-256")?;
        Ok(DecodingKey::from_ec_der(key))
    }
}

/// Apple marks a certificate's purpose with its own extensions, not with an extended key usage.
struct AnyKeyUsage;

impl ExtendedKeyUsageValidator for AnyKeyUsage {
    fn validate(&self, _: KeyPurposeIdIter<'_, '_>) -> Result<(), webpki::Error> {
        Ok(())
    }
}

fn decode_certificate(base64_der: &str) -> anyhow::Result<CertificateDer<'static>> {
    Ok(BASE64_STANDARD.decode(base64_der)?.into())
}

/// Follows RFC 5280: the last field of `tbsCertificate` is the sequence of extensions, and each
/// extension starts with its identifier.
fn has_extension(certificate: &[u8], identifier: &OID) -> anyhow::Result<bool> {
    let blocks = simple_asn1::from_der(certificate)?;
    let tbs_certificate = get_members(blocks.first()).first();
    let Some(ASN1Block::Explicit(.., extensions)) = get_members(tbs_certificate).last() else {
        return Ok(false);
    };
    Ok(get_members(Some(extensions)).iter().any(|extension| {
        let first_member = get_members(Some(extension)).first();
        matches!(first_member, Some(ASN1Block::ObjectIdentifier(_, oid)) if oid == identifier)
    }))
}

fn get_members(sequence: Option<&ASN1Block>) -> &[ASN1Block] {
    match sequence {
        Some(ASN1Block::Sequence(_, members)) => members,
        _ => &[],
    }
}
