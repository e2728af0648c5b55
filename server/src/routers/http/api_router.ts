import {
  ApiError,
  BINARY,
  createForbiddenError,
  hasMinimumRole,
  MAX_JSON_BODY_BYTES,
  parseInput,
  routes,
  type Role,
  type RouteDefinition,
  type RouteName
} from "@chancery/shared";
import { promisify } from "node:util";
import express, {
  type Request,
  type RequestHandler,
  type Response,
  type Router
} from "express";
import type { BinaryRequest, BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import { RateLimiter } from "../../rate_limiter";
import { authenticateToken } from "../../service/accounts/sessions";
import { routeHandlers } from "..";
import { sendBinary } from "./send_binary";

// A whole office shares one address, so only failed requests count against this limit.
const FAILED_PUBLIC_REQUESTS_PER_MINUTE = 1000;

type UntypedHandler = (request: object) => Promise<unknown>;

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

async function authorizeRequest(
  context: ServerContext,
  request: Request,
  minimumRole: Role
): Promise<Actor> {
  const accessToken =
    /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
  const actor = await authenticateToken(context, accessToken);
  await context.userRateLimiter.consumeQuota(actor.id);
  if (!hasMinimumRole(actor.role, minimumRole)) {
    throw createForbiddenError(
      `This route requires role ${minimumRole}; the caller has role ${actor.role}`
    );
  }
  return actor;
}

async function parseBody(
  route: RouteDefinition,
  request: Request,
  response: Response
): Promise<unknown> {
  if (!route.body) return undefined;
  if (route.body === BINARY) {
    const contentLength = request.headers["content-length"];
    return {
      stream: request,
      declaredSize: contentLength ? Number(contentLength) : null
    } satisfies BinaryRequest;
  }
  // Otherwise the body would be ignored, and a PATCH would succeed without changing anything.
  if (!request.is("json")) {
    throw new ApiError(
      400,
      "malformed_request",
      "This route requires a body with Content-Type application/json"
    );
  }
  await readJsonBody(request, response);
  return parseInput(route.body, request.body ?? {});
}

function createRequestHandler(
  context: ServerContext,
  route: RouteDefinition,
  handler: UntypedHandler
): RequestHandler {
  return async (request, response) => {
    const result = await handler({
      context,
      actor:
        route.access === "public"
          ? null
          : await authorizeRequest(context, request, route.access),
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: await parseBody(route, request, response)
    });
    if (!route.response) {
      response.status(204).end();
    } else if (route.response === BINARY) {
      await sendBinary(request, response, result as BinaryResponse);
    } else {
      response.json(result);
    }
  };
}

function createFailureLimiter(): RequestHandler {
  const limiter = new RateLimiter(FAILED_PUBLIC_REQUESTS_PER_MINUTE);
  return async (request, response, next) => {
    const address = request.ip ?? "";
    await limiter.assertBelowLimit(address);
    response.once("finish", () => {
      if (response.statusCode >= 400 && response.statusCode < 500) {
        void limiter.recordHit(address);
      }
    });
    next();
  };
}

function countPathParameters(name: RouteName): number {
  return routes[name].path.split("{").length - 1;
}

/** Binds the shared route table to its handlers, with authentication and validation. */
export function createApiRouter(context: ServerContext): Router {
  const router = express.Router();
  const failureLimiter = createFailureLimiter();
  // Express takes the first match, so `/drive/search` must precede `/drive/{id}`.
  const routeNames = (Object.keys(routes) as RouteName[]).sort(
    (first, second) => countPathParameters(first) - countPathParameters(second)
  );

  for (const name of routeNames) {
    const route: RouteDefinition = routes[name];
    const method = route.method.toLowerCase() as Lowercase<
      RouteDefinition["method"]
    >;
    router[method](
      route.path.replace(/\{(\w+)\}/g, ":$1"),
      route.access === "public" ? [failureLimiter] : [],
      createRequestHandler(
        context,
        route,
        routeHandlers[name] as UntypedHandler
      )
    );
  }
  return router;
}
