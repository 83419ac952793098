import { containsLink, findFondmapLink, formatLink } from './links';

const API_URL = 'https://fondmap.example';
const MAP_ID = '0b8f6f0e-6c1f-4a55-9d0a-3f2f5d1c9e77';

test.each(['תראו https://vm.tiktok.com/a', 'maps.app.goo.gl/a', 'geo:1,2'])(
  'finds a link in %s',
  (text) => {
    expect(containsLink(text)).toBe(true);
  },
);

test('finds no link in plain text', () => {
  expect(containsLink('Lunch at St. John. Or not?')).toBe(false);
});

test.each([
  [`My map: ${API_URL}/m/Ab12.`, { shareToken: 'Ab12' }],
  ['fondmap://m/Ab12', { shareToken: 'Ab12' }],
  [`${API_URL}/maps/${MAP_ID}/page`, { mapId: MAP_ID }],
  ['https://other.example/m/Ab12', null],
])('reads the map of %s', (text, expectedParams) => {
  expect(findFondmapLink(text, API_URL)).toEqual(expectedParams);
});

test('formats the link of a share text without its scheme', () => {
  expect(formatLink('Look\nhttps://www.instagram.com/p/a')).toBe('instagram.com/p/a');
});
