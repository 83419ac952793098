//! Text normalisation and index terms shared by search, the geocoder and the assistant.
//!
//! Documents and queries pass through the same tokenizer, so PostgreSQL only compares finished
//! lexemes and its locale and text search configuration have no effect on a result.

mod edit_distance;
mod grid;
pub mod hebrew;
mod text;
mod ts_query;

pub use edit_distance::count_edits;
pub use grid::{Cell, CellSize, Point};
pub use text::{Token, normalize, split_words, tokenize};
pub use ts_query::{Lexemes, TsQuery};
