import type { Mail } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";

export interface LockedMail extends Pick<Mail, "id" | "fromId" | "revision"> {
  state: "draft" | "discarded" | "sent";
  writerId: string | null;
}

type MailContent = Pick<
  Mail,
  "id" | "fromId" | "toIds" | "ccIds" | "subject" | "body"
>;

export interface SentMail extends MailContent {
  sentAt: string;
}

interface MailUpdate
  extends
    Omit<MailContent, "fromId">,
    Pick<Mail, "threadId" | "replyToId" | "preview" | "revision"> {
  recipientIds: string[];
  writerId: string | null;
}

/** Locks the row with this `id`, after inserting an empty draft by `fromId` if there is none. */
export async function insertOrLockMail(
  transaction: Transaction,
  id: string,
  fromId: string
): Promise<LockedMail> {
  await transaction.none(
    "INSERT INTO mails (id, from_id) VALUES ($(id), $(fromId)) ON CONFLICT DO NOTHING",
    { id, fromId }
  );
  return transaction.one(
    "SELECT id, from_id, state, writer_id, revision FROM mails WHERE id = $(id) FOR NO KEY UPDATE",
    { id }
  );
}

export async function updateMailContent(
  database: Queryable,
  mail: MailUpdate
): Promise<void> {
  await database.none(
    `UPDATE mails SET thread_id = $(threadId), reply_to_id = $(replyToId), to_ids = $(toIds)::uuid[],
       cc_ids = $(ccIds)::uuid[], recipient_ids = $(recipientIds)::uuid[], subject = $(subject),
       preview = $(preview), body = $(body), writer_id = $(writerId), revision = $(revision)
     WHERE id = $(id)`,
    mail
  );
}

export async function updateMailState(
  database: Queryable,
  id: string,
  state: LockedMail["state"],
  sentAt: Date | null = null
): Promise<void> {
  await database.none(
    "UPDATE mails SET state = $(state), sent_at = $(sentAt) WHERE id = $(id)",
    { id, state, sentAt }
  );
}

/** The newest sent mail that matches and in which `userId` took part, even if their copy is deleted. */
export function selectParentMail(
  database: Queryable,
  userId: string,
  { replyToId, threadId }: { replyToId: string | null; threadId: string | null }
): Promise<Pick<Mail, "id" | "threadId"> | null> {
  return database.oneOrNone(
    `SELECT id, thread_id FROM mails
     WHERE ($(replyToId)::uuid IS NULL OR id = $(replyToId))
       AND ($(threadId)::uuid IS NULL OR thread_id = $(threadId))
       AND state = 'sent' AND (from_id = $(userId) OR $(userId) = ANY(recipient_ids))
     ORDER BY sent_at DESC LIMIT 1`,
    { userId, replyToId, threadId }
  );
}

export function selectSentMail(
  database: Queryable,
  id: string
): Promise<SentMail> {
  return database.one(
    "SELECT id, from_id, to_ids, cc_ids, subject, body, sent_at FROM mails WHERE id = $(id)",
    { id }
  );
}

/** The nearest `limit` mails of the reply chain that ends in mail `id`, oldest first. */
export function selectAncestorIds(
  database: Queryable,
  id: string,
  limit: number
): Promise<string[]> {
  return database.map(
    `WITH RECURSIVE ancestors (id, depth) AS (
       SELECT reply_to_id, 1 FROM mails WHERE id = $(id)
       UNION ALL
       SELECT mails.reply_to_id, depth + 1 FROM ancestors JOIN mails USING (id) WHERE depth < $(limit)
     )
     SELECT id FROM ancestors WHERE id IS NOT NULL ORDER BY depth DESC`,
    { id, limit },
    getRowId
  );
}

export function getRowId(row: { id: string }): string {
  return row.id;
}

/** Erases the text of those of `ids` that have no copy left, and returns their ids. */
export function eraseMailsWithoutCopies(
  database: Queryable,
  ids: string[]
): Promise<string[]> {
  return database.map(
    `WITH erased AS (
       UPDATE mails SET subject = '', preview = '', body = ''
       WHERE id = ANY($(ids)::uuid[]) AND NOT EXISTS (SELECT FROM mail_copies WHERE mail_id = mails.id)
       RETURNING id
     ),
     deleted_chunks AS (DELETE FROM mail_search_chunks USING erased WHERE mail_id = erased.id),
     deleted_recipients AS (DELETE FROM pending_smtp_recipients USING erased WHERE mail_id = erased.id)
     SELECT id FROM erased`,
    { ids },
    getRowId
  );
}
