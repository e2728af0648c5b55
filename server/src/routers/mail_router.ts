import type { mailRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const mailRouter: RouteHandlers<typeof mailRoutes> = {};
