import { randomUUID } from "node:crypto";
import {
  createNotFoundError,
  type DriveItem,
  type DriveVersion,
  type FileOperation,
  type Page,
  type PageQuery
} from "@chancery/shared";
import { z } from "zod";
import type { BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import {
  runInTransaction,
  type Queryable,
  type Transaction
} from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  insertCurrentVersion,
  selectVersion,
  selectVersions,
  type VersionRecord
} from "../../repository/drive/versions";
import { queueDocumentConversion } from "../documents/conversion";
import { createFileResponse } from "../files/blobs";
import {
  assertFlag,
  loadItem,
  requireFile,
  requireItemForUpdate
} from "./access";
import { recordItemChange } from "./changes";
import { convertToDriveItem } from "./convert_item";
import { recordAccess } from "./history";

interface VersionParams {
  id: string;
  versionId: string;
}

interface NewVersion {
  version: Omit<VersionRecord, "creatorId">;
  operation: FileOperation;
}

/** The caller has locked the item's space and checked access. */
export async function addVersion(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { version, operation }: NewVersion
): Promise<DriveItem> {
  await insertCurrentVersion(transaction, {
    ...version,
    creatorId: actor.id,
    createdAt: context.clock.now()
  });
  const item = await loadItem(transaction, actor, version.itemId);
  if (item.storedTextStatus === null) {
    await queueDocumentConversion(context, transaction, {
      ...version,
      name: item.name
    });
  }
  await recordItemChange(context, transaction, actor, { item, operation });
  return convertToDriveItem(item);
}

async function requireVersion(
  database: Queryable,
  { id, versionId }: VersionParams
): Promise<VersionRecord> {
  const version = await selectVersion(database, versionId);
  if (version?.itemId !== id) throw createNotFoundError("Version", versionId);
  return version;
}

const cursorSchema = z.tuple([z.int()]);

export async function listDriveVersions(
  { database }: ServerContext,
  actor: Actor,
  itemId: string,
  { cursor, limit }: PageQuery
): Promise<Page<DriveVersion>> {
  await requireFile(database, actor, itemId, "view");
  const versions = await selectVersions(database, {
    itemId,
    beforeNumber: decodeCursor(cursor, cursorSchema)?.[0] ?? null,
    limit: limit + 1
  });
  return createPage(versions, limit, version => [version.number]);
}

/** Also needs edit, because an earlier version may hold content that was removed before the file was shared. */
export async function getDriveVersionContent(
  context: ServerContext,
  actor: Actor,
  params: VersionParams
): Promise<BinaryResponse> {
  const { database } = context;
  const file = await requireFile(database, actor, params.id, "download");
  assertFlag(file, "edit");
  const version = await requireVersion(database, params);
  await recordAccess(context, database, actor, file.id, "downloaded");
  return createFileResponse(context, { ...version, name: file.name });
}

export function restoreDriveVersion(
  context: ServerContext,
  actor: Actor,
  params: VersionParams
): Promise<DriveItem> {
  return runInTransaction(context.database, async transaction => {
    await requireItemForUpdate(transaction, actor, params.id, "edit");
    const version = await requireVersion(transaction, params);
    return addVersion(context, transaction, actor, {
      version: { ...version, id: randomUUID() },
      operation: "version_restored"
    });
  });
}
