const DEADLOCK_DETECTED = "40P01";

/** The name of the constraint or unique index that `error` violated, if any. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof Error &&
    "constraint" in error &&
    typeof error.constraint === "string"
    ? error.constraint
    : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === DEADLOCK_DETECTED
  );
}
