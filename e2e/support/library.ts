import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MapDetail, MapSummary } from '../../src/api/types';
import { MAX_OPERATIONS_PER_REQUEST } from '../../src/offline/entrySync';
import type { SyncOperation } from '../../src/offline/types';
import type { ApiClient } from './apiClient';
import type { TestUser } from './users';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

/** The oldest public map of a country, which is a seeded one. */
export async function findCountryMap(api: ApiClient, countryCode: string): Promise<MapDetail> {
  const { items } = await api.get<{ items: MapSummary[] }>(`/countries/${countryCode}/maps`);
  return api.get(`/maps/${items.at(-1)?.id}`);
}

/** Adds `targets` as another device would. Saved lists them in the given order. */
export async function addToLibrary(
  user: TestUser,
  kind: SyncOperation['kind'],
  targets: { id: string; shareToken?: string | null }[],
): Promise<void> {
  const now = Date.now();
  const operations = targets.map(({ id, shareToken }, index) => {
    const occurredAt = new Date(now - index * 3_600_000).toISOString();
    return { id: randomUUID(), kind, targetId: id, shareToken, occurredAt };
  });
  while (operations.length > 0) {
    await user.api.post('/library/sync', {
      operations: operations.splice(0, MAX_OPERATIONS_PER_REQUEST),
    });
  }
}
