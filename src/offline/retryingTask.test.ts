import { MAX_DELAY_MS } from './backoff';
import { RetryingTask } from './retryingTask';

function createEnabledTask(work) {
  const task = new RetryingTask(work);
  task.setEnabled(true);
  return task;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('retries until the task succeeds, then stops', async () => {
  const work = jest.fn(async () => {
    if (work.mock.calls.length < 30) throw new Error('unreachable');
  });

  await createEnabledTask(work).run();
  await jest.advanceTimersByTimeAsync(100 * MAX_DELAY_MS);

  expect(work).toHaveBeenCalledTimes(30);
});

test('merges the calls made during a run into one further run', async () => {
  const work = jest.fn(async () => undefined);
  const task = createEnabledTask(work);

  await Promise.all([task.run(), task.run(), task.run()]);

  expect(work).toHaveBeenCalledTimes(2);
});

test('does not retry once disabled', async () => {
  const work = jest.fn().mockRejectedValue(new Error('unreachable'));
  const task = createEnabledTask(work);
  await task.run();

  task.setEnabled(false);
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(work).toHaveBeenCalledTimes(1);
});
