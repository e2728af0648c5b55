import type { UnitAttendanceSettings, WorkCalendar } from "@chancery/shared";

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The calendar in force, or the default one in the admin's own time zone. */
export function getProposedCalendar({
  calendar,
  calendarUnit
}: UnitAttendanceSettings): WorkCalendar {
  return calendarUnit
    ? calendar
    : { ...calendar, timeZone: getPhoneTimeZone() };
}
