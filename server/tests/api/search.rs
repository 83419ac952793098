use fondmap_server::db::search_index::rebuild_index;
use fondmap_server::models::map::Visibility;
use serde_json::Value;

use crate::geocoding::{LISBON, build_city, encode_query, insert_entries};
use crate::support::*;

/// Ana covers Lisbon with one café; Kenji covers Japan.
async fn start_server() -> (TestServer, TestUser, TestMap) {
    let server = TestServer::start().await;
    let ana = server.create_creator("Ana Simões").await;
    let map = server
        .create_map_in(&ana, Visibility::Public, "Slow mornings", "PT")
        .await;
    let mut place = build_place("Pastéis de Belém", LISBON);
    place["address"] = "Rua de Belém 84, 1300-085 Lisboa".into();
    server.add_places(&map, [place]).await;

    let kenji = server.create_creator("Kenji").await;
    let other_map = server
        .create_map_in(&kenji, Visibility::Public, "ראמן בטוקיו", "JP")
        .await;
    server
        .add_place(&other_map, "Fuunji", (35.687, 139.697))
        .await;
    (server, ana, map)
}

async fn search(client: &ApiClient, text: &str) -> Value {
    client
        .get(&format!("/search?query={}", encode_query(text)))
        .await
        .expect_ok()
}

#[track_caller]
fn assert_empty(results: &Value) {
    assert_eq!(
        *results,
        serde_json::json!({ "creators": [], "maps": [], "places": [] })
    );
}

#[tokio::test]
async fn finds_a_creator_by_name_or_by_what_they_cover() {
    let (server, ..) = start_server().await;
    for text in [
        "ana simoes",
        "SIMÕES",
        "si",
        "simeos",
        "slow morn",
        "Portugal",
        "portu",
        "פורטוגל",
        "portugal mornings",
        "Lisboa",
        "lisb",
        "pasteis de belem",
        "BELÉM",
        "pasteis lisboa",
    ] {
        let results = search(&server.guest(), text).await;
        assert_eq!(
            collect_strings(&results["creators"], "displayName"),
            ["Ana Simões"],
            "{text}"
        );
    }
}

#[tokio::test]
async fn venue_finds_its_place_and_map() {
    let (server, ..) = start_server().await;
    let results = search(&server.guest(), "pastei").await;
    assert_eq!(
        collect_strings(&results["places"], "name"),
        ["Pastéis de Belém"]
    );
    assert_eq!(
        collect_strings(&results["maps"], "title"),
        ["Slow mornings"]
    );
}

#[tokio::test]
async fn hebrew_word_matches_a_title_that_has_it_with_a_prefix() {
    let (server, ..) = start_server().await;
    let results = search(&server.guest(), "טוקיו").await;
    assert_eq!(collect_strings(&results["maps"], "title"), ["ראמן בטוקיו"]);
}

#[tokio::test]
async fn gazetteer_adds_a_citys_other_names() {
    let (server, ..) = start_server().await;
    insert_entries(&server, [build_city(&["Lisbon", "ליסבון"], LISBON)]).await;
    for text in ["Lisbon", "ליסבון", "ליסב"] {
        let results = search(&server.guest(), text).await;
        assert_eq!(
            collect_strings(&results["creators"], "displayName"),
            ["Ana Simões"],
            "{text}"
        );
    }
}

#[tokio::test]
async fn large_map_does_not_hide_a_citys_other_creators() {
    let (server, _, map) = start_server().await;
    let places = (0..300).map(|index| build_place(&format!("Stop {index}"), LISBON));
    server.add_places(&map, places).await;
    let rui = server.create_creator("Rui").await;
    server
        .add_place(
            &server.create_map(&rui, Visibility::Public).await,
            "Tasca",
            LISBON,
        )
        .await;
    insert_entries(&server, [build_city(&["Lisbon"], LISBON)]).await;

    let results = search(&server.guest(), "Lisbon").await;

    assert_eq!(
        collect_strings(&results["creators"], "displayName"),
        ["Ana Simões", "Rui"]
    );
}

