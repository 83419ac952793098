mod accounts;
mod authoring;
mod builders;
mod client;
mod database;
mod server;
mod uploads;

pub use accounts::*;
pub use authoring::*;
pub use builders::*;
pub use client::*;
pub use server::*;
pub use uploads::*;
