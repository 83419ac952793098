/**
 * Writes the data of the preview's offline basemap to `public/basemap/`: countries and cities from
 * npm packages, and the streets of `DEV_OSM_FILE` when it is set.
 */
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readStreets } from './streets';
import type { Basemap, BasemapName } from './types';
import { readCityLabels, readCountries } from './world';

const OUTPUT_DIRECTORY = path.join(__dirname, '../public/basemap');

function getBasemapPath(name: BasemapName): string {
  return path.join(OUTPUT_DIRECTORY, `${name}.json`);
}

function writeBasemap(name: BasemapName, basemap: Basemap) {
  writeFileSync(getBasemapPath(name), JSON.stringify(basemap));
}

async function buildBasemaps(osmFile: string | undefined) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  if (!existsSync(getBasemapPath('coasts'))) {
    writeBasemap('world', { shapes: readCountries('50m'), labels: readCityLabels() });
    writeBasemap('coasts', { shapes: readCountries('10m'), labels: [] });
  }
  if (osmFile && !existsSync(osmFile)) throw new Error(`DEV_OSM_FILE does not exist: ${osmFile}`);
  writeBasemap('streets', { shapes: osmFile ? await readStreets(osmFile) : [], labels: [] });
}

buildBasemaps(process.env.DEV_OSM_FILE).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
