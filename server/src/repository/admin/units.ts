import { UNIT_PATH_SEPARATOR } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { UNIT_COLUMNS, type UnitRow } from "../directory/units";

function selectUnitsWhere(
  database: Queryable,
  condition: string,
  values: object
): Promise<UnitRow[]> {
  return database.any(
    `SELECT ${UNIT_COLUMNS}, path_ids FROM units WHERE ${condition} ORDER BY sort_order, name`,
    values
  );
}

export function selectUnitsByIds(
  database: Queryable,
  ids: string[]
): Promise<UnitRow[]> {
  return selectUnitsWhere(database, "id = ANY($(ids)::uuid[])", { ids });
}

export function selectChildUnits(
  database: Queryable,
  parentId: string
): Promise<UnitRow[]> {
  return selectUnitsWhere(database, "parent_id = $(parentId)", { parentId });
}

/** The unit and its descendants. */
export function selectSubtreeUnits(
  database: Queryable,
  id: string
): Promise<UnitRow[]> {
  return selectUnitsWhere(database, "path_ids @> ARRAY[$(id)::uuid]", { id });
}

export function selectUnitsByHeadIds(
  database: Queryable,
  headIds: string[]
): Promise<UnitRow[]> {
  return selectUnitsWhere(database, "head_id = ANY($(headIds)::uuid[])", {
    headIds
  });
}

export async function countUnits(database: Queryable): Promise<number> {
  const { count } = await database.one<{ count: number }>(
    "SELECT count(*) FROM units"
  );
  return count;
}

/** Disabled members count. */
export async function hasDirectMembers(
  database: Queryable,
  unitId: string
): Promise<boolean> {
  const { exists } = await database.one<{ exists: boolean }>(
    "SELECT EXISTS (SELECT FROM users WHERE unit_id = $(unitId))",
    { unitId }
  );
  return exists;
}

/** Also rewrites the paths of the unit and its descendants. Under a new parent, the unit becomes the last child. */
export async function updateUnitPosition(
  database: Queryable,
  unit: Pick<UnitRow, "id" | "name" | "parentId">
): Promise<void> {
  await database.none(
    `UPDATE units SET name = $(name), parent_id = $(parentId),
       sort_order = CASE WHEN parent_id IS NOT DISTINCT FROM $(parentId) THEN sort_order
         ELSE (SELECT coalesce(max(sort_order) + 1, 0) FROM units WHERE parent_id = $(parentId)) END
     WHERE id = $(id);

     WITH RECURSIVE subtree AS (
       SELECT units.id, concat_ws($(separator), parent.path, units.name) AS path, parent.path_ids || units.id AS path_ids
       FROM units LEFT JOIN units parent ON parent.id = units.parent_id
       WHERE units.id = $(id)
       UNION ALL
       SELECT units.id, concat_ws($(separator), subtree.path, units.name), subtree.path_ids || units.id
       FROM units JOIN subtree ON subtree.id = units.parent_id
     )
     UPDATE units SET path = subtree.path, path_ids = subtree.path_ids FROM subtree WHERE subtree.id = units.id`,
    { ...unit, separator: UNIT_PATH_SEPARATOR }
  );
}

export async function updateUnitHead(
  database: Queryable,
  id: string,
  headId: string | null
): Promise<void> {
  await database.none("UPDATE units SET head_id = $(headId) WHERE id = $(id)", {
    id,
    headId
  });
}

export async function updateUnitOrder(
  database: Queryable,
  orderedIds: string[]
): Promise<void> {
  await database.none(
    `UPDATE units SET sort_order = ordinality - 1
     FROM unnest($(orderedIds)::uuid[]) WITH ORDINALITY AS ordered (id) WHERE ordered.id = units.id`,
    { orderedIds }
  );
}

export async function deleteUnitRow(
  database: Queryable,
  id: string
): Promise<void> {
  await database.none("DELETE FROM units WHERE id = $(id)", { id });
}
