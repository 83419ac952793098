import { buildPlace } from '../../../test/builders';
import { createPlaceSchema, getPlaceValues } from './schemas';

function parsePlace(values, isNoteRequired = false) {
  return createPlaceSchema({ isNoteRequired }).safeParse({
    ...getPlaceValues(buildPlace()),
    ...values,
  });
}

test.each([
  ['', null],
  ['https://example.com/book?a=1', 'https://example.com/book?a=1'],
  ['example.com/book', 'https://example.com/book'],
  ['example.com:8443', 'https://example.com:8443'],
  ['\u200F https://example.com\n', 'https://example.com'],
])('the booking link %j is sent as %j', (bookingUrl, expectedUrl) => {
  expect(parsePlace({ bookingUrl }).data.bookingUrl).toBe(expectedUrl);
});

test.each([
  'http://example.com',
  'javascript:alert(1)',
  'https://user:secret@example.com',
  'call them first',
  'https://',
])('the booking link %j is refused', (bookingUrl) => {
  expect(parsePlace({ bookingUrl }).error.issues).toMatchObject([{ path: ['bookingUrl'] }]);
});

test('an emoji counts as one of a note’s 1,000 characters', () => {
  expect(parsePlace({ note: '🍰'.repeat(1000) }).success).toBe(true);
  expect(parsePlace({ note: '🍰'.repeat(1001) }).success).toBe(false);
});

test('a discount holds up to 60 characters', () => {
  expect(parsePlace({ discountText: 'a'.repeat(60) }).success).toBe(true);
  expect(parsePlace({ discountText: 'a'.repeat(61) }).success).toBe(false);
});

test('only a public map requires a note', () => {
  expect(parsePlace({ note: ' ' }).success).toBe(true);
  expect(parsePlace({ note: ' ' }, true).success).toBe(false);
});
