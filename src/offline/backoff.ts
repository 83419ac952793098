const INITIAL_DELAY_MS = 1_000;
export const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter: 50% to 100% of a delay that doubles with each failure. */
export function getRetryDelayMs(failureCount: number, random: () => number = Math.random): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((delayMs * (1 + random())) / 2);
}
