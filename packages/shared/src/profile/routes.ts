import { defineRoutes } from "../core";

export const profileRoutes = defineRoutes("profile", {});
