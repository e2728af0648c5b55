import {
  BINARY,
  createPageSchema,
  defineRoutes,
  pageQuerySchema
} from "../core";
import {
  auditEventSchema,
  auditExportQuerySchema,
  auditListQuerySchema,
  recordViewSchema
} from "./schemas";

export const auditRoutes = defineRoutes("audit", {
  listAuditEvents: {
    summary: "List the audit events of the caller's units, newest first",
    method: "GET",
    path: "/admin/audit-events",
    access: "admin",
    query: auditListQuerySchema,
    response: createPageSchema(auditEventSchema)
  },
  exportAuditEvents: {
    summary: "Download the matching audit events as xlsx",
    method: "GET",
    path: "/admin/audit-events/export",
    access: "admin",
    query: auditExportQuerySchema,
    response: BINARY
  },
  listRecordViews: {
    summary: "List who opened the caller's attendance or locations",
    method: "GET",
    path: "/me/record-views",
    access: "staff",
    query: pageQuerySchema,
    response: createPageSchema(recordViewSchema)
  }
});
