import type { announcementsRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const announcementsRouter: RouteHandlers<typeof announcementsRoutes> =
  {};
