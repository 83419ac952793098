import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from '../../../src/constants/media';
import type { LocalFile, MediaService, PickedMedia } from '../../../src/services/media/types';
import { getSettings } from '../settings';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { preload: 'auto', src: uri });
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new Error(`video did not load: ${video.error?.message}`));
  });
}

async function saveResizedJpeg(source: ImageBitmapSource): Promise<LocalFile> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), byteCount: blob.size };
}

async function describeFile(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  if (!file.type.startsWith('video/')) return { kind: 'photo', uri, durationSec: null };
  const video = await loadVideo(uri).catch(() => null);
  return { kind: 'video', uri, durationSec: video?.duration ?? null };
}

/** A file chooser stands in for both the photo library and the camera. */
export const browserMedia: MediaService = {
  pickMedia: ({ source, kinds, maxCount }) =>
    new Promise((resolve) => {
      if (source === 'camera' && getSettings().camera === 'denied') return resolve('camera_denied');
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: kinds.map((kind) => (kind === 'photo' ? 'image/*' : 'video/*')).join(),
        multiple: maxCount > 1,
      });
      input.onchange = () => resolve(Promise.all([...(input.files ?? [])].map(describeFile)));
      input.oncancel = () => resolve([]);
      input.click();
    }),

  async prepareMedia({ kind, uri }) {
    const blob = await readBlob(uri);
    if (kind === 'photo') return { file: await saveResizedJpeg(blob) };
    const video = await loadVideo(uri);
    // A frame can be drawn only after a seek has presented it.
    await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: 0.01 }));
    return { file: { uri, byteCount: blob.size }, poster: await saveResizedJpeg(video) };
  },

  async sendFiles({ url, headers, files, signal, onProgress }) {
    const form = new FormData();
    for (const [field, { uri }] of Object.entries(files)) form.append(field, await readBlob(uri));
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`PUT ${url} got no reply`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
