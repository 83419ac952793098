import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';

import { CleanupStack } from '../../dev/launcher/cleanup';
import { stopProcess } from '../../dev/launcher/processes';
import { i18n } from '../../src/i18n/instance';
import type { Language } from '../../src/i18n/language';
import type { Coordinates } from '../../src/utils/geo/coordinates';
import { ApiClient } from './apiClient';
import { recordPositions } from './leaks';
import { recordProblems } from './problems';
import { getStack, startServer } from './stack';
import { signInUser, type TestUser } from './users';

/** The localStorage key of the preview's token store. */
const TOKEN_STORAGE_KEY = 'fondmap.preview.token';
/** The key of src/offline/welcomeStorage.ts. */
const WELCOME_STORAGE_KEY = 'welcome.v1';

export interface AppOptions {
  /** A path that the app's linking handles, such as `/m/TOKEN`. */
  path?: string;
  /** The default is the centre of Porto. */
  location?: Coordinates | 'unavailable';
  permission?: 'granted' | 'undetermined' | 'denied' | 'blocked';
  language?: Language;
  theme?: 'light' | 'dark';
  isOffline?: boolean;
  /** Opens the app as newly installed, with its welcome. */
  isFirstLaunch?: boolean;
  /** Opens the app signed in as this user. */
  user?: TestUser;
  /** Runs before the app loads, for example to call `page.route`. */
  prepare?: (page: Page) => Promise<unknown>;
}

export interface TestOptions {
  language: Language;
  /** The multiplier of the system's text size. */
  fontScale: number;
}

export interface Fixtures {
  /** Opens the app on a new device: each call has its own storage and connectivity. */
  openApp: (options?: AppOptions) => Promise<Page>;
  /** A guest's API client. */
  api: ApiClient;
  /** A new, signed-in account. */
  user: TestUser;
  /** The app's translation function, in the test's `language`. */
  t: typeof i18n.t;
  /** Starts another API process on the same database until the test ends, and returns its URL. */
  startApiProcess: () => Promise<string>;
}

function createAppUrl(options: AppOptions & TestOptions): string {
  const { path = '/', language, permission = 'granted', location, isOffline } = options;
  const url = new URL(path, getStack().previewUrl);
  url.searchParams.set('lang', language);
  url.searchParams.set('fontScale', String(options.fontScale));
  url.searchParams.set('permission', permission);
  if (location) {
    const value = location === 'unavailable' ? location : `${location.lat},${location.lng}`;
    url.searchParams.set('location', value);
  }
  if (isOffline) url.searchParams.set('offline', '1');
  return url.href;
}

/** Storage state is applied once, so a sign-out lasts across a reload. */
function createStorageState({ user, isFirstLaunch }: AppOptions) {
  const localStorage = [];
  if (user) localStorage.push({ name: TOKEN_STORAGE_KEY, value: user.token });
  if (!isFirstLaunch) localStorage.push({ name: WELCOME_STORAGE_KEY, value: 'seen' });
  return { cookies: [], origins: [{ origin: getStack().previewUrl, localStorage }] };
}

export const test = base.extend<Fixtures & TestOptions>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],

  async openApp({ browser, language, fontScale, colorScheme }, provide) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({
        colorScheme: options.theme ?? colorScheme,
        storageState: createStorageState(options),
      });
      contexts.push(context);
      recordProblems(context, problems);
      recordPositions(context);
      const page = await context.newPage();
      await options.prepare?.(page);
      await page.goto(createAppUrl({ language, fontScale, ...options }));
      return page;
    });
    const testProblems = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    expect(testProblems, 'browser errors and external requests').toEqual([]);
  },

  /* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern */
  async api({}, provide) {
    await provide(new ApiClient({ apiUrl: getStack().apiUrl }));
  },

  async user({}, provide) {
    await provide(await signInUser());
  },

  // Automatic, because helpers share `i18n` and must not see an earlier test's language.
  t: [
    async ({ language }, provide) => {
      await i18n.changeLanguage(language);
      await provide(i18n.t);
    },
    { auto: true },
  ],

  async startApiProcess({}, provide) {
    const cleanup = new CleanupStack();
    await provide(async () => {
      const { binaryPath, databaseUrl } = getStack();
      // Its workers would send other tests' sign-in codes to its own mail sink.
      const server = await startServer(binaryPath, databaseUrl, { skipsJobs: true });
      cleanup.add(() => stopProcess(server.process));
      return server.apiUrl;
    });
    await cleanup.run();
  },
});
