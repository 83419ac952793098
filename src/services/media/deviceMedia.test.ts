import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';

import { deviceMedia } from './deviceMedia';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

function mockImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///resized.${format}` });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function mockPlayer(status) {
  const player = {
    addListener: (_event, listener) => setTimeout(() => listener({ status })),
    replaceAsync: async () => undefined,
    generateThumbnailsAsync: async () => [{}],
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  return player;
}

test('the picker’s milliseconds become seconds', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: 'video', uri: 'file:///clip.mov', duration: 61_000 }],
  });

  expect(await deviceMedia.pickMedia({ source: 'library', kinds: ['video'], maxCount: 2 })).toEqual(
    [{ kind: 'video', uri: 'file:///clip.mov', durationSec: 61 }],
  );
});

test('a refused camera permission is reported', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceMedia.pickMedia({ source: 'camera', kinds: ['photo'], maxCount: 1 })).toBe(
    'camera_denied',
  );
});

test.each([
  [8000, 6000, { width: 1920 }],
  [3000, 4000, { height: 1920 }],
  [800, 600, { width: 800 }],
])('a photo of %d by %d becomes a JPEG of %j', async (width, height, expectedSize) => {
  const context = mockImage(width, height);
  const { file } = await deviceMedia.prepareMedia({ kind: 'photo', uri: 'file:///photo.heic' });

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(file.uri).toBe('file:///resized.jpeg');
});

test('a video is sent unchanged, with a JPEG poster', async () => {
  mockImage(1080, 1920);
  mockPlayer('readyToPlay');

  expect(await deviceMedia.prepareMedia({ kind: 'video', uri: 'file:///clip.mov' })).toMatchObject({
    file: { uri: 'file:///clip.mov' },
    poster: { uri: 'file:///resized.jpeg' },
  });
});

test('a video that does not load is rejected and its player released', async () => {
  const player = mockPlayer('error');

  await expect(deviceMedia.prepareMedia({ kind: 'video', uri: 'file:///a.mov' })).rejects.toThrow();
  expect(player.release).toHaveBeenCalled();
});
