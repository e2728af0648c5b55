import type { profileRoutes } from "@chancery/shared";
import { removeAvatar, setAvatar } from "../service/profile/avatars";
import type { RouteHandlers } from "./http/route_handlers";

export const profileRouter: RouteHandlers<typeof profileRoutes> = {
  setAvatar: ({ context, actor, body }) =>
    setAvatar(context, actor, body.avatarUrl),
  removeAvatar: ({ context, actor }) => removeAvatar(context, actor)
};
