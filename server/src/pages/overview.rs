//! Lays out a map's places as a diagram of numbered pins, since the page loads no map tiles.

const WIDTH: f64 = 352.0;
const HEIGHT: f64 = 220.0;
const PADDING: f64 = 32.0;
const METERS_PER_DEGREE: f64 = 111_195.0;
/// The scale of a diagram whose places are all at one position.
const MIN_METERS_PER_UNIT: f64 = 0.5;
const MAX_SCALE_LENGTH: f64 = 80.0;
const PIN_DIAMETER: f64 = 25.0;
const SPIRAL_POINT_COUNT: u32 = 2000;
const GOLDEN_ANGLE: f64 = 2.399_963;

/// Positions are in the units of the `viewBox` in `map.html`.
pub struct Overview {
    pub points: Vec<(f64, f64)>,
    pub scale_length: f64,
    pub scale_meters: u64,
}

/// Projects `(lat, lng)` pairs equirectangularly. Returns `None` for fewer than two.
pub fn create_overview(positions: &[(f64, f64)]) -> Option<Overview> {
    let [(_, reference_lng), _, ..] = positions else {
        return None;
    };
    let (center_lat, _) = measure_extent(positions.iter().map(|position| position.0));
    let offsets_meters: Vec<(f64, f64)> = positions
        .iter()
        .map(|(lat, lng)| {
            // Wrapping keeps places on both sides of the antimeridian together.
            let lng_offset = (lng - reference_lng + 180.0).rem_euclid(360.0) - 180.0;
            (
                lng_offset * center_lat.to_radians().cos() * METERS_PER_DEGREE,
                -lat * METERS_PER_DEGREE,
            )
        })
        .collect();
    let (center_x, span_x) = measure_extent(offsets_meters.iter().map(|offset| offset.0));
    let (center_y, span_y) = measure_extent(offsets_meters.iter().map(|offset| offset.1));
    let meters_per_unit = (span_x / (WIDTH - 2.0 * PADDING))
        .max(span_y / (HEIGHT - 2.0 * PADDING))
        .max(MIN_METERS_PER_UNIT);
    let scale_meters = round_down_to_scale_step(MAX_SCALE_LENGTH * meters_per_unit);
    let mut points = Vec::new();
    for (x, y) in offsets_meters {
        let exact_point = (
            WIDTH / 2.0 + (x - center_x) / meters_per_unit,
            HEIGHT / 2.0 + (y - center_y) / meters_per_unit,
        );
        points.push(find_free_point(exact_point, &points));
    }
    Some(Overview {
        points,
        scale_length: (scale_meters / meters_per_unit).round(),
        scale_meters: scale_meters as u64,
    })
}

/// Searches along a sunflower spiral for the nearest point where a pin covers no other pin.
fn find_free_point((exact_x, exact_y): (f64, f64), occupied_points: &[(f64, f64)]) -> (f64, f64) {
    let is_free = |(x, y): &(f64, f64)| {
        occupied_points
            .iter()
            .all(|point| (point.0 - x).hypot(point.1 - y) >= PIN_DIAMETER)
    };
    (0..SPIRAL_POINT_COUNT)
        .map(|index| {
            let (radius, angle) = (
                4.0 * f64::from(index).sqrt(),
                GOLDEN_ANGLE * f64::from(index),
            );
            (
                (exact_x + radius * angle.cos())
                    .clamp(PIN_DIAMETER, WIDTH - PIN_DIAMETER)
                    .round(),
                (exact_y + radius * angle.sin())
                    .clamp(PIN_DIAMETER, HEIGHT - PADDING)
                    .round(),
            )
        })
        .find(is_free)
        .unwrap_or((exact_x.round(), exact_y.round()))
}

/// Returns the centre and the span of `values`.
fn measure_extent(values: impl Iterator<Item = f64> + Clone) -> (f64, f64) {
    let min = values.clone().fold(f64::INFINITY, f64::min);
    let max = values.fold(f64::NEG_INFINITY, f64::max);
    (min.midpoint(max), max - min)
}

/// Rounds down to 1, 2 or 5 times a power of ten.
fn round_down_to_scale_step(meters: f64) -> f64 {
    let power = 10_f64.powi(meters.log10().floor() as i32);
    [5.0 * power, 2.0 * power]
        .into_iter()
        .find(|step| *step <= meters)
        .unwrap_or(power)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn north_is_up() {
        let overview = create_overview(&[(41.0, -8.0), (42.0, -8.0)]).unwrap();
        assert_eq!(overview.points, [(176.0, 188.0), (176.0, 32.0)]);
    }

    #[test]
    fn places_across_the_antimeridian_stay_together() {
        let overview = create_overview(&[(0.0, 179.9), (0.0, -179.9)]).unwrap();
        assert_eq!(overview.points, [(32.0, 110.0), (320.0, 110.0)]);
        assert_eq!(overview.scale_meters, 5_000);
    }

    #[test]
    fn pins_at_one_position_do_not_cover_each_other() {
        let points = create_overview(&[(1.0, 2.0); 20]).unwrap().points;
        for (index, (x, y)) in points.iter().enumerate() {
            for point in &points[..index] {
                assert!((point.0 - x).hypot(point.1 - y) >= PIN_DIAMETER);
            }
        }
    }
}
