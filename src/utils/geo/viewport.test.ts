import { filterByViewport, getViewport, getViewportTiles } from './viewport';

const SIZE = { width: 200, height: 200 };

describe('getViewportTiles', () => {
  test('covers both sides of the antimeridian', () => {
    expect(getViewportTiles({ center: { lat: -20, lng: 180 }, zoom: 3, ...SIZE })).toEqual([
      { z: 3, x: 7, y: 4 },
      { z: 3, x: 0, y: 4 },
    ]);
  });

  test('stops at zoom 14', () => {
    expect(getViewportTiles({ center: { lat: 41.146, lng: -8.61 }, zoom: 19, ...SIZE })).toEqual([
      { z: 14, x: 7800, y: 6133 },
    ]);
  });

  test('lists each tile once when the viewport is larger than the world', () => {
    const viewport = { center: { lat: 0, lng: 0 }, zoom: 1, width: 2000, height: 2000 };
    expect(getViewportTiles(viewport)).toHaveLength(4);
  });
});

test('filterByViewport keeps points on both sides of the antimeridian', () => {
  const visiblePoints = [
    { lat: 0, lng: 179.9 },
    { lat: 0, lng: -179.9 },
  ];
  const viewport = { center: { lat: 0, lng: 179.95 }, zoom: 8, ...SIZE };
  expect(filterByViewport([...visiblePoints, { lat: 0, lng: 0 }], viewport)).toEqual(visiblePoints);
});

test('getViewport includes the area under the bottom padding', () => {
  const camera = { center: { lat: 0, lng: 0 }, zoom: 8 };
  const viewport = getViewport(camera, { width: 200, height: 800 }, { top: 0, bottom: 600 });
  const coveredPoint = { lat: -3.5, lng: 0 };
  expect(filterByViewport([coveredPoint, { lat: 1, lng: 0 }], viewport)).toEqual([coveredPoint]);
});
