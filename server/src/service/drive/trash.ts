import {
  ApiError,
  createForbiddenError,
  createNotFoundError,
  DRIVE_TRASH_RETENTION_DAYS,
  idSchema,
  instantSchema,
  type DriveItem,
  type Page,
  type PageQuery,
  type TrashedDriveItem
} from "@chancery/shared";
import { addHours } from "date-fns/addHours";
import { subHours } from "date-fns/subHours";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import { insertFileEvents } from "../../repository/drive/events";
import { updateItemLabels } from "../../repository/drive/item_writes";
import {
  selectSubtreeAccess,
  type ItemRecord
} from "../../repository/drive/items";
import { lockSpacesOfItems } from "../../repository/drive/spaces";
import {
  deleteSubtree,
  markSubtreeRestored,
  markSubtreeTrashed,
  selectEntriesTrashedBefore,
  selectRestorableItems,
  selectSubtreeContents
} from "../../repository/drive/trash";
import { releaseBlobs } from "../files/blob_removal";
import {
  assertFlag,
  assertNotRoot,
  assertSubtreeDeletable,
  loadItem,
  requireItemForUpdate
} from "./access";
import { recordItemChange } from "./changes";
import { convertToDriveItem } from "./convert_item";
import { findAvailableName, indexLabels } from "./labels";

const RETENTION_HOURS = DRIVE_TRASH_RETENTION_DAYS * 24;
const cursorSchema = z.tuple([instantSchema, idSchema]);

export function trashDriveItem(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const item = await requireItemForUpdate(transaction, actor, id, "delete");
    assertNotRoot(item);
    assertSubtreeDeletable(
      await selectSubtreeAccess(transaction, actor, id, {
        includeTrashed: false
      })
    );
    const affectedIds = await markSubtreeTrashed(transaction, {
      id,
      actorId: actor.id,
      now: context.clock.now()
    });
    await recordItemChange(context, transaction, actor, {
      item,
      operation: "trashed",
      affectedIds
    });
  });
}

export async function listDriveTrash(
  { database }: ServerContext,
  actor: Actor,
  { cursor, limit }: PageQuery
): Promise<Page<TrashedDriveItem>> {
  const records = await selectRestorableItems(database, actor, {
    afterKey: decodeCursor(cursor, cursorSchema),
    limit: limit + 1
  });
  const items = records.map(({ trashedAt, ...record }) => ({
    ...convertToDriveItem(record),
    trashedAt,
    expiresAt: addHours(trashedAt, RETENTION_HOURS).toISOString()
  }));
  return createPage(items, limit, item => [item.trashedAt, item.id]);
}

async function requireTrashEntry(
  transaction: Transaction,
  actor: Actor,
  id: string
): Promise<ItemRecord & { parentId: string }> {
  await lockSpacesOfItems(transaction, [id]);
  const { parentId, ...item } = await loadItem(transaction, actor, id);
  if (item.trashRootId !== id || parentId === null) {
    throw createNotFoundError("Drive item", id);
  }
  assertFlag(item, "delete");
  return { ...item, parentId };
}

/** An item returns only to its own folder, because another folder would give it other grants. */
export function restoreDriveItem(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<DriveItem> {
  return runInTransaction(context.database, async transaction => {
    const entry = await requireTrashEntry(transaction, actor, id);
    const parent = await loadItem(transaction, actor, entry.parentId);
    if (parent.trashRootId !== null) {
      throw new ApiError(
        409,
        "drive_parent_in_trash",
        `The parent of drive item ${id} is in the trash`
      );
    }

    const name = await findAvailableName(transaction, parent.id, entry);
    const item = { ...entry, name };
    await updateItemLabels(
      transaction,
      id,
      indexLabels(item),
      new Date(item.updatedAt)
    );
    const affectedIds = await markSubtreeRestored(transaction, id);
    await recordItemChange(context, transaction, actor, {
      item,
      operation: "restored",
      affectedIds
    });
    return convertToDriveItem(item);
  });
}

async function purgeSubtree(
  context: ServerContext,
  transaction: Transaction,
  id: string,
  actorId: string
): Promise<void> {
  const items = await selectSubtreeContents(transaction, id);
  await insertFileEvents(transaction, {
    itemIds: items.map(item => item.id),
    actorId,
    operation: "purged",
    at: context.clock.now()
  });
  await deleteSubtree(transaction, id);
  const hashes = items.flatMap(item => item.versionHashes);
  await releaseBlobs(context, transaction, hashes);
}

/** Only a space's owner or manager may shorten the retention period. */
export function purgeDriveItem(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const { isSpaceManager } = await requireTrashEntry(transaction, actor, id);
    if (!isSpaceManager) {
      throw createForbiddenError(
        `The caller does not manage the space of drive item ${id}`
      );
    }
    await purgeSubtree(context, transaction, id, actor.id);
  });
}

export async function purgeExpiredTrash(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const cutoff = subHours(clock.now(), RETENTION_HOURS);
  for (const { id } of await selectEntriesTrashedBefore(database, cutoff)) {
    await runInTransaction(database, async transaction => {
      await lockSpacesOfItems(transaction, [id]);
      // The entry may have been restored or purged since it was listed.
      const [entry] = await selectEntriesTrashedBefore(transaction, cutoff, id);
      if (entry) await purgeSubtree(context, transaction, id, entry.trashedBy);
    });
  }
}
