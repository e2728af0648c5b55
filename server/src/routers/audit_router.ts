import type { auditRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const auditRouter: RouteHandlers<typeof auditRoutes> = {};
