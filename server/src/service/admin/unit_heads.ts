import { createFieldError, hasMinimumRole, type User } from "@chancery/shared";
import { updateUnitHead } from "../../repository/admin/units";
import { insertAuditEvent } from "../../repository/audit/events";
import type { UnitRow } from "../../repository/directory/units";
import { selectUser } from "../../repository/directory/users";
import {
  publishAccessChange,
  type OrganizationChange
} from "./organization_change";
import { requireAdministeredUser } from "./scope";

/** Loads the user named in the request's `field`, who must be an active approver within the admin's scope. */
export async function requireAdministeredApprover(
  { transaction, admin }: OrganizationChange,
  userId: string,
  field: string
): Promise<User> {
  const user = await requireAdministeredUser(transaction, admin, userId);
  if (user.status === "disabled") {
    throw createFieldError(field, "user_disabled");
  }
  if (!hasMinimumRole(user.role, "approver")) {
    throw createFieldError(field, "approver_role_required");
  }
  return user;
}

export async function replaceUnitHead(
  change: OrganizationChange,
  unit: UnitRow,
  head: User | null
): Promise<void> {
  const { transaction, admin, now } = change;
  const previousHead = unit.headId
    ? await selectUser(transaction, unit.headId)
    : null;
  await updateUnitHead(transaction, unit.id, head?.id ?? null);
  await insertAuditEvent(transaction, now, {
    action: "unit_head_changed",
    actorId: admin.id,
    unitId: unit.id,
    details: {
      head: head?.name ?? null,
      previousHead: previousHead?.name ?? null
    }
  });
  publishAccessChange(
    change,
    [previousHead, head].flatMap(user => user?.id ?? [])
  );
}
