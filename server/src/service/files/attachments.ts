import { randomUUID } from "node:crypto";
import {
  createIdConflictError,
  getAttachmentUrl,
  getMimeType,
  MAX_ATTACHMENT_BYTES,
  UNATTACHED_UPLOAD_RETENTION_DAYS,
  type Attachment,
  type UploadAttachmentQuery
} from "@chancery/shared";
import { addHours } from "date-fns/addHours";
import type { BinaryRequest, BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import {
  upsertUnattachedAttachment,
  type AttachmentRecord
} from "../../repository/files/attachments";
import { requireReadableAttachment } from "./attachment_access";
import { createFileResponse, storeBlob, type StoredFile } from "./blobs";

export function convertToAttachment({
  id,
  name,
  size,
  mime
}: AttachmentRecord): Attachment {
  return { id, url: getAttachmentUrl(id), name, size, mime };
}

/** Gives `actor` an unattached record of a stored blob, as an upload would. Idempotent for one `id`. */
export async function createUnattachedAttachment(
  { clock }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  { id = randomUUID(), sha256, size, name }: StoredFile & { id?: string }
): Promise<Attachment> {
  const record = await upsertUnattachedAttachment(transaction, {
    id,
    sha256,
    size,
    name,
    mime: getMimeType(name),
    creatorId: actor.id,
    expiresAt: addHours(clock.now(), UNATTACHED_UPLOAD_RETENTION_DAYS * 24)
  });
  if (!record) throw createIdConflictError(id);
  return convertToAttachment(record);
}

export function uploadAttachment(
  context: ServerContext,
  actor: Actor,
  query: UploadAttachmentQuery,
  body: BinaryRequest
): Promise<Attachment> {
  return storeBlob(context, body, MAX_ATTACHMENT_BYTES, (transaction, blob) =>
    createUnattachedAttachment(context, transaction, actor, {
      ...query,
      ...blob
    })
  );
}

export async function getAttachment(
  { database }: ServerContext,
  actor: Actor,
  id: string
): Promise<Attachment> {
  return convertToAttachment(
    await requireReadableAttachment(database, actor, id)
  );
}

export async function getAttachmentContent(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<BinaryResponse> {
  const record = await requireReadableAttachment(context.database, actor, id);
  return createFileResponse(context, record);
}
