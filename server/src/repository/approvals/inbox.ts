import type { InboxEntry, InboxTab, RequestType } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";
import { buildAttachmentListSql } from "../files/attachments";
import { REQUEST_COLUMNS } from "./requests";

export interface InboxFilter {
  userId: string;
  types: readonly RequestType[];
  /** The `listedAt` and `id` of the previous page's last entry. */
  after: [string, string] | null;
  limit: number;
  now: Date;
}

/** The user and the approvers whom they act for. */
const REPRESENTED_APPROVERS = `(
  SELECT $(userId)::uuid AS id UNION ALL
  SELECT approver_id FROM approval_delegations WHERE deputy_id = $(userId) AND period @> $(now)::timestamptz
) represented`;

const IS_DECIDABLE = `step.approver_id = represented.id AND step.closed_at IS NULL
  AND step.reached_at IS NOT NULL AND step.applicant_id <> $(userId)`;

function buildPageSql(
  sortKey: [string, string],
  order: "ASC" | "DESC"
): string {
  const [timeColumn, idColumn] = sortKey;
  const operator = order === "ASC" ? ">" : "<";
  return `AND type = ANY($(types))
    AND ($(afterId) IS NULL OR (${timeColumn}, ${idColumn}) ${operator} ($(afterTime), $(afterId)))
    ORDER BY ${timeColumn} ${order}, ${idColumn} ${order} LIMIT $(limit)`;
}

/** Each query yields one page of `request_id` and `listed_at`, read in index order. */
const PAGE_QUERIES: Record<InboxTab, string> = {
  pending: `SELECT waiting.* FROM ${REPRESENTED_APPROVERS}, LATERAL (
      SELECT step.request_id, step.reached_at AS listed_at FROM approval_steps step
      WHERE ${IS_DECIDABLE} ${buildPageSql(["step.reached_at", "step.request_id"], "ASC")}
    ) waiting ORDER BY listed_at, request_id LIMIT $(limit)`,
  processed: `SELECT step.request_id, step.closed_at AS listed_at FROM approval_steps step
    WHERE step.decided_by_id = $(userId) AND NOT EXISTS (
      SELECT FROM approval_steps later
      WHERE later.request_id = step.request_id AND later.step_order > step.step_order
        AND later.decided_by_id = step.decided_by_id
    ) ${buildPageSql(["step.closed_at", "step.request_id"], "DESC")}`,
  submitted: `SELECT request.id AS request_id, request.saved_at AS listed_at FROM approval_requests request
    WHERE request.applicant_id = $(userId) AND ($(includesDrafts) OR request.status <> 'draft')
    ${buildPageSql(["request.saved_at", "request.id"], "DESC")}`
};

/** Pending lists the longest-waiting request first; the other tabs list the newest first. */
export function selectInboxEntries(
  database: Queryable,
  { tab, includesDrafts }: { tab: InboxTab; includesDrafts: boolean },
  { after, ...filter }: InboxFilter
): Promise<InboxEntry[]> {
  const [afterTime, afterId] = after ?? [null, null];
  const order = tab === "pending" ? "ASC" : "DESC";
  return database.any(
    `SELECT ${REQUEST_COLUMNS}, page.listed_at,
       CASE WHEN request.status = 'draft' THEN ${buildAttachmentListSql("approval_request", "request.id")}
         ELSE '[]' END AS files,
       (SELECT ${buildUserSummarySql("step.approver_id")} FROM approval_steps step
        WHERE step.request_id = request.id AND step.step_order = request.current_step
          AND request.status = 'pending') AS waiting_for
     FROM (${PAGE_QUERIES[tab]}) page JOIN approval_requests request ON request.id = page.request_id
     ORDER BY page.listed_at ${order}, page.request_id ${order}`,
    { ...filter, afterTime, afterId, includesDrafts }
  );
}

export function countDecidableRequests(
  database: Queryable,
  userId: string,
  now: Date
): Promise<{ count: number }> {
  return database.one(
    `SELECT sum(count)::integer AS count
     FROM ${REPRESENTED_APPROVERS}, LATERAL (SELECT count(*) FROM approval_steps step WHERE ${IS_DECIDABLE}) waiting`,
    { userId, now }
  );
}
