import type { calendarRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const calendarRouter: RouteHandlers<typeof calendarRoutes> = {};
