import { i18n } from './instance';
import { formatAge, formatCompactCount } from './socialFormat';

const CREATED_AT = '2026-05-01T12:00:00Z';
const formatMinutes = (minutes) => formatAge(CREATED_AT, Date.parse(CREATED_AT) + minutes * 60_000);

test.each([
  [999, '999'],
  [1_000, '1K'],
  [1_290, '1.2K'],
  [999_999, '999K'],
  [2_500_000, '2.5M'],
])('abbreviates %d as %s', (count, expectedText) => {
  expect(formatCompactCount(count)).toBe(expectedText);
});

test.each([
  [-3, 'Just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [3 * 24 * 60, '3 days ago'],
  [7 * 24 * 60, 'May 1'],
])('formats an age of %d minutes as %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

test('uses the Hebrew dual form', async () => {
  await i18n.changeLanguage('he');
  expect(formatMinutes(120)).toBe('לפני שעתיים');
});
