import {
  listEnabledDriveFlags,
  type DriveFlag,
  type DriveGrant,
  type UpdateDrivePermissionsInput
} from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import {
  buildGrantedFlagsSql,
  buildManagedSpaceIdsSql,
  GRANTS_IN_FORCE
} from "./access_sql";

export interface Grantee extends Pick<DriveGrant, "granteeId" | "granteeType"> {
  granteeName: string;
  granteeAvatarUrl: string | null;
  /** Ids from the root unit down to and including the grantee. */
  granteePathIds: string[];
  /** Null unless the grantee is an admin. */
  adminUnitId: string | null;
}

export interface GrantRecord extends Grantee {
  id: string;
  itemId: string;
  flags: DriveFlag[];
  isSpaceManager: boolean;
}

/** A query for the `Grantee` whose id is in column `idSql`. */
function buildGranteeSql(idSql: string): string {
  return `SELECT id AS grantee_id, 'unit' AS grantee_type, name AS grantee_name,
      NULL AS grantee_avatar_url, path_ids AS grantee_path_ids, NULL AS admin_unit_id
    FROM units WHERE id = ${idSql}
    UNION ALL
    SELECT id, 'user', name, avatar_url, (SELECT path_ids FROM units WHERE id = users.unit_id) || id,
      CASE WHEN role = 'admin' THEN unit_id END
    FROM users WHERE id = ${idSql}`;
}

const REQUESTED_GRANTEES = `unnest($(granteeIds)::uuid[]) AS requested (grantee_id),
  LATERAL (${buildGranteeSql("requested.grantee_id")}) grantee`;

export function selectGrantees(
  database: Queryable,
  granteeIds: string[]
): Promise<Grantee[]> {
  return database.any(`SELECT grantee.* FROM ${REQUESTED_GRANTEES}`, {
    granteeIds
  });
}

/** The item's own and inherited grants: units from the widest down, then people. */
export function selectGrantsInForce(
  database: Queryable,
  itemId: string
): Promise<GrantRecord[]> {
  return database.any(
    `SELECT grant_in_force.id, grant_in_force.item_id, grant_in_force.flags, grantee.*,
       item.space_id IN (${buildManagedSpaceIdsSql("grantee_path_ids", "admin_unit_id")}) AS is_space_manager
     FROM drive_items item, LATERAL (${GRANTS_IN_FORCE}) grant_in_force,
       LATERAL (${buildGranteeSql("grant_in_force.grantee_id")}) grantee
     WHERE item.id = $(itemId)
     ORDER BY CASE WHEN grantee_type = 'unit' THEN cardinality(grantee_path_ids) END, grantee_name`,
    { itemId }
  );
}

export function selectGranteeIdsOfItems(
  database: Queryable,
  itemIds: string[]
): Promise<string[]> {
  return database.map(
    "SELECT DISTINCT grantee_id FROM drive_grants WHERE item_id = ANY($(itemIds)::uuid[])",
    { itemIds },
    (row: { granteeId: string }) => row.granteeId
  );
}

interface GrantedFlags {
  itemId: string;
  granteeId: string;
  flags: DriveFlag[];
}

/** One row for each pair of an item and a grantee, counting the grants of the grantee's units. */
export function selectGrantedFlags(
  database: Queryable,
  itemIds: string[],
  granteeIds: string[]
): Promise<GrantedFlags[]> {
  return database.any(
    `SELECT item.id AS item_id, grantee.grantee_id,
       coalesce((${buildGrantedFlagsSql("grantee.grantee_path_ids")}), '{}') AS flags
     FROM drive_items item, ${REQUESTED_GRANTEES}
     WHERE item.id = ANY($(itemIds)::uuid[]) ORDER BY item.id, grantee.grantee_id`,
    { itemIds, granteeIds }
  );
}

export async function updateGrants(
  transaction: Transaction,
  itemId: string,
  { grants, removedGranteeIds, inherits }: UpdateDrivePermissionsInput
): Promise<void> {
  const rows = grants.map(grant => ({
    userId: grant.granteeType === "user" ? grant.granteeId : null,
    unitId: grant.granteeType === "unit" ? grant.granteeId : null,
    flags: listEnabledDriveFlags(grant)
  }));
  await transaction.none(
    `DELETE FROM drive_grants WHERE item_id = $(itemId) AND grantee_id = ANY($(removedGranteeIds)::uuid[]);
     INSERT INTO drive_grants (item_id, user_id, unit_id, flags)
     SELECT $(itemId), input.*
     FROM jsonb_to_recordset($(rows:json)) AS input ("userId" uuid, "unitId" uuid, flags text[])
     ON CONFLICT (item_id, grantee_id) DO UPDATE SET flags = excluded.flags;
     UPDATE drive_items SET inherits = coalesce($(inherits), inherits),
       has_grants = EXISTS (SELECT FROM drive_grants WHERE item_id = $(itemId))
     WHERE id = $(itemId)`,
    { itemId, rows, removedGranteeIds, inherits }
  );
}
