export type AreaKind = 'land' | 'park' | 'water' | 'building';
export type LineKind = 'path' | 'street' | 'avenue' | 'highway';

/** Each ring is a flat list `x0, y0, x1, y1…` in Web Mercator world units. */
export interface Shape {
  kind: AreaKind | LineKind;
  bounds: [minX: number, minY: number, maxX: number, maxY: number];
  rings: number[][];
}

export interface Label {
  text: string;
  x: number;
  y: number;
  minZoom: number;
}

/** The content of one file in `public/basemap/`. */
export interface Basemap {
  shapes: Shape[];
  labels: Label[];
}

/** `world` and `coasts` hold the same countries at a low and a high resolution. */
export type BasemapName = 'world' | 'coasts' | 'streets';
