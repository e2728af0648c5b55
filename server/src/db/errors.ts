import { hasErrorCode } from "../error_code";

const FOREIGN_KEY_VIOLATION = "23503";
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
  return hasErrorCode(error, DEADLOCK_DETECTED);
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasErrorCode(error, FOREIGN_KEY_VIOLATION);
}
