//! People interacting: follows, likes, comments, the activity inbox, reports and blocks.

mod activity;
mod comments;
mod follows;
mod likes;
mod safety;
mod statistics;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    activity::configure(config);
    comments::configure(config);
    follows::configure(config);
    likes::configure(config);
    safety::configure(config);
    statistics::configure(config);
}
