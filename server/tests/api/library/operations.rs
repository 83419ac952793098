use super::*;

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
async fn a_rejected_operation_does_not_block_the_rest() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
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
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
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
