use std::sync::LazyLock;

use regex::Regex;
use url::Url;

use super::{UrlParts, apply_query, google_data::DataTokens, parse_identifier};
use crate::{FeatureId, Link, PlaceLink, PlaceReference, Position, Service};

static GOOGLE_DOMAIN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^google\.(?:com|cat|(?:com?\.)?[a-z]{2})$").expect("valid regex")
});

pub(super) fn is_google_domain(host: &str) -> bool {
    GOOGLE_DOMAIN.is_match(host)
}

pub(super) fn classify_google(parts: &UrlParts) -> Option<Link> {
    let host = parts.get_host();
    let is_maps_host = host.strip_prefix("maps.").is_some_and(is_google_domain);
    let is_google_host = is_maps_host || is_google_domain(host);
    match (host, parts.get_path().as_slice()) {
        ("maps.app.goo.gl" | "share.google", [code]) => create_redirect(&format!("{host}/"), code),
        ("goo.gl" | "app.goo.gl", ["maps", code]) => {
            create_redirect(&format!("{host}/maps/"), code)
        }
        ("g.co", ["kgs", code]) => create_redirect("g.co/kgs/", code),
        ("drive.google.com", ["open"]) => create_custom_map(parts, "id"),
        ("mymaps.google.com", _) => create_custom_map(parts, "mid"),
        _ if !is_google_host => None,
        (_, ["share.google"]) => create_redirect(
            "www.google.com/share.google?q=",
            &parts.get_parameter(&["q"])?,
        ),
        (_, ["search"]) => classify_web_search(parts),
        (_, ["maps", "d", ..]) => create_custom_map(parts, "mid"),
        (_, ["maps", "placelists", "list", id, ..]) => Some(Link::List {
            id: parse_identifier(id)?,
        }),
        (_, ["maps", ..]) => classify_maps_page(parts),
        (_, []) if is_maps_host => classify_maps_page(parts),
        _ => None,
    }
}

/// Rebuilds the URL without the share sheet's parameters, with which Google serves a script
/// instead of a redirect.
fn create_redirect(url_prefix: &str, code: &str) -> Option<Link> {
    let code = parse_identifier(code)?;
    let url = Url::parse(&format!("https://{url_prefix}{code}")).ok()?;
    Some(Link::Redirect { code, url })
}

fn create_custom_map(parts: &UrlParts, parameter_name: &str) -> Option<Link> {
    Some(Link::CustomMap {
        id: parse_identifier(&parts.get_parameter(&[parameter_name])?)?,
    })
}

/// A web search counts only when it shows the panel of one entity.
fn classify_web_search(parts: &UrlParts) -> Option<Link> {
    parts.get_parameter(&["kgmid", "ludocid"])?;
    PlaceLink {
        label: parts.get_parameter(&["q"]),
        reference: parse_cid(parts),
        is_web_search: true,
        ..PlaceLink::new(Service::GoogleMaps)
    }
    .into_link()
}

fn classify_maps_page(parts: &UrlParts) -> Option<Link> {
    let data = parts
        .segments
        .iter()
        .find_map(|segment| segment.strip_prefix("data=").map(str::to_owned))
        .or_else(|| parts.get_parameter(&["data"]))
        .unwrap_or_default();
    let tokens: Vec<&str> = data.split('!').collect();
    let tokens = DataTokens(&tokens);

    let is_text = |segment: &&str| !segment.starts_with('@') && !segment.starts_with("data=");
    let text_segments: Vec<&str> = parts
        .segments
        .iter()
        .skip(1)
        .map(String::as_str)
        .take_while(is_text)
        .collect();

    // A place opened from a list carries the list's id too.
    if let Some(id) = tokens
        .find_list_id()
        .filter(|_| text_segments.first() != Some(&"place"))
    {
        return Some(Link::List {
            id: parse_identifier(id)?,
        });
    }

    let mut place = PlaceLink::new(Service::GoogleMaps);
    match text_segments.as_slice() {
        ["dir", stops @ ..] => apply_last_stop(&mut place, stops, tokens),
        [kind, rest @ ..] if matches!(*kind, "place" | "search") => {
            apply_query(&mut place, rest.first().unwrap_or(&""));
            place.pin = tokens.find_pin().or(place.pin);
            place.reference = tokens.find_feature_id().map(PlaceReference::GoogleFeature);
        }
        _ => {}
    }
    apply_parameters(&mut place, parts);
    place.viewport = parts
        .segments
        .iter()
        .find_map(|segment| Position::parse_leading(segment.strip_prefix('@')?))
        .or_else(|| parts.get_position(&["ll", "sll", "center", "viewpoint"]));
    place.into_link()
}

fn apply_last_stop(place: &mut PlaceLink, stops: &[&str], tokens: DataTokens) {
    let Some(stop_index) = stops.iter().rposition(|stop| !matches!(*stop, "" | "''")) else {
        return;
    };
    apply_query(place, stops[stop_index]);
    if let Some(stop) = tokens.find_stop(stop_index) {
        place.pin = place.pin.or(stop.find_stop_pin());
        place.reference = stop.find_feature_id().map(PlaceReference::GoogleFeature);
    }
}

fn apply_parameters(place: &mut PlaceLink, parts: &UrlParts) {
    let mut place_id = parts.get_parameter(&["query_place_id", "destination_place_id"]);
    let query = parts
        .get_parameter(&["destination", "daddr", "query", "q"])
        .unwrap_or_default();
    if let Some(id) = query.strip_prefix("place_id:") {
        place_id = Some(id.to_owned());
    } else if place.label.is_none() && place.pin.is_none() {
        // `daddr` separates the stops of a route with ` to:`.
        apply_query(place, query.rsplit(" to:").next().unwrap_or_default());
    }
    place.reference = place
        .reference
        .take()
        .or_else(|| {
            FeatureId::parse(&parts.get_parameter(&["ftid"])?).map(PlaceReference::GoogleFeature)
        })
        .or_else(|| parse_identifier(&place_id?).map(PlaceReference::GooglePlaceId))
        .or_else(|| parse_cid(parts));
}

fn parse_cid(parts: &UrlParts) -> Option<PlaceReference> {
    let cid = parts.get_parameter(&["cid", "ludocid"])?.parse().ok()?;
    FeatureId::new(0, cid).map(PlaceReference::GoogleFeature)
}
