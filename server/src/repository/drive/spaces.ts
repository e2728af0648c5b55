import {
  DRIVE_ROLE_FLAGS,
  type DriveCategory,
  type DriveFlag,
  type DriveSpace
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import { ACCESS_JOIN, CAN_VIEW, REACHABLE_SPACE_IDS } from "./access_sql";

type SpaceRecord = { id: string; categories: DriveCategory[] } & (
  { userId: string; unitId: null } | { userId: null; unitId: string }
);

export function selectSpace(
  database: Queryable,
  id: string
): Promise<SpaceRecord> {
  return database.one(
    "SELECT id, user_id, unit_id, categories FROM drive_spaces WHERE id = $(id)",
    { id }
  );
}

/** `ownerId` is a user or a unit. */
export async function selectSpaceIdByOwner(
  database: Queryable,
  ownerId: string
): Promise<string | undefined> {
  const space = await database.oneOrNone<{ id: string }>(
    "SELECT id FROM drive_spaces WHERE user_id = $(ownerId) OR unit_id = $(ownerId)",
    { ownerId }
  );
  return space?.id;
}

/**
 * Creates whichever is missing of the actor's personal space and the spaces of the units that
 * they belong to or administer. A unit starts as a contributor to its own space.
 */
export async function insertMissingSpaces(
  database: Queryable,
  actor: Actor,
  now: Date
): Promise<void> {
  await database.none(
    `WITH space AS (
       INSERT INTO drive_spaces (id, user_id, unit_id)
       SELECT gen_random_uuid(), $(actor.id)::uuid, NULL::uuid AS unit_id
       WHERE NOT EXISTS (SELECT FROM drive_spaces WHERE user_id = $(actor.id))
       UNION ALL
       SELECT gen_random_uuid(), NULL, id FROM units
       WHERE (id = ANY($(actor.unitPathIds)::uuid[])
           OR $(actor.role) = 'admin' AND path_ids @> ARRAY[$(actor.unitId)::uuid])
         AND NOT EXISTS (SELECT FROM drive_spaces WHERE unit_id = units.id)
       ORDER BY unit_id
       ON CONFLICT DO NOTHING RETURNING *
     ), root_folder AS (
       INSERT INTO drive_items (id, space_id, space_type, path_ids, owner_id, name, has_grants, updated_at)
       SELECT id, id, CASE WHEN unit_id IS NULL THEN 'personal' ELSE 'department' END,
         ARRAY[id], user_id, CASE WHEN unit_id IS NULL THEN 'My files' ELSE '' END, unit_id IS NOT NULL, $(now)
       FROM space
     )
     INSERT INTO drive_grants (item_id, unit_id, flags)
     SELECT id, unit_id, $(memberFlags) FROM space WHERE unit_id IS NOT NULL`,
    { actor, now, memberFlags: DRIVE_ROLE_FLAGS.contributor }
  );
}

/** The personal space, then the actor's own units from the nearest up, then other units by path. */
export function selectViewableSpaces(
  database: Queryable,
  actor: Actor
): Promise<(Omit<DriveSpace, "permissions"> & { flags: DriveFlag[] })[]> {
  return database.any(
    `SELECT item.id, item.space_type, coalesce(units.name, item.name) AS name,
       units.id AS unit_id, units.path AS unit_path, access.flags
     FROM drive_items item ${ACCESS_JOIN}
     JOIN drive_spaces ON drive_spaces.id = item.id
     LEFT JOIN units ON units.id = drive_spaces.unit_id
     WHERE item.id = ANY(ARRAY(${REACHABLE_SPACE_IDS})) AND ${CAN_VIEW}
     ORDER BY units.id IS NOT NULL, array_position($(actor.unitPathIds)::uuid[], units.id) DESC NULLS LAST, units.path`,
    { actor }
  );
}

function getId(row: { id: string }): string {
  return row.id;
}

/**
 * Locks the spaces that hold `itemIds` until the transaction ends. Every write takes this lock
 * before it checks access, so paths, names and grants cannot change between a check and its write.
 */
export async function lockSpacesOfItems(
  transaction: Transaction,
  itemIds: string[]
): Promise<void> {
  const lockedSpaceIds = await transaction.map(
    `SELECT id FROM drive_spaces
     WHERE id IN (SELECT space_id FROM drive_items WHERE id = ANY($(itemIds)::uuid[]))
     ORDER BY id FOR NO KEY UPDATE`,
    { itemIds },
    getId
  );
  // An item may have moved to another space while this transaction waited for the lock.
  const movedItemIds = await transaction.map(
    "SELECT id FROM drive_items WHERE id = ANY($(itemIds)::uuid[]) AND space_id <> ALL($(lockedSpaceIds)::uuid[])",
    { itemIds, lockedSpaceIds },
    getId
  );
  if (movedItemIds.length > 0) {
    await lockSpacesOfItems(transaction, movedItemIds);
  }
}

export async function updateSpaceCategories(
  transaction: Transaction,
  id: string,
  categories: DriveCategory[]
): Promise<void> {
  await transaction.none(
    "UPDATE drive_spaces SET categories = $(categories:json) WHERE id = $(id)",
    { id, categories }
  );
}

/** Returns false, and deletes nothing, if the space or its trash holds a file. */
export async function deleteSpaceWithoutFiles(
  transaction: Transaction,
  id: string
): Promise<boolean> {
  const { rowCount } = await transaction.result(
    `DELETE FROM drive_spaces
     WHERE id = $(id) AND NOT EXISTS (SELECT FROM drive_items WHERE space_id = $(id) AND NOT is_folder)`,
    { id }
  );
  return rowCount > 0;
}
