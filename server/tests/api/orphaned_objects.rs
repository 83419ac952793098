use fondmap_server::jobs::Job;
use fondmap_server::models::map::Visibility;
use fondmap_server::models::social::ReportTargetKind;
use fondmap_server::moderation_commands::ModerationCommand;
use uuid::Uuid;

use crate::support::*;

/// A photo is stored as a display image and a thumbnail.
const OBJECTS_PER_PHOTO: usize = 2;

/// Returns the path of the new media item.
async fn upload_photo(scenario: &MapScenario) -> String {
    let path = scenario.build_place_path(&format!("/media/{}", Uuid::new_v4()));
    scenario
        .owner
        .put_form(&path, build_photo_form())
        .await
        .expect_ok();
    path
}

async fn run_job(server: &TestServer) {
    Job::DeleteOrphanedObjects.run(&server.state).await.unwrap();
}

async fn run_job_after_grace_period(server: &TestServer) {
    server
        .execute_sql("UPDATE orphan_candidates SET check_after = now()")
        .await;
    run_job(server).await;
}

async fn remove_content(server: &TestServer, kind: ReportTargetKind, id: Uuid) {
    let command = ModerationCommand::RemoveContent { kind, id };
    command.run(&server.pool, &mut Vec::new()).await.unwrap();
}

async fn count_objects(server: &TestServer) -> usize {
    server
        .state
        .object_store
        .list_keys("users/")
        .await
        .unwrap()
        .len()
}

#[tokio::test]
async fn only_the_objects_of_deleted_media_are_removed() {
    let scenario = MapScenario::start(Visibility::Private).await;
    upload_photo(&scenario).await;
    scenario
        .owner
        .delete(&upload_photo(&scenario).await)
        .await
        .expect_ok();

    run_job_after_grace_period(&scenario.server).await;

    assert_eq!(count_objects(&scenario.server).await, OBJECTS_PER_PHOTO);
}

#[tokio::test]
async fn objects_of_an_uncommitted_upload_are_removed_only_after_the_grace_period() {
    let scenario = MapScenario::start(Visibility::Private).await;
    upload_photo(&scenario).await;
    scenario.server.execute_sql("DELETE FROM media").await;

    run_job(&scenario.server).await;
    assert_eq!(count_objects(&scenario.server).await, OBJECTS_PER_PHOTO);

    run_job_after_grace_period(&scenario.server).await;
    assert_eq!(count_objects(&scenario.server).await, 0);
}

#[tokio::test]
async fn replaced_avatar_is_removed() {
    let MapScenario { server, owner, .. } = MapScenario::start(Visibility::Private).await;
    owner
        .put_form("/me/avatar", build_photo_form())
        .await
        .expect_ok();
    run_job_after_grace_period(&server).await;
    let profile = owner
        .put_form("/me/avatar", build_photo_form())
        .await
        .expect_ok();

    run_job_after_grace_period(&server).await;

    assert_eq!(count_objects(&server).await, 1);
    assert_eq!(
        owner
            .get(profile["avatarUrl"].as_str().unwrap())
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn media_of_a_deleted_place_or_map_is_kept_for_28_days() {
    for table in ["places", "maps"] {
        let scenario = MapScenario::start(Visibility::Private).await;
        upload_photo(&scenario).await;
        let server = &scenario.server;

        for (day_count, expected_count) in [(27, OBJECTS_PER_PHOTO), (29, 0)] {
            server
                .execute_sql(format!(
                    "UPDATE {table} SET deleted_at = now() - interval '{day_count} days'"
                ))
                .await;
            run_job(server).await;
            run_job_after_grace_period(server).await;
            assert_eq!(count_objects(server).await, expected_count, "{table}");
        }
    }
}

#[tokio::test]
async fn media_of_a_place_that_the_operator_removes_is_removed() {
    let MapScenario {
        server,
        map,
        place_id,
        ..
    } = MapScenario::start(Visibility::Public).await;
    server.add_photo(&map, place_id).await;

    remove_content(&server, ReportTargetKind::Place, place_id).await;
    run_job_after_grace_period(&server).await;

    assert_eq!(count_objects(&server).await, 0);
}

#[tokio::test]
async fn media_of_a_map_that_the_operator_removes_is_removed() {
    let MapScenario {
        server,
        map,
        place_id,
        ..
    } = MapScenario::start(Visibility::Public).await;
    server.add_photo(&map, place_id).await;

    remove_content(&server, ReportTargetKind::Map, map.id).await;
    run_job_after_grace_period(&server).await;

    assert_eq!(count_objects(&server).await, 0);
}

#[tokio::test]
async fn avatar_that_the_operator_clears_is_removed() {
    let MapScenario { server, owner, .. } = MapScenario::start(Visibility::Public).await;
    owner
        .put_form("/me/avatar", build_photo_form())
        .await
        .expect_ok();
    run_job_after_grace_period(&server).await;

    remove_content(&server, ReportTargetKind::User, owner.id).await;
    run_job_after_grace_period(&server).await;

    assert_eq!(count_objects(&server).await, 0);
}
