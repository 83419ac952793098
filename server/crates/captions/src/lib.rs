//! Finds the places that a social post's caption names, in English or Hebrew.
//!
//! The crate does no I/O. A caller parses a [`Caption`], looks its area names up to build a
//! [`Context`], looks its phrases up, and passes the entries it found to [`select_places`].

mod caption;
mod clauses;
mod context;
mod names;
mod phrases;
mod selection;
mod similarity;
mod unresolved;
mod vocabulary;

pub use caption::{AreaName, Caption};
pub use context::Context;
pub use phrases::Phrase;
pub use selection::{
    Candidate, MAX_CANDIDATE_COUNT, MIN_CHECKED_CONFIDENCE, Selection, select_places,
};
pub use unresolved::UnresolvedName;
