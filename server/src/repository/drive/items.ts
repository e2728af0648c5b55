import type { DriveFlag, DriveItem } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";
import {
  buildTextStatusSql,
  type StoredTextStatus
} from "../documents/documents";
import { ACCESS_JOIN } from "./access_sql";

/** An item together with one actor's access to it. */
export interface ItemRecord extends Omit<
  DriveItem,
  "mime" | "textIndexed" | "textStatus" | "permissions"
> {
  flags: DriveFlag[];
  pathIds: string[];
  inherits: boolean;
  sortName: string;
  storedTextStatus: StoredTextStatus;
  trashRootId: string | null;
}

const SPACE_UNIT_ID = "(SELECT unit_id FROM drive_spaces WHERE id = item.id)";

/** A department space is named after its unit. */
export const ITEM_NAME = `coalesce(CASE WHEN item.parent_id IS NULL THEN
  (SELECT name FROM units WHERE id = ${SPACE_UNIT_ID}) END, item.name)`;

/** The columns of an `ItemRecord`. Requires `ACCESS_JOIN`. */
export const ITEM_COLUMNS = `item.id, item.space_id, item.space_type, item.parent_id, item.path_ids,
  coalesce(item.owner_id, ${SPACE_UNIT_ID}) AS owner_id, ${buildUserSummarySql("item.owner_id")} AS owner,
  ${ITEM_NAME} AS name, item.sort_name, item.is_folder, item.sha256, item.size, item.tags, item.attributes,
  ${buildTextStatusSql("item.sha256")} AS stored_text_status, item.updated_at, item.trash_root_id,
  item.inherits, item.has_grants OR NOT item.inherits AS has_own_permissions,
  access.flags, access.is_space_manager`;

/** In the order of `ids`. Includes trashed items and those that `actor` cannot view. */
export function selectItems(
  database: Queryable,
  actor: Actor,
  ids: string[]
): Promise<ItemRecord[]> {
  return database.any(
    `SELECT ${ITEM_COLUMNS} FROM drive_items item ${ACCESS_JOIN}
     WHERE item.id = ANY($(ids)::uuid[]) ORDER BY array_position($(ids)::uuid[], item.id)`,
    { actor, ids }
  );
}

export type ItemAccess = Pick<ItemRecord, "id" | "flags">;

/**
 * Covers the access of `actor` to an item and all its descendants, with one representative
 * for each set of items whose flags are necessarily equal.
 */
export function selectSubtreeAccess(
  database: Queryable,
  actor: Actor,
  id: string,
  { includeTrashed }: { includeTrashed: boolean }
): Promise<ItemAccess[]> {
  return database.any(
    `SELECT item.id, access.flags FROM (
       SELECT DISTINCT ON (scope_id, owner_id = $(actor.id)) id, space_id, space_type, path_ids, owner_id
       FROM drive_items
       WHERE path_ids @> ARRAY[$(id)::uuid] AND ($(includeTrashed) OR trash_root_id IS NULL)
       ORDER BY scope_id, owner_id = $(actor.id), cardinality(path_ids)
     ) item ${ACCESS_JOIN}`,
    { actor, id, includeTrashed }
  );
}

export async function selectMaxPathLength(
  database: Queryable,
  subtreeId: string
): Promise<number> {
  const { pathLength } = await database.one<{ pathLength: number }>(
    `SELECT max(cardinality(path_ids)) AS path_length FROM drive_items
     WHERE path_ids @> ARRAY[$(subtreeId)::uuid]`,
    { subtreeId }
  );
  return pathLength;
}

/** The first of `names` that no child of `parentId` has, ignoring case and the child `ignoredId`. */
export async function selectFirstAvailableName(
  database: Queryable,
  parentId: string,
  names: string[],
  ignoredId: string | null = null
): Promise<string | undefined> {
  const row = await database.oneOrNone<{ name: string }>(
    `SELECT name FROM unnest($(names)::text[]) WITH ORDINALITY AS candidate (name, position)
     WHERE (
       SELECT id FROM drive_items
       WHERE parent_id = $(parentId) AND lower(name) = lower(candidate.name)
         AND trash_root_id IS NULL AND id IS DISTINCT FROM $(ignoredId)
     ) IS NULL
     ORDER BY position LIMIT 1`,
    { parentId, names, ignoredId }
  );
  return row?.name;
}

export function selectOwnerIdsByContent(
  database: Queryable,
  sha256: string
): Promise<string[]> {
  return database.map(
    "SELECT DISTINCT owner_id FROM drive_items WHERE sha256 = $(sha256)",
    { sha256 },
    (row: { ownerId: string }) => row.ownerId
  );
}
