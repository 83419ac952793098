import { getDistanceMeters, normalizeLongitude, roundCoordinates } from './coordinates';

test('roundCoordinates keeps 3 decimals', () => {
  expect(roundCoordinates({ lat: 41.1457891, lng: -8.6104567 })).toEqual({
    lat: 41.146,
    lng: -8.61,
  });
});

test.each([
  [181, -179],
  [-190, 170],
  [725, 5],
  [180, 180],
  [-8.61, -8.61],
])('normalizeLongitude(%d) is %d', (lng, expected) => {
  expect(normalizeLongitude(lng)).toBe(expected);
});

describe('getDistanceMeters', () => {
  test('Porto is 274 km from Lisbon', () => {
    const meters = getDistanceMeters({ lat: 41.1496, lng: -8.611 }, { lat: 38.7223, lng: -9.1393 });
    expect(Math.round(meters / 1000)).toBe(274);
  });

  test('takes the short way across the antimeridian', () => {
    const meters = getDistanceMeters({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 });
    expect(Math.round(meters / 1000)).toBe(22);
  });

  test('antipodes are half the circumference apart', () => {
    const meters = getDistanceMeters({ lat: 90, lng: 0 }, { lat: -90, lng: 0 });
    expect(Math.round(meters / 1000)).toBe(20015);
  });
});
