mod app_store;
mod app_store_mock;
mod google_play;
mod google_play_mock;
mod ledger;

use fondmap_server::db;
use serde_json::json;

use crate::support::*;

const APP_ID: &str = "app.fondmap";

async fn post_receipt(client: &ApiClient, store: &str, receipt: &str) -> Reply {
    client
        .post("/purchases", json!({ "store": store, "receipt": receipt }))
        .await
}

async fn get_pack_balance(server: &TestServer, user: &TestUser) -> i64 {
    db::credits::get_quota(&server.pool, user.id)
        .await
        .unwrap()
        .pack_balance
}
