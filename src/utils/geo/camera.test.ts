import fc from 'fast-check';

import { fitCamera, getRegionCamera } from './camera';
import { filterByViewport } from './viewport';

const SIZE = { width: 390, height: 600 };

describe('getRegionCamera', () => {
  const region = { latitude: -41, longitude: 174, latitudeDelta: 50, longitudeDelta: 45 };

  test('45 degrees across 256 pixels is zoom 3', () => {
    expect(getRegionCamera(region, 256).zoom).toBe(3);
  });

  test('a negative longitudeDelta across the antimeridian gives the same camera', () => {
    expect(getRegionCamera({ ...region, longitudeDelta: -315 }, 256)).toEqual(
      getRegionCamera(region, 256),
    );
  });
});

describe('fitCamera', () => {
  test('fits 179.9 and -179.9 around the antimeridian', () => {
    const points = [
      { lat: -16.8, lng: 179.9 },
      { lat: -16.8, lng: -179.9 },
    ];
    const camera = fitCamera(points, SIZE, 16);
    expect(Math.abs(camera.center.lng)).toBeCloseTo(180);
    expect(camera.zoom).toBeGreaterThan(11);
  });

  test('centres a single point at maxZoom', () => {
    const camera = fitCamera([{ lat: 41.14, lng: -8.61 }], SIZE, 16);
    expect(camera.zoom).toBe(16);
    expect(camera.center.lat).toBeCloseTo(41.14);
    expect(camera.center.lng).toBeCloseTo(-8.61);
  });

  test('shows every point', () => {
    const point = fc.record({
      lat: fc.double({ min: -40, max: 40, noNaN: true }),
      lng: fc.oneof(
        fc.double({ min: 130, max: 180, noNaN: true }),
        fc.double({ min: -180, max: -130, noNaN: true }),
      ),
    });
    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), (points) => {
        const viewport = { ...fitCamera(points, SIZE, 16), width: 391, height: 601 };
        expect(filterByViewport(points, viewport)).toEqual(points);
      }),
      { seed: 1 },
    );
  });
});
