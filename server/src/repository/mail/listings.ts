import type {
  Attachment,
  Mail,
  MailFolder,
  MailThreadSummary
} from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";
import { buildAttachmentListSql } from "../files/attachments";
import { getRowId } from "./mails";

export interface CopySortKey {
  listedAt: string;
  seq: number;
}

export interface MailRow extends Omit<Mail, "attachments">, CopySortKey {
  attachments: Attachment[];
}

export interface CopyRange {
  userId: string;
  /** Null for the first page. */
  before: [listedAt: string, seq: number] | null;
  limit: number;
}

const SUMMARY_COLUMNS = `mails.id, mails.thread_id, mails.from_id, mails.subject, mails.preview, mails.sent_at,
  copy.folder, copy.is_read AS read, copy.listed_at, copy.seq,
  ${buildUserSummarySql("mails.from_id")} AS "from",
  cardinality(mails.recipient_ids) AS recipient_count,
  (SELECT coalesce(json_agg(person), '[]')
   FROM (SELECT ${buildUserSummarySql("recipient_id")} AS person
         FROM unnest(mails.recipient_ids[1:3]) recipient_id) recipients
   WHERE person IS NOT NULL) AS first_recipients`;

/** The columns of a `MailRow`, from `mails` and `copy`. */
export const MAIL_COLUMNS = `${SUMMARY_COLUMNS}, mails.to_ids, mails.cc_ids, mails.body,
  CASE WHEN copy.is_author THEN mails.reply_to_id END AS reply_to_id,
  CASE WHEN mails.state = 'draft' THEN mails.revision ELSE 0 END AS revision,
  ${buildAttachmentListSql("mail", "mails.id")} AS attachments`;

export const NEWEST_FIRST = "ORDER BY copy.listed_at DESC, copy.seq DESC";

function buildFolderSql(alias: string, folder: MailFolder): string {
  return folder === "sent"
    ? `${alias}.is_author AND ${alias}.folder IN ('inbox', 'sent')`
    : `${alias}.folder = $(folder)`;
}

/**
 * `copy` and `mails` for one page of `range`. `indexedSql` is a condition on `copy` that an index covers.
 * `lazySql` is a costlier one on `candidate`: OFFSET 0 keeps it outside the sort, so it runs only until the page is full.
 */
export function buildPageSourceSql(
  range: CopyRange,
  indexedSql: string,
  lazySql = "true"
): string {
  const cursorSql = range.before
    ? "(copy.listed_at, copy.seq) < ($(before:list))"
    : "true";
  return `(
      SELECT mail_id FROM (
        SELECT mail_id, thread_id, row_number() OVER (${NEWEST_FIRST}) FROM mail_copies copy
        WHERE copy.user_id = $(userId) AND ${cursorSql} AND ${indexedSql}
        ${NEWEST_FIRST} OFFSET 0
      ) candidate
      WHERE ${lazySql} LIMIT $(limit)
    ) page
    JOIN mail_copies copy ON copy.mail_id = page.mail_id AND copy.user_id = $(userId)
    JOIN mails ON mails.id = page.mail_id`;
}

/** A thread shows either its trashed copies or the others, depending on the folder from which it is opened. */
function buildThreadViewSql(alias: string, openedFolderSql: string): string {
  return `${alias}.folder <> 'drafts' AND (${alias}.folder = 'trash') = (${openedFolderSql} = 'trash')`;
}

export function selectMail(
  database: Queryable,
  userId: string,
  id: string
): Promise<MailRow | null> {
  return database.oneOrNone(
    `SELECT ${MAIL_COLUMNS} FROM mail_copies copy JOIN mails ON mails.id = copy.mail_id
     WHERE copy.mail_id = $(id) AND copy.user_id = $(userId)`,
    { userId, id }
  );
}

/** A sent mail as its author saw it when sending, whatever became of their copy since. */
export function selectMailAsSent(
  database: Queryable,
  id: string
): Promise<MailRow> {
  return database.one(
    `SELECT ${MAIL_COLUMNS} FROM mails,
       LATERAL (VALUES ('sent', true, true, mails.sent_at, 0)) copy (folder, is_read, is_author, listed_at, seq)
     WHERE mails.id = $(id)`,
    { id }
  );
}

export function selectFolderMails(
  database: Queryable,
  range: CopyRange,
  folder: MailFolder
): Promise<MailRow[]> {
  return database.any(
    `SELECT ${MAIL_COLUMNS} FROM ${buildPageSourceSql(range, buildFolderSql("copy", folder))} ${NEWEST_FIRST}`,
    { ...range, folder }
  );
}

export function selectFolderThreads(
  database: Queryable,
  range: CopyRange,
  folder: MailFolder
): Promise<(MailThreadSummary & CopySortKey)[]> {
  const isNewestOfThreadSql = `candidate.mail_id = (
    SELECT newest.mail_id FROM mail_copies newest
    WHERE newest.thread_id = candidate.thread_id AND newest.user_id = $(userId)
      AND ${buildFolderSql("newest", folder)}
    ORDER BY newest.listed_at DESC, newest.seq DESC LIMIT 1)`;
  return database.any(
    `SELECT ${SUMMARY_COLUMNS}, thread.*
     FROM ${buildPageSourceSql(range, buildFolderSql("copy", folder), isNewestOfThreadSql)}, LATERAL (
       SELECT array_agg(member.mail_id) AS mail_ids,
         coalesce(array_agg(member.mail_id) FILTER (WHERE NOT member.is_read), '{}') AS unread_ids,
         bool_or((SELECT count(*) > 0 FROM attachments WHERE owner_id = member.mail_id AND owner_type = 'mail'))
           AS has_attachments
       FROM mail_copies member
       WHERE member.thread_id = copy.thread_id AND member.user_id = copy.user_id
         AND ${buildThreadViewSql("member", "copy.folder")}
     ) thread ${NEWEST_FIRST}`,
    { ...range, folder }
  );
}

const IN_OPENED_THREAD = `copy.thread_id = $(threadId) AND ${buildThreadViewSql("copy", "$(folder)")}`;

export function selectThreadMails(
  database: Queryable,
  range: CopyRange,
  { threadId, folder }: Mail
): Promise<MailRow[]> {
  return database.any(
    `SELECT ${MAIL_COLUMNS} FROM ${buildPageSourceSql(range, IN_OPENED_THREAD)} ${NEWEST_FIRST}`,
    { ...range, threadId, folder }
  );
}

export function selectThreadMailIds(
  database: Queryable,
  userId: string,
  { threadId, folder }: Mail
): Promise<string[]> {
  return database.map(
    `SELECT mail_id AS id FROM mail_copies copy WHERE user_id = $(userId) AND ${IN_OPENED_THREAD} ${NEWEST_FIRST}`,
    { userId, threadId, folder },
    getRowId
  );
}
