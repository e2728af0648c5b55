import type { attendanceRoutes } from "@chancery/shared";
import {
  changeUnitSetting,
  getUnitAttendanceSettings,
  setAttendanceRule,
  setWorkCalendar
} from "../service/attendance/unit_settings";
import type { RouteHandlers } from "./http/route_handlers";

export const attendanceRouter: RouteHandlers<typeof attendanceRoutes> = {
  getUnitAttendanceSettings: ({ context, actor, params }) =>
    getUnitAttendanceSettings(context, actor, params.id),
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
