/** `npm run check:bundles`: exports the release bundles and proves that they hold no dev code. */
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { spawnExpo } from '../launcher/expo';
import { ROOT_DIRECTORY } from '../launcher/paths';
import { waitForSuccess } from '../launcher/processes';
import { runScript, SetupError } from '../launcher/script';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
/** Source map paths start at the repository root. */
const APP_SOURCE = '/src/App.tsx';
const DEV_SOURCE = /^\/(dev|e2e|test|bench)\//;
/** React Native ships no Hermes compiler for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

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
  const args = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ];
  await waitForSuccess(
    spawnExpo(args, {
      projectDirectory: ROOT_DIRECTORY,
      apiUrl: 'https://api.example.com',
      env: {
        CONTACT_EMAIL: 'support@example.com',
        GOOGLE_MAPS_IOS_API_KEY: 'unused',
        GOOGLE_MAPS_ANDROID_API_KEY: 'unused',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  for (const platform of PLATFORMS) await checkBundle(platform);
});
