import type { BrowserContext } from '@playwright/test';

/** Chromium's own reports of failed requests, which offline and refusal tests cause on purpose. */
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;
const LOCAL_URL = /^(data:|blob:|\w+:\/\/(127\.0\.0\.1|localhost)[:/])/;

/** Appends the context's console errors, uncaught exceptions and external requests to `problems`. */
export function recordProblems(context: BrowserContext, problems: string[]): void {
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NETWORK_MESSAGE.test(message.text())) {
      problems.push(`console.error: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => {
    problems.push(`uncaught exception: ${webError.error().stack}`);
  });
  context.on('request', (request) => {
    if (!LOCAL_URL.test(request.url())) problems.push(`request beyond loopback: ${request.url()}`);
  });
}
