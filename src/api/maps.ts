import { randomUUID } from 'expo-crypto';

import { hasErrorCode } from './errors';
import { getApiUrl } from './client';
import { requestApi } from './request';
import type { MapDetail, Place, Schemas } from './types';

export type MapInput = Schemas['MapInput'];
export type PlaceInput = Schemas['PlaceInput'];
export type Visibility = Schemas['Visibility'];
export type ExportFormat = 'kml' | 'gpx' | 'geojson' | 'csv';

const EXPORT_TIMEOUT_MS = 60_000;

/**
 * Creates a record under the client's `id`, so that a retry adds no duplicate. The server answers a
 * retry with the first attempt's record, which `update` then brings in line with `input`.
 */
async function createRecord<Input extends object, Stored extends object>(
  id: string,
  input: Input,
  create: (id: string) => Promise<Stored>,
  update: (stored: Stored) => Promise<Stored>,
): Promise<Stored> {
  const stored = await create(id).catch((error: unknown) => {
    // The first attempt's record has been deleted since.
    if (hasErrorCode(error, 'id_conflict')) return create(randomUUID());
    throw error;
  });
  const isCurrent = Object.entries(input).every(
    ([field, value]) => (stored[field as keyof Stored] ?? '') === (value ?? ''),
  );
  return isCurrent ? stored : update(stored);
}

export function updateMap({ id, version }: MapDetail, input: MapInput): Promise<MapDetail> {
  return requestApi('put', '/maps/{id}', { path: { id }, body: { ...input, version } });
}

export function createMap(mapId: string, input: MapInput): Promise<MapDetail> {
  return createRecord(
    mapId,
    input,
    (id) => requestApi('post', '/maps', { body: { ...input, id } }),
    (map) => updateMap(map, input),
  );
}

export function updatePlace({ id, version }: Place, input: PlaceInput): Promise<Place> {
  return requestApi('put', '/places/{id}', { path: { id }, body: { ...input, version } });
}

export function createPlace(mapId: string, placeId: string, input: PlaceInput): Promise<Place> {
  return createRecord(
    placeId,
    input,
    (id) =>
      requestApi('post', '/maps/{id}/places', { path: { id: mapId }, body: { ...input, id } }),
    (place) => updatePlace(place, input),
  );
}

export async function fetchMapExport(id: string, format: ExportFormat): Promise<string> {
  // `responseType` keeps GeoJSON as text too, although the API document types it as an object.
  const text = (await requestApi('get', '/maps/{id}/export', {
    path: { id },
    query: { format },
    responseType: 'text',
    timeout: EXPORT_TIMEOUT_MS,
  })) as string;
  // Decoding drops the byte order mark, without which Excel misreads UTF-8.
  return format === 'csv' ? text.replace(/^\uFEFF?/, '\uFEFF') : text;
}

export function getPublicMapLink(mapId: string): string {
  return getApiUrl(`/maps/${mapId}/page`);
}

/** The address to hand out: a public map's page, a shared map's secret link, or null. */
export function getMapLink(map: Pick<MapDetail, 'id' | 'visibility' | 'shareUrl'>): string | null {
  return map.visibility === 'public' ? getPublicMapLink(map.id) : map.shareUrl;
}
