import { findRetainedIndex } from './findRetainedIndex';

const toPlaces = (ids) => [...ids].map((id) => ({ id }));

test.each([
  ['a page is appended', 'abc', 1, 'abcde', 1],
  ['a place is published before it', 'abc', 1, 'xabc', 2],
  ['it and an earlier place are removed', 'abcd', 2, 'bd', 1],
  ['a page is appended while the loading page shows', 'abc', 3, 'abcde', 3],
  ['every later place is removed', 'abc', 1, 'a', 1],
  ['the first page arrives', '', 0, 'abc', 0],
])('keeps the reading position when %s', (_case, previousIds, index, nextIds, expectedIndex) => {
  expect(findRetainedIndex(toPlaces(previousIds), index, toPlaces(nextIds))).toBe(expectedIndex);
});
