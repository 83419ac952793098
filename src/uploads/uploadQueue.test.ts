import { createFakeMedia } from '../../test/fakeServices';
import { prepareUpload } from './prepareUpload';
import { UploadQueue } from './uploadQueue';

const photo = { kind: 'photo', uri: 'file:///photo.heic', durationSec: null };

function createQueue(send = jest.fn(async () => undefined), media = createFakeMedia()) {
  let nextId = 1;
  const options = {
    createId: () => `media-${nextId++}`,
    prepare: (picked) => prepareUpload(media, picked),
    send,
    revoke: jest.fn(),
    onError: jest.fn(),
  };
  const listSentIds = () => send.mock.calls.map(([upload]) => upload.mediaId);
  return { queue: new UploadQueue(options), listSentIds, ...options };
}

function createStalledSend() {
  return jest.fn(
    (_upload, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

test('items are sent in the chosen order and then leave the queue', async () => {
  const { queue, listSentIds } = createQueue();
  queue.add('place-1', [photo, photo], { isHeld: false });
  await flushPromises();

  expect(listSentIds()).toEqual(['media-1', 'media-2']);
  expect(queue.getSnapshot()).toEqual([]);
});

test('a draft’s items wait until its place is stored', async () => {
  const { queue, send } = createQueue();
  queue.add('draft-1', [photo], { isHeld: true });
  await flushPromises();
  expect(send).not.toHaveBeenCalled();

  queue.release('draft-1', 'place-1');
  await flushPromises();
  expect(send.mock.calls[0][0].placeId).toBe('place-1');
});

test('a failure blocks no later item, and its retry keeps its id', async () => {
  const { queue, listSentIds } = createQueue(jest.fn().mockRejectedValueOnce(new Error('reset')));
  queue.add('place-1', [photo, photo], { isHeld: false });
  await flushPromises();
  queue.retry(({ mediaId }) => mediaId === 'media-1');
  await flushPromises();

  expect(listSentIds()).toEqual(['media-1', 'media-2', 'media-1']);
});

test('cancelling a transfer revokes it and reports no error', async () => {
  const { queue, revoke, onError } = createQueue(createStalledSend());
  queue.add('place-1', [photo], { isHeld: false });
  await flushPromises();
  queue.cancel(() => true);
  await flushPromises();

  expect(revoke).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});

test('nothing more is sent after the queue is cleared', async () => {
  const { queue, listSentIds } = createQueue(createStalledSend());
  queue.add('place-1', [photo, photo], { isHeld: false });
  await flushPromises();
  queue.clear();
  await flushPromises();

  expect(listSentIds()).toEqual(['media-1']);
});

test.each([
  [61, 1, 'video_too_long'],
  [10, 200 * 1024 * 1024 + 1, 'video_too_large'],
  [60.4, 200 * 1024 * 1024, undefined],
])('a video of %d s and %d bytes gives the error %s', async (durationSec, byteCount, code) => {
  const media = createFakeMedia({
    prepareMedia: async ({ uri }) => ({ file: { uri, byteCount } }),
  });
  const { queue, onError } = createQueue(undefined, media);
  queue.add('place-1', [{ kind: 'video', uri: 'file:///clip.mov', durationSec }], {
    isHeld: false,
  });
  await flushPromises();

  expect(onError.mock.calls[0]?.[0].code).toBe(code);
});
