import type { ApprovalRequest, ApprovalStep } from "./schemas";

export function getWaitingStep({
  status,
  steps,
  currentStep
}: ApprovalRequest): ApprovalStep | null {
  if (status !== "pending") return null;
  return steps.find(step => step.order === currentStep) ?? null;
}

/** The approver of `step` and their deputy, if it has one. */
export function listStepUserIds({
  approverId,
  deputy
}: ApprovalStep): string[] {
  return deputy ? [approverId, deputy.id] : [approverId];
}

/** The waiting step, if `userId` may decide it. */
export function getDecidableStep(
  request: ApprovalRequest,
  userId: string
): ApprovalStep | null {
  const step = getWaitingStep(request);
  if (!step || userId === request.applicantId) return null;
  return listStepUserIds(step).includes(userId) ? step : null;
}

export function isRequestWithdrawable(request: ApprovalRequest): boolean {
  return getWaitingStep(request)?.order === 1;
}

export function isRequestCancellable(
  { cancellableUntil }: ApprovalRequest,
  now: Date
): boolean {
  return cancellableUntil !== null && now < new Date(cancellableUntil);
}
