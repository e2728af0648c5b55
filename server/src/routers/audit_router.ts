import type { auditRoutes } from "@chancery/shared";
import { exportAuditEvents } from "../service/audit/audit_export";
import { listAuditEvents } from "../service/audit/audit_log";
import { listRecordViews } from "../service/audit/record_views";
import type { RouteHandlers } from "./http/route_handlers";

export const auditRouter: RouteHandlers<typeof auditRoutes> = {
  listAuditEvents: ({ context, actor, query }) =>
    listAuditEvents(context, actor, query),
  exportAuditEvents: ({ context, actor, query }) =>
    exportAuditEvents(context, actor, query),
  listRecordViews: ({ context, actor, query }) =>
    listRecordViews(context, actor, query)
};
