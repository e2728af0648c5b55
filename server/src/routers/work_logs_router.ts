import type { workLogsRoutes } from "@chancery/shared";
import {
  getWorkLogOverview,
  listWorkLogs,
  markWorkLogsRead,
  requireWorkLog
} from "../service/work_logs/reading";
import { deleteWorkLog, saveWorkLog } from "../service/work_logs/writing";
import type { RouteHandlers } from "./http/route_handlers";

export const workLogsRouter: RouteHandlers<typeof workLogsRoutes> = {
  listWorkLogs: ({ context, actor, query }) =>
    listWorkLogs(context, actor, query),
  getWorkLogOverview: ({ context, actor }) =>
    getWorkLogOverview(context, actor),
  markAllWorkLogsRead: ({ context, actor }) =>
    markWorkLogsRead(context, actor, null),
  getWorkLog: ({ context, actor, params }) =>
    requireWorkLog(context.database, actor, params.id),
  saveWorkLog: ({ context, actor, params, body }) =>
    saveWorkLog(context, actor, params.id, body),
  deleteWorkLog: ({ context, actor, params }) =>
    deleteWorkLog(context, actor, params.id),
  markWorkLogRead: ({ context, actor, params }) =>
    markWorkLogsRead(context, actor, params.id)
};
