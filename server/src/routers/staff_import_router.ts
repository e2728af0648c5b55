import type { staffImportRoutes } from "@chancery/shared";
import {
  exportStaff,
  getStaffTemplate
} from "../service/staff_import/export_staff";
import { importStaff } from "../service/staff_import/import_staff";
import type { RouteHandlers } from "./http/route_handlers";

export const staffImportRouter: RouteHandlers<typeof staffImportRoutes> = {
  importStaff: ({ context, actor, query, body }) =>
    importStaff(context, actor, query, body),
  exportStaff: ({ context, actor, query }) =>
    exportStaff(context, actor, query.language),
  getStaffTemplate: ({ context, query }) =>
    getStaffTemplate(context, query.language)
};
