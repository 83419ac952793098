//! Clients of external services.

pub mod object_store;
