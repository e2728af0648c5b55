import { defineRoutes } from "../core";

export const attendanceRoutes = defineRoutes("attendance", {});
