//! SQL, one module a resource. A list query selects ids, and a `load_*` function turns ids into
//! reply types, in the same order and without the ones that the viewer may not see.

pub mod account_export;
pub mod accounts;
pub mod assistant;
pub mod attempt_limits;
pub mod avatars;
pub mod countries;
pub mod credits;
pub mod feed;
pub mod forward_destinations;
pub mod forward_runs;
pub mod forwards;
pub mod gazetteer;
pub mod library;
pub mod library_changes;
pub mod library_content;
pub mod mail_codes;
pub mod map_writes;
pub mod maps;
pub mod media;
pub mod media_writes;
pub mod nearby;
pub mod orphans;
pub mod ownership;
pub mod pages;
pub mod place_writes;
pub mod places;
pub mod purchases;
pub mod search;
pub mod search_index;
pub mod sessions;
pub mod sharing;
pub mod social;
pub mod tiles;
pub mod users;

mod connection;

pub use connection::{MIGRATOR, check_migrations, connect, run_migrations};
