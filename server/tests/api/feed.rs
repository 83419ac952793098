use fondmap_server::models::map::Visibility;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::Value;

use crate::support::*;

/// Publishes a map whose places have the given names and one photo each.
async fn publish_places(server: &TestServer, creator: &TestUser, names: &[String]) -> TestMap {
    let map = server.create_map(creator, Visibility::Public).await;
    server
        .add_places(&map, names.iter().map(|name| build_place(name, PORTO)))
        .await;
    server
        .execute_sql(format!(
            "INSERT INTO media (place_id, kind, width, height, placeholder_hash, sort_order)
             SELECT id, 'photo', 4, 3, '000000', 0 FROM places WHERE map_id = '{}'",
            map.id
        ))
        .await;
    map
}

/// Reads the Feed to its end, and calls `between_pages` after each page.
async fn read_feed(client: &ApiClient, query: &str, mut between_pages: impl AsyncFnMut()) -> Value {
    let mut places = Vec::new();
    let mut path = format!("/feed?{query}");
    loop {
        let page = client.get(&path).await.expect_ok();
        places.extend(page["items"].as_array().unwrap().clone());
        let Some(cursor) = page["nextCursor"].as_str() else {
            return places.into();
        };
        path = format!("/feed?{query}&cursor={cursor}");
        between_pages().await;
    }
}

/// Publishes 14 maps of random sizes by 6 creators, and returns the sorted place names.
async fn publish_random_maps(server: &TestServer, seed: u64) -> Vec<String> {
    let mut rng = StdRng::seed_from_u64(seed);
    let mut creators = Vec::new();
    for index in 0..6 {
        creators.push(server.create_creator(&format!("Creator {index}")).await);
    }
    let mut all_names = Vec::new();
    for map_index in 0..14 {
        let place_count = rng.random_range(1..6_usize).pow(2);
        let names: Vec<_> = (0..place_count)
            .map(|index| format!("{map_index}-{index}"))
            .collect();
        publish_places(server, &creators[rng.random_range(0..6)], &names).await;
        all_names.extend(names);
    }
    all_names.sort();
    all_names
}

#[tokio::test]
async fn worldwide_is_newest_first() {
    let server = TestServer::start().await;
    for name in ["Oldest", "Middle", "Newest"] {
        publish_places(
            &server,
            &server.create_creator(name).await,
            &[name.to_owned()],
        )
        .await;
    }

    let places = read_feed(&server.guest(), "", async || {}).await;

    assert_eq!(
        collect_strings(&places, "name"),
        ["Newest", "Middle", "Oldest"]
    );
}

#[tokio::test]
async fn worldwide_repeats_a_creator_only_when_no_other_remains() {
    for seed in 0..3 {
        let server = TestServer::start().await;
        publish_random_maps(&server, seed).await;

        let places = read_feed(&server.guest(), "", async || {}).await;

        let creators: Vec<_> = places
            .as_array()
            .unwrap()
            .iter()
            .map(|place| &place["creator"])
            .collect();
        let mut remaining = creators.windows(2).skip_while(|pair| pair[0] != pair[1]);
        assert!(remaining.all(|pair| pair[0] == pair[1]), "seed {seed}");
    }
}

#[tokio::test]
async fn worldwide_neither_repeats_nor_skips_while_places_are_published() {
    for seed in 3..6 {
        let server = TestServer::start().await;
        let expected_names = publish_random_maps(&server, seed).await;
        let creator = server.create_creator("Busy").await;
        let publish_more =
            async || drop(publish_places(&server, &creator, &["New".to_owned()]).await);

        let places = read_feed(&server.guest(), "", publish_more).await;

        let mut names = collect_strings(&places, "name");
        names.sort();
        assert_eq!(names, expected_names, "seed {seed}");
    }
}

#[tokio::test]
async fn near_lists_places_with_media_by_distance_within_25_km() {
    let server = TestServer::start().await;
    let map = server
        .create_map(&server.create_creator("Ana").await, Visibility::Public)
        .await;
    server.add_place(&map, "No media", PORTO).await;
    for (name, lat) in [("Second", 41.3), ("First", 41.2), ("Too far", 41.4)] {
        server
            .add_photo(&map, server.add_place(&map, name, (lat, PORTO.1)).await)
            .await;
    }

    let places = read_feed(&server.guest(), "lat=41.146&lng=-8.611", async || {}).await;

    assert_eq!(collect_strings(&places, "name"), ["First", "Second"]);
}

#[tokio::test]
async fn a_place_enters_when_its_map_is_published_and_leaves_with_its_last_photo() {
    let server = TestServer::start().await;
    let owner = server.create_creator("Ana").await;
    let map = server.create_map(&owner, Visibility::Private).await;
    server
        .add_photo(&map, server.add_place(&map, "Tower", PORTO).await)
        .await;
    let count_places = async || {
        read_feed(&owner, "", async || {})
            .await
            .as_array()
            .unwrap()
            .len()
    };
    assert_eq!(count_places().await, 0);

    server
        .execute_sql("UPDATE maps SET visibility = 'public', published_at = now()")
        .await;
    assert_eq!(count_places().await, 1);

    server.execute_sql("DELETE FROM media").await;
    assert_eq!(count_places().await, 0);
}

#[tokio::test]
async fn a_latitude_needs_a_longitude() {
    let server = TestServer::start().await;
    let error = server
        .guest()
        .get("/feed?lat=41")
        .await
        .expect_error(422, "invalid_input");
    assert_eq!(error["field"], "lng");
}
