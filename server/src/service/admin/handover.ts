import {
  endsApprovalDuties,
  groupBy,
  type MemberHandover,
  type User
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { selectUnitsByHeadIds } from "../../repository/admin/units";
import type { UnitRow } from "../../repository/directory/units";
import {
  transferApprovalDuties,
  previewApprovalHandover
} from "../approvals/handover";
import { countOwnedGroups } from "../chat/group_ownership";
import { hasChangedField, type MemberUpdate } from "./member_edits";
import type { OrganizationChange } from "./organization_change";
import {
  isInAdminScope,
  requireAdministeredUnit,
  requireAdministeredUser
} from "./scope";
import { replaceUnitHead } from "./unit_heads";

export async function previewMemberHandover(
  { database }: ServerContext,
  actor: Actor,
  userId: string
): Promise<MemberHandover> {
  await requireAdministeredUser(database, actor, userId);
  const headedUnits = await selectUnitsByHeadIds(database, [userId]);
  return {
    approvals: await previewApprovalHandover(database, actor, userId),
    headedUnits: headedUnits.map(({ id, name, pathIds }) => ({
      id,
      name,
      isInScope: isInAdminScope(actor, pathIds)
    })),
    ownedGroupCount: await countOwnedGroups(database, userId)
  };
}

/** Whether the head was transferred to a unit that is neither within nor above `headedUnit`. */
async function isInOtherBranch(
  { transaction, admin }: OrganizationChange,
  update: MemberUpdate,
  headedUnit: UnitRow
): Promise<boolean> {
  if (!hasChangedField(update, "unitId")) return false;
  const unit = await requireAdministeredUnit(
    transaction,
    admin,
    update.next.unitId
  );
  return (
    !unit.pathIds.includes(headedUnit.id) &&
    !headedUnit.pathIds.includes(unit.id)
  );
}

/** A unit that is left without a head falls under the next head up. */
async function transferHeadedUnits(
  change: OrganizationChange,
  updates: MemberUpdate[],
  successor: User | null
): Promise<void> {
  const userIds = updates.map(update => update.next.id);
  const unitsByHeadId = groupBy(
    await selectUnitsByHeadIds(change.transaction, userIds),
    unit => unit.headId
  );
  for (const update of updates) {
    for (const unit of unitsByHeadId.get(update.next.id) ?? []) {
      const isInScope = isInAdminScope(change.admin, unit.pathIds);
      if (endsApprovalDuties(update.previous, update.next)) {
        await replaceUnitHead(change, unit, isInScope ? successor : null);
      } else if (isInScope && (await isInOtherBranch(change, update, unit))) {
        await replaceUnitHead(change, unit, null);
      }
    }
  }
}

/** Passes on the approval duties and units of members who can no longer hold them. */
export async function transferDuties(
  change: OrganizationChange,
  updates: MemberUpdate[],
  successor: User | null
): Promise<void> {
  const { context, transaction, admin } = change;
  for (const { previous, next } of updates) {
    if (endsApprovalDuties(previous, next)) {
      await transferApprovalDuties(context, transaction, admin, {
        userId: next.id,
        successorId: successor?.id
      });
    }
  }
  await transferHeadedUnits(change, updates, successor);
}
