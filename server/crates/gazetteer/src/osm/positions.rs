use fondmap_search::Point;

/// Latitude and longitude in units of 10⁻⁷ degrees.
pub type Position = (i32, i32);

/// Marks a node that the extract refers to but does not contain.
const MISSING_POSITION: Position = (i32::MAX, i32::MAX);

/// The positions of a fixed set of nodes.
pub struct NodePositions {
    sorted_ids: Vec<i64>,
    positions: Vec<Position>,
}

impl NodePositions {
    pub fn new(mut ids: Vec<i64>) -> Self {
        ids.sort_unstable();
        ids.dedup();
        ids.shrink_to_fit();
        Self {
            positions: vec![MISSING_POSITION; ids.len()],
            sorted_ids: ids,
        }
    }

    /// Returns the sorted ids and the position of each, for the caller to fill.
    pub fn split(&mut self) -> (&[i64], &mut [Position]) {
        (&self.sorted_ids, &mut self.positions)
    }

    /// Returns the positions of those nodes that the extract contains.
    pub fn list_points(&self, node_ids: &[i64]) -> Vec<Point> {
        node_ids
            .iter()
            .filter_map(|id| {
                convert_to_point(self.positions[self.sorted_ids.binary_search(id).ok()?])
            })
            .collect()
    }
}

/// Returns the mean of `points`, or `None` if there are none.
pub fn find_center(points: &[Point]) -> Option<Point> {
    // Longitudes are averaged as offsets from the first, which holds across the antimeridian.
    let first_lng = points.first()?.lng;
    let count = points.len() as f64;
    let lng_offset_sum: f64 = points
        .iter()
        .map(|point| wrap_lng(point.lng - first_lng))
        .sum();
    let round = |degrees: f64| (degrees * 1e7).round() / 1e7;
    Some(Point {
        lat: round(points.iter().map(|point| point.lat).sum::<f64>() / count),
        lng: round(wrap_lng(first_lng + lng_offset_sum / count)),
    })
}

/// Returns `None` for a position that is not on Earth.
pub fn convert_to_point((lat, lng): Position) -> Option<Point> {
    let point = Point {
        lat: f64::from(lat) / 1e7,
        lng: f64::from(lng) / 1e7,
    };
    (point.lat.abs() <= 90.0 && point.lng.abs() <= 180.0).then_some(point)
}

fn wrap_lng(degrees: f64) -> f64 {
    (degrees + 180.0).rem_euclid(360.0) - 180.0
}
