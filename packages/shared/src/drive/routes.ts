import { defineRoutes } from "../core";

export const driveRoutes = defineRoutes("drive", {});
