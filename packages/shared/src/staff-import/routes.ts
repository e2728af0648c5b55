import { defineRoutes } from "../core";

export const staffImportRoutes = defineRoutes("staffImport", {});
