import { z } from "zod";
import {
  getLocalWeekday,
  localDateSchema,
  localTimeSchema,
  timeZoneSchema
} from "../core";

const MAX_CALENDAR_DATES = 2000;

function sortUnique<Value>(values: Value[]): Value[] {
  return [...new Set(values)].sort();
}

const dateListSchema = z
  .array(localDateSchema)
  .max(MAX_CALENDAR_DATES)
  .overwrite(sortUnique);

export const workCalendarSchema = z
  .object({
    timeZone: timeZoneSchema,
    /** 1 is Monday and 7 is Sunday. */
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(1)
      .max(7)
      .overwrite(sortUnique),
    dayStart: localTimeSchema,
    midday: localTimeSchema,
    dayEnd: localTimeSchema,
    holidays: dateListSchema,
    extraWorkdays: dateListSchema
  })
  .refine(({ dayStart, dayEnd }) => dayStart < dayEnd, {
    path: ["dayEnd"],
    error: "end_before_start"
  })
  .refine(
    ({ dayStart, midday, dayEnd }) => dayStart < midday && midday < dayEnd,
    {
      path: ["midday"],
      error: "midday_outside_hours"
    }
  )
  .refine(
    ({ holidays, extraWorkdays }) =>
      !extraWorkdays.some(date => holidays.includes(date)),
    { path: ["extraWorkdays"], error: "holiday_is_extra_workday" }
  );
export type WorkCalendar = z.infer<typeof workCalendarSchema>;

/** Applies where no unit up to the root has a calendar. UTC keeps results independent of the server's zone. */
export const DEFAULT_WORK_CALENDAR: WorkCalendar = {
  timeZone: "UTC",
  weekdays: [1, 2, 3, 4, 5],
  dayStart: "09:00",
  midday: "13:00",
  dayEnd: "18:00",
  holidays: [],
  extraWorkdays: []
};

export function isWorkingDay(
  calendar: Pick<WorkCalendar, "weekdays" | "holidays" | "extraWorkdays">,
  date: string
): boolean {
  if (calendar.holidays.includes(date)) return false;
  return (
    calendar.weekdays.includes(getLocalWeekday(date)) ||
    calendar.extraWorkdays.includes(date)
  );
}

export type DayHalf = "morning" | "afternoon";

export interface HalfDay {
  date: string;
  half: DayHalf;
}

export function isHalfDayAtOrBefore(first: HalfDay, second: HalfDay): boolean {
  if (first.date !== second.date) return first.date < second.date;
  return first.half === "morning" || second.half === "afternoon";
}

/** Includes both `first` and `last`. */
export function isHalfDayBetween(
  halfDay: HalfDay,
  first: HalfDay,
  last: HalfDay
): boolean {
  return (
    isHalfDayAtOrBefore(first, halfDay) && isHalfDayAtOrBefore(halfDay, last)
  );
}
