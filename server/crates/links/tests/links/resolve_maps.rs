use fondmap_links::{Content, FetchError, PlaceList, ResolveError, SourcePlace};
use serde_json::{Value, json};

use crate::support::{MockFetcher, assert_position};

const SHORT_LINK: &str = "https://maps.app.goo.gl/Abc123?g_st=ic";
const PHONE_SHARE: &str = "https://www.google.com/maps/place/Lello,+Porto/data=!4m2!3m1!1s0x1:0x2a";
const LIST_LINK: &str = "https://www.google.com/maps/placelists/list/list1";

fn create_page(title: &str, head: &str) -> String {
    format!(
        "<meta content='{title}' property='og:title'>{head}\
         <script>window.APP_INITIALIZATION_STATE=[[[900.5,14.42,50.08],[0,0,0]]];window.A=1</script>"
    )
}

fn create_generic_page() -> String {
    create_page(
        "Google Maps",
        "<link href='/maps/preview/place?hl=en&amp;pb=1' rel='preload'>",
    )
}

fn create_preview(feature_id: &str) -> String {
    let mut place = vec![Value::Null; 40];
    place[9] = json!([null, null, 41.1468, -8.6148]);
    place[10] = json!(feature_id);
    place[11] = json!("Livraria Lello");
    place[39] = json!("Rua das Carmelitas 144");
    format!(")]}}'\n{}", json!([0, 0, 0, 0, 0, 0, place]))
}

fn create_list(total_count: usize) -> String {
    let entry = json!([
        null,
        [
            null,
            null,
            null,
            null,
            "Cais 1",
            [null, null, 41.14, -8.61],
            ["1", "-1"]
        ],
        "Quay",
        "At dusk"
    ]);
    format!(
        ")]}}'\n{}",
        json!([[0, 0, 0, 0, "Porto", "", 0, 0, [entry], 0, 0, 0, total_count]])
    )
}

async fn resolve_place(fetcher: &MockFetcher, text: &str) -> SourcePlace {
    match fetcher.resolve(text).await {
        Ok(Content::Place(place)) => place,
        result => panic!("expected a place, got {result:?}"),
    }
}

async fn resolve_list(fetcher: &MockFetcher, text: &str) -> PlaceList {
    match fetcher.resolve(text).await {
        Ok(Content::List(list)) => list,
        result => panic!("expected a list, got {result:?}"),
    }
}

#[tokio::test]
async fn follows_a_short_link_with_one_request_and_without_its_share_suffix() {
    let fetcher = MockFetcher::default().with_redirect(
        "goo.gl",
        "https://www.google.com/maps/place/A/data=!3d41.1!4d-8.6",
    );
    assert_position(resolve_place(&fetcher, SHORT_LINK).await.pin, 41.1, -8.6);
    assert_eq!(
        fetcher.get_requested_urls(),
        ["https://maps.app.goo.gl/Abc123"]
    );
}

#[tokio::test]
async fn reads_the_target_of_a_consent_page_without_requesting_it() {
    let consent_url =
        "https://consent.google.cz/ml?continue=https://www.google.cz/maps/place/Lello,%2BPorto";
    let fetcher = MockFetcher::default().with_redirect("goo.gl", consent_url);
    assert_eq!(
        resolve_place(&fetcher, SHORT_LINK).await.name.as_deref(),
        Some("Lello")
    );
    assert_eq!(fetcher.get_requested_urls().len(), 1);
}

#[tokio::test]
async fn classifies_a_short_link_by_its_target() {
    let fetcher = MockFetcher::default()
        .with_redirect("goo.gl", LIST_LINK)
        .with_body("getlist", create_list(1));
    assert_eq!(
        resolve_list(&fetcher, SHORT_LINK).await.title.as_deref(),
        Some("Porto")
    );
}

#[tokio::test]
async fn marks_the_name_from_a_search_page_as_a_web_search() {
    let fetcher = MockFetcher::default()
        .with_redirect(
            "//share.google",
            "https://www.google.com/share.google?q=Abc",
        )
        .with_redirect(
            "/share.google?",
            "https://www.google.com/search?kgmid=/g/1&q=Lello",
        );
    let place = resolve_place(&fetcher, "https://share.google/Abc").await;
    assert_eq!(
        (place.name.as_deref(), place.is_web_search),
        (Some("Lello"), true)
    );
}

#[tokio::test]
async fn does_not_request_a_redirect_target_outside_the_allow_list() {
    let fetcher = MockFetcher::default().with_redirect("goo.gl", "https://example.invalid/");
    assert_eq!(
        fetcher.resolve(SHORT_LINK).await,
        Err(ResolveError::UnsupportedTarget)
    );
    assert_eq!(fetcher.get_requested_urls().len(), 1);
}

#[tokio::test]
async fn does_not_follow_a_page_redirect_outside_the_allow_list() {
    let fetcher = MockFetcher::default().with_redirect("getlist", "http://www.google.com/");
    assert_eq!(
        fetcher.resolve(LIST_LINK).await,
        Err(FetchError::UrlNotAllowed.into())
    );
}

#[tokio::test]
async fn stops_in_a_redirect_loop() {
    let fetcher = MockFetcher::default().with_redirect("goo.gl", SHORT_LINK);
    assert_eq!(
        fetcher.resolve(SHORT_LINK).await,
        Err(FetchError::TooManyRedirects.into())
    );
    assert_eq!(fetcher.get_requested_urls().len(), 5);
}

