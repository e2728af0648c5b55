import { createFieldError, hasMinimumRole, type User } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { requireActiveUsers } from "../directory/users";

/** Loads the users named in the request's `field`, in the order of `ids`. Each must be able to approve. */
export async function requireApprovers(
  database: Queryable,
  ids: readonly string[],
  field: string
): Promise<User[]> {
  if (ids.length === 0) return [];
  const users = await requireActiveUsers(database, ids, field);
  if (!users.every(user => hasMinimumRole(user.role, "approver"))) {
    throw createFieldError(field, "approver_role_required");
  }
  return users.sort(
    (left, right) => ids.indexOf(left.id) - ids.indexOf(right.id)
  );
}
