import { fitCamera, MAX_ZOOM, type Camera, type Size } from './camera';
import type { Coordinates } from './coordinates';
import {
  getWorldSize,
  getWrappedOffset,
  projectLatitude,
  projectLongitude,
  TILE_SIZE,
  unprojectPoint,
} from './mercator';

const CLUSTER_RADIUS_PIXELS = 60;
/** Beyond this zoom a phone shows too little of the surroundings to orient the user. */
const STREET_ZOOM = 17.5;
const ISOLATION_MARGIN = 1.15;

/** One place or, with `count`, that many places that the server has already merged. */
export interface ClusterPoint extends Coordinates {
  count?: number;
}

/** One marker, at the weighted centroid of its `members`; `count` is the sum of their weights. */
export interface Cluster<Point extends ClusterPoint> extends Coordinates {
  count: number;
  members: Point[];
}

/** A cluster under construction. Positions are in world units. */
interface Group<Point> {
  x: number;
  y: number;
  count: number;
  members: Point[];
  /** The weighted sums of the offsets from (x, y) of everything merged in the current pass. */
  offsetSumX: number;
  offsetSumY: number;
  /** The next group in the same grid cell. */
  next: Group<Point> | undefined;
}

/**
 * Merges each group into an earlier one that is closer than `radius`, then moves the remaining
 * groups to their centroids. Grid cells are at least two radii wide, so a search reads 4 cells.
 */
function mergeGroups<Point>(groups: Group<Point>[], radius: number): Group<Point>[] {
  const cellCount = Math.max(1, Math.floor(1 / (2 * radius)));
  const squaredRadius = radius * radius;
  const cells = new Map<number, Group<Point>>();
  const remainingGroups: Group<Point>[] = [];

  function findNeighbor({ x, y }: Group<Point>): Group<Point> | undefined {
    const firstColumn = Math.floor(x * cellCount - 0.5) + cellCount;
    const firstRow = Math.floor(y * cellCount - 0.5);
    for (let row = firstRow; row <= firstRow + 1; row++) {
      for (let column = firstColumn; column <= firstColumn + 1; column++) {
        let candidate = cells.get(row * cellCount + (column % cellCount));
        for (; candidate; candidate = candidate.next) {
          const offsetX = getWrappedOffset(candidate.x, x);
          const offsetY = y - candidate.y;
          if (offsetX * offsetX + offsetY * offsetY < squaredRadius) return candidate;
        }
      }
    }
    return undefined;
  }

  for (const group of groups) {
    const neighbor = findNeighbor(group);
    if (neighbor) {
      neighbor.offsetSumX += getWrappedOffset(neighbor.x, group.x) * group.count;
      neighbor.offsetSumY += (group.y - neighbor.y) * group.count;
      neighbor.count += group.count;
      neighbor.members.push(...group.members);
    } else {
      const column = Math.floor(group.x * cellCount) % cellCount;
      const cellKey = Math.floor(group.y * cellCount) * cellCount + column;
      group.next = cells.get(cellKey);
      cells.set(cellKey, group);
      remainingGroups.push(group);
    }
  }

  for (const group of remainingGroups) {
    const x = group.x + group.offsetSumX / group.count;
    group.x = x - Math.floor(x);
    group.y += group.offsetSumY / group.count;
    group.offsetSumX = 0;
    group.offsetSumY = 0;
  }
  return remainingGroups;
}

/**
 * Clusters `points` for one `zoom`. No two results are closer than 60 pixels: moving to a centroid
 * can bring two groups within that radius, so merging repeats until a pass changes nothing.
 * The first member of a cluster is its earliest point in the input.
 */
export function clusterPoints<Point extends ClusterPoint>(
  points: readonly Point[],
  zoom: number,
): Cluster<Point>[] {
  const radius = CLUSTER_RADIUS_PIXELS / getWorldSize(zoom);
  let groups = points.map((point): Group<Point> => ({
    x: projectLongitude(point.lng),
    y: projectLatitude(point.lat),
    count: point.count ?? 1,
    members: [point],
    offsetSumX: 0,
    offsetSumY: 0,
    next: undefined,
  }));
  let previousGroupCount;
  do {
    previousGroupCount = groups.length;
    groups = mergeGroups(groups, radius);
  } while (groups.length < previousGroupCount);

  return groups.map(({ x, y, count, members }) => {
    const { lat, lng } = (members.length === 1 && members[0]) || unprojectPoint(x, y);
    return { lat, lng, count, members };
  });
}

/**
 * Returns a camera closer than `currentZoom` that shows `members` in `size` as two or more
 * markers, or null when they stay one marker at the maximum zoom.
 */
export function findSplitCamera(
  members: readonly ClusterPoint[],
  currentZoom: number,
  size: Size,
): Camera | null {
  const isSplitAt = (zoom: number) => clusterPoints(members, zoom).length > 1;
  if (!isSplitAt(MAX_ZOOM)) return null;
  const camera = fitCamera(members, size, Math.max(STREET_ZOOM, currentZoom));
  let zoom = Math.max(camera.zoom, currentZoom + 1);
  while (zoom < MAX_ZOOM && !isSplitAt(zoom)) zoom += 0.5;
  return { center: camera.center, zoom: Math.min(zoom, MAX_ZOOM) };
}

/**
 * Returns the zoom, from `currentZoom` up to street level, at which `point` is clear of all
 * `otherPoints`. The margin allows for neighbours whose centroid is closer than any of them.
 */
export function findIsolationZoom(
  point: Coordinates,
  otherPoints: readonly Coordinates[],
  currentZoom: number,
): number {
  const x = projectLongitude(point.lng);
  const y = projectLatitude(point.lat);
  const nearestDistance = Math.min(
    ...otherPoints.map(({ lat, lng }) =>
      Math.hypot(getWrappedOffset(x, projectLongitude(lng)), projectLatitude(lat) - y),
    ),
  );
  const zoom = Math.log2(
    (CLUSTER_RADIUS_PIXELS * ISOLATION_MARGIN) / (nearestDistance * TILE_SIZE),
  );
  return Math.max(currentZoom, Math.min(STREET_ZOOM, Math.ceil(zoom * 4) / 4));
}
