//! The assistant's language rules, with no HTTP or SQL.
//!
//! Notes and requests are reduced to the same terms: concepts of a bilingual lexicon, and the
//! stems of other words. [`index_place`] gives a place's lexemes, [`Request`] the conditions that
//! select and score places, and [`select_reason`] the passage to show.

mod analysis;
mod correction;
mod destination;
mod document;
mod kinds;
mod lexicon;
mod morphology;
mod reason;
mod request;
mod scoring;

pub use correction::{Correction, list_corrections};
pub use destination::{
    DestinationPhrase, find_known_city, list_destination_phrases, remove_destination,
};
pub use document::{PlaceLexemes, PlaceText, build_country_lexeme, index_place};
pub use reason::{Reason, select_reason};
pub use request::Request;
