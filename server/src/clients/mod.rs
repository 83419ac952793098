//! Clients of external services.

pub mod link_fetcher;
pub mod mailer;
pub mod object_store;
pub mod stores;
