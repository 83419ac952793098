//! Loads JSON Lines files of place notes into a temporary database as public places.

use std::collections::HashMap;
use std::path::Path;

use anyhow::Context;
use fondmap_server::db;
use fondmap_server::models::map::MapSource;
use fondmap_server::models::user::Language;
use serde::Deserialize;
use serde_json::{from_value, json};
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

const MAX_NOTE_LENGTH: usize = 1000;
const PLACES_PER_MAP: usize = 1000;
const KEY_LENGTH: usize = 8;

#[derive(Deserialize)]
pub struct Note {
    pub name: String,
    pub note: String,
    pub city: Option<String>,
    pub category: String,
    address: Option<String>,
    lat: f64,
    lng: f64,
}

impl Note {
    /// A hash of the content, so that ids and labels are the same in every run.
    fn compute_id(&self) -> Uuid {
        let content = format!("{}\n{}\n{},{}", self.name, self.note, self.lat, self.lng);
        Uuid::from_slice(&Sha256::digest(content)[..16]).expect("a UUID has 16 bytes")
    }

    fn build_place(&self) -> serde_json::Value {
        let address_parts = [self.address.as_deref(), self.city.as_deref()];
        json!({
            "name": self.name,
            "note": self.note,
            "address": Vec::from_iter(address_parts.into_iter().flatten()).join(", "),
            "category": convert_category(&self.category),
            "lat": self.lat,
            "lng": self.lng,
        })
    }
}

/// The key of a place in the label files.
pub fn format_key(place_id: Uuid) -> String {
    place_id.to_string()[..KEY_LENGTH].to_owned()
}

/// Maps Wikivoyage listing types and OpenStreetMap tag values to the app's categories.
fn convert_category(category: &str) -> &'static str {
    match category {
        "eat" => "food",
        "drink" => "bar",
        "sleep" => "stay",
        "buy" => "shopping",
        "do" | "theme_park" => "activity",
        "cafe" => "cafe",
        "beach" => "beach",
        "viewpoint" | "peak" => "viewpoint",
        "museum" | "theatre" | "artwork" => "culture",
        "spring" | "flowers" | "tree" | "cave_entrance" | "waterhole" | "water" | "park"
        | "wild_swimming" | "wetland" | "wood" | "valley" | "saddle" => "nature",
        "listing" => "other",
        _ => "sight",
    }
}

/// Reads every `.jsonl` file of `directory`, and cuts each note to the app's limit.
pub fn read_notes(directory: &Path) -> anyhow::Result<HashMap<Uuid, Note>> {
    let mut notes = HashMap::new();
    let entries = std::fs::read_dir(directory)
        .with_context(|| format!("cannot read {}", directory.display()))?;
    for entry in entries {
        let path = entry?.path();
        if path
            .extension()
            .is_none_or(|extension| extension != "jsonl")
        {
            continue;
        }
        for line in std::fs::read_to_string(&path)?.lines() {
            let mut note: Note = serde_json::from_str(line)?;
            note.note = note.note.chars().take(MAX_NOTE_LENGTH).collect();
            notes.insert(note.compute_id(), note);
        }
    }
    Ok(notes)
}

/// Publishes the notes in id order, through the functions that the app's writes use.
pub async fn publish_notes(pool: &PgPool, notes: &HashMap<Uuid, Note>) -> anyhow::Result<()> {
    let mut places = Vec::new();
    for (id, note) in notes {
        let input = from_value(note.build_place()).with_context(|| note.name.clone())?;
        places.push((*id, input));
    }
    places.sort_by_key(|(id, _)| *id);

    let mut transaction = pool.begin().await?;
    let name = from_value(json!("Creator"))?;
    let owner_id =
        db::users::insert_user(&mut transaction, "creator@example.com", &name, Language::En)
            .await?;
    let map = from_value(json!({ "title": "Notes", "countryCode": "GB" }))?;
    for chunk in places.chunks(PLACES_PER_MAP) {
        let map_id = Uuid::new_v4();
        db::maps::insert_map(&mut transaction, map_id, owner_id, &map, MapSource::Manual).await?;
        db::places::insert_places(&mut transaction, map_id, chunk).await?;
    }
    sqlx::raw_sql(
        "UPDATE users SET is_creator = true, terms_accepted_at = now();
         UPDATE maps SET visibility = 'public', published_at = now();
         ANALYZE",
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
