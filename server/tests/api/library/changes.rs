use std::collections::HashSet;

use futures_util::future::join_all;

use super::*;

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
async fn a_removal_reaches_a_device_with_an_old_cursor() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
    send_operation(user, build_operation("save_map", map.id)).await;
    let library = user.get("/library").await.expect_ok();

    send_operation(user, build_unsave(map, 1)).await;

    let changes = get_changes(user, &library).await.expect_ok();
    assert_eq!(
        changes["removed"],
        json!([{ "collection": "savedMaps", "targetId": map.id }])
    );
}

#[tokio::test]
async fn an_unknown_cursor_gets_a_snapshot() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
    send_operation(user, build_operation("save_map", map.id)).await;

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
