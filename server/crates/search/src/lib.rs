//! Text normalisation and index terms shared by search, the geocoder and the assistant.
//!
//! Documents and queries pass through the same tokenizer, so PostgreSQL only compares finished
//! lexemes and its locale and text search configuration have no effect on a result.

mod address;
mod edit_distance;
mod grid;
pub mod hebrew;
mod name_index;
mod name_query;
mod name_score;
mod text;
mod ts_query;

pub use address::list_locality_names;
pub use edit_distance::count_edits;
pub use grid::{Cell, CellSize, Point};
pub use name_index::{REGION_RADIUS_METERS, Scope, index_address, index_name, index_place};
pub use name_query::NameQuery;
pub use name_score::NameMatch;
pub use text::{Token, normalize, split_words, tokenize};
pub use ts_query::{Lexemes, TsQuery};
