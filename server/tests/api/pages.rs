use fondmap_server::models::map::Visibility;
use regex::Regex;
use reqwest::Method;
use serde_json::json;

use crate::support::*;

fn build_share_path(scenario: &MapScenario, query: &str) -> String {
    format!("/m/{}{query}", scenario.map.share_token.as_ref().unwrap())
}

async fn get_shared_page(scenario: &MapScenario, query: &str) -> Reply {
    scenario
        .server
        .guest()
        .get(&build_share_path(scenario, query))
        .await
}

fn find_first_capture(html: &str, pattern: &str) -> String {
    Regex::new(pattern).unwrap().captures(html).expect(pattern)[1].to_owned()
}

#[tokio::test]
async fn shared_page_shows_notes_directions_booking_and_the_app_link() {
    let scenario = MapScenario::start(Visibility::Shared).await;
    let mut place = build_place("Second", (38.7, -9.1));
    place["bookingUrl"] = json!("https://example.com/book");
    place["discountText"] = json!("10% off");
    scenario.server.add_places(&scenario.map, [place]).await;

    let html = get_shared_page(&scenario, "").await.text();

    let app_link = format!(r#"href="fondmap:/{}""#, build_share_path(&scenario, ""));
    for expected in [
        r#"<meta property="og:title" content="Test map">"#,
        "Portugal · 2 places",
        "A note on Second.",
        "destination=38.7%2C-9.1",
        r#"href="https://example.com/book""#,
        "10% off",
        &app_link,
    ] {
        assert!(html.contains(expected), "{expected}");
    }
}

#[tokio::test]
async fn shared_page_keeps_its_link_from_referrers_indexes_and_caches() {
    let scenario = MapScenario::start(Visibility::Shared).await;

    let headers = get_shared_page(&scenario, "").await.headers;

    assert_eq!(headers["referrer-policy"], "no-referrer");
    assert_eq!(headers["x-robots-tag"], "noindex");
    assert_eq!(headers["cache-control"], "no-store");
}

#[tokio::test]
async fn content_security_policy_allows_no_script() {
    let scenario = MapScenario::start(Visibility::Shared).await;

    let headers = get_shared_page(&scenario, "").await.headers;

    let policy = headers["content-security-policy"].to_str().unwrap();
    assert!(policy.starts_with("default-src 'none';"));
    assert!(!policy.contains("script-src") && !policy.contains("unsafe"));
}

#[tokio::test]
async fn link_authorises_the_images_of_its_page_until_it_is_revoked() {
    let scenario = MapScenario::start(Visibility::Shared).await;
    scenario
        .server
        .add_photo(&scenario.map, scenario.place_id)
        .await;
    let html = get_shared_page(&scenario, "").await.text();
    let image_url = find_first_capture(&html, r#"og:image" content="([^"]+)""#);
    assert_eq!(scenario.server.guest().get(&image_url).await.status, 200);

    scenario
        .owner
        .delete(&scenario.build_map_path("/share"))
        .await
        .expect_ok();

    assert_eq!(scenario.server.guest().get(&image_url).await.status, 404);
}

#[tokio::test]
async fn revoked_link_shows_the_same_page_as_an_unknown_one() {
    let scenario = MapScenario::start(Visibility::Shared).await;
    scenario
        .owner
        .delete(&scenario.build_map_path("/share"))
        .await
        .expect_ok();

    let reply = get_shared_page(&scenario, "").await;

    assert_eq!(reply.status, 404);
    assert!(reply.text().contains("<h1>Map not available</h1>"));
    assert_eq!(
        reply.text(),
        scenario.server.guest().get("/m/unknown").await.text()
    );
}

#[tokio::test]
async fn public_page_is_indexable_and_omits_the_share_token() {
    let scenario = MapScenario::start(Visibility::Public).await;
    scenario
        .server
        .add_photo(&scenario.map, scenario.place_id)
        .await;
    let link = scenario
        .owner
        .put(&scenario.build_map_path("/share"), json!(null))
        .await
        .expect_ok();

    let reply = scenario.owner.get(&scenario.build_map_path("/page")).await;

    assert_eq!(reply.headers["x-robots-tag"], "all");
    assert!(reply.text().contains("A note on First."));
    assert!(!reply.text().contains(link["shareToken"].as_str().unwrap()));
}

#[tokio::test]
async fn markup_in_any_text_stays_text() {
    let text = r#"=1+1"'><script>x</script>"#;
    let server = TestServer::start().await;
    let owner = server.create_creator(text).await;
    let map = server.create_map(&owner, Visibility::Public).await;
    let edit = json!({ "version": 1, "title": text, "description": text, "countryCode": "PT" });
    owner
        .put(&format!("/maps/{}", map.id), edit)
        .await
        .expect_ok();
    let place = json!({
        "name": text, "lat": 1, "lng": 2, "note": text, "address": text, "discountText": text,
        "bookingUrl": format!("https://example.com/#{text}"),
    });
    server.add_places(&map, [place.clone(), place]).await;

    let html = server
        .guest()
        .get(&format!("/maps/{}/page", map.id))
        .await
        .text();

    assert!(html.contains("=1+1&#34;&#39;&#62;&#60;script&#62;x&#60;/script&#62;"));
    assert!(!html.contains("<script") && !html.contains("=1+1\""));
}

#[tokio::test]
async fn language_follows_the_query_and_then_the_browser() {
    let scenario = MapScenario::start(Visibility::Shared).await;
    let cases = [
        ("", "he-IL,he;q=0.9,en;q=0.8", r#"lang="he" dir="rtl""#),
        ("", "iw", r#"lang="he" dir="rtl""#),
        ("", "fr,en;q=0.5,he;q=0.8", r#"lang="he" dir="rtl""#),
        ("", "fr", r#"lang="en" dir="ltr""#),
        ("?lang=en", "he", r#"lang="en" dir="ltr""#),
    ];
    for (query, accepted_languages, expected_attributes) in cases {
        let request = scenario
            .server
            .guest()
            .build_request(Method::GET, &build_share_path(&scenario, query));
        let html = send_request(request.header("Accept-Language", accepted_languages))
            .await
            .text();
        assert_eq!(
            find_first_capture(&html, "<html ([^>]+)>"),
            expected_attributes
        );
    }
}

#[tokio::test]
async fn long_map_continues_on_the_next_page() {
    let scenario = MapScenario::start(Visibility::Shared).await;
    let places = (2..=51).map(|number| build_place(&format!("Place {number}"), PORTO));
    scenario.server.add_places(&scenario.map, places).await;

    let first_page = get_shared_page(&scenario, "").await.text();
    let second_page = get_shared_page(&scenario, "?page=2").await.text();

    assert_eq!(first_page.matches("<article").count(), 50);
    assert!(first_page.contains(r#"rel="next" href="?page=2"#));
    assert_eq!(second_page.matches("<article").count(), 1);
    assert!(second_page.contains(r#"id="place-51""#));
}

#[tokio::test]
async fn fonts_of_the_style_sheet_are_served_from_the_apps_packages() {
    let server = TestServer::start_with(
        |variables| {
            variables.set("PAGE_FONT_DIRECTORY", "../node_modules/@expo-google-fonts");
        },
        |_| {},
    )
    .await;
    let style_sheet = server.guest().get("/assets/page.css").await.text();

    let pattern = Regex::new(r"/assets/\w+\.ttf").unwrap();
    let paths: Vec<_> = pattern.find_iter(&style_sheet).collect();

    assert_eq!(paths.len(), 4);
    for path in paths {
        assert_eq!(server.guest().get(path.as_str()).await.status, 200);
    }
}

#[tokio::test]
async fn association_files_name_the_configured_app() {
    let fingerprint = ["AB"; 32].join(":");
    let server = TestServer::start_with(
        |variables| {
            variables.set("APPLE_TEAM_ID", "TEAM123456").set(
                "ANDROID_CERTIFICATE_FINGERPRINTS",
                fingerprint.to_lowercase(),
            );
        },
        |_| {},
    )
    .await;

    let apple = server
        .guest()
        .get("/.well-known/apple-app-site-association")
        .await
        .expect_ok();
    let android = server
        .guest()
        .get("/.well-known/assetlinks.json")
        .await
        .expect_ok();

    let expected_details = json!([{
        "appIDs": ["TEAM123456.app.fondmap"],
        "components": [{ "/": "/m/*" }, { "/": "/maps/*/page" }],
    }]);
    assert_eq!(apple["applinks"]["details"], expected_details);
    let expected_target = json!({
        "namespace": "android_app",
        "package_name": "app.fondmap",
        "sha256_cert_fingerprints": [fingerprint],
    });
    assert_eq!(android[0]["target"], expected_target);
}
