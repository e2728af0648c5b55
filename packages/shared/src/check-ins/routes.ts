import { createPageSchema, defineRoutes } from "../core";
import {
  checkInInputSchema,
  checkInListQuerySchema,
  checkInSchema
} from "./schemas";

export const checkInsRoutes = defineRoutes("checkIns", {
  createCheckIn: {
    summary: "Record a field visit",
    method: "POST",
    path: "/check-ins",
    access: "staff",
    body: checkInInputSchema,
    response: checkInSchema
  },
  listCheckIns: {
    summary: "List the caller's or their team's check-ins, newest first",
    method: "GET",
    path: "/check-ins",
    access: "staff",
    query: checkInListQuerySchema,
    response: createPageSchema(checkInSchema)
  }
});
