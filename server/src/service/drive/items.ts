import { randomUUID } from "node:crypto";
import {
  createFieldError,
  type CreateDriveFolderInput,
  type DriveItem,
  type DriveItemDetails,
  type UpdateDriveItemInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  insertItem,
  updateItemLabels,
  type ItemLabels
} from "../../repository/drive/item_writes";
import { selectItems, type ItemRecord } from "../../repository/drive/items";
import { lockSpacesOfItems, selectSpace } from "../../repository/drive/spaces";
import { getViolatedConstraint } from "../../db/errors";
import { queueDocumentConversion } from "../documents/conversion";
import {
  assertFlag,
  assertNotRoot,
  loadItem,
  requireDestinationFolder,
  requireItem
} from "./access";
import { recordItemChange } from "./changes";
import { convertToDriveItem } from "./convert_item";
import { indexLabels } from "./labels";
import { moveItem } from "./move";
import { resolveParentId } from "./spaces";

function rethrowNameConflict(error: unknown): never {
  if (getViolatedConstraint(error) === "drive_items_sibling_name") {
    throw createFieldError("name", "drive_name_taken", 409);
  }
  throw error;
}

export async function getDriveItem(
  { database }: ServerContext,
  actor: Actor,
  id: string
): Promise<DriveItemDetails> {
  const item = await requireItem(database, actor, id, "view");
  const [ancestors, space] = await Promise.all([
    selectItems(database, actor, item.pathIds.slice(0, -1)),
    selectSpace(database, item.spaceId)
  ]);
  const lastHiddenIndex = ancestors.findLastIndex(
    ({ flags }) => !flags.includes("view")
  );
  return {
    ...convertToDriveItem(item),
    ancestors: ancestors
      .slice(lastHiddenIndex + 1)
      .map(({ id, name, parentId, spaceType }) => ({
        id,
        name,
        parentId,
        spaceType
      })),
    categories: item.flags.includes("edit") ? space.categories : []
  };
}

export async function createDriveFolder(
  context: ServerContext,
  actor: Actor,
  input: CreateDriveFolderInput
): Promise<DriveItem> {
  const parentId = await resolveParentId(context, actor, input.parentId);
  return runInTransaction(context.database, async transaction => {
    await lockSpacesOfItems(transaction, [parentId]);
    await requireDestinationFolder(transaction, actor, parentId);
    const id = randomUUID();
    await insertItem(transaction, {
      ...indexLabels({ ...input, tags: [], attributes: {}, isFolder: true }),
      id,
      parentId,
      ownerId: actor.id,
      sha256: null,
      size: 0,
      updatedAt: context.clock.now()
    }).catch(rethrowNameConflict);
    const item = await loadItem(transaction, actor, id);
    await recordItemChange(context, transaction, actor, {
      item,
      operation: "created"
    });
    return convertToDriveItem(item);
  });
}

/** A new value of a category that the space defines must be in its list. Other attributes are free text. */
async function assertAttributesAllowed(
  transaction: Transaction,
  item: ItemRecord,
  attributes: ItemLabels["attributes"]
): Promise<void> {
  const { categories } = await selectSpace(transaction, item.spaceId);
  for (const [name, value] of Object.entries(attributes)) {
    const category = categories.find(candidate => candidate.name === name);
    const isChanged = item.attributes[name] !== value;
    if (category && isChanged && !category.values.includes(value)) {
      throw createFieldError("attributes", "drive_unknown_attribute_value");
    }
  }
}

async function changeLabels(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  item: ItemRecord,
  changes: Partial<ItemLabels>
): Promise<void> {
  const labels = indexLabels({ ...item, ...changes });
  await assertAttributesAllowed(transaction, item, labels.attributes);
  await updateItemLabels(
    transaction,
    item.id,
    labels,
    context.clock.now()
  ).catch(rethrowNameConflict);

  if (changes.tags || changes.attributes) {
    await recordItemChange(context, transaction, actor, {
      item,
      operation: "labelled"
    });
  }
  if (labels.name === item.name) return;
  await recordItemChange(context, transaction, actor, {
    item,
    operation: "renamed"
  });
  // A new extension can make the file convertible.
  const { sha256, size, storedTextStatus } = item;
  if (sha256 !== null && storedTextStatus === null) {
    await queueDocumentConversion(context, transaction, {
      sha256,
      size,
      name: labels.name
    });
  }
}

export async function updateDriveItem(
  context: ServerContext,
  actor: Actor,
  id: string,
  { parentId, ...labelChanges }: UpdateDriveItemInput
): Promise<DriveItem> {
  const destinationId =
    parentId === undefined
      ? undefined
      : await resolveParentId(context, actor, parentId);
  const hasLabelChanges = Object.keys(labelChanges).length > 0;

  return runInTransaction(context.database, async transaction => {
    await lockSpacesOfItems(transaction, [id, destinationId ?? id]);
    let item = await requireItem(transaction, actor, id, "view");
    assertNotRoot(item);
    if (hasLabelChanges) assertFlag(item, "edit");

    if (destinationId && destinationId !== item.parentId) {
      item = await moveItem(context, transaction, actor, item, destinationId);
    }
    if (hasLabelChanges) {
      await changeLabels(context, transaction, actor, item, labelChanges);
    }
    return convertToDriveItem(await loadItem(transaction, actor, id));
  });
}
