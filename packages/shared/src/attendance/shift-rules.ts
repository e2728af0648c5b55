import { getMinuteOfDay, MINUTES_PER_DAY } from "../core";
import type { AttendanceRuleInput } from "./schemas";

const EARLY_ARRIVAL_MINUTES = 120;

type ShiftHours = Pick<AttendanceRuleInput, "shiftStart" | "shiftEnd">;

/** The boundaries of one date's shift, in ascending order. */
export interface ShiftBounds {
  /** Punches belong to this date from here until the next date opens. */
  open: number;
  start: number;
  midday: number;
  end: number;
  /** The day is finished. After overtime, a clock-out counts until here even though the next date has opened. */
  close: number;
}

export function isOvernightShift({
  shiftStart,
  shiftEnd
}: ShiftHours): boolean {
  return shiftEnd < shiftStart;
}

/** In wall-clock minutes from the midnight that starts the shift's date, so values may be negative or exceed a day. */
export function getShiftMinutes(
  hours: ShiftHours,
  calendarMidday: string
): ShiftBounds {
  const isOvernight = isOvernightShift(hours);
  const start = getMinuteOfDay(hours.shiftStart);
  const end =
    getMinuteOfDay(hours.shiftEnd) + (isOvernight ? MINUTES_PER_DAY : 0);
  const halfOffDuty = (MINUTES_PER_DAY - (end - start)) / 2;
  const open = isOvernight
    ? start - halfOffDuty
    : Math.min(0, start - Math.min(EARLY_ARRIVAL_MINUTES, halfOffDuty));
  const midday = getMinuteOfDay(calendarMidday);
  return {
    open,
    start,
    midday:
      start < midday && midday < end ? midday : Math.floor((start + end) / 2),
    end,
    close: Math.max(open + MINUTES_PER_DAY, end + halfOffDuty)
  };
}
