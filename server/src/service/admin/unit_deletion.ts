import { ApiError } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { getViolatedConstraint, isForeignKeyViolation } from "../../db/errors";
import {
  deleteUnitRow,
  hasDirectMembers,
  selectChildUnits
} from "../../repository/admin/units";
import { insertAuditEvent } from "../../repository/audit/events";
import { releaseUnitSpace } from "../drive/spaces";
import { runOrganizationChange } from "./organization_change";
import { requireAdministeredUnit } from "./scope";

function rethrowReferenceConflict(error: unknown): never {
  if (!isForeignKeyViolation(error)) throw error;
  const constraint = getViolatedConstraint(error);
  throw new ApiError(
    409,
    constraint === "approval_chain_steps_head_of_unit"
      ? "unit_named_in_chain"
      : "unit_in_use",
    `The unit is still referenced through ${constraint}`
  );
}

export function deleteUnit(
  context: ServerContext,
  actor: Actor,
  unitId: string
): Promise<void> {
  return runOrganizationChange(context, actor, async ({ transaction, now }) => {
    await requireAdministeredUnit(transaction, actor, unitId);
    if (await hasDirectMembers(transaction, unitId)) {
      throw new ApiError(409, "unit_has_members", `Unit ${unitId} has members`);
    }
    if ((await selectChildUnits(transaction, unitId)).length > 0) {
      throw new ApiError(
        409,
        "unit_has_children",
        `Unit ${unitId} has child units`
      );
    }

    await releaseUnitSpace(transaction, unitId);
    await insertAuditEvent(transaction, now, {
      action: "unit_deleted",
      actorId: actor.id,
      unitId
    });
    await deleteUnitRow(transaction, unitId).catch(rethrowReferenceConflict);
  });
}
