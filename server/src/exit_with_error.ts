function getErrorMessage(error: unknown): string {
  // A failed connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join("\n");
  }
  return error instanceof Error ? error.message : String(error);
}

/** Reports a failed command to the operator, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}
