//! A latitude and longitude grid whose cells are index terms, so that one GIN scan filters by
//! both text and area.

use std::fmt;

/// The same radius as the server's SQL function `distance_meters`.
const EARTH_RADIUS_METERS: f64 = 6_371_008.8;
const METERS_PER_DEGREE: f64 = EARTH_RADIUS_METERS * std::f64::consts::PI / 180.0;

/// A position in degrees.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Point {
    pub lat: f64,
    pub lng: f64,
}

impl Point {
    /// Returns the great-circle distance to `other`.
    pub fn measure_distance_meters(self, other: Point) -> f64 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let chord = haversine(other.lat - self.lat)
            + self.lat.to_radians().cos()
                * other.lat.to_radians().cos()
                * haversine(other.lng - self.lng);
        2.0 * EARTH_RADIUS_METERS * chord.sqrt().min(1.0).asin()
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord)]
pub enum CellSize {
    /// About 220 m.
    Block,
    /// About 5.5 km.
    District,
    /// About 55 km.
    Region,
}

impl CellSize {
    fn get_degrees(self) -> f64 {
        match self {
            Self::Block => 0.002,
            Self::District => 0.05,
            Self::Region => 0.5,
        }
    }

    fn get_row(self, lat: f64) -> u32 {
        let last_row = (180.0 / self.get_degrees()).round() as u32 - 1;
        (((lat + 90.0) / self.get_degrees()) as u32).min(last_row)
    }

    /// Rows nearer to a pole have fewer columns, which keeps every cell roughly square.
    fn count_columns(self, row: u32) -> i64 {
        let lat = (f64::from(row) + 0.5) * self.get_degrees() - 90.0;
        ((360.0 * lat.to_radians().cos() / self.get_degrees()) as i64).max(1)
    }
}

/// A grid cell. Its `Display` form is a lexeme that no normalised word can equal.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord)]
pub struct Cell {
    size: CellSize,
    row: u32,
    column: i64,
}

impl Cell {
    pub fn from_point(point: Point, size: CellSize) -> Self {
        let row = size.get_row(point.lat);
        let column_count = size.count_columns(row);
        let column = get_unwrapped_column(point.lng, column_count).rem_euclid(column_count);
        Self { size, row, column }
    }

    /// Returns the cells that together contain every point within `radius_meters` of `center`.
    pub fn cover_circle(center: Point, radius_meters: f64, size: CellSize) -> Vec<Self> {
        let lat_radius = radius_meters / METERS_PER_DEGREE;
        let lng_radius = if center.lat.abs() + lat_radius >= 90.0 {
            180.0
        } else {
            (lat_radius.to_radians().sin() / center.lat.to_radians().cos())
                .asin()
                .to_degrees()
        };
        let rows = size.get_row(center.lat - lat_radius)..=size.get_row(center.lat + lat_radius);
        rows.flat_map(|row| {
            let column_count = size.count_columns(row);
            let first = get_unwrapped_column(center.lng - lng_radius, column_count);
            let last = get_unwrapped_column(center.lng + lng_radius, column_count);
            (first..=last.min(first + column_count - 1)).map(move |column| Self {
                size,
                row,
                column: column.rem_euclid(column_count),
            })
        })
        .collect()
    }
}

impl fmt::Display for Cell {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let size = match self.size {
            CellSize::Block => 'b',
            CellSize::District => 'd',
            CellSize::Region => 'r',
        };
        write!(formatter, "@{size}{:x}.{:x}", self.row, self.column)
    }
}

fn get_unwrapped_column(lng: f64, column_count: i64) -> i64 {
    ((lng + 180.0) / 360.0 * column_count as f64).floor() as i64
}
