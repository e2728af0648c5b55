import { defineRoutes, idParamsSchema } from "../core";
import {
  attendanceRuleInputSchema,
  attendanceRuleSchema,
  unitAttendanceSettingsSchema
} from "./schemas";
import { workCalendarSchema } from "./work-calendar";

export const attendanceRoutes = defineRoutes("attendance", {
  getUnitAttendanceSettings: {
    summary: "Get the work calendar and attendance rule in force in a unit",
    method: "GET",
    path: "/admin/units/{id}/attendance-settings",
    access: "admin",
    params: idParamsSchema,
    response: unitAttendanceSettingsSchema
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
