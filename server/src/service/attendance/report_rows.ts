import {
  computeDayFigures,
  getDayAbsence,
  groupBy,
  listDatesOfMonth,
  splitIntoBatches,
  sumAttendanceTotals,
  type AttendanceDay,
  type AttendanceReportParams,
  type AttendanceReportRow
} from "@chancery/shared";
import type { ServerContext } from "../../context";
import { selectAbsences } from "../../repository/attendance/absences";
import { selectPunchRecords } from "../../repository/attendance/punches";
import {
  selectUnitNamesById,
  type ReportMember
} from "../../repository/attendance/supervision";
import { createMonthFilter } from "./days";
import { loadSchedules, type Schedule, type ScheduledDay } from "./schedule";

// Bounds memory, and the time for which a large report blocks other requests.
const MEMBERS_PER_BATCH = 200;

export interface DetailedReportRow extends AttendanceReportRow {
  days: Pick<AttendanceDay, "date" | "figures">[];
}

export type ReportRowVisitor = (row: DetailedReportRow) => void;

export function listDaysInUnit(
  schedule: Schedule,
  dates: string[],
  unitId: string
): ScheduledDay[] {
  return dates
    .map(date => schedule.getDay(date))
    .filter(day => day.unitPathIds.includes(unitId));
}

type DayLookup = (schedule: Schedule) => ScheduledDay[];

/** Plans the month once for all the people who share a schedule, as most of a team do. */
function createDayLookup({ unitId, month }: AttendanceReportParams): DayLookup {
  const dates = listDatesOfMonth(month);
  const daysByKey = new Map<string, ScheduledDay[]>();
  return schedule => {
    const key = schedule.getCacheKey(`${month}-01`);
    const days = daysByKey.get(key) ?? listDaysInUnit(schedule, dates, unitId);
    daysByKey.set(key, days);
    return days;
  };
}

interface ReportInputs {
  month: string;
  unitNamesById: Map<string, string>;
  getScheduledDays: DayLookup;
}

async function computeBatch(
  { database, clock }: ServerContext,
  { month, unitNamesById, getScheduledDays }: ReportInputs,
  members: ReportMember[]
): Promise<DetailedReportRow[]> {
  const filter = createMonthFilter(
    members.map(member => member.id),
    month
  );
  const [getSchedule, punches, absences] = await Promise.all([
    loadSchedules(database, filter.userIds),
    selectPunchRecords(database, filter),
    selectAbsences(database, filter)
  ]);
  const punchesByUserId = groupBy(punches, punch => punch.userId);
  const absencesByUserId = groupBy(absences, absence => absence.userId);
  const nowMs = clock.now().getTime();

  return members.flatMap(member => {
    const scheduledDays = getScheduledDays(getSchedule(member.id));
    const punchesByDate = groupBy(
      punchesByUserId.get(member.id) ?? [],
      punch => punch.date
    );
    const lastDay = scheduledDays.findLast(
      day => day.isActive || punchesByDate.has(day.date)
    );
    if (!lastDay) return [];

    const days = scheduledDays.map(day => {
      const absence = getDayAbsence(day, absencesByUserId.get(member.id) ?? []);
      const dayPunches = punchesByDate.get(day.date) ?? [];
      return {
        date: day.date,
        figures: computeDayFigures(day, absence, dayPunches, nowMs)
      };
    });
    // A deleted unit is represented by its nearest remaining ancestor.
    const unitName =
      lastDay.unitPathIds.map(id => unitNamesById.get(id)).findLast(Boolean) ??
      "";
    return {
      user: { ...member, unitName },
      totals: sumAttendanceTotals(days.map(day => day.figures)),
      days
    };
  });
}

/**
 * Counts each member's days in the unit or below it, and omits a member who has none.
 * `visitRow` receives the days behind each row. The caller has checked access.
 */
export async function computeReportRows(
  context: ServerContext,
  params: AttendanceReportParams,
  members: ReportMember[],
  visitRow?: ReportRowVisitor
): Promise<AttendanceReportRow[]> {
  const inputs = {
    month: params.month,
    unitNamesById: await selectUnitNamesById(context.database),
    getScheduledDays: createDayLookup(params)
  };
  const rows: AttendanceReportRow[] = [];
  for (const batch of splitIntoBatches(members, MEMBERS_PER_BATCH)) {
    for (const row of await computeBatch(context, inputs, batch)) {
      visitRow?.(row);
      rows.push({ user: row.user, totals: row.totals });
    }
  }
  return rows;
}
