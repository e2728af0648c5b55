import type { ClientOptions } from "@chancery/client";
import { ApiError, routes, type RouteName } from "@chancery/shared";

export interface RawRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

type RequestHandler = (
  name: RouteName,
  request: RawRequest,
  accessToken: string
) => Promise<unknown>;

function matchRoute(method: string, path: string) {
  const matches = Object.entries(routes).flatMap(([name, route]) => {
    const pattern = new RegExp(
      `^${route.path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`
    );
    const match = route.method === method && pattern.exec(path);
    return match
      ? [{ name: name as RouteName, params: { ...match.groups } }]
      : [];
  });
  // A literal segment takes precedence over a parameter.
  matches.sort(
    (first, second) =>
      Object.keys(first.params).length - Object.keys(second.params).length
  );
  if (!matches[0]) {
    throw new ApiError(404, "not_found", `No route matches ${method} ${path}`);
  }
  return matches[0];
}

function parseQueryString(queryString: string) {
  const query: Record<string, string | string[]> = {};
  for (const pair of queryString.split("&").filter(Boolean)) {
    const [key = "", value = ""] = pair.split("=").map(decodeURIComponent);
    const previousValue = query[key];
    query[key] =
      previousValue === undefined ? value : [previousValue, value].flat();
  }
  return query;
}

/** An axios adapter that resolves each request through the shared route table. */
export function createFakeHttpAdapter(
  handleRequest: RequestHandler
): NonNullable<ClientOptions["httpAdapter"]> {
  return async config => {
    const createResponse = (status: number, body: unknown) => ({
      status,
      statusText: "",
      headers: {},
      config,
      data: JSON.stringify(body) ?? ""
    });
    const [path = "", queryString = ""] = String(config.url).split("?");
    if (path === "/healthz") return createResponse(200, { status: "ready" });
    try {
      const { name, params } = matchRoute(
        String(config.method).toUpperCase(),
        path
      );
      const result = await handleRequest(
        name,
        {
          params,
          query: parseQueryString(queryString),
          body: JSON.parse(config.data ?? "{}")
        },
        String(config.headers.Authorization).replace("Bearer ", "")
      );
      return createResponse(result === undefined ? 204 : 200, result);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return createResponse(error.status, error.toResponse());
    }
  };
}
