import { randomUUID } from "node:crypto";
import {
  buildRouteUrl,
  createFieldError,
  createIdConflictError,
  driveRoutes,
  getMimeType,
  MAX_DRIVE_FILE_BYTES,
  type DriveItem,
  type DriveUploadQuery,
  type DriveUploadResult,
  type InitDriveUploadInput,
  type InitDriveUploadResult
} from "@chancery/shared";
import type { BinaryRequest } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { insertItem } from "../../repository/drive/item_writes";
import { lockSpacesOfItems } from "../../repository/drive/spaces";
import { selectVersion } from "../../repository/drive/versions";
import type { StoredBlob } from "../../repository/files/blobs";
import { findProvenBlob, storeBlob } from "../files/blobs";
import { assertFileSize } from "../files/receive_upload";
import {
  assertFlag,
  loadItem,
  requireDestinationFolder,
  requireFile
} from "./access";
import { convertToDriveItem } from "./convert_item";
import { findAvailableName, indexLabels } from "./labels";
import { resolveParentId } from "./spaces";
import { addVersion } from "./versions";

export interface Upload {
  id: string;
  name: string;
  parentId: string;
  replacedItemId?: string;
}

/**
 * Locks the target and checks that `actor` may write it.
 * Returns the item if an earlier attempt has already finished this upload.
 */
export async function prepareUpload(
  transaction: Transaction,
  actor: Actor,
  { id, name, parentId, replacedItemId }: Upload
): Promise<DriveItem | null> {
  await lockSpacesOfItems(transaction, [replacedItemId ?? parentId]);
  const version = await selectVersion(transaction, id);
  if (version) {
    if (version.creatorId !== actor.id) throw createIdConflictError(id);
    const item = await loadItem(transaction, actor, version.itemId);
    assertFlag(item, "view");
    return convertToDriveItem(item);
  }

  if (replacedItemId) {
    const file = await requireFile(transaction, actor, replacedItemId, "edit");
    if (getMimeType(file.name) !== getMimeType(name)) {
      throw createFieldError("name", "drive_version_type_differs");
    }
  } else {
    await requireDestinationFolder(transaction, actor, parentId);
  }
  return null;
}

/** Call it after `prepareUpload`, in the same transaction. */
export async function finishUpload(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { id, parentId, replacedItemId, ...upload }: Upload,
  { sha256, size }: StoredBlob
): Promise<DriveItem> {
  const itemId = replacedItemId ?? randomUUID();
  if (!replacedItemId) {
    const file = { name: upload.name, isFolder: false };
    const name = await findAvailableName(transaction, parentId, file);
    await insertItem(transaction, {
      ...indexLabels({ ...file, name, tags: [], attributes: {} }),
      id: itemId,
      parentId,
      ownerId: actor.id,
      sha256,
      size,
      updatedAt: context.clock.now()
    });
  }
  return addVersion(context, transaction, actor, {
    version: { id, itemId, sha256, size },
    operation: replacedItemId ? "replaced" : "uploaded"
  });
}

export async function initDriveUpload(
  context: ServerContext,
  actor: Actor,
  { id = randomUUID(), size, proof, ...query }: InitDriveUploadInput
): Promise<InitDriveUploadResult> {
  assertFileSize(size, MAX_DRIVE_FILE_BYTES);
  const parentId = await resolveParentId(context, actor, query.parentId);
  const upload = { ...query, id, parentId };
  const digests = { sha256: query.sha256, size, proof };

  return runInTransaction(context.database, async transaction => {
    const finishedItem = await prepareUpload(transaction, actor, upload);
    if (finishedItem) return { item: finishedItem, isInstant: false };
    const blob = await findProvenBlob(transaction, digests);
    if (!blob) {
      const urlParts = { params: { id }, query };
      return {
        uploadUrl: buildRouteUrl(driveRoutes.uploadDriveFile, urlParts)
      };
    }
    const item = await finishUpload(context, transaction, actor, upload, blob);
    return { item, isInstant: true };
  });
}

/** Checks access before receiving the bytes, and again afterwards, because a transfer can take minutes. */
export async function uploadDriveFile(
  context: ServerContext,
  actor: Actor,
  request: DriveUploadQuery & { id: string },
  body: BinaryRequest
): Promise<DriveUploadResult> {
  const parentId = await resolveParentId(context, actor, request.parentId);
  const upload = { ...request, parentId };

  async function createItem(
    transaction: Transaction,
    blob: StoredBlob
  ): Promise<DriveItem> {
    if (blob.sha256 !== request.sha256) {
      throw createFieldError("sha256", "drive_content_mismatch");
    }
    return (
      (await prepareUpload(transaction, actor, upload)) ??
      finishUpload(context, transaction, actor, upload, blob)
    );
  }

  const finishedItem = await runInTransaction(context.database, transaction =>
    prepareUpload(transaction, actor, upload)
  );
  return {
    item:
      finishedItem ??
      (await storeBlob(context, body, MAX_DRIVE_FILE_BYTES, createItem))
  };
}
