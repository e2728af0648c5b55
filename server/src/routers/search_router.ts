import type { searchRoutes } from "@chancery/shared";
import { searchWorkspace } from "../service/search/workspace_search";
import type { RouteHandlers } from "./http/route_handlers";

export const searchRouter: RouteHandlers<typeof searchRoutes> = {
  searchWorkspace: ({ context, actor, query }) =>
    searchWorkspace(context, actor, query)
};
