import type { AttendanceReportRow } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { USERS_WITH_UNITS } from "../directory/users";

/** A SQL condition on `units`: the `actor` parameter may see the locations of the unit's direct members. */
export const LOCATION_ACCESS_CONDITION = `(($(actor.role) <> 'staff' AND units.head_id = $(actor.id))
  OR ($(actor.role) = 'admin' AND units.path_ids @> ARRAY[$(actor.unitId)::uuid]))`;

export async function canSeeLocations(
  database: Queryable,
  actor: Actor,
  userId: string
): Promise<boolean> {
  if (userId === actor.id) return true;
  const { exists } = await database.one<{ exists: boolean }>(
    `SELECT EXISTS (SELECT FROM ${USERS_WITH_UNITS} WHERE users.id = $(userId) AND ${LOCATION_ACCESS_CONDITION})`,
    { actor, userId }
  );
  return exists;
}

export async function isHeadOfAnyUnit(
  database: Queryable,
  userId: string,
  unitIds: string[]
): Promise<boolean> {
  const { exists } = await database.one<{ exists: boolean }>(
    "SELECT EXISTS (SELECT FROM units WHERE id = ANY($(unitIds)::uuid[]) AND head_id = $(userId))",
    { userId, unitIds }
  );
  return exists;
}

export type ReportMember = Omit<AttendanceReportRow["user"], "unitName">;

export interface MemberFilter {
  unitId: string;
  searchQuery?: string | null;
  afterId?: string | null;
  limit?: number | null;
}

/** Those who have ever been in the unit or below it, by name. */
export function selectHistoricalMembers(
  database: Queryable,
  { unitId, searchQuery = null, afterId = null, limit = null }: MemberFilter
): Promise<ReportMember[]> {
  return database.any(
    `SELECT id, work_id, name, avatar_url FROM users
     WHERE id IN (SELECT user_id FROM membership_versions WHERE unit_path_ids @> ARRAY[$(unitId)::uuid])
       AND ($(searchQuery) IS NULL OR search_vector @@ $(searchQuery)::tsquery)
       AND ($(afterId) IS NULL OR (sort_name, id) > (SELECT sort_name, id FROM users WHERE id = $(afterId)))
     ORDER BY sort_name, id LIMIT $(limit)`,
    { unitId, searchQuery, afterId, limit }
  );
}

export async function selectUnitNamesById(
  database: Queryable
): Promise<Map<string, string>> {
  const units = await database.any<{ id: string; name: string }>(
    "SELECT id, name FROM units"
  );
  return new Map(units.map(unit => [unit.id, unit.name]));
}
