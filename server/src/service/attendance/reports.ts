import {
  computeDayFigures,
  createForbiddenError,
  createNotFoundError,
  getDayAbsence,
  groupBy,
  listDatesOfMonth,
  splitIntoBatches,
  sumAttendanceTotals,
  type AttendanceDay,
  type AttendanceMonth,
  type AttendanceReport,
  type AttendanceReportParams,
  type AttendanceReportRow
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { selectAbsences } from "../../repository/attendance/absences";
import { selectPunchRecords } from "../../repository/attendance/punches";
import {
  canSeeLocations,
  isHeadOfAnyUnit,
  selectHistoricalMembers,
  selectUnitNamesById,
  type ReportMember
} from "../../repository/attendance/supervision";
import { selectUnit, type UnitRow } from "../../repository/directory/units";
import { isInAdminScope } from "../admin/scope";
import { recordRecordViews } from "../audit/record_views";
import { createMonthFilter, loadAttendanceMonth } from "./days";
import {
  loadSchedule,
  loadSchedules,
  type Schedule,
  type ScheduledDay
} from "./schedule";

// Bounds memory, and the time for which a large report blocks other requests.
const MEMBERS_PER_BATCH = 20;

export interface DetailedReportRow extends AttendanceReportRow {
  days: Pick<AttendanceDay, "date" | "figures">[];
}

async function requireSupervisedUnit(
  database: Queryable,
  actor: Actor,
  unitId: string
): Promise<UnitRow> {
  const unit = await selectUnit(database, unitId);
  if (!unit) throw createNotFoundError("Unit", unitId);
  if (
    isInAdminScope(actor, unit.pathIds) ||
    (await isHeadOfAnyUnit(database, actor.id, unit.pathIds))
  ) {
    return unit;
  }
  throw createForbiddenError(
    `The caller neither heads nor administers unit ${unitId}`
  );
}

function listDaysInUnit(
  schedule: Schedule,
  dates: string[],
  unitId: string
): ScheduledDay[] {
  return dates
    .map(date => schedule.getDay(date))
    .filter(day => day.unitPathIds.includes(unitId));
}

async function computeRows(
  { database, clock }: ServerContext,
  { unitId, month }: AttendanceReportParams,
  members: ReportMember[],
  unitNamesById: Map<string, string>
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
  const dates = listDatesOfMonth(month);
  const nowMs = clock.now().getTime();

  return members.flatMap(member => {
    const scheduledDays = listDaysInUnit(getSchedule(member.id), dates, unitId);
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

/** Counts each person's days in the unit or below it. `visitRow` receives the days behind each row. */
export async function getAttendanceReport(
  context: ServerContext,
  actor: Actor,
  params: AttendanceReportParams,
  visitRow?: (row: DetailedReportRow) => void
): Promise<AttendanceReport> {
  const { database } = context;
  const unit = await requireSupervisedUnit(database, actor, params.unitId);
  const [members, unitNamesById] = await Promise.all([
    selectHistoricalMembers(database, unit.id),
    selectUnitNamesById(database)
  ]);
  const rows: AttendanceReportRow[] = [];
  for (const batch of splitIntoBatches(members, MEMBERS_PER_BATCH)) {
    for (const row of await computeRows(
      context,
      params,
      batch,
      unitNamesById
    )) {
      visitRow?.(row);
      rows.push({ user: row.user, totals: row.totals });
    }
  }
  await recordRecordViews(context, actor, {
    action: "attendance_viewed",
    userIds: rows.map(row => row.user.id),
    period: params.month,
    unitId: unit.id
  });
  return {
    ...params,
    unitName: unit.name,
    totals: sumAttendanceTotals(rows.map(row => row.totals)),
    rows
  };
}

/** The reason for a punch usually says where the person was, so it is hidden with the location. */
function hideLocations(day: AttendanceDay): AttendanceDay {
  return {
    ...day,
    punches: day.punches.map(punch => ({
      ...punch,
      lat: null,
      lng: null,
      distanceM: null,
      reason: null
    }))
  };
}

export async function getAttendanceReportMember(
  context: ServerContext,
  actor: Actor,
  { unitId, month, userId }: AttendanceReportParams & { userId: string }
): Promise<AttendanceMonth> {
  const { database } = context;
  await requireSupervisedUnit(database, actor, unitId);
  const days = listDaysInUnit(
    await loadSchedule(database, userId),
    listDatesOfMonth(month),
    unitId
  );
  if (days.length === 0) throw createNotFoundError("Report member", userId);

  const attendance = await loadAttendanceMonth(context, userId, month, days);
  const view = { userIds: [userId], period: month };
  await recordRecordViews(context, actor, {
    action: "attendance_viewed",
    ...view
  });
  if (!(await canSeeLocations(database, actor, userId))) {
    return { ...attendance, days: attendance.days.map(hideLocations) };
  }
  if (
    attendance.days.some(day => day.punches.some(punch => punch.lat !== null))
  ) {
    await recordRecordViews(context, actor, {
      action: "locations_viewed",
      ...view
    });
  }
  return attendance;
}
