import {
  addLocalDays,
  addLocalMonths,
  getFirstDateOfWeek,
  getLastDateOfMonth,
  getLocalMonth,
  getMonthDay,
  getMonthlyDate,
  listLocalDates,
  type TimeSpan
} from "@chancery/shared";
import { daysInWeek } from "date-fns/constants";
import { getDaySpan } from "../../../i18n";

export const CALENDAR_VIEWS = ["day", "week", "month"] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export function getWeekBounds(date: string): [first: string, last: string] {
  const firstDate = getFirstDateOfWeek(date);
  return [firstDate, addLocalDays(firstDate, daysInWeek - 1)];
}

export function listDatesOfWeek(date: string): string[] {
  return listLocalDates(...getWeekBounds(date));
}

/** The whole weeks that cover `month`, so that one response serves all three views. */
export function getMonthSpan(month: string): TimeSpan {
  const [firstDate] = getWeekBounds(`${month}-01`);
  const [, lastDate] = getWeekBounds(getLastDateOfMonth(month));
  return getDaySpan(firstDate, lastDate);
}

export function shiftDate(
  date: string,
  view: CalendarView,
  periodCount: number
): string {
  if (view === "month") {
    return getMonthlyDate(
      addLocalMonths(getLocalMonth(date), periodCount),
      getMonthDay(date)
    );
  }
  return addLocalDays(date, periodCount * (view === "week" ? daysInWeek : 1));
}
