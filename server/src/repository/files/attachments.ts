import type { Queryable, Transaction } from "../../db/database";

export type AttachmentOwnerType =
  | "message"
  | "mail"
  | "approval_request"
  | "announcement"
  | "check_in"
  | "avatar"
  | "app_icon";

export interface AttachmentOwner {
  type: AttachmentOwnerType;
  id: string;
}

export interface AttachmentRecord {
  id: string;
  sha256: string;
  name: string;
  size: number;
  mime: string;
  creatorId: string;
  sourceId: string | null;
  ownerType: AttachmentOwnerType | null;
  ownerId: string | null;
}

const COLUMNS =
  "id, sha256, name, size, mime, creator_id, source_id, owner_type, owner_id";

/** A subquery for an owner's `Attachment[]`, in order. `ownerIdSql` is a column of the outer query. */
export function buildAttachmentListSql(
  ownerType: AttachmentOwnerType,
  ownerIdSql: string
): string {
  return `(SELECT coalesce(json_agg(json_build_object(
      'id', attachments.id, 'url', '/attachments/' || attachments.id, 'name', attachments.name,
      'size', attachments.size, 'mime', attachments.mime) ORDER BY attachments.sort_order), '[]')
    FROM attachments
    WHERE attachments.owner_id = ${ownerIdSql} AND attachments.owner_type = '${ownerType}')`;
}

export function selectAttachment(
  database: Queryable,
  id: string
): Promise<AttachmentRecord | null> {
  return database.oneOrNone(
    `SELECT ${COLUMNS} FROM attachments WHERE id = $(id)`,
    { id }
  );
}

export function selectAttachmentsForUpdate(
  transaction: Transaction,
  ids: string[]
): Promise<AttachmentRecord[]> {
  return transaction.any(
    `SELECT ${COLUMNS} FROM attachments WHERE id = ANY($(ids)::uuid[]) ORDER BY id FOR NO KEY UPDATE`,
    { ids }
  );
}

export function selectAttachmentsByOwners(
  database: Queryable,
  ownerType: AttachmentOwnerType,
  ownerIds: string[]
): Promise<(AttachmentRecord & { ownerId: string })[]> {
  return database.any(
    `SELECT ${COLUMNS} FROM attachments
     WHERE owner_id = ANY($(ownerIds)::uuid[]) AND owner_type = $(ownerType) ORDER BY sort_order`,
    { ownerType, ownerIds }
  );
}

type NewAttachment = Omit<
  AttachmentRecord,
  "sourceId" | "ownerType" | "ownerId"
> & { expiresAt: Date };

/** A repeated insert renews the expiry. Returns null if `id` has another creator or other content. */
export function upsertUnattachedAttachment(
  database: Queryable,
  attachment: NewAttachment
): Promise<AttachmentRecord | null> {
  return database.oneOrNone(
    `INSERT INTO attachments (id, sha256, name, size, mime, creator_id, expires_at)
     VALUES ($(id), $(sha256), $(name), $(size), $(mime), $(creatorId), $(expiresAt))
     ON CONFLICT (id) DO UPDATE
       SET expires_at = CASE WHEN attachments.owner_id IS NULL THEN excluded.expires_at END
       WHERE attachments.creator_id = excluded.creator_id AND attachments.sha256 = excluded.sha256
     RETURNING ${COLUMNS}`,
    attachment
  );
}

const NEXT_SORT_ORDER = `(SELECT coalesce(max(sort_order), 0) + 1 FROM attachments
  WHERE owner_id = $(owner.id) AND owner_type = $(owner.type))`;

export function updateAttachmentOwner(
  database: Queryable,
  id: string,
  owner: AttachmentOwner
): Promise<AttachmentRecord> {
  return database.one(
    `UPDATE attachments
     SET owner_type = $(owner.type), owner_id = $(owner.id), sort_order = ${NEXT_SORT_ORDER}, expires_at = NULL
     WHERE id = $(id) RETURNING ${COLUMNS}`,
    { id, owner }
  );
}

export function insertAttachmentCopy(
  database: Queryable,
  copy: { sourceId: string; creatorId: string; owner: AttachmentOwner }
): Promise<AttachmentRecord> {
  return database.one(
    `INSERT INTO attachments (${COLUMNS}, sort_order)
     SELECT gen_random_uuid(), sha256, name, size, mime, $(creatorId), id, $(owner.type), $(owner.id), ${NEXT_SORT_ORDER}
     FROM attachments WHERE id = $(sourceId) RETURNING ${COLUMNS}`,
    copy
  );
}

export async function updateAttachmentOrder(
  database: Queryable,
  orderedIds: string[]
): Promise<void> {
  await database.none(
    `UPDATE attachments SET sort_order = array_position($(orderedIds)::uuid[], id)
     WHERE id = ANY($(orderedIds)::uuid[])`,
    { orderedIds }
  );
}

function getSha256(row: { sha256: string }): string {
  return row.sha256;
}

/** Returns the hashes that the deleted rows referred to. */
export function deleteAttachmentsByOwners(
  database: Queryable,
  ownerType: AttachmentOwnerType,
  ownerIds: string[],
  keptIds: string[] = []
): Promise<string[]> {
  return database.map(
    `DELETE FROM attachments
     WHERE owner_id = ANY($(ownerIds)::uuid[]) AND owner_type = $(ownerType) AND id <> ALL($(keptIds)::uuid[])
     RETURNING sha256`,
    { ownerType, ownerIds, keptIds },
    getSha256
  );
}

/** Returns the hashes that the deleted rows referred to. */
export function deleteAttachmentsExpiredAt(
  database: Queryable,
  now: Date
): Promise<string[]> {
  return database.map(
    "DELETE FROM attachments WHERE expires_at <= $(now) RETURNING sha256",
    { now },
    getSha256
  );
}
