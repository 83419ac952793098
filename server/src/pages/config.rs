//! Optional settings of the web pages and of the links that open the app.

use std::path::PathBuf;

use anyhow::ensure;
use url::Url;

use crate::config::Variables;

/// The identifier of the app on both platforms.
pub const APP_ID: &str = "app.fondmap";

#[derive(Clone)]
pub struct PagesConfig {
    /// A copy of `node_modules/@expo-google-fonts`. Without it, pages use the system's fonts.
    pub font_directory: Option<PathBuf>,
    pub app_store_url: Option<Url>,
    pub play_store_url: Option<Url>,
    pub apple_team_id: Option<String>,
    /// SHA-256 digests of the certificates that sign the Android app.
    pub android_certificate_fingerprints: Vec<String>,
}

impl PagesConfig {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let font_directory: Option<PathBuf> = variables.get("PAGE_FONT_DIRECTORY")?;
        if let Some(directory) = &font_directory {
            ensure!(
                directory.is_dir(),
                "PAGE_FONT_DIRECTORY must be a directory, got {directory:?}"
            );
        }
        Ok(Self {
            font_directory,
            app_store_url: variables.get("APP_STORE_URL")?,
            play_store_url: variables.get("PLAY_STORE_URL")?,
            apple_team_id: variables.get("APPLE_TEAM_ID")?,
            android_certificate_fingerprints: read_fingerprints(variables)?,
        })
    }
}

fn read_fingerprints(variables: &Variables) -> anyhow::Result<Vec<String>> {
    const NAME: &str = "ANDROID_CERTIFICATE_FINGERPRINTS";
    let pattern = regex::Regex::new("^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")?;
    let fingerprints: Vec<String> = variables.get_list(NAME)?;
    for fingerprint in &fingerprints {
        ensure!(
            pattern.is_match(fingerprint),
            "{NAME} must hold 32 hexadecimal pairs joined by colons, got {fingerprint}"
        );
    }
    Ok(fingerprints
        .iter()
        .map(|fingerprint| fingerprint.to_uppercase())
        .collect())
}
