import {
  addLocalDays,
  ApiError,
  computeLeaveCharges,
  countLeave,
  createFieldError,
  getLeaveBounds,
  getLocalYear,
  isInLeaveSpan,
  listWorkingHalfDays,
  type HalfDay,
  type ParsedForms,
  type SubmittedForms,
  type WorkCalendar
} from "@chancery/shared";
import { selectLeaveAllowances } from "../../../repository/approvals/allowances";
import {
  deleteLeaveReservation,
  insertLeaveReservation,
  lockLeaveOfUser,
  selectLeaveReservations,
  updateLeaveReservationEnd
} from "../../../repository/approvals/leave";
import { convertToInstant, convertToLocal } from "../../../time_zones";
import { recordApprovedLeave } from "../../attendance/approved_requests";
import { loadWorkCalendars } from "../../attendance/schedule";
import { sumLeaveUsage } from "../allowances";
import type { RequestHooks, SaveScope } from "./types";

type ParsedLeave = ParsedForms["leave"];
type CompleteLeave = SubmittedForms["leave"];
type CalendarLookup = (date?: string) => WorkCalendar;
type Boundary = HalfDay & { instant: Date };

function getDayInstants(
  getCalendar: CalendarLookup,
  date: string
): Record<"dayStart" | "midday" | "dayEnd", Date> {
  const { dayStart, midday, dayEnd, timeZone } = getCalendar(date);
  return {
    dayStart: convertToInstant(date, dayStart, timeZone),
    midday: convertToInstant(date, midday, timeZone),
    dayEnd: convertToInstant(date, dayEnd, timeZone)
  };
}

/** For an instant, the first half-day that ends after it. */
function resolveStart(
  getCalendar: CalendarLookup,
  { start, startDate, startHalf: half }: ParsedLeave
): Boundary {
  if (start) {
    const instant = new Date(start);
    const { date } = convertToLocal(instant, getCalendar().timeZone);
    const { midday, dayEnd } = getDayInstants(getCalendar, date);
    if (instant >= dayEnd) {
      return { instant, date: addLocalDays(date, 1), half: "morning" };
    }
    return { instant, date, half: instant < midday ? "morning" : "afternoon" };
  }
  if (!startDate) throw createFieldError("formData.start", "required");
  const { dayStart, midday } = getDayInstants(getCalendar, startDate);
  return {
    instant: half === "morning" ? dayStart : midday,
    date: startDate,
    half
  };
}

/** For an instant, the last half-day that starts before it. */
function resolveEnd(
  getCalendar: CalendarLookup,
  { end, endDate, endHalf: half }: ParsedLeave
): Boundary {
  if (end) {
    const instant = new Date(end);
    const { date } = convertToLocal(instant, getCalendar().timeZone);
    const { dayStart, midday } = getDayInstants(getCalendar, date);
    if (instant <= dayStart) {
      return { instant, date: addLocalDays(date, -1), half: "afternoon" };
    }
    return { instant, date, half: instant > midday ? "afternoon" : "morning" };
  }
  if (!endDate) throw createFieldError("formData.end", "required");
  const { midday, dayEnd } = getDayInstants(getCalendar, endDate);
  return { instant: half === "morning" ? midday : dayEnd, date: endDate, half };
}

async function completeLeave(
  { transaction, actor }: SaveScope,
  form: ParsedLeave
): Promise<CompleteLeave> {
  const getCalendar = await loadWorkCalendars(transaction, actor.id);
  const start = resolveStart(getCalendar, form);
  const end = resolveEnd(getCalendar, form);
  const count = countLeave(getCalendar, {
    startDate: start.date,
    startHalf: start.half,
    endDate: end.date,
    endHalf: end.half
  });
  if (count.error) {
    throw createFieldError(
      form.end ? "formData.end" : "formData.endDate",
      count.error
    );
  }
  return {
    ...form,
    ...count.span,
    start: start.instant.toISOString(),
    end: end.instant.toISOString(),
    days: count.days
  };
}

async function assertLeaveAvailable(
  { transaction, actor }: SaveScope,
  leave: CompleteLeave
): Promise<void> {
  const getCalendar = await loadWorkCalendars(transaction, actor.id);
  const halfDays = listWorkingHalfDays(getCalendar, leave);
  const reservations = await selectLeaveReservations(
    transaction,
    actor.id,
    getLocalYear(leave.startDate)
  );
  if (
    reservations.some(span =>
      halfDays.some(halfDay => isInLeaveSpan(span, halfDay))
    )
  ) {
    throw createFieldError("formData.startDate", "leave_overlap", 409);
  }

  const account = {
    allowances: await selectLeaveAllowances(transaction, actor.id),
    usage: sumLeaveUsage(getCalendar, reservations)
  };
  const excess = computeLeaveCharges(account, leave.kind, halfDays).find(
    charge => charge.exceedsBalance
  );
  if (!excess) return;
  const { year, requestedDays } = excess;
  const remainingDays = Math.max(excess.remainingDays ?? 0, 0);
  throw new ApiError(
    409,
    "leave_balance_exceeded",
    `The leave takes ${requestedDays} days in ${year}, but ${remainingDays} remain`,
    {
      fields: { "formData.endDate": "leave_balance_exceeded" },
      params: { year, remainingDays }
    }
  );
}

export const leaveHooks: RequestHooks<ParsedLeave, CompleteLeave> = {
  completeForm: completeLeave,
  async prepareSubmission(scope, request) {
    const { transaction, actor } = scope;
    await lockLeaveOfUser(transaction, actor.id);
    await assertLeaveAvailable(scope, request.formData);
    await insertLeaveReservation(transaction, {
      ...request.formData,
      requestId: request.id,
      userId: actor.id
    });
    return request;
  },
  applyApproval: (context, transaction, leave) =>
    recordApprovedLeave(context, transaction, {
      ...leave,
      halfDays: getLeaveBounds(leave)
    }),
  getAbsenceStart: (_transaction, leave) => new Date(leave.start),
  async shortenAbsence(scope, { id, formData }, { date, half }) {
    const leave = await completeLeave(scope, {
      ...formData,
      start: undefined,
      end: undefined,
      endDate: date,
      endHalf: half
    });
    await updateLeaveReservationEnd(scope.transaction, id, leave);
    return { ...leave, start: formData.start };
  },
  releaseRequest: deleteLeaveReservation
};
