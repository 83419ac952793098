import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import type { Reporter, Suite, TestCase } from '@playwright/test/reporter';

import { getLaunchOptions } from '../support/chromium';
import { SCREENSHOT_DIRECTORY } from './variants';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const IMAGES_PER_SHEET = 8;
const SHEET_STYLE = `
  body { margin: 0 }
  main { display: inline-grid; grid-template-columns: repeat(4, auto); gap: 12px; padding: 12px;
         background: #777; color: #fff; font: 14px/24px sans-serif }
  figure { margin: 0 }
  img { display: block; zoom: 0.5 }`;

function listScreenshotPaths(test: TestCase): string[] {
  return test.annotations
    .filter(({ type }) => type === 'screenshot')
    .flatMap(({ description }) => description ?? []);
}

function renderSheet(filePaths: string[]): string {
  const figures = filePaths.map(
    (filePath) => `<figure>
      <figcaption>${path.relative(SCREENSHOT_DIRECTORY, filePath)}</figcaption>
      <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
    </figure>`,
  );
  return `<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`;
}

/** Lays out this run's screenshots side by side in `screenshots/sheets/`, scene by scene. */
export default class ContactSheetReporter implements Reporter {
  private suite?: Suite;

  onBegin(_config: unknown, suite: Suite): void {
    this.suite = suite;
  }

  async onEnd(): Promise<void> {
    const filePaths = (this.suite?.allTests() ?? [])
      .sort((a, b) => a.title.localeCompare(b.title))
      .flatMap(listScreenshotPaths);
    if (filePaths.length === 0) return;

    await rm(SHEET_DIRECTORY, { recursive: true, force: true });
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage({ viewport: { width: 1800, height: 900 } });
    for (let startIndex = 0; startIndex < filePaths.length; startIndex += IMAGES_PER_SHEET) {
      const sheetPath = path.join(SHEET_DIRECTORY, `${startIndex / IMAGES_PER_SHEET + 1}.png`);
      await page.setContent(
        renderSheet(filePaths.slice(startIndex, startIndex + IMAGES_PER_SHEET)),
      );
      await page.locator('main').screenshot({ path: sheetPath });
      console.log(`Contact sheet: ${path.relative(process.cwd(), sheetPath)}`);
    }
    await browser.close();
  }
}
