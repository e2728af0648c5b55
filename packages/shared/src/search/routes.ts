import { defineRoutes } from "../core";
import {
  workspaceSearchQuerySchema,
  workspaceSearchResultsSchema
} from "./schemas";

export const searchRoutes = defineRoutes("search", {
  searchWorkspace: {
    summary: "Search people, messages, mail and files together",
    method: "GET",
    path: "/search",
    access: "staff",
    query: workspaceSearchQuerySchema,
    response: workspaceSearchResultsSchema
  }
});
