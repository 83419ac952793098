import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/launcher/paths';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** A scene is arranged once and captured in each of these. */
export const COLOR_SCHEMES = ['light', 'dark'] as const;

const DEVICES = {
  '390x844': { viewport: { width: 390, height: 844 }, fontScale: 1 },
  '320x568': { viewport: { width: 320, height: 568 }, fontScale: 1 },
  'large-text': { viewport: { width: 360, height: 740 }, fontScale: 2 },
};

/** Every combination of language and device, named like `he-390x844`. */
export const variants = Object.entries(DEVICES).flatMap(([deviceName, device]) =>
  (['en', 'he'] as const).map((language) => ({
    name: `${language}-${deviceName}`,
    use: { ...device, language },
  })),
);
