/** Runs an entry point. A failure prints its message without a stack trace and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    // A refused connection to a host with several addresses is an AggregateError with no message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  });
}
