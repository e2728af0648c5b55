import { addLocalDays, type TimeSpan } from "@chancery/shared";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** The `weekStartsOn` of date-fns: Monday, in both languages. */
export const WEEK_STARTS_ON = 1;

/** `yyyy-MM-dd` in the phone's time zone. */
export function toLocalDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

/** `HH:mm` in the phone's time zone. */
export function toLocalTime(date: Date): string {
  return lightFormat(date, "HH:mm");
}

/** `yyyy-MM` in the phone's time zone. */
export function toLocalMonth(date: Date): string {
  return lightFormat(date, "yyyy-MM");
}

/** The instants that bound these `yyyy-MM-dd` dates, both inclusive, in the phone's time zone. */
export function getDaySpan(firstDate: string, lastDate = firstDate): TimeSpan {
  return {
    start: parseISO(firstDate).toISOString(),
    end: parseISO(addLocalDays(lastDate, 1)).toISOString()
  };
}
