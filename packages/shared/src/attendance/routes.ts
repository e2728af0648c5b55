import {
  BINARY,
  createListSchema,
  createPageSchema,
  defineRoutes,
  exportQuerySchema,
  idParamsSchema,
  idSchema,
  timeZoneSchema
} from "../core";
import {
  attendanceMonthSchema,
  attendanceReportParamsSchema,
  attendanceReportRowQuerySchema,
  attendanceReportRowSchema,
  attendanceReportSchema,
  attendanceTodaySchema
} from "./day-schemas";
import {
  attendanceRecordSchema,
  attendanceRuleInputSchema,
  attendanceRuleSchema,
  punchInputSchema,
  unitAttendanceSettingsSchema
} from "./schemas";
import { workCalendarSchema } from "./work-calendar";

export const attendanceRoutes = defineRoutes("attendance", {
  getAttendanceToday: {
    summary: "Get the caller's current shift, rule and punches",
    method: "GET",
    path: "/attendance/today",
    access: "staff",
    response: attendanceTodaySchema
  },
  createPunch: {
    summary: "Clock in or out",
    method: "POST",
    path: "/attendance/punches",
    access: "staff",
    body: punchInputSchema,
    response: attendanceRecordSchema
  },
  getAttendanceMonth: {
    summary: "Get the caller's days and totals for a month",
    method: "GET",
    path: "/attendance/months/{month}",
    access: "staff",
    params: attendanceReportParamsSchema.pick({ month: true }),
    response: attendanceMonthSchema
  },
  getAttendanceReport: {
    summary:
      "Get a month's totals for a unit that the caller heads or administers",
    method: "GET",
    path: "/attendance/reports/{unitId}/{month}",
    access: "approver",
    params: attendanceReportParamsSchema,
    response: attendanceReportSchema
  },
  listAttendanceReportRows: {
    summary: "List each person's totals in a unit's report, by name",
    method: "GET",
    path: "/attendance/reports/{unitId}/{month}/users",
    access: "approver",
    params: attendanceReportParamsSchema,
    query: attendanceReportRowQuerySchema,
    response: createPageSchema(attendanceReportRowSchema)
  },
  getAttendanceReportMember: {
    summary: "Get the days behind one row of a unit's report",
    method: "GET",
    path: "/attendance/reports/{unitId}/{month}/users/{userId}",
    access: "approver",
    params: attendanceReportParamsSchema.extend({ userId: idSchema }),
    response: attendanceMonthSchema
  },
  exportAttendanceReport: {
    summary: "Download a unit's report as xlsx",
    method: "GET",
    path: "/attendance/reports/{unitId}/{month}/export",
    access: "approver",
    params: attendanceReportParamsSchema,
    query: exportQuerySchema,
    response: BINARY
  },
  getUnitAttendanceSettings: {
    summary: "Get the work calendar and attendance rule in force in a unit",
    method: "GET",
    path: "/admin/units/{id}/attendance-settings",
    access: "admin",
    params: idParamsSchema,
    response: unitAttendanceSettingsSchema
  },
  listTimeZones: {
    summary: "List the time zones that the server knows",
    method: "GET",
    path: "/time-zones",
    access: "staff",
    response: createListSchema(timeZoneSchema)
  },
  setWorkCalendar: {
    summary: "Set a unit's work calendar from now on",
    method: "PUT",
    path: "/admin/units/{id}/calendar",
    access: "admin",
    params: idParamsSchema,
    body: workCalendarSchema,
    response: workCalendarSchema
  },
  removeWorkCalendar: {
    summary: "Make a unit inherit its work calendar from now on",
    method: "DELETE",
    path: "/admin/units/{id}/calendar",
    access: "admin",
    params: idParamsSchema
  },
  setAttendanceRule: {
    summary: "Set a unit's attendance rule from now on",
    method: "PUT",
    path: "/admin/units/{id}/attendance-rule",
    access: "admin",
    params: idParamsSchema,
    body: attendanceRuleInputSchema,
    response: attendanceRuleSchema
  },
  removeAttendanceRule: {
    summary: "Make a unit inherit its attendance rule from now on",
    method: "DELETE",
    path: "/admin/units/{id}/attendance-rule",
    access: "admin",
    params: idParamsSchema
  }
});