#[tokio::test]
async fn rejects_a_free_short_link_that_leads_to_a_post() {
    let fetcher =
        MockFetcher::default().with_redirect("goo.gl", "https://www.instagram.com/p/Abc/");
    assert_eq!(
        fetcher.resolve(SHORT_LINK).await,
        Err(ResolveError::UnsupportedTarget)
    );
}

#[tokio::test]
async fn ignores_the_position_of_a_generic_page() {
    for title in ["Google Maps", "Mapy Google"] {
        let fetcher = MockFetcher::default().with_body("cid=42", create_page(title, ""));
        let place = resolve_place(&fetcher, PHONE_SHARE).await;
        assert_eq!(
            (place.name.as_deref(), place.pin, place.viewport),
            (Some("Lello"), None, None)
        );
    }
}

#[tokio::test]
async fn takes_the_position_of_a_page_that_names_the_place() {
    let fetcher =
        MockFetcher::default().with_body("cid=42", create_page("Orloj · Old Town, Prague", ""));
    let place = resolve_place(&fetcher, "https://maps.google.com/?cid=42").await;
    assert_eq!(
        (place.name.as_deref(), place.address.as_deref()),
        (Some("Orloj"), Some("Old Town, Prague"))
    );
    assert_position(place.pin, 50.08, 14.42);
}

#[tokio::test]
async fn reads_the_preview_that_a_generic_page_links_to() {
    let fetcher = MockFetcher::default()
        .with_body("cid=42", create_generic_page())
        .with_body("preview", create_preview("0x1:0x2a"));
    let place = resolve_place(&fetcher, PHONE_SHARE).await;
    assert_eq!(place.name.as_deref(), Some("Livraria Lello"));
    assert_position(place.pin, 41.1468, -8.6148);
}

#[tokio::test]
async fn ignores_the_preview_of_another_place() {
    let fetcher = MockFetcher::default()
        .with_body("cid=42", create_generic_page())
        .with_body("preview", create_preview("0x1:0x2b"));
    assert_eq!(resolve_place(&fetcher, PHONE_SHARE).await.pin, None);
}

#[tokio::test]
async fn fails_for_an_id_without_a_name_when_its_page_is_missing() {
    let result = MockFetcher::default()
        .resolve("https://maps.google.com/?cid=42")
        .await;
    assert_eq!(result, Err(FetchError::Status(404).into()));
}

#[tokio::test]
async fn reads_every_field_of_a_list_entry() {
    let fetcher = MockFetcher::default().with_body("getlist", create_list(1));
    let place = resolve_list(&fetcher, LIST_LINK).await.places.remove(0);
    assert_position(place.pin, 41.14, -8.61);
    let texts = [place.name, place.address, place.note, place.provider_id].map(Option::unwrap);
    assert_eq!(
        texts,
        [
            "Quay",
            "Cais 1",
            "At dusk",
            "google_maps:18446744073709551615"
        ]
    );
}

#[tokio::test]
async fn requests_5000_list_entries_and_reports_a_shortfall() {
    let fetcher = MockFetcher::default().with_body("!4i5000!", create_list(592));
    assert_eq!(resolve_list(&fetcher, LIST_LINK).await.missing_count, 591);
}

#[tokio::test]
async fn reports_a_private_list_as_unreadable() {
    let fetcher = MockFetcher::default().with_body("getlist", ")]}'\n[null,null,[4,\"\"]]");
    assert_eq!(
        fetcher.resolve(LIST_LINK).await,
        Err(ResolveError::Unreadable)
    );
}

#[tokio::test]
async fn downloads_the_export_of_a_custom_map() {
    let fetcher = MockFetcher::default().with_body("/maps/d/kml?mid=m1&forcekml=1", "<kml/>");
    let content = fetcher
        .resolve("https://www.google.com/maps/d/viewer?mid=m1")
        .await;
    assert_eq!(
        content,
        Ok(Content::CustomMap {
            id: "m1".into(),
            file: b"<kml/>".to_vec()
        })
    );
}

#[tokio::test]
async fn reads_an_apple_maps_page() {
    let page = "<meta property='og:title' content='Lello'><meta property='place:location:latitude' content='41.1'>\
                <meta property='place:location:longitude' content='-8.6'>";
    let place = resolve_place(
        &MockFetcher::default().with_body("maps.apple/p/a.1", page),
        "https://maps.apple/p/a.1",
    )
    .await;
    assert_eq!(place.name.as_deref(), Some("Lello"));
    assert_position(place.pin, 41.1, -8.6);
}

#[tokio::test]
async fn reads_a_waze_venue_page() {
    let fetcher = MockFetcher::default().with_body(
        "to=place.w.1.2.3",
        r#"<script>a={"latLng":{"lat":32.05,"lng":34.75}}</script>"#,
    );
    assert_position(
        resolve_place(&fetcher, "https://ul.waze.com/ul?venue_id=1.2.3")
            .await
            .pin,
        32.05,
        34.75,
    );
}

#[tokio::test]
async fn places_an_openstreetmap_way_at_the_mean_of_its_nodes() {
    let reply = json!({"elements": [
        {"type": "node", "id": 7, "lat": 41.0, "lon": -8.0},
        {"type": "node", "id": 8, "lat": 41.2, "lon": -8.2},
        {"type": "way", "id": 7, "tags": {"name": "Park"}},
    ]});
    let place = resolve_place(
        &MockFetcher::default().with_body("way/7/full.json", reply),
        "https://osm.org/way/7",
    )
    .await;
    assert_eq!(place.name.as_deref(), Some("Park"));
    assert_position(place.pin, 41.1, -8.1);
}
