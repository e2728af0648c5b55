import type { HalfDay } from "../attendance";
import { addLocalDays } from "../core";
import { isInLeaveSpan, type LeaveSpan } from "./leave-days";
import type { SubmittedForms } from "./request-types";
import type { ApprovalRequest } from "./schemas";

export function getPreviousHalfDay({ date, half }: HalfDay): HalfDay {
  return half === "afternoon"
    ? { date, half: "morning" }
    : { date: addLocalDays(date, -1), half: "afternoon" };
}

/** Null unless the request is an approved leave or trip. */
export function getApprovedAbsenceSpan({
  status,
  type,
  formData
}: ApprovalRequest): LeaveSpan | null {
  if (status !== "approved") return null;
  if (type === "leave") return formData as SubmittedForms["leave"];
  if (type !== "trip") return null;
  const { start, end } = formData as SubmittedForms["trip"];
  return {
    startDate: start,
    startHalf: "morning",
    endDate: end,
    endHalf: "afternoon"
  };
}

export interface ReturnDates {
  first: string;
  last: string;
}

/** The dates from `today` on that an early return could name, or null if there are none. */
export function getReturnDates(
  request: ApprovalRequest,
  today: string
): ReturnDates | null {
  const span = getApprovedAbsenceSpan(request);
  if (!span) return null;
  const canReturnOnFirstDay =
    request.type === "leave" &&
    span.startHalf === "morning" &&
    isInLeaveSpan(span, { date: span.startDate, half: "afternoon" });
  const earliestDate = addLocalDays(
    span.startDate,
    canReturnOnFirstDay ? 0 : 1
  );
  const first = earliestDate > today ? earliestDate : today;
  return first <= span.endDate ? { first, last: span.endDate } : null;
}
