use fondmap_links::{
    FeatureId, Link, PlaceReference, Position, Service, ShortPlusCode, SourcePlace, find_link,
};

use crate::support::{assert_position, parse_link, parse_place_link};

#[test]
fn prefers_the_pin_to_the_viewport() {
    let place = parse_place_link(
        "https://www.google.com/maps/place/Lello/@41.3,-8.9,11z/data=!4m3!8m2!3d41.1468!4d-8.6148",
    );
    assert_position(place.pin, 41.1468, -8.6148);
    assert_position(place.viewport, 41.3, -8.9);
}

#[test]
fn takes_the_last_of_several_pins() {
    let place =
        parse_place_link("google.pt/maps/place/B/data=!8m2!3d10.5!4d20.5!3m4!8m2!3d41.1!4d-8.6");
    assert_position(place.pin, 41.1, -8.6);
}

#[test]
fn reads_the_pin_of_every_notation() {
    for url in [
        "https://www.google.com/maps?q=38.6916,-9.216",
        "https://www.google.com/maps/?q=38.6916,-9.216",
        "https://maps.google.co.il/?q=loc:38.6916,-9.216",
        "https://maps.google.com/?ll=10,10&q=38.6916,+-9.216",
        "https://maps.google.com/?q=Tower@38.6916,-9.216",
        "https://www.google.com/maps/search/?api=1&query=38.6916%2C-9.216",
        "https://www.google.com/maps/place/38%C2%B041'29.8%22N+9%C2%B012'57.6%22W",
        "https://www.google.com/maps/place/38.6916N+9.216W",
        "https://www.google.com/maps/place/8CCGMQRM%2BJJ",
        "https://www.google.com/maps/place/8CCGMQRM%2BJJ2",
        "https://www.google.com/maps/place/T/data=%213d38.6916%214d-9.216",
        "https://www.google.com/maps/dir//38.6916,-9.216/",
        "https://www.google.com/maps/dir/A/B/data=!4m9!4m8!1m3!2m2!1d5!2d6!1m3!2m2!1d-9.216!2d38.6916",
        "https://maps.google.com/maps?saddr=1,2&daddr=3,4+to:38.6916,-9.216",
        "https://consent.google.de/ml?continue=https://www.google.de/maps/place/T/data%3D!3d38.6916!4d-9.216&gl=DE",
        "https://maps.app.goo.gl/?link=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D38.6916%2C-9.216",
        "https://maps.apple.com/place?coordinate=38.6916,-9.216",
        "https://maps.apple.com/directions?destination=38.6916,-9.216",
        "https://ul.waze.com/ul?ll=38.6916%2C-9.216&navigate=yes",
        "https://www.waze.com/live-map/directions?to=ll.38.6916%2C-9.216",
        "https://www.openstreetmap.org/?mlat=38.6916&mlon=-9.216#map=5/40/0",
        "geo:38.6916,-9.216;u=30",
        "geo:1,1?q=38.6916,-9.216(Tower)",
    ] {
        assert_position(parse_place_link(url).pin, 38.6916, -9.216);
    }
}

#[test]
fn decodes_a_waze_geohash() {
    assert_position(
        parse_place_link("https://waze.com/ul/hu4pruydqqvj").pin,
        57.64911,
        10.40744,
    );
}

#[test]
fn treats_an_openstreetmap_short_link_as_a_pin_only_with_a_marker() {
    assert_position(
        parse_place_link("https://osm.org/go/0EEQjE--?m").pin,
        51.51077,
        0.05493,
    );
    assert_eq!(parse_place_link("https://osm.org/go/0EEQjE--").pin, None);
}

#[test]
fn does_not_give_the_destination_the_position_of_the_origin() {
    let place = parse_place_link(
        "https://www.google.com/maps/dir/A/Ribeira/data=!4m6!4m5!1m3!2m2!1d5!2d6!1m0",
    );
    assert_eq!((place.label.as_deref(), place.pin), (Some("Ribeira"), None));
}

#[test]
fn keeps_the_text_of_a_destination_for_geocoding() {
    let place = parse_place_link("https://maps.google.com/?daddr=Rua+das+Flores+12,+Porto");
    assert_eq!(place.label.as_deref(), Some("Rua das Flores 12, Porto"));
}

#[test]
fn reads_a_phone_share_as_a_name_and_feature_id_without_a_position() {
    for url in [
        "https://www.google.com/maps/place/Caf%C3%A9+A%2FB+%2B+C/data=!4m2!3m1!1s0xd2464e2:0x0ab",
        "https://maps.google.com?q=Caf%C3%A9+A%2FB+%2B+C&ftid=0x0d2464e2:0xab",
    ] {
        let place = parse_place_link(url);
        assert_eq!(place.label.as_deref(), Some("Café A/B + C"));
        assert_eq!(
            place.reference,
            FeatureId::new(0xd2464e2, 0xab).map(PlaceReference::GoogleFeature)
        );
        assert_eq!(place.pin, None);
    }
}

#[test]
fn treats_zero_zero_as_no_position() {
    assert_eq!(
        parse_place_link("https://www.google.com/maps/place/Lello/data=!3d0!4d0").pin,
        None
    );
}

