import { z } from "zod";
import { defineRoutes } from "../core";
import { attachmentUrlSchema } from "../files";

export const profileRoutes = defineRoutes("profile", {
  setAvatar: {
    summary: "Set or replace the caller's photo, which all staff may read",
    method: "PUT",
    path: "/me/avatar",
    access: "staff",
    body: z.object({ avatarUrl: attachmentUrlSchema })
  },
  removeAvatar: {
    summary: "Remove the caller's photo",
    method: "DELETE",
    path: "/me/avatar",
    access: "staff"
  }
});
