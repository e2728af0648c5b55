import type { UserSummary } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import { USERS_WITH_UNITS } from "../directory/users";

export const CAN_APPROVE = "users.status = 'active' AND users.role <> 'staff'";

/** Blocks `lockOrganization` until the transaction ends, so that nobody is disabled while being given a duty. */
export async function lockOrganizationShared(
  transaction: Transaction
): Promise<void> {
  await transaction.one(
    "SELECT pg_advisory_xact_lock_shared(hashtext('organization'))"
  );
}

/** A query for the heads of a unit and its ancestors who can approve, nearest first. */
export function buildHeadsSql(unitIdSql: string): string {
  return `SELECT users.id, users.name, users.avatar_url
    FROM units origin JOIN units ancestor ON ancestor.id = ANY(origin.path_ids)
    JOIN users ON users.id = ancestor.head_id
    WHERE origin.id = ${unitIdSql} AND ${CAN_APPROVE}
    ORDER BY cardinality(ancestor.path_ids) DESC`;
}

export function selectHeads(
  database: Queryable,
  unitId: string
): Promise<UserSummary[]> {
  return database.any(buildHeadsSql("$(unitId)"), { unitId });
}

/** The active admins who govern a unit, nearest first. */
export function selectGoverningAdmins(
  database: Queryable,
  unitId: string
): Promise<UserSummary[]> {
  return database.any(
    `SELECT users.id, users.name, users.avatar_url
     FROM units JOIN users ON users.unit_id = ANY(units.path_ids)
     WHERE units.id = $(unitId) AND users.role = 'admin' AND users.status = 'active'
     ORDER BY array_position(units.path_ids, users.unit_id) DESC, users.created_at, users.id`,
    { unitId }
  );
}

export function selectUnitOfUser(
  database: Queryable,
  userId: string
): Promise<{ id: string; pathIds: string[] }> {
  return database.one(
    `SELECT units.id, units.path_ids FROM ${USERS_WITH_UNITS} WHERE users.id = $(userId)`,
    { userId }
  );
}
