import type { Queryable } from "../../db/database";
import { buildEpochMsSql } from "./epoch";

export interface MembershipVersion {
  effectiveMs: number;
  unitPathIds: string[];
  isActive: boolean;
}

/**
 * Appends a version for each selected user whose unit path or status differs from their latest one.
 * Call it in the transaction that transfers, disables or enables users, or that moves a unit.
 */
export async function recordMembershipChanges(
  transaction: Queryable,
  effectiveAt: Date,
  selection: { userIds: string[] } | { withinUnitId: string }
): Promise<void> {
  const condition =
    "userIds" in selection
      ? "users.id = ANY($(userIds)::uuid[])"
      : "units.path_ids @> ARRAY[$(withinUnitId)::uuid]";
  await transaction.none(
    `INSERT INTO membership_versions (user_id, effective_at, unit_path_ids, is_active)
     SELECT users.id, $(effectiveAt), units.path_ids, users.status = 'active'
     FROM users JOIN units ON units.id = users.unit_id
     LEFT JOIN LATERAL (
       SELECT unit_path_ids, is_active FROM membership_versions WHERE user_id = users.id ORDER BY id DESC LIMIT 1
     ) latest ON true
     WHERE ${condition}
       AND (latest.unit_path_ids, latest.is_active) IS DISTINCT FROM (units.path_ids, users.status = 'active')`,
    { effectiveAt, ...selection }
  );
}

/** Oldest first. */
export function selectMembershipVersions(
  database: Queryable,
  userIds: string[]
): Promise<(MembershipVersion & { userId: string })[]> {
  return database.any(
    `SELECT user_id, ${buildEpochMsSql("effective_at")} AS effective_ms, unit_path_ids, is_active
     FROM membership_versions WHERE user_id = ANY($(userIds)::uuid[]) ORDER BY id`,
    { userIds }
  );
}
