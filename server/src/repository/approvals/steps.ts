import type { ApprovalDecision, ApprovalStep } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";

export async function insertSteps(
  transaction: Transaction,
  requestId: string,
  approverIds: string[]
): Promise<void> {
  await transaction.none(
    `INSERT INTO approval_steps (request_id, type, applicant_id, approver_id, step_order)
     SELECT id, type, applicant_id, route.*
     FROM approval_requests, unnest($(approverIds)::uuid[]) WITH ORDINALITY route WHERE id = $(requestId)`,
    { requestId, approverIds }
  );
}

/** Makes the step after the request's current one the waiting step. */
export async function advanceToNextStep(
  transaction: Transaction,
  requestId: string,
  now: Date
): Promise<void> {
  await transaction.none(
    `WITH request AS (
       UPDATE approval_requests SET current_step = current_step + 1 WHERE id = $(requestId) RETURNING current_step
     )
     UPDATE approval_steps SET reached_at = $(now)
     FROM request WHERE request_id = $(requestId) AND step_order = current_step`,
    { requestId, now }
  );
}

type StepDecision = Pick<
  ApprovalStep,
  "id" | "comment" | "voiceUrl" | "voiceDurationMs" | "voiceLevels"
> & { decision: ApprovalDecision; decidedById: string; decidedAt: Date };

export async function updateStepDecision(
  transaction: Transaction,
  decision: StepDecision
): Promise<void> {
  await transaction.none(
    `UPDATE approval_steps
     SET decision = $(decision), decided_by_id = $(decidedById), closed_at = $(decidedAt), comment = $(comment),
       voice_url = $(voiceUrl), voice_duration_ms = $(voiceDurationMs), voice_levels = $(voiceLevels)
     WHERE id = $(id)`,
    decision
  );
}

/** Pending requests in which `approverId` has a waiting or later step, in lock order. */
export function selectOpenRequestIds(
  database: Queryable,
  approverId: string
): Promise<string[]> {
  return database.map(
    `SELECT request_id FROM approval_steps
     WHERE approver_id = $(approverId) AND closed_at IS NULL ORDER BY request_id`,
    { approverId },
    (row: { requestId: string }) => row.requestId
  );
}

/** If the successor then has two open steps in the request, only the earlier one remains. */
export async function reassignOpenStep(
  transaction: Transaction,
  change: { requestId: string; approverId: string; successorId: string }
): Promise<void> {
  const openSteps = "request_id = $(requestId) AND closed_at IS NULL";
  await transaction.none(
    `UPDATE approval_steps SET approver_id = $(successorId) WHERE ${openSteps} AND approver_id = $(approverId);
     WITH duplicate AS (
       DELETE FROM approval_steps WHERE id = (
         SELECT id FROM approval_steps WHERE ${openSteps} AND approver_id = $(successorId)
         ORDER BY step_order OFFSET 1)
       RETURNING step_order
     )
     UPDATE approval_steps SET step_order = step_order - 1
     WHERE ${openSteps} AND step_order > (SELECT step_order FROM duplicate)`,
    change
  );
}
