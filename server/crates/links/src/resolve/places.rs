use crate::{
    Link, LinkFetcher, PlaceLink, PlaceReference, ResolveError, Service, SourcePlace, classify_url,
    fetch::fetch_text,
    pages::{google, map_services},
};

/// Completes the place from its service's page. When that fails, the link's own name is kept for
/// geocoding.
pub(super) async fn resolve_place(
    fetcher: &dyn LinkFetcher,
    link: PlaceLink,
) -> Result<SourcePlace, ResolveError> {
    let place = SourcePlace::from(&link);
    let Some(reference) = link.reference.as_ref().filter(|_| place.pin.is_none()) else {
        return Ok(place);
    };
    match fetch_place(fetcher, link.service, reference).await {
        Ok(fetched) => Ok(SourcePlace {
            name: fetched.name.or(place.name),
            address: fetched.address.or(place.address),
            provider_id: place.provider_id,
            ..fetched
        }),
        Err(_) if place.name.is_some() || place.address.is_some() => Ok(place),
        Err(error) => Err(error),
    }
}

async fn fetch_place(
    fetcher: &dyn LinkFetcher,
    service: Service,
    reference: &PlaceReference,
) -> Result<SourcePlace, ResolveError> {
    let query = match reference {
        PlaceReference::GoogleFeature(feature_id) => format!("cid={}", feature_id.cid),
        PlaceReference::GooglePlaceId(place_id) => format!("q=place_id:{place_id}"),
        PlaceReference::Page { id, url } => {
            return fetch_page_place(fetcher, service, id, url.as_str()).await;
        }
    };
    let (_, html) = fetch_text(fetcher, &format!("https://www.google.com/maps?{query}")).await?;
    let page = google::parse_place_page(&html);
    if let Some(place) = page.place {
        return Ok(place);
    }
    let preview_path = page.preview_path.ok_or(ResolveError::Unreadable)?;
    let (_, body) = fetch_text(fetcher, &format!("https://www.google.com{preview_path}")).await?;
    let expected_id = reference
        .get_feature_id()
        .map(|_| reference.format_provider_id(service));
    google::parse_place_preview(&body)
        .filter(|place| {
            expected_id.is_none() || place.provider_id.is_none() || place.provider_id == expected_id
        })
        .ok_or(ResolveError::Unreadable)
}

async fn fetch_page_place(
    fetcher: &dyn LinkFetcher,
    service: Service,
    id: &str,
    url: &str,
) -> Result<SourcePlace, ResolveError> {
    let (final_url, body) = fetch_text(fetcher, url).await?;
    // A short link can redirect to a full one that holds the pin, the name and the address.
    if let Some(Link::Place(target @ PlaceLink { pin: Some(_), .. })) = classify_url(&final_url) {
        return Ok(SourcePlace::from(&target));
    }
    let place = match service {
        Service::AppleMaps => map_services::parse_apple_page(&body),
        Service::Waze => map_services::parse_waze_page(&body),
        _ => map_services::parse_osm_element(&body, id),
    };
    place.ok_or(ResolveError::Unreadable)
}
