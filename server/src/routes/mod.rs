//! HTTP handlers, one module a resource. A handler parses, authorises and responds.

mod account;
mod account_deletion;
mod app_links;
mod assistant;
mod auth;
mod avatars;
mod countries;
mod creators;
mod events;
mod exports;
mod feed;
mod forwards;
mod geocode;
mod health;
mod imports;
mod library;
mod map_editing;
mod maps;
mod media;
mod media_editing;
mod page_assets;
mod pages;
mod place_editing;
mod places;
mod purchases;
mod search;
mod sharing;
mod social;
mod tiles;
mod travel_times;
mod users;

use utoipa_actix_web::service_config::ServiceConfig;

/// Routes match in order, so a literal path goes before a pattern that would also match it,
/// whatever their methods: the request log names the first pattern that matches the path.
pub fn configure(config: &mut ServiceConfig) {
    account::configure(config);
    account_deletion::configure(config);
    app_links::configure(config);
    assistant::configure(config);
    auth::configure(config);
    avatars::configure(config);
    countries::configure(config);
    creators::configure(config);
    events::configure(config);
    exports::configure(config);
    feed::configure(config);
    forwards::configure(config);
    geocode::configure(config);
    health::configure(config);
    imports::configure(config);
    map_editing::configure(config);
    library::configure(config);
    maps::configure(config);
    media::configure(config);
    media_editing::configure(config);
    page_assets::configure(config);
    pages::configure(config);
    places::configure(config);
    place_editing::configure(config);
    purchases::configure(config);
    search::configure(config);
    sharing::configure(config);
    social::configure(config);
    tiles::configure(config);
    travel_times::configure(config);
    users::configure(config);
}
