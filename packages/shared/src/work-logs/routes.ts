import { defineRoutes } from "../core";

export const workLogsRoutes = defineRoutes("workLogs", {});
