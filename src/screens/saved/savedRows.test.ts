import { buildPlace } from '../../../test/builders';
import { openTestLibrary } from '../../../test/libraryFixtures';
import { MemoryStorage } from '../../../test/memoryStorage';
import { createRows, listFilterOptions, sortRowsByDistance } from './savedRows';

async function createVisitRows(places) {
  const { library, getSnapshot } = await openTestLibrary(new MemoryStorage(), null);
  for (const place of places) await library.addVisit(buildPlace(place), null);
  return createRows(getSnapshot(), 'visits');
}

test('sorts by distance across the antimeridian', async () => {
  const rows = await createVisitRows([
    { id: 'far', lat: 0, lng: 170 },
    { id: 'near', lat: 0, lng: -179.9 },
    { id: 'farthest', lat: 0, lng: 0 },
  ]);

  const sortedRows = sortRowsByDistance(rows, { lat: 0, lng: 179.9 });

  expect(sortedRows.map(({ item }) => item.targetId)).toEqual(['near', 'far', 'farthest']);
});

test('offers only the countries of the selected continent, most frequent first', async () => {
  const countryCodes = ['ES', 'PT', 'PT', 'JP', null];
  const rows = await createVisitRows(
    countryCodes.map((countryCode, index) => ({ id: `${index}`, countryCode })),
  );
  const [europe] = listFilterOptions(rows, {}, 'continent');

  const options = listFilterOptions(rows, { continent: europe }, 'country');

  expect(options.map(({ value, rowCount }) => [value, rowCount])).toEqual([
    ['PT', 2],
    ['ES', 1],
  ]);
});
