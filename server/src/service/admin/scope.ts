import {
  createForbiddenError,
  createNotFoundError,
  type User
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { selectUnit, type UnitRow } from "../../repository/directory/units";
import { selectUser } from "../../repository/directory/users";

/** An admin's scope is their own unit and its descendants. */
export function isInAdminScope(
  actor: Actor,
  unitPathIds: readonly string[]
): boolean {
  return actor.role === "admin" && unitPathIds.includes(actor.unitId);
}

export async function requireAdministeredUnit(
  database: Queryable,
  actor: Actor,
  unitId: string
): Promise<UnitRow> {
  const unit = await selectUnit(database, unitId);
  if (!unit) throw createNotFoundError("Unit", unitId);
  if (!isInAdminScope(actor, unit.pathIds)) {
    throw createForbiddenError(
      `Unit ${unitId} is outside the caller's admin scope`
    );
  }
  return unit;
}

export async function requireAdministeredUser(
  database: Queryable,
  actor: Actor,
  userId: string
): Promise<User> {
  const user = await selectUser(database, userId);
  if (!user) throw createNotFoundError("User", userId);
  await requireAdministeredUnit(database, actor, user.unitId);
  return user;
}
