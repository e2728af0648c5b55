import { hasMinimumRole, type User } from "../directory";

type Standing = Pick<User, "role" | "status">;

function canApprove({ role, status }: Standing): boolean {
  return status === "active" && hasMinimumRole(role, "approver");
}

/** Whether the change passes the member's approval duties and units on to others. */
export function endsApprovalDuties(
  previous: Standing,
  next: Standing
): boolean {
  return canApprove(previous) && !canApprove(next);
}
