use fondmap_server::models::map::Visibility;
use futures_util::future::join_all;
use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

const MEGABYTE: usize = 1024 * 1024;
/// The fixtures hold their position and camera under each of these.
const METADATA_MARKERS: [&str; 5] = ["41.1496", "Exif", "FixtureCamera", "ISO6709", "loci"];

async fn upload_media(scenario: &MapScenario, form: Form) -> Reply {
    let path = scenario.build_place_path(&format!("/media/{}", Uuid::new_v4()));
    scenario.owner.put_form(&path, form).await
}

async fn list_media(scenario: &MapScenario) -> Value {
    scenario.get_map().await["places"][0]["media"].take()
}

async fn download_file(scenario: &MapScenario, url: &Value) -> Reply {
    scenario.server.guest().get(url.as_str().unwrap()).await
}

async fn assert_no_metadata(scenario: &MapScenario, url: &Value) {
    let reply = download_file(scenario, url).await;
    assert_eq!(reply.status, 200);
    for marker in METADATA_MARKERS {
        assert!(!reply.text().contains(marker), "{url} contains {marker}");
    }
}

fn pad_fixture(name: &str, byte_count: usize) -> Vec<u8> {
    let mut bytes = read_media_fixture(name);
    bytes.resize(byte_count, 0);
    bytes
}

#[tokio::test]
async fn photo_is_served_upright() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let media = upload_media(&scenario, build_photo_form())
        .await
        .expect_ok();

    assert_eq!(
        json!([media["kind"], media["width"], media["height"]]),
        json!(["photo", 40, 60])
    );
    let image =
        image::load_from_memory(&download_file(&scenario, &media["url"]).await.bytes).unwrap();
    assert_eq!((image.width(), image.height()), (40, 60));
}

#[tokio::test]
async fn served_photo_holds_no_position() {
    let scenario = MapScenario::start(Visibility::Public).await;

    let media = upload_media(&scenario, build_photo_form())
        .await
        .expect_ok();

    assert_no_metadata(&scenario, &media["url"]).await;
    assert_no_metadata(&scenario, &media["thumbnailUrl"]).await;
}

#[tokio::test]
async fn served_video_and_poster_hold_no_position() {
    let scenario = MapScenario::start(Visibility::Public).await;
    for name in ["gps.mp4", "gps.mov", "timed-gps.mp4", "fragmented-gps.mp4"] {
        let media = upload_media(&scenario, build_video_form(name))
            .await
            .expect_ok();

        for field in ["url", "posterUrl", "thumbnailUrl"] {
            assert_no_metadata(&scenario, &media[field]).await;
        }
    }
}

#[tokio::test]
async fn served_avatar_holds_no_position() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let profile = scenario
        .owner
        .put_form("/me/avatar", build_photo_form())
        .await
        .expect_ok();

    assert_no_metadata(&scenario, &profile["avatarUrl"]).await;
}

#[tokio::test]
async fn removed_avatar_is_no_longer_served() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let profile = scenario
        .owner
        .put_form("/me/avatar", build_photo_form())
        .await
        .expect_ok();

    scenario.owner.delete("/me/avatar").await.expect_ok();

    assert_eq!(
        download_file(&scenario, &profile["avatarUrl"]).await.status,
        404
    );
}

#[tokio::test]
async fn video_reports_its_own_size_and_duration() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let media = upload_media(&scenario, build_video_form("gps.mov"))
        .await
        .expect_ok();

    let fields = ["kind", "width", "height", "durationSec"].map(|field| &media[field]);
    assert_eq!(json!(fields), json!(["video", 48, 64, 2.0]));
}

#[tokio::test]
async fn video_is_served_in_ranges() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let media = upload_media(&scenario, build_video_form("gps.mp4"))
        .await
        .expect_ok();

    let request = scenario
        .server
        .guest()
        .build_request(Method::GET, media["url"].as_str().unwrap());
    let reply = send_request(request.header("Range", "bytes=4-7")).await;

    assert_eq!((reply.status, reply.text()), (206, "ftyp".to_owned()));
}

