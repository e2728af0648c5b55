import { roleSchema, type Role } from "./schemas";

/** Roles are ordered: an admin is also an approver, and an approver is also staff. */
export function hasMinimumRole(role: Role, minimumRole: Role): boolean {
  return (
    roleSchema.options.indexOf(role) >= roleSchema.options.indexOf(minimumRole)
  );
}
