import type { searchRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const searchRouter: RouteHandlers<typeof searchRoutes> = {};
