import type { MapColors } from '../../../src/styles/mapColors';
import { getWorldSize, TILE_SIZE } from '../../../src/utils/geo/mercator';
import type { TileAddress } from '../../../src/utils/geo/viewport';
import type { Basemap, LineKind, Shape } from '../basemap/types';

/** From this zoom Natural Earth's coasts are too coarse: they would put harbours in the sea. */
export const STREET_ZOOM = 12;
const LAST_LABEL_ZOOM = 13;
/** Shapes and labels that are this many pixels outside a tile can still reach into it. */
const TILE_MARGIN = 80;
const GRID_SPACING = 64;

/** In drawing order; `width` is in pixels at zoom 15. */
const LINE_STYLES: { kind: LineKind; width: number; minZoom: number }[] = [
  { kind: 'path', width: 1, minZoom: 15 },
  { kind: 'street', width: 2.6, minZoom: 13 },
  { kind: 'avenue', width: 4.6, minZoom: STREET_ZOOM },
  { kind: 'highway', width: 5.5, minZoom: STREET_ZOOM },
];

/** Draws the shapes and labels of `basemap` that touch one tile. */
export function drawTile(
  context: CanvasRenderingContext2D,
  tile: TileAddress,
  basemap: Basemap,
  colors: MapColors,
) {
  const worldSize = getWorldSize(tile.z);
  const toTileX = (x: number) => x * worldSize - tile.x * TILE_SIZE;
  const toTileY = (y: number) => y * worldSize - tile.y * TILE_SIZE;
  const isNearTile = ([minX, minY, maxX, maxY]: Shape['bounds']) =>
    Math.min(toTileX(maxX), toTileY(maxY)) > -TILE_MARGIN &&
    Math.max(toTileX(minX), toTileY(minY)) < TILE_SIZE + TILE_MARGIN;
  const shapes = basemap.shapes.filter((shape) => isNearTile(shape.bounds));

  function drawShapes(kind: Shape['kind'], fill?: string, stroke?: string, strokeWidth = 1) {
    context.fillStyle = fill ?? colors.land;
    context.strokeStyle = stroke ?? colors.land;
    context.lineWidth = strokeWidth;
    for (const { rings } of shapes.filter((shape) => shape.kind === kind)) {
      context.beginPath();
      for (const ring of rings) {
        for (let index = 0; index < ring.length; index += 2) {
          const x = toTileX(ring[index] ?? 0);
          const y = toTileY(ring[index + 1] ?? 0);
          if (index === 0) context.moveTo(x, y);
          else context.lineTo(x, y);
        }
      }
      if (fill) context.fill('evenodd');
      if (stroke) context.stroke();
    }
  }

  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = tile.z < STREET_ZOOM ? colors.water : colors.land;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  if (tile.z >= STREET_ZOOM && shapes.length === 0) {
    // Without streets, a grid shows that the map pans and zooms.
    context.fillStyle = colors.building;
    for (let offset = 0; offset < TILE_SIZE; offset += GRID_SPACING) {
      context.fillRect(offset, 0, 1, TILE_SIZE);
      context.fillRect(0, offset, TILE_SIZE, 1);
    }
  }
  drawShapes('land', colors.land, colors.border, 0.6);
  drawShapes('park', colors.park);
  drawShapes('water', colors.water);
  if (tile.z >= 14) drawShapes('building', colors.building);
  for (const { kind, width, minZoom } of LINE_STYLES) {
    const color = kind === 'highway' ? colors.highway : colors.road;
    if (tile.z >= minZoom) drawShapes(kind, undefined, color, width * 1.6 ** (tile.z - 15));
  }

  if (tile.z > LAST_LABEL_ZOOM) return;
  context.font = '500 12px sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = colors.label;
  context.strokeStyle = colors.labelOutline;
  context.lineWidth = 3;
  for (const { text, x, y, minZoom } of basemap.labels) {
    if (minZoom > tile.z || !isNearTile([x, y, x, y])) continue;
    context.strokeText(text, toTileX(x), toTileY(y));
    context.fillText(text, toTileX(x), toTileY(y));
  }
}
