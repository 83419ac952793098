import { formatDistance, formatTravelDuration } from './travel';

test.each([
  [42, '40 m'],
  [996, '1 km'],
  [1_449, '1.4 km'],
  [27_600, '28 km'],
])('%d meters is %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [5, '~1 min'],
  [3_590, '~1 h'],
  [4_920, '~1 h 20 min'],
  [7_150, '~2 h'],
])('%d seconds is %s', (seconds, expected) => {
  expect(formatTravelDuration(seconds)).toBe(expected);
});
