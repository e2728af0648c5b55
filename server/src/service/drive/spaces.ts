import {
  ApiError,
  createDriveFlags,
  createForbiddenError,
  createNotFoundError,
  type DriveCategory,
  type DriveItem,
  type DriveSpace,
  type List
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  deleteSpaceWithoutFiles,
  insertMissingSpaces,
  lockSpacesOfItems,
  selectSpaceIdByOwner,
  selectViewableSpaces,
  updateSpaceCategories
} from "../../repository/drive/spaces";
import { requireAdministeredUnit } from "../admin/scope";
import { requireItem, requireItemForUpdate } from "./access";
import { convertToDriveItem } from "./convert_item";

/** `ownerId` is the actor, or a unit that they belong to or administer. */
async function ensureSpace(
  { database, clock }: ServerContext,
  actor: Actor,
  ownerId: string
): Promise<string> {
  const existingId = await selectSpaceIdByOwner(database, ownerId);
  if (existingId) return existingId;
  await insertMissingSpaces(database, actor, clock.now());
  const createdId = await selectSpaceIdByOwner(database, ownerId);
  if (!createdId) throw createNotFoundError("Drive space of owner", ownerId);
  return createdId;
}

/** Without `parentId`, the root folder of the actor's personal space. Call it outside a transaction. */
export async function resolveParentId(
  context: ServerContext,
  actor: Actor,
  parentId: string | null | undefined
): Promise<string> {
  return parentId ?? (await ensureSpace(context, actor, actor.id));
}

export async function listDriveSpaces(
  { database, clock }: ServerContext,
  actor: Actor
): Promise<List<DriveSpace>> {
  await insertMissingSpaces(database, actor, clock.now());
  const spaces = await selectViewableSpaces(database, actor);
  return {
    items: spaces.map(({ flags, ...space }) => ({
      ...space,
      permissions: createDriveFlags(flags)
    }))
  };
}

export async function getUnitDriveRoot(
  context: ServerContext,
  actor: Actor,
  unitId: string
): Promise<DriveItem> {
  const { database } = context;
  await requireAdministeredUnit(database, actor, unitId);
  const rootId = await ensureSpace(context, actor, unitId);
  return convertToDriveItem(await requireItem(database, actor, rootId, "view"));
}

/** Items keep the values that they already have. */
export function replaceDriveCategories(
  { database }: ServerContext,
  actor: Actor,
  spaceId: string,
  categories: DriveCategory[]
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const root = await requireItemForUpdate(
      transaction,
      actor,
      spaceId,
      "view"
    );
    if (root.parentId !== null) {
      throw createNotFoundError("Drive space", spaceId);
    }
    if (!root.isSpaceManager) {
      throw createForbiddenError(
        `The caller does not manage drive space ${spaceId}`
      );
    }
    await updateSpaceCategories(transaction, spaceId, categories);
  });
}

/** Call it before deleting a unit. Deletes the unit's space, or returns 409 if the space or its trash holds a file. */
export async function releaseUnitSpace(
  transaction: Transaction,
  unitId: string
): Promise<void> {
  const spaceId = await selectSpaceIdByOwner(transaction, unitId);
  if (!spaceId) return;
  await lockSpacesOfItems(transaction, [spaceId]);
  if (await deleteSpaceWithoutFiles(transaction, spaceId)) return;
  throw new ApiError(
    409,
    "drive_space_not_empty",
    `The drive space of unit ${unitId}, or its trash, holds files`
  );
}
