use super::*;
use crate::support::{build_operation, collect_strings};

async fn list_saved_place_ids(user: &TestUser) -> Vec<String> {
    let library = user.get("/library").await.expect_ok();
    collect_strings(&library["savedPlaces"], "placeId")
        .into_iter()
        .map(str::to_owned)
        .collect()
}

async fn save_to_saved_places(user: &TestUser, job: &Value) -> Value {
    save_candidates(user, job, json!({ "kind": "saved_places" }))
        .await
        .expect_ok()
}

async fn save_public_place(user: &TestUser) {
    let results = user.get("/search?query=Lello").await.expect_ok();
    let place_id = results["places"][0]["id"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    user.sync_operations(&[build_operation("save_place", place_id)])
        .await;
}

#[tokio::test]
async fn saves_to_saved_places_without_listing_a_map() {
    let (server, user) = start_server().await;
    save_to_saved_places(&user, &forward_link(&server, &user, PLACE_LINK).await).await;
    let place_path = format!("/places/{}", list_saved_place_ids(&user).await[0]);
    assert_eq!(user.get(&place_path).await.expect_ok()["name"], "Torre");
    assert_eq!(user.get("/me/maps").await.expect_ok()["items"], json!([]));
    server
        .guest()
        .get(&place_path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn concurrent_saves_add_a_place_once() {
    let (server, user) = start_server().await;
    let job = forward_link(&server, &user, PLACE_LINK).await;
    futures_util::future::join_all((0..5).map(|_| save_to_saved_places(&user, &job))).await;
    assert_eq!(list_saved_place_ids(&user).await.len(), 1);
}

#[tokio::test]
async fn skips_a_place_that_was_saved_from_a_creators_map() {
    let (server, user) = start_server().await;
    save_public_place(&user).await;
    let job = forward_link(&server, &user, &build_post_link(1)).await;

    let outcome = save_to_saved_places(&user, &job).await;

    assert_eq!(
        (&outcome["addedCount"], &outcome["duplicateCount"]),
        (&json!(0), &json!(1))
    );
}

#[tokio::test]
async fn a_saved_place_that_is_no_longer_visible_is_not_a_duplicate() {
    let (server, user) = start_server().await;
    save_public_place(&user).await;
    let job = forward_link(&server, &user, &build_post_link(1)).await;
    server
        .execute_sql("UPDATE maps SET visibility = 'private'")
        .await;

    let outcome = save_to_saved_places(&user, &job).await;

    assert_eq!(outcome["addedCount"], 1);
}

#[tokio::test]
async fn saves_an_unsaved_place_again_under_its_earlier_id() {
    let (server, user) = start_server().await;
    let job = forward_link(&server, &user, PLACE_LINK).await;
    save_to_saved_places(&user, &job).await;
    let entry = &user.get("/library").await.expect_ok()["savedPlaces"][0];
    let place_id = entry["placeId"].as_str().unwrap();
    let mut unsave = build_operation("unsave_place", place_id.parse().unwrap());
    unsave["baseVersion"] = entry["version"].clone();
    user.sync_operations(&[unsave]).await;

    assert_eq!(save_to_saved_places(&user, &job).await["addedCount"], 1);
    assert_eq!(list_saved_place_ids(&user).await, [place_id]);
}

#[tokio::test]
async fn unsaved_places_do_not_use_up_the_limit_of_saved_places() {
    let (server, user) = start_server().await;
    save_to_saved_places(&user, &forward_link(&server, &user, PLACE_LINK).await).await;
    let earlier_path = format!("/places/{}", list_saved_place_ids(&user).await[0]);
    server.execute_sql(
        "INSERT INTO places (map_id, name, lat, lng, sort_order)
         SELECT id, 'Unsaved', 0, 0, index FROM maps, generate_series(1, 4999) index WHERE is_hidden",
    ).await;

    let outcome = save_to_saved_places(
        &user,
        &forward_link(&server, &user, &build_post_link(1)).await,
    )
    .await;

    assert_ne!(outcome["addedCount"], 0);
    assert_eq!(user.get(&earlier_path).await.expect_ok()["name"], "Torre");
}

#[tokio::test]
async fn skips_a_nearby_place_of_the_same_name_and_keeps_a_distant_one() {
    let (server, user) = start_server().await;
    let job = forward_link(&server, &user, PLACE_LINK).await;
    for (position, expected_count) in [((41.14575, -8.6147), 0), ((41.15, -8.6147), 1)] {
        let map = server.create_map(&user, Visibility::Private).await;
        server.add_place(&map, "TÔRRE", position).await;
        let outcome = save_candidates(&user, &job, json!({ "kind": "map", "mapId": map.id }))
            .await
            .expect_ok();
        assert_eq!(outcome["addedCount"], expected_count);
    }
}

#[tokio::test]
async fn a_repeated_request_creates_one_new_map_in_the_country_of_its_places() {
    let (server, user) = start_server().await;
    let job = forward_link(&server, &user, &build_post_link(1)).await;
    let destination = build_new_map_destination();
    save_candidates(&user, &job, destination.clone())
        .await
        .expect_ok();
    save_candidates(&user, &job, destination).await.expect_ok();
    let maps = user.get("/me/maps").await.expect_ok();
    assert_eq!(collect_strings(&maps["items"], "countryCode"), ["PT"]);
    assert_eq!(
        (&maps["items"][0]["source"], &maps["items"][0]["placeCount"]),
        (&json!("forwarded_post"), &json!(1))
    );
}

#[tokio::test]
async fn saves_an_unresolved_name_only_with_a_position() {
    let (server, user) = start_server().await;
    let job = forward_link(&server, &user, &build_post_link(1)).await;
    let path = format!("{}/places", build_job_path(&job));
    let mut body = json!({ "places": [{ "index": job["unresolved"][0]["index"] }], "destination": build_new_map_destination() });
    user.post(&path, body.clone())
        .await
        .expect_error(422, "invalid_input");

    body["places"][0]["lat"] = json!(41.15);
    body["places"][0]["lng"] = json!(-8.6);
    let map = get_map(&user, &user.post(&path, body).await.expect_ok()["mapId"]).await;
    assert_eq!(
        (&map["places"][0]["name"], &map["places"][0]["lat"]),
        (&json!("Tasca Zulmirinha"), &json!(41.15))
    );
    assert_eq!(
        reload_job(&user, &job).await["unresolved"][0]["isSaved"],
        true
    );
}

#[tokio::test]
async fn does_not_save_to_another_users_map() {
    let (server, user) = start_server().await;
    let map = server
        .create_map(&server.create_user("Dana").await, Visibility::Shared)
        .await;
    let job = forward_link(&server, &user, PLACE_LINK).await;
    for kind in ["map", "new_map"] {
        let destination = json!({ "kind": kind, "mapId": map.id, "title": "Mine" });
        save_candidates(&user, &job, destination)
            .await
            .expect_error(404, "not_found");
    }
    assert_eq!(reload_job(&user, &job).await["savedCount"], 0);
}

#[tokio::test]
async fn does_not_publish_forwarded_places_through_a_public_map() {
    let (server, _) = start_server().await;
    let creator = server.create_creator("Tiago").await;
    let map = server.create_map(&creator, Visibility::Public).await;
    let job = forward_link(&server, &creator, PLACE_LINK).await;
    save_candidates(&creator, &job, json!({ "kind": "map", "mapId": map.id }))
        .await
        .expect_error(409, "map_is_public");
}
