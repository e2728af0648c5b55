import { ApiError, createFieldError } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import {
  updateItemLabels,
  updateItemParent
} from "../../repository/drive/item_writes";
import {
  selectItems,
  selectMaxPathLength,
  selectSubtreeAccess,
  type ItemAccess,
  type ItemRecord
} from "../../repository/drive/items";
import {
  assertFlag,
  assertSubtreeDeletable,
  loadItem,
  requireDestinationFolder
} from "./access";
import { recordItemChange } from "./changes";
import { findAvailableName, indexLabels } from "./labels";

async function assertDestinationAllowed(
  transaction: Transaction,
  actor: Actor,
  item: ItemRecord,
  destinationId: string
): Promise<void> {
  const maxPathLength = await selectMaxPathLength(transaction, item.id);
  const destination = await requireDestinationFolder(
    transaction,
    actor,
    destinationId,
    maxPathLength - item.pathIds.length + 1
  );
  if (destination.pathIds.includes(item.id)) {
    throw createFieldError("parentId", "drive_move_into_itself", 409);
  }
}

async function assertNoFlagGained(
  transaction: Transaction,
  actor: Actor,
  previousAccess: ItemAccess[]
): Promise<void> {
  const ids = previousAccess.map(({ id }) => id);
  const currentAccess = await selectItems(transaction, actor, ids);
  const hasGainedFlag = currentAccess.some(({ flags }, index) =>
    flags.some(flag => !previousAccess[index]?.flags.includes(flag))
  );
  if (hasGainedFlag) {
    throw new ApiError(
      403,
      "drive_move_raises_rights",
      "The move would give the caller flags that they do not hold"
    );
  }
}

/** Numbers the item's name if the destination has it. The caller has locked both spaces. */
export async function moveItem(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  item: ItemRecord,
  parentId: string
): Promise<ItemRecord> {
  const { id } = item;
  assertFlag(item, "delete");
  await assertDestinationAllowed(transaction, actor, item, parentId);
  // Trashed descendants move too, and could be restored at the destination.
  const subtreeAccess = await selectSubtreeAccess(transaction, actor, id, {
    includeTrashed: true
  });
  assertSubtreeDeletable(subtreeAccess);

  const name = await findAvailableName(transaction, parentId, item);
  await updateItemParent(transaction, { id, parentId, name });
  const labels = indexLabels({ ...item, name });
  await updateItemLabels(transaction, id, labels, new Date(item.updatedAt));
  await assertNoFlagGained(transaction, actor, subtreeAccess);

  const movedItem = await loadItem(transaction, actor, id);
  await recordItemChange(context, transaction, actor, {
    item: movedItem,
    operation: "moved"
  });
  return movedItem;
}
