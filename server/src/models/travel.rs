//! Travel times estimated from straight-line distance.

use serde::Serialize;
use utoipa::ToSchema;

const MAX_WALKING_METERS: f64 = 2_000.0;
const MAX_DRIVING_METERS: f64 = 500_000.0;
/// The usual ratio of distance by road to distance in a straight line.
const ROUTE_FACTOR: f64 = 1.3;
const WALKING_KILOMETERS_PER_HOUR: f64 = 4.8;
/// A drive as consecutive legs of (length in meters, km/h): town streets, main roads, motorway.
const DRIVING_LEGS: [(f64, f64); 3] = [(8_000.0, 25.0), (32_000.0, 60.0), (f64::INFINITY, 95.0)];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum TravelMode {
    Walking,
    Driving,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TravelTime {
    pub distance_meters: f64,
    /// Null beyond 500 km, where only the distance is meaningful.
    #[schema(required)]
    pub mode: Option<TravelMode>,
    #[schema(required)]
    pub duration_seconds: Option<u32>,
}

pub fn estimate_travel_time(distance_meters: f64) -> TravelTime {
    let route_meters = distance_meters * ROUTE_FACTOR;
    let estimate = if distance_meters <= MAX_WALKING_METERS {
        Some((
            TravelMode::Walking,
            compute_seconds(route_meters, WALKING_KILOMETERS_PER_HOUR),
        ))
    } else if distance_meters <= MAX_DRIVING_METERS {
        Some((TravelMode::Driving, compute_driving_seconds(route_meters)))
    } else {
        None
    };
    TravelTime {
        distance_meters: distance_meters.round(),
        mode: estimate.map(|(mode, _)| mode),
        duration_seconds: estimate.map(|(_, seconds)| seconds.round() as u32),
    }
}

fn compute_driving_seconds(route_meters: f64) -> f64 {
    let mut remaining_meters = route_meters;
    let mut seconds = 0.0;
    for (leg_meters, kilometers_per_hour) in DRIVING_LEGS {
        let meters = remaining_meters.min(leg_meters);
        seconds += compute_seconds(meters, kilometers_per_hour);
        remaining_meters -= meters;
    }
    seconds
}

fn compute_seconds(meters: f64, kilometers_per_hour: f64) -> f64 {
    meters * 3.6 / kilometers_per_hour
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn walks_up_to_two_kilometers() {
        let time = estimate_travel_time(2_000.0);
        assert_eq!(
            (time.mode, time.duration_seconds),
            (Some(TravelMode::Walking), Some(1950))
        );
    }

    #[test]
    fn drives_beyond_two_kilometers() {
        assert_eq!(
            estimate_travel_time(2_001.0).mode,
            Some(TravelMode::Driving)
        );
    }

    #[test]
    fn adds_the_legs_of_a_long_drive() {
        assert_eq!(
            estimate_travel_time(100_000.0).duration_seconds,
            Some(1152 + 1920 + 3411)
        );
    }

    #[test]
    fn gives_only_the_distance_beyond_500_kilometers() {
        let time = estimate_travel_time(500_001.0);
        assert_eq!((time.mode, time.duration_seconds), (None, None));
    }
}
