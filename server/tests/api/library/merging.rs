use futures_util::future::join_all;

use super::*;

#[tokio::test]
async fn duplicate_saves_keep_the_earliest_time() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;

    for year in [2025, 2024, 2026] {
        let mut save = build_operation("save_map", map.id);
        save["occurredAt"] = json!(format!("{year}-01-01T00:00:00Z"));
        send_operation(user, save).await;
    }

    assert_eq!(
        get_saved_maps(user).await[0]["savedAt"],
        "2024-01-01T00:00:00Z"
    );
}

#[tokio::test]
async fn a_time_in_the_future_is_replaced_by_the_present() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
    let mut save = build_operation("save_map", map.id);
    save["occurredAt"] = json!("2999-01-01T00:00:00Z");

    send_operation(user, save).await;

    assert!(get_saved_maps(user).await[0]["savedAt"].as_str().unwrap() < "2999");
}

#[tokio::test]
async fn a_concurrent_save_beats_an_unsave() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
    send_operation(user, build_operation("save_map", map.id)).await;
    send_operation(user, build_operation("save_map", map.id)).await;

    let result = send_operation(user, build_unsave(map, 1)).await;

    assert_eq!(result["status"], "conflict");
    assert_eq!(get_saved_maps(user).await.len(), 1);
}

#[tokio::test]
async fn a_repeated_save_does_not_undo_a_later_unsave() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
    let save = build_operation("save_map", map.id);
    let first_result = send_operation(user, save.clone()).await;
    send_operation(user, build_unsave(map, 1)).await;

    let second_result = send_operation(user, save).await;

    assert_eq!(second_result, first_result);
    assert!(get_saved_maps(user).await.is_empty());
}

#[tokio::test]
async fn concurrent_copies_of_a_request_apply_once() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
    let save = build_operation("save_map", map.id);

    join_all((0..5).map(|_| send_operation(user, save.clone()))).await;

    assert_eq!(get_saved_maps(user).await[0]["version"], 1);
}

#[tokio::test]
async fn an_unsave_undoes_a_save_in_the_same_request() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;

    user.sync_operations(&["save_map", "unsave_map"].map(|kind| build_operation(kind, map.id)))
        .await;

    assert!(get_saved_maps(user).await.is_empty());
}

#[tokio::test]
async fn undoing_a_save_keeps_an_unseen_save_from_another_device() {
    let Fixture { user, map, .. } = &create_fixture(Visibility::Public).await;
    send_operation(user, build_operation("save_map", map.id)).await;
    let save = build_operation("save_map", map.id);
    let mut unsave = build_operation("unsave_map", map.id);
    unsave["baseOperationId"] = save["id"].clone();

    send_operation(user, save).await;
    send_operation(user, unsave).await;

    assert_eq!(get_saved_maps(user).await.len(), 1);
}
