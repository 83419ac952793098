use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::define_text_type;
use crate::models::place::Place;

define_text_type!(AssistantText, 1, 500);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssistantReply {
    /// At most five, the best first. Empty when nothing matches.
    pub cards: Vec<AssistantCard>,
    /// No place meets the whole request, so the cards meet most of it.
    pub is_partial: bool,
    /// The words of the request that were read as a city or country. They override the position.
    #[schema(required)]
    pub destination: Option<String>,
    /// The request without its destination: send it with no position to search worldwide.
    pub text_without_destination: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssistantCard {
    pub place_id: Uuid,
    /// The passage of the creator's note that matched, word for word.
    pub reason: String,
    /// The matching words of `reason`, in order.
    pub highlights: Vec<TextRange>,
    pub place: Place,
}

/// Offsets in UTF-16 code units, as JavaScript's `slice` takes them.
#[derive(Serialize, ToSchema)]
pub struct TextRange {
    pub start: usize,
    pub end: usize,
}

impl TextRange {
    pub fn from_byte_range(text: &str, range: std::ops::Range<usize>) -> Self {
        let count_units = |offset: usize| text[..offset].encode_utf16().count();
        Self {
            start: count_units(range.start),
            end: count_units(range.end),
        }
    }
}
