import { randomUUID } from "node:crypto";
import {
  getAttachmentId,
  MAX_ATTACHMENT_BYTES,
  type Attachment,
  type DriveItem,
  type SaveAttachmentToDriveInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { lockSpacesOfItems } from "../../repository/drive/spaces";
import { selectCurrentVersionNumber } from "../../repository/drive/versions";
import { requireReadableAttachment } from "../files/attachment_access";
import { createUnattachedAttachment } from "../files/attachments";
import { assertFileSize } from "../files/receive_upload";
import { requireFile } from "./access";
import { recordAccess } from "./history";
import { resolveParentId } from "./spaces";
import { finishUpload, prepareUpload } from "./uploads";

/** Gives `actor` an unattached attachment of the file's current version, which later changes do not affect. */
export async function copyDriveFileToAttachment(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  itemId: string
): Promise<Attachment & { version: number }> {
  await lockSpacesOfItems(transaction, [itemId]);
  const { sha256, size, name } = await requireFile(
    transaction,
    actor,
    itemId,
    "download"
  );
  const file = { sha256, size, name };
  await recordAccess(context, transaction, actor, itemId, "attached");
  return {
    ...(await createUnattachedAttachment(context, transaction, actor, file)),
    version: await selectCurrentVersionNumber(transaction, itemId)
  };
}

export function createAttachmentFromDrive(
  context: ServerContext,
  actor: Actor,
  itemId: string
): Promise<Attachment> {
  return runInTransaction(context.database, async transaction => {
    const { version, ...attachment } = await copyDriveFileToAttachment(
      context,
      transaction,
      actor,
      itemId
    );
    assertFileSize(attachment.size, MAX_ATTACHMENT_BYTES);
    return attachment;
  });
}

export async function saveAttachmentToDrive(
  context: ServerContext,
  actor: Actor,
  input: SaveAttachmentToDriveInput
): Promise<DriveItem> {
  const parentId = await resolveParentId(context, actor, input.parentId);
  return runInTransaction(context.database, async transaction => {
    const attachment = await requireReadableAttachment(
      transaction,
      actor,
      getAttachmentId(input.attachmentUrl)
    );
    const upload = {
      id: input.id ?? randomUUID(),
      name: attachment.name,
      parentId
    };
    return (
      (await prepareUpload(transaction, actor, upload)) ??
      finishUpload(context, transaction, actor, upload, attachment)
    );
  });
}
