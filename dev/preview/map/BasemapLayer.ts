import { GridLayer, type Coords, type DoneCallback } from 'leaflet';

import type { MapColors } from '../../../src/styles/mapColors';
import { MAX_ZOOM } from '../../../src/utils/geo/camera';
import { TILE_SIZE } from '../../../src/utils/geo/mercator';
import type { Basemap, BasemapName } from '../basemap/types';
import { drawTile, STREET_ZOOM } from './drawTile';

const COAST_ZOOM = 7;
const EMPTY_BASEMAP: Basemap = { shapes: [], labels: [] };
const basemapRequests = new Map<BasemapName, Promise<Basemap>>();

/** A file that cannot be loaded, as when the browser is offline, leaves the map blank. */
function loadBasemap(name: BasemapName): Promise<Basemap> {
  const request =
    basemapRequests.get(name) ??
    fetch(`/basemap/${name}.json`)
      .then((response) => response.json() as Promise<Basemap>)
      .catch(() => {
        basemapRequests.delete(name);
        return EMPTY_BASEMAP;
      });
  basemapRequests.set(name, request);
  return request;
}

async function loadZoomLevel(zoom: number): Promise<Basemap> {
  const name = zoom >= STREET_ZOOM ? 'streets' : zoom >= COAST_ZOOM ? 'coasts' : 'world';
  const [{ shapes }, { labels }] = await Promise.all([loadBasemap(name), loadBasemap('world')]);
  return { shapes, labels };
}

/** Draws the files from `basemap/build.ts` on canvas tiles; it contacts no tile server. */
export class BasemapLayer extends GridLayer {
  private readonly colors: MapColors;

  constructor(colors: MapColors) {
    super({ maxZoom: MAX_ZOOM, updateWhenZooming: false });
    this.colors = colors;
  }

  protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
    void loadZoomLevel(tile.z).then((basemap) => {
      const context = canvas.getContext('2d');
      if (context) {
        context.scale(devicePixelRatio, devicePixelRatio);
        drawTile(context, tile, basemap, this.colors);
      }
      done(undefined, canvas);
    });
    return canvas;
  }
}