#[tokio::test]
async fn own_private_and_shared_maps_are_not_found() {
    let server = TestServer::start().await;
    let owner = server.create_creator("Ana").await;
    for visibility in [Visibility::Private, Visibility::Shared] {
        let map = server
            .create_map_in(&owner, visibility, "Secret", "PT")
            .await;
        let mut place = build_place("Secret cove", LISBON);
        place["address"] = "Lisboa".into();
        server.add_places(&map, [place]).await;
    }
    for text in ["secret", "cove", "Lisboa", "Portugal"] {
        assert_empty(&search(&owner, text).await);
    }
}

#[tokio::test]
async fn deleted_place_no_longer_finds_its_creator() {
    let (server, ..) = start_server().await;
    server
        .execute_sql("UPDATE places SET deleted_at = now()".to_owned())
        .await;
    for text in ["pasteis", "Lisboa"] {
        assert_empty(&search(&server.guest(), text).await);
    }
}

#[tokio::test]
async fn blocked_creator_is_not_found() {
    let (server, ana, _) = start_server().await;
    let viewer = server.create_user("Viewer").await;
    server.insert_block(&viewer, &ana).await;
    for text in ["ana", "slow", "pasteis", "Lisboa"] {
        assert_empty(&search(&viewer, text).await);
    }
}

#[tokio::test]
async fn user_who_is_not_a_creator_is_not_found() {
    let server = TestServer::start().await;
    server.create_user("Noa").await;
    assert_empty(&search(&server.guest(), "Noa").await);
}

#[tokio::test]
async fn operators_and_wildcards_are_plain_text() {
    let (server, ..) = start_server().await;
    for text in [
        "",
        "%",
        "_",
        "!zzz",
        "zzz | yyy:*",
        "')--\\",
        "😀",
        &"ﷺ".repeat(200),
    ] {
        assert_empty(&search(&server.guest(), text).await);
    }
}

#[tokio::test]
async fn overlong_query_names_the_field() {
    let server = TestServer::start().await;
    let reply = server
        .guest()
        .get(&format!("/search?query={}", "a".repeat(201)))
        .await;
    assert_eq!(reply.expect_error(422, "invalid_input")["field"], "query");
}

#[tokio::test]
async fn rebuilding_indexes_rows_written_by_plain_sql() {
    let (server, ..) = start_server().await;
    server
        .execute_sql("UPDATE places SET name = 'Manteigaria' WHERE lng < 0".to_owned())
        .await;

    rebuild_index(&server.pool).await.unwrap();

    let results = search(&server.guest(), "mantei").await;
    assert_eq!(collect_strings(&results["places"], "name"), ["Manteigaria"]);
}

#[tokio::test]
async fn edited_place_is_found_by_its_new_text_only() {
    let (server, ana, map) = start_server().await;
    let place_id = server.add_place(&map, "Nicola", LISBON).await;
    let mut edit = build_place("Brasileira", LISBON);
    edit["version"] = 1.into();
    edit["address"] = "Chiado".into();

    ana.put(&format!("/places/{place_id}"), edit)
        .await
        .expect_ok();

    assert_empty(&search(&ana, "nicola").await);
    for text in ["brasileira", "chiado"] {
        assert_eq!(
            collect_strings(&search(&ana, text).await["places"], "name"),
            ["Brasileira"],
            "{text}"
        );
    }
}

#[tokio::test]
async fn renamed_map_is_found_by_its_new_title() {
    let (_server, ana, map) = start_server().await;
    let edit = serde_json::json!({ "title": "Late nights", "countryCode": "PT", "version": 1 });
    ana.put(&format!("/maps/{}", map.id), edit)
        .await
        .expect_ok();
    assert_eq!(
        collect_strings(&search(&ana, "nights").await["maps"], "title"),
        ["Late nights"]
    );
}

#[tokio::test]
async fn renamed_creator_is_found_by_their_new_name() {
    let (_server, ana, _) = start_server().await;
    ana.patch("/me", serde_json::json!({ "displayName": "Beatriz" }))
        .await
        .expect_ok();
    assert_eq!(
        collect_strings(&search(&ana, "beat").await["creators"], "displayName"),
        ["Beatriz"]
    );
}
