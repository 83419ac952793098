/** What users do in the fault tests, through the API. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { DevServer } from '../../dev/launcher/devServer';
import { SERVER_DIRECTORY } from '../../dev/launcher/paths';
import { ApiClient } from '../../e2e/support/apiClient';
import { generateEmail, signInUser, type TestUser } from '../../e2e/support/users';

const TRY_AGAIN_CLOSE_CODE = 1013;
const PHOTO = readFileSync(path.join(SERVER_DIRECTORY, 'crates/media/tests/fixtures/gps.jpg'));
/** The dev server's posts name this place, so a forward finds it once it is public. */
const PLACE = { name: 'Livraria Lello', address: 'Porto', lat: 41.14689, lng: -8.61479 };

export function createUser(server: DevServer): Promise<TestUser> {
  return signInUser(generateEmail(), server);
}

/** The same session on another process. */
export function connectUser(user: TestUser, { apiUrl }: DevServer): TestUser {
  return { ...user, api: new ApiClient({ apiUrl, token: user.token }) };
}

/** Creates a private map. */
export async function createMap({ api }: TestUser, placeCount = 1) {
  const map = await api.post<{ id: string }>('/maps', { title: 'Porto', countryCode: 'PT' });
  const placeIds = Array.from({ length: placeCount }, () => randomUUID());
  for (const id of placeIds) {
    await api.post(`/maps/${map.id}/places`, { ...PLACE, id, note: 'Come early' });
  }
  return { mapId: map.id, placeIds };
}

export async function createPublicMap(user: TestUser) {
  await user.api.put('/me/creator', { displayName: 'Ines', bio: 'Local', acceptsTerms: true });
  const map = await createMap(user);
  await user.api.put(`/maps/${map.mapId}/publication`, { hasVisitedPlaces: true });
  return map;
}

export function uploadPhoto({ api }: TestUser, placeId: string, mediaId = randomUUID()) {
  const form = new FormData();
  form.append('file', new Blob([PHOTO]), 'photo.jpg');
  return api.send('PUT', `/places/${placeId}/media/${mediaId}`, form);
}

/** The dev server takes two seconds to fetch an Instagram post. */
export function buildSlowPostLink(number: number): string {
  return `https://www.instagram.com/p/Post${number}/`;
}

export function buildReceipt(user: TestUser, productId: string) {
  return { store: 'google_play', receipt: `fake:${productId}:${user.id}:0:${randomUUID()}` };
}

/** Returns a growing list of the user's event types. It reconnects when the server asks it to. */
export async function listenForEvents(user: TestUser) {
  const url = `${user.api.options.apiUrl.replace('http', 'ws')}/events`;
  const eventTypes: string[] = [];
  const openSocket = () => {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token: user.token }));
    socket.onmessage = ({ data }) => eventTypes.push(JSON.parse(data).type);
    socket.onclose = ({ code }) => {
      if (code === TRY_AGAIN_CLOSE_CODE) setTimeout(openSocket, 500);
    };
  };
  openSocket();
  await expect.poll(() => eventTypes).toContain('ready');
  return eventTypes;
}

export async function expectUnavailable(request: Promise<Response>, code: string): Promise<void> {
  const response = await request;
  expect(await response.json()).toMatchObject({ code });
  expect(response.status).toBe(503);
  expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
}
