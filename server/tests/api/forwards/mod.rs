mod custom_maps;
mod fetcher;
mod history;
mod imports;
mod links;
mod quota;
mod recovery;
mod saving;

use std::sync::Arc;

use fondmap_dev::fixture_link_fetcher::FixtureLinkFetcher;
use fondmap_links::FetchResponse;
use fondmap_server::db::credits;
use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Reply, TestServer, TestUser, build_place};

const LELLO: (f64, f64) = (41.14689, -8.61479);
const PLACE_LINK: &str = "https://www.google.com/maps/place/Torre/data=!3d41.14565!4d-8.61464";
const LIST_LINK: &str = "https://www.google.com/maps/placelists/list/list1";
const EMPTY_POST_LINK: &str = "https://www.instagram.com/p/Empty/";
const PRIVATE_POST_LINK: &str = "https://www.instagram.com/p/Private/";

/// A post that names Livraria Lello, which is public, and Tasca Zulmirinha, which is unknown.
fn build_post_link(number: usize) -> String {
    format!("https://www.instagram.com/reel/Post{number}/")
}

fn build_post_page(caption: &str) -> FetchResponse {
    FetchResponse::from_body(format!(
        "<meta property='og:description' content='maya on May 2: \"{caption}\".'>"
    ))
}

fn add_posts(fetcher: FixtureLinkFetcher) -> FixtureLinkFetcher {
    fetcher
        .with_response(
            "/p/Post",
            build_post_page("A day out\n📍 Livraria Lello\n📍 Tasca Zulmirinha"),
        )
        .with_response("/p/Empty/", build_post_page("what a lovely morning"))
}

/// Starts a server that also serves the test posts and has Livraria Lello as a public place.
async fn start_server_with(fetcher: FixtureLinkFetcher) -> (TestServer, TestUser) {
    let server = TestServer::start_with(
        |_| {},
        |state| state.link_fetcher = Arc::new(add_posts(fetcher)),
    )
    .await;
    let map = server
        .create_map(&server.create_creator("Ines").await, Visibility::Public)
        .await;
    let mut place = build_place("Livraria Lello", LELLO);
    place["address"] = json!("Rua das Carmelitas 144, Porto");
    server.add_places(&map, [place]).await;
    let user = server.create_user("Sam").await;
    (server, user)
}

async fn start_server_with_body(
    url_part: &str,
    body: impl Into<Vec<u8>>,
) -> (TestServer, TestUser) {
    start_server_with(
        FixtureLinkFetcher::default().with_response(url_part, FetchResponse::from_body(body)),
    )
    .await
}

async fn start_server() -> (TestServer, TestUser) {
    start_server_with(FixtureLinkFetcher::default()).await
}

async fn submit_link(user: &TestUser, url: &str) -> Value {
    user.post("/forwards", json!({ "url": url }))
        .await
        .expect_ok()
}

fn build_job_path(job: &Value) -> String {
    format!("/forwards/{}", job["id"].as_str().unwrap())
}

async fn reload_job(user: &TestUser, job: &Value) -> Value {
    user.get(&build_job_path(job)).await.expect_ok()
}

async fn finish_job(server: &TestServer, user: &TestUser, job: &Value) -> Value {
    server.run_due_jobs().await;
    reload_job(user, job).await
}

async fn forward_link(server: &TestServer, user: &TestUser, url: &str) -> Value {
    finish_job(server, user, &submit_link(user, url).await).await
}

/// Returns `freeUsed` and `packBalance`.
async fn get_usage(user: &TestUser) -> (i64, i64) {
    let quota = user.get("/forwards/quota").await.expect_ok();
    (
        quota["freeUsed"].as_i64().unwrap(),
        quota["packBalance"].as_i64().unwrap(),
    )
}

async fn use_free_forwards(server: &TestServer, user: &TestUser) {
    for number in 100..103 {
        forward_link(server, user, &build_post_link(number)).await;
    }
}

async fn grant_pack(server: &TestServer, user: &TestUser, credit_count: i32) -> Uuid {
    let pack_id = Uuid::new_v4();
    let mut connection = server.pool.acquire().await.unwrap();
    credits::grant_pack(&mut connection, pack_id, user.id, credit_count)
        .await
        .unwrap();
    pack_id
}

async fn get_map(user: &TestUser, map_id: &Value) -> Value {
    user.get(&format!("/maps/{}", map_id.as_str().unwrap()))
        .await
        .expect_ok()
}

/// Saves every candidate of `job`.
async fn save_candidates(user: &TestUser, job: &Value, destination: Value) -> Reply {
    let places: Vec<Value> = job["candidates"]
        .as_array()
        .unwrap()
        .iter()
        .map(|place| json!({ "index": place["index"] }))
        .collect();
    user.post(
        &format!("{}/places", build_job_path(job)),
        json!({ "places": places, "destination": destination }),
    )
    .await
}

fn build_new_map_destination() -> Value {
    json!({ "kind": "new_map", "mapId": Uuid::new_v4(), "title": "Porto" })
}
