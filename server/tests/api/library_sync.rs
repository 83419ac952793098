use std::collections::HashSet;

use fondmap_server::db;
use fondmap_server::models::map::Visibility;
use futures_util::future::join_all;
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

async fn get_changes(user: &ApiClient, previous: &Value) -> Reply {
    user.get(&format!(
        "/library?cursor={}",
        previous["cursor"].as_str().unwrap()
    ))
    .await
}

async fn add_places(server: &TestServer, map: &TestMap, count: usize) -> Vec<Uuid> {
    server
        .add_places(
            map,
            (0..count).map(|index| build_place(&format!("Place {index}"), PORTO)),
        )
        .await
}

#[tokio::test]
async fn the_library_lists_saves_and_visits() {
    let Fixture {
        server, user, map, ..
    } = create_fixture(Visibility::Public).await;
    let place_id = server.add_place(&map, "Majestic", PORTO).await;

    user.sync_operations(&[
        build_operation("save_map", map.id),
        build_operation("save_place", place_id),
        build_operation("add_visit", place_id),
    ])
    .await;

    let library = user.get("/library").await.expect_ok();
    let saved_at = "2026-05-01T12:00:00Z";
    let expected_map =
        json!({ "mapId": map.id, "savedAt": saved_at, "version": 1, "shareToken": null });
    assert_eq!(library["savedMaps"], json!([expected_map]));
    assert_eq!(library["savedPlaces"][0]["place"]["name"], "Majestic");
    assert_eq!(library["visits"][0]["placeId"], json!(place_id));
}

#[tokio::test]
async fn a_library_is_private_to_its_user() {
    let Fixture {
        server,
        owner,
        user,
        map,
    } = create_fixture(Visibility::Public).await;

    send_operation(&user, build_operation("save_map", map.id)).await;

    assert!(get_saved_maps(&owner).await.is_empty());
    server
        .guest()
        .get("/library")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn duplicate_saves_keep_the_earliest_time() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;

    for year in [2025, 2024, 2026] {
        let mut save = build_operation("save_map", map.id);
        save["occurredAt"] = json!(format!("{year}-01-01T00:00:00Z"));
        send_operation(&user, save).await;
    }

    assert_eq!(
        get_saved_maps(&user).await[0]["savedAt"],
        "2024-01-01T00:00:00Z"
    );
}

#[tokio::test]
async fn a_time_in_the_future_is_replaced_by_the_present() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    let mut save = build_operation("save_map", map.id);
    save["occurredAt"] = json!("2999-01-01T00:00:00Z");

    send_operation(&user, save).await;

    assert!(get_saved_maps(&user).await[0]["savedAt"].as_str().unwrap() < "2999");
}

#[tokio::test]
async fn a_concurrent_save_beats_an_unsave() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    send_operation(&user, build_operation("save_map", map.id)).await;
    send_operation(&user, build_operation("save_map", map.id)).await;

    let result = send_operation(&user, build_unsave(&map, 1)).await;

    assert_eq!(result["status"], "conflict");
    assert_eq!(get_saved_maps(&user).await.len(), 1);
}

#[tokio::test]
async fn a_repeated_save_does_not_undo_a_later_unsave() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    let save = build_operation("save_map", map.id);
    let first_result = send_operation(&user, save.clone()).await;
    send_operation(&user, build_unsave(&map, 1)).await;

    let second_result = send_operation(&user, save).await;

    assert_eq!(second_result, first_result);
    assert!(get_saved_maps(&user).await.is_empty());
}

#[tokio::test]
async fn concurrent_copies_of_a_request_apply_once() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    let save = build_operation("save_map", map.id);

    join_all((0..5).map(|_| send_operation(&user, save.clone()))).await;

    assert_eq!(get_saved_maps(&user).await[0]["version"], 1);
}

#[tokio::test]
async fn an_unsave_undoes_a_save_in_the_same_request() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;

    user.sync_operations(&["save_map", "unsave_map"].map(|kind| build_operation(kind, map.id)))
        .await;

    assert!(get_saved_maps(&user).await.is_empty());
}

#[tokio::test]
async fn undoing_a_save_keeps_an_unseen_save_from_another_device() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    send_operation(&user, build_operation("save_map", map.id)).await;
    let save = build_operation("save_map", map.id);
    let mut unsave = build_operation("unsave_map", map.id);
    unsave["baseOperationId"] = save["id"].clone();

    send_operation(&user, save).await;
    send_operation(&user, unsave).await;

    assert_eq!(get_saved_maps(&user).await.len(), 1);
}

#[tokio::test]
async fn a_rejected_operation_does_not_block_the_rest() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    let saves = [Uuid::new_v4(), map.id].map(|id| build_operation("save_map", id));

    let results = user.sync_operations(&saves).await;

    assert_eq!(collect_strings(&results, "status"), ["rejected", "applied"]);
    assert_eq!(results[0]["errorCode"], "not_found");
}

#[tokio::test]
async fn a_shared_map_and_its_places_are_saved_only_with_the_token() {
    let Fixture {
        server, user, map, ..
    } = create_fixture(Visibility::Shared).await;
    let place_id = server.add_place(&map, "Majestic", PORTO).await;

    for (token, expected_status) in [(None, "rejected"), (map.share_token.clone(), "applied")] {
        let mut adds = [
            build_operation("save_map", map.id),
            build_operation("add_visit", place_id),
        ];
        adds.iter_mut()
            .for_each(|add| add["shareToken"] = json!(token));
        let results = user.sync_operations(&adds).await;
        assert_eq!(collect_strings(&results, "status"), [expected_status; 2]);
    }
}

