import { defineRoutes } from "../core";

export const announcementsRoutes = defineRoutes("announcements", {});
