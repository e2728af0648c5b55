import { hasMinimumRole, type User } from "../directory";

type RoleAndStatus = Pick<User, "role" | "status">;

function canApprove({ role, status }: RoleAndStatus): boolean {
  return status === "active" && hasMinimumRole(role, "approver");
}

/** Whether the change passes the member's approval duties and units on to others. */
export function endsApprovalDuties(
  previous: RoleAndStatus,
  next: RoleAndStatus
): boolean {
  return canApprove(previous) && !canApprove(next);
}
