import { defineRoutes } from "../core";

export const auditRoutes = defineRoutes("audit", {});
