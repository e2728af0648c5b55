import type { UnitAttendanceSettings, WorkCalendar } from "@chancery/shared";
import { usePlatform } from "../../../platform";

/** The calendar in force, or the default one in the admin's own time zone. */
export function useProposedCalendar({
  calendar,
  calendarUnit
}: UnitAttendanceSettings): WorkCalendar {
  const { device } = usePlatform();
  return calendarUnit
    ? calendar
    : { ...calendar, timeZone: device.getTimeZoneId() };
}
