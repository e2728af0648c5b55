import type { MailBatchChange, MailFolder } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import { getRowId } from "./mails";

export interface MailCopy {
  isAuthor: boolean;
  originalFolder: Exclude<MailFolder, "trash">;
}

const INSERTED_COLUMNS =
  "mail_id, user_id, thread_id, is_author, original_folder, folder, is_read, listed_at";

export async function upsertDraftCopy(
  database: Queryable,
  mailId: string,
  savedAt: Date
): Promise<void> {
  await database.none(
    `INSERT INTO mail_copies (${INSERTED_COLUMNS})
     SELECT id, from_id, thread_id, true, 'drafts', 'drafts', true, $(savedAt) FROM mails WHERE id = $(mailId)
     ON CONFLICT (mail_id, user_id) DO UPDATE SET thread_id = excluded.thread_id, listed_at = excluded.listed_at`,
    { mailId, savedAt }
  );
}

export async function insertParticipantCopies(
  database: Queryable,
  mailId: string
): Promise<void> {
  await database.none(
    `INSERT INTO mail_copies (${INSERTED_COLUMNS})
     SELECT id, user_id, thread_id, user_id = from_id, folder, folder, folder = 'sent', sent_at
     FROM mails, LATERAL (
       SELECT unnest(recipient_ids), 'inbox'
       UNION ALL
       SELECT from_id, 'sent' WHERE from_id <> ALL(recipient_ids)
     ) participant (user_id, folder)
     WHERE id = $(mailId)`,
    { mailId }
  );
}

export function selectCopy(
  database: Queryable,
  userId: string,
  mailId: string
): Promise<MailCopy | null> {
  return database.oneOrNone(
    "SELECT is_author, original_folder FROM mail_copies WHERE mail_id = $(mailId) AND user_id = $(userId)",
    { userId, mailId }
  );
}

/** Skips drafts. Returns the ids of the mails that were unread before the update. */
export function updateCopies(
  database: Queryable,
  userId: string,
  { ids, isTrashed, read }: MailBatchChange
): Promise<string[]> {
  return database.map(
    `WITH previous AS (
       SELECT mail_id AS id, is_read AS was_read FROM mail_copies
       WHERE user_id = $(userId) AND mail_id = ANY($(ids)::uuid[]) AND folder <> 'drafts'
       ORDER BY mail_id FOR UPDATE
     ),
     updated AS (
       UPDATE mail_copies SET is_read = coalesce($(read), is_read),
         folder = CASE $(isTrashed)::boolean WHEN true THEN 'trash' WHEN false THEN original_folder ELSE folder END
       FROM previous WHERE user_id = $(userId) AND mail_id = previous.id
     )
     SELECT id FROM previous WHERE NOT was_read`,
    { userId, ids, isTrashed, read },
    getRowId
  );
}

/** Locks the mails in the user's Trash: those among `ids`, or all of them if it is null. */
export function lockTrashedMails(
  transaction: Transaction,
  userId: string,
  ids: string[] | null
): Promise<string[]> {
  return transaction.map(
    `SELECT mails.id FROM mail_copies copy JOIN mails ON mails.id = copy.mail_id
     WHERE copy.user_id = $(userId) AND copy.folder = 'trash'
       AND ($(ids)::uuid[] IS NULL OR copy.mail_id = ANY($(ids)::uuid[]))
     ORDER BY mails.id FOR NO KEY UPDATE`,
    { userId, ids },
    getRowId
  );
}

export async function deleteCopies(
  database: Queryable,
  userId: string,
  mailIds: string[]
): Promise<void> {
  await database.none(
    "DELETE FROM mail_copies WHERE user_id = $(userId) AND mail_id = ANY($(mailIds)::uuid[])",
    { userId, mailIds }
  );
}

export function countUnreadCopies(
  database: Queryable,
  userId: string
): Promise<{ count: number }> {
  return database.one(
    "SELECT count(*) FROM mail_copies WHERE user_id = $(userId) AND folder = 'inbox' AND NOT is_read",
    { userId }
  );
}
