import { randomUUID } from "node:crypto";
import {
  ApiError,
  createFieldError,
  MAX_UNIT_COUNT,
  MAX_UNIT_DEPTH,
  type CreateUnitInput,
  type OrgUnit,
  type UpdateUnitInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { getViolatedConstraint } from "../../db/errors";
import {
  countUnits,
  selectChildUnits,
  selectSubtreeUnits,
  updateUnitOrder,
  updateUnitPosition
} from "../../repository/admin/units";
import { recordMembershipChanges } from "../../repository/attendance/memberships";
import {
  insertAuditEvent,
  insertAuditEvents
} from "../../repository/audit/events";
import { insertUnit, type UnitRow } from "../../repository/directory/units";
import { selectUserIdsWithinUnits } from "../../repository/directory/users";
import {
  publishAccessChange,
  runOrganizationChange,
  type OrganizationChange
} from "./organization_change";
import { requireAdministeredUnit } from "./scope";
import { replaceUnitHead, requireAdministeredApprover } from "./unit_heads";

function rethrowNameConflict(error: unknown): never {
  if (getViolatedConstraint(error) === "units_sibling_name") {
    throw createFieldError("name", "unit_name_taken", 409);
  }
  throw error;
}

export async function assertUnitCapacity(
  database: Queryable,
  addedCount: number
): Promise<void> {
  if ((await countUnits(database)) + addedCount > MAX_UNIT_COUNT) {
    throw new ApiError(
      409,
      "too_many_units",
      `Adding ${addedCount} units would exceed the limit of ${MAX_UNIT_COUNT}`
    );
  }
}

/** The caller has checked scope, depth and capacity. A parent precedes its children in `units`. */
export async function addUnits(
  { transaction, admin, now }: OrganizationChange,
  units: Pick<OrgUnit, "id" | "name" | "parentId">[]
): Promise<void> {
  for (const unit of units) {
    await insertUnit(transaction, unit).catch(rethrowNameConflict);
  }
  await insertAuditEvents(
    transaction,
    now,
    units.map(unit => ({
      action: "unit_created",
      actorId: admin.id,
      unitId: unit.id
    }))
  );
}

export function createUnit(
  context: ServerContext,
  actor: Actor,
  input: CreateUnitInput
): Promise<OrgUnit> {
  const id = randomUUID();
  return runOrganizationChange(context, actor, async change => {
    const { transaction } = change;
    const parent = await requireAdministeredUnit(
      transaction,
      actor,
      input.parentId
    );
    if (parent.pathIds.length >= MAX_UNIT_DEPTH) {
      throw createFieldError("parentId", "unit_too_deep");
    }
    await assertUnitCapacity(transaction, 1);
    await addUnits(change, [{ id, ...input }]);
    return requireAdministeredUnit(transaction, actor, id);
  });
}

async function assertMovable(
  { transaction, admin }: OrganizationChange,
  unit: UnitRow,
  parentId: string
): Promise<void> {
  const parent = await requireAdministeredUnit(transaction, admin, parentId);
  if (parent.pathIds.includes(unit.id)) {
    throw createFieldError("parentId", "unit_cycle", 409);
  }

  const subtree = await selectSubtreeUnits(transaction, unit.id);
  const maxDepth = Math.max(...subtree.map(({ pathIds }) => pathIds.length));
  const depthIncrease = parent.pathIds.length + 1 - unit.pathIds.length;
  if (maxDepth + depthIncrease > MAX_UNIT_DEPTH) {
    throw createFieldError("parentId", "unit_too_deep");
  }
}

async function renameOrMoveUnit(
  change: OrganizationChange,
  unit: UnitRow,
  { name = unit.name, parentId }: UpdateUnitInput
): Promise<void> {
  const { transaction, admin, now } = change;
  const isMove = parentId !== undefined && parentId !== unit.parentId;
  if (!isMove && name === unit.name) return;
  if (isMove) await assertMovable(change, unit, parentId);

  await updateUnitPosition(transaction, {
    id: unit.id,
    name,
    parentId: parentId ?? unit.parentId
  }).catch(rethrowNameConflict);
  if (isMove) {
    await recordMembershipChanges(transaction, now, { withinUnitId: unit.id });
  }

  const { path } = await requireAdministeredUnit(transaction, admin, unit.id);
  await insertAuditEvent(transaction, now, {
    action: isMove ? "unit_moved" : "unit_renamed",
    actorId: admin.id,
    unitId: unit.id,
    details: { unit: path, previousUnit: unit.path }
  });
  publishAccessChange(
    change,
    await selectUserIdsWithinUnits(transaction, [unit.id])
  );
}

export function updateUnit(
  context: ServerContext,
  actor: Actor,
  unitId: string,
  input: UpdateUnitInput
): Promise<OrgUnit> {
  const { headId } = input;
  return runOrganizationChange(context, actor, async change => {
    const unit = await requireAdministeredUnit(
      change.transaction,
      actor,
      unitId
    );
    await renameOrMoveUnit(change, unit, input);
    if (headId !== undefined && headId !== unit.headId) {
      const head = headId
        ? await requireAdministeredApprover(change, headId, "headId")
        : null;
      await replaceUnitHead(change, unit, head);
    }
    return requireAdministeredUnit(change.transaction, actor, unitId);
  });
}

export function reorderUnits(
  context: ServerContext,
  actor: Actor,
  parentId: string,
  unitIds: string[]
): Promise<void> {
  return runOrganizationChange(context, actor, async ({ transaction, now }) => {
    await requireAdministeredUnit(transaction, actor, parentId);
    const children = await selectChildUnits(transaction, parentId);
    const listedIds = new Set(unitIds);
    if (
      children.length !== unitIds.length ||
      !children.every(child => listedIds.has(child.id))
    ) {
      throw new ApiError(
        409,
        "concurrent_update",
        `unitIds must list each child of unit ${parentId} once`
      );
    }

    await updateUnitOrder(transaction, unitIds);
    await insertAuditEvent(transaction, now, {
      action: "units_reordered",
      actorId: actor.id,
      unitId: parentId
    });
  });
}
