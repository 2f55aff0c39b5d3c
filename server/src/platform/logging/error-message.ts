/** Returns the message of a thrown value, without its class name or stack trace. */
export function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}
