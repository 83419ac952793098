import { once } from 'node:events';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import serveDirectory from 'sirv';

import { buildBasemap, spawnExpo } from '../../dev/launcher/expo';
import { PREVIEW_DIRECTORY } from '../../dev/launcher/paths';
import { LOOPBACK_HOST } from '../../dev/launcher/ports';
import { waitForSuccess } from '../../dev/launcher/processes';

/**
 * Metro inlines the API address and caches the result, so an export for one run's port would
 * leak into the next run. Every export gets this constant, which is replaced in a copy.
 */
const PLACEHOLDER_API_URL = 'http://api-url.invalid';
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

export async function exportPreview(): Promise<void> {
  await buildBasemap();
  await waitForSuccess(
    spawnExpo(['export', '--platform=web', '--no-minify', `--output-dir=${EXPORT_DIRECTORY}`], {
      projectDirectory: PREVIEW_DIRECTORY,
      apiUrl: PLACEHOLDER_API_URL,
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
}

/** Serves the last export on a free loopback port, connected to the server at `apiUrl`. */
export async function servePreview(apiUrl: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fondmap-preview-'));
  await cp(EXPORT_DIRECTORY, directory, { recursive: true });
  const fileNames = await readdir(directory, { recursive: true });
  for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
    const filePath = path.join(directory, fileName);
    const source = await readFile(filePath, 'utf8');
    await writeFile(filePath, source.replaceAll(PLACEHOLDER_API_URL, apiUrl));
  }

  const server = createServer(serveDirectory(directory, { single: true }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(directory, { recursive: true });
    },
  };
}
