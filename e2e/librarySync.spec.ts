import fc from 'fast-check';

import type { MapDetail, MapSummary, Place } from '../src/api/types';
import type { Collection, LibraryChanges, SyncOperation } from '../src/offline/types';
import { expect, signInUser, test, type TestUser } from './support';
import { LibraryDevice } from './support/libraryDevice';
import { findSeededMap } from './support/map';

const DEVICE_COUNT = 3;
const COLLECTIONS: Collection[] = ['savedMaps', 'savedPlaces', 'visits'];

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const collection = fc.constantFrom(...COLLECTIONS);
const step = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constant('toggle'), deviceIndex, collection }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      deviceIndex,
      fault: fc.constantFrom('none', 'none', 'lostPushReply', 'lostPullReply', 'toggleInFlight'),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart'), deviceIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('repeat'), requestIndex: fc.nat() }) },
);

/** Three devices that each toggle one target a collection, and a record of what each had seen. */
class Simulation {
  readonly sentRequests: SyncOperation[][] = [];
  readonly adds: { id: string; collection: Collection }[] = [];
  readonly removes: { id: string; collection: Collection; seenIds: Set<string> }[] = [];
  readonly seenIdsByDevice = Array.from({ length: DEVICE_COUNT }, () => new Set<string>());

  constructor(
    readonly user: TestUser,
    readonly devices: LibraryDevice[],
    readonly map: MapDetail,
  ) {}

  async toggleItem(index: number, collection: Collection) {
    const { library, snapshot } = this.devices[index];
    const [place] = this.map.places;
    const targetId = collection === 'savedMaps' ? this.map.id : place.id;
    if (snapshot.items[collection].has(targetId)) {
      await library.removeItem(collection, targetId);
      const { id } = library.store.queue.listForTarget(collection, targetId).at(-1);
      this.removes.push({ id, collection, seenIds: new Set(this.seenIdsByDevice[index]) });
      return;
    }
    if (collection === 'savedMaps') await library.saveMap(this.map, null);
    if (collection === 'savedPlaces') await library.savePlace(place, null);
    if (collection === 'visits') await library.addVisit(place, null);
    const { id } = library.store.queue.listForTarget(collection, targetId).at(-1);
    this.adds.push({ id, collection });
    this.seenIdsByDevice[index].add(id);
  }

  async syncDevice(index: number, fault = 'none') {
    const device = this.devices[index];
    let shouldToggle = fault === 'toggleInFlight';
    const loseReply = () => {
      device.library.setOnline(false);
      throw new Error('the reply is lost');
    };
    const hasSucceeded = await device.sync({
      afterPush: async (operations) => {
        this.sentRequests.push(operations);
        if (fault === 'lostPushReply') loseReply();
        if (shouldToggle) {
          shouldToggle = false;
          await this.toggleItem(index, device.library.store.queue.listPending()[0].collection);
        }
      },
      afterPull: () => {
        if (fault === 'lostPullReply') loseReply();
        this.sentRequests.flat().forEach(({ id }) => this.seenIdsByDevice[index].add(id));
      },
    });
    if (!fault.startsWith('lost')) expect(hasSucceeded).toBe(true);
    await this.checkServerLibrary();
  }

  /** Checks the server's entries against the operations that it has received so far. */
  async checkServerLibrary() {
    const serverLibrary = await this.user.api.get<LibraryChanges>('/library');
    const receivedIds = new Set(this.sentRequests.flat().map(({ id }) => id));
    for (const collection of COLLECTIONS) {
      const isReceived = (operation) =>
        operation.collection === collection && receivedIds.has(operation.id);
      const adds = this.adds.filter(isReceived);
      const removes = this.removes.filter(isReceived);
      const isPresent = serverLibrary[collection].length === 1;
      if (adds.some(({ id }) => removes.every(({ seenIds }) => !seenIds.has(id)))) {
        expect(isPresent, 'a save that no unsave had seen survives').toBe(true);
      }
      if (removes.some(({ seenIds }) => adds.every(({ id }) => seenIds.has(id)))) {
        expect(isPresent, 'an unsave that had seen every save is final').toBe(false);
      }
    }
  }

  /** Delivers an earlier request again, as a proxy or a retrying network stack can. */
  async repeatRequest(requestIndex: number) {
    const operations = this.sentRequests[requestIndex % this.sentRequests.length];
    if (operations) await this.user.api.post('/library/sync', { operations });
  }
}

