import { defineRoutes } from "../core";

export const chatRoutes = defineRoutes("chat", {});
