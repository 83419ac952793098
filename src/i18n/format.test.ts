import { formatDate } from './format';

const NOW = Date.parse('2027-06-15T12:00:00Z');

test('a date of the current year has no year', () => {
  expect(formatDate('2027-03-04T12:00:00Z', NOW)).toBe('Mar 4');
});

test('a date of an earlier year has its year', () => {
  expect(formatDate('2026-03-04T12:00:00Z', NOW)).toBe('Mar 4, 2026');
});
