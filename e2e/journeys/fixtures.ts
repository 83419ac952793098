import { expect, test as base } from '../support';

/** Libraries cause these in a browser. The app's own code uses neither API. */
const LIBRARY_WARNING = /^(props\.pointerEvents is deprecated|Animated: `useNativeDriver`)/;

/** The usual fixtures. A console warning fails the test too, as an error always does. */
export const test = base.extend({
  async openApp({ openApp }, provide) {
    const warnings: string[] = [];
    await provide((options = {}) =>
      openApp({
        ...options,
        async prepare(page) {
          page.on('console', (message) => {
            if (message.type() === 'warning' && !LIBRARY_WARNING.test(message.text())) {
              warnings.push(message.text());
            }
          });
          await options.prepare?.(page);
        },
      }),
    );
    expect(warnings, 'console warnings').toEqual([]);
  },
});

export const JOURNEY_TIMEOUT_MS = 480_000;
