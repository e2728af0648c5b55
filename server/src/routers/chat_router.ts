import type { chatRoutes } from "@chancery/shared";
import type { RouteHandlers } from "./http/route_handlers";

export const chatRouter: RouteHandlers<typeof chatRoutes> = {};
