import type { attendanceRoutes } from "@chancery/shared";
import {
  getAttendanceMonth,
  getAttendanceToday
} from "../service/attendance/own_attendance";
import { createPunch } from "../service/attendance/punches";
import { exportAttendanceReport } from "../service/attendance/report_export";
import {
  getAttendanceReport,
  getAttendanceReportMember,
  listAttendanceReportRows
} from "../service/attendance/reports";
import {
  changeUnitSetting,
  getUnitAttendanceSettings,
  setAttendanceRule,
  setWorkCalendar
} from "../service/attendance/unit_settings";
import { listTimeZones } from "../time_zones";
import type { RouteHandlers } from "./http/route_handlers";

export const attendanceRouter: RouteHandlers<typeof attendanceRoutes> = {
  getAttendanceToday: ({ context, actor }) =>
    getAttendanceToday(context, actor),
  createPunch: ({ context, actor, body }) => createPunch(context, actor, body),
  getAttendanceMonth: ({ context, actor, params }) =>
    getAttendanceMonth(context, actor, params.month),
  getAttendanceReport: ({ context, actor, params }) =>
    getAttendanceReport(context, actor, params),
  listAttendanceReportRows: ({ context, actor, params, query }) =>
    listAttendanceReportRows(context, actor, params, query),
  getAttendanceReportMember: ({ context, actor, params }) =>
    getAttendanceReportMember(context, actor, params),
  exportAttendanceReport: ({ context, actor, params, query }) =>
    exportAttendanceReport(context, actor, params, query.language),
  getUnitAttendanceSettings: ({ context, actor, params }) =>
    getUnitAttendanceSettings(context, actor, params.id),
  listTimeZones: () => Promise.resolve({ items: listTimeZones() }),
  setWorkCalendar: ({ context, actor, params, body }) =>
    setWorkCalendar(context, actor, params.id, body),
  removeWorkCalendar: ({ context, actor, params }) =>
    changeUnitSetting(context, actor, {
      unitId: params.id,
      kind: "calendar",
      value: null
    }),
  setAttendanceRule: ({ context, actor, params, body }) =>
    setAttendanceRule(context, actor, params.id, body),
  removeAttendanceRule: ({ context, actor, params }) =>
    changeUnitSetting(context, actor, {
      unitId: params.id,
      kind: "rule",
      value: null
    })
};