#[test]
fn parses_a_cid_above_the_signed_range() {
    let place = parse_place_link("https://maps.google.com/?cid=18446744073709551615");
    assert_eq!(
        place.reference,
        FeatureId::new(0, u64::MAX).map(PlaceReference::GoogleFeature)
    );
}

#[test]
fn gives_one_provider_id_to_every_google_identifier_of_a_place() {
    let provider_ids = [
        "https://maps.google.com/?ftid=0x1:0x2",
        "https://maps.google.com/?cid=2",
        "https://www.google.com/maps/place/?q=place_id:ChIJAQAAAAAAAAARAgAAAAAAAAA",
    ]
    .map(|url| {
        SourcePlace::from(&parse_place_link(url))
            .provider_id
            .unwrap()
    });
    assert_eq!(provider_ids, ["google_maps:2"; 3]);
}

#[test]
fn derives_a_position_hint_from_the_feature_id() {
    let place = SourcePlace::from(&parse_place_link(
        "https://maps.google.com/?q=Lello&ftid=0xd2464e200000001:0x1",
    ));
    let hint = place.position_hint.unwrap();
    assert!(
        (hint.lat - 41.15).abs() < 0.1 && (hint.lng + 8.61).abs() < 0.1,
        "{hint:?} is not in Porto"
    );
    assert_eq!(place.pin, None);
}

#[test]
fn removes_bidirectional_controls_from_a_name() {
    let place = parse_place_link("https://maps.google.com/?q=%E2%80%AD%D7%99%D7%A4%D7%95%E2%80%AC");
    assert_eq!(place.label.as_deref(), Some("יפו"));
}

#[test]
fn keeps_a_company_suffix_with_the_name() {
    let place = SourcePlace::from(&parse_place_link(
        "https://maps.google.com/?q=Acme,+Inc.,+1+Main+St,+Boston",
    ));
    assert_eq!(
        (place.name.as_deref(), place.address.as_deref()),
        (Some("Acme, Inc."), Some("1 Main St, Boston"))
    );
}

#[test]
fn decodes_a_short_plus_code_only_with_a_reference() {
    let place = parse_place_link("https://www.google.com/maps/place/MQRM%2BJJ+Lisbon,+Portugal");
    assert_eq!(place.pin, None);
    let label = place.label.unwrap();
    let code = ShortPlusCode::parse(&label).unwrap();
    assert_eq!(code.locality, "Lisbon, Portugal");
    assert_position(
        code.recover(Position {
            lat: 39.05,
            lng: -8.9,
        }),
        38.6916,
        -9.216,
    );
}

#[test]
fn finds_a_list_id_before_reading_the_viewport() {
    for url in [
        "https://www.google.com/maps/placelists/list/a-B_1",
        "https://www.google.com/maps/@/data=!4m3!11m2!2sa-B_1!3e3",
        "https://www.google.com/maps/@41.1,-8.6,8z/data=!4m2!11m1!2sa-B_1",
    ] {
        assert_eq!(parse_link(url), Link::List { id: "a-B_1".into() });
    }
}

#[test]
fn treats_a_place_opened_from_a_list_as_the_place() {
    let place = parse_place_link(
        "https://www.google.com/maps/place/Lello/data=!11m2!2sabc!3e3!8m2!3d41.1!4d-8.6",
    );
    assert_position(place.pin, 41.1, -8.6);
}

#[test]
fn finds_a_custom_map_id() {
    for url in [
        "https://www.google.com/maps/d/u/1/edit?hl=he&mid=z1.k-2",
        "https://drive.google.com/open?id=z1.k-2",
    ] {
        assert_eq!(
            parse_link(url),
            Link::CustomMap {
                id: "z1.k-2".into()
            }
        );
    }
}

#[test]
fn finds_a_post_id() {
    for (url, expected_service, expected_id) in [
        (
            "https://instagram.com/maya/reel/Ab-c_1/?igsh=x",
            Service::Instagram,
            "Ab-c_1",
        ),
        (
            "https://l.instagram.com/?u=https%3A%2F%2Fyoutu.be%2Fabcdefghijk",
            Service::YouTube,
            "abcdefghijk",
        ),
        (
            "https://m.youtube.com/watch?t=3&v=abcdefghijk",
            Service::YouTube,
            "abcdefghijk",
        ),
        (
            "https://www.tiktok.com/@maya/photo/7400000000000000001",
            Service::TikTok,
            "7400000000000000001",
        ),
        (
            "https://m.tiktok.com/v/7400000000000000001.html",
            Service::TikTok,
            "7400000000000000001",
        ),
    ] {
        let Link::Post(post) = parse_link(url) else {
            panic!("{url} is not a post")
        };
        assert_eq!(
            (post.service, post.id.as_str(), post.short_url),
            (expected_service, expected_id, None)
        );
    }
}

#[test]
fn rejects_links_that_name_no_place_or_post() {
    for url in [
        "https://www.google.com/maps",
        "https://www.google.com/search?q=weather",
        "https://www.google.com/maps?q=91,0",
        "https://google.com.example.com/maps?q=1,2",
        "https://www.instagram.com@example.com/p/abc",
        "https://www.instagram.com/maya/",
        "https://www.instagram.com/reels/audio/1/",
        "https://www.tiktok.com/@maya",
        "https://youtu.be/short",
        "geo:0,0",
    ] {
        assert_eq!(find_link(url), None, "{url}");
    }
}
