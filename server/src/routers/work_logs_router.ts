import type { workLogsRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const workLogsRouter: RouteHandlers<typeof workLogsRoutes> = {};
