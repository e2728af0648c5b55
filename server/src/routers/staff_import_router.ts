import type { staffImportRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const staffImportRouter: RouteHandlers<typeof staffImportRoutes> = {};