test('three devices converge, lose no save and bring nothing back', async ({ api }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const scenario = fc.array(step, { minLength: 15, maxLength: 40 });

  const property = fc.asyncProperty(scenario, async (steps) => {
    const user = await signInUser();
    const devices = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => LibraryDevice.start(user)),
    );
    const simulation = new Simulation(user, devices, map);
    for (const { type, deviceIndex, collection, fault, requestIndex } of steps) {
      if (type === 'toggle') await simulation.toggleItem(deviceIndex, collection);
      if (type === 'sync') await simulation.syncDevice(deviceIndex, fault);
      if (type === 'restart') await devices[deviceIndex].restart();
      if (type === 'repeat') await simulation.repeatRequest(requestIndex);
    }
    for (const index of [0, 1, 2, 0, 1]) await simulation.syncDevice(index);

    const serverLibrary = await user.api.get<LibraryChanges>('/library');
    for (const collection of COLLECTIONS) {
      const isPresent = serverLibrary[collection].length === 1;
      for (const { snapshot } of devices) {
        const states = [...snapshot.items[collection].values()].map(({ syncState }) => syncState);
        expect(states, 'every device equals the server').toEqual(isPresent ? ['synced'] : []);
      }
    }
  });

  await fc.assert(property, { seed: 20_270_111, numRuns: 25, endOnFailure: true });
});

test('a device that holds an old copy does not bring back an unsaved map', async ({
  api,
  user,
}) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const [phone, staleDevice] = [await LibraryDevice.start(user), await LibraryDevice.start(user)];
  await staleDevice.library.saveMap(map, null);
  await staleDevice.sync();
  await phone.sync();
  await phone.library.removeItem('savedMaps', map.id);
  await phone.sync();

  await staleDevice.restart();
  await staleDevice.sync();
  await phone.sync();

  expect([phone, staleDevice].map(({ snapshot }) => snapshot.items.savedMaps.size)).toEqual([0, 0]);
});

async function createSharedMap(owner: TestUser) {
  const { id } = await owner.api.post<MapSummary>('/maps', { title: 'Lisbon', countryCode: 'PT' });
  const body = { name: 'Hello, Kristof', lat: 38.71, lng: -9.15, note: 'A private note' };
  const place = await owner.api.post<Place>(`/maps/${id}/places`, body);
  const { shareToken } = await owner.api.put<{ shareToken: string }>(`/maps/${id}/share`);
  return { map: await owner.api.get<MapDetail>(`/maps/${id}`), place, shareToken };
}

test('a saved map follows its owner’s edits', async ({ user }) => {
  const owner = await signInUser();
  const { map, shareToken } = await createSharedMap(owner);
  const device = await LibraryDevice.start(user);
  await device.library.saveMap(map, shareToken);
  await device.sync();

  await owner.api.post(`/maps/${map.id}/places`, {
    name: 'Copenhagen',
    lat: 38.7,
    lng: -9.1,
    note: '',
  });
  await device.sync();

  const cachedMap = await device.library.readCachedMap(map.id);
  expect(cachedMap.places.map(({ name }) => name)).toEqual(['Hello, Kristof', 'Copenhagen']);
});

test('revoking a link removes its notes from the phone and keeps the visit', async ({ user }) => {
  const owner = await signInUser();
  const { map, place, shareToken } = await createSharedMap(owner);
  const device = await LibraryDevice.start(user);
  await device.library.saveMap(map, shareToken);
  await device.library.addVisit(place, shareToken);
  await device.sync();

  await owner.api.delete(`/maps/${map.id}/share`);
  await device.sync();

  expect([...device.storage.values.values()].join()).not.toContain(place.note);
  expect(device.snapshot.mapCards.get(map.id)).toMatchObject({ isAvailable: false });
  expect(device.snapshot.placeCards.get(place.id)).toMatchObject({ name: place.name, lat: 38.71 });
  expect(device.snapshot.items.savedMaps.size).toBe(1);
});

test('own maps are stored for offline use without being saved', async ({ user }) => {
  const { map } = await createSharedMap(user);
  const device = await LibraryDevice.start(user);

  await device.sync();
  await device.restart();

  expect(await device.library.readCachedMap(map.id)).toMatchObject({ title: 'Lisbon' });
});

test('a sync with no changes is one request', async ({ api, user }) => {
  const device = await LibraryDevice.start(user);
  await device.library.saveMap(await findSeededMap(api, 'Café Guarany'), null);
  await device.sync();
  await device.restart();
  device.requestCount = 0;

  await device.sync();

  expect(device.requestCount).toBe(1);
});
