import type { checkInsRoutes } from "@chancery/shared";
import { createCheckIn, listCheckIns } from "../service/check_ins/check_ins";
import type { RouteHandlers } from "./http/route_handlers";

export const checkInsRouter: RouteHandlers<typeof checkInsRoutes> = {
  createCheckIn: ({ context, actor, body }) =>
    createCheckIn(context, actor, body),
  listCheckIns: ({ context, actor, query }) =>
    listCheckIns(context, actor, query)
};
