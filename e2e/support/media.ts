import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/launcher/paths';
import { i18n } from '../../src/i18n/instance';
import { pressButton } from './authoring';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const MEDIA_UPLOAD_URL = '**/places/*/media/*';

function readClipFile(name: string, mimeType: string): ChosenFile {
  return {
    name,
    mimeType,
    buffer: readFileSync(path.join(ROOT_DIRECTORY, 'dev/seed/clips', name)),
  };
}

export const samplePhoto = readClipFile('brooklyn-bridge.jpg', 'image/jpeg');
export const sampleVideo = readClipFile('lower-manhattan.mp4', 'video/mp4');
export const renamedTextFile = { ...samplePhoto, buffer: Buffer.from('not an image') };

/** The sample video, slowed down 25 times by lowering the time scale in its headers. */
export function createLongVideo(): ChosenFile {
  const buffer = Buffer.from(sampleVideo.buffer);
  for (const boxType of ['mvhd', 'mdhd']) {
    // The type is followed by the version and flags, and two 32-bit dates.
    const timeScaleOffset = buffer.indexOf(boxType) + 16;
    buffer.writeUInt32BE(Math.floor(buffer.readUInt32BE(timeScaleOffset) / 25), timeScaleOffset);
  }
  return { ...sampleVideo, buffer };
}

/** Presses `buttonName`, then picks `files` from the preview's stand-in for the photo library. */
export async function chooseFiles(
  page: Page,
  files: ChosenFile[],
  buttonName: string = i18n.t('media.addLabel'),
) {
  await pressButton(page, buttonName);
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, i18n.t('media.fromLibrary'));
  await (await chooser).setFiles(files);
}
