//! Map tiles, read from the `tile_counts` table that triggers keep current.

use std::collections::BTreeMap;

use sqlx::PgPool;

use crate::models::place::Category;
use crate::models::tile::{MAX_ZOOM, Tile, TileAddress, TileCluster, TilePin};
use crate::models::viewer::Viewer;

/// The level of `places.tile_key`.
const PLACE_KEY_LEVEL: i32 = 16;
/// A tile is divided into 8 by 8 cells, which are the tiles three levels deeper.
const CELL_DEPTH: i32 = 3;
/// A tile with more places than this has clusters.
const MAX_PIN_COUNT: usize = 40;

struct Cell {
    key: i64,
    count: i64,
    lat_sum: f64,
    lng_sum: f64,
    square_sum: f64,
}

impl From<Cell> for TileCluster {
    fn from(cell: Cell) -> Self {
        let round_degrees = |degrees: f64| (degrees * 1e6).round() / 1e6;
        let count = cell.count as f64;
        let (lat, lng) = (cell.lat_sum / count, cell.lng_sum / count);
        let variance = (cell.square_sum / count - lat * lat - lng * lng).max(0.0);
        Self {
            lat: round_degrees(lat),
            lng: round_degrees(lng),
            count: cell.count,
            spread_degrees: round_degrees(variance.sqrt()),
        }
    }
}

pub async fn load_tile(
    pool: &PgPool,
    viewer: &Viewer,
    address: TileAddress,
    category: Option<Category>,
) -> sqlx::Result<Tile> {
    if address.zoom == MAX_ZOOM {
        // `tile_counts` has no level for the cells of this zoom.
        let tile = load_all_pins(pool, viewer, address, category).await?;
        let is_sparse = tile.pins.len() <= MAX_PIN_COUNT;
        return Ok(if is_sparse {
            tile
        } else {
            cluster_pins(tile.pins)
        });
    }

    let zoom = address.zoom as i32;
    let cells = count_cells(pool, viewer, zoom, compute_tile_key(address), category).await?;
    let is_sparse = cells.iter().map(|cell| cell.count as usize).sum::<usize>() <= MAX_PIN_COUNT;
    let (pin_cells, cluster_cells): (Vec<_>, Vec<_>) = cells
        .into_iter()
        .partition(|cell| is_sparse || cell.count == 1);
    let pin_cell_keys: Vec<i64> = pin_cells.iter().map(|cell| cell.key).collect();
    Ok(Tile {
        pins: find_pins(pool, viewer, zoom + CELL_DEPTH, &pin_cell_keys, category).await?,
        clusters: cluster_cells.into_iter().map(TileCluster::from).collect(),
    })
}

/// Returns a tile without clusters, however many places it has.
pub async fn load_all_pins(
    pool: &PgPool,
    viewer: &Viewer,
    address: TileAddress,
    category: Option<Category>,
) -> sqlx::Result<Tile> {
    let keys = [compute_tile_key(address)];
    Ok(Tile {
        pins: find_pins(pool, viewer, address.zoom as i32, &keys, category).await?,
        clusters: Vec::new(),
    })
}

/// Merges the `pins` that share a cell of a tile at [`MAX_ZOOM`].
fn cluster_pins(pins: Vec<TilePin>) -> Tile {
    let mut pins_by_cell: BTreeMap<i64, Vec<TilePin>> = BTreeMap::new();
    for pin in pins {
        let cell = TileAddress::from_position(MAX_ZOOM + CELL_DEPTH as u32, pin.lat, pin.lng);
        pins_by_cell
            .entry(compute_tile_key(cell))
            .or_default()
            .push(pin);
    }
    let mut tile = Tile::default();
    for (key, pins) in pins_by_cell {
        if pins.len() == 1 {
            tile.pins.extend(pins);
            continue;
        }
        let cell = Cell {
            key,
            count: pins.len() as i64,
            lat_sum: pins.iter().map(|pin| pin.lat).sum(),
            lng_sum: pins.iter().map(|pin| pin.lng).sum(),
            square_sum: pins
                .iter()
                .map(|pin| pin.lat.powi(2) + pin.lng.powi(2))
                .sum(),
        };
        tile.clusters.push(cell.into());
    }
    tile
}

/// Interleaves the bits of x and y, as the SQL function `tile_key` does for stored places.
fn compute_tile_key(address: TileAddress) -> i64 {
    let spread_bit = |value: u32, bit: u32| i64::from(value >> bit & 1) << (2 * bit);
    (0..address.zoom)
        .map(|bit| spread_bit(address.x, bit) | spread_bit(address.y, bit) << 1)
        .sum()
}

/// The non-empty cells of a tile. Places of blocked users are subtracted from the stored counts.
async fn count_cells(
    pool: &PgPool,
    viewer: &Viewer,
    zoom: i32,
    tile_key: i64,
    category: Option<Category>,
) -> sqlx::Result<Vec<Cell>> {
    let cell_level = zoom + CELL_DEPTH;
    sqlx::query_as!(
        Cell,
        r#"SELECT key AS "key!", sum(place_count) AS "count!",
               sum(lat_sum) AS "lat_sum!", sum(lng_sum) AS "lng_sum!",
               sum(square_sum) AS "square_sum!"
           FROM (
               SELECT tile_key AS key, category, place_count, lat_sum, lng_sum, square_sum
               FROM tile_counts WHERE level = $2::integer AND tile_key >= $3 AND tile_key < $4
               UNION ALL
               SELECT tile_key >> $5, category, -1, -lat, -lng, -(lat * lat + lng * lng)
               FROM places
               WHERE is_public AND owner_id = ANY(ARRAY(SELECT * FROM blocked_user_ids($1)))
                   AND tile_key >> $5 >= $3 AND tile_key >> $5 < $4
           ) counts
           WHERE $6::category IS NULL OR category = $6
           GROUP BY key HAVING sum(place_count) > 0"#,
        viewer.user_id(),
        cell_level,
        tile_key << (2 * CELL_DEPTH),
        (tile_key + 1) << (2 * CELL_DEPTH),
        2 * (PLACE_KEY_LEVEL - cell_level),
        category as Option<Category>,
    )
    .fetch_all(pool)
    .await
}

/// The public places inside the tiles `keys` of one `level`.
async fn find_pins(
    pool: &PgPool,
    viewer: &Viewer,
    level: i32,
    keys: &[i64],
    category: Option<Category>,
) -> sqlx::Result<Vec<TilePin>> {
    if keys.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        TilePin,
        r#"SELECT id AS "id!", name AS "name!", lat AS "lat!", lng AS "lng!",
               category AS "category!: Category"
           FROM unnest($2::bigint[]) key
           CROSS JOIN LATERAL (
               SELECT id, name, lat, lng, category FROM listed_places($1)
               WHERE tile_key >= key << $3 AND tile_key < (key + 1) << $3
                   AND ($4::category IS NULL OR category = $4)
               OFFSET 0
           ) pins"#,
        viewer.user_id(),
        keys,
        2 * (PLACE_KEY_LEVEL - level),
        category as Option<Category>,
    )
    .fetch_all(pool)
    .await
}
