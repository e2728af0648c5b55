import type { filesRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const filesRouter: RouteHandlers<typeof filesRoutes> = {};
