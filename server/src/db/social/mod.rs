pub mod activity;
pub mod blocks;
pub mod comments;
pub mod follows;
pub mod likes;
pub mod moderation;
pub mod reports;
pub mod statistics;
