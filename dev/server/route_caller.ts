import { parseResponse } from "@chancery/client";
import type { RunningServer } from "@chancery/server/create_server";
import {
  signAccessToken,
  verifyAccessToken
} from "@chancery/server/service/accounts/access_tokens";
import { startSession } from "@chancery/server/service/accounts/sessions";
import {
  BINARY,
  buildRouteUrl,
  routes,
  type RouteArguments,
  type RouteDefinition,
  type RouteName,
  type RouteResponse,
  type User
} from "@chancery/shared";

/** A minimal HTTP client for scripts and tests. Raw bodies are Buffers. */
export interface RouteCaller {
  /** Rejects with an `ApiError` for a refusal. */
  call: <Name extends RouteName>(
    name: Name,
    ...input: RouteArguments<Name, Buffer>
  ) => Promise<RouteResponse<Name, Buffer>>;
  sendRequest: (
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>
  ) => Promise<Response>;
}

export interface SignedInUser extends User, RouteCaller {
  getAccessToken: () => string;
}

export function createRouteCaller(
  serverUrl: string,
  getAccessToken?: () => string
): RouteCaller {
  const sendRequest: RouteCaller["sendRequest"] = (
    method,
    path,
    body,
    headers
  ) =>
    fetch(serverUrl + path, {
      method,
      body: Buffer.isBuffer(body)
        ? (body as Uint8Array<ArrayBuffer>)
        : JSON.stringify(body),
      headers: {
        "Content-Type": Buffer.isBuffer(body)
          ? "application/octet-stream"
          : "application/json",
        ...(getAccessToken && { Authorization: `Bearer ${getAccessToken()}` }),
        ...headers
      }
    });

  async function callRoute(
    name: RouteName,
    input: Parameters<typeof buildRouteUrl>[1] & { body?: unknown } = {}
  ): Promise<unknown> {
    const route: RouteDefinition = routes[name];
    const response = await sendRequest(
      route.method,
      buildRouteUrl(route, input),
      input.body
    );
    if (response.ok && route.response === BINARY) {
      return Buffer.from(await response.arrayBuffer());
    }
    return parseResponse({
      status: response.status,
      text: await response.text()
    });
  }

  return { call: callRoute as RouteCaller["call"], sendRequest };
}

type ServerAccess = Pick<RunningServer, "url"> & {
  context: Pick<RunningServer["context"], "settings" | "clock" | "database">;
};

/** Starts a session without a password. Each request signs a new token, so the server's clock can be moved freely. */
export async function startUserSession(
  { url, context }: ServerAccess,
  userId: string
): Promise<SignedInUser> {
  const { user, accessToken } = await startSession(
    context,
    context.database,
    userId,
    "Script"
  );
  const sessionId = verifyAccessToken(context, accessToken) ?? "";
  const getAccessToken = (): string => signAccessToken(context, sessionId);
  return { ...user, ...createRouteCaller(url, getAccessToken), getAccessToken };
}
