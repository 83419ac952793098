import { getRetryDelayMs } from './backoff';

/** Runs one task at a time and repeats it with backoff until it succeeds. */
export class RetryingTask {
  private activeRun: Promise<boolean> | null = null;
  private queuedRun: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEnabled = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** While disabled, nothing starts and no retry is scheduled. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    clearTimeout(this.retryTimer);
  }

  /**
   * Starts the task now, or once more after the active run, which may have missed the caller's
   * change. Resolves to whether that run succeeded, and never rejects.
   */
  run(): Promise<boolean> {
    if (!this.isEnabled) return Promise.resolve(false);
    if (!this.activeRun) {
      this.activeRun = this.attemptTask().finally(() => {
        this.activeRun = null;
      });
      return this.activeRun;
    }
    this.queuedRun ??= this.activeRun.then(() => {
      this.queuedRun = null;
      return this.run();
    });
    return this.queuedRun;
  }

  private async attemptTask(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    try {
      await this.task();
      this.failureCount = 0;
      return true;
    } catch {
      this.failureCount += 1;
      if (this.isEnabled) {
        this.retryTimer = setTimeout(() => void this.run(), getRetryDelayMs(this.failureCount));
      }
      return false;
    }
  }
}
