import { defineRoutes } from "../core";

export const checkInsRoutes = defineRoutes("checkIns", {});
