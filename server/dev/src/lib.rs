//! Local stand-ins for the server's external services, used by `npm run dev` and by the tests.

pub mod database;
pub mod fake_store;
pub mod fixture_link_fetcher;
pub mod local_s3;
pub mod mail_sink;
pub mod variables;
