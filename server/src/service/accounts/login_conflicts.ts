import { createFieldError } from "@chancery/shared";
import { getViolatedConstraint } from "../../db/errors";

/** Converts a duplicate work ID or e-mail address to a field error. */
export function rethrowLoginConflict(error: unknown): never {
  const constraint = getViolatedConstraint(error);
  if (constraint === "users_work_id") {
    throw createFieldError("workId", "work_id_taken", 409);
  }
  if (constraint === "users_email") {
    throw createFieldError("email", "email_taken", 409);
  }
  throw error;
}
