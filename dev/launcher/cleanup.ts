/** Undo steps, which run once and in reverse order. */
export class CleanupStack {
  private readonly steps: (() => Promise<unknown>)[] = [];

  add(step: () => Promise<unknown>): void {
    this.steps.push(step);
  }

  async run(): Promise<void> {
    for (const step of this.steps.splice(0).reverse()) await step();
  }
}

/** Calls `main`, then its cleanup steps when it settles or the process is told to stop. */
export async function runWithCleanup(main: (cleanup: CleanupStack) => Promise<void>) {
  const cleanup = new CleanupStack();
  const signalReceived = new Promise<true>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(true));
  });
  const wasInterrupted = await Promise.race([signalReceived, main(cleanup)]).finally(() =>
    cleanup.run(),
  );
  // `main` may still be running, and must start nothing after its cleanup.
  if (wasInterrupted) process.exit();
}
