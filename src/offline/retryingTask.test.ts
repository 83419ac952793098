import { MAX_DELAY_MS } from './backoff';
import { RetryingTask } from './retryingTask';

function createEnabledTask(attempt) {
  const task = new RetryingTask(attempt);
  task.setEnabled(true);
  return task;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('retries until the task succeeds, then stops', async () => {
  const attempt = jest.fn(async () => {
    if (attempt.mock.calls.length < 30) throw new Error('unreachable');
  });

  await createEnabledTask(attempt).run();
  await jest.advanceTimersByTimeAsync(100 * MAX_DELAY_MS);

  expect(attempt).toHaveBeenCalledTimes(30);
});

test('merges the calls made during a run into one further run', async () => {
  const attempt = jest.fn(async () => undefined);
  const task = createEnabledTask(attempt);

  await Promise.all([task.run(), task.run(), task.run()]);

  expect(attempt).toHaveBeenCalledTimes(2);
});

test('does not retry once disabled', async () => {
  const attempt = jest.fn().mockRejectedValue(new Error('unreachable'));
  const task = createEnabledTask(attempt);
  await task.run();

  task.setEnabled(false);
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(attempt).toHaveBeenCalledTimes(1);
});
