use fondmap_links::{
    Link, Position, SourcePlace, find_link,
    pages::{google, instagram, map_services, parse_oembed, tiktok, youtube},
};
use proptest::{
    collection::vec,
    prelude::*,
    sample::select,
    test_runner::{Config, RngSeed},
};

const URL_PREFIXES: &str = "https://www.google.com/maps/ https://www.google.com/maps/place/ \
    https://www.google.com/maps/dir/ https://maps.google.com/?q= https://consent.google.com/ml?continue= \
    https://maps.apple.com/? https://waze.com/ul/h https://osm.org/go/ https://osm.org/ geo: \
    https://www.instagram.com/ https://www.tiktok.com/ https://youtu.be/ https://maps.app.goo.gl/";

const URL_FRAGMENTS: &str = "/ @ , ! ? & = # % %2B %FF + - . ( ) 0 91 -8.6 1e999 NaN data= !3d !4d !4m99999999999999999999 \
    !4m3 !1m2 !2m2 !11m2!2s !1s0x :0x ftid= cid= place_id:ChIJ ll= p reel video way ° N E ' 8CCGMQRM MQRM %2BJJ ש 📍 \u{200f}";

const PAGE_FRAGMENTS: &str = r#"[ ] { } , : " null 0 -1 1e999 "text" )]}' <script> </script> < > &#x0; 📍 APP_INITIALIZATION_STATE=
    ytInitialPlayerResponse= "latLng": "contextJSON": "if_not_gated_logged_out": "elements": <meta/property='og:title'content='a·b'>
    <div/class=Caption> <script/id=__UNIVERSAL_DATA_FOR_REHYDRATION__>"#;

fn generate_text(fragments: &'static str) -> impl Strategy<Value = String> {
    let fragment = select(fragments.split_whitespace().collect::<Vec<_>>()).prop_map(String::from);
    vec(
        prop_oneof![9 => fragment, 1 => any::<char>().prop_map(String::from)],
        0..24,
    )
    .prop_map(|parts| parts.concat())
}

fn is_valid(position: Option<Position>) -> bool {
    position.is_none_or(|position| Position::new(position.lat, position.lng).is_some())
}

proptest! {
    #![proptest_config(Config { cases: 2000, rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Config::default() })]

    #[test]
    fn any_link_yields_valid_positions_or_none(
        prefix in select(URL_PREFIXES.split_whitespace().collect::<Vec<_>>()),
        rest in generate_text(URL_FRAGMENTS),
    ) {
        if let Some(Link::Place(link)) = find_link(&format!("{prefix}{rest}")).map(|shared| shared.link) {
            let place = SourcePlace::from(&link);
            prop_assert!([place.pin, place.viewport, place.position_hint].into_iter().all(is_valid));
        }
    }

    #[test]
    fn any_page_yields_valid_positions_and_clean_text_or_none(body in generate_text(PAGE_FRAGMENTS)) {
        let places = [
            google::parse_place_page(&body).place,
            google::parse_place_preview(&body),
            google::parse_list(&body).and_then(|list| list.places.into_iter().next()),
            map_services::parse_apple_page(&body),
            map_services::parse_waze_page(&body),
            map_services::parse_osm_element(&body, "node/1"),
        ];
        prop_assert!(places.into_iter().flatten().all(|place| is_valid(place.pin)));
        let posts = [instagram::parse_post_page, instagram::parse_embed_page, tiktok::parse_video_page, youtube::parse_watch_page, parse_oembed];
        prop_assert!(posts.iter().filter_map(|parse| parse(&body)).all(|post| !post.text.contains('\0')));
    }

    #[test]
    fn a_written_pin_is_read_back(lat in 0.001..90.0_f64, lng in -180.0..180.0_f64) {
        let Some(Link::Place(place)) = find_link(&format!("https://maps.google.com/?q={lat},{lng}")).map(|shared| shared.link) else {
            return Err(TestCaseError::fail("expected a place"));
        };
        prop_assert_eq!(place.pin, Some(Position { lat, lng }));
    }
}
