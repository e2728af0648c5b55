import {
  ApiError,
  createFieldError,
  getApprovedAbsenceSpan,
  getPreviousHalfDay,
  isInLeaveSpan,
  type ApprovalRequest,
  type HalfDay,
  type LeaveSpan
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { updateEarlyReturn } from "../../repository/approvals/requests";
import { removeApprovedAbsence } from "../attendance/approved_requests";
import { loadSchedule } from "../attendance/schedule";
import { lockOwnRequest } from "./access";
import { getRequestHooks } from "./hooks";
import type { SaveScope } from "./hooks/types";
import { publishRequestChange } from "./request_events";

/** The applicant's shift decides whether a half-day has begun, because attendance is judged by it. */
async function assertReturnAcceptable(
  { context, transaction, actor }: SaveScope,
  span: LeaveSpan,
  returnHalfDay: HalfDay
): Promise<void> {
  if (
    !isInLeaveSpan(span, returnHalfDay) ||
    !isInLeaveSpan(span, getPreviousHalfDay(returnHalfDay))
  ) {
    throw createFieldError("date", "return_outside_absence");
  }
  const schedule = await loadSchedule(transaction, actor.id);
  const { start, midday } = schedule.getDay(returnHalfDay.date).shift;
  const returnMs = returnHalfDay.half === "morning" ? start : midday;
  if (returnMs <= context.clock.now().getTime()) {
    throw createFieldError("date", "return_in_past", 409);
  }
}

/** Releases the part of an approved leave or trip from `returnHalfDay` on. Repeating the call changes nothing. */
export function shortenRequest(
  context: ServerContext,
  actor: Actor,
  id: string,
  returnHalfDay: HalfDay
): Promise<ApprovalRequest> {
  return runInTransaction(context.database, async transaction => {
    const request = await lockOwnRequest(context, transaction, actor, id);
    const { earlyReturn } = request;
    if (
      earlyReturn?.date === returnHalfDay.date &&
      earlyReturn.half === returnHalfDay.half
    ) {
      return request;
    }
    const span = getApprovedAbsenceSpan(request);
    const hooks = getRequestHooks(request.type);
    if (!span || !hooks.shortenAbsence) {
      throw new ApiError(
        409,
        "request_not_shortenable",
        `Request ${id} is not an approved leave or trip`
      );
    }
    const scope = { context, transaction, actor };
    await assertReturnAcceptable(scope, span, returnHalfDay);

    const formData = await hooks.shortenAbsence(
      scope,
      request,
      getPreviousHalfDay(returnHalfDay)
    );
    await updateEarlyReturn(transaction, id, formData, {
      ...returnHalfDay,
      recordedAt: context.clock.now().toISOString(),
      approvedFormData: earlyReturn?.approvedFormData ?? request.formData
    });
    const absence = { ...formData, requestId: id, userId: actor.id };
    await removeApprovedAbsence(context, transaction, absence);
    await hooks.applyApproval?.(context, transaction, absence);
    return publishRequestChange(context, transaction, request);
  });
}
