use super::*;

#[tokio::test]
async fn only_public_places_of_unblocked_creators_are_returned() {
    let server = TestServer::start().await;
    let (viewer, blocked) = (
        server.create_creator("Ana").await,
        server.create_creator("Ben").await,
    );
    for (name, owner, visibility) in [
        ("Public", &viewer, Visibility::Public),
        ("Private", &viewer, Visibility::Private),
        ("Shared", &viewer, Visibility::Shared),
        ("Deleted", &viewer, Visibility::Public),
        ("Blocked", &blocked, Visibility::Public),
    ] {
        let map = server.create_map_in(owner, visibility, name, "PT").await;
        server
            .add_places(&map, [build_pick(name, "bar", "Quiet.", PORTO)])
            .await;
    }
    server
        .execute_sql("UPDATE maps SET deleted_at = now() WHERE title = 'Deleted'")
        .await;
    server.insert_block(&viewer, &blocked).await;

    assert_eq!(
        find_names_for(&viewer, json!({ "text": "quiet bar" })).await,
        ["Public"]
    );
}

#[tokio::test]
async fn a_near_me_request_leaves_no_position_or_user_in_tables_or_logs() {
    let server = start_with_notes(&[("Terraço", "bar", "Quiet.")]).await;
    let user = server.create_user("Ben").await;

    let request = json!({ "text": "quiet bar", "lat": 41.173, "lng": -8.637 });
    assert_eq!(find_names_for(&user, request).await, ["Terraço"]);

    assert_eq!(
        server.find_tables_matching(r"\m41\.173\M|-8\.637").await,
        Vec::<String>::new()
    );
    assert!(!read_logs().contains("-8.637"));
    let tables_with_user = server.find_tables_matching(&user.id.to_string()).await;
    assert!(
        !tables_with_user
            .iter()
            .any(|table| table.contains("assistant_queries"))
    );
}
