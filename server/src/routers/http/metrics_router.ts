import { ApiError } from "@chancery/shared";
import express, { type RequestHandler, type Router } from "express";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { ServerContext } from "../../context";
import { computeKeyedHash } from "../../service/accounts/secrets";

function createRegistry({ hub, jobs, database }: ServerContext): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: "chancery_sockets",
    help: "Authenticated WebSockets on this server",
    registers: [registry],
    collect() {
      this.set(hub.listLocalSessions().length);
    }
  });
  new Gauge({
    name: "chancery_database_waiting_queries",
    help: "Queries that wait for a pooled connection",
    registers: [registry],
    collect() {
      this.set(database.$pool.waitingCount);
    }
  });
  new Gauge({
    name: "chancery_waiting_jobs",
    help: "Background jobs that wait to start or to be retried",
    labelNames: ["name"],
    registers: [registry],
    async collect() {
      this.reset();
      // The other metrics must stay available during a database outage.
      const counts = await jobs.countWaitingJobs().catch(() => null);
      counts?.forEach((count, name) => this.set({ name }, count));
    }
  });
  return registry;
}

/** Labels requests by route template, so no id or user text reaches a label. */
function createRequestTimer(registry: Registry): RequestHandler {
  const durations = new Histogram({
    name: "chancery_http_request_duration_seconds",
    help: "Duration of HTTP requests",
    labelNames: ["method", "route", "status"],
    registers: [registry]
  });
  return (request, response, next) => {
    const stopTimer = durations.startTimer();
    response.once("finish", () => {
      const route = request.route as { path: string } | undefined;
      stopTimer({
        method: request.method,
        route: route?.path ?? "unmatched",
        status: response.statusCode
      });
    });
    next();
  };
}

/** Serves Prometheus metrics to the bearer of `token`. */
export function createMetricsRouter(
  context: ServerContext,
  token: string
): Router {
  const registry = createRegistry(context);
  // Comparing keyed hashes makes the comparison's duration independent of the token.
  const hashHeader = (header = ""): string =>
    computeKeyedHash(context.settings, "metrics", header);

  const router = express.Router();
  router.use(createRequestTimer(registry));
  router.get("/metrics", async (request, response) => {
    if (
      hashHeader(request.headers.authorization) !==
      hashHeader(`Bearer ${token}`)
    ) {
      throw new ApiError(
        401,
        "unauthorized",
        "The bearer token does not match METRICS_TOKEN"
      );
    }
    response.type(registry.contentType).send(await registry.metrics());
  });
  return router;
}
