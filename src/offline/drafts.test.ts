import AsyncStorage from '@react-native-async-storage/async-storage';

import { DraftStore, rebaseDraft } from './drafts';
import { ScopedStorage } from './scopedStorage';

const draft = { id: 'id-1', baseValues: { title: '' }, values: { title: 'Lisbon' } };

function createStore(accountId = 'account-1') {
  return new DraftStore(AsyncStorage, accountId, 'map.new');
}

test('a draft is read back after a restart', async () => {
  await createStore().write(draft);

  expect(await createStore().read()).toEqual(draft);
});

test('another account does not see the draft', async () => {
  await createStore().write(draft);

  expect(await createStore('account-2').read()).toBeNull();
});

test('deleting the account’s scope deletes its drafts', async () => {
  await createStore().write(draft);
  await new ScopedStorage(AsyncStorage, 'account-1').destroy();

  expect(await createStore().read()).toBeNull();
});

test('a failed read is not taken for an absent draft', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('disk error'));

  await expect(createStore().read()).rejects.toThrow('disk error');
});

test.each([
  ['only the server changed', 'base', 'theirs', { base: 'theirs', value: 'theirs' }],
  ['only the user changed', 'mine', 'base', { base: 'base', value: 'mine' }],
  ['both changed', 'mine', 'theirs', { base: 'base', value: 'mine' }],
  ['both changed alike', 'same', 'same', { base: 'same', value: 'same' }],
])('rebases a field that %s', (_case, value, savedValue, expected) => {
  expect(rebaseDraft({ note: 'base' }, { note: value }, { note: savedValue })).toEqual({
    baseValues: { note: expected.base },
    values: { note: expected.value },
  });
});
