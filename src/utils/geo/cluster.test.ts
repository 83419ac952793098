import fc from 'fast-check';

import { clusterPoints, findIsolationZoom, findSplitCamera } from './cluster';
import { getWorldSize, getWrappedOffset, projectLatitude, projectLongitude } from './mercator';

const SIZE = { width: 300, height: 500 };

function getPixelDistance(from, to, zoom) {
  const offsetX = getWrappedOffset(projectLongitude(from.lng), projectLongitude(to.lng));
  const offsetY = projectLatitude(from.lat) - projectLatitude(to.lat);
  return Math.hypot(offsetX, offsetY) * getWorldSize(zoom);
}

function createPointPair(pixelDistance, zoom) {
  return [
    { lat: 0, lng: 10 },
    { lat: 0, lng: 10 + (360 * pixelDistance) / getWorldSize(zoom) },
  ];
}

/** Weighted points within a few hundred pixels of each other, often across the antimeridian. */
const denseScene = fc
  .record({
    zoom: fc.integer({ min: 0, max: 200 }).map((tenths) => tenths / 10),
    lng: fc.constantFrom(-8.61, 180),
    offsets: fc.array(fc.tuple(fc.nat(400), fc.nat(400), fc.integer({ min: 1, max: 50 })), {
      maxLength: 150,
      size: 'max',
    }),
  })
  .map(({ zoom, lng, offsets }) => {
    const degreesPerPixel = 360 / getWorldSize(zoom);
    const points = offsets.map(([x, y, count]) => ({
      lat: Math.max(-90, Math.min(90, (y - 200) * degreesPerPixel)),
      lng: ((lng + (x - 200) * degreesPerPixel + 540) % 360) - 180,
      count,
    }));
    return { zoom, points };
  });

describe('clusterPoints', () => {
  test('merges pins 59 pixels apart', () => {
    expect(clusterPoints(createPointPair(59, 12.5), 12.5)).toMatchObject([{ count: 2 }]);
  });

  test('leaves pins 61 pixels apart at their exact coordinates', () => {
    const points = createPointPair(61, 12.5);
    expect(clusterPoints(points, 12.5)).toMatchObject(points);
  });

  test('weights a server cluster by its count', () => {
    const points = [
      { lat: 0, lng: 0, count: 9 },
      { lat: 0, lng: 1 },
    ];
    expect(clusterPoints(points, 3)).toMatchObject([{ count: 10, lng: expect.closeTo(0.1) }]);
  });

  test('merges 179.9 and -179.9 on the antimeridian', () => {
    const points = [
      { lat: -16.8, lng: 179.9 },
      { lat: -16.8, lng: -179.9 },
    ];
    const clusters = clusterPoints(points, 6);
    expect(clusters).toHaveLength(1);
    expect(Math.abs(clusters[0].lng)).toBeCloseTo(180);
  });

  test('leaves no two markers closer than 60 pixels', () => {
    fc.assert(
      fc.property(denseScene, ({ zoom, points }) => {
        const clusters = clusterPoints(points, zoom);
        const distances = clusters.flatMap((cluster, index) =>
          clusters.slice(0, index).map((other) => getPixelDistance(cluster, other, zoom)),
        );
        expect(Math.min(...distances)).toBeGreaterThan(59.999);
      }),
      { seed: 1 },
    );
  });

  test('puts every point in exactly one marker', () => {
    fc.assert(
      fc.property(denseScene, ({ zoom, points }) => {
        const members = clusterPoints(points, zoom).flatMap((cluster) => cluster.members);
        expect(members).toHaveLength(points.length);
        expect(new Set(members).size).toBe(points.length);
      }),
      { seed: 1 },
    );
  });
});

describe('findSplitCamera', () => {
  test('returns a closer camera at which the members split', () => {
    const members = createPointPair(70, 19);
    const camera = findSplitCamera(members, 10, SIZE);
    expect(clusterPoints(members, camera.zoom)).toHaveLength(2);
  });

  test('returns null for identical coordinates', () => {
    const members = Array.from({ length: 32 }, () => ({ lat: 41.14, lng: -8.61 }));
    expect(findSplitCamera(members, 10, SIZE)).toBeNull();
  });
});

describe('findIsolationZoom', () => {
  const [point, neighbor] = createPointPair(70, 14);

  test('zooms in until the point is clear of its neighbour', () => {
    expect(findIsolationZoom(point, [neighbor], 10)).toBe(14);
  });

  test('never zooms out', () => {
    expect(findIsolationZoom(point, [], 16)).toBe(16);
  });

  test('stops at street level for identical coordinates', () => {
    expect(findIsolationZoom(point, [point], 10)).toBe(17.5);
  });
});
