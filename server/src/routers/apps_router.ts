import type { appsRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const appsRouter: RouteHandlers<typeof appsRoutes> = {};
