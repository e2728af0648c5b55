import type {
  WorkLog,
  WorkLogContent,
  WorkLogListQuery,
  WorkLogOverview,
  WorkLogPreview
} from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";

const EXCERPT_LENGTH = 200;

const RECIPIENTS_OF_LOG =
  "work_log_recipients WHERE work_log_id = work_logs.id";

const COMMON_COLUMNS = `id, author_id, period, date, created_at, edited_at,
  ${buildUserSummarySql("author_id")} AS author,
  ARRAY(SELECT user_id FROM ${RECIPIENTS_OF_LOG} ORDER BY sort_order) AS recipient_ids,
  ARRAY(SELECT user_id FROM ${RECIPIENTS_OF_LOG} AND is_read AND $(userId) IN (author_id, user_id) ORDER BY sort_order) AS read_by,
  EXISTS (SELECT FROM ${RECIPIENTS_OF_LOG} AND user_id = $(userId) AND NOT is_read) AS is_unread`;

const ENTRIES_BY_SCOPE: Record<WorkLogListQuery["scope"], string> = {
  own: "SELECT id, created_at AS listed_at FROM work_logs WHERE author_id = $(userId)",
  received:
    "SELECT work_log_id AS id, received_at AS listed_at FROM work_log_recipients WHERE user_id = $(userId)"
};

/** Serializes the writes to one id, whether or not its row exists. */
export async function lockWorkLog(
  transaction: Queryable,
  id: string
): Promise<void> {
  await transaction.one(
    "SELECT pg_advisory_xact_lock(hashtext('work_log'), hashtext($(id)))",
    { id }
  );
}

interface Revision {
  id: string;
  workLogId: string;
  authorId: string;
}

export function selectRevisions(
  transaction: Queryable,
  workLogId: string
): Promise<Revision[]> {
  return transaction.any(
    "SELECT id, work_log_id, author_id FROM work_log_revisions WHERE work_log_id = $(workLogId)",
    { workLogId }
  );
}

export async function insertRevision(
  transaction: Queryable,
  revision: Revision
): Promise<void> {
  await transaction.none(
    "INSERT INTO work_log_revisions (id, work_log_id, author_id) VALUES ($(id), $(workLogId), $(authorId))",
    revision
  );
}

interface WorkLogWrite extends Omit<WorkLogContent, "recipientIds"> {
  id: string;
  authorId: string;
  now: Date;
}

/** Returns false if the stored log already has this period, date and text. */
export async function upsertWorkLog(
  transaction: Queryable,
  workLog: WorkLogWrite
): Promise<boolean> {
  const { rowCount } = await transaction.result(
    `INSERT INTO work_logs AS stored (id, author_id, period, date, done, planned, issues, created_at)
     VALUES ($(id), $(authorId), $(period), $(date), $(done), $(planned), $(issues), $(now))
     ON CONFLICT (id) DO UPDATE SET period = excluded.period, date = excluded.date, done = excluded.done,
       planned = excluded.planned, issues = excluded.issues, edited_at = $(now)
     WHERE (stored.period, stored.date, stored.done, stored.planned, stored.issues)
       <> (excluded.period, excluded.date, excluded.done, excluded.planned, excluded.issues)`,
    workLog
  );
  return rowCount > 0;
}

export async function deleteWorkLogRow(
  transaction: Queryable,
  id: string
): Promise<void> {
  await transaction.none("DELETE FROM work_logs WHERE id = $(id)", { id });
}

/** Returns null unless `userId` is the author or a recipient. */
export function selectWorkLog(
  database: Queryable,
  userId: string,
  id: string
): Promise<WorkLog | null> {
  return database.oneOrNone(
    `SELECT ${COMMON_COLUMNS}, done, planned, issues,
       ARRAY(SELECT ${buildUserSummarySql("user_id")} FROM ${RECIPIENTS_OF_LOG} ORDER BY sort_order) AS recipients
     FROM work_logs
     WHERE id = $(id) AND (author_id = $(userId) OR EXISTS (SELECT FROM ${RECIPIENTS_OF_LOG} AND user_id = $(userId)))`,
    { userId, id }
  );
}

interface WorkLogFilter extends Pick<WorkLogListQuery, "scope" | "limit"> {
  userId: string;
  before: [listedAt: string, id: string] | null;
}

export function selectWorkLogPreviews(
  database: Queryable,
  filter: WorkLogFilter
): Promise<(WorkLogPreview & { listedAt: string })[]> {
  return database.any(
    `SELECT ${COMMON_COLUMNS}, listed_at, left(done, ${EXCERPT_LENGTH}) AS done,
       left(planned, ${EXCERPT_LENGTH}) AS planned, left(issues, ${EXCERPT_LENGTH}) AS issues
     FROM (${ENTRIES_BY_SCOPE[filter.scope]}) entries JOIN work_logs USING (id)
     ${filter.before ? "WHERE (listed_at, id) < ($(before:list))" : ""}
     ORDER BY listed_at DESC, id DESC LIMIT $(limit)`,
    filter
  );
}

export function selectWorkLogOverview(
  database: Queryable,
  userId: string
): Promise<WorkLogOverview> {
  return database.one(
    `SELECT
       (SELECT count(*) FROM work_log_recipients WHERE user_id = $(userId) AND NOT is_read) AS unread_count,
       ARRAY(SELECT user_id FROM work_log_recipients JOIN users ON users.id = user_id
         WHERE users.status = 'active'
           AND work_log_id = (SELECT id FROM work_logs WHERE author_id = $(userId) ORDER BY created_at DESC, id DESC LIMIT 1)
         ORDER BY sort_order) AS default_recipient_ids`,
    { userId }
  );
}
