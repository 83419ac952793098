//! Turns a forwarded link into places or a post's text.
//!
//! [`find_link`] classifies the link inside a share text without any request. [`resolve_link`]
//! then reads what the link refers to through a [`LinkFetcher`], which the caller implements.

mod classify;
mod content;
mod feature_id;
mod fetch;
pub mod guard;
mod link;
mod location_codes;
pub mod pages;
mod position;
mod resolve;
mod share_text;

pub use classify::classify_url;
pub use content::{Content, LocationTag, PlaceList, Post, SourcePlace};
pub use feature_id::FeatureId;
pub use fetch::{FetchError, FetchResponse, LinkFetcher, MAX_REDIRECT_COUNT};
pub use link::{Link, PlaceLink, PlaceReference, PostLink, Service};
pub use location_codes::ShortPlusCode;
pub use position::Position;
pub use resolve::{ResolveError, resolve_link};
pub use share_text::{SharedLink, find_link};
