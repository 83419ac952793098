mod changes;
mod content;
mod merging;
mod operations;

use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

struct Fixture {
    server: TestServer,
    owner: TestUser,
    user: TestUser,
    map: TestMap,
}

async fn create_fixture(visibility: Visibility) -> Fixture {
    let server = TestServer::start().await;
    let owner = server.create_creator("Inês").await;
    let user = server.create_user("Noa").await;
    let map = server.create_map(&owner, visibility).await;
    Fixture {
        server,
        owner,
        user,
        map,
    }
}

fn build_unsave(map: &TestMap, base_version: i32) -> Value {
    let mut operation = build_operation("unsave_map", map.id);
    operation["baseVersion"] = json!(base_version);
    operation
}

async fn send_operation(user: &ApiClient, operation: Value) -> Value {
    user.sync_operations(&[operation]).await[0].take()
}

async fn get_saved_maps(user: &ApiClient) -> Vec<Value> {
    user.get("/library").await.expect_ok()["savedMaps"]
        .as_array()
        .unwrap()
        .clone()
}
