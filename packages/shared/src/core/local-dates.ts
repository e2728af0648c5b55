import { z } from "zod";
import { localDateSchema } from "./schemas";

// Arithmetic on `yyyy-MM-dd`, `yyyy-MM` and `HH:mm` strings. It runs in UTC, so the device's zone has no effect.

export const MINUTES_PER_DAY = 24 * 60;
const DAY_MS = MINUTES_PER_DAY * 60_000;

/** `yyyy-MM` */
export const localMonthSchema = z
  .string()
  .max(7)
  .refine(
    month => localDateSchema.safeParse(`${month}-01`).success,
    "invalid_format:yyyy-MM"
  );

/** The syntax of an IANA name. Only the server can tell whether the zone exists. */
export const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z][\w+/-]*$/, "unknown_time_zone");

export function addLocalDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 is Monday and 7 is Sunday. */
export function getLocalWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday on or before `date`. */
export function getFirstDateOfWeek(date: string): string {
  return addLocalDays(date, 1 - getLocalWeekday(date));
}

/** Includes both ends. */
export function listLocalDates(from: string, to: string): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addLocalDays(from, index)
  );
}

export function getLocalMonth(date: string): string {
  return date.slice(0, 7);
}

export function addLocalMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getLocalMonth(firstDay.toISOString());
}

export function getLastDateOfMonth(month: string): string {
  return addLocalDays(`${addLocalMonths(month, 1)}-01`, -1);
}

export function listDatesOfMonth(month: string): string[] {
  return listLocalDates(`${month}-01`, getLastDateOfMonth(month));
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
