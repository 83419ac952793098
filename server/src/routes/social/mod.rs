//! Follows, likes, comments, the activity inbox, reports and blocks.

mod activity;
mod blocks;
mod comments;
mod follows;
mod likes;
mod reports;
mod statistics;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    activity::configure(config);
    blocks::configure(config);
    comments::configure(config);
    follows::configure(config);
    likes::configure(config);
    reports::configure(config);
    statistics::configure(config);
}
