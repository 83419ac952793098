import { createFileName } from './fileName';

test.each([
  ['Lisbon Cafés', 'Lisbon-Cafés.kml'],
  ['../a/b: "c"?', 'a-b-c.kml'],
  ['חומוסיות בגליל', 'חומוסיות-בגליל.kml'],
  ['🍰', 'map.kml'],
])('the title %j gives %j', (title, expectedName) => {
  expect(createFileName(title, 'kml')).toBe(expectedName);
});
