/** `npm run check:bundles`: exports the release bundles and proves that they hold no dev code. */
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { exportReleaseBundles, PLATFORMS } from '../launcher/expo';
import { ROOT_DIRECTORY } from '../launcher/paths';
import { runScript, SetupError } from '../launcher/script';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
/** Source map paths start at the repository root. */
const APP_SOURCE = '/src/App.tsx';
const DEV_SOURCE = /^\/(dev|e2e|test|bench)\//;

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new SetupError(`${directory} has no source map.`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };

  if (!sources.includes(APP_SOURCE)) {
    throw new SetupError(`${mapPath} does not list ${APP_SOURCE}, so its paths cannot be checked.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new SetupError(`The ${platform} bundle includes dev code: ${devSources.join(', ')}`);
  }
  const { size } = await stat(mapPath.replace(/\.map$/, ''));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB, no dev code`);
}

runScript(async () => {
  await exportReleaseBundles(OUTPUT_DIRECTORY);
  for (const platform of PLATFORMS) await checkBundle(platform);
});
