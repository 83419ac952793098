//! The arrangement that most tests of writes start from.

use fondmap_server::models::map::Visibility;
use serde_json::Value;
use uuid::Uuid;

use super::builders::{PORTO, TestMap, TestUser};
use super::client::Reply;
use super::server::TestServer;

/// A server with a creator whose map has one place, "First".
pub struct MapScenario {
    pub server: TestServer,
    pub owner: TestUser,
    pub map: TestMap,
    pub place_id: Uuid,
}

impl MapScenario {
    pub async fn start(visibility: Visibility) -> Self {
        Self::create(TestServer::start().await, visibility).await
    }

    pub async fn create(server: TestServer, visibility: Visibility) -> Self {
        let owner = server.create_creator("Owner").await;
        let map = server.create_map(&owner, visibility).await;
        let place_id = server.add_place(&map, "First", PORTO).await;
        Self {
            server,
            owner,
            map,
            place_id,
        }
    }

    pub fn build_map_path(&self, suffix: &str) -> String {
        format!("/maps/{}{suffix}", self.map.id)
    }

    pub fn build_place_path(&self, suffix: &str) -> String {
        format!("/places/{}{suffix}", self.place_id)
    }

    /// The map as its owner sees it.
    pub async fn get_map(&self) -> Value {
        self.owner.get(&self.build_map_path("")).await.expect_ok()
    }
}

/// The statuses of concurrent requests, in ascending order.
pub fn sort_statuses(replies: &[Reply]) -> Vec<u16> {
    let mut statuses: Vec<_> = replies.iter().map(|reply| reply.status).collect();
    statuses.sort_unstable();
    statuses
}
