use fondmap_server::models::map::Visibility;
use uuid::Uuid;

use crate::support::*;

struct Fixture {
    server: TestServer,
    owner: TestUser,
    map: TestMap,
    place_id: Uuid,
    media_id: Uuid,
}

impl Fixture {
    async fn create(visibility: Visibility) -> Self {
        let server = TestServer::start().await;
        let owner = server.create_creator("Ana").await;
        let map = server.create_map(&owner, visibility).await;
        let place_id = server.add_place(&map, "Secret garden", PORTO).await;
        let media_id = server.add_photo(&map, place_id).await;
        Self {
            server,
            owner,
            map,
            place_id,
            media_id,
        }
    }

    /// The public reads in which `client` finds any trace of the map.
    async fn list_revealing_paths(&self, client: &ApiClient) -> Vec<String> {
        let (map_id, place_id) = (self.map.id.to_string(), self.place_id.to_string());
        let has_one_map = r#""mapCount":1"#;
        let mut revealing_paths = Vec::new();
        for (path, trace) in [
            (
                "/places/nearby?lat=41.146&lng=-8.611".to_owned(),
                place_id.as_str(),
            ),
            ("/tiles/0/0/0".to_owned(), &place_id),
            ("/tiles/14/7800/6133".to_owned(), &place_id),
            ("/continents".to_owned(), has_one_map),
            ("/continents".to_owned(), &self.media_id.to_string()),
            ("/countries".to_owned(), has_one_map),
            ("/countries/PT/maps".to_owned(), &map_id),
            (format!("/users/{}", self.owner.id), has_one_map),
            (format!("/users/{}/maps", self.owner.id), &map_id),
            (format!("/maps/{map_id}"), &map_id),
            (format!("/places/{place_id}"), &place_id),
            (format!("/media/{}/display", self.media_id), "display"),
        ] {
            if client.get(&path).await.text().contains(trace) {
                revealing_paths.push(path);
            }
        }
        revealing_paths
    }

    async fn assert_hidden_from(&self, client: &ApiClient) {
        assert_eq!(
            self.list_revealing_paths(client).await,
            Vec::<String>::new()
        );
    }

    async fn get_photo_url(&self, client: &ApiClient, map_path: &str) -> String {
        let map = client.get(map_path).await.expect_ok();
        map["places"][0]["media"][0]["url"]
            .as_str()
            .unwrap()
            .to_owned()
    }

    fn build_shared_path(&self) -> String {
        format!("/shared/{}", self.map.share_token.as_ref().unwrap())
    }
}

#[tokio::test]
async fn a_public_map_appears_in_every_public_read() {
    let fixture = Fixture::create(Visibility::Public).await;
    let paths = fixture.list_revealing_paths(&fixture.server.guest()).await;
    assert_eq!(paths.len(), 12, "{paths:?}");
}

#[tokio::test]
async fn a_private_map_appears_in_no_public_read() {
    let fixture = Fixture::create(Visibility::Private).await;
    fixture
        .assert_hidden_from(&fixture.server.create_user("Ben").await.client)
        .await;
}

#[tokio::test]
async fn a_shared_map_appears_in_no_public_read() {
    let fixture = Fixture::create(Visibility::Shared).await;
    fixture.assert_hidden_from(&fixture.server.guest()).await;
}

#[tokio::test]
async fn a_deleted_map_appears_in_no_read_even_for_its_owner() {
    let fixture = Fixture::create(Visibility::Public).await;
    fixture
        .server
        .execute_sql("UPDATE maps SET deleted_at = now()")
        .await;
    fixture.assert_hidden_from(&fixture.owner).await;
}

#[tokio::test]
async fn a_suspended_owner_appears_in_no_public_read() {
    let fixture = Fixture::create(Visibility::Public).await;
    fixture
        .server
        .execute_sql("UPDATE users SET suspended_at = now()")
        .await;
    fixture.assert_hidden_from(&fixture.server.guest()).await;
}

#[tokio::test]
async fn a_block_hides_the_blocker_from_the_blocked_user() {
    let fixture = Fixture::create(Visibility::Public).await;
    let viewer = fixture.server.create_user("Ben").await;
    fixture.server.insert_block(&fixture.owner, &viewer).await;
    fixture.assert_hidden_from(&viewer).await;
}

#[tokio::test]
async fn a_share_token_opens_the_media_of_its_map() {
    let fixture = Fixture::create(Visibility::Shared).await;
    let guest = fixture.server.guest();
    let url = fixture
        .get_photo_url(&guest, &fixture.build_shared_path())
        .await;
    assert_eq!(guest.get(&url).await.text(), "display");
}

#[tokio::test]
async fn a_share_token_opens_no_other_map() {
    let fixture = Fixture::create(Visibility::Private).await;
    let other_map = fixture
        .server
        .create_map(&fixture.owner, Visibility::Shared)
        .await;
    let path = format!(
        "/maps/{}?shareToken={}",
        fixture.map.id,
        other_map.share_token.unwrap()
    );
    fixture
        .server
        .guest()
        .get(&path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn only_the_owner_receives_the_share_token() {
    let fixture = Fixture::create(Visibility::Shared).await;
    fixture
        .server
        .execute_sql("UPDATE maps SET visibility = 'public', published_at = now()")
        .await;
    let (path, token) = (
        format!("/maps/{}", fixture.map.id),
        fixture.map.share_token.unwrap(),
    );

    assert_eq!(
        fixture.owner.get(&path).await.expect_ok()["shareToken"],
        token
    );
    assert!(
        !fixture
            .server
            .guest()
            .get(&path)
            .await
            .text()
            .contains(&token)
    );
}

#[tokio::test]
async fn an_owners_media_url_works_without_a_header_until_the_session_ends() {
    let fixture = Fixture::create(Visibility::Private).await;
    let url = fixture
        .get_photo_url(&fixture.owner, &format!("/maps/{}", fixture.map.id))
        .await;
    assert_eq!(fixture.server.guest().get(&url).await.status, 200);

    fixture.server.execute_sql("DELETE FROM sessions").await;

    assert_eq!(fixture.server.guest().get(&url).await.status, 404);
}

#[tokio::test]
async fn a_media_grant_opens_no_other_item() {
    let fixture = Fixture::create(Visibility::Private).await;
    let url = fixture
        .get_photo_url(&fixture.owner, &format!("/maps/{}", fixture.map.id))
        .await;
    let other_id = fixture
        .server
        .add_photo(&fixture.map, fixture.place_id)
        .await;

    let other_url = url.replace(&fixture.media_id.to_string(), &other_id.to_string());

    assert_eq!(fixture.server.guest().get(&other_url).await.status, 404);
}
