//! The JSON files of `dev/seed/`. They deserialize into the API's input types, so the API's limits
//! apply to them. File paths in them are relative to the repository root.

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::Context;
use fondmap_server::models::map::MapInput;
use fondmap_server::models::place::PlaceInput;
use fondmap_server::models::text::{Bio, DisplayName};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use uuid::Uuid;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SeedUser {
    pub email: String,
    pub display_name: DisplayName,
    pub is_creator: bool,
    pub bio: Option<Bio>,
    pub avatar: Option<PathBuf>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SeedMap {
    pub owner_email: String,
    #[serde(flatten)]
    pub input: MapInput,
    pub places: Vec<SeedPlace>,
}

#[derive(Deserialize)]
pub struct SeedPlace {
    #[serde(skip, default = "Uuid::new_v4")]
    pub id: Uuid,
    #[serde(flatten)]
    pub input: PlaceInput,
    #[serde(default)]
    pub media: Vec<SeedMedia>,
}

#[derive(Deserialize)]
pub struct SeedMedia {
    pub file: PathBuf,
    /// Required when `file` is a video.
    pub poster: Option<PathBuf>,
}

pub fn read_users(seed_directory: &Path) -> anyhow::Result<Vec<SeedUser>> {
    read_json(&seed_directory.join("users.json"))
}

/// The maps in order of file name.
pub fn read_maps(seed_directory: &Path) -> anyhow::Result<Vec<SeedMap>> {
    let mut paths = Vec::new();
    for entry in fs::read_dir(seed_directory.join("maps"))? {
        paths.push(entry?.path());
    }
    paths.retain(|path| {
        path.extension()
            .is_some_and(|extension| extension == "json")
    });
    paths.sort();
    paths.iter().map(|path| read_json(path)).collect()
}

pub fn read_json<T: DeserializeOwned>(path: &Path) -> anyhow::Result<T> {
    let bytes = fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
    serde_json::from_slice(&bytes).with_context(|| format!("{} is invalid", path.display()))
}
