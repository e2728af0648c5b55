import type { appsRoutes } from "@chancery/shared";
import { listApps, listManagedApps } from "../service/apps/access";
import {
  createAppHandoff,
  exchangeHandoffToken
} from "../service/apps/handoff";
import {
  registerApp,
  removeApp,
  rotateAppSecret,
  updateApp
} from "../service/apps/registration";
import type { RouteHandlers } from "./http/route_handlers";

export const appsRouter: RouteHandlers<typeof appsRoutes> = {
  listApps: ({ context, actor }) => listApps(context, actor),
  createAppHandoff: ({ context, actor, params }) =>
    createAppHandoff(context, actor, params.id),
  exchangeHandoffToken: ({ context, params, body }) =>
    exchangeHandoffToken(context, params.id, body),
  listManagedApps: ({ context, actor }) => listManagedApps(context, actor),
  registerApp: ({ context, actor, body }) => registerApp(context, actor, body),
  updateApp: ({ context, actor, params, body }) =>
    updateApp(context, actor, params.id, body),
  rotateAppSecret: ({ context, actor, params }) =>
    rotateAppSecret(context, actor, params.id),
  removeApp: ({ context, actor, params }) =>
    removeApp(context, actor, params.id)
};
