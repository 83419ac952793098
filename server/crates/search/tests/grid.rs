use fondmap_search::{Cell, CellSize, Point};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

#[test]
fn measures_the_distance_from_lisbon_to_porto() {
    let lisbon = Point {
        lat: 38.7223,
        lng: -9.1393,
    };
    let porto = Point {
        lat: 41.1579,
        lng: -8.6291,
    };
    assert_eq!(
        (lisbon.measure_distance_meters(porto) / 1000.0).round(),
        274.0
    );
}

#[test]
fn cover_of_a_pole_stays_small() {
    let pole = Point {
        lat: 90.0,
        lng: 0.0,
    };
    assert!(Cell::cover_circle(pole, 25_000.0, CellSize::Region).len() <= 4);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, cases: 2000, ..ProptestConfig::default() })]

    #[test]
    fn cover_contains_every_point_within_the_radius(
        lat in prop_oneof![-90.0..=90.0, 89.5..=90.0, Just(-90.0)],
        lng in prop_oneof![-180.0..=180.0, 179.8..=180.0, Just(-180.0)],
        lat_offset in -0.3..0.3_f64,
        lng_offset in -0.6..0.6_f64,
        size in prop_oneof![Just(CellSize::District), Just(CellSize::Region)],
    ) {
        let center = Point { lat, lng };
        let point = Point {
            lat: (lat + lat_offset).clamp(-90.0, 90.0),
            lng: (lng + lng_offset + 180.0).rem_euclid(360.0) - 180.0,
        };
        let radius_meters = center.measure_distance_meters(point) + 1.0;
        let cells = Cell::cover_circle(center, radius_meters, size);
        prop_assert!(cells.contains(&Cell::from_point(point, size)));
    }
}
