import type { AllowanceCount, LeaveAllowance } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";

const UNIT_SUBTREE =
  "SELECT id FROM units WHERE path_ids @> ARRAY[$(unitId)::uuid]";
/** From a member of `units` to the unit of `allowance`: 1 for their own unit. Their own allowance has distance 0. */
const UNIT_DISTANCE =
  "1 + cardinality(units.path_ids) - array_position(units.path_ids, allowance.unit_id)";

/** A query for the allowances of a unit and its ancestors. */
function buildInheritedAllowancesSql(unitIdSql: string): string {
  return `SELECT kind, from_year, days, ${UNIT_DISTANCE} AS distance
    FROM units JOIN unit_leave_allowances allowance ON allowance.unit_id = ANY(units.path_ids)
    WHERE units.id = ${unitIdSql}`;
}

/** For each kind and first year: the person's own allowance, or else that of their nearest unit with one. */
export function selectLeaveAllowances(
  database: Queryable,
  userId: string
): Promise<LeaveAllowance[]> {
  return database.any(
    `SELECT DISTINCT ON (from_year, kind) kind, from_year, days FROM (
       SELECT kind, from_year, days, 0 AS distance FROM leave_allowances WHERE user_id = $(userId)
       UNION ALL ${buildInheritedAllowancesSql("(SELECT unit_id FROM users WHERE id = $(userId))")}
     ) candidates ORDER BY from_year, kind, distance`,
    { userId }
  );
}

/** The allowance of each kind in the `year` parameter, for a member of `unitId` who has none of their own. */
const UNIT_ALLOWANCES = `SELECT DISTINCT ON (kind) kind, from_year, days
  FROM (${buildInheritedAllowancesSql("$(unitId)")}) candidates
  WHERE from_year <= $(year) ORDER BY kind, from_year DESC, distance`;

export function selectUnitAllowances(
  database: Queryable,
  unitId: string,
  year: number
): Promise<LeaveAllowance[]> {
  return database.any(UNIT_ALLOWANCES, { unitId, year });
}

/** Counts the active people in or below a unit whose own allowance, or their subunit's, differs from the unit's. */
export function selectAllowanceExceptions(
  database: Queryable,
  unitId: string,
  year: number
): Promise<AllowanceCount[]> {
  return database.any(
    `WITH candidates AS (
       SELECT users.id AS user_id, kind, from_year, days, 0 AS distance
       FROM leave_allowances JOIN users ON users.id = user_id
       WHERE users.status = 'active' AND users.unit_id IN (${UNIT_SUBTREE})
       UNION ALL
       SELECT users.id, kind, from_year, days, ${UNIT_DISTANCE}
       FROM unit_leave_allowances allowance JOIN units ON units.path_ids @> ARRAY[allowance.unit_id]
       JOIN users ON users.unit_id = units.id
       WHERE users.status = 'active' AND allowance.unit_id <> $(unitId) AND allowance.unit_id IN (${UNIT_SUBTREE})
     ), overrides AS (
       SELECT DISTINCT ON (user_id, kind) kind, from_year, days FROM candidates
       WHERE from_year <= $(year) ORDER BY user_id, kind, from_year DESC, distance
     )
     SELECT kind, overrides.days, count(*) AS member_count
     FROM overrides LEFT JOIN (${UNIT_ALLOWANCES}) defaults USING (kind)
     WHERE overrides.from_year >= coalesce(defaults.from_year, 0) AND overrides.days IS DISTINCT FROM defaults.days
     GROUP BY kind, overrides.days ORDER BY kind, overrides.days`,
    { unitId, year }
  );
}

export async function upsertLeaveAllowance(
  transaction: Transaction,
  userId: string,
  allowance: LeaveAllowance
): Promise<void> {
  await transaction.none(
    `INSERT INTO leave_allowances (user_id, kind, from_year, days) VALUES ($(userId), $(kind), $(fromYear), $(days))
     ON CONFLICT (user_id, kind, from_year) DO UPDATE SET days = excluded.days`,
    { userId, ...allowance }
  );
}

/** Also removes the allowances of the same kind and first year from the subunits and people below. */
export async function replaceUnitAllowance(
  transaction: Transaction,
  unitId: string,
  allowance: LeaveAllowance
): Promise<void> {
  const isReplaced = "kind = $(kind) AND from_year = $(fromYear)";
  await transaction.none(
    `DELETE FROM leave_allowances
     WHERE ${isReplaced} AND user_id IN (SELECT id FROM users WHERE unit_id IN (${UNIT_SUBTREE}));
     DELETE FROM unit_leave_allowances WHERE ${isReplaced} AND unit_id IN (${UNIT_SUBTREE});
     INSERT INTO unit_leave_allowances (unit_id, kind, from_year, days) VALUES ($(unitId), $(kind), $(fromYear), $(days))`,
    { unitId, ...allowance }
  );
}
