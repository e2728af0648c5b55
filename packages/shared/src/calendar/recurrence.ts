import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  getLastDateOfMonth,
  getLocalMonth
} from "../core";

export const REPEAT_RULES = ["none", "daily", "weekly", "monthly"] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];

/** Every date is `yyyy-MM-dd` in the event's time zone. */
export interface Recurrence {
  rrule: RepeatRule;
  firstDate: string;
  /** The day of a monthly series, from 1 to 31. A shorter month uses its last day. */
  monthDay: number;
  /** Inclusive. */
  repeatUntil: string | null;
  exceptions: string[];
}

const INTERVAL_DAYS = { none: 1, daily: 1, weekly: 7 };

export function getMonthDay(date: string): number {
  return Number(date.slice(8));
}

export function getMonthlyDate(month: string, monthDay: number): string {
  const date = `${month}-${String(monthDay).padStart(2, "0")}`;
  const lastDate = getLastDateOfMonth(month);
  return date < lastDate ? date : lastDate;
}

/** The first date on or after `from` that the rule yields, regardless of its end and its exceptions. */
export function getNextRuleDate(
  {
    rrule,
    firstDate,
    monthDay
  }: Pick<Recurrence, "rrule" | "firstDate" | "monthDay">,
  from: string
): string {
  if (from <= firstDate) return firstDate;
  if (rrule === "monthly") {
    const month = getLocalMonth(from);
    const date = getMonthlyDate(month, monthDay);
    return date >= from
      ? date
      : getMonthlyDate(addLocalMonths(month, 1), monthDay);
  }
  const intervalDays = INTERVAL_DAYS[rrule];
  const intervalCount = Math.ceil(
    countDaysBetween(firstDate, from) / intervalDays
  );
  return addLocalDays(firstDate, intervalCount * intervalDays);
}

/** Includes both `from` and `to`. The cost depends on the range, not on the age of the series. */
export function listOccurrenceDates(
  recurrence: Recurrence,
  from: string,
  to: string
): string[] {
  const finalDate =
    recurrence.rrule === "none" ? recurrence.firstDate : recurrence.repeatUntil;
  const lastDate = finalDate !== null && finalDate < to ? finalDate : to;
  const exceptions = new Set(recurrence.exceptions);
  const dates: string[] = [];
  let date = getNextRuleDate(recurrence, from);
  while (date <= lastDate) {
    if (!exceptions.has(date)) dates.push(date);
    date = getNextRuleDate(recurrence, addLocalDays(date, 1));
  }
  return dates;
}

export function isOccurrenceDate(
  recurrence: Recurrence,
  date: string
): boolean {
  return listOccurrenceDates(recurrence, date, date).length > 0;
}
