use fondmap_server::models::map::Visibility;
use serde_json::{Value, json};

use crate::support::*;

#[derive(Clone, Copy, Debug)]
enum Action {
    Share,
    Revoke,
    Publish,
    Unpublish,
}

async fn apply_action(scenario: &MapScenario, action: Action) -> Reply {
    let share_path = scenario.build_map_path("/share");
    let publication_path = scenario.build_map_path("/publication");
    let confirmation = json!({ "hasVisitedPlaces": true });
    match action {
        Action::Share => scenario.owner.put(&share_path, Value::Null).await,
        Action::Revoke => scenario.owner.delete(&share_path).await,
        Action::Publish => scenario.owner.put(&publication_path, confirmation).await,
        Action::Unpublish => scenario.owner.delete(&publication_path).await,
    }
}

async fn add_place_without_note(scenario: &MapScenario) -> Reply {
    let body = json!({ "name": "Silent", "lat": 41.1, "lng": -8.6, "note": " " });
    scenario
        .owner
        .post(&scenario.build_map_path("/places"), body)
        .await
}

/// How many results nearby, a tile, Browse and search have for the scenario's map.
async fn count_listings(scenario: &MapScenario) -> Vec<usize> {
    let listings = [
        ("/places/nearby?lat=41.146&lng=-8.611", "items"),
        ("/tiles/14/7800/6133", "pins"),
        ("/countries/PT/maps", "items"),
        ("/search?query=First", "places"),
    ];
    let mut counts = Vec::new();
    for (path, field) in listings {
        counts.push(
            collect_strings(
                &scenario.server.guest().get(path).await.expect_ok()[field],
                "id",
            )
            .len(),
        );
    }
    counts
}

#[tokio::test]
async fn actions_follow_the_visibility_table() {
    use Action::*;
    let scenario = MapScenario::start(Visibility::Private).await;
    let cases: [(&[Action], &str, bool); 9] = [
        (&[Share], "shared", true),
        (&[Share, Revoke], "private", false),
        (&[Share, Unpublish], "shared", true),
        (&[Publish], "public", false),
        (&[Publish, Share], "public", true),
        (&[Share, Publish], "public", true),
        (&[Share, Publish, Revoke], "private", false),
        (&[Share, Publish, Unpublish], "shared", true),
        (&[Publish, Unpublish], "private", false),
    ];
    for (actions, expected_visibility, expects_token) in cases {
        for action in [Revoke].iter().chain(actions) {
            apply_action(&scenario, *action).await.expect_ok();
        }
        let map = scenario.get_map().await;
        assert_eq!(map["visibility"], expected_visibility, "{actions:?}");
        assert_eq!(map["shareToken"].is_string(), expects_token, "{actions:?}");
    }
}

#[tokio::test]
async fn concurrent_shares_return_one_link() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let (first, second) = tokio::join!(
        apply_action(&scenario, Action::Share),
        apply_action(&scenario, Action::Share)
    );

    let link = first.expect_ok();
    let token = link["shareToken"].as_str().unwrap();
    assert_eq!(token.len(), 22);
    assert_eq!(link["url"], format!("{}/m/{token}", scenario.server.url));
    assert_eq!(second.expect_ok(), link);
}

