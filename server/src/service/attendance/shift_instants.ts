import {
  addLocalDays,
  getShiftMinutes,
  type ShiftBounds
} from "@chancery/shared";
import { convertMinutesToInstant, convertToLocal } from "../../time_zones";
import type { Period } from "./timeline";

const MAX_CACHED_SHIFTS = 10_000;

// A report needs the same few shifts for thousands of people, and zone conversion is slow.
const shiftCache = new Map<string, ShiftBounds>();

function convertShift(
  minutes: ShiftBounds,
  date: string,
  timeZone: string
): ShiftBounds {
  const convertBound = (bound: keyof ShiftBounds): number =>
    convertMinutesToInstant(date, minutes[bound], timeZone).getTime();
  return {
    open: convertBound("open"),
    start: convertBound("start"),
    midday: convertBound("midday"),
    end: convertBound("end"),
    close: convertBound("close")
  };
}

/** In milliseconds since the epoch. Without a rule, the calendar's hours replace the shift. */
export function getShiftInstants(
  { calendar, rule }: Period,
  date: string
): ShiftBounds {
  const { timeZone, dayStart, midday, dayEnd } = calendar;
  const hours = rule ?? { shiftStart: dayStart, shiftEnd: dayEnd };
  const key = date + hours.shiftStart + midday + hours.shiftEnd + timeZone;
  const cachedShift = shiftCache.get(key);
  if (cachedShift) return cachedShift;

  const shift = convertShift(getShiftMinutes(hours, midday), date, timeZone);
  if (shiftCache.size >= MAX_CACHED_SHIFTS) shiftCache.clear();
  shiftCache.set(key, shift);
  return shift;
}

/** The latest date whose shift has opened at `timeMs`. */
export function getShiftDate(period: Period, timeMs: number): string {
  const { date } = convertToLocal(timeMs, period.calendar.timeZone);
  return (
    [addLocalDays(date, 1), date].find(
      candidate => getShiftInstants(period, candidate).open <= timeMs
    ) ?? addLocalDays(date, -1)
  );
}
