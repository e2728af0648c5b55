import type { FileOperation } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import { insertFileEvents } from "../../repository/drive/events";
import { selectGranteeIdsOfItems } from "../../repository/drive/grants";
import {
  selectOwnerIdsByContent,
  type ItemRecord
} from "../../repository/drive/items";
import { selectSpace } from "../../repository/drive/spaces";

interface ItemChange {
  item: ItemRecord;
  operation: FileOperation;
  /** The items whose history records the change. By default, `item` alone. */
  affectedIds?: string[];
}

/**
 * Writes the FileEvents, and refreshes the apps of the actor, the owners and the people granted
 * by name. A unit can have thousands of members, so theirs refetch when a screen is next opened.
 */
export async function recordItemChange(
  { clock, hub }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { item, operation, affectedIds = [item.id] }: ItemChange
): Promise<void> {
  await insertFileEvents(transaction, {
    itemIds: affectedIds,
    actorId: actor.id,
    operation,
    at: clock.now()
  });
  const { userId: spaceOwnerId } = await selectSpace(transaction, item.spaceId);
  const granteeIds = await selectGranteeIdsOfItems(transaction, item.pathIds);
  const audienceIds = [actor.id, item.ownerId, ...granteeIds];
  if (spaceOwnerId) audienceIds.push(spaceOwnerId);
  transaction.afterCommit(() => hub.publishChange(audienceIds, "drive"));
}

/** Refreshes the text status and the search results of those who own a file with this content. */
export async function publishTextStatus(
  { database, hub }: ServerContext,
  sha256: string
): Promise<void> {
  hub.publishChange(await selectOwnerIdsByContent(database, sha256), "drive");
}
