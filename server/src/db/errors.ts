import { DatabaseError } from "pg";
import { hasErrorCode } from "../error_code";

const FOREIGN_KEY_VIOLATION = "23503";
const DEADLOCK_DETECTED = "40P01";
// SQLSTATE classes: data exception, constraint violation, transaction rollback, program limit exceeded.
const STATEMENT_REFUSAL_PATTERN = /^(22|23|40|54)/;

/** The name of the constraint or unique index that `error` violated, if any. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof Error &&
    "constraint" in error &&
    typeof error.constraint === "string"
    ? error.constraint
    : undefined;
}

/** Whether PostgreSQL refused a statement because of its data, as opposed to being unavailable. */
export function isStatementRefusal(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    STATEMENT_REFUSAL_PATTERN.test(error.code ?? "")
  );
}

export function isDeadlock(error: unknown): boolean {
  return hasErrorCode(error, DEADLOCK_DETECTED);
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasErrorCode(error, FOREIGN_KEY_VIOLATION);
}
