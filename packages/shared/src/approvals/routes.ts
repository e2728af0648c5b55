import { defineRoutes } from "../core";

export const approvalsRoutes = defineRoutes("approvals", {});
