import {
  createFieldError,
  createForbiddenError,
  createNotFoundError,
  ApiError,
  MAX_DRIVE_PATH_LENGTH,
  type DriveFlag
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import {
  selectItems,
  type ItemAccess,
  type ItemRecord
} from "../../repository/drive/items";
import { lockSpacesOfItems } from "../../repository/drive/spaces";

type FileRecord = ItemRecord & { sha256: string };

/** Reads an item without checking access, as after a change that `actor` was allowed to make. */
export async function loadItem(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<ItemRecord> {
  const [item] = await selectItems(database, actor, [id]);
  if (!item) throw createNotFoundError("Drive item", id);
  return item;
}

/** An item that the actor cannot view returns 404, exactly as a missing one. */
export function assertFlag({ id, flags }: ItemAccess, flag: DriveFlag): void {
  if (!flags.includes("view")) throw createNotFoundError("Drive item", id);
  if (!flags.includes(flag)) {
    throw createForbiddenError(
      `The caller lacks flag ${flag} on drive item ${id}`
    );
  }
}

/** An item in the trash returns 404. */
export async function requireItem(
  database: Queryable,
  actor: Actor,
  id: string,
  flag: DriveFlag
): Promise<ItemRecord> {
  const item = await loadItem(database, actor, id);
  if (item.trashRootId !== null) throw createNotFoundError("Drive item", id);
  assertFlag(item, flag);
  return item;
}

export async function requireItemForUpdate(
  transaction: Transaction,
  actor: Actor,
  id: string,
  flag: DriveFlag
): Promise<ItemRecord> {
  await lockSpacesOfItems(transaction, [id]);
  return requireItem(transaction, actor, id, flag);
}

export async function requireFile(
  database: Queryable,
  actor: Actor,
  id: string,
  flag: DriveFlag
): Promise<FileRecord> {
  const { sha256, ...item } = await requireItem(database, actor, id, flag);
  if (sha256 === null) {
    throw new ApiError(409, "drive_not_a_file", `Drive item ${id} is a folder`);
  }
  return { ...item, sha256 };
}

/** The folder that is to receive a subtree of `subtreeHeight` levels. */
export async function requireDestinationFolder(
  database: Queryable,
  actor: Actor,
  id: string,
  subtreeHeight = 1
): Promise<ItemRecord> {
  const folder = await requireItem(database, actor, id, "upload");
  if (!folder.isFolder) {
    throw createFieldError("parentId", "drive_not_a_folder");
  }
  if (folder.pathIds.length + subtreeHeight > MAX_DRIVE_PATH_LENGTH) {
    throw createFieldError("parentId", "drive_too_deep");
  }
  return folder;
}

export function assertNotRoot({ id, parentId }: ItemRecord): void {
  if (parentId !== null) return;
  throw new ApiError(
    403,
    "drive_root_is_fixed",
    `Drive item ${id} is the root folder of a space`
  );
}

/** The refusal does not identify the descendant, which the actor may be unable to view. */
export function assertSubtreeDeletable(subtreeAccess: ItemAccess[]): void {
  if (subtreeAccess.every(({ flags }) => flags.includes("delete"))) return;
  throw new ApiError(
    403,
    "drive_contains_protected_items",
    "The caller lacks flag delete on a descendant of the folder"
  );
}
