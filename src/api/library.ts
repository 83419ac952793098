import type { LibraryApi } from '../offline/types';
import { requestApi } from './request';

/** A first sync can move megabytes over a slow connection. */
const timeout = 60_000;

export function createLibraryApi(assertOnline: () => void): LibraryApi {
  return {
    async pushOperations(operations) {
      assertOnline();
      return (await requestApi('post', '/library/sync', { body: { operations }, timeout })).results;
    },
    async fetchChanges(cursor) {
      assertOnline();
      return requestApi('get', '/library', { query: { cursor: cursor ?? undefined }, timeout });
    },
    async fetchRevisions(maps) {
      assertOnline();
      return (await requestApi('post', '/library/revisions', { body: { maps }, timeout })).items;
    },
    async fetchContent(body, shareToken) {
      assertOnline();
      const query = { shareToken: shareToken ?? undefined };
      return requestApi('post', '/library/content', { body, query, timeout });
    },
  };
}
