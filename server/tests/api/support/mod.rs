mod builders;
mod client;
mod database;
mod server;

pub use builders::*;
pub use client::*;
pub use server::*;
