import {
  createFieldError,
  getAttachmentId,
  getFileKind,
  type Attachment,
  type FileKind
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import {
  deleteAttachmentsByOwners,
  insertAttachmentCopy,
  selectAttachmentsByOwners,
  selectAttachmentsForUpdate,
  updateAttachmentOrder,
  updateAttachmentOwner,
  type AttachmentOwner,
  type AttachmentOwnerType,
  type AttachmentRecord
} from "../../repository/files/attachments";
import { canReadAttachment } from "./attachment_access";
import { convertToAttachment } from "./attachments";
import { releaseBlobs } from "./blob_removal";

interface AttachmentLimits {
  /** The request field that a refusal names. */
  field: string;
  /** For each file. */
  maxBytes?: number;
  kinds?: FileKind[];
}

/** Returns `record` if it exists, `actor` may read it, and it is within the limits. */
export async function requireAttachable(
  database: Queryable,
  actor: Actor,
  record: AttachmentRecord | null | undefined,
  { field, maxBytes = Infinity, kinds }: AttachmentLimits
): Promise<AttachmentRecord> {
  if (!record || !(await canReadAttachment(database, actor, record))) {
    throw createFieldError(field, "attachment_unavailable", 404);
  }
  if (record.size > maxBytes) {
    throw createFieldError(field, "attachment_too_large", 413);
  }
  if (kinds && !kinds.includes(getFileKind(record.name))) {
    throw createFieldError(field, "attachment_wrong_kind");
  }
  return record;
}

function bindOrCopyAttachment(
  transaction: Transaction,
  actor: Actor,
  owner: AttachmentOwner,
  source: AttachmentRecord
): Promise<AttachmentRecord> {
  if (source.ownerId === null) {
    return updateAttachmentOwner(transaction, source.id, owner);
  }
  return insertAttachmentCopy(transaction, {
    sourceId: source.id,
    creatorId: actor.id,
    owner
  });
}

/**
 * Adds files to `owner`, which the caller has authorised `actor` to change. Returns one attachment
 * for each of `urls`, in order. Store the returned URLs: a file of another owner is copied to a new one.
 * Repeating a call changes nothing.
 */
export async function attachFiles(
  transaction: Transaction,
  actor: Actor,
  owner: AttachmentOwner,
  urls: string[],
  limits: AttachmentLimits
): Promise<Attachment[]> {
  if (urls.length === 0) return [];

  const ids = urls.map(getAttachmentId);
  const sources = await selectAttachmentsForUpdate(transaction, ids);
  const ownedRecords: AttachmentRecord[] = await selectAttachmentsByOwners(
    transaction,
    owner.type,
    [owner.id]
  );
  const attachments: Attachment[] = [];
  for (const id of ids) {
    let record = ownedRecords.find(
      owned => owned.id === id || owned.sourceId === id
    );
    if (!record) {
      const source = await requireAttachable(
        transaction,
        actor,
        sources.find(candidate => candidate.id === id),
        limits
      );
      record = await bindOrCopyAttachment(transaction, actor, owner, source);
      ownedRecords.push(record);
    }
    attachments.push(convertToAttachment(record));
  }
  return attachments;
}

/** As `attachFiles`, and then `urls` are the owner's only attachments, in that order. */
export async function replaceAttachments(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  owner: AttachmentOwner,
  urls: string[],
  limits: AttachmentLimits
): Promise<Attachment[]> {
  const attachments = await attachFiles(
    transaction,
    actor,
    owner,
    urls,
    limits
  );
  const keptIds = attachments.map(attachment => attachment.id);
  const hashes = await deleteAttachmentsByOwners(
    transaction,
    owner.type,
    [owner.id],
    keptIds
  );
  await releaseBlobs(context, transaction, hashes);
  await updateAttachmentOrder(transaction, keptIds);
  return attachments;
}

/** The URLs return 404 from the commit on. A job then removes the bytes that nothing else refers to. */
export async function deleteAttachments(
  context: ServerContext,
  transaction: Transaction,
  ownerType: AttachmentOwnerType,
  ownerIds: string[]
): Promise<void> {
  const hashes = await deleteAttachmentsByOwners(
    transaction,
    ownerType,
    ownerIds
  );
  await releaseBlobs(context, transaction, hashes);
}
