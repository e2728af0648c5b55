import { defineRoutes } from "../core";

export const searchRoutes = defineRoutes("search", {});
