import { defineRoutes } from "../core";

export const calendarRoutes = defineRoutes("calendar", {});
