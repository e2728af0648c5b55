import {
  computeDayFigures,
  getDayAbsence,
  getLastDateOfMonth,
  getPunchResult,
  sumAttendanceTotals,
  type Absence,
  type AttendanceDay,
  type AttendanceMonth,
  type AttendanceRecord,
  type DayAbsence
} from "@chancery/shared";
import type { ServerContext } from "../../context";
import { selectAbsences } from "../../repository/attendance/absences";
import {
  selectPunches,
  type DateRangeFilter,
  type PunchRow
} from "../../repository/attendance/punches";
import { convertToLocal } from "../../time_zones";
import type { ScheduledDay } from "./schedule";

export function createMonthFilter(
  userIds: string[],
  month: string
): DateRangeFilter {
  return { userIds, from: `${month}-01`, to: getLastDateOfMonth(month) };
}

export function convertToRecord(
  punch: PunchRow,
  day: ScheduledDay,
  absence: DayAbsence
): AttendanceRecord {
  const local = convertToLocal(punch.atMs, punch.timeZone);
  return {
    id: punch.id,
    userId: punch.userId,
    date: punch.date,
    type: punch.type,
    at: new Date(punch.atMs).toISOString(),
    localDate: local.date,
    localTime: local.timeWithSeconds,
    lat: punch.lat,
    lng: punch.lng,
    distanceM: punch.distanceM,
    inRange: punch.inRange,
    isMocked: punch.isMocked,
    reason: punch.reason,
    requestId: punch.requestId,
    result: getPunchResult(punch, day, absence)
  };
}

function getDueHours(
  { period, shift, isWorkingDay }: ScheduledDay,
  { morning, afternoon }: DayAbsence
): AttendanceDay["shift"] {
  if (
    !isWorkingDay ||
    !period.rule ||
    !period.isActive ||
    (morning && afternoon)
  ) {
    return null;
  }
  const { timeZone } = period.calendar;
  return {
    shiftStart: convertToLocal(morning ? shift.midday : shift.start, timeZone)
      .time,
    shiftEnd: convertToLocal(afternoon ? shift.midday : shift.end, timeZone)
      .time
  };
}

/** `punches` and `absences` are one person's, and may include other dates. */
export function buildAttendanceDay(
  day: ScheduledDay,
  punches: PunchRow[],
  absences: Absence[],
  nowMs: number
): AttendanceDay {
  const dayPunches = punches.filter(punch => punch.date === day.date);
  const absence = getDayAbsence(day, absences);
  return {
    date: day.date,
    isWorkingDay: day.isWorkingDay,
    isHoliday: day.period.calendar.holidays.includes(day.date),
    shift: getDueHours(day, absence),
    absence,
    figures: computeDayFigures(day, absence, dayPunches, nowMs),
    punches: dayPunches.map(punch => convertToRecord(punch, day, absence))
  };
}

/** `scheduledDays` are the days of `month` to include. The caller has checked access. */
export async function loadAttendanceMonth(
  { database, clock }: ServerContext,
  userId: string,
  month: string,
  scheduledDays: ScheduledDay[]
): Promise<AttendanceMonth> {
  const filter = createMonthFilter([userId], month);
  const [punches, absences] = await Promise.all([
    selectPunches(database, filter),
    selectAbsences(database, filter)
  ]);
  const nowMs = clock.now().getTime();
  const days = scheduledDays.map(day =>
    buildAttendanceDay(day, punches, absences, nowMs)
  );
  return {
    month,
    days,
    totals: sumAttendanceTotals(days.map(day => day.figures))
  };
}
