//! Turns forwarded links and imported files into places: `submit` creates a job,
//! `crate::jobs::forwards` runs `extract`, and `save` stores the places that the user chose.

mod duplicates;
pub mod extract;
mod items;
mod locate;
pub mod save;
pub mod submit;
