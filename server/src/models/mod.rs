//! Validated input types, reply types and pure rules.

pub mod account;
pub mod assistant;
pub mod country;
pub mod editing;
pub mod feed;
pub mod forward;
pub mod forward_result;
pub mod geo;
pub mod geocoding;
pub mod library;
pub mod library_merge;
pub mod map;
pub mod media;
pub mod page;
pub mod place;
pub mod purchase;
pub mod quota;
pub mod search;
pub mod social;
pub mod text;
pub mod tile;
pub mod travel;
pub mod user;
pub mod viewer;
