//! HTTP handlers, one module a resource. A handler parses, authorises and responds.

mod countries;
mod health;
mod maps;
mod media;
mod places;
mod tiles;
mod travel_times;
mod users;

use utoipa_actix_web::service_config::ServiceConfig;

/// Routes match in order, so a literal path goes before a pattern that would also match it.
pub fn configure(config: &mut ServiceConfig) {
    countries::configure(config);
    health::configure(config);
    maps::configure(config);
    media::configure(config);
    places::configure(config);
    tiles::configure(config);
    travel_times::configure(config);
    users::configure(config);
}
