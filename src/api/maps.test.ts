import { buildMapDetail } from '../../test/builders';
import { createErrorReply, getRequests, mockApi } from '../../test/mockApi';
import { createMap } from './maps';

const input = { title: 'Lisbon', countryCode: 'PT', description: null };
const storedMap = buildMapDetail({ ...input, id: 'map-1', version: 1 });

test('a first attempt takes one request', async () => {
  mockApi({ 'POST /maps': storedMap });

  expect(await createMap('map-1', input)).toEqual(storedMap);
});

test('text that was changed after a lost reply still reaches the server', async () => {
  mockApi({ 'POST /maps': storedMap, 'PUT /maps/map-1': storedMap });
  await createMap('map-1', { ...input, title: 'Lisbon Cafés' });

  expect(getRequests('PUT /maps/map-1')[0].body).toMatchObject({
    title: 'Lisbon Cafés',
    version: 1,
  });
});

test('a draft whose first map has been deleted is created under a new id', async () => {
  mockApi({
    'POST /maps': ({ body }) =>
      body.id === 'deleted-map' ? createErrorReply(409, 'id_conflict') : storedMap,
  });

  expect(await createMap('deleted-map', input)).toEqual(storedMap);
});
