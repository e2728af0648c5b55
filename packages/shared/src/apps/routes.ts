import { defineRoutes } from "../core";

export const appsRoutes = defineRoutes("apps", {});
