//! Positions on the Earth. Errors and `Debug` output omit values, which can be a user's location.

use fondmap_search::Point;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

pub const NEARBY_RADIUS_METERS: f64 = 25_000.0;

/// Degrees from -90 to 90.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Latitude(f64);

/// Degrees from -180 to 180.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Longitude(f64);

impl TryFrom<f64> for Latitude {
    type Error = &'static str;

    fn try_from(degrees: f64) -> Result<Self, Self::Error> {
        (degrees.abs() <= 90.0)
            .then_some(Self(degrees))
            .ok_or("must be between -90 and 90")
    }
}

impl TryFrom<f64> for Longitude {
    type Error = &'static str;

    fn try_from(degrees: f64) -> Result<Self, Self::Error> {
        (degrees.abs() <= 180.0)
            .then_some(Self(degrees))
            .ok_or("must be between -180 and 180")
    }
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
pub struct Coordinates {
    lat: Latitude,
    lng: Longitude,
}

impl Coordinates {
    pub fn new(lat: Latitude, lng: Longitude) -> Self {
        Self { lat, lng }
    }

    /// `None` when either value is out of range or not a number.
    pub fn from_degrees(lat: f64, lng: f64) -> Option<Self> {
        Some(Self {
            lat: lat.try_into().ok()?,
            lng: lng.try_into().ok()?,
        })
    }

    /// For requests whose position is optional: both fields or neither.
    pub fn from_optional_fields(
        lat: Option<Latitude>,
        lng: Option<Longitude>,
    ) -> ApiResult<Option<Self>> {
        match (lat, lng) {
            (Some(lat), Some(lng)) => Ok(Some(Self { lat, lng })),
            (None, None) => Ok(None),
            (None, Some(_)) => Err(ApiError::invalid_field("lat", "is required with lng")),
            (Some(_), None) => Err(ApiError::invalid_field("lng", "is required with lat")),
        }
    }

    pub fn lat(self) -> f64 {
        self.lat.0
    }

    pub fn lng(self) -> f64 {
        self.lng.0
    }

    /// Great-circle distance.
    pub fn distance_meters_to(self, other: Self) -> f64 {
        Point::from(self).measure_distance_meters(other.into())
    }
}

impl From<Coordinates> for Point {
    fn from(coordinates: Coordinates) -> Self {
        Self {
            lat: coordinates.lat(),
            lng: coordinates.lng(),
        }
    }
}

impl std::fmt::Debug for Coordinates {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter
            .debug_struct("Coordinates")
            .finish_non_exhaustive()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn measures_across_the_antimeridian() {
        let west = Coordinates::from_degrees(0.0, 179.9).unwrap();
        let east = Coordinates::from_degrees(0.0, -179.9).unwrap();
        assert_eq!(west.distance_meters_to(east).round(), 22_239.0);
    }

    #[test]
    fn rejects_not_a_number() {
        assert!(Coordinates::from_degrees(f64::NAN, 0.0).is_none());
    }
}
