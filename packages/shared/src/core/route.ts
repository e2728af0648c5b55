import type { z } from "zod";

/** Marks a request or response body as `application/octet-stream`. */
export const BINARY = "binary";
type Binary = typeof BINARY;

/** The minimum role. Services check access to individual records. */
type RouteAccess = "public" | "staff" | "approver" | "admin";

export interface RouteDefinition {
  summary: string;
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** An OpenAPI path template, such as `/users/{id}`. */
  path: string;
  access: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType | Binary;
  /** A route without a response schema returns 204. */
  response?: z.ZodType | Binary;
}

export type RouteGroup = Record<string, RouteDefinition>;

/** Tags each route with its topic, the unit of cache invalidation in the app. */
export function defineRoutes<
  const Topic extends string,
  const Group extends RouteGroup
>(
  topic: Topic,
  group: Group
): { [Name in keyof Group]: Group[Name] & { topic: Topic } } {
  const entries = Object.entries(group).map(([name, route]) => [
    name,
    { ...route, topic }
  ]);
  return Object.fromEntries(entries) as {
    [Name in keyof Group]: Group[Name] & { topic: Topic };
  };
}

type RequestPart = "params" | "query" | "body";

/** What a caller passes. `BinaryBody` is the caller's representation of raw bytes. */
export type RequestInput<Route, BinaryBody = never> = {
  -readonly [Part in keyof Route & RequestPart]: Route[Part] extends z.ZodType
    ? z.input<Route[Part]>
    : BinaryBody;
};

/** What a handler receives after validation. */
export type ParsedRequest<Route, BinaryBody = never> = {
  [Part in keyof Route & RequestPart]: Route[Part] extends z.ZodType
    ? z.output<Route[Part]>
    : BinaryBody;
};

export type ResponseBody<Route, BinaryBody = never> = Route extends {
  response: infer Response;
}
  ? Response extends z.ZodType
    ? z.output<Response>
    : BinaryBody
  : void;

interface UrlParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

/** A URL with this many ids stays below the 8 KB that proxies commonly allow. */
export const MAX_IDS_PER_URL = 100;

/** Builds the path and query string. An array value repeats its query key. */
export function buildRouteUrl(
  route: RouteDefinition,
  { params = {}, query = {} }: UrlParts = {}
): string {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(params[name]))
  );
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    [value ?? []]
      .flat()
      .map((item: unknown) => `${key}=${encodeURIComponent(String(item))}`)
  );
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
}
