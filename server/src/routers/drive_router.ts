import type { driveRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const driveRouter: RouteHandlers<typeof driveRoutes> = {};
