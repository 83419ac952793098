import { test as base } from '@playwright/test';

import { CleanupStack } from '../../dev/launcher/cleanup';
import type { DevServer } from '../../dev/launcher/devServer';
import type { TestUser } from '../../e2e/support/users';
import { createUser } from './actions';
import { Deployment } from './deployment';

export { expect } from '@playwright/test';
export * from './actions';
export { killProcess } from './deployment';

interface Fixtures {
  deployment: Deployment;
  /** The first API process. */
  server: DevServer;
  /** A new account, signed in on `server`. */
  user: TestUser;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  async deployment({}, provide, { outputDir }) {
    const cleanup = new CleanupStack();
    try {
      await provide(await Deployment.start(outputDir, cleanup));
    } finally {
      await cleanup.run();
    }
  },

  async server({ deployment }, provide) {
    await provide(await deployment.startServer());
  },

  async user({ server }, provide) {
    await provide(await createUser(server));
  },
});
