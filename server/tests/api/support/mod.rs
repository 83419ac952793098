mod accounts;
mod builders;
mod client;
mod database;
mod server;

pub use accounts::*;
pub use builders::*;
pub use client::*;
pub use server::*;
