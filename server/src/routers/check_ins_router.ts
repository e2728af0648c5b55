import type { checkInsRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const checkInsRouter: RouteHandlers<typeof checkInsRoutes> = {};
