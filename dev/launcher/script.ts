/** A failure that the developer can fix. Its message is one line that says how. */
export class SetupError extends Error {}

/** Runs a script's entry point. A `SetupError` is printed without its stack. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  });
}
