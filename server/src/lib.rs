//! The Fondmap HTTP API and its background jobs.

pub mod assistant;
pub mod clients;
pub mod config;
pub mod db;
pub mod error;
pub mod event_hub;
pub mod events;
pub mod forwards;
pub mod geocoding;
pub mod http;
pub mod jobs;
pub mod models;
pub mod moderation_commands;
pub mod openapi;
pub mod pages;
pub mod passwords;
pub mod routes;
pub mod search;
pub mod signing;
pub mod startup;
pub mod state;
pub mod telemetry;
pub mod uploads;
pub mod urls;
