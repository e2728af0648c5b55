import { defineRoutes } from "../core";

export const mailRoutes = defineRoutes("mail", {});
