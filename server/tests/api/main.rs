//! Black-box tests. Each starts the server on a free port, with a database of its own.

mod support;

mod browse;
mod configuration;
mod jobs;
mod logging;
mod nearby;
mod requests;
mod tiles;
mod visibility;
