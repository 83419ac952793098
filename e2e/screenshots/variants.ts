import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/launcher/paths';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Every combination of size, language and theme, named like `dark-he-390x844`. */
export const variants = VIEWPORTS.flatMap((viewport) =>
  (['en', 'he'] as const).flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${language}-${viewport.width}x${viewport.height}`,
      use: { viewport, language, colorScheme },
    })),
  ),
);