#[tokio::test]
async fn each_invalid_upload_gets_a_specific_error() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let build_fixture_form = |name| build_file_form(read_media_fixture(name));
    let cases = [
        (build_video_form("61-seconds.mp4"), 422, "video_too_long"),
        (
            build_video_form("mpeg4-codec.mp4"),
            415,
            "unsupported_codec",
        ),
        (
            build_fixture_form("72-megapixels.png"),
            422,
            "too_many_pixels",
        ),
        (build_fixture_form("gps.mp4"), 422, "invalid_input"),
        (
            build_file_form(pad_fixture("gps.jpg", 25 * MEGABYTE + 1)),
            413,
            "photo_too_large",
        ),
        (
            build_file_form(pad_fixture("gps.mp4", 200 * MEGABYTE + 1)),
            413,
            "video_too_large",
        ),
        (
            build_file_form(pad_fixture("gps.png", 60)),
            422,
            "corrupt_media",
        ),
        (
            build_file_form(b"%PDF-1.7 renamed to photo.jpg".to_vec()),
            415,
            "unsupported_media",
        ),
    ];
    for (form, expected_status, expected_code) in cases {
        upload_media(&scenario, form)
            .await
            .expect_error(expected_status, expected_code);
    }
    assert_eq!(list_media(&scenario).await, json!([]));
}

#[tokio::test]
async fn video_is_rejected_as_an_avatar() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let reply = scenario
        .owner
        .put_form("/me/avatar", build_video_form("gps.mp4"))
        .await;

    reply.expect_error(415, "unsupported_photo");
}

#[tokio::test]
async fn eleventh_item_is_rejected_under_concurrent_uploads() {
    let scenario = MapScenario::start(Visibility::Private).await;

    let replies = join_all((0..11).map(|_| upload_media(&scenario, build_photo_form()))).await;

    let failures: Vec<_> = replies.iter().filter(|reply| reply.status != 200).collect();
    assert_eq!(failures.len(), 1);
    failures[0].expect_error(422, "too_many_media");
    assert_eq!(
        collect_strings(&list_media(&scenario).await, "id").len(),
        10
    );
}

#[tokio::test]
async fn concurrent_attempts_with_one_id_store_one_item() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let path = scenario.build_place_path(&format!("/media/{}", Uuid::new_v4()));

    let replies =
        join_all((0..3).map(|_| scenario.owner.put_form(&path, build_photo_form()))).await;

    assert_eq!(sort_statuses(&replies), [200; 3]);
    assert_eq!(list_media(&scenario).await, json!([replies[0].expect_ok()]));
}

#[tokio::test]
async fn id_of_another_places_media_is_a_conflict() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let other_place_id = scenario
        .server
        .add_place(&scenario.map, "Other", PORTO)
        .await;
    let media_id = scenario
        .server
        .add_photo(&scenario.map, other_place_id)
        .await;

    let path = scenario.build_place_path(&format!("/media/{media_id}"));
    let reply = scenario.owner.put_form(&path, build_photo_form()).await;

    reply.expect_error(409, "id_conflict");
}

#[tokio::test]
async fn media_is_reordered() {
    let scenario = MapScenario::start(Visibility::Private).await;
    let first = upload_media(&scenario, build_photo_form())
        .await
        .expect_ok();
    let second = upload_media(&scenario, build_photo_form())
        .await
        .expect_ok();

    let body = json!({ "mediaIds": [second["id"], first["id"]] });
    scenario
        .owner
        .put(&scenario.build_place_path("/media-order"), body)
        .await
        .expect_ok();

    assert_eq!(list_media(&scenario).await, json!([second, first]));
}

#[tokio::test]
async fn deleted_media_is_no_longer_served() {
    let scenario = MapScenario::start(Visibility::Public).await;
    let media = upload_media(&scenario, build_photo_form())
        .await
        .expect_ok();

    let path = scenario.build_place_path(&format!("/media/{}", media["id"].as_str().unwrap()));
    scenario.owner.delete(&path).await.expect_ok();

    assert_eq!(download_file(&scenario, &media["url"]).await.status, 404);
}