#[tokio::test]
async fn sharing_again_does_not_revive_a_revoked_link() {
    let scenario = MapScenario::start(Visibility::Shared).await;
    apply_action(&scenario, Action::Revoke).await.expect_ok();

    apply_action(&scenario, Action::Share).await.expect_ok();

    let revoked_link = format!("/shared/{}", scenario.map.share_token.as_ref().unwrap());
    scenario
        .server
        .guest()
        .get(&revoked_link)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn listings_follow_publishing_at_once() {
    let scenario = MapScenario::start(Visibility::Private).await;

    for (action, expected_count) in [(Action::Publish, 1), (Action::Unpublish, 0)] {
        apply_action(&scenario, action).await.expect_ok();
        let counts = count_listings(&scenario).await;
        assert_eq!(counts, vec![expected_count; counts.len()], "{action:?}");
    }
}

#[tokio::test]
async fn user_can_publish_only_after_becoming_a_creator() {
    let scenario = MapScenario::start(Visibility::Private).await;
    scenario
        .server
        .execute_sql("UPDATE users SET is_creator = false")
        .await;
    apply_action(&scenario, Action::Publish)
        .await
        .expect_error(403, "creator_required");

    let profile = json!({ "displayName": "Inês", "bio": "Porto local.", "acceptsTerms": true });
    scenario.owner.put("/me/creator", profile).await.expect_ok();

    let map = apply_action(&scenario, Action::Publish).await.expect_ok();
    assert_eq!(map["owner"]["displayName"], "Inês");
}

#[tokio::test]
async fn becoming_a_creator_needs_a_name_a_bio_and_the_terms() {
    let server = TestServer::start().await;
    let user = server.create_user("User").await;
    for (field, value) in [
        ("displayName", json!(" ")),
        ("bio", json!(" ")),
        ("acceptsTerms", json!(false)),
    ] {
        let mut body = json!({ "displayName": "Inês", "bio": "A bio.", "acceptsTerms": true });
        body[field] = value;
        let error = user
            .put("/me/creator", body)
            .await
            .expect_error(422, "invalid_input");
        assert_eq!(error["field"], field);
    }
}

#[tokio::test]
async fn publishing_needs_the_visit_confirmation() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let reply = scenario
        .owner
        .put(
            &scenario.build_map_path("/publication"),
            json!({ "hasVisitedPlaces": false }),
        )
        .await;

    assert_eq!(
        reply.expect_error(422, "invalid_input")["field"],
        "hasVisitedPlaces"
    );
}

#[tokio::test]
async fn empty_map_cannot_be_published() {
    let scenario = MapScenario::start(Visibility::Private).await;
    scenario
        .owner
        .delete(&scenario.build_place_path(""))
        .await
        .expect_ok();

    apply_action(&scenario, Action::Publish)
        .await
        .expect_error(422, "map_empty");
}

#[tokio::test]
async fn publishing_needs_a_note_on_every_place() {
    let scenario = MapScenario::start(Visibility::Private).await;
    add_place_without_note(&scenario).await.expect_ok();

    apply_action(&scenario, Action::Publish)
        .await
        .expect_error(422, "note_required");
}

#[tokio::test]
async fn place_without_a_note_cannot_be_added_to_a_public_map() {
    let scenario = MapScenario::start(Visibility::Public).await;

    add_place_without_note(&scenario)
        .await
        .expect_error(422, "note_required");
}

#[tokio::test]
async fn note_of_a_public_place_cannot_be_cleared() {
    let scenario = MapScenario::start(Visibility::Public).await;

    let body = json!({ "version": 1, "name": "First", "lat": 41.1, "lng": -8.6 });
    let reply = scenario
        .owner
        .put(&scenario.build_place_path(""), body)
        .await;

    reply.expect_error(422, "note_required");
}

#[tokio::test]
async fn place_without_a_note_cannot_be_restored_to_a_public_map() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let place = add_place_without_note(&scenario).await.expect_ok();
    let path = format!("/places/{}", place["id"].as_str().unwrap());
    scenario.owner.delete(&path).await.expect_ok();
    apply_action(&scenario, Action::Publish).await.expect_ok();

    let reply = scenario
        .owner
        .post(&format!("{path}/restore"), Value::Null)
        .await;

    reply.expect_error(422, "note_required");
}

#[tokio::test]
async fn publishing_and_a_concurrent_place_without_a_note_do_not_both_succeed() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let (publication, addition) = tokio::join!(
        apply_action(&scenario, Action::Publish),
        add_place_without_note(&scenario)
    );

    let statuses = (publication.status, addition.status);
    assert!(matches!(statuses, (200, 422) | (422, 201)), "{statuses:?}");
}
