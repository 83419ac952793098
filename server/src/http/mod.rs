//! Request extractors and reply helpers that routes share.

pub mod admission;
pub mod auth;
pub mod client_address;
pub mod html_response;
pub mod input;
pub mod language;
pub mod object_response;
pub mod upload_form;
