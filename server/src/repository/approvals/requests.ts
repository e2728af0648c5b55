import type {
  ApprovalRequest,
  EarlyReturn,
  RequestFormData,
  RequestStatus,
  RequestType
} from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import { buildUserSummarySql, USERS_WITH_UNITS } from "../directory/users";
import { buildAttachmentListSql } from "../files/attachments";

export const REQUEST_COLUMNS = `request.id, request.type, request.applicant_id,
  ${buildUserSummarySql("request.applicant_id")} AS applicant, request.form_data,
  request.attachment_urls AS attachments, request.status, request.current_step, request.created_at`;

const STEP_DEPUTY_ID = `CASE
  WHEN step.closed_at IS NOT NULL THEN nullif(step.decided_by_id, step.approver_id)
  WHEN step.reached_at IS NOT NULL THEN (
    SELECT deputy_id FROM approval_delegations
    WHERE approver_id = step.approver_id AND deputy_id <> request.applicant_id AND period @> $(now)::timestamptz)
  END`;

function buildIsoInstantSql(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const STEP_LIST = `(SELECT coalesce(json_agg(json_build_object(
    'id', step.id, 'requestId', step.request_id, 'order', step.step_order, 'approverId', step.approver_id,
    'approver', ${buildUserSummarySql("step.approver_id")}, 'deputy', ${buildUserSummarySql(STEP_DEPUTY_ID)},
    'decision', step.decision, 'comment', step.comment, 'voiceUrl', step.voice_url,
    'voiceDurationMs', step.voice_duration_ms, 'voiceLevels', step.voice_levels,
    'reachedAt', ${buildIsoInstantSql("step.reached_at")},
    'decidedAt', CASE WHEN step.decision <> 'pending' THEN ${buildIsoInstantSql("step.closed_at")} END
  ) ORDER BY step.step_order), '[]') FROM approval_steps step WHERE step.request_id = request.id)`;

/** One statement, so that the status and the steps come from one snapshot. */
export function selectRequest(
  database: Queryable,
  id: string,
  now: Date
): Promise<ApprovalRequest | null> {
  return database.oneOrNone(
    `SELECT ${REQUEST_COLUMNS}, units.name AS applicant_unit_name, request.closed_at, request.cancellable_until,
       request.early_return, CASE WHEN request.status <> 'draft' THEN request.saved_at END AS submitted_at,
       ${STEP_LIST} AS steps, ${buildAttachmentListSql("approval_request", "request.id")} AS files
     FROM ${USERS_WITH_UNITS} JOIN approval_requests request ON request.applicant_id = users.id
     WHERE request.id = $(id)`,
    { id, now }
  );
}

interface RequestAccessRow {
  type: RequestType;
  status: RequestStatus;
  applicantId: string;
  applicantUnitPathIds: string[];
  /** As an approver, or as a deputy who decided a step or whose delegation is in force. */
  hasReachedUser: boolean;
}

export function selectRequestAccess(
  database: Queryable,
  id: string,
  userId: string,
  now: Date
): Promise<RequestAccessRow | null> {
  return database.oneOrNone(
    `SELECT request.type, request.status, request.applicant_id, units.path_ids AS applicant_unit_path_ids,
       EXISTS (
         SELECT FROM approval_steps step
         LEFT JOIN approval_delegations delegation ON delegation.approver_id = step.approver_id
           AND period @> $(now)::timestamptz AND period @> coalesce(step.closed_at, $(now))
         WHERE step.request_id = request.id AND step.reached_at IS NOT NULL
           AND $(userId) IN (step.approver_id, step.decided_by_id, delegation.deputy_id)
       ) AS has_reached_user
     FROM ${USERS_WITH_UNITS} JOIN approval_requests request ON request.applicant_id = users.id
     WHERE request.id = $(id)`,
    { id, userId, now }
  );
}

/** Every change to a request or its steps takes this lock before it reads them. */
export async function lockRequest(
  transaction: Transaction,
  id: string
): Promise<void> {
  await transaction.any(
    "SELECT FROM approval_requests WHERE id = $(id) FOR UPDATE",
    { id }
  );
}

export async function insertDraftIfAbsent(
  transaction: Transaction,
  draft: Pick<ApprovalRequest, "id" | "type" | "applicantId">,
  now: Date
): Promise<void> {
  await transaction.none(
    `INSERT INTO approval_requests (id, type, applicant_id, created_at, saved_at)
     VALUES ($(id), $(type), $(applicantId), $(now), $(now)) ON CONFLICT (id) DO NOTHING`,
    { ...draft, now }
  );
}

export type RequestContent = Pick<ApprovalRequest, "formData" | "attachments">;

export async function updateRequestContent(
  transaction: Transaction,
  request: RequestContent & Pick<ApprovalRequest, "id" | "type" | "status">,
  now: Date
): Promise<void> {
  await transaction.none(
    `UPDATE approval_requests
     SET type = $(type), status = $(status), form_data = $(formData:json),
       attachment_urls = $(attachments)::text[], saved_at = $(now)
     WHERE id = $(id)`,
    { ...request, now }
  );
}

/** Also closes the request's undecided steps. */
export async function closeRequest(
  transaction: Transaction,
  id: string,
  status: Exclude<RequestStatus, "draft" | "pending">,
  now: Date,
  cancellableUntil: Date | null = null
): Promise<void> {
  await transaction.none(
    `UPDATE approval_requests
     SET status = $(status), closed_at = $(now), cancellable_until = $(cancellableUntil) WHERE id = $(id);
     UPDATE approval_steps SET closed_at = $(now) WHERE request_id = $(id) AND closed_at IS NULL`,
    { id, status, now, cancellableUntil }
  );
}

export async function updateEarlyReturn(
  transaction: Transaction,
  id: string,
  formData: RequestFormData,
  earlyReturn: EarlyReturn
): Promise<void> {
  await transaction.none(
    "UPDATE approval_requests SET form_data = $(formData:json), early_return = $(earlyReturn:json) WHERE id = $(id)",
    { id, formData, earlyReturn }
  );
}

export async function deleteRequest(
  transaction: Transaction,
  id: string
): Promise<void> {
  await transaction.none("DELETE FROM approval_requests WHERE id = $(id)", {
    id
  });
}
