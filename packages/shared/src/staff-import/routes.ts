import { BINARY, defineRoutes, exportQuerySchema } from "../core";
import { staffImportQuerySchema, staffImportResultSchema } from "./schemas";

export const staffImportRoutes = defineRoutes("staffImport", {
  importStaff: {
    summary:
      "Add and update members from a CSV or xlsx file, wholly or not at all",
    method: "POST",
    path: "/admin/users/import",
    access: "admin",
    query: staffImportQuerySchema,
    body: BINARY,
    response: staffImportResultSchema
  },
  exportStaff: {
    summary: "Download the members of the caller's units as xlsx",
    method: "GET",
    path: "/admin/users/export",
    access: "admin",
    query: exportQuerySchema,
    response: BINARY
  },
  getStaffTemplate: {
    summary: "Download an empty staff file with instructions",
    method: "GET",
    path: "/admin/users/template",
    access: "admin",
    query: exportQuerySchema,
    response: BINARY
  }
});
