import type {
  ParsedRequest,
  ResponseBody,
  RouteDefinition,
  RouteGroup
} from "@chancery/shared";
import type { BinaryRequest, BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";

type RouteRequest<Route extends RouteDefinition> = ParsedRequest<
  Route,
  BinaryRequest
> & {
  context: ServerContext;
  actor: Route["access"] extends "public" ? null : Actor;
};

/** One handler for each route of `Group`; a missing handler is a type error. */
export type RouteHandlers<Group extends RouteGroup> = {
  [Name in keyof Group]: (
    request: RouteRequest<Group[Name]>
  ) => Promise<ResponseBody<Group[Name], BinaryResponse>>;
};
