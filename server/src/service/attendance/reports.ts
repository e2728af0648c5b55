import {
  createForbiddenError,
  createNotFoundError,
  listDatesOfMonth,
  sumAttendanceTotals,
  type AttendanceDay,
  type AttendanceMonth,
  type AttendanceReport,
  type AttendanceReportParams,
  type AttendanceReportRow,
  type AttendanceReportRowQuery,
  type Page
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import {
  canSeeLocations,
  isHeadOfAnyUnit,
  selectHistoricalMembers
} from "../../repository/attendance/supervision";
import { selectUnit, type UnitRow } from "../../repository/directory/units";
import { isInAdminScope } from "../admin/scope";
import { recordRecordViews } from "../audit/record_views";
import { loadAttendanceMonth } from "./days";
import { loadReportPage } from "./report_pages";
import {
  computeReportRows,
  listDaysInUnit,
  type ReportRowVisitor
} from "./report_rows";
import { loadSchedule } from "./schedule";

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

function recordReportViews(
  context: ServerContext,
  actor: Actor,
  { unitId, month }: AttendanceReportParams,
  rows: AttendanceReportRow[]
): Promise<void> {
  return recordRecordViews(context, actor, {
    action: "attendance_viewed",
    userIds: rows.map(row => row.user.id),
    period: month,
    unitId
  });
}

/** A small unit's totals reveal its people's figures, so the view is recorded for everyone whom they count. */
export async function getAttendanceReport(
  context: ServerContext,
  actor: Actor,
  params: AttendanceReportParams,
  visitRow?: ReportRowVisitor
): Promise<AttendanceReport> {
  const { database } = context;
  const unit = await requireSupervisedUnit(database, actor, params.unitId);
  const members = await selectHistoricalMembers(database, { unitId: unit.id });
  const rows = await computeReportRows(context, params, members, visitRow);
  await recordReportViews(context, actor, params, rows);
  return {
    ...params,
    unitName: unit.name,
    totals: sumAttendanceTotals(rows.map(row => row.totals))
  };
}

export async function listAttendanceReportRows(
  context: ServerContext,
  actor: Actor,
  params: AttendanceReportParams,
  query: AttendanceReportRowQuery
): Promise<Page<AttendanceReportRow>> {
  await requireSupervisedUnit(context.database, actor, params.unitId);
  const page = await loadReportPage(context, params, query);
  await recordReportViews(context, actor, params, page.items);
  return page;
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
