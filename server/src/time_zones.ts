import { createFieldError, getMinuteOfDay } from "@chancery/shared";
import { tzOffset } from "@date-fns/tz";

// The only conversions between a named zone and an instant. None depends on the process's own zone.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

interface LocalDateTime {
  /** `yyyy-MM-dd` */
  date: string;
  /** `HH:mm` */
  time: string;
  /** `HH:mm:ss` */
  timeWithSeconds: string;
}

export function listTimeZones(): string[] {
  return [...new Set([...Intl.supportedValuesOf("timeZone"), "UTC"])];
}

/** Throws a 400 for `field` unless `timeZone` exists. */
export function assertTimeZone(timeZone: string, field = "timeZone"): void {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
  } catch {
    throw createFieldError(field, "unknown_time_zone");
  }
}

export function getOffsetMs(timeZone: string, instantMs: number): number {
  return Math.round(tzOffset(timeZone, new Date(instantMs)) * MINUTE_MS);
}

export function convertToLocal(
  instant: Date | string | number,
  timeZone: string
): LocalDateTime {
  const instantMs = new Date(instant).getTime();
  const text = new Date(
    instantMs + getOffsetMs(timeZone, instantMs)
  ).toISOString();
  return {
    date: text.slice(0, 10),
    time: text.slice(11, 16),
    timeWithSeconds: text.slice(11, 19)
  };
}

/**
 * `minutes` is wall-clock time from the midnight that starts `date`, and may be negative or exceed a day.
 * As in RFC 5545, a repeated time is its first occurrence, and a skipped time moves forward by the gap.
 */
export function convertMinutesToInstant(
  date: string,
  minutes: number,
  timeZone: string
): Date {
  const wallClockMs = Date.parse(date) + minutes * MINUTE_MS;
  const offsetBefore = getOffsetMs(timeZone, wallClockMs - DAY_MS);
  const offsetAfter = getOffsetMs(timeZone, wallClockMs + DAY_MS);
  if (offsetBefore === offsetAfter) return new Date(wallClockMs - offsetBefore);
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => getOffsetMs(timeZone, wallClockMs - offset) === offset
  );
  return new Date(wallClockMs - (validOffset ?? offsetBefore));
}

/** `time` is `HH:mm`. */
export function convertToInstant(
  date: string,
  time: string,
  timeZone: string
): Date {
  return convertMinutesToInstant(date, getMinuteOfDay(time), timeZone);
}
