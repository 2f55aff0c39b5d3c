import { getErrorMessage } from '../platform/logging/error-message.ts';

/** Runs an entry point. A failure prints its message without a stack trace and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exit(1);
  });
}
