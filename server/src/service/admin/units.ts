import { randomUUID } from "node:crypto";
import {
  createFieldError,
  MAX_UNIT_DEPTH,
  type CreateUnitInput,
  type OrgUnit
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { getViolatedConstraint } from "../../db/errors";
import { insertAuditEvent } from "../../repository/audit/events";
import { insertUnit, lockOrganization } from "../../repository/directory/units";
import { requireAdministeredUnit } from "./scope";

function rethrowNameConflict(error: unknown): never {
  if (getViolatedConstraint(error) === "units_sibling_name")
    throw createFieldError("name", "unit_name_taken", 409);
  throw error;
}

export function createUnit(
  context: ServerContext,
  actor: Actor,
  input: CreateUnitInput
): Promise<OrgUnit> {
  return runInTransaction(context.database, async transaction => {
    await lockOrganization(transaction);
    const parent = await requireAdministeredUnit(
      transaction,
      actor,
      input.parentId
    );
    if (parent.pathIds.length >= MAX_UNIT_DEPTH)
      throw createFieldError("parentId", "unit_too_deep");

    const unit = await insertUnit(transaction, {
      id: randomUUID(),
      ...input
    }).catch(rethrowNameConflict);
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "unit_created",
      actorId: actor.id,
      unitId: unit.id,
      details: { unit: unit.path }
    });
    return unit;
  });
}
