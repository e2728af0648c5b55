import { isDeepStrictEqual } from "node:util";
import {
  getWaitingStep,
  listStepUserIds,
  type ApprovalRequest,
  type NotificationTarget
} from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import type { SocketHub } from "../../websocket/socket_hub";
import { requireRequest } from "./access";

function listWaitingUserIds(request: ApprovalRequest): string[] {
  const step = getWaitingStep(request);
  return step ? listStepUserIds(step) : [];
}

function listParticipantIds({ applicantId, steps }: ApprovalRequest): string[] {
  const reachedSteps = steps.filter(step => step.reachedAt !== null);
  return [applicantId, ...reachedSteps.flatMap(listStepUserIds)];
}

function notifyApprovers(
  hub: SocketHub,
  { id, type, applicant, steps }: ApprovalRequest,
  template: "request_cancelled" | "request_shortened"
): void {
  const target: NotificationTarget = { category: "approval", recordId: id };
  hub.dismissNotification([applicant.id], target);
  hub.showNotification([...new Set(steps.flatMap(listStepUserIds))], {
    target,
    template,
    params: { type, name: applicant.name }
  });
}

function notifyStepChange(
  hub: SocketHub,
  previous: ApprovalRequest,
  current: ApprovalRequest
): void {
  if (
    getWaitingStep(previous)?.approverId ===
      getWaitingStep(current)?.approverId &&
    previous.currentStep === current.currentStep
  ) {
    return;
  }

  const { id, status, type, applicant } = current;
  const target: NotificationTarget = { category: "approval", recordId: id };
  hub.dismissNotification(listWaitingUserIds(previous), target);
  hub.showNotification(listWaitingUserIds(current), {
    target,
    template: "request_waiting",
    params: { type, name: applicant.name }
  });
  if (status === "approved" || status === "rejected") {
    hub.showNotification([applicant.id], {
      target,
      template: `request_${status}`,
      params: { type }
    });
  }
}

/** Reloads a changed request, and notifies its participants after the commit. */
export async function publishRequestChange(
  context: ServerContext,
  transaction: Transaction,
  previous: ApprovalRequest
): Promise<ApprovalRequest> {
  const current = await requireRequest(context, transaction, previous.id);
  transaction.afterCommit(() => {
    context.hub.publishChange(
      [previous, current].flatMap(listParticipantIds),
      "approvals"
    );
    if (previous.status === "approved" && current.status === "withdrawn") {
      notifyApprovers(context.hub, current, "request_cancelled");
    } else if (!isDeepStrictEqual(previous.earlyReturn, current.earlyReturn)) {
      notifyApprovers(context.hub, current, "request_shortened");
    } else {
      notifyStepChange(context.hub, previous, current);
    }
  });
  return current;
}
