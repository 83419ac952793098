//! Web Mercator tiles of 256 pixels, as map views address them.

use std::f64::consts::PI;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::place::Category;

pub const MAX_ZOOM: u32 = 14;

#[derive(Clone, Copy)]
pub struct TileAddress {
    pub zoom: u32,
    pub x: u32,
    pub y: u32,
}

impl TileAddress {
    pub fn new(zoom: u32, x: u32, y: u32) -> ApiResult<Self> {
        if zoom > MAX_ZOOM {
            return Err(ApiError::invalid_field(
                "z",
                format!("must be at most {MAX_ZOOM}"),
            ));
        }
        let max_index = (1 << zoom) - 1;
        for (field, index) in [("x", x), ("y", y)] {
            if index > max_index {
                let requirement = format!("must be at most {max_index} at zoom {zoom}");
                return Err(ApiError::invalid_field(field, requirement));
            }
        }
        Ok(Self { zoom, x, y })
    }

    /// The tile that contains a position, at any `zoom`. Polar positions fall in the edge tiles.
    pub fn from_position(zoom: u32, lat: f64, lng: f64) -> Self {
        let tile_count = f64::from(1 << zoom);
        let to_index = |fraction: f64| (fraction * tile_count).clamp(0.0, tile_count - 1.0) as u32;
        Self {
            zoom,
            x: to_index(lng / 360.0 + 0.5),
            y: to_index(0.5 - lat.to_radians().tan().asinh() / (2.0 * PI)),
        }
    }
}

/// Every public place in the tile is either a pin or counted in exactly one cluster.
#[derive(Default, Serialize, ToSchema)]
pub struct Tile {
    pub pins: Vec<TilePin>,
    pub clusters: Vec<TileCluster>,
}

#[derive(Serialize, ToSchema)]
pub struct TilePin {
    pub id: Uuid,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    pub category: Category,
}

/// Two or more places in one of a tile's 8 by 8 cells, at their centroid.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TileCluster {
    pub lat: f64,
    pub lng: f64,
    pub count: i64,
    /// The root mean square distance of the places from the centroid, in degrees. It tells a
    /// client how far to zoom in to split the cluster.
    pub spread_degrees: f64,
}
