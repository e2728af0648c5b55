import {
  UNIT_PATH_SEPARATOR,
  type DirectoryUnit,
  type OrgUnit
} from "@chancery/shared";
import type { Queryable } from "../../db/database";

export const UNIT_COLUMNS = `units.id, units.name, units.parent_id, units.sort_order AS "order", units.path, units.head_id`;

export interface UnitRow extends OrgUnit {
  /** Unit ids from the root down to and including this unit. */
  pathIds: string[];
}

export function selectUnit(
  database: Queryable,
  id: string
): Promise<UnitRow | null> {
  return database.oneOrNone(
    `SELECT ${UNIT_COLUMNS}, path_ids FROM units WHERE id = $(id)`,
    { id }
  );
}

/** Triggers advance it with every change to the result of `selectDirectoryUnits`. */
export async function selectUnitTreeRevision(
  database: Queryable
): Promise<number> {
  const { revision } = await database.one<{ revision: number }>(
    "SELECT revision FROM unit_tree_revision"
  );
  return revision;
}

export function selectDirectoryUnits(
  database: Queryable
): Promise<DirectoryUnit[]> {
  return database.any(
    `WITH direct_counts AS (
       SELECT unit_id, count(*) FROM users WHERE status = 'active' GROUP BY unit_id
     ), subtree_counts AS (
       SELECT ancestor_id, sum(count)::integer AS member_count
       FROM direct_counts JOIN units ON units.id = unit_id, unnest(path_ids) ancestor_id
       GROUP BY ancestor_id
     )
     SELECT ${UNIT_COLUMNS}, coalesce(member_count, 0) AS member_count
     FROM units LEFT JOIN subtree_counts ON ancestor_id = units.id
     ORDER BY sort_order, name`
  );
}

/** Appends the unit after its siblings. */
export function insertUnit(
  database: Queryable,
  unit: Pick<OrgUnit, "id" | "name" | "parentId">
): Promise<OrgUnit> {
  return database.one(
    `INSERT INTO units (id, name, parent_id, sort_order, path, path_ids)
     VALUES ($(id), $(name), $(parentId),
       (SELECT coalesce(max(sort_order) + 1, 0) FROM units WHERE parent_id = $(parentId)),
       concat_ws($(separator), (SELECT path FROM units WHERE id = $(parentId)), $(name)),
       (SELECT path_ids FROM units WHERE id = $(parentId)) || $(id)::uuid)
     RETURNING ${UNIT_COLUMNS}`,
    { ...unit, separator: UNIT_PATH_SEPARATOR }
  );
}

/** Serializes changes to units and their members until the transaction ends. */
export async function lockOrganization(transaction: Queryable): Promise<void> {
  await transaction.one(
    "SELECT pg_advisory_xact_lock(hashtext('organization'))"
  );
}
