import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS, mediaLimits } from '../../constants/media';
import { sendDeviceFiles } from './sendDeviceFiles';
import type { LocalFile, MediaService } from './types';

const VIDEO_LOAD_TIMEOUT_MS = 30_000;

function describeFile(uri: string): LocalFile {
  return { uri, byteCount: new File(uri).size };
}

/** The size is read from the decoded image, which is upright whatever its EXIF orientation. */
async function saveResizedJpeg(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  const { width, height } = original;
  const longEdge = Math.min(Math.max(width, height), MAX_PHOTO_EDGE_PIXELS);
  const resized = await context
    .resize(width >= height ? { width: longEdge } : { height: longEdge })
    .renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return describeFile(uri);
  } finally {
    // Ten full-size bitmaps would exhaust memory before the garbage collector ran.
    for (const nativeObject of [resized, original, context]) nativeObject.release();
  }
}

/** iOS loads the source asynchronously, and returns no thumbnail before it has. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      if (status === 'error') reject(new Error(`video did not load: ${error?.message}`));
      else resolve();
    });
  });
}

async function createPoster(uri: string): Promise<LocalFile> {
  const player = createVideoPlayer(null);
  try {
    await Promise.all([waitUntilLoaded(player), player.replaceAsync(uri)]);
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (!frame) throw new Error('video has no frame at 0 s');
    return await saveResizedJpeg(frame);
  } finally {
    player.release();
  }
}

export const deviceMedia: MediaService = {
  async pickMedia({ source, kinds, maxCount, isSquare = false }) {
    // The system's photo picker needs no permission; the camera does.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return 'camera_denied';
    }
    const options: ImagePickerOptions = {
      mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
      allowsMultipleSelection: source === 'library' && maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      allowsEditing: isSquare,
      aspect: [1, 1],
      videoMaxDuration: mediaLimits.videoDurationSec,
      shouldDownloadFromNetwork: true,
    };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker(options);
    return (assets ?? []).map(({ type, uri, duration }) => ({
      kind: type === 'video' ? 'video' : 'photo',
      uri,
      durationSec: duration ? duration / 1000 : null,
    }));
  },

  async prepareMedia({ kind, uri }) {
    return kind === 'photo'
      ? { file: await saveResizedJpeg(uri) }
      : { file: describeFile(uri), poster: await createPoster(uri) };
  },

  sendFiles: sendDeviceFiles,
};
