import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { type Fixtures, test, type TestOptions } from '../support/fixtures';
import { COLOR_SCHEMES, SCREENSHOT_DIRECTORY } from './variants';

export type SceneFixtures = Pick<Fixtures, 'openApp' | 'api' | 't'> & Pick<TestOptions, 'language'>;

const MAX_FRAME_COUNT = 8;
const FRAME_INTERVAL_MS = 300;

/** Runs in the page. Images load lazily, so those that are out of view never complete. */
async function areVisibleAssetsLoaded(): Promise<boolean> {
  await document.fonts.ready;
  const pendingImages = [...document.images].filter((image) => !image.complete);
  if (pendingImages.length === 0) return true;
  return new Promise((resolve) => {
    const observer = new IntersectionObserver((entries) => {
      observer.disconnect();
      resolve(!entries.some((entry) => entry.isIntersecting));
    });
    for (const image of pendingImages) observer.observe(image);
  });
}

/** Returns the first frame that equals the one before it, or the last if motion never ends. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  await expect.poll(() => page.evaluate(areVisibleAssetsLoaded)).toBe(true);
  let frame: Buffer = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/**
 * Declares a screenshot, saved as `screenshots/NAME/SCHEME-VARIANT.png`. `arrange` opens the app, waits
 * for the content that the scene shows, and returns the page.
 */
export function defineScene(name: string, arrange: (fixtures: SceneFixtures) => Promise<Page>) {
  test(name, async ({ openApp, api, t, language }, testInfo) => {
    const page = await arrange({ openApp, api, t, language });
    const directory = path.join(SCREENSHOT_DIRECTORY, name);
    await mkdir(directory, { recursive: true });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      const filePath = path.join(directory, `${colorScheme}-${testInfo.project.name}.png`);
      await writeFile(filePath, await captureStableFrame(page));
      testInfo.annotations.push({ type: 'screenshot', description: filePath });
    }
  });
}
