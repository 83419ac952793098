//! The Fondmap HTTP API and its background jobs.
