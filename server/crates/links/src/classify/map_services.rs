//! Apple Maps, Waze, OpenStreetMap and `geo:` links.

use url::Url;

use super::{UrlParts, apply_query, parse_identifier};
use crate::{
    Link, PlaceLink, PlaceReference, Position, Service,
    location_codes::{decode_geohash, decode_osm_short_link},
};

fn create_page_reference(url_prefix: &str, id: &str) -> Option<PlaceReference> {
    let id = parse_identifier(id)?;
    let url = Url::parse(&format!("{url_prefix}{id}")).ok()?;
    Some(PlaceReference::Page { id, url })
}

pub(super) fn classify_apple(parts: &UrlParts) -> Option<Link> {
    let mut place = PlaceLink::new(Service::AppleMaps);
    if let Some(query) = parts.get_parameter(&["destination", "daddr", "name", "q", "query"]) {
        apply_query(&mut place, &query);
    }
    place.pin = place.pin.or(parts.get_position(&["coordinate", "ll"]));
    place.viewport = parts.get_position(&["sll", "near", "center"]);
    place.address = parts.get_parameter(&["address"]);
    place.reference = match parts.get_path().as_slice() {
        ["p", code] => create_page_reference("https://maps.apple/p/", code),
        _ => ["place-id", "auid"].iter().find_map(|name| {
            create_page_reference(
                &format!("https://maps.apple.com/place?{name}="),
                &parts.get_parameter(&[name])?,
            )
        }),
    };
    place.into_link()
}

pub(super) fn classify_waze(parts: &UrlParts) -> Option<Link> {
    let mut place = PlaceLink::new(Service::Waze);
    apply_query(&mut place, &parts.get_parameter(&["q"]).unwrap_or_default());
    let destination = parts.get_parameter(&["to"]).unwrap_or_default();
    let geohash = match parts.get_path().as_slice() {
        ["ul", segment] => segment.strip_prefix('h').map(str::to_owned),
        _ => parts.get_parameter(&["h"]),
    };
    place.pin = destination
        .strip_prefix("ll.")
        .and_then(Position::parse)
        .or_else(|| parts.get_position(&["ll", "latlng"]))
        .or_else(|| decode_geohash(&geohash?))
        .or(place.pin);
    place.reference = match destination.strip_prefix("place.") {
        Some(id) => create_page_reference("https://www.waze.com/live-map/directions?to=place.", id),
        None => parts
            .get_parameter(&["venue_id", "preview_venue_id"])
            .and_then(|id| {
                create_page_reference("https://www.waze.com/live-map/directions?to=place.w.", &id)
            }),
    };
    place.into_link()
}

pub(super) fn classify_openstreetmap(parts: &UrlParts) -> Option<Link> {
    let mut place = PlaceLink::new(Service::OpenStreetMap);
    place.pin = parts
        .get_parameter(&["mlat"])
        .and_then(|lat| Position::parse_parts(&lat, &parts.get_parameter(&["mlon"])?));
    place.viewport = parts.url.fragment().and_then(|fragment| {
        let mut fields = fragment.strip_prefix("map=")?.split(['/', '&']).skip(1);
        Position::parse_parts(fields.next()?, fields.next()?)
    });
    match parts.get_path().as_slice() {
        ["go", code] if parts.has_parameter("m") => place.pin = decode_osm_short_link(code),
        ["go", code] => place.viewport = decode_osm_short_link(code),
        ["search"] => apply_query(&mut place, &parts.get_parameter(&["query"])?),
        [kind @ ("node" | "way" | "relation"), id, ..] => {
            let id = format!("{kind}/{}", id.parse::<u64>().ok()?);
            let suffix = if *kind == "node" {
                ".json"
            } else {
                "/full.json"
            };
            let url = Url::parse(&format!(
                "https://api.openstreetmap.org/api/0.6/{id}{suffix}"
            ))
            .ok()?;
            place.reference = Some(PlaceReference::Page { id, url });
        }
        _ => {}
    }
    place.into_link()
}

/// RFC 5870, with Android's `q` parameter.
pub(super) fn classify_geo(parts: &UrlParts) -> Option<Link> {
    let mut place = PlaceLink::new(Service::Geo);
    apply_query(&mut place, &parts.get_parameter(&["q"]).unwrap_or_default());
    let path = parts.url.path().split('(').next().unwrap_or_default();
    place.pin = place.pin.or(Position::parse_leading(path));
    place.into_link()
}
