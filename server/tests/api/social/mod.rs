mod activity;
mod blocks;
mod comments;
mod moderation;
mod reactions;
mod statistics;

use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// Ana's public map with one place that has a photo, and Ben, another creator.
struct Fixture {
    server: TestServer,
    ana: TestUser,
    ben: TestUser,
    map: TestMap,
    place_id: Uuid,
}

impl Fixture {
    async fn create() -> Self {
        Self::create_with(Visibility::Public).await
    }

    async fn create_with(visibility: Visibility) -> Self {
        let server = TestServer::start().await;
        let ana = server.create_creator("Ana").await;
        let ben = server.create_creator("Ben").await;
        let map = server.create_map(&ana, visibility).await;
        let mut place = build_place("Tower", PORTO);
        place["bookingUrl"] = json!("https://example.com/tower");
        let place_id = server.add_places(&map, [place]).await[0];
        server.add_photo(&map, place_id).await;
        Self {
            server,
            ana,
            ben,
            map,
            place_id,
        }
    }

    fn build_place_path(&self, suffix: &str) -> String {
        format!("/places/{}{suffix}", self.place_id)
    }

    async fn get_place(&self, client: &ApiClient) -> Value {
        client.get(&self.build_place_path("")).await.expect_ok()
    }

    async fn like_place(&self, client: &ApiClient) -> Reply {
        client
            .put(&self.build_place_path("/like"), Value::Null)
            .await
    }

    async fn post_comment(&self, client: &ApiClient, text: &str, parent: Option<&Value>) -> Value {
        let body = json!({ "text": text, "parentId": parent.map(|comment| &comment["id"]) });
        client
            .post(&self.build_place_path("/comments"), body)
            .await
            .expect_ok()
    }

    async fn list_comment_texts(&self, client: &ApiClient) -> Vec<String> {
        let page = client
            .get(&self.build_place_path("/comments"))
            .await
            .expect_ok();
        collect_strings(&page["items"], "text")
            .into_iter()
            .map(str::to_owned)
            .collect()
    }
}

async fn follow_user(follower: &TestUser, creator: &TestUser) -> Reply {
    follower
        .put(&format!("/users/{}/follow", creator.id), Value::Null)
        .await
}

async fn list_activity_kinds(user: &TestUser) -> Vec<String> {
    let page = user.get("/me/activity").await.expect_ok();
    collect_strings(&page["items"], "kind")
        .into_iter()
        .map(str::to_owned)
        .collect()
}

fn build_comment_path(comment: &Value) -> String {
    format!("/comments/{}", comment["id"].as_str().unwrap())
}
