import { getRetryDelayMs, MAX_DELAY_MS } from './backoff';

test('doubles the delay with each failure', () => {
  const delays = [1, 2, 3].map((failureCount) => getRetryDelayMs(failureCount, () => 1));

  expect(delays).toEqual([1_000, 2_000, 4_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(getRetryDelayMs(3, () => 0)).toBe(2_000);
});

test('caps the delay after any number of failures', () => {
  expect(getRetryDelayMs(10_000, () => 1)).toBe(MAX_DELAY_MS);
});
