//! The places of a forward as they are stored with its job.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};
use crate::models::forward::{
    CandidatePlace, ForwardJob, ForwardSummary, ImportReport, LatLng, PlaceSelection,
    UnresolvedPlace,
};
use crate::models::place::{Category, PlaceInput};

/// The document in `forward_jobs.result`. A change of format adds a variant.
#[derive(Debug, Serialize, Deserialize)]
#[serde(tag = "version")]
pub enum StoredResult {
    #[serde(rename = "1")]
    V1(ForwardResult),
}

#[derive(Debug, Default, Serialize, Deserialize)]
pub struct ForwardResult {
    pub description: Option<String>,
    /// In source order.
    pub items: Vec<ForwardItem>,
    pub report: ImportReport,
}

/// A candidate, or without `position` an unresolved place. Texts are within a place's limits.
#[derive(Debug, Default, Serialize, Deserialize)]
pub struct ForwardItem {
    pub name: String,
    pub address: Option<String>,
    pub note: String,
    pub category: Option<Category>,
    pub layer: Option<String>,
    pub provider_place_id: Option<String>,
    /// A map link that identifies the place.
    pub map_url: Option<String>,
    pub booking_url: Option<String>,
    pub position: Option<LatLng>,
    pub confidence: f64,
    pub near: Option<LatLng>,
}

impl From<StoredResult> for ForwardResult {
    fn from(StoredResult::V1(result): StoredResult) -> Self {
        result
    }
}

impl ForwardResult {
    pub fn count_candidates(&self) -> usize {
        self.items
            .iter()
            .filter(|item| item.position.is_some())
            .count()
    }

    /// Removes an item only when an earlier one has the same name, location and note, so that no
    /// note is lost.
    pub fn remove_repeated_items(&mut self) {
        let original_count = self.items.len();
        let mut keys = HashSet::new();
        self.items.retain(|item| {
            let position_bits = item
                .position
                .map(|position| (position.lat.to_bits(), position.lng.to_bits()));
            keys.insert((
                item.name.clone(),
                position_bits,
                item.address.clone(),
                item.map_url.clone(),
                item.note.clone(),
            ))
        });
        self.report.duplicate_count += original_count - self.items.len();
    }

    pub fn into_job(self, summary: ForwardSummary, saved_indexes: &[i32]) -> ForwardJob {
        let saved_indexes: HashSet<usize> =
            saved_indexes.iter().map(|index| *index as usize).collect();
        let mut job = ForwardJob {
            summary,
            candidates: Vec::new(),
            unresolved: Vec::new(),
            report: self.report,
        };
        for (index, item) in self.items.into_iter().enumerate() {
            let is_saved = saved_indexes.contains(&index);
            let ForwardItem {
                name,
                address,
                note,
                ..
            } = item;
            match item.position {
                Some(LatLng { lat, lng }) => job.candidates.push(CandidatePlace {
                    index,
                    name,
                    lat,
                    lng,
                    address,
                    provider_place_id: item.provider_place_id,
                    category: item.category.unwrap_or_default(),
                    note,
                    layer: item.layer,
                    confidence: item.confidence,
                    is_saved,
                }),
                None => job.unresolved.push(UnresolvedPlace {
                    index,
                    name,
                    address,
                    note,
                    near: item.near,
                    is_saved,
                }),
            }
        }
        job
    }

    /// The selected item as a place, with the user's changes applied.
    pub fn build_place(&self, selection: &PlaceSelection) -> ApiResult<PlaceInput> {
        let index = selection.index;
        let item = self.items.get(index).ok_or_else(|| {
            ApiError::invalid_field(
                "places",
                format!(
                    "has index {index}, but the job has {} places",
                    self.items.len()
                ),
            )
        })?;
        let (lat, lng) = match (selection.lat, selection.lng, item.position) {
            (Some(lat), Some(lng), _) => (lat, lng),
            (None, None, Some(position)) => {
                (convert_stored(position.lat)?, convert_stored(position.lng)?)
            }
            _ => {
                return Err(ApiError::invalid_field(
                    "places",
                    format!("needs both lat and lng for index {index}"),
                ));
            }
        };
        Ok(PlaceInput {
            name: selection
                .name
                .clone()
                .map_or_else(|| convert_stored(item.name.clone()), Ok)?,
            lat,
            lng,
            note: Some(convert_stored(item.note.clone())?),
            address: selection.address.clone().or(item
                .address
                .clone()
                .map(convert_stored)
                .transpose()?),
            category: selection.category.or(item.category),
            booking_url: item.booking_url.clone().and_then(|url| url.try_into().ok()),
            discount_text: None,
            layer: item.layer.clone(),
            provider_place_id: item
                .provider_place_id
                .clone()
                .filter(|_| selection.lat.is_none()),
        })
    }
}

/// Stored values were validated when the job ran, so a failure here is a server fault.
fn convert_stored<Raw, Valid: TryFrom<Raw, Error: std::fmt::Display>>(
    value: Raw,
) -> ApiResult<Valid> {
    Valid::try_from(value).map_err(ApiError::internal)
}
