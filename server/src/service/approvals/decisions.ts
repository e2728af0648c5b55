import {
  ApiError,
  createForbiddenError,
  getDecidableStep,
  type ApprovalRequest,
  type ApprovalStep,
  type DecisionInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  closeRequest,
  selectRequestAccess
} from "../../repository/approvals/requests";
import {
  advanceToNextStep,
  updateStepDecision
} from "../../repository/approvals/steps";
import { attachFiles } from "../files/attachment_owners";
import { assertVoiceClipWithinLimits } from "../files/voice_clips";
import { lockReadableRequest } from "./access";
import { publishRequestChange } from "./request_events";
import { getRequestHooks } from "./hooks";

export function hasDecidedStep(
  { steps }: ApprovalRequest,
  userId: string
): boolean {
  return steps.some(
    step =>
      step.decision !== "pending" &&
      (step.deputy ?? step.approver).id === userId
  );
}

async function requireDecidableStep(
  transaction: Transaction,
  actor: Actor,
  request: ApprovalRequest,
  { stepId }: DecisionInput
): Promise<ApprovalStep> {
  const step = getDecidableStep(request, actor.id);
  // Without stepId, a second decision by one person cannot be told from a repeat of their first.
  const isIntendedStep = stepId
    ? stepId === step?.id
    : !hasDecidedStep(request, actor.id);
  if (step && isIntendedStep) return step;

  const accessRow = await selectRequestAccess(
    transaction,
    request.id,
    actor.id,
    actor.authenticatedAt
  );
  if (!accessRow?.hasReachedUser || request.applicantId === actor.id) {
    throw createForbiddenError(
      `The caller is not an approver of request ${request.id}`
    );
  }
  throw new ApiError(
    409,
    request.status === "withdrawn" ? "request_withdrawn" : "step_not_waiting",
    `Request ${request.id} is ${request.status}, and stepId ${stepId ?? "(absent)"} names no step that waits for the caller`
  );
}

async function recordDecision(
  transaction: Transaction,
  actor: Actor,
  step: ApprovalStep,
  input: DecisionInput,
  now: Date
): Promise<void> {
  const [voiceClip] = await attachFiles(
    transaction,
    actor,
    { type: "approval_request", id: step.requestId },
    input.voiceUrl ? [input.voiceUrl] : [],
    { field: "voiceUrl" }
  );
  await updateStepDecision(transaction, {
    id: step.id,
    decision: input.decision,
    decidedById: actor.id,
    decidedAt: now,
    comment: input.comment || null,
    voiceUrl: voiceClip?.url ?? null,
    voiceDurationMs: (voiceClip && input.voiceDurationMs) ?? null,
    voiceLevels: (voiceClip && input.voiceLevels) ?? null
  });
}

export async function decideRequest(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: DecisionInput
): Promise<ApprovalRequest> {
  if (input.voiceUrl) {
    await assertVoiceClipWithinLimits(
      context,
      actor,
      input.voiceUrl,
      "voiceUrl"
    );
  }
  return runInTransaction(context.database, async transaction => {
    const request = await lockReadableRequest(context, transaction, actor, id);
    const step = await requireDecidableStep(transaction, actor, request, input);
    const now = context.clock.now();
    await recordDecision(transaction, actor, step, input, now);

    const hooks = getRequestHooks(request.type);
    if (input.decision === "rejected") {
      await closeRequest(transaction, id, "rejected", now);
      await hooks.releaseRequest?.(transaction, id);
    } else if (step.order === request.steps.length) {
      const approval = {
        ...request.formData,
        requestId: id,
        userId: request.applicantId
      };
      const absenceStart = await hooks.getAbsenceStart?.(transaction, approval);
      await closeRequest(transaction, id, "approved", now, absenceStart);
      await hooks.applyApproval?.(context, transaction, approval);
    } else {
      await advanceToNextStep(transaction, id, now);
    }
    return publishRequestChange(context, transaction, request);
  });
}
