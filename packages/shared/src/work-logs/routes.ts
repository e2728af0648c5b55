import { createPageSchema, defineRoutes, idParamsSchema } from "../core";
import {
  workLogInputSchema,
  workLogListQuerySchema,
  workLogOverviewSchema,
  workLogPreviewSchema,
  workLogSchema
} from "./schemas";

export const workLogsRoutes = defineRoutes("workLogs", {
  listWorkLogs: {
    summary: "List the caller's own or received work logs, newest first",
    method: "GET",
    path: "/work-logs",
    access: "staff",
    query: workLogListQuerySchema,
    response: createPageSchema(workLogPreviewSchema)
  },
  getWorkLogOverview: {
    summary: "Get the unread count and the default recipients",
    method: "GET",
    path: "/work-logs/overview",
    access: "staff",
    response: workLogOverviewSchema
  },
  markAllWorkLogsRead: {
    summary: "Mark every received work log as read",
    method: "POST",
    path: "/work-logs/read",
    access: "staff"
  },
  getWorkLog: {
    summary: "Get a work log as its author or a recipient",
    method: "GET",
    path: "/work-logs/{id}",
    access: "staff",
    params: idParamsSchema,
    response: workLogSchema
  },
  saveWorkLog: {
    summary: "Create or replace a work log",
    method: "PUT",
    path: "/work-logs/{id}",
    access: "staff",
    params: idParamsSchema,
    body: workLogInputSchema
  },
  deleteWorkLog: {
    summary: "Delete a work log for its author and all recipients",
    method: "DELETE",
    path: "/work-logs/{id}",
    access: "staff",
    params: idParamsSchema
  },
  markWorkLogRead: {
    summary: "Mark a received work log as read",
    method: "POST",
    path: "/work-logs/{id}/read",
    access: "staff",
    params: idParamsSchema
  }
});
