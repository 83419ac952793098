import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import { Library } from '../../src/offline/library';
import type { LibraryApi, LibraryChanges, SyncOperation } from '../../src/offline/types';
import { MemoryStorage } from '../../test/memoryStorage';
import type { TestUser } from './users';

/** Hooks around a device's requests. One that throws makes the device lose that reply. */
export interface NetworkHooks {
  afterPush?(operations: SyncOperation[]): unknown;
  afterPull?(): unknown;
}

/** The app's own library code on in-memory storage, talking to the real server with no browser. */
export class LibraryDevice {
  readonly storage = new MemoryStorage();
  library!: Library;
  requestCount = 0;
  private hooks: NetworkHooks = {};

  private constructor(private readonly user: TestUser) {}

  static async start(user: TestUser): Promise<LibraryDevice> {
    const device = new LibraryDevice(user);
    await device.restart();
    return device;
  }

  /** Drops everything but storage. The device is offline except during `sync`. */
  async restart(): Promise<void> {
    this.library?.close();
    this.library = await Library.open({
      userId: this.user.id,
      storage: this.storage,
      createApi: (assertOnline) => this.createApi(assertOnline),
      images: { prefetch: async () => true, clear: async () => undefined },
      createId: randomUUID,
    });
  }

  async sync(hooks: NetworkHooks = {}): Promise<boolean> {
    this.hooks = hooks;
    this.library.setOnline(true);
    const hasSucceeded = await this.library.sync();
    this.library.setOnline(false);
    return hasSucceeded;
  }

  get snapshot() {
    return this.library.store.getSnapshot();
  }

  private createApi(assertOnline: () => void): LibraryApi {
    const request = <Reply>(method: string, path: string, body?: unknown) => {
      assertOnline();
      this.requestCount += 1;
      return this.user.api.request<Reply>(method, path, body);
    };
    return {
      pushOperations: async (operations) => {
        const reply = await request<Schemas['LibrarySyncReply']>('POST', '/library/sync', {
          operations,
        });
        await this.hooks.afterPush?.(operations);
        return reply.results;
      },
      fetchChanges: async (cursor) => {
        const changes = await request<LibraryChanges>(
          'GET',
          cursor ? `/library?cursor=${cursor}` : '/library',
        );
        await this.hooks.afterPull?.();
        return changes;
      },
      fetchRevisions: async (maps) =>
        (await request<Schemas['MapRevisionsReply']>('POST', '/library/revisions', { maps })).items,
      fetchContent: (body, shareToken) =>
        request('POST', `/library/content?shareToken=${shareToken ?? ''}`, body),
    };
  }
}
