use fondmap_gazetteer::{Entry, Kind};
use fondmap_search::Point;
use serde::Serialize;
use utoipa::ToSchema;

use crate::models::country::find_country_code;
use crate::models::geo::Coordinates;
use crate::models::place::Category;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum LocationKind {
    /// A city, village, neighbourhood, island or region.
    Locality,
    /// A venue, a sight or any other named object.
    Venue,
    Street,
    Address,
}

/// A suggestion for a place's name, position, address and category.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    /// Unique within a reply.
    pub id: String,
    pub kind: LocationKind,
    /// In the language of the query, where the source has it.
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub address: Option<String>,
    #[schema(required)]
    pub category: Option<Category>,
    #[schema(required)]
    pub country_code: Option<&'static str>,
    /// From the request's position, if it had one.
    #[schema(required)]
    pub distance_meters: Option<f64>,
}

#[derive(Serialize, ToSchema)]
pub struct Locations {
    pub items: Vec<Location>,
}

impl Location {
    pub fn new(mut entry: Entry, name_index: usize, origin: Option<Point>) -> Self {
        Self {
            kind: match entry.kind {
                Kind::Locality => LocationKind::Locality,
                Kind::Venue | Kind::Feature => LocationKind::Venue,
                Kind::Street => LocationKind::Street,
                Kind::Address => LocationKind::Address,
            },
            name: entry.names.swap_remove(name_index),
            lat: entry.point.lat,
            lng: entry.point.lng,
            category: entry.category.as_deref().and_then(Category::parse),
            country_code: find_point_country_code(entry.point),
            distance_meters: origin
                .map(|origin| origin.measure_distance_meters(entry.point).round()),
            address: entry.address,
            id: entry.id,
        }
    }
}

/// A name or address that has been given a position.
#[derive(Clone, Debug, PartialEq)]
pub struct LocatedPlace {
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    pub address: Option<String>,
    pub category: Option<Category>,
    /// The id of the gazetteer entry or public place that matched.
    pub provider_place_id: Option<String>,
    /// From 0 to 1.
    pub confidence: f64,
}

impl LocatedPlace {
    pub fn new(entry: &Entry, name: &str, confidence: f64) -> Self {
        Self {
            name: name.to_owned(),
            lat: entry.point.lat,
            lng: entry.point.lng,
            address: entry.address.clone(),
            category: entry.category.as_deref().and_then(Category::parse),
            provider_place_id: Some(entry.id.clone()),
            confidence: (confidence * 100.0).round() / 100.0,
        }
    }
}

pub fn find_point_country_code(point: Point) -> Option<&'static str> {
    find_country_code(Coordinates::from_degrees(point.lat, point.lng)?)
}
