import { z } from "zod";
import {
  isHalfDayAtOrBefore,
  isHalfDayBetween,
  isWorkingDay,
  type DayHalf,
  type HalfDay,
  type WorkCalendar
} from "../attendance";
import { countDaysBetween, listLocalDates } from "../core";
import { MAX_REQUEST_SPAN_DAYS } from "./limits";

export const leaveHalfSchema = z.enum(["morning", "afternoon"]);

/** A number of days in half-day steps. `multipleOf` would also accept values that are merely close to a step. */
export const dayCountSchema = z
  .number()
  .min(0)
  .refine(days => Number.isInteger(days * 2), "half_day_steps");

/** The first and the last half-day of a leave, both included. */
export type LeaveSpan = {
  startDate: string;
  startHalf: DayHalf;
  endDate: string;
  endHalf: DayHalf;
};

export function getLeaveBounds(
  span: LeaveSpan
): [first: HalfDay, last: HalfDay] {
  return [
    { date: span.startDate, half: span.startHalf },
    { date: span.endDate, half: span.endHalf }
  ];
}

export function isLeaveSpanOrdered(span: LeaveSpan): boolean {
  return isHalfDayAtOrBefore(...getLeaveBounds(span));
}

export function isInLeaveSpan(span: LeaveSpan, halfDay: HalfDay): boolean {
  return isHalfDayBetween(halfDay, ...getLeaveBounds(span));
}

export function listWorkingHalfDays(
  getCalendar: (date: string) => WorkCalendar,
  span: LeaveSpan
): HalfDay[] {
  return listLocalDates(span.startDate, span.endDate)
    .filter(date => isWorkingDay(getCalendar(date), date))
    .flatMap(date => leaveHalfSchema.options.map(half => ({ date, half })))
    .filter(halfDay => isInLeaveSpan(span, halfDay));
}

export type LeaveCount =
  | {
      error: null;
      days: number;
      halfDays: HalfDay[];
      /** From the first working half-day to the last. */
      span: LeaveSpan;
    }
  | { error: "request_span_too_long" | "leave_without_working_day" };

export function countLeave(
  getCalendar: (date: string) => WorkCalendar,
  span: LeaveSpan
): LeaveCount {
  if (countDaysBetween(span.startDate, span.endDate) >= MAX_REQUEST_SPAN_DAYS) {
    return { error: "request_span_too_long" };
  }
  const halfDays = listWorkingHalfDays(getCalendar, span);
  const first = halfDays[0];
  const last = halfDays.at(-1);
  if (!first || !last) return { error: "leave_without_working_day" };
  return {
    error: null,
    days: halfDays.length / 2,
    halfDays,
    span: {
      startDate: first.date,
      startHalf: first.half,
      endDate: last.date,
      endHalf: last.half
    }
  };
}
