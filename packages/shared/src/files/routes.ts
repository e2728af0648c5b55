import { defineRoutes } from "../core";

export const filesRoutes = defineRoutes("files", {});
