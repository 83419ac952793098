use super::*;

async fn block_user(blocker: &TestUser, blocked: &TestUser) {
    blocker
        .put(&format!("/users/{}/block", blocked.id), Value::Null)
        .await
        .expect_ok();
}

/// The reads in which Ben finds Ana's id, after each has interacted with the other's place.
async fn list_paths_showing_ana(fixture: &Fixture, bens_place_id: Uuid) -> Vec<String> {
    let mut paths = Vec::new();
    for path in [
        "/feed".to_owned(),
        "/feed?lat=41.146&lng=-8.611".to_owned(),
        "/places/nearby?lat=41.146&lng=-8.611".to_owned(),
        "/search?query=ana".to_owned(),
        "/search?query=tower".to_owned(),
        format!("/users/{}", fixture.ana.id),
        format!("/places/{bens_place_id}/comments"),
        "/me/activity".to_owned(),
        "/me/following".to_owned(),
    ] {
        if fixture
            .ben
            .get(&path)
            .await
            .text()
            .contains(&fixture.ana.id.to_string())
        {
            paths.push(path);
        }
    }
    paths
}

#[tokio::test]
async fn a_block_in_either_direction_hides_a_user_everywhere() {
    for is_ben_the_blocker in [true, false] {
        let fixture = Fixture::create().await;
        let Fixture {
            server, ana, ben, ..
        } = &fixture;
        let bens_map = server.create_map(ben, Visibility::Public).await;
        let place_id = server.add_place(&bens_map, "Garden", PORTO).await;
        ana.post(
            &format!("/places/{place_id}/comments"),
            json!({ "text": "Hi" }),
        )
        .await
        .expect_ok();
        follow_user(ben, ana).await.expect_ok();
        assert_eq!(list_paths_showing_ana(&fixture, place_id).await.len(), 9);

        let (blocker, blocked) = if is_ben_the_blocker {
            (ben, ana)
        } else {
            (ana, ben)
        };
        block_user(blocker, blocked).await;

        assert_eq!(
            list_paths_showing_ana(&fixture, place_id).await,
            Vec::<String>::new()
        );
    }
}

#[tokio::test]
async fn a_blocked_user_cannot_like_comment_or_follow() {
    let fixture = Fixture::create().await;
    block_user(&fixture.ana, &fixture.ben).await;
    let path = fixture.build_place_path("/comments");

    fixture
        .like_place(&fixture.ben)
        .await
        .expect_error(404, "not_found");
    fixture
        .ben
        .post(&path, json!({ "text": "Hi" }))
        .await
        .expect_error(404, "not_found");
    follow_user(&fixture.ben, &fixture.ana)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_blocked_user_cannot_reply_on_a_third_users_place() {
    let fixture = Fixture::create().await;
    let cleo = fixture.server.create_creator("Cleo").await;
    let comment = fixture.post_comment(&cleo, "Hello", None).await;
    block_user(&cleo, &fixture.ben).await;

    let body = json!({ "text": "Hi", "parentId": comment["id"] });
    let reply = fixture
        .ben
        .post(&fixture.build_place_path("/comments"), body)
        .await;

    reply.expect_error(404, "not_found");
}

#[tokio::test]
async fn only_the_blocker_sees_a_block_in_their_list() {
    let Fixture {
        server: _server,
        ana,
        ben,
        ..
    } = Fixture::create().await;
    block_user(&ana, &ben).await;

    let anas_page = ana.get("/me/blocks").await.expect_ok();

    assert_eq!(collect_strings(&anas_page["items"], "displayName"), ["Ben"]);
    assert_eq!(ben.get("/me/blocks").await.expect_ok()["items"], json!([]));
}

#[tokio::test]
async fn unblocking_shows_the_users_places_again() {
    let fixture = Fixture::create().await;
    block_user(&fixture.ben, &fixture.ana).await;

    fixture
        .ben
        .delete(&format!("/users/{}/block", fixture.ana.id))
        .await
        .expect_ok();

    assert_eq!(fixture.get_place(&fixture.ben).await["name"], "Tower");
}
