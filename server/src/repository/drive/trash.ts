import type { Actor } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import { ACCESS_JOIN, REACHABLE_SPACE_IDS } from "./access_sql";
import { ITEM_COLUMNS, type ItemRecord } from "./items";

interface TrashPage {
  afterKey: [trashedAt: string, id: string] | null;
  limit: number;
}

/** Only the items that were deleted directly, not their descendants. */
export function selectRestorableItems(
  database: Queryable,
  actor: Actor,
  page: TrashPage
): Promise<(ItemRecord & { trashedAt: string })[]> {
  return database.any(
    `SELECT ${ITEM_COLUMNS}, item.trashed_at FROM (
       SELECT * FROM drive_items
       WHERE trashed_at IS NOT NULL AND space_id IN (${REACHABLE_SPACE_IDS})
         AND ${page.afterKey ? "(trashed_at, id) < ($(afterKey:list))" : "true"}
       ORDER BY trashed_at DESC, id DESC OFFSET 0
     ) item ${ACCESS_JOIN}
     WHERE 'delete' = ANY(access.flags)
     ORDER BY item.trashed_at DESC, item.id DESC LIMIT $(limit)`,
    { actor, ...page }
  );
}

/** Returns the affected ids. Descendants that are already in the trash keep their own entry. */
export function markSubtreeTrashed(
  transaction: Transaction,
  deletion: { id: string; actorId: string; now: Date }
): Promise<string[]> {
  return transaction.map(
    `UPDATE drive_items SET trash_root_id = $(id),
       trashed_at = CASE WHEN id = $(id) THEN $(now)::timestamptz END,
       trashed_by = CASE WHEN id = $(id) THEN $(actorId)::uuid END
     WHERE path_ids @> ARRAY[$(id)::uuid] AND trash_root_id IS NULL RETURNING id`,
    deletion,
    (row: { id: string }) => row.id
  );
}

/** Returns the affected ids. */
export function markSubtreeRestored(
  transaction: Transaction,
  id: string
): Promise<string[]> {
  return transaction.map(
    `UPDATE drive_items SET trash_root_id = NULL, trashed_at = NULL, trashed_by = NULL
     WHERE path_ids @> ARRAY[$(id)::uuid] AND trash_root_id = $(id) RETURNING id`,
    { id },
    (row: { id: string }) => row.id
  );
}

interface TrashEntry {
  id: string;
  trashedBy: string;
}

/** With `id`, at most that entry. */
export function selectEntriesTrashedBefore(
  database: Queryable,
  cutoff: Date,
  id: string | null = null
): Promise<TrashEntry[]> {
  return database.any(
    `SELECT id, trashed_by FROM drive_items
     WHERE trashed_at <= $(cutoff) AND ($(id) IS NULL OR id = $(id)) ORDER BY trashed_at`,
    { cutoff, id }
  );
}

export function selectSubtreeContents(
  database: Queryable,
  id: string
): Promise<{ id: string; versionHashes: string[] }[]> {
  return database.any(
    `SELECT id, ARRAY(SELECT sha256 FROM drive_versions WHERE item_id = item.id) AS version_hashes
     FROM drive_items item WHERE path_ids @> ARRAY[$(id)::uuid]`,
    { id }
  );
}

export async function deleteSubtree(
  transaction: Transaction,
  id: string
): Promise<void> {
  await transaction.none(
    "DELETE FROM drive_items WHERE path_ids @> ARRAY[$(id)::uuid]",
    { id }
  );
}
