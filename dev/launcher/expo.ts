import type { ChildProcess, StdioOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';
import { startProcess, waitForSuccess } from './processes';

export const PLATFORMS = ['ios', 'android'];
/** React Native ships no Hermes compiler for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExpoOptions {
  projectDirectory: string;
  apiUrl: string;
  env?: Record<string, string>;
  stdio?: StdioOptions;
}

/** Runs the Expo CLI without its calls to Expo's servers. */
export function spawnExpo(args: string[], options: ExpoOptions): ChildProcess {
  const { projectDirectory, apiUrl, env, stdio } = options;
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: stdio === 'inherit' ? '0' : '1',
      BROWSER: 'none',
      ...env,
    },
    ...(stdio && { stdio }),
  });
}

/** Writes the data that the preview's map draws, with the streets of `DEV_OSM_FILE` if it is set. */
export function buildBasemap(): Promise<void> {
  return waitForSuccess(
    startProcess(process.execPath, ['--import', 'tsx', 'dev/preview/basemap/build.ts']),
  );
}

/** Exports the release app's bundle and source map for each of `PLATFORMS`. */
export function exportReleaseBundles(outputDirectory: string): Promise<void> {
  const args = [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ];
  return waitForSuccess(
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
}
