//! Black-box tests. Each starts the server on a free port, with a database of its own.

mod account_deletion;
mod admission;
mod assistant;
mod concurrent_writes;
mod exports;
mod feed;
mod geocoding;
mod purchases;
mod search;
mod support;

mod account;
mod authorization;
mod browse;
mod configuration;
mod forwards;
mod jobs;
mod library_content;
mod library_sync;
mod live_events;
mod logging;
mod map_editing;
mod nearby;
mod orphaned_objects;
mod pages;
mod place_copies;
mod place_editing;
mod requests;
mod sharing;
mod sign_in;
mod social;
mod tiles;
mod uploads;
mod visibility;
