import type { profileRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const profileRouter: RouteHandlers<typeof profileRoutes> = {};
