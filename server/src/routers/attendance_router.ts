import type { attendanceRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const attendanceRouter: RouteHandlers<typeof attendanceRoutes> = {};
