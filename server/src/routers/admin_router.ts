import type { adminRoutes } from "@chancery/shared";
import { createUnit } from "../service/admin/units";
import { createUser, updateUser } from "../service/admin/users";
import type { RouteHandlers } from "./http/route_handlers";

export const adminRouter: RouteHandlers<typeof adminRoutes> = {
  createUnit: ({ context, actor, body }) => createUnit(context, actor, body),
  createUser: ({ context, actor, body }) => createUser(context, actor, body),
  updateUser: ({ context, actor, params, body }) =>
    updateUser(context, actor, params.id, body)
};