#[tokio::test]
async fn a_repeated_id_does_not_authorize_another_target() {
    let Fixture {
        server,
        owner,
        user,
        map,
    } = create_fixture(Visibility::Public).await;
    let private_map = server.create_map(&owner, Visibility::Private).await;
    let mut saves = [private_map.id, map.id].map(|id| build_operation("save_map", id));
    saves[1]["id"] = saves[0]["id"].clone();

    user.sync_operations(&saves).await;

    assert!(get_saved_maps(&user).await.is_empty());
}

#[tokio::test]
async fn a_visit_keeps_its_name_and_position_after_the_map_is_erased() {
    let Fixture {
        server, user, map, ..
    } = create_fixture(Visibility::Public).await;
    let place_id = server.add_place(&map, "Majestic", PORTO).await;
    send_operation(&user, build_operation("add_visit", place_id)).await;

    server.execute_sql("DELETE FROM maps").await;

    let place = &user.get("/library").await.expect_ok()["visits"][0]["place"];
    assert_eq!(
        (&place["name"], &place["lat"]),
        (&json!("Majestic"), &json!(PORTO.0))
    );
}

#[tokio::test]
async fn a_request_holds_at_most_500_operations() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    let body = json!({ "operations": vec![build_operation("save_map", map.id); 501] });

    let error = user
        .post("/library/sync", body)
        .await
        .expect_error(422, "invalid_input");

    assert_eq!(
        error["message"],
        "operations must hold at most 500 items, got 501"
    );
}

#[tokio::test]
async fn a_removal_reaches_a_device_with_an_old_cursor() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    send_operation(&user, build_operation("save_map", map.id)).await;
    let library = user.get("/library").await.expect_ok();

    send_operation(&user, build_unsave(&map, 1)).await;

    let changes = get_changes(&user, &library).await.expect_ok();
    assert_eq!(
        changes["removed"],
        json!([{ "collection": "savedMaps", "targetId": map.id }])
    );
}

#[tokio::test]
async fn an_unknown_cursor_gets_a_snapshot() {
    let Fixture {
        server: _server,
        user,
        map,
        ..
    } = create_fixture(Visibility::Public).await;
    send_operation(&user, build_operation("save_map", map.id)).await;

    let changes = user.get("/library?cursor=99").await.expect_ok();

    assert_eq!(changes["isSnapshot"], true);
    assert_eq!(changes["savedMaps"][0]["mapId"], json!(map.id));
}

#[tokio::test]
async fn a_cursor_lost_in_a_restore_gets_a_snapshot_after_later_writes() {
    let Fixture {
        server, user, map, ..
    } = create_fixture(Visibility::Public).await;
    send_operation(&user, build_operation("save_map", map.id)).await;
    let lost_library = user.get("/library").await.expect_ok();
    // The state of a backup that was made before the first write.
    server.execute_sql("DELETE FROM libraries").await;
    send_operation(&user, build_operation("save_map", map.id)).await;
    send_operation(&user, build_operation("save_map", map.id)).await;

    let changes = get_changes(&user, &lost_library).await.expect_ok();

    assert_eq!(changes["isSnapshot"], true);
    assert_eq!(changes["savedMaps"][0]["mapId"], json!(map.id));
}

#[tokio::test]
async fn a_cursor_skips_no_concurrent_commit() {
    let Fixture {
        server, user, map, ..
    } = create_fixture(Visibility::Public).await;
    let place_ids = add_places(&server, &map, 60).await;
    let mut changes = user.get("/library").await.expect_ok();
    let mut seen_ids = HashSet::new();

    let visits = place_ids
        .iter()
        .map(|id| send_operation(&user, build_operation("add_visit", *id)));
    let follow_cursor = wait_until(async || {
        changes = get_changes(&user, &changes).await.expect_ok();
        seen_ids.extend(
            collect_strings(&changes["visits"], "placeId")
                .into_iter()
                .map(String::from),
        );
        seen_ids.len() == place_ids.len()
    });
    tokio::join!(join_all(visits), follow_cursor);

    assert_eq!(seen_ids, place_ids.iter().map(Uuid::to_string).collect());
}

#[tokio::test]
async fn a_sync_with_no_changes_transfers_under_1_kb() {
    let Fixture {
        server, user, map, ..
    } = create_fixture(Visibility::Public).await;
    for place_ids in add_places(&server, &map, 5000).await.chunks(500) {
        let visits: Vec<_> = place_ids
            .iter()
            .map(|id| build_operation("add_visit", *id))
            .collect();
        user.sync_operations(&visits).await;
    }
    let library = user.get("/library").await.expect_ok();

    let reply = get_changes(&user, &library).await;

    assert_eq!(library["visits"].as_array().unwrap().len(), 5000);
    assert_eq!(reply.expect_ok()["contentTag"], library["contentTag"]);
    assert!(reply.bytes.len() + format!("{:?}", reply.headers).len() < 1000);
}

#[tokio::test]
async fn forwarded_places_appear_in_saved_places() {
    let Fixture { server, user, .. } = create_fixture(Visibility::Public).await;

    for name in ["Lello", "Majestic"] {
        let places = [(
            Uuid::new_v4(),
            serde_json::from_value(build_place(name, PORTO)).unwrap(),
        )];
        let mut transaction = server.pool.begin().await.unwrap();
        db::library::save_forwarded_places(&mut transaction, user.id, &places)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }

    let saved_places = &user.get("/library").await.expect_ok()["savedPlaces"];
    assert_eq!(saved_places[0]["place"]["name"], "Majestic");
    assert_eq!(
        saved_places[1]["place"]["mapId"],
        saved_places[0]["place"]["mapId"]
    );
}
