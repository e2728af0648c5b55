import type { approvalsRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const approvalsRouter: RouteHandlers<typeof approvalsRoutes> = {};
